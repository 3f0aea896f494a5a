package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// MaxSystemCount is the limit for a farm, archived systems included.
const MaxSystemCount = 100

// WaterSystem is a body of water that is tested separately.
type WaterSystem struct {
	ID         uuid.UUID
	Name       string
	ArchivedAt *time.Time
}

// IsActive reports whether the system is not archived.
func (s WaterSystem) IsActive() bool { return s.ArchivedAt == nil }

// ValidateSystem checks a new or edited system against the farm's other systems.
func ValidateSystem(system WaterSystem, others []WaterSystem) error {
	if len(others) >= MaxSystemCount {
		return RejectField("name", FieldLimitReached, "a farm has at most %d water systems", MaxSystemCount)
	}
	if !system.IsActive() && !slices.ContainsFunc(others, WaterSystem.IsActive) {
		return RejectField("archived", FieldLastActive, "the last active water system cannot be archived")
	}
	otherNames := make([]string, len(others))
	for index, other := range others {
		otherNames[index] = other.Name
	}
	return ValidateUniqueName("name", system.Name, otherNames)
}
