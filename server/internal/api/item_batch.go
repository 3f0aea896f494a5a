package api

import (
	"brackish/server/internal/domain"
	"brackish/server/internal/validation"
)

// newBatch converts the items that match their schema, and keeps the errors of the others.
func newBatch[Request any, T domain.Item](items []validation.Item[Request], convert func(Request) T) domain.Batch[T] {
	batch := domain.Batch[T]{Items: make([]T, 0, len(items))}
	for _, item := range items {
		if len(item.Errors) > 0 {
			batch.SchemaErrors = append(batch.SchemaErrors, item.Errors...)
		} else {
			batch.Items = append(batch.Items, convert(item.Value))
		}
	}
	return batch
}
