package store

import (
	"cmp"
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// requireRecord returns the query's error, or a 404 for field when the statement matched no record.
func requireRecord(result *gorm.DB, field string, id any) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.NewNotFoundError(field, id)
	}
	return result.Error
}

// splitRecords returns the record with id and the other records, or a 404 for field.
func splitRecords[T any](records []T, field string, id uuid.UUID, getID func(T) uuid.UUID) (match T, others []T, err error) {
	index := slices.IndexFunc(records, func(record T) bool { return getID(record) == id })
	if index < 0 {
		return match, nil, domain.NewNotFoundError(field, id)
	}
	return records[index], slices.Concat(records[:index], records[index+1:]), nil
}

// getArchivedAt keeps the time of an earlier archiving, since queued items are compared with it.
func getArchivedAt(tx *farmTx, isArchived bool, storedArchivedAt *time.Time) *time.Time {
	if !isArchived {
		return nil
	}
	return cmp.Or(storedArchivedAt, &tx.Now)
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

// findByIDs runs a query whose parameters are the farm's id and ids, unless ids is empty.
func findByIDs[T any](tx *farmTx, ids []uuid.UUID, query string) ([]T, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var records []T
	err := tx.Raw(query, tx.FarmID, toIDArray(ids)).Scan(&records).Error
	return records, err
}

// execWithJSON runs statement with records as a JSON array in its last parameter, unless it is empty.
func execWithJSON[T any](tx *farmTx, statement string, records []T, parameters ...any) error {
	if len(records) == 0 {
		return nil
	}
	encoded, err := json.Marshal(records)
	if err != nil {
		return err
	}
	return tx.Exec(statement, append(parameters, string(encoded))...).Error
}
