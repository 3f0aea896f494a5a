package validation

import (
	"encoding/json"
	"fmt"

	"brackish/server/internal/domain"
)

// maxSentIDLength bounds the reply, which repeats an item's id in each of its errors.
const maxSentIDLength = 64

// Item is one element of a request's `items`. A bad element does not fail the body: the handler
// first skips the ids that are already stored, and then names every rejected item.
type Item[T any] struct {
	// Value is complete only when Errors is empty.
	Value T
	// Errors holds the violations of the item's schema, each with the id as the client wrote it.
	Errors []domain.FieldError
}

// UnmarshalJSON records the item's errors instead of returning them.
func (item *Item[T]) UnmarshalJSON(data []byte) error {
	var identity struct {
		ID string `json:"id"`
	}
	// decodeObject reports an id of the wrong type.
	_ = json.Unmarshal(data, &identity)

	var err error
	if item.Errors, err = decodeObject(data, &item.Value); err != nil {
		item.Errors = []domain.FieldError{domain.NewFieldError("items", domain.FieldInvalid, "item is not a JSON object")}
	}
	for index := range item.Errors {
		item.Errors[index].ItemID = fmt.Sprintf("%.*s", maxSentIDLength, identity.ID)
	}
	return nil
}
