package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// Removal records the harvest or death of an active crab.
type Removal struct {
	ItemHeader
	CrabID  uuid.UUID
	State   CrabState
	EndedAt *time.Time
	WeightG *float64
	Grade   *string
	Cause   *string
	Note    *string
}

func (r Removal) addReferences(references *CrabReferences) {
	references.CrabIDs = append(references.CrabIDs, r.CrabID)
}

func (r Removal) apply(changes *CrabChangeSet) *FieldError {
	crab, rejection := changes.findActiveCrab(r.CrabID)
	if rejection != nil {
		return rejection
	}
	weight, weightRejection := parseGrams("weightG", r.WeightG)
	if rejection := cmp.Or(changes.validateEndDate("endedAt", r.EndedAt, crab.StockedAt), weightRejection); rejection != nil {
		return rejection
	}

	changes.endCrab(crab, r.State, *cmp.Or(r.EndedAt, new(changes.getDefaultEndDate(crab, r.At))))
	crab.RemovalWeightDecigrams = weight
	if r.State == CrabHarvested {
		crab.Grade = omitEmpty(r.Grade)
	} else {
		crab.Cause = omitEmpty(r.Cause)
	}

	entry := newCrabEntry(r.ItemHeader, EntryRemove, crab)
	entry.CrabState, entry.ValueDecigrams = &r.State, weight
	entry.Text, entry.Detail = omitEmpty(r.Note), cmp.Or(crab.Grade, crab.Cause)
	changes.addEntry(entry)
	return nil
}

// getDefaultEndDate returns the date of at, or the stocking date if clock skew puts at before it.
func (c *CrabChangeSet) getDefaultEndDate(crab *Crab, at time.Time) time.Time {
	if date := c.toFarmDate(at); date.After(crab.StockedAt) {
		return date
	}
	return crab.StockedAt
}
