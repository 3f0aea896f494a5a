package domain

import "fmt"

// FieldCode is the cause of a rejected field.
type FieldCode string

// The values of FieldErrorCode in openapi.yaml.
const (
	FieldRequired          FieldCode = "required"
	FieldInvalid           FieldCode = "invalid"
	FieldTooShort          FieldCode = "too_short"
	FieldTooLong           FieldCode = "too_long"
	FieldOutOfRange        FieldCode = "out_of_range"
	FieldTooManyDecimals   FieldCode = "too_many_decimals"
	FieldLimitReached      FieldCode = "limit_reached"
	FieldNotFound          FieldCode = "not_found"
	FieldDuplicateName     FieldCode = "duplicate_name"
	FieldArchived          FieldCode = "archived"
	FieldFutureTime        FieldCode = "future_time"
	FieldFutureDate        FieldCode = "future_date"
	FieldBeforeStart       FieldCode = "before_start"
	FieldBoxOccupied       FieldCode = "box_occupied"
	FieldCrabNotActive     FieldCode = "crab_not_active"
	FieldInvalidCode       FieldCode = "invalid_code"
	FieldWrongPassword     FieldCode = "wrong_password"
	FieldInvalidInvite     FieldCode = "invalid_invite"
	FieldAlreadyMember     FieldCode = "already_member"
	FieldOwnsFarm          FieldCode = "owns_farm"
	FieldNameMismatch      FieldCode = "name_mismatch"
	FieldRowNotEmpty       FieldCode = "row_not_empty"
	FieldStatusInUse       FieldCode = "status_in_use"
	FieldLastActive        FieldCode = "last_active"
	FieldUnitFixed         FieldCode = "unit_fixed"
	FieldOutsideValidRange FieldCode = "outside_valid_range"
	FieldLowAboveHigh      FieldCode = "low_above_high"
	FieldNotAuthor         FieldCode = "not_author"
)

// FieldError names one rejected field.
type FieldError struct {
	// ItemID is the id of the list item that holds the field, as it was sent.
	ItemID  string    `json:"itemId,omitempty"`
	Field   string    `json:"field"`
	Code    FieldCode `json:"code"`
	Message string    `json:"message"`
}

// NewFieldError formats a technical message that names the parameters and values.
func NewFieldError(field string, code FieldCode, format string, arguments ...any) FieldError {
	return FieldError{Field: field, Code: code, Message: fmt.Sprintf(format, arguments...)}
}
