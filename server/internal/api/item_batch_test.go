package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestBatchSentTwiceIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	feeding := f.newFeeding()
	f.PostItems("/activities", feeding).RequireSuccess()

	f.PostItems("/activities", feeding).RequireSuccess()

	assert.Equal(t, 1, f.server.CountRows("timeline_entries WHERE type = 'feeding'"))
}

func TestBatchStoresARepeatedIDOnce(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	feeding := f.newFeeding()

	f.PostItems("/activities", feeding, feeding).RequireSuccess()

	assert.Equal(t, 1, f.server.CountRows("timeline_entries WHERE type = 'feeding'"))
}

func TestBatchAcceptsAStoredIDBeforeAnyValidation(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/crabs", testutil.Object{"id": f.crabID, "at": "never", "weightG": -1})

	reply.RequireStatus(http.StatusOK)
}

func TestBatchOfStoredIDsReturnsARevisionThatHoldsThem(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	feeding := f.newFeeding()
	first := testutil.Decode[gen.RevisionReply](f.PostItems("/activities", feeding))

	actual := testutil.Decode[gen.RevisionReply](f.PostItems("/activities", feeding))

	assert.GreaterOrEqual(t, actual.Revision, first.Revision)
	assert.Equal(t, f.GetSnapshot().Revision, actual.Revision)
}

func TestBatchWithARejectedItemStoresNothing(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	revision := f.GetSnapshot().Revision

	reply := f.PostItems("/activities", f.newFeeding(), f.NewItem(testutil.Object{"type": "feeding", "crabId": uuid.New()}))

	reply.RequireFieldError("crabId", domain.FieldNotFound)
	assert.Len(t, f.listEntries(), 1)
	assert.Equal(t, revision, f.GetSnapshot().Revision)
}

func TestBatchNamesEveryRejectedItem(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	occupiedID, futureID, malformedID := uuid.NewString(), uuid.NewString(), uuid.NewString()

	reply := f.PostItems("/crabs",
		f.NewItem(testutil.Object{"id": occupiedID, "boxId": f.boxIDs[0]}),
		f.NewItem(testutil.Object{"boxId": f.boxIDs[1]}),
		f.NewItem(testutil.Object{"id": malformedID, "boxId": "A-003"}),
		f.NewItem(testutil.Object{"id": futureID, "boxId": f.boxIDs[2], "at": getMinutesAgo(-60)}),
		f.NewItem(testutil.Object{"id": "7", "boxId": f.boxIDs[2]}),
	)

	expected := map[string]string{occupiedID: "box_occupied", futureID: "future_time", malformedID: "invalid", "7": "invalid"}
	assert.Equal(t, expected, getRejectionCodes(reply))
}

func TestBatchItemSeesTheEarlierItems(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	secondID := uuid.NewString()

	reply := f.PostItems("/crabs", f.NewItem(testutil.Object{"boxId": f.boxIDs[1]}), f.NewItem(testutil.Object{"id": secondID, "boxId": f.boxIDs[1]}))

	assert.Equal(t, map[string]string{secondID: "box_occupied"}, getRejectionCodes(reply))
}

func TestBatchAcceptsATimeJustUnderFiveMinutesAhead(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "at": testutil.StartTime.Add(5*time.Minute - time.Second)})

	reply.RequireStatus(http.StatusOK)
}

func TestBatchRejectsATimeJustOverFiveMinutesAhead(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "at": testutil.StartTime.Add(5*time.Minute + time.Second)})

	reply.RequireFieldError("at", domain.FieldFutureTime)
}

func TestBatchRejectsExtremeTimesAndDates(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, fields := range []testutil.Object{
		{"at": "0000-01-01T00:00:00+23:59"}, {"at": "1999-12-31T23:59:59Z"}, {"at": "9999-12-31T23:59:59-23:59"},
		{"stockedAt": "0000-01-01"}, {"stockedAt": "1926-06-15"}, {"stockedAt": "9999-12-31"},
	} {
		fields["boxId"] = f.boxIDs[1]

		assert.Len(t, getRejectionCodes(f.PostItem("/crabs", fields)), 1, "%v", fields)
	}
}

func TestBatchRejectsTheIDOfAnItemOfAnotherKind(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/activities", testutil.Object{"id": f.crabID, "type": "feeding", "crabId": f.crabID})

	reply.RequireFieldError("id", domain.FieldInvalid)
}

func TestBatchIgnoresTheIDsOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	otherFarm := f.server.CreateFarm()
	_, boxIDs := otherFarm.CreateRow("A", 1)

	otherFarm.RecordItem("/crabs", testutil.Object{"id": f.crabID, "boxId": boxIDs[0], "weightG": 90})

	assert.Equal(t, 90.0, *otherFarm.GetBox(boxIDs[0]).Crab.WeightG)
	assert.Equal(t, 180.0, *f.getCrab().WeightG)
	assert.Len(t, f.listEntries(), 1)
}

func TestBatchRejectsACrabOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.server.CreateFarm().PostItems("/activities", f.newFeeding())

	reply.RequireFieldError("crabId", domain.FieldNotFound)
}

func TestBatchStoresTheLargestNumberOfItemsInOrder(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	items := make([]testutil.Object, 500)
	for index := range items {
		items[index] = f.NewItem(testutil.Object{"type": "weighing", "crabId": f.crabID, "value": index + 1})
	}

	f.PostItems("/activities", items...).RequireSuccess()

	assert.Equal(t, 500.0, *f.getCrab().WeightG)
	assert.Equal(t, items[499]["id"], f.listEntries()[0].ID)
}
