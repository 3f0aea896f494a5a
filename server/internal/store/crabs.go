package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// ListBoxCrabs returns the crabs that a box has held, newest first.
func (s *Store) ListBoxCrabs(ctx context.Context, farmID, boxID uuid.UUID) ([]domain.CrabSummary, error) {
	db := s.db.WithContext(ctx)
	if err := requireBox(db, farmID, boxID); err != nil {
		return nil, err
	}
	// A box is filled only when it is empty, so its stock entries arrive in the order of its crabs.
	var crabs []domain.CrabSummary
	err := selectCrabSummaries(db, farmID).
		Joins("JOIN timeline_entries AS stock ON stock.farm_id = crab.farm_id AND stock.id = crab.id").
		Where("crab.box_id = ?", boxID).Order("stock.arrival_index DESC").Find(&crabs).Error
	return crabs, err
}

// GetCrabRecord returns a crab with the weights and issues of its lineage.
func (s *Store) GetCrabRecord(ctx context.Context, farmID, crabID uuid.UUID) (record domain.CrabRecord, err error) {
	err = s.readConsistently(ctx, func(db *gorm.DB) error {
		if record.Crab, err = findCrabSummary(db, farmID, crabID); err != nil {
			return err
		}
		err := db.Raw(`
			SELECT id, at, value_decigrams FROM timeline_entries
			WHERE farm_id = ? AND lineage_id = ? AND type IN ('stock', 'weighing', 'remove') AND value_decigrams IS NOT NULL
			ORDER BY at, arrival_index`, farmID, record.Crab.LineageID).Scan(&record.Weights).Error
		if err != nil {
			return err
		}
		record.Issues, err = listIssueDetails(db, farmID, "issue.lineage_id = ?", record.Crab.LineageID)
		return err
	})
	return record, err
}

// GetIssue returns an issue with its treatments.
func (s *Store) GetIssue(ctx context.Context, farmID, issueID uuid.UUID) (domain.IssueDetail, error) {
	issues, err := listIssueDetails(s.db.WithContext(ctx), farmID, "issue.id = ?", issueID)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	if len(issues) == 0 {
		return domain.IssueDetail{}, domain.NewNotFoundError("issueId", issueID)
	}
	return issues[0], nil
}

func selectCrabSummaries(db *gorm.DB, farmID uuid.UUID) *gorm.DB {
	return db.Table("crabs AS crab").Select(`crab.*,
		(SELECT code FROM boxes WHERE farm_id = crab.farm_id AND id = crab.box_id) AS box_code,
		(SELECT id FROM crabs WHERE farm_id = crab.farm_id AND lineage_id = crab.lineage_id AND previous_crab_id = crab.id) AS next_crab_id`).
		Where("crab.farm_id = ?", farmID)
}

func findCrabSummary(db *gorm.DB, farmID, crabID uuid.UUID) (domain.CrabSummary, error) {
	var crab domain.CrabSummary
	err := requireRecord(selectCrabSummaries(db, farmID).Where("crab.id = ?", crabID).Find(&crab), "crabId", crabID)
	return crab, err
}

// listIssueDetails returns the issues that match condition with id as its parameter, newest first.
func listIssueDetails(db *gorm.DB, farmID uuid.UUID, condition string, id uuid.UUID) ([]domain.IssueDetail, error) {
	var records []struct {
		domain.Issue
		CrabID, BoxID uuid.UUID
	}
	err := db.Table("issues AS issue").Select("issue.*, crab.id AS crab_id, crab.box_id").
		Joins("JOIN crabs AS crab ON crab.farm_id = issue.farm_id AND crab.lineage_id = issue.lineage_id AND crab.state <> 'transferred'").
		Where("issue.farm_id = ?", farmID).Where(condition, id).
		Order("issue.started_at DESC, issue.opened_at DESC, issue.id").Find(&records).Error
	if err != nil || len(records) == 0 {
		return nil, err
	}

	var treatments []domain.TimelineEntryDetail
	err = selectEntries(db, farmID).Where("entry.lineage_id = ? AND entry.type = 'treatment'", records[0].LineageID).Find(&treatments).Error
	if err != nil {
		return nil, err
	}
	treatmentsByIssueID := map[uuid.UUID][]domain.TimelineEntryDetail{}
	for _, treatment := range treatments {
		treatmentsByIssueID[*treatment.IssueID] = append(treatmentsByIssueID[*treatment.IssueID], treatment)
	}

	issues := make([]domain.IssueDetail, len(records))
	for index, record := range records {
		issues[index] = domain.IssueDetail{
			Issue: record.Issue, CrabID: record.CrabID, BoxID: record.BoxID, Treatments: treatmentsByIssueID[record.ID],
		}
	}
	return issues, nil
}
