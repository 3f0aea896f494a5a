package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
)

func listBucketLabels(t *testing.T, unit domain.PeriodUnit, timezone, dateText string) []string {
	location, err := domain.LoadTimezone(timezone)
	require.NoError(t, err)
	date, err := time.Parse(time.DateOnly, dateText)
	require.NoError(t, err)
	var labels []string
	for _, bucket := range domain.NewPeriod(unit, date, location).ListBuckets() {
		labels = append(labels, bucket.Label)
	}
	return labels
}

func TestDayBucketsFollowClockChanges(t *testing.T) {
	for _, testCase := range []struct {
		name, timezone, date string
		expectedCount        int
		expectedLabels       []string
	}{
		{"half-hour offset", "Asia/Kolkata", "2026-03-08", 24, []string{"00:00", "23:00"}},
		{"repeated hour", "America/New_York", "2026-11-01", 25, []string{"01:00 -04:00", "01:00 -05:00", "02:00"}},
		{"skipped half hour", "Australia/Lord_Howe", "2026-10-04", 24, []string{"01:00", "02:30", "03:00"}},
		{"repeated half hour", "Australia/Lord_Howe", "2026-04-05", 25, []string{"01:00 +11:00", "01:30 +10:30", "02:00"}},
		{"skipped midnight", "America/Havana", "2026-03-08", 23, []string{"01:00", "23:00"}},
		{"repeated midnight", "America/Havana", "2025-11-02", 25, []string{"00:00 -04:00", "00:00 -05:00"}},
		{"repeated last hour", "America/Sao_Paulo", "2018-02-17", 25, []string{"23:00 -02:00", "23:00 -03:00"}},
		{"skipped day", "Pacific/Apia", "2011-12-30", 0, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := listBucketLabels(t, domain.PeriodDay, testCase.timezone, testCase.date)

			assert.Len(t, actual, testCase.expectedCount)
			assert.Subset(t, actual, testCase.expectedLabels)
		})
	}
}

func TestMonthBucketsOmitASkippedDay(t *testing.T) {
	actual := listBucketLabels(t, domain.PeriodMonth, "Pacific/Apia", "2011-12-01")

	assert.Equal(t, []string{"2011-12-29", "2011-12-31"}, actual[28:])
}
