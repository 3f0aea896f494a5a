package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

func TestProductionFeedFollowsTheMonthOfAnyTimezone(t *testing.T) {
	t.Parallel()
	for _, timezone := range []string{"UTC", "Pacific/Kiritimati", "America/Los_Angeles"} {
		t.Run(timezone, func(t *testing.T) {
			t.Parallel()
			location, err := time.LoadLocation(timezone)
			require.NoError(t, err)
			startAt := time.Date(2026, time.April, 1, 0, 0, 0, 0, location)
			endAt := startAt.AddDate(0, 1, 0)
			f := newCrabFixture(t)
			for grams, at := range map[int]time.Time{
				1: startAt.Add(-time.Second), 20: startAt, 300: startAt.AddDate(0, 0, 9), 4000: endAt.Add(-time.Second), 5: endAt,
			} {
				f.RecordItem("/activities", testutil.Object{"crabId": f.crabID, "type": "feeding", "value": grams, "at": at})
			}
			f.Owner.Patch(f.BuildPath(""), testutil.Object{"timezone": timezone}).RequireSuccess()

			report := testutil.Decode[gen.ProductionReport](f.Owner.Get(f.BuildPath("/production?period=month&date=2026-04-01")))

			assert.InDelta(t, 4.32, report.Summary.FeedKg, 1e-9)
		})
	}
}

func TestProductionOmitsARowThatWasFedOnlyAfterTheMonth(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.Owner.Patch(f.BuildPath(""), testutil.Object{"timezone": "Asia/Ho_Chi_Minh"}).RequireSuccess()
	f.RecordItem("/activities", testutil.Object{"crabId": f.crabID, "type": "feeding", "value": 5, "at": "2026-04-30T17:00:00Z"})

	report := testutil.Decode[gen.ProductionReport](f.Owner.Get(f.BuildPath("/production?period=month&date=2026-04-01")))

	assert.Empty(t, report.Rows)
}
