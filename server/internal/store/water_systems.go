package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

type waterSystem struct {
	FarmID uuid.UUID
	domain.WaterSystem
}

// CreateSystem adds a water system.
func (s *Store) CreateSystem(ctx context.Context, farmID uuid.UUID, name string, isArchived bool) (domain.WaterSystem, error) {
	system := domain.WaterSystem{ID: uuid.New(), Name: name}
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		others, err := listSystems(tx.DB, farmID)
		if err != nil {
			return err
		}
		system.ArchivedAt = getArchivedAt(tx, isArchived, nil)
		if err := domain.ValidateSystem(system, others); err != nil {
			return err
		}
		return insertSystem(tx, system)
	})
	return system, err
}

// UpdateSystem renames, archives or restores a water system.
func (s *Store) UpdateSystem(ctx context.Context, farmID, systemID uuid.UUID, name string, isArchived bool) (domain.WaterSystem, error) {
	system := domain.WaterSystem{ID: systemID, Name: name}
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		systems, err := listSystems(tx.DB, farmID)
		if err != nil {
			return err
		}
		stored, others, err := splitRecords(systems, "systemId", systemID, func(other domain.WaterSystem) uuid.UUID { return other.ID })
		if err != nil {
			return err
		}
		system.ArchivedAt = getArchivedAt(tx, isArchived, stored.ArchivedAt)
		if err := domain.ValidateSystem(system, others); err != nil {
			return err
		}
		// Without Select, Updates would skip a nil ArchivedAt.
		return tx.Where("farm_id = ?", farmID).Select("*").Updates(&waterSystem{FarmID: farmID, WaterSystem: system}).Error
	})
	return system, err
}

func insertSystem(tx *farmTx, system domain.WaterSystem) error {
	return tx.Create(&waterSystem{FarmID: tx.FarmID, WaterSystem: system}).Error
}

func listSystems(db *gorm.DB, farmID uuid.UUID) ([]domain.WaterSystem, error) {
	var systems []domain.WaterSystem
	err := db.Where("farm_id = ?", farmID).Order("creation_index").Find(&systems).Error
	return systems, err
}
