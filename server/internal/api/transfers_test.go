package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestTransferMovesTheCrabWithItsStateAndOpenIssues(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.changeStatus("Sick", getMinutesAgo(5))
	f.PostItems("/activities", f.newFeeding()).RequireSuccess()
	f.openIssue()
	expected := f.getCrab()

	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])

	expected.ID, expected.PreviousCrabID = newCrabID, &f.crabID
	assert.Equal(t, expected, f.GetBox(f.boxIDs[1]).Crab)
	assert.Nil(t, f.getCrab())
}

func TestTransferChangesBothBoxes(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	revision := f.GetSnapshot().Revision

	f.TransferCrab(f.crabID, f.boxIDs[1])

	assert.Equal(t, f.boxIDs[:2], listBoxIDs(f.getDelta(revision).Boxes))
}

func TestTransferLinksTheEndedCrabToItsSuccessor(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])

	actual := f.getRecord(f.crabID).Crab
	assert.Equal(t, gen.CrabState("transferred"), actual.State)
	assert.Equal(t, &newCrabID, actual.NextCrabID)
}

func TestTransferEntriesNameTheOtherBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.TransferCrab(f.crabID, f.boxIDs[1])

	actual := mapSlice(f.listEntries(), func(entry gen.TimelineEntry) *string { return entry.TransferBoxCode })
	assert.Equal(t, []*string{new("A-001"), new("A-002"), nil}, actual)
}

func TestTransfersInOneBatchSwapTwoCrabs(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	otherID, temporaryID := f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "weightG": 90}), uuid.New()

	f.PostItems("/crab-transfers",
		f.NewItem(testutil.Object{"crabId": f.crabID, "toBoxId": f.boxIDs[2], "newCrabId": temporaryID}),
		f.NewItem(testutil.Object{"crabId": otherID, "toBoxId": f.boxIDs[0], "newCrabId": uuid.New()}),
		f.NewItem(testutil.Object{"crabId": temporaryID, "toBoxId": f.boxIDs[1], "newCrabId": uuid.New()}),
	).RequireSuccess()

	boxes := f.GetSnapshot().Boxes
	assert.Equal(t, new(90.0), boxes[0].Crab.WeightG)
	assert.Equal(t, new(180.0), boxes[1].Crab.WeightG)
	assert.Nil(t, boxes[2].Crab)
}

func TestTransferSentTwiceIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	transfer := f.NewItem(testutil.Object{"crabId": f.crabID, "toBoxId": f.boxIDs[1], "newCrabId": uuid.New()})
	f.PostItems("/crab-transfers", transfer).RequireSuccess()

	f.PostItems("/crab-transfers", transfer).RequireSuccess()

	assert.Equal(t, 2, f.server.CountRows("crabs"))
}

func TestTransferRejectsAnOccupiedBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/crab-transfers", testutil.Object{"crabId": f.crabID, "toBoxId": f.boxIDs[0], "newCrabId": uuid.New()})

	reply.RequireFieldError("toBoxId", domain.FieldBoxOccupied)
}

func TestTransferRejectsACrabThatWasAlreadyTransferred(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.TransferCrab(f.crabID, f.boxIDs[1])

	reply := f.PostItem("/crab-transfers", testutil.Object{"crabId": f.crabID, "toBoxId": f.boxIDs[2], "newCrabId": uuid.New()})

	reply.RequireFieldError("crabId", domain.FieldCrabNotActive)
}

func TestTransferRejectsANewCrabIDThatIsInUse(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	transferID := uuid.New()
	for _, newCrabID := range []uuid.UUID{f.crabID, f.openIssue(), transferID} {
		reply := f.PostItem("/crab-transfers", testutil.Object{"id": transferID, "crabId": f.crabID, "toBoxId": f.boxIDs[1], "newCrabId": newCrabID})

		reply.RequireFieldError("newCrabId", domain.FieldInvalid)
	}
}

func TestTransferRejectsTheIDOfAnEarlierTransfersNewCrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])

	reply := f.PostItem("/crab-transfers", testutil.Object{"id": newCrabID, "crabId": newCrabID, "toBoxId": f.boxIDs[2], "newCrabId": uuid.New()})

	reply.RequireFieldError("id", domain.FieldInvalid)
}
