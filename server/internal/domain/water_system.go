package domain

import (
	"cmp"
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
	if !system.IsActive() && !slices.ContainsFunc(others, WaterSystem.IsActive) {
		return RejectField("archived", FieldLastActive, "the last active water system cannot be archived")
	}
	return cmp.Or(
		validateRecordCount(len(others), MaxSystemCount, "water systems"),
		validateUniqueName("name", system.Name, others, func(other WaterSystem) string { return other.Name }),
	)
}
