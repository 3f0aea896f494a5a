package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestTimelinePagesEntriesWithEqualTimesWithoutGapsOrRepeats(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	expected := []uuid.UUID{f.crabID}
	for range 5 {
		expected = append([]uuid.UUID{f.RecordItem("/activities", testutil.Object{"type": "feeding", "crabId": f.crabID})}, expected...)
	}

	first := f.getTimeline("boxId=%s&limit=3", f.boxIDs[0])
	second := f.getTimeline("boxId=%s&limit=3&cursor=%s", f.boxIDs[0], *first.NextCursor)

	assert.Equal(t, expected, listEntryIDs(append(first.Entries, second.Entries...)))
	assert.Nil(t, second.NextCursor)
}

func TestTimelineOfACrabFollowsItsTransfers(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])
	f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0]})

	entries := f.getTimeline("crabId=%s", newCrabID).Entries

	actual := mapSlice(entries, func(entry gen.TimelineEntry) uuid.UUID { return *entry.CrabID })
	assert.Equal(t, []uuid.UUID{newCrabID, f.crabID, f.crabID}, actual)
}

func TestTimelineOfABoxHoldsAllItsCrabs(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.harvestCrab()
	nextCrabID := f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0]})

	entries := f.getTimeline("boxId=%s", f.boxIDs[0]).Entries

	actual := mapSlice(entries, func(entry gen.TimelineEntry) uuid.UUID { return *entry.CrabID })
	assert.Equal(t, []uuid.UUID{nextCrabID, f.crabID, f.crabID}, actual)
}

func TestTimelineFiltersBySeveralTypes(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	f.PostItems("/activities", f.newFeeding()).RequireSuccess()

	actual := f.getTimeline("crabId=%s&type=stock&type=issue_opened", f.crabID).Entries

	assert.Equal(t, []uuid.UUID{issueID, f.crabID}, listEntryIDs(actual))
}

func TestTimelineKeepsTheEntriesOfADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	worker := f.server.AddWorker(f.Farm)
	worker.Post("/activities", testutil.Object{"farmId": f.ID, "items": []testutil.Object{f.newFeeding()}}).RequireSuccess()

	worker.Post("/me/deletion", testutil.Object{"password": testutil.Password}).RequireSuccess()

	actual := f.listEntries()
	require.Len(t, actual, 2)
	assert.Nil(t, actual[0].ByUserID)
	assert.Nil(t, actual[0].ByName)
}

func TestTimelineRequiresABoxOrACrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Get(f.BuildPath("/timeline")).RequireFieldError("boxId", domain.FieldRequired)
}

func TestTimelineRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, cursor := range []string{"x", "1_", "-1_1", "9223372036854775807_1"} {
		f.Owner.Get(f.BuildPath("/timeline?crabId=%s&cursor=%s", f.crabID, cursor)).RequireFieldError("cursor", domain.FieldInvalid)
	}
}
