package domain

import (
	"fmt"
	"time"
)

// ErrorCode is the kind of a failed request. The api package maps each to an HTTP status.
type ErrorCode string

// The values of ErrorCode in openapi.yaml.
const (
	CodeInvalidRequest     ErrorCode = "invalid_request"
	CodeUnauthorized       ErrorCode = "unauthorized"
	CodeInvalidCredentials ErrorCode = "invalid_credentials"
	CodeUnverified         ErrorCode = "unverified"
	CodeNotMember          ErrorCode = "not_member"
	CodeOwnerOnly          ErrorCode = "owner_only"
	CodeNotFound           ErrorCode = "not_found"
	CodeBodyTooLarge       ErrorCode = "body_too_large"
	CodeValidationFailed   ErrorCode = "validation_failed"
	CodeRateLimited        ErrorCode = "rate_limited"
	CodeUnavailable        ErrorCode = "unavailable"
	CodeInternal           ErrorCode = "internal"
)

// Error is a failure that the client is told about.
type Error struct {
	Code    ErrorCode    `json:"code"`
	Message string       `json:"message"`
	Fields  []FieldError `json:"fields,omitempty"`
	// RetryAfter accompanies CodeRateLimited.
	RetryAfter time.Duration `json:"-"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Errors that carry no values.
var (
	ErrUnauthorized       = &Error{Code: CodeUnauthorized, Message: "token is missing, invalid, expired or revoked"}
	ErrInvalidCredentials = &Error{Code: CodeInvalidCredentials, Message: "email or password is incorrect"}
	ErrUnverified         = &Error{Code: CodeUnverified, Message: "email is not verified"}
	ErrNotMember          = &Error{Code: CodeNotMember, Message: "caller is not a member of the farm"}
	ErrOwnerOnly          = &Error{Code: CodeOwnerOnly, Message: "operation requires the owner role"}
)

// NewValidationError returns a 422 error that lists fields.
func NewValidationError(fields ...FieldError) error {
	message := fmt.Sprintf("%d fields are invalid", len(fields))
	if len(fields) == 1 {
		message = fields[0].Message
	}
	return &Error{Code: CodeValidationFailed, Message: message, Fields: fields}
}

// RejectField returns a 422 error for one field.
func RejectField(field string, code FieldCode, format string, arguments ...any) error {
	return NewValidationError(NewFieldError(field, code, format, arguments...))
}

// NewNotFoundError returns a 404 error for an id that names no record of the caller's farm.
func NewNotFoundError(field string, id any) error {
	fieldError := NewFieldError(field, FieldNotFound, "%s %v does not exist in the farm", field, id)
	return &Error{Code: CodeNotFound, Message: fieldError.Message, Fields: []FieldError{fieldError}}
}
