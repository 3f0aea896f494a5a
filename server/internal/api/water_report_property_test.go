package api_test

import (
	"errors"
	"flag"
	"fmt"
	"math/big"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

// The fixed seed makes runs repeatable. Pass -rapid.seed=0 -rapid.checks=20 for a longer, random run.
func init() {
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "2")); err != nil {
		panic(err)
	}
}

type reportDay struct{ timezone, date string }

// Days with a clock change, an unusual offset or the end of a month or year.
var reportDays = []reportDay{
	{"America/New_York", "2026-03-08"}, {"America/New_York", "2025-11-02"},
	{"Australia/Lord_Howe", "2025-10-05"}, {"Australia/Lord_Howe", "2026-04-05"},
	{"America/Havana", "2026-03-08"}, {"America/Havana", "2025-11-02"},
	{"America/Santiago", "2025-09-07"}, {"America/Santiago", "2026-04-04"},
	{"America/Asuncion", "2023-10-01"}, {"Antarctica/Troll", "2025-10-26"},
	{"Pacific/Chatham", "2025-09-28"}, {"Pacific/Chatham", "2026-04-05"},
	{"Pacific/Apia", "2011-12-31"}, {"Pacific/Kiritimati", "2025-01-01"},
	{"Asia/Kathmandu", "2024-02-29"}, {"Europe/Berlin", "2024-12-31"}, {"UTC", "2025-06-15"},
}

type modelReading struct {
	at          time.Time
	thousandths int64
	systemID    uuid.UUID
	isVoided    bool
}

// modelTargets is in thousandths.
type modelTargets struct{ low, high, margin *int64 }

// isOutOfRange compares in ten-thousandths, where 10% of any span is a whole number.
func (m modelTargets) isOutOfRange(value int64) bool {
	var margin int64
	switch {
	case m.margin != nil:
		margin = 10 * *m.margin
	case m.low != nil && m.high != nil:
		margin = *m.high - *m.low
	case m.low != nil:
		margin = max(*m.low, -*m.low)
	case m.high != nil:
		margin = max(*m.high, -*m.high)
	}
	return (m.low != nil && 10*value < 10**m.low-margin) || (m.high != nil && 10*value > 10**m.high+margin)
}

func (m modelTargets) summarize(values []int64) gen.ReportSummary {
	if len(values) == 0 {
		return gen.ReportSummary{}
	}
	summary := gen.ReportSummary{ReadingCount: len(values)}
	lowest, highest, sum := values[0], values[0], int64(0)
	for _, value := range values {
		lowest, highest, sum = min(lowest, value), max(highest, value), sum+value
		if m.isOutOfRange(value) {
			summary.OutOfRangeCount++
		}
	}
	mean, _ := strconv.ParseFloat(big.NewRat(sum, 1000*int64(len(values))).FloatString(4), 64)
	summary.Min, summary.Max, summary.Mean = toUnits(&lowest), toUnits(&highest), &mean
	return summary
}

func toUnits(thousandths *int64) *float64 {
	if thousandths == nil {
		return nil
	}
	return new(float64(*thousandths) / 1000)
}

// The values lie within a few hundredths, so that many fall on the edge of a band.
func drawTargets(t *rapid.T) modelTargets {
	return modelTargets{
		low:    rapid.Ptr(rapid.Int64Range(-25, 5), true).Draw(t, "low"),
		high:   rapid.Ptr(rapid.Int64Range(5, 25), true).Draw(t, "high"),
		margin: rapid.Ptr(rapid.Int64Range(0, 5), true).Draw(t, "margin"),
	}
}

// drawReadings times the readings on or just before the quarter hours within 40 hours of date.
func drawReadings(t *rapid.T, date time.Time, systemIDs []uuid.UUID) []modelReading {
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) modelReading {
		offset := time.Duration(rapid.IntRange(-160, 160).Draw(t, "quarterHours"))*15*time.Minute -
			time.Duration(rapid.IntRange(0, 1).Draw(t, "microseconds"))*time.Microsecond
		return modelReading{
			at:          date.Add(offset),
			thousandths: rapid.Int64Range(-32, 32).Draw(t, "thousandths"),
			systemID:    rapid.SampledFrom(systemIDs).Draw(t, "system"),
			isVoided:    rapid.IntRange(0, 9).Draw(t, "void") == 9,
		}
	}), 60, 200).Draw(t, "readings")
}

