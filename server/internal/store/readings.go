package store

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// RecordReadings stores a batch of readings, and queues the owner's alert e-mail if one is due.
func (s *Store) RecordReadings(ctx context.Context, caller domain.Caller, batch domain.Batch[domain.ReadingItem]) (int64, error) {
	return writeItems(ctx, s, caller.FarmID, batch, &readingWriter{store: s, userID: caller.UserID})
}

type readingWriter struct {
	store    *Store
	userID   uuid.UUID
	settings domain.WaterSettings
	readings []domain.Reading
}

func (w *readingWriter) load(tx *farmTx, batch domain.Batch[domain.ReadingItem]) (storedIDs []uuid.UUID, err error) {
	if w.settings, err = loadWaterSettings(tx.DB, tx.FarmID); err != nil {
		return nil, err
	}
	return findByIDs[uuid.UUID](tx, batch.ListIDs(), "SELECT id FROM water_readings WHERE farm_id = ? AND id = ANY(?)")
}

func (w *readingWriter) apply(item domain.ReadingItem) *domain.FieldError {
	reading, rejection := domain.NewReading(item, w.settings)
	if rejection == nil {
		w.readings = append(w.readings, reading)
	}
	return rejection
}

func (w *readingWriter) save(tx *farmTx) error {
	// The alerts compare with each series' latest reading before the insert.
	if err := w.store.updateAlerts(tx, w.readings, w.settings); err != nil {
		return err
	}
	if err := reuseForeignKeyPlans(tx.DB); err != nil {
		return err
	}
	return execWithJSON(tx, `
		INSERT INTO water_readings (farm_id, by_user_id, id, system_id, parameter_id, at, value_thousandths, created_offline)
		SELECT ?, ?, * FROM json_to_recordset(?) AS reading (
			"ID" uuid, "SystemID" uuid, "ParameterID" uuid, "At" timestamptz, "ValueThousandths" bigint, "CreatedOffline" boolean)`,
		w.readings, tx.FarmID, w.userID)
}

// ListReadings returns a page of the selected readings, voided ones included.
func (s *Store) ListReadings(ctx context.Context, selection domain.ReadingSelection, page domain.PageRequest) (domain.Page[domain.ReadingDetail], error) {
	if _, err := s.FindReadingScope(ctx, selection); err != nil {
		return domain.Page[domain.ReadingDetail]{}, err
	}
	var readings []domain.ReadingDetail
	err := s.db.WithContext(ctx).Raw(`
		SELECT reading.id, system_id, parameter_id, at, arrival_index, value_thousandths, created_offline,
			author.id AS by_user_id, author.display_name AS by_name,
			voided_at, voided_by_user_id, voider.display_name AS voided_by_name
		FROM (?) AS system
		CROSS JOIN LATERAL (
			SELECT * FROM water_readings
			WHERE parameter_id = ? AND system_id = system.id AND (at, arrival_index) < (?, ?)
			ORDER BY at DESC, arrival_index DESC LIMIT ?
		) AS reading
		LEFT JOIN users AS author ON author.id = reading.by_user_id
		LEFT JOIN users AS voider ON voider.id = reading.voided_by_user_id
		ORDER BY reading.at DESC, reading.arrival_index DESC LIMIT ?`,
		selectSystems(selection), selection.ParameterID, page.Before.At, page.Before.ArrivalIndex, page.Limit+1, page.Limit+1,
	).Scan(&readings).Error
	return domain.NewPage(readings, page, func(reading domain.ReadingDetail) domain.Cursor {
		return domain.Cursor{At: reading.At, ArrivalIndex: reading.ArrivalIndex}
	}), err
}
