package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

// CreateRow appends a row with boxCount boxes, which may be 0.
func (s *Store) CreateRow(ctx context.Context, farmID uuid.UUID, row domain.Row, boxCount int) (domain.Row, error) {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		rows, err := listRows(tx.DB, farmID)
		if err != nil {
			return err
		}
		if err := domain.ValidateRow(row, rows); err != nil {
			return err
		}
		if err := validateWaterSystemLink(tx, row.WaterSystemID, nil); err != nil {
			return err
		}
		row.ID = uuid.New()
		if len(rows) > 0 {
			row.SortIndex = rows[len(rows)-1].SortIndex + 1
		}
		if err := tx.Create(&boxRow{FarmID: farmID, Row: row}).Error; err != nil || boxCount == 0 {
			return err
		}
		return appendBoxes(tx, row, boxCount)
	})
	return row, err
}

// UpdateRow replaces the name, water system and column count of the row with row.ID.
func (s *Store) UpdateRow(ctx context.Context, farmID uuid.UUID, row domain.Row) (domain.Row, error) {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		rows, err := listRows(tx.DB, farmID)
		if err != nil {
			return err
		}
		stored, others, err := splitRecords(rows, "rowId", row.ID, func(other domain.Row) uuid.UUID { return other.ID })
		if err != nil {
			return err
		}
		if err := domain.ValidateRow(row, others); err != nil {
			return err
		}
		if err := validateWaterSystemLink(tx, row.WaterSystemID, stored.WaterSystemID); err != nil {
			return err
		}
		row.SortIndex = stored.SortIndex
		return tx.Exec("UPDATE box_rows SET name = ?, water_system_id = ?, column_count = ? WHERE farm_id = ? AND id = ?",
			row.Name, row.WaterSystemID, row.ColumnCount, farmID, row.ID).Error
	})
	return row, err
}

// DeleteRow marks a row without boxes as deleted.
func (s *Store) DeleteRow(ctx context.Context, farmID, rowID uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		if _, err := findRow(tx, rowID); err != nil {
			return err
		}
		lastPosition, err := findLastPosition(tx, rowID)
		if err != nil {
			return err
		}
		if lastPosition > 0 {
			return domain.RejectField("rowId", domain.FieldRowNotEmpty, "rowId %s has boxes", rowID)
		}
		return tx.Exec("UPDATE box_rows SET deleted_at = ? WHERE farm_id = ? AND id = ?", tx.Now, farmID, rowID).Error
	})
	return err
}

// ReorderRows moves the rows with ids to the front, in that order.
func (s *Store) ReorderRows(ctx context.Context, farmID uuid.UUID, ids []uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		return reorderRecords(tx, "box_rows", selectRows(tx.DB, farmID), ids)
	})
	return err
}

type boxRow struct {
	FarmID uuid.UUID
	domain.Row
}

func selectRows(db *gorm.DB, farmID uuid.UUID) *gorm.DB {
	return db.Table("box_rows").Where("farm_id = ? AND deleted_at IS NULL", farmID).Order("sort_index")
}

func listRows(db *gorm.DB, farmID uuid.UUID) ([]domain.Row, error) {
	var rows []domain.Row
	err := selectRows(db, farmID).Find(&rows).Error
	return rows, err
}

func findRow(tx *farmTx, rowID uuid.UUID) (domain.Row, error) {
	var row domain.Row
	err := requireRecord(selectRows(tx.DB, tx.FarmID).Where("id = ?", rowID).Find(&row), "rowId", rowID)
	return row, err
}

// validateWaterSystemLink lets a row keep an archived water system, but not choose one.
func validateWaterSystemLink(tx *farmTx, systemID, storedSystemID *uuid.UUID) error {
	if systemID == nil || (storedSystemID != nil && *systemID == *storedSystemID) {
		return nil
	}
	var isArchived bool
	result := tx.Raw("SELECT archived_at IS NOT NULL FROM water_systems WHERE farm_id = ? AND id = ?", tx.FarmID, systemID).Scan(&isArchived)
	switch {
	case result.Error != nil:
		return result.Error
	case result.RowsAffected == 0:
		return domain.NewValidationError(*domain.RejectUnknownID("waterSystemId", *systemID))
	case isArchived:
		return domain.RejectField("waterSystemId", domain.FieldArchived, "waterSystemId %s is archived", systemID)
	default:
		return nil
	}
}