func (f *waterFixture) storeModel(timezone string, targets modelTargets, readings []modelReading) {
	f.server.Execute("DELETE FROM water_readings")
	f.Owner.Patch(f.BuildPath(""), testutil.Object{"timezone": timezone}).RequireSuccess()
	f.Owner.Put(f.BuildPath("/parameters/%s", f.phID), gen.WaterParameterInput{
		Name: "pH", Decimals: 3, ValidMin: -1, ValidMax: 1,
		TargetLow: toUnits(targets.low), TargetHigh: toUnits(targets.high), WarningMargin: toUnits(targets.margin),
	}).RequireSuccess()
	var items, voids []testutil.Object
	for _, reading := range readings {
		item := mergeFields(f.newReading(*toUnits(&reading.thousandths), reading.at), testutil.Object{"systemId": reading.systemID})
		items = append(items, item)
		if reading.isVoided {
			voids = append(voids, f.NewItem(testutil.Object{"readingId": item["id"]}))
		}
	}
	f.recordReadings(items...)
	if len(voids) > 0 {
		f.PostItems("/reading-voids", voids...).RequireSuccess()
	}
}

// The model groups readings by their formatted local time, and computes no boundary.
func TestReportEqualsInMemoryComputation(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	systemIDs := []uuid.UUID{f.systemID, f.createSystem("Nursery")}

	rapid.Check(t, func(t *rapid.T) {
		for _, day := range reportDays {
			f.checkReportsOfDay(t, day, systemIDs)
		}
	})
}

func (f *waterFixture) checkReportsOfDay(t *rapid.T, day reportDay, systemIDs []uuid.UUID) {
	layoutsByPeriod := map[string]struct{ period, bucket string }{
		"day": {time.DateOnly, "15 -07:00"}, "month": {"2006-01", time.DateOnly}, "year": {"2006", "2006-01"},
	}
	location, err := domain.LoadTimezone(day.timezone)
	require.NoError(t, err)
	date, err := time.Parse(time.DateOnly, day.date)
	require.NoError(t, err)
	targets, readings := drawTargets(t), drawReadings(t, date, systemIDs)
	systemID := rapid.Ptr(rapid.SampledFrom(systemIDs), true).Draw(t, "selectedSystem")
	f.storeModel(day.timezone, targets, readings)

	for period, layouts := range layoutsByPeriod {
		var values []int64
		valuesByBucket := map[string][]int64{}
		for _, reading := range readings {
			localTime := reading.at.In(location)
			isSelected := !reading.isVoided && (systemID == nil || *systemID == reading.systemID)
			if isSelected && localTime.Format(layouts.period) == date.Format(layouts.period) {
				key := localTime.Format(layouts.bucket)
				values, valuesByBucket[key] = append(values, reading.thousandths), append(valuesByBucket[key], reading.thousandths)
			}
		}
		path := fmt.Sprintf("/reports?parameter=%s&period=%s&date=%s", f.phID, period, day.date)
		if systemID != nil {
			path += "&system=" + systemID.String()
		}

		actual := testutil.Decode[gen.WaterReport](f.Owner.Get(path))

		require.Equal(t, targets.summarize(values), actual.Summary, period)
		for _, bucket := range actual.Buckets {
			expected := targets.summarize(valuesByBucket[bucket.StartAt.In(location).Format(layouts.bucket)])
			require.Equal(t, expected, gen.ReportSummary{
				Min: bucket.Min, Max: bucket.Max, Mean: bucket.Mean, ReadingCount: bucket.ReadingCount, OutOfRangeCount: bucket.OutOfRangeCount,
			}, bucket.Label)
		}
	}
}
