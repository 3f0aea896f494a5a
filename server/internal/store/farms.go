package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// FarmChanges holds the settings to change; a nil field keeps its value.
type FarmChanges struct {
	Name               *string
	Timezone           *string
	AlertEmailsEnabled *bool
}

// CreateFarm creates a farm whose default statuses, symptoms, parameters and system are named in language.
func (s *Store) CreateFarm(ctx context.Context, ownerID uuid.UUID, name, timezone string, language domain.Language) (domain.Farm, error) {
	farm := domain.Farm{ID: uuid.New(), Name: name, Timezone: timezone, OwnerID: ownerID, AlertEmailsEnabled: true}
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		ownedFarmCount, err := countOwnedFarms(db, ownerID)
		if err != nil {
			return err
		}
		if ownedFarmCount >= domain.MaxOwnedFarmCount {
			return domain.RejectField("name", domain.FieldLimitReached, "a user owns at most %d farms", domain.MaxOwnedFarmCount)
		}
		if err := db.Create(&farm).Error; err != nil {
			return err
		}
		tx, err := s.incrementRevision(db, farm.ID)
		if err != nil {
			return err
		}
		farm.Revision = tx.Revision
		if err := createMembership(tx, ownerID); err != nil {
			return err
		}
		if err := createWaterDefaults(tx, language); err != nil {
			return err
		}
		return createCrabDefaults(tx, language)
	})
	return farm, err
}

// countOwnedFarms locks the user, so that no concurrent request can create another farm.
func countOwnedFarms(db *gorm.DB, userID uuid.UUID) (farmCount int64, err error) {
	if err := lockUser(db, userID); err != nil {
		return 0, err
	}
	err = db.Model(&domain.Farm{}).Where("owner_id = ?", userID).Count(&farmCount).Error
	return farmCount, err
}

// ListFarms returns the farms that userID belongs to, by name.
func (s *Store) ListFarms(ctx context.Context, userID uuid.UUID) ([]domain.Farm, error) {
	var farms []domain.Farm
	err := s.db.WithContext(ctx).
		Where("id IN (SELECT farm_id FROM memberships WHERE user_id = ?)", userID).
		Order("lower(name), created_at, id").Find(&farms).Error
	return farms, err
}

// GetFarm returns domain.ErrNotMember when the farm has been deleted.
func (s *Store) GetFarm(ctx context.Context, farmID uuid.UUID) (domain.Farm, error) {
	return getFarm(s.db.WithContext(ctx), farmID)
}

func getFarm(db *gorm.DB, farmID uuid.UUID) (domain.Farm, error) {
	var farm domain.Farm
	err := db.Where("id = ? AND owner_id IS NOT NULL", farmID).Take(&farm).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return farm, domain.ErrNotMember
	}
	return farm, err
}

// UpdateFarm applies changes and returns the farm.
func (s *Store) UpdateFarm(ctx context.Context, farmID uuid.UUID, changes FarmChanges) (farm domain.Farm, err error) {
	_, err = s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		return tx.Raw(`
			UPDATE farms SET name = coalesce(?, name), timezone = coalesce(?, timezone),
				alert_emails_enabled = coalesce(?, alert_emails_enabled)
			WHERE id = ? RETURNING *`,
			changes.Name, changes.Timezone, changes.AlertEmailsEnabled, farmID).Scan(&farm).Error
	})
	return farm, err
}

// DeleteFarm ends all access to the caller's farm, if typedName is the farm's name. Deleting years
// of records takes minutes, so PurgeDeletedFarms does that later.
func (s *Store) DeleteFarm(ctx context.Context, caller domain.Caller, typedName string) error {
	_, err := s.writeFarm(ctx, caller.FarmID, func(tx *farmTx) error {
		farm, err := getOwnedFarm(tx, caller.UserID)
		if err != nil {
			return err
		}
		if typedName != farm.Name {
			return domain.RejectField("name", domain.FieldNameMismatch, "name %q is not the farm's name", typedName)
		}
		if err := tx.Where("farm_id = ?", farm.ID).Delete(&membership{}).Error; err != nil {
			return err
		}
		if err := tx.Model(&farm).Update("owner_id", nil).Error; err != nil {
			return err
		}
		return notify(tx.DB, domain.AccessChannel, farm.ID.String())
	})
	return err
}

// getOwnedFarm repeats the role check under the farm's lock, for the writes that cannot be undone.
func getOwnedFarm(tx *farmTx, userID uuid.UUID) (domain.Farm, error) {
	farm, err := getFarm(tx.DB, tx.FarmID)
	if err == nil && farm.OwnerID != userID {
		return farm, domain.ErrOwnerOnly
	}
	return farm, err
}
