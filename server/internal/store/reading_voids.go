package store

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// VoidReadings stores a batch of voids. A reading that is already voided keeps its first void.
func (s *Store) VoidReadings(ctx context.Context, caller domain.Caller, batch domain.Batch[domain.ReadingVoid]) (int64, error) {
	return writeItems(ctx, s, caller.FarmID, batch, &voidWriter{caller: caller})
}

type voidWriter struct {
	caller       domain.Caller
	readingsByID map[uuid.UUID]*domain.ReadingDetail
	voids        []domain.ReadingVoid
}

func (w *voidWriter) load(tx *farmTx, batch domain.Batch[domain.ReadingVoid]) ([]uuid.UUID, error) {
	readingIDs := make([]uuid.UUID, len(batch.Items))
	for index, void := range batch.Items {
		readingIDs[index] = void.ReadingID
	}
	readings, err := findByIDs[domain.ReadingDetail](tx, readingIDs,
		"SELECT id, by_user_id, voided_at FROM water_readings WHERE farm_id = ? AND id = ANY(?)")
	if err != nil {
		return nil, err
	}
	w.readingsByID = make(map[uuid.UUID]*domain.ReadingDetail, len(readings))
	for _, reading := range readings {
		w.readingsByID[reading.ID] = &reading
	}
	return findByIDs[uuid.UUID](tx, batch.ListIDs(), "SELECT void_id FROM water_readings WHERE farm_id = ? AND void_id = ANY(?)")
}

func (w *voidWriter) apply(void domain.ReadingVoid) *domain.FieldError {
	reading := w.readingsByID[void.ReadingID]
	rejection := domain.ValidateVoid(void, reading, w.caller)
	if rejection == nil && reading.VoidedAt == nil {
		reading.VoidedAt = &void.At
		w.voids = append(w.voids, void)
	}
	return rejection
}

func (w *voidWriter) save(tx *farmTx) error {
	return execWithJSON(tx, `
		UPDATE water_readings SET void_id = "ID", voided_at = "At", voided_by_user_id = ?
		FROM (SELECT ?::uuid AS farm_id, * FROM json_to_recordset(?) AS item ("ID" uuid, "At" timestamptz, "ReadingID" uuid)) AS item
		WHERE water_readings.farm_id = item.farm_id AND water_readings.id = "ReadingID"`,
		w.voids, w.caller.UserID, tx.FarmID)
}
