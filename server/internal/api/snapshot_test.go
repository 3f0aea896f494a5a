package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

func TestSnapshotDeltaHoldsOnlyTheChangedBoxes(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	revision := f.GetSnapshot().Revision
	f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[2]})

	actual := f.getDelta(revision)

	assert.False(t, actual.IsFull)
	assert.Equal(t, []gen.Box{f.GetBox(f.boxIDs[2])}, actual.Boxes)
}

func TestSnapshotDeltaListsADeletedBoxAsATombstone(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	revision := f.GetSnapshot().Revision
	f.deleteBoxes(f.boxIDs[1]).RequireSuccess()

	actual := f.getDelta(revision)

	assert.Empty(t, actual.Boxes)
	assert.Equal(t, f.boxIDs[1:2], actual.DeletedBoxIds)
}

func TestFullSnapshotOmitsADeletedBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteBoxes(f.boxIDs[2]).RequireSuccess()

	actual := f.GetSnapshot()

	assert.Equal(t, f.boxIDs[:2], listBoxIDs(actual.Boxes))
	assert.Empty(t, actual.DeletedBoxIds)
}

func TestSnapshotIsFullForARevisionThatTheFarmHasNotReached(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	actual := f.getDelta(f.GetSnapshot().Revision + 1)

	assert.True(t, actual.IsFull)
	assert.Len(t, actual.Boxes, 3)
}

func TestSnapshotIsADeltaForTheCurrentEpoch(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	cached := f.GetSnapshot()

	actual := f.getSnapshotAfter(cached)

	assert.False(t, actual.IsFull)
}

func TestSnapshotIsFullAfterTheFarmsTableIsRewritten(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	cached := f.GetSnapshot()
	// Like a restore, this gives the table a new file and leaves its rows unchanged.
	f.server.Execute("VACUUM FULL farms")

	actual := f.getSnapshotAfter(cached)

	assert.NotEqual(t, cached.Epoch, actual.Epoch)
	assert.True(t, actual.IsFull)
}

func (f *crabFixture) getSnapshotAfter(cached gen.Snapshot) gen.Snapshot {
	return testutil.Decode[gen.Snapshot](f.Owner.Get(f.BuildPath("/snapshot?sinceRevision=%d&epoch=%s", cached.Revision, cached.Epoch)))
}
