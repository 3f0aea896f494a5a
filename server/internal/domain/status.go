package domain

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// MaxStatusCount is the limit for a farm, archived statuses included.
const MaxStatusCount = 100

// TimeLimitBasis is the event from which a status's time limit counts.
type TimeLimitBasis string

// The time limit bases.
const (
	BasisStatusChange TimeLimitBasis = "status_change"
	BasisLastCheck    TimeLimitBasis = "last_check"
)

// CrabStatus is a condition that the farm's owner defines.
type CrabStatus struct {
	ID               uuid.UUID
	Name             string
	Colour           string
	CountsAlive      bool
	SortIndex        int
	TimeLimitMinutes *int
	TimeLimitBasis   TimeLimitBasis
	ArchivedAt       *time.Time
}

// IsActive reports whether the status is not archived.
func (s CrabStatus) IsActive() bool { return s.ArchivedAt == nil }

// ValidateStatus checks a new or edited status against the farm's other statuses.
func ValidateStatus(status CrabStatus, others []CrabStatus) error {
	if !status.IsActive() {
		if err := ValidateActiveStatusRemains("archived", others); err != nil {
			return err
		}
	}
	return cmp.Or(
		validateRecordCount(len(others), MaxStatusCount, "statuses"),
		validateUniqueName("name", status.Name, others, func(other CrabStatus) string { return other.Name }),
	)
}

// ValidateActiveStatusRemains rejects a change that leaves no status for a new crab.
func ValidateActiveStatusRemains(field string, remaining []CrabStatus) error {
	if !slices.ContainsFunc(remaining, CrabStatus.IsActive) {
		return RejectField(field, FieldLastActive, "the last active status cannot be archived or deleted")
	}
	return nil
}

// ValidateSymptoms rejects a list that holds a symptom twice.
func ValidateSymptoms(symptoms []string) error {
	for index, symptom := range symptoms {
		if err := validateUniqueName("symptoms", symptom, symptoms[:index], func(other string) string { return other }); err != nil {
			return err
		}
	}
	return nil
}
