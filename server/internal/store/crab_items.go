package store

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// RecordCrabItems stores a batch whose items are all of the given kind.
func (s *Store) RecordCrabItems(ctx context.Context, caller domain.Caller, kind domain.ItemKind, batch domain.Batch[domain.CrabItem]) (int64, error) {
	return writeItems(ctx, s, caller.FarmID, batch, &crabItemWriter{userID: caller.UserID, kind: kind})
}

type crabItemWriter struct {
	userID  uuid.UUID
	kind    domain.ItemKind
	changes *domain.CrabChangeSet
}

func (w *crabItemWriter) load(tx *farmTx, batch domain.Batch[domain.CrabItem]) ([]uuid.UUID, error) {
	records, err := loadReferencedRecords(tx, domain.ListCrabReferences(batch))
	if err != nil {
		return nil, err
	}
	w.changes = domain.NewCrabChangeSet(records, tx.Now, tx.Location)

	// An entry of another kind is not a repeat of the item, which the change set then rejects.
	var storedIDs []uuid.UUID
	for _, entry := range records.Entries {
		if entry.GetItemKind() == w.kind {
			storedIDs = append(storedIDs, entry.ID)
		}
	}
	return storedIDs, nil
}

func (w *crabItemWriter) apply(item domain.CrabItem) *domain.FieldError {
	return w.changes.Apply(item)
}

func (w *crabItemWriter) save(tx *farmTx) error {
	if err := stampBoxes(tx, w.changes.ListChangedBoxIDs()); err != nil {
		return err
	}
	if err := reuseForeignKeyPlans(tx.DB); err != nil {
		return err
	}
	if err := execWithJSON(tx, upsertCrabsSQL, w.changes.ListChangedCrabs(), tx.FarmID); err != nil {
		return err
	}
	if err := execWithJSON(tx, upsertIssuesSQL, w.changes.ListChangedIssues(), tx.FarmID); err != nil {
		return err
	}
	return execWithJSON(tx, insertEntriesSQL, w.changes.ListEntries(), tx.FarmID, w.userID)
}

func loadReferencedRecords(tx *farmTx, references domain.CrabReferences) (records domain.ReferencedRecords, err error) {
	if records.Statuses, err = listStatuses(tx.DB, tx.FarmID); err != nil {
		return records, err
	}
	records.Entries, err = findByIDs[domain.TimelineEntry](tx, references.EntryIDs,
		"SELECT id, type, transfer_box_id FROM timeline_entries WHERE farm_id = ? AND id = ANY(?)")
	if err != nil {
		return records, err
	}
	records.Boxes, err = findByIDs[domain.Box](tx, references.BoxIDs,
		"SELECT id, code, deleted_at FROM boxes WHERE farm_id = ? AND id = ANY(?)")
	if err != nil {
		return records, err
	}
	if records.OccupiedBoxIDs, err = listOccupiedBoxIDs(tx, references.BoxIDs); err != nil {
		return records, err
	}
	records.Issues, err = findByIDs[domain.Issue](tx, references.IssueIDs,
		"SELECT * FROM issues WHERE farm_id = ? AND id = ANY(?)")
	if err != nil {
		return records, err
	}
	crabIDs := references.CrabIDs
	for _, issue := range records.Issues {
		crabIDs = append(crabIDs, issue.LineageID)
	}
	records.Crabs, err = findCrabsWithSuccessors(tx, crabIDs)
	return records, err
}

// findCrabsWithSuccessors returns the crabs with ids, and the current crab of each transferred one.
func findCrabsWithSuccessors(tx *farmTx, ids []uuid.UUID) ([]domain.Crab, error) {
	crabs, err := findCrabs(tx, ids, "id = ANY(?)")
	if err != nil {
		return nil, err
	}
	var lineageIDs []uuid.UUID
	for _, crab := range crabs {
		if crab.State == domain.CrabTransferred {
			lineageIDs = append(lineageIDs, crab.LineageID)
		}
	}
	successors, err := findCrabs(tx, lineageIDs, "lineage_id = ANY(?) AND state <> 'transferred'")
	return append(crabs, successors...), err
}

