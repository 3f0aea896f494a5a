package domain

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Stocking puts a new crab, whose id is the item's, into an empty box.
type Stocking struct {
	ItemHeader
	BoxID     uuid.UUID
	StockedAt *time.Time
	Sex       *Sex
	WeightG   *float64
	Lot       *string
}

func (s Stocking) addReferences(references *CrabReferences) {
	references.BoxIDs = append(references.BoxIDs, s.BoxID)
}

func (s Stocking) apply(changes *CrabChangeSet) *FieldError {
	weight, weightRejection := parseGrams("weightG", s.WeightG)
	rejection := cmp.Or(
		changes.validateEmptyBox("boxId", s.BoxID),
		changes.validateDate("stockedAt", s.StockedAt),
		weightRejection,
	)
	if rejection != nil {
		return rejection
	}

	// A farm always has an active status: the last one can be neither archived nor deleted.
	status := changes.statuses[slices.IndexFunc(changes.statuses, CrabStatus.IsActive)]
	crab := &Crab{
		ID: s.ID, LineageID: s.ID, BoxID: s.BoxID, State: CrabActive,
		StatusID: status.ID, StatusAt: s.At,
		StockedAt:              *cmp.Or(s.StockedAt, new(changes.toFarmDate(s.At))),
		Sex:                    *cmp.Or(s.Sex, new(SexUnknown)),
		Lot:                    omitEmpty(s.Lot),
		StockedWeightDecigrams: weight,
	}
	if weight != nil {
		crab.WeightDecigrams, crab.WeighedAt = weight, &s.At
	}
	changes.addCrab(crab)

	entry := newCrabEntry(s.ItemHeader, EntryStock, crab)
	entry.StatusID, entry.ValueDecigrams, entry.Detail = &status.ID, weight, crab.Lot
	changes.addEntry(entry)
	return nil
}
