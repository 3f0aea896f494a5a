package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestStatusEventThatArrivesLateOnlyEntersTheHistory(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	sickID := f.changeStatus("Sick", getMinutesAgo(5))

	moultingID := f.changeStatus("Moulting", getMinutesAgo(10))

	assert.Equal(t, f.GetStatusID("Sick"), f.getCrab().StatusID)
	assert.Equal(t, []uuid.UUID{sickID, moultingID, f.crabID}, listEntryIDs(f.listEntries()))
}

func TestStatusEventThatArrivesLateCorrectsThePreviousStatuses(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.changeStatus("Sick", getMinutesAgo(5))

	f.changeStatus("Moulting", getMinutesAgo(10))

	actual := mapSlice(f.listEntries(), func(entry gen.TimelineEntry) *uuid.UUID { return entry.PreviousStatusID })
	assert.Equal(t, []*uuid.UUID{new(f.GetStatusID("Moulting")), new(f.GetStatusID("Healthy")), nil}, actual)
}

func TestStatusEventWithAnEqualTimeReplacesTheEarlierArrival(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	at := getMinutesAgo(5).Add(999 * time.Nanosecond)
	f.changeStatus("Sick", at)

	f.changeStatus("Moulting", at)

	assert.Equal(t, f.GetStatusID("Moulting"), f.getCrab().StatusID)
}

func TestStatusEventAtTheStockingTimeReplacesTheFirstStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.changeStatus("Sick", stockingTime)

	assert.Equal(t, f.GetStatusID("Sick"), f.getCrab().StatusID)
	assert.Equal(t, new(f.GetStatusID("Healthy")), f.listEntries()[0].PreviousStatusID)
}

func TestStatusEventAcceptsAStatusArchivedAfterIt(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.archiveStatus("Sick").RequireSuccess()

	f.changeStatus("Sick", getMinutesAgo(1))

	assert.Equal(t, f.GetStatusID("Sick"), f.getCrab().StatusID)
}

func TestStatusEventRejectsAStatusArchivedBeforeIt(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.archiveStatus("Sick").RequireSuccess()

	reply := f.PostItem("/status-events", testutil.Object{"crabId": f.crabID, "statusId": f.GetStatusID("Sick")})

	reply.RequireFieldError("statusId", domain.FieldArchived)
}

func TestStatusEventRejectsAStatusOfAnotherFarm(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/status-events", testutil.Object{"crabId": f.crabID, "statusId": f.server.CreateFarm().GetStatusID("Sick")})

	reply.RequireFieldError("statusId", domain.FieldNotFound)
}

func TestStatusEventForAHarvestedCrabChangesNoBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.harvestCrab()
	f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0]})
	revision := f.GetSnapshot().Revision

	eventID := f.changeStatus("Sick", testutil.StartTime)

	assert.Empty(t, f.getDelta(revision).Boxes)
	assert.Equal(t, f.GetStatusID("Healthy"), f.getCrab().StatusID)
	assert.Contains(t, listEntryIDs(f.listEntries()), eventID)
}

func TestStatusEventForATransferredCrabChangesItsCurrentSuccessor(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.TransferCrab(f.TransferCrab(f.crabID, f.boxIDs[1]), f.boxIDs[2])
	revision := f.GetSnapshot().Revision

	f.changeStatus("Sick", getMinutesAgo(5))

	actual := f.getDelta(revision).Boxes
	require.Equal(t, f.boxIDs[2:], listBoxIDs(actual))
	assert.Equal(t, f.GetStatusID("Sick"), actual[0].Crab.StatusID)
}
