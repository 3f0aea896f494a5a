package store

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// requireRecord returns the query's error, or a 404 for field when the query found no record.
func requireRecord(result *gorm.DB, field string, id uuid.UUID) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.NewNotFoundError(field, id)
	}
	return result.Error
}

// reorderRecords renumbers sort_index in table. sortedRecords selects its records in their current order.
func reorderRecords(tx *farmTx, table string, sortedRecords *gorm.DB, requestedIDs []uuid.UUID) error {
	var currentIDs []uuid.UUID
	if err := sortedRecords.Pluck("id", &currentIDs).Error; err != nil {
		return err
	}
	ids, err := domain.ReorderIDs(currentIDs, requestedIDs)
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE ? AS record SET sort_index = sorted.ordinality - 1
		FROM unnest(?::uuid[]) WITH ORDINALITY AS sorted (id)
		WHERE record.farm_id = ? AND record.id = sorted.id`,
		clause.Table{Name: table}, toIDArray(ids), tx.FarmID).Error
}

// toIDArray is toArray for ids. pgx would format each uuid.UUID as text and parse it again.
func toIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	elements := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	return toArray(elements)
}
