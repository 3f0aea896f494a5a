package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

// crabFixture is a farm with row A of three boxes. The first holds a crab of 180 g, stocked an
// hour before the clock's time.
type crabFixture struct {
	*testutil.Farm
	server *testutil.Server
	rowID  uuid.UUID
	boxIDs []uuid.UUID
	crabID uuid.UUID
}

var stockingTime = getMinutesAgo(60)

func newCrabFixture(t *testing.T) *crabFixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := &crabFixture{Farm: server.CreateFarm(), server: server}
	f.rowID, f.boxIDs = f.CreateRow("A", 3)
	f.crabID = f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0], "at": stockingTime, "weightG": 180})
	return f
}

func getMinutesAgo(minutes int) time.Time {
	return testutil.StartTime.Add(-time.Duration(minutes) * time.Minute)
}

func (f *crabFixture) getCrab() *gen.Crab {
	return f.GetBox(f.boxIDs[0]).Crab
}

func (f *crabFixture) getRecord(crabID uuid.UUID) gen.CrabRecord {
	return testutil.Decode[gen.CrabRecord](f.Owner.Get(f.BuildPath("/crabs/%s", crabID)))
}

func (f *crabFixture) getTimeline(queryFormat string, arguments ...any) gen.TimelinePage {
	return testutil.Decode[gen.TimelinePage](f.Owner.Get(f.BuildPath("/timeline?"+queryFormat, arguments...)))
}

func (f *crabFixture) listEntries() []gen.TimelineEntry {
	return f.getTimeline("crabId=%s", f.crabID).Entries
}

func (f *crabFixture) getDelta(sinceRevision int64) gen.Snapshot {
	return testutil.Decode[gen.Snapshot](f.Owner.Get(f.BuildPath("/snapshot?sinceRevision=%d", sinceRevision)))
}

func (f *crabFixture) changeStatus(name string, at time.Time) uuid.UUID {
	return f.RecordItem("/status-events", testutil.Object{"crabId": f.crabID, "statusId": f.GetStatusID(name), "at": at})
}

func (f *crabFixture) archiveStatus(name string) *testutil.Reply {
	input := testutil.Object{"name": name, "colour": "#000000", "countsAlive": true, "archived": true}
	return f.Owner.Put(f.BuildPath("/statuses/%s", f.GetStatusID(name)), input)
}

func (f *crabFixture) harvestCrab() {
	f.RecordItem("/crab-removals", testutil.Object{"crabId": f.crabID, "state": "harvested"})
}

func (f *crabFixture) openIssue() uuid.UUID {
	return f.RecordItem("/issues", testutil.Object{"crabId": f.crabID, "title": "Dark spot", "severity": "high", "startedAt": "2026-06-10"})
}

func (f *crabFixture) newFeeding() testutil.Object {
	return f.NewItem(testutil.Object{"type": "feeding", "crabId": f.crabID})
}

func (f *crabFixture) deleteBoxes(boxIDs ...uuid.UUID) *testutil.Reply {
	return f.Owner.Post(f.BuildPath("/box-deletions"), testutil.Object{"boxIds": boxIDs})
}

// getRejectionCodes returns the field codes of a 422 by item id.
func getRejectionCodes(reply *testutil.Reply) map[string]string {
	codes := map[string]string{}
	for _, field := range reply.RequireStatus(http.StatusUnprocessableEntity).DecodeError().Fields {
		codes[field.ItemID] = string(field.Code)
	}
	return codes
}

func mapSlice[T, Value any](records []T, getValue func(T) Value) []Value {
	values := make([]Value, len(records))
	for index, record := range records {
		values[index] = getValue(record)
	}
	return values
}

func listEntryIDs(entries []gen.TimelineEntry) []uuid.UUID {
	return mapSlice(entries, func(entry gen.TimelineEntry) uuid.UUID { return entry.ID })
}

func listBoxIDs(boxes []gen.Box) []uuid.UUID {
	return mapSlice(boxes, func(box gen.Box) uuid.UUID { return box.ID })
}
