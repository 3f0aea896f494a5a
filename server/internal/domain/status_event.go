package domain

import (
	"slices"

	"github.com/google/uuid"
)

// StatusEvent changes the status of a crab, unless a later event already has.
type StatusEvent struct {
	ItemHeader
	CrabID   uuid.UUID
	StatusID uuid.UUID
	Note     *string
}

func (e StatusEvent) addReferences(references *CrabReferences) {
	references.CrabIDs = append(references.CrabIDs, e.CrabID)
}

func (e StatusEvent) apply(changes *CrabChangeSet) *FieldError {
	crab, rejection := changes.findCrab(e.CrabID)
	if rejection != nil {
		return rejection
	}
	if rejection := e.validateStatus(changes.statuses); rejection != nil {
		return rejection
	}

	if current := changes.getCurrentCrab(crab.LineageID); isLatest(e.At, &current.StatusAt) {
		current.StatusID, current.StatusAt = e.StatusID, e.At
		changes.markCrabChanged(current)
	}
	entry := newCrabEntry(e.ItemHeader, EntryStatus, crab)
	entry.StatusID, entry.Text = &e.StatusID, omitEmpty(e.Note)
	changes.addEntry(entry)
	return nil
}

func (e StatusEvent) validateStatus(statuses []CrabStatus) *FieldError {
	index := slices.IndexFunc(statuses, func(status CrabStatus) bool { return status.ID == e.StatusID })
	if index < 0 {
		return RejectUnknownID("statusId", e.StatusID)
	}
	return validateBeforeArchiving("statusId", e.At, statuses[index].ArchivedAt)
}
