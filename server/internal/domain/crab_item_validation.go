package domain

import (
	"time"

	"github.com/google/uuid"
)

func (c *CrabChangeSet) findCrab(id uuid.UUID) (*Crab, *FieldError) {
	crab, ok := c.crabsByID[id]
	if !ok {
		return nil, RejectUnknownID("crabId", id)
	}
	return crab, nil
}

func (c *CrabChangeSet) findActiveCrab(id uuid.UUID) (*Crab, *FieldError) {
	crab, rejection := c.findCrab(id)
	if rejection != nil {
		return nil, rejection
	}
	if crab.State != CrabActive {
		return nil, RejectItem("crabId", FieldCrabNotActive, "crabId %s has state %s", id, crab.State)
	}
	return crab, nil
}

func (c *CrabChangeSet) findIssue(id uuid.UUID) (*Issue, *FieldError) {
	issue, ok := c.issuesByID[id]
	if !ok {
		return nil, RejectUnknownID("issueId", id)
	}
	return issue, nil
}

func (c *CrabChangeSet) validateEmptyBox(field string, id uuid.UUID) *FieldError {
	box, ok := c.boxesByID[id]
	if !ok || box.DeletedAt != nil {
		return RejectUnknownID(field, id)
	}
	if c.occupiedBoxIDs[id] {
		return RejectItem(field, FieldBoxOccupied, "box %s has an active crab", box.Code)
	}
	return nil
}

func (c *CrabChangeSet) validateUnusedID(field string, id uuid.UUID) *FieldError {
	if c.usedEntryIDs[id] {
		return RejectItem(field, FieldInvalid, "%s %s is the id of another record", field, id)
	}
	return nil
}

// validateDate checks an optional calendar date against the farm's current date.
func (c *CrabChangeSet) validateDate(field string, date *time.Time) *FieldError {
	if date == nil {
		return nil
	}
	if today := c.toFarmDate(c.now.Add(maxClockSkew)); date.After(today) {
		return RejectItem(field, FieldFutureDate, "%s %s is after the farm's date %s",
			field, date.Format(time.DateOnly), today.Format(time.DateOnly))
	}
	if date.Before(minItemTime) {
		return RejectItem(field, FieldOutOfRange, "%s %s is before %s",
			field, date.Format(time.DateOnly), minItemTime.Format(time.DateOnly))
	}
	return nil
}

// validateEndDate is validateDate for a date that must not precede startDate.
func (c *CrabChangeSet) validateEndDate(field string, date *time.Time, startDate time.Time) *FieldError {
	if date != nil && date.Before(startDate) {
		return RejectItem(field, FieldBeforeStart, "%s %s is before the start date %s",
			field, date.Format(time.DateOnly), startDate.Format(time.DateOnly))
	}
	return c.validateDate(field, date)
}

// toFarmDate returns the calendar date of at in the farm's time zone, as a UTC midnight.
func (c *CrabChangeSet) toFarmDate(at time.Time) time.Time {
	year, month, day := at.In(c.location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
