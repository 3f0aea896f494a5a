package domain

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

// CrabItem is an item of one of the routes that write to the timeline.
type CrabItem interface {
	Item
	addReferences(references *CrabReferences)
	apply(changes *CrabChangeSet) *FieldError
}

// CrabReferences are the ids that a batch names.
type CrabReferences struct {
	BoxIDs   []uuid.UUID
	CrabIDs  []uuid.UUID
	IssueIDs []uuid.UUID
	// EntryIDs are the ids of the entries that the batch would create.
	EntryIDs []uuid.UUID
}

// ListCrabReferences returns the ids of the records that are needed to apply batch.
func ListCrabReferences(batch Batch[CrabItem]) CrabReferences {
	references := CrabReferences{EntryIDs: batch.ListIDs()}
	for _, item := range batch.Items {
		item.addReferences(&references)
	}
	return references
}

// ReferencedRecords are the stored records that CrabReferences name.
type ReferencedRecords struct {
	// Statuses are all of the farm's, in sort order.
	Statuses []CrabStatus
	Boxes    []Box
	// OccupiedBoxIDs are the Boxes that hold an active crab.
	OccupiedBoxIDs []uuid.UUID
	// Crabs are the named crabs and the current crab of each named lineage. A crab can occur twice.
	Crabs   []Crab
	Issues  []Issue
	Entries []TimelineEntry
}

// CrabChangeSet applies items to records in memory, and collects what has to be saved.
type CrabChangeSet struct {
	now      time.Time
	location *time.Location

	statuses         []CrabStatus
	boxesByID        map[uuid.UUID]Box
	crabsByID        map[uuid.UUID]*Crab
	crabsByLineageID map[uuid.UUID]*Crab
	issuesByID       map[uuid.UUID]*Issue
	occupiedBoxIDs   map[uuid.UUID]bool
	usedEntryIDs     map[uuid.UUID]bool

	entries       []TimelineEntry
	changedCrabs  map[uuid.UUID]*Crab
	changedIssues map[uuid.UUID]*Issue
	changedBoxIDs map[uuid.UUID]bool
}

// NewCrabChangeSet returns an empty change set over records of a farm in location.
func NewCrabChangeSet(records ReferencedRecords, now time.Time, location *time.Location) *CrabChangeSet {
	changes := &CrabChangeSet{
		now: now, location: location, statuses: records.Statuses,
		boxesByID:        map[uuid.UUID]Box{},
		crabsByID:        map[uuid.UUID]*Crab{},
		crabsByLineageID: map[uuid.UUID]*Crab{},
		issuesByID:       map[uuid.UUID]*Issue{},
		occupiedBoxIDs:   map[uuid.UUID]bool{},
		usedEntryIDs:     map[uuid.UUID]bool{},
		changedCrabs:     map[uuid.UUID]*Crab{},
		changedIssues:    map[uuid.UUID]*Issue{},
		changedBoxIDs:    map[uuid.UUID]bool{},
	}
	for _, box := range records.Boxes {
		changes.boxesByID[box.ID] = box
	}
	for _, boxID := range records.OccupiedBoxIDs {
		changes.occupiedBoxIDs[boxID] = true
	}
	for index := range records.Crabs {
		changes.indexCrab(&records.Crabs[index])
	}
	for index, issue := range records.Issues {
		changes.issuesByID[issue.ID] = &records.Issues[index]
	}
	for _, entry := range records.Entries {
		changes.usedEntryIDs[entry.ID] = true
	}
	return changes
}

// Apply validates item against the records and the earlier items, and applies it if it is valid.
func (c *CrabChangeSet) Apply(item CrabItem) *FieldError {
	if rejection := c.validateUnusedID("id", item.Header().ID); rejection != nil {
		return rejection
	}
	return item.apply(c)
}

// ListEntries returns the new timeline entries in arrival order.
func (c *CrabChangeSet) ListEntries() []TimelineEntry { return c.entries }

// ListChangedCrabs returns the new and changed crabs. Ended crabs come first, so that a box is
// vacated before it is filled.
func (c *CrabChangeSet) ListChangedCrabs() []*Crab {
	var ended, active []*Crab
	for _, crab := range c.changedCrabs {
		if crab.State == CrabActive {
			active = append(active, crab)
		} else {
			ended = append(ended, crab)
		}
	}
	return append(ended, active...)
}

// ListChangedIssues returns the new and changed issues.
func (c *CrabChangeSet) ListChangedIssues() []*Issue {
	return slices.Collect(maps.Values(c.changedIssues))
}

// ListChangedBoxIDs returns the boxes that the next snapshot delta has to hold.
func (c *CrabChangeSet) ListChangedBoxIDs() []uuid.UUID {
	return slices.Collect(maps.Keys(c.changedBoxIDs))
}

func (c *CrabChangeSet) indexCrab(crab *Crab) {
	c.crabsByID[crab.ID] = crab
	if crab.State != CrabTransferred {
		c.crabsByLineageID[crab.LineageID] = crab
	}
	if crab.State == CrabActive {
		c.occupiedBoxIDs[crab.BoxID] = true
	}
}

// getCurrentCrab returns the last crab of a lineage, which is active, harvested or dead.
func (c *CrabChangeSet) getCurrentCrab(lineageID uuid.UUID) *Crab {
	return c.crabsByLineageID[lineageID]
}

func (c *CrabChangeSet) addEntry(entry TimelineEntry) {
	c.entries = append(c.entries, entry)
	c.usedEntryIDs[entry.ID] = true
}

func (c *CrabChangeSet) addCrab(crab *Crab) {
	c.indexCrab(crab)
	c.markCrabChanged(crab)
}

func (c *CrabChangeSet) endCrab(crab *Crab, state CrabState, endedAt time.Time) {
	c.markCrabChanged(crab)
	crab.State, crab.EndedAt = state, &endedAt
	delete(c.occupiedBoxIDs, crab.BoxID)
}

func (c *CrabChangeSet) markCrabChanged(crab *Crab) {
	c.changedCrabs[crab.ID] = crab
	c.markBoxChanged(crab)
}

func (c *CrabChangeSet) markIssueChanged(issue *Issue) {
	c.changedIssues[issue.ID] = issue
	c.markBoxChanged(c.getCurrentCrab(issue.LineageID))
}

func (c *CrabChangeSet) markBoxChanged(crab *Crab) {
	if crab.State == CrabActive {
		c.changedBoxIDs[crab.BoxID] = true
	}
}
