package store

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// CreateBoxes appends boxCount boxes to a row.
func (s *Store) CreateBoxes(ctx context.Context, farmID, rowID uuid.UUID, boxCount int) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		row, err := findRow(tx, rowID)
		if err != nil {
			return err
		}
		return appendBoxes(tx, row, boxCount)
	})
	return err
}

// MoveBoxes appends boxes to a row in the order of boxIDs. Their codes and QR tokens stay.
func (s *Store) MoveBoxes(ctx context.Context, farmID, rowID uuid.UUID, boxIDs []uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		if _, err := findRow(tx, rowID); err != nil {
			return err
		}
		if err := validateBoxIDs(tx, boxIDs); err != nil {
			return err
		}
		lastPosition, err := findLastPosition(tx, rowID)
		if err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE boxes SET row_id = ?, position = ? + moved.ordinality, revision = ?
			FROM unnest(?::uuid[]) WITH ORDINALITY AS moved (id)
			WHERE boxes.farm_id = ? AND boxes.id = moved.id`,
			rowID, lastPosition, tx.Revision, toIDArray(domain.RemoveRepeatedIDs(boxIDs)), farmID).Error
	})
	return err
}

// DeleteBoxes marks empty boxes as deleted. They stay as tombstones, with their history.
func (s *Store) DeleteBoxes(ctx context.Context, farmID uuid.UUID, boxIDs []uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		if err := validateBoxIDs(tx, boxIDs); err != nil {
			return err
		}
		occupiedIDs, err := listOccupiedBoxIDs(tx, boxIDs)
		if err != nil {
			return err
		}
		if len(occupiedIDs) > 0 {
			return domain.RejectField("boxIds", domain.FieldBoxOccupied, "boxIds %s has an active crab", occupiedIDs[0])
		}
		return tx.Exec("UPDATE boxes SET deleted_at = ?, revision = ? WHERE farm_id = ? AND id = ANY(?)",
			tx.Now, tx.Revision, farmID, toIDArray(boxIDs)).Error
	})
	return err
}

func appendBoxes(tx *farmTx, row domain.Row, boxCount int) error {
	prefixKey := domain.FoldName(row.Name)
	var existing struct{ BoxCount, LastNumber int }
	err := tx.Raw(`
		SELECT count(*) AS box_count, coalesce(max(code_number) FILTER (WHERE code_prefix_key = ?), 0) AS last_number
		FROM boxes WHERE farm_id = ? AND deleted_at IS NULL`, prefixKey, tx.FarmID).Scan(&existing).Error
	if err != nil {
		return err
	}
	if existing.BoxCount+boxCount > domain.MaxBoxCount {
		return domain.RejectField("boxCount", domain.FieldLimitReached,
			"boxCount %d and the farm's %d boxes exceed the limit of %d", boxCount, existing.BoxCount, domain.MaxBoxCount)
	}
	lastPosition, err := findLastPosition(tx, row.ID)
	if err != nil {
		return err
	}

	codes, qrTokens := make([]string, boxCount), make([]string, boxCount)
	for index := range boxCount {
		codes[index] = domain.FormatBoxCode(row.Name, existing.LastNumber+index+1)
		qrTokens[index] = domain.GenerateQRToken()
	}
	return tx.Exec(`
		INSERT INTO boxes (farm_id, id, row_id, code, code_prefix_key, code_number, position, qr_token, revision)
		SELECT ?, gen_random_uuid(), ?, code, ?, ? + ordinality, ? + ordinality, qr_token, ?
		FROM unnest(?::text[], ?::text[]) WITH ORDINALITY AS added (code, qr_token)`,
		tx.FarmID, row.ID, prefixKey, existing.LastNumber, lastPosition, tx.Revision, toArray(codes), toArray(qrTokens)).Error
}

// findLastPosition returns 0 for a row without boxes.
func findLastPosition(tx *farmTx, rowID uuid.UUID) (int, error) {
	var position int
	err := tx.Raw("SELECT coalesce(max(position), 0) FROM boxes WHERE farm_id = ? AND row_id = ? AND deleted_at IS NULL",
		tx.FarmID, rowID).Scan(&position).Error
	return position, err
}

func validateBoxIDs(tx *farmTx, boxIDs []uuid.UUID) error {
	knownIDs, err := findByIDs[uuid.UUID](tx, boxIDs, "SELECT id FROM boxes WHERE farm_id = ? AND id = ANY(?) AND deleted_at IS NULL")
	if err != nil {
		return err
	}
	return domain.ValidateKnownIDs("boxIds", boxIDs, knownIDs)
}

func listOccupiedBoxIDs(tx *farmTx, boxIDs []uuid.UUID) ([]uuid.UUID, error) {
	return findByIDs[uuid.UUID](tx, boxIDs, "SELECT box_id FROM crabs WHERE farm_id = ? AND box_id = ANY(?) AND state = 'active'")
}

// stampBoxes puts boxes into every snapshot delta that starts before the transaction's revision.
func stampBoxes(tx *farmTx, boxIDs []uuid.UUID) error {
	if len(boxIDs) == 0 {
		return nil
	}
	return tx.Exec("UPDATE boxes SET revision = ? WHERE farm_id = ? AND id = ANY(?)", tx.Revision, tx.FarmID, toIDArray(boxIDs)).Error
}
