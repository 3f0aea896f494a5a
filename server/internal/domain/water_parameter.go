package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// MaxParameterCount is the limit for a farm, archived parameters included.
const MaxParameterCount = 100

// ParameterType identifies what a parameter measures, whatever its name.
type ParameterType string

// WaterParameter is a quantity that a farm measures in its water.
type WaterParameter struct {
	ID       uuid.UUID
	Name     string
	Unit     string
	Decimals int
	ValidMin Thousandths
	ValidMax Thousandths
	Targets
	ParameterType *ParameterType
	AdviceLow     string
	AdviceHigh    string
	ArchivedAt    *time.Time
	// HasReadings counts voided readings too, since the reading list shows them with the unit.
	HasReadings bool
}

// ValidateParameter checks a new or edited parameter against the farm's other parameters.
func ValidateParameter(parameter WaterParameter, others []WaterParameter) error {
	return cmp.Or(
		validateRecordCount(len(others), MaxParameterCount, "water parameters"),
		validateUniqueName("name", parameter.Name, others, func(other WaterParameter) string { return other.Name }),
		parameter.validateLimits(),
	)
}

// ValidateUnitChange rejects a unit that would relabel the stored parameter's readings.
func (p WaterParameter) ValidateUnitChange(unit string) error {
	if p.HasReadings && unit != p.Unit {
		return RejectField("unit", FieldUnitFixed, "unit %q cannot become %q: the parameter has readings", p.Unit, unit)
	}
	return nil
}

func (p WaterParameter) validateLimits() error {
	if p.ValidMin >= p.ValidMax {
		return RejectField("validMin", FieldLowAboveHigh, "validMin %s is not below validMax %s", p.ValidMin, p.ValidMax)
	}
	rejection := cmp.Or(p.validateInValidRange("targetLow", p.TargetLow), p.validateInValidRange("targetHigh", p.TargetHigh))
	if rejection != nil {
		return NewValidationError(*rejection)
	}
	return p.Validate()
}

func (p WaterParameter) validateInValidRange(field string, value *Thousandths) *FieldError {
	if value != nil && (*value < p.ValidMin || *value > p.ValidMax) {
		return RejectItem(field, FieldOutsideValidRange, "%s %s is outside validMin %s and validMax %s",
			field, value, p.ValidMin, p.ValidMax)
	}
	return nil
}

// parseValue converts a reading's value without rounding it.
func (p WaterParameter) parseValue(number float64) (Thousandths, *FieldError) {
	value, err := NewThousandths(number)
	if err == nil {
		if rejection := p.validateInValidRange("value", &value); rejection != nil {
			return 0, rejection
		}
	}
	if err != nil || value.DecimalCount() > p.Decimals {
		return 0, RejectItem("value", FieldTooManyDecimals, "value %v has more than %d decimal places", number, p.Decimals)
	}
	return value, nil
}
