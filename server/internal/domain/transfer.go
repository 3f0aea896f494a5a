package domain

import (
	"cmp"

	"github.com/google/uuid"
)

// Transfer ends an active crab and continues its lineage in an empty box.
type Transfer struct {
	ItemHeader
	CrabID    uuid.UUID
	ToBoxID   uuid.UUID
	NewCrabID uuid.UUID
	Note      *string
}

func (t Transfer) addReferences(references *CrabReferences) {
	references.CrabIDs = append(references.CrabIDs, t.CrabID)
	references.BoxIDs = append(references.BoxIDs, t.ToBoxID)
	references.EntryIDs = append(references.EntryIDs, t.NewCrabID)
}

func (t Transfer) apply(changes *CrabChangeSet) *FieldError {
	crab, crabRejection := changes.findActiveCrab(t.CrabID)
	rejection := cmp.Or(crabRejection, changes.validateEmptyBox("toBoxId", t.ToBoxID), t.validateNewCrabID(changes))
	if rejection != nil {
		return rejection
	}

	successor := *crab
	successor.ID, successor.BoxID, successor.PreviousCrabID = t.NewCrabID, t.ToBoxID, &crab.ID
	changes.endCrab(crab, CrabTransferred, changes.getDefaultEndDate(crab, t.At))
	changes.addCrab(&successor)

	note := omitEmpty(t.Note)
	departure := newCrabEntry(t.ItemHeader, EntryRemove, crab)
	departure.CrabState, departure.TransferBoxID, departure.Text = &crab.State, &t.ToBoxID, note
	changes.addEntry(departure)
	arrival := newCrabEntry(ItemHeader{ID: t.NewCrabID, At: t.At}, EntryStock, &successor)
	arrival.TransferBoxID, arrival.Text = &crab.BoxID, note
	changes.addEntry(arrival)
	return nil
}

// validateNewCrabID checks entry ids only, since every crab has a stock entry with its id.
func (t Transfer) validateNewCrabID(changes *CrabChangeSet) *FieldError {
	if t.NewCrabID == t.ID {
		return RejectItem("newCrabId", FieldInvalid, "newCrabId %s equals id", t.NewCrabID)
	}
	return changes.validateUnusedID("newCrabId", t.NewCrabID)
}
