package api

import (
	"time"

	"brackish/server/internal/domain"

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

// mapSlice converts each element. The result is never nil, so it is encoded as an array.
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func toOptionalFloat(value *domain.Thousandths) *float64 {
	if value == nil {
		return nil
	}
	return new(value.Float())
}

func toOptionalText(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
