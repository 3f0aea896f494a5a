package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// getOrZero returns the value of an optional field, or the zero value when it is absent.
func getOrZero[T any](value *T) T {
	if value == nil {
		return *new(T)
	}
	return *value
}

func toOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

func fromOptionalDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
