package store

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

type waterParameter struct {
	FarmID uuid.UUID
	domain.WaterParameter
}

// CreateParameter adds a water parameter.
func (s *Store) CreateParameter(ctx context.Context, farmID uuid.UUID, parameter domain.WaterParameter, isArchived bool) (domain.WaterParameter, error) {
	parameter.ID = uuid.New()
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		others, err := listParameters(tx.DB, farmID)
		if err != nil {
			return err
		}
		parameter.ArchivedAt = getArchivedAt(tx, isArchived, nil)
		if err := domain.ValidateParameter(parameter, others); err != nil {
			return err
		}
		return insertParameter(tx, parameter)
	})
	return parameter, err
}

// UpdateParameter replaces, archives or restores the parameter with parameter.ID.
func (s *Store) UpdateParameter(ctx context.Context, farmID uuid.UUID, parameter domain.WaterParameter, isArchived bool) (domain.WaterParameter, error) {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		parameters, err := listParameters(tx.DB, farmID)
		if err != nil {
			return err
		}
		stored, others, err := splitRecords(parameters, "parameterId", parameter.ID, func(other domain.WaterParameter) uuid.UUID { return other.ID })
		if err != nil {
			return err
		}
		parameter.HasReadings = stored.HasReadings
		parameter.ArchivedAt = getArchivedAt(tx, isArchived, stored.ArchivedAt)
		if err := cmp.Or(stored.ValidateUnitChange(parameter.Unit), domain.ValidateParameter(parameter, others)); err != nil {
			return err
		}
		// Without Select, Updates would skip zero and nil fields.
		return tx.Where("farm_id = ?", farmID).Select("*").Omit("HasReadings").
			Updates(&waterParameter{FarmID: farmID, WaterParameter: parameter}).Error
	})
	return parameter, err
}

func insertParameter(tx *farmTx, parameter domain.WaterParameter) error {
	return tx.Omit("HasReadings").Create(&waterParameter{FarmID: tx.FarmID, WaterParameter: parameter}).Error
}

func listParameters(db *gorm.DB, farmID uuid.UUID) ([]domain.WaterParameter, error) {
	var parameters []domain.WaterParameter
	// With EXISTS the planner may scan the table, which reads all of it for an unused parameter.
	// ORDER BY keeps it on the index.
	err := db.Raw(`
		SELECT parameter.*, (
			SELECT system_id FROM water_readings WHERE parameter_id = parameter.id ORDER BY system_id LIMIT 1
		) IS NOT NULL AS has_readings
		FROM water_parameters AS parameter WHERE farm_id = ? ORDER BY creation_index`, farmID).Scan(&parameters).Error
	return parameters, err
}
