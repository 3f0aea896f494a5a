package testutil

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
)

// NewItem returns an item with a new id and the clock's time, overridden by fields.
func (f *Farm) NewItem(fields Object) Object {
	item := Object{"id": uuid.New(), "at": f.Owner.server.Clock.Now()}
	maps.Copy(item, fields)
	return item
}

// PostItems sends items to an item route as the owner.
func (f *Farm) PostItems(path string, items ...Object) *Reply {
	f.Owner.server.t.Helper()
	return f.Owner.Post(path, Object{"farmId": f.ID, "items": items})
}

// PostItem sends NewItem(fields) as the owner.
func (f *Farm) PostItem(path string, fields Object) *Reply {
	f.Owner.server.t.Helper()
	return f.PostItems(path, f.NewItem(fields))
}

// RecordItem stores NewItem(fields) and returns its id.
func (f *Farm) RecordItem(path string, fields Object) uuid.UUID {
	f.Owner.server.t.Helper()
	item := f.NewItem(fields)
	f.PostItems(path, item).RequireSuccess()
	return item["id"].(uuid.UUID)
}

// GetSnapshot returns the full snapshot.
func (f *Farm) GetSnapshot() gen.Snapshot {
	f.Owner.server.t.Helper()
	return Decode[gen.Snapshot](f.Owner.Get(f.BuildPath("/snapshot")))
}

// CreateRow adds a row with boxCount boxes, and returns their ids by position.
func (f *Farm) CreateRow(name string, boxCount int) (rowID uuid.UUID, boxIDs []uuid.UUID) {
	f.Owner.server.t.Helper()
	input := Object{"name": name}
	if boxCount > 0 {
		input["boxCount"] = boxCount
	}
	rowID = Decode[gen.Row](f.Owner.Post(f.BuildPath("/rows"), input)).ID
	for _, box := range f.GetSnapshot().Boxes {
		if box.RowID == rowID {
			boxIDs = append(boxIDs, box.ID)
		}
	}
	return rowID, boxIDs
}

// GetBox returns a box of the full snapshot.
func (f *Farm) GetBox(boxID uuid.UUID) gen.Box {
	f.Owner.server.t.Helper()
	boxes := f.GetSnapshot().Boxes
	index := slices.IndexFunc(boxes, func(box gen.Box) bool { return box.ID == boxID })
	require.NotEqual(f.Owner.server.t, -1, index, "snapshot has no box %s", boxID)
	return boxes[index]
}

// GetStatusID returns the id of the status with name.
func (f *Farm) GetStatusID(name string) uuid.UUID {
	f.Owner.server.t.Helper()
	statuses := f.GetSnapshot().Statuses
	index := slices.IndexFunc(statuses, func(status gen.CrabStatus) bool { return status.Name == name })
	require.NotEqual(f.Owner.server.t, -1, index, "snapshot has no status %q", name)
	return statuses[index].ID
}

// TransferCrab moves a crab and returns its successor's id.
func (f *Farm) TransferCrab(crabID, toBoxID uuid.UUID) uuid.UUID {
	f.Owner.server.t.Helper()
	newCrabID := uuid.New()
	f.RecordItem("/crab-transfers", Object{"crabId": crabID, "toBoxId": toBoxID, "newCrabId": newCrabID})
	return newCrabID
}
