package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// ReplaceSymptoms replaces the farm's symptom list. Issues hold their symptom as text and keep it.
func (s *Store) ReplaceSymptoms(ctx context.Context, farmID uuid.UUID, symptoms []string) error {
	if err := domain.ValidateSymptoms(symptoms); err != nil {
		return err
	}
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		if err := tx.Exec("DELETE FROM symptoms WHERE farm_id = ?", farmID).Error; err != nil {
			return err
		}
		return insertSymptoms(tx, symptoms)
	})
	return err
}

func insertSymptoms(tx *farmTx, symptoms []string) error {
	return tx.Exec(`
		INSERT INTO symptoms (farm_id, sort_index, name)
		SELECT ?, ordinality - 1, name FROM unnest(?::text[]) WITH ORDINALITY AS symptom (name)`,
		tx.FarmID, toArray(symptoms)).Error
}

func listSymptoms(db *gorm.DB, farmID uuid.UUID) ([]string, error) {
	symptoms := []string{}
	err := db.Table("symptoms").Where("farm_id = ?", farmID).Order("sort_index").Pluck("name", &symptoms).Error
	return symptoms, err
}
