package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// EarlierReadingCount is the length of the trend that precedes a latest reading.
const EarlierReadingCount = 9

// SeriesKey identifies the readings of one parameter in one system.
type SeriesKey struct {
	SystemID    uuid.UUID
	ParameterID uuid.UUID
}

// Reading is one measured value.
type Reading struct {
	ID uuid.UUID
	SeriesKey
	At               time.Time
	ValueThousandths Thousandths
	CreatedOffline   bool
}

// ReadingDetail is a stored reading with its authors. An author is nil after deleting the account.
type ReadingDetail struct {
	Reading
	ArrivalIndex   int64
	ByUserID       *uuid.UUID
	ByName         *string
	VoidedAt       *time.Time
	VoidedByUserID *uuid.UUID
	VoidedByName   *string
}

// LatestReading is the newest reading of a series, with the ones before it, newest first.
type LatestReading struct {
	Reading
	Earlier []Reading
}

// WaterSettings holds a farm's parameters and systems in order of creation, archived ones included.
type WaterSettings struct {
	Parameters []WaterParameter
	Systems    []WaterSystem
}

// WaterState is the water part of a snapshot.
type WaterState struct {
	WaterSettings
	LatestReadings []LatestReading
}

// FindParameter returns nil when the farm has no such parameter.
func (s WaterSettings) FindParameter(id uuid.UUID) *WaterParameter {
	for index := range s.Parameters {
		if s.Parameters[index].ID == id {
			return &s.Parameters[index]
		}
	}
	return nil
}

// FindSystem returns nil when the farm has no such system.
func (s WaterSettings) FindSystem(id uuid.UUID) *WaterSystem {
	for index := range s.Systems {
		if s.Systems[index].ID == id {
			return &s.Systems[index]
		}
	}
	return nil
}

// ReadingItem is a reading as a client sends it.
type ReadingItem struct {
	ItemHeader
	SeriesKey
	Value          float64
	CreatedOffline bool
}

// NewReading validates item against the farm's settings.
func NewReading(item ReadingItem, settings WaterSettings) (Reading, *FieldError) {
	system, parameter := settings.FindSystem(item.SystemID), settings.FindParameter(item.ParameterID)
	if system == nil {
		return Reading{}, RejectUnknownID("systemId", item.SystemID)
	}
	if parameter == nil {
		return Reading{}, RejectUnknownID("parameterId", item.ParameterID)
	}
	value, valueRejection := parameter.parseValue(item.Value)
	reading := Reading{ID: item.ID, SeriesKey: item.SeriesKey, At: item.At, ValueThousandths: value, CreatedOffline: item.CreatedOffline}
	return reading, cmp.Or(
		validateBeforeArchiving("systemId", item.At, system.ArchivedAt),
		validateBeforeArchiving("parameterId", item.At, parameter.ArchivedAt),
		valueRejection,
	)
}

// ReadingVoid withdraws a wrong reading from every figure.
type ReadingVoid struct {
	ItemHeader
	ReadingID uuid.UUID
}

// ValidateVoid checks that caller may void reading, which is nil when the farm has no such reading.
func ValidateVoid(void ReadingVoid, reading *ReadingDetail, caller Caller) *FieldError {
	if reading == nil {
		return RejectUnknownID("readingId", void.ReadingID)
	}
	isAuthor := reading.ByUserID != nil && *reading.ByUserID == caller.UserID
	if !isAuthor && caller.Role != RoleOwner {
		return RejectItem("readingId", FieldNotAuthor, "readingId %s can be voided only by its author or the owner", void.ReadingID)
	}
	return nil
}
