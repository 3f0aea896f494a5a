package domain

import (
	"cmp"

	"github.com/google/uuid"
)

// Activity is a feeding, weighing, moult check or note. Only a note can name a box and no crab.
type Activity struct {
	ItemHeader
	Type   EntryType
	CrabID *uuid.UUID
	BoxID  *uuid.UUID
	Value  *float64
	Text   *string
}

func (a Activity) addReferences(references *CrabReferences) {
	if a.CrabID != nil {
		references.CrabIDs = append(references.CrabIDs, *a.CrabID)
	} else if a.BoxID != nil {
		references.BoxIDs = append(references.BoxIDs, *a.BoxID)
	}
}

func (a Activity) apply(changes *CrabChangeSet) *FieldError {
	text := omitEmpty(a.Text)
	value, valueRejection := parseGrams("value", a.Value)
	if rejection := cmp.Or(valueRejection, a.validateFields(text)); rejection != nil {
		return rejection
	}
	if a.CrabID == nil {
		return a.applyBoxNote(changes, text)
	}
	crab, rejection := changes.findCrab(*a.CrabID)
	if rejection != nil {
		return rejection
	}

	if current := changes.getCurrentCrab(crab.LineageID); a.updateCrab(current, value) {
		changes.markCrabChanged(current)
	}
	entry := newCrabEntry(a.ItemHeader, a.Type, crab)
	entry.ValueDecigrams, entry.Text = value, text
	changes.addEntry(entry)
	return nil
}

func (a Activity) validateFields(text *string) *FieldError {
	switch {
	case a.CrabID == nil && (a.Type != EntryNote || a.BoxID == nil):
		return RejectItem("crabId", FieldRequired, "crabId is required, except for a note with boxId")
	case a.Type == EntryNote && text == nil:
		return RejectItem("text", FieldRequired, "text is required for type note")
	case a.Type == EntryWeighing && a.Value == nil:
		return RejectItem("value", FieldRequired, "value is required for type weighing")
	case a.Type == EntryWeighing && *a.Value == 0:
		return RejectItem("value", FieldOutOfRange, "value must be above 0 for type weighing")
	case a.Type != EntryWeighing && a.Type != EntryFeeding && a.Value != nil:
		return RejectItem("value", FieldInvalid, "value is not allowed for type %s", a.Type)
	default:
		return nil
	}
}

// applyBoxNote also accepts a box that has been stocked or deleted since the note was written.
func (a Activity) applyBoxNote(changes *CrabChangeSet, text *string) *FieldError {
	if _, ok := changes.boxesByID[*a.BoxID]; !ok {
		return RejectUnknownID("boxId", *a.BoxID)
	}
	changes.addEntry(TimelineEntry{ID: a.ID, Type: EntryNote, At: a.At, BoxID: *a.BoxID, Text: text})
	return nil
}

// updateCrab reports whether the activity changed crab.
func (a Activity) updateCrab(crab *Crab, value *Decigrams) bool {
	switch {
	case a.Type == EntryFeeding && isLatest(a.At, crab.LastFedAt):
		crab.LastFedAt = &a.At
	case a.Type == EntryMoultCheck && isLatest(a.At, crab.LastCheckedAt):
		crab.LastCheckedAt = &a.At
	case a.Type == EntryWeighing && isLatest(a.At, crab.WeighedAt):
		crab.WeightDecigrams, crab.WeighedAt, crab.IsReweighed = value, &a.At, true
	default:
		return false
	}
	return true
}
