package api_test

import (
	"encoding/csv"
	"fmt"
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

// waterFixture is a new farm. Its pH has targets 7.8 to 8.4 and warning limits 7.5 to 8.7.
type waterFixture struct {
	*testutil.Farm
	server                        *testutil.Server
	systemID, phID, temperatureID uuid.UUID
}

func newWaterFixture(t *testing.T) *waterFixture {
	return newWaterFixtureInTimezone(t, "UTC")
}

func newWaterFixtureInTimezone(t *testing.T, timezone string) *waterFixture {
	server := testutil.NewServer(t)
	farm := server.CreateFarmInTimezone(timezone)
	snapshot := farm.GetSnapshot()
	return &waterFixture{
		Farm: farm, server: server,
		systemID: snapshot.Systems[0].ID, phID: snapshot.Parameters[1].ID, temperatureID: snapshot.Parameters[2].ID,
	}
}

// newReading returns a pH reading of the main system. at is a time or its RFC 3339 text.
func (f *waterFixture) newReading(value float64, at any) testutil.Object {
	return f.NewItem(testutil.Object{"systemId": f.systemID, "parameterId": f.phID, "value": value, "at": at})
}

func (f *waterFixture) recordReadings(items ...testutil.Object) {
	f.PostItems("/readings", items...).RequireSuccess()
}

// recordPH records one batch of pH readings, each a minute after the previous one.
func (f *waterFixture) recordPH(values ...float64) (lastID uuid.UUID) {
	var items []testutil.Object
	for _, value := range values {
		f.server.Clock.Advance(time.Minute)
		items = append(items, f.newReading(value, f.server.Clock.Now()))
	}
	f.recordReadings(items...)
	return items[len(items)-1]["id"].(uuid.UUID)
}

func (f *waterFixture) voidReading(readingID any) {
	f.RecordItem("/reading-voids", testutil.Object{"readingId": readingID})
}

func (f *waterFixture) createSystem(name string) uuid.UUID {
	return testutil.Decode[gen.WaterSystem](f.Owner.Post(f.BuildPath("/systems"), testutil.Object{"name": name})).ID
}

// updatePH replaces pH with a parameter that has its name and valid range, and then fields.
func (f *waterFixture) updatePH(fields testutil.Object) *testutil.Reply {
	input := testutil.Object{"name": "pH", "unit": "", "decimals": 2, "validMin": 0, "validMax": 14}
	return f.Owner.Put(f.BuildPath("/parameters/%s", f.phID), mergeFields(input, fields))
}

func (f *waterFixture) listReadings(query string) gen.ReadingPage {
	return testutil.Decode[gen.ReadingPage](f.Owner.Get(f.BuildPath("/readings?parameter=%s%s", f.phID, query)))
}

func (f *waterFixture) requestReport(path, period, date string) *testutil.Reply {
	return f.Owner.Get(fmt.Sprintf("%s?parameter=%s&period=%s&date=%s", path, f.phID, period, date))
}

func (f *waterFixture) getReport(period, date string) gen.WaterReport {
	return testutil.Decode[gen.WaterReport](f.requestReport("/reports", period, date))
}

func mergeFields(objects ...testutil.Object) testutil.Object {
	merged := testutil.Object{}
	for _, object := range objects {
		maps.Copy(merged, object)
	}
	return merged
}

// parseCSV requires a byte-order mark and the same number of cells in every row.
func parseCSV(t *testing.T, content []byte) [][]string {
	t.Helper()
	text, hasByteOrderMark := strings.CutPrefix(string(content), "\uFEFF")
	require.True(t, hasByteOrderMark, "content: %.200s", content)
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(t, err)
	return rows
}
