package store

import (
	"context"

	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// DeleteExpiredRecords deletes expired codes, invites, sessions and rate limit counters.
// It does nothing while another instance runs it.
func (s *Store) DeleteExpiredRecords(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var isLocked bool
		err := db.Raw("SELECT pg_try_advisory_xact_lock(hashtext('delete_expired_records'))").Scan(&isLocked).Error
		if err != nil || !isLocked {
			return err
		}
		for _, model := range []any{&mailCode{}, &domain.Invite{}, &session{}, &rateLimit{}} {
			if err := db.Where("expires_at < ?", s.clock.Now()).Delete(model).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// PurgeDeletedFarms removes the farms that DeleteFarm has marked, with all their records. It skips
// those that another instance is removing.
func (s *Store) PurgeDeletedFarms(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := reuseForeignKeyPlans(db); err != nil {
			return err
		}
		return db.Exec("DELETE FROM farms WHERE id IN (SELECT id FROM farms WHERE owner_id IS NULL FOR UPDATE SKIP LOCKED)").Error
	})
}
