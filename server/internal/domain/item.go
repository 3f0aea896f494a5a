package domain

import (
	"time"

	"github.com/google/uuid"
)

// maxClockSkew is how far a client's clock may be ahead of the server's.
const maxClockSkew = 5 * time.Minute

// minItemTime excludes mistyped years and the values that PostgreSQL or JSON cannot represent.
var minItemTime = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC)

// ItemHeader holds the fields that every queued item has.
type ItemHeader struct {
	ID uuid.UUID
	At time.Time
}

// NewItemHeader truncates at to PostgreSQL's precision, so it compares the same once stored.
func NewItemHeader(id uuid.UUID, at time.Time) ItemHeader {
	return ItemHeader{ID: id, At: at.UTC().Truncate(time.Microsecond)}
}

// Header implements Item for the types that embed ItemHeader.
func (h ItemHeader) Header() ItemHeader { return h }

// Item is one element of a batch.
type Item interface {
	Header() ItemHeader
}

// Batch is the list of items of one request.
type Batch[T Item] struct {
	// Items match the request schema, and are in request order.
	Items []T
	// SchemaErrors describe the request's other items.
	SchemaErrors []FieldError
}

// ListIDs returns the well-formed ids of all the request's items.
func (b Batch[T]) ListIDs() []uuid.UUID {
	ids := make([]uuid.UUID, 0, len(b.Items))
	for _, item := range b.Items {
		ids = append(ids, item.Header().ID)
	}
	for _, schemaError := range b.SchemaErrors {
		if id, err := uuid.Parse(schemaError.ItemID); err == nil {
			ids = append(ids, id)
		}
	}
	return ids
}

// Apply passes the items to applyItem in order, skipping stored and repeated ids. applyItem must
// change nothing when it rejects an item. The error names every rejected item.
func (b Batch[T]) Apply(storedIDs []uuid.UUID, now time.Time, applyItem func(T) *FieldError) error {
	seenIDs := make(map[uuid.UUID]bool, len(b.Items))
	for _, id := range storedIDs {
		seenIDs[id] = true
	}

	var rejections []FieldError
	for _, schemaError := range b.SchemaErrors {
		if id, err := uuid.Parse(schemaError.ItemID); err != nil || !seenIDs[id] {
			rejections = append(rejections, schemaError)
		}
	}
	for _, item := range b.Items {
		header := item.Header()
		if seenIDs[header.ID] {
			continue
		}
		seenIDs[header.ID] = true
		rejection := validateItemTime(header.At, now)
		if rejection == nil {
			rejection = applyItem(item)
		}
		if rejection != nil {
			rejection.ItemID = header.ID.String()
			rejections = append(rejections, *rejection)
		}
	}
	if len(rejections) > 0 {
		return NewValidationError(rejections...)
	}
	return nil
}

func validateItemTime(at, now time.Time) *FieldError {
	if at.After(now.Add(maxClockSkew)) {
		return RejectItem("at", FieldFutureTime, "at %s is more than %s after the server time %s",
			at.Format(time.RFC3339), maxClockSkew, now.Format(time.RFC3339))
	}
	if at.Before(minItemTime) {
		return RejectItem("at", FieldOutOfRange, "at %s is before %s",
			at.Format(time.RFC3339), minItemTime.Format(time.RFC3339))
	}
	return nil
}

// RejectItem returns the cause of an item's rejection. Batch.Apply adds the item's id.
func RejectItem(field string, code FieldCode, format string, arguments ...any) *FieldError {
	return new(NewFieldError(field, code, format, arguments...))
}

// RejectUnknownID rejects an item whose field names no record of the farm.
func RejectUnknownID(field string, id uuid.UUID) *FieldError {
	return RejectItem(field, FieldNotFound, "%s %s does not exist in the farm", field, id)
}

// omitEmpty treats an empty optional text as absent.
func omitEmpty(text *string) *string {
	if text == nil || *text == "" {
		return nil
	}
	return text
}

// validateBeforeArchiving accepts an archived record for an item that was queued before the archiving.
func validateBeforeArchiving(field string, at time.Time, archivedAt *time.Time) *FieldError {
	if archivedAt != nil && !at.Before(*archivedAt) {
		return RejectItem(field, FieldArchived, "%s was archived at %s, and at %s is not earlier",
			field, archivedAt.Format(time.RFC3339), at.Format(time.RFC3339))
	}
	return nil
}

// isLatest reports whether a value timed at replaces one timed currentAt.
// On equal times the later arrival wins.
func isLatest(at time.Time, currentAt *time.Time) bool {
	return currentAt == nil || !at.Before(*currentAt)
}
