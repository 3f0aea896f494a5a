package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// A restore from pg_dump gives farms a new file node, or a new database or cluster. Point-in-time
// recovery and the promotion of a standby start a new timeline: the first 8 characters of a WAL
// file's name. Every role may call these functions.
const selectVersionSQL = `
	SELECT revision, md5(concat_ws(':',
		(pg_control_system()).system_identifier,
		left(pg_walfile_name(pg_current_wal_lsn()), 8),
		pg_relation_filepath('farms')
	)) AS epoch
	FROM farms WHERE id = ?`

// GetSnapshot returns a farm, with only the boxes changed after sinceRevision if the
// client's cache allows that.
func (s *Store) GetSnapshot(ctx context.Context, farmID uuid.UUID, sinceRevision *int64, epoch *string) (snapshot domain.Snapshot, err error) {
	err = s.readConsistently(ctx, func(db *gorm.DB) error {
		if err := loadFarmSettings(db, farmID, &snapshot); err != nil {
			return err
		}
		if err := db.Raw(selectVersionSQL, farmID).Scan(&snapshot.SnapshotVersion).Error; err != nil {
			return err
		}
		snapshot.IsFull = !snapshot.AllowsDelta(sinceRevision, epoch)
		boxFilter := gorm.Expr("box.farm_id = ? AND box.deleted_at IS NULL", farmID)
		if !snapshot.IsFull {
			boxFilter = gorm.Expr("box.farm_id = ? AND box.revision > ?", farmID, *sinceRevision)
		}
		return loadBoxes(db, boxFilter, &snapshot)
	})
	return snapshot, err
}

func loadFarmSettings(db *gorm.DB, farmID uuid.UUID, snapshot *domain.Snapshot) (err error) {
	if snapshot.Farm, err = getFarm(db, farmID); err != nil {
		return err
	}
	if snapshot.Rows, err = listRows(db, farmID); err != nil {
		return err
	}
	if snapshot.Statuses, err = listStatuses(db, farmID); err != nil {
		return err
	}
	if snapshot.Symptoms, err = listSymptoms(db, farmID); err != nil {
		return err
	}
	snapshot.Water, err = loadWaterState(db, farmID)
	return err
}

func loadBoxes(db *gorm.DB, boxFilter clause.Expr, snapshot *domain.Snapshot) error {
	err := db.Raw(`
		SELECT box.id, row_id, code, position, qr_token, box.deleted_at
		FROM boxes AS box JOIN box_rows ON box_rows.farm_id = box.farm_id AND box_rows.id = box.row_id
		WHERE ? ORDER BY sort_index, position`, boxFilter).Scan(&snapshot.Boxes).Error
	if err != nil {
		return err
	}
	err = db.Raw(`
		SELECT crab.* FROM boxes AS box
		JOIN crabs AS crab ON crab.farm_id = box.farm_id AND crab.box_id = box.id AND crab.state = 'active'
		WHERE ?`, boxFilter).Scan(&snapshot.Crabs).Error
	if err != nil {
		return err
	}
	return db.Raw(`
		SELECT issue.* FROM boxes AS box
		JOIN crabs AS crab ON crab.farm_id = box.farm_id AND crab.box_id = box.id AND crab.state = 'active'
		JOIN issues AS issue ON issue.farm_id = crab.farm_id AND issue.lineage_id = crab.lineage_id AND issue.resolved_at IS NULL
		WHERE ? ORDER BY issue.opened_at, issue.id`, boxFilter).Scan(&snapshot.OpenIssues).Error
}