// findCrabs returns the farm's crabs that match condition, whose parameter is ids.
func findCrabs(tx *farmTx, ids []uuid.UUID, condition string) ([]domain.Crab, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	query := tx.Raw("SELECT "+crabColumns+" FROM crabs WHERE farm_id = ? AND "+condition, tx.FarmID, toIDArray(ids))
	return scanRecords(query, func(crab *domain.Crab) []any {
		return []any{
			&crab.ID, &crab.LineageID, &crab.PreviousCrabID, &crab.BoxID, &crab.State, &crab.StatusID, &crab.StatusAt,
			&crab.StockedAt, &crab.EndedAt, &crab.Sex, &crab.Lot, &crab.StockedWeightDecigrams, &crab.WeightDecigrams, &crab.WeighedAt,
			&crab.IsReweighed, &crab.RemovalWeightDecigrams, &crab.LastFedAt, &crab.LastCheckedAt, &crab.Grade, &crab.Cause,
		}
	})
}

const crabColumns = `id, lineage_id, previous_crab_id, box_id, state, status_id, status_at,
	stocked_at, ended_at, sex, lot, stocked_weight_decigrams, weight_decigrams, weighed_at,
	is_reweighed, removal_weight_decigrams, last_fed_at, last_checked_at, grade, cause`

const upsertCrabsSQL = `
	INSERT INTO crabs (farm_id, ` + crabColumns + `)
	SELECT ?, ` + crabColumns + `
	FROM json_populate_recordset(NULL::crabs, ?)
	ON CONFLICT (farm_id, id) DO UPDATE SET
		state = excluded.state, ended_at = excluded.ended_at,
		status_id = excluded.status_id, status_at = excluded.status_at,
		weight_decigrams = excluded.weight_decigrams, weighed_at = excluded.weighed_at,
		is_reweighed = excluded.is_reweighed, removal_weight_decigrams = excluded.removal_weight_decigrams,
		last_fed_at = excluded.last_fed_at, last_checked_at = excluded.last_checked_at,
		grade = excluded.grade, cause = excluded.cause`

const upsertIssuesSQL = `
	INSERT INTO issues (farm_id, id, lineage_id, title, symptom, severity, opened_at, started_at,
		resolved_at, state_changed_at, treatment_count)
	SELECT ?, id, lineage_id, title, symptom, severity, opened_at, started_at,
		resolved_at, state_changed_at, treatment_count
	FROM json_populate_recordset(NULL::issues, ?)
	ON CONFLICT (farm_id, id) DO UPDATE SET
		resolved_at = excluded.resolved_at, state_changed_at = excluded.state_changed_at,
		treatment_count = excluded.treatment_count`

// Rows take their arrival_index in the order of the array. Entries are never updated, so adding
// each feeding once keeps monthly_feed exact.
const insertEntriesSQL = `
	WITH entry AS (
		INSERT INTO timeline_entries (farm_id, by_user_id, id, type, at, box_id, crab_id, lineage_id,
			status_id, issue_id, transfer_box_id, value_decigrams, crab_state, text, detail)
		SELECT ?, ?, id, type, at, box_id, crab_id, lineage_id,
			status_id, issue_id, transfer_box_id, value_decigrams, crab_state, text, detail
		FROM json_populate_recordset(NULL::timeline_entries, ?)
		RETURNING farm_id, type, at, crab_id, value_decigrams
	)
	INSERT INTO monthly_feed (farm_id, month, crab_id, decigrams)
	SELECT farm_id, date_trunc('month', at) AS month, crab_id, sum(value_decigrams) FROM entry
	WHERE type = 'feeding' AND value_decigrams IS NOT NULL GROUP BY farm_id, month, crab_id
	ON CONFLICT (farm_id, month, crab_id) DO UPDATE SET decigrams = monthly_feed.decigrams + excluded.decigrams`
