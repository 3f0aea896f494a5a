package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestReportSummaryAveragesReadingsAndNotBuckets(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordReadings(
		f.newReading(7.5, "2026-06-15T06:00:00Z"), f.newReading(8.7, "2026-06-15T06:59:59.999999Z"), f.newReading(8.71, "2026-06-15T07:00:00Z"))

	actual := f.getReport("day", "2026-06-15").Summary

	assert.Equal(t, gen.ReportSummary{Min: new(7.5), Max: new(8.71), Mean: new(8.3033), ReadingCount: 3, OutOfRangeCount: 1}, actual)
}

func TestReportRoundsMeanHalfAwayFromZero(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.updatePH(testutil.Object{"decimals": 3, "validMin": -14}).RequireSuccess()
	f.recordPH(-0.001, 0, 0, 0)

	assert.Equal(t, -0.0003, *f.getReport("day", "2026-06-15").Summary.Mean)
}

func TestReportOmitsVoidedReadings(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.voidReading(f.recordPH(9.5))

	assert.Equal(t, gen.ReportSummary{}, f.getReport("year", "2026-01-01").Summary)
}

func TestReportUsesCurrentTargetsOfArchivedParameter(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8)

	f.updatePH(testutil.Object{"targetHigh": 7, "archived": true}).RequireSuccess()

	assert.Equal(t, 1, f.getReport("month", "2026-06-30").Summary.OutOfRangeCount)
}

func TestReportFollowsTheSpringClockChange(t *testing.T) {
	t.Parallel()
	f := newWaterFixtureInTimezone(t, "America/New_York")
	f.recordReadings(f.newReading(8, "2026-03-09T04:30:00Z"))

	shortDay, nextDay := f.getReport("day", "2026-03-08"), f.getReport("day", "2026-03-09")

	assert.Len(t, shortDay.Buckets, 23)
	assert.Equal(t, 0, shortDay.Summary.ReadingCount)
	assert.Equal(t, 1, nextDay.Buckets[0].ReadingCount)
}

func TestReportNamesTheInvalidQueryParameter(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	for _, path := range []string{"/reports", "/reports/export", "/reports/readings-export"} {
		f.requestReport(path, "week", "2026-06-15").RequireFieldError("period", domain.FieldInvalid)
		f.requestReport(path, "day", "2026-02-30").RequireFieldError("date", domain.FieldInvalid)
		f.requestReport(path, "year", "0000-01-01").RequireFieldError("date", domain.FieldInvalid)
	}
}

func TestReportRejectsAnotherFarmsSystem(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	systemID := f.server.CreateFarm().GetSnapshot().Systems[0].ID

	reply := f.Owner.Get(fmt.Sprintf("/reports?parameter=%s&system=%s&period=day&date=2026-06-15", f.phID, systemID))

	assert.Equal(t, "system", reply.RequireStatus(http.StatusNotFound).DecodeError().Fields[0].Field)
}

func TestReportExportHoldsEachBucketAndTheSummary(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8, 8.25, 9)

	reply := f.requestReport("/reports/export", "year", "2026-06-15")

	rows := parseCSV(t, reply.Body)
	require.Len(t, rows, 14)
	assert.Equal(t, [][]string{
		{"bucket", "min", "max", "mean", "count", "out_of_range_count"},
		{"2026-05", "", "", "", "0", "0"},
		{"2026-06", "8", "9", "8.4167", "3", "1"},
		{"summary", "8", "9", "8.4167", "3", "1"},
	}, [][]string{rows[0], rows[5], rows[6], rows[13]})
	assert.Equal(t, "attachment; filename=ph-report-2026.csv", reply.Header.Get("Content-Disposition"))
}

func TestReadingsExportListsThePeriodInTheFarmsTimezone(t *testing.T) {
	t.Parallel()
	f := newWaterFixtureInTimezone(t, "Asia/Kolkata")
	f.voidReading(f.recordPH(9.5, 8))
	f.recordReadings(f.newReading(8.1, "2026-06-14T18:30:00Z"), f.newReading(8.2, "2026-06-14T18:29:59Z"))

	actual := parseCSV(t, f.requestReport("/reports/readings-export", "day", "2026-06-15").Body)

	assert.Equal(t, [][]string{
		{"at", "system", "parameter", "value", "unit", "out_of_range", "recorded_by", "created_offline"},
		{"2026-06-15T00:00:00+05:30", "Main system", "pH", "8.1", "", "false", "User 1", "false"},
		{"2026-06-15T13:31:00+05:30", "Main system", "pH", "9.5", "", "true", "User 1", "false"},
	}, actual)
}

func TestReadingsExportEscapesFormulasAndKeepsNegativeNumbers(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.systemID = f.createSystem(`=SUM(1,"2")`)
	f.updatePH(testutil.Object{"name": "@ORP", "unit": "+mV", "validMin": -500}).RequireSuccess()
	f.Owner.Patch("/me", testutil.Object{"displayName": "-1"}).RequireSuccess()
	f.recordPH(-120.5)

	actual := parseCSV(t, f.requestReport("/reports/readings-export", "day", "2026-06-15").Body)[1]

	assert.Equal(t, []string{`'=SUM(1,"2")`, "'@ORP", "-120.5", "'+mV", "false", "'-1"}, actual[1:7])
}

func TestExportThatFailsBeforeItsFirstRowAnswersWithAnError(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.server.PreventReuse()
	f.server.Execute("ALTER TABLE water_readings RENAME TO missing_readings")

	reply := f.requestReport("/reports/readings-export", "day", "2026-06-15")

	reply.RequireError(http.StatusInternalServerError, domain.CodeInternal)
}
