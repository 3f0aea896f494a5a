package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// GetTimeline returns a page of the entries of query.CrabID's lineage, or else of query.BoxID.
func (s *Store) GetTimeline(ctx context.Context, farmID uuid.UUID, query domain.TimelineQuery) (page domain.Page[domain.TimelineEntryDetail], err error) {
	db := s.db.WithContext(ctx)
	selection := selectEntries(db, farmID).
		Where("(entry.at, entry.arrival_index) < (?, ?)", query.Page.Before.At, query.Page.Before.ArrivalIndex).
		Limit(query.Page.Limit + 1)
	if query.CrabID != nil {
		crab, err := findCrabSummary(db, farmID, *query.CrabID)
		if err != nil {
			return page, err
		}
		selection = selection.Where("entry.lineage_id = ?", crab.LineageID)
	} else {
		if err := requireBox(db, farmID, *query.BoxID); err != nil {
			return page, err
		}
		selection = selection.Where("entry.box_id = ?", query.BoxID)
	}
	if len(query.Types) > 0 {
		selection = selection.Where("entry.type IN ?", query.Types)
	}

	var entries []domain.TimelineEntryDetail
	if err := selection.Find(&entries).Error; err != nil {
		return page, err
	}
	return domain.NewPage(entries, query.Page, func(entry domain.TimelineEntryDetail) domain.Cursor {
		return domain.Cursor{At: entry.At, ArrivalIndex: entry.ArrivalIndex}
	}), nil
}

// selectEntries selects domain.TimelineEntryDetail records, newest first. The previous status is
// computed on read, since a status event that arrives late changes it for the next entry.
func selectEntries(db *gorm.DB, farmID uuid.UUID) *gorm.DB {
	return db.Table("timeline_entries AS entry").Select(`entry.id, type, at, arrival_index, box_id, crab_id,
		status_id, issue_id, value_decigrams, crab_state, text, detail,
		(SELECT id FROM users WHERE id = entry.by_user_id) AS by_user_id,
		(SELECT display_name FROM users WHERE id = entry.by_user_id) AS by_name,
		(SELECT code FROM boxes WHERE farm_id = entry.farm_id AND id = entry.transfer_box_id) AS transfer_box_code,
		CASE WHEN entry.type = 'status' THEN (
			SELECT status_id FROM timeline_entries
			WHERE farm_id = entry.farm_id AND lineage_id = entry.lineage_id AND status_id IS NOT NULL
				AND (at, arrival_index) < (entry.at, entry.arrival_index)
			ORDER BY at DESC, arrival_index DESC LIMIT 1
		) END AS previous_status_id`).
		Where("entry.farm_id = ?", farmID).
		Order("entry.at DESC, entry.arrival_index DESC")
}

// requireBox accepts a deleted box, which keeps its history.
func requireBox(db *gorm.DB, farmID, boxID uuid.UUID) error {
	var box domain.Box
	return requireRecord(db.Raw("SELECT id FROM boxes WHERE farm_id = ? AND id = ?", farmID, boxID).Scan(&box), "boxId", boxID)
}
