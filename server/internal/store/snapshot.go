package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
		if snapshot.IsFull {
			return loadAllBoxes(db, farmID, &snapshot)
		}
		return loadChangedBoxes(db, farmID, *sinceRevision, &snapshot)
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
