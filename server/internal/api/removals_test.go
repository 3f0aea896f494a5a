package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestRemovalEmptiesTheBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	revision := f.GetSnapshot().Revision

	f.harvestCrab()

	actual := f.getDelta(revision).Boxes
	require.Equal(t, f.boxIDs[:1], listBoxIDs(actual))
	assert.Nil(t, actual[0].Crab)
}

func TestHarvestRecordsItsDateWeightAndGrade(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "harvested", "weightG": 250, "grade": "A"})

	actual := f.getRecord(f.crabID).Crab
	assert.Equal(t, gen.CrabState("harvested"), actual.State)
	assert.Equal(t, "2026-06-15", actual.EndedAt.String())
	assert.Equal(t, new(250.0), actual.WeightG)
	assert.Equal(t, new("A"), actual.Grade)
}

func TestDeathAddsARemoveEntryWithItsCause(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	removalID := f.RecordItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "dead", "cause": "Stuck moult", "note": "Found at dawn"})

	expected := gen.TimelineEntry{
		ID: removalID, Type: "remove", At: testutil.StartTime, BoxID: f.boxIDs[0], CrabID: &f.crabID,
		ByUserID: &f.Owner.UserID, ByName: new("User 1"),
		CrabState: new(gen.CrabState("dead")), Detail: new("Stuck moult"), Text: new("Found at dawn"),
	}
	assert.Equal(t, expected, f.listEntries()[0])
}

func TestRemovalRejectsAHarvestedCrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.harvestCrab()

	f.PostItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "dead"}).RequireFieldError("crabId", domain.FieldCrabNotActive)
}

func TestRemovalRejectsATransferredCrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.TransferCrab(f.crabID, f.boxIDs[1])

	f.PostItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "dead"}).RequireFieldError("crabId", domain.FieldCrabNotActive)
}

func TestRemovalRejectsADateBeforeTheStocking(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "dead", "endedAt": "2026-06-14"})

	reply.RequireFieldError("endedAt", domain.FieldBeforeStart)
}

func TestRemovalTimedBeforeTheStockingEndsOnTheStockingDate(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "dead", "at": "2026-06-14T23:59:00Z"})

	assert.Equal(t, "2026-06-15", f.getRecord(f.crabID).Crab.EndedAt.String())
}
