package domain

import (
	"cmp"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

// The limits of a farm's layout. Deleted records do not count.
const (
	MaxRowCount = 1000
	MaxBoxCount = 50000
)

const qrTokenLength = 16

// Row is a rack of boxes.
type Row struct {
	ID            uuid.UUID
	Name          string
	SortIndex     int
	WaterSystemID *uuid.UUID
	ColumnCount   *int
}

// ValidateRow checks a new or edited row against the farm's other rows.
func ValidateRow(row Row, others []Row) error {
	return cmp.Or(
		validateRecordCount(len(others), MaxRowCount, "rows"),
		validateUniqueName("name", row.Name, others, func(other Row) string { return other.Name }),
	)
}

// Box holds at most one active crab. Its Code and QRToken never change, as labels are printed.
type Box struct {
	ID        uuid.UUID
	RowID     uuid.UUID
	Code      string
	Position  int
	QRToken   string
	DeletedAt *time.Time
}

// FormatBoxCode returns the row's name, a hyphen and at least three digits.
func FormatBoxCode(rowName string, number int) string {
	return fmt.Sprintf("%s-%03d", rowName, number)
}

// GenerateQRToken returns 16 base32 characters, which hold 80 random bits.
func GenerateQRToken() string {
	return rand.Text()[:qrTokenLength]
}

// ReorderIDs returns requestedIDs without repeats, followed by the rest of currentIDs.
func ReorderIDs(currentIDs, requestedIDs []uuid.UUID) ([]uuid.UUID, error) {
	if err := ValidateKnownIDs("ids", requestedIDs, currentIDs); err != nil {
		return nil, err
	}
	return RemoveRepeatedIDs(slices.Concat(requestedIDs, currentIDs)), nil
}

// ValidateKnownIDs rejects the first of ids that is not among knownIDs.
func ValidateKnownIDs(field string, ids, knownIDs []uuid.UUID) error {
	for _, id := range ids {
		if !slices.Contains(knownIDs, id) {
			return NewValidationError(*RejectUnknownID(field, id))
		}
	}
	return nil
}

// RemoveRepeatedIDs keeps the first occurrence of each id.
func RemoveRepeatedIDs(ids []uuid.UUID) []uuid.UUID {
	seenIDs := make(map[uuid.UUID]bool, len(ids))
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool {
		isRepeated := seenIDs[id]
		seenIDs[id] = true
		return isRepeated
	})
}
