package api_test

import (
	"archive/zip"
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

// productionFixture is a farm at UTC+7, whose May runs from 30 April 17:00 to 31 May 17:00 UTC.
//
//	crab  lot      row    stocked          outcome
//	1     "Lot 1"  A → B  20 April, 100 g  moved 5 May; harvested 20 May, 160.5 g: 30 days, +60.5 g
//	2     "lot 1"  A      1 May, 200 g     weighed 230 g; harvested 12 May, no weight: 11 days, +30 g
//	3     none     A      2 May, 150 g     harvested 31 May, never weighed again: 29 days
//	4     "Lot 2"  B      2 May            died 10 May, "Stuck moult"
//	5     "Lot 2"  B      2 May            died 10 May, "stuck MOULT"
//	6     "Lot 2"  B      2 May            died 1 June, no cause
type productionFixture struct {
	*waterFixture
	rowAID, rowBID uuid.UUID
	rowABoxIDs     []uuid.UUID
}

func newProductionFixture(t *testing.T) *productionFixture {
	f := newWaterFixtureInTimezone(t, "Asia/Ho_Chi_Minh")
	rowAID, boxesA := f.CreateRow("A", 3)
	rowBID, boxesB := f.CreateRow("B", 4)
	type fields = testutil.Object
	const secondOfMay = "2026-05-02T03:00:00Z"

	first := f.RecordItem("/crabs", fields{"boxId": boxesA[0], "at": "2026-04-20T03:00:00Z", "lot": "Lot 1", "weightG": 100})
	second := f.RecordItem("/crabs", fields{"boxId": boxesA[1], "at": "2026-04-30T17:00:00Z", "lot": " lot 1 ", "weightG": 200})
	third := f.RecordItem("/crabs", fields{"boxId": boxesA[2], "at": secondOfMay, "weightG": 150})
	for index, death := range []fields{
		{"at": "2026-05-10T03:00:00Z", "cause": "Stuck moult"},
		{"at": "2026-05-10T04:00:00Z", "cause": "stuck MOULT", "weightG": 90},
		{"at": "2026-05-31T17:00:00Z"},
	} {
		crabID := f.RecordItem("/crabs", fields{"boxId": boxesB[index], "at": secondOfMay, "lot": "Lot 2"})
		f.RecordItem("/crab-removals", mergeFields(death, fields{"crabId": crabID, "state": "dead"}))
	}

	moved := uuid.New()
	f.RecordItem("/activities", fields{"crabId": first, "type": "feeding", "value": 7, "at": "2026-04-30T16:59:59Z"})
	f.RecordItem("/activities", fields{"crabId": first, "type": "feeding", "value": 5.1, "at": "2026-04-30T17:00:00Z"})
	f.RecordItem("/crab-transfers", fields{"crabId": first, "toBoxId": boxesB[3], "newCrabId": moved, "at": "2026-05-05T03:00:00Z"})
	f.RecordItem("/activities", fields{"crabId": moved, "type": "feeding", "value": 10.2, "at": "2026-05-06T03:00:00Z"})
	f.RecordItem("/activities", fields{"crabId": third, "type": "feeding", "at": "2026-05-06T03:00:00Z"})
	f.RecordItem("/activities", fields{"crabId": second, "type": "weighing", "value": 230, "at": "2026-05-11T03:00:00Z"})
	f.RecordItem("/crab-removals", fields{"crabId": moved, "state": "harvested", "weightG": 160.5, "at": "2026-05-20T03:00:00Z"})
	f.RecordItem("/crab-removals", fields{"crabId": second, "state": "harvested", "at": "2026-05-12T03:00:00Z"})
	f.RecordItem("/crab-removals", fields{"crabId": third, "state": "harvested", "at": "2026-05-31T16:59:59Z"})

	// Out of range twice on 9 May and once on 10 May; a warning on 11 May; voided on 12 May.
	voided := f.newReading(9.5, "2026-05-12T03:00:00Z")
	f.recordReadings(f.newReading(9.5, "2026-05-09T03:00:00Z"), f.newReading(7, "2026-05-09T16:59:59Z"),
		f.newReading(9.5, "2026-05-09T17:00:00Z"), f.newReading(8.7, "2026-05-11T03:00:00Z"), voided)
	f.voidReading(voided["id"])
	return &productionFixture{waterFixture: f, rowAID: rowAID, rowBID: rowBID, rowABoxIDs: boxesA}
}

func (f *productionFixture) getProduction(period, date string) gen.ProductionReport {
	return testutil.Decode[gen.ProductionReport](f.Owner.Get(f.BuildPath("/production?period=%s&date=%s", period, date)))
}

func TestProductionSummaryCoversTheMonthInTheFarmsTimezone(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("month", "2026-05-15").Summary

	assert.Equal(t, gen.ProductionFigures{
		StockedCount: 5, HarvestedCount: 3, HarvestedKg: 0.5405, DiedCount: 2, FeedKg: 0.0153,
		SurvivalPercent: new(60.0), MeanDaysOnFarm: new(23.3), MeanWeightGainG: new(45.3),
	}, actual)
}

func TestProductionCountsATransferredCrabOnce(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("year", "2026-05-15").Summary

	assert.Equal(t, []int{6, 3, 3}, []int{actual.StockedCount, actual.HarvestedCount, actual.DiedCount})
}

func TestProductionGroupsLotsIgnoringCase(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("month", "2026-05-15").Lots

	assert.Equal(t, []gen.LotProduction{
		{Lot: new("Lot 1"), Figures: gen.ProductionFigures{
			StockedCount: 1, HarvestedCount: 2, HarvestedKg: 0.3905, FeedKg: 0.0153,
			SurvivalPercent: new(100.0), MeanDaysOnFarm: new(20.5), MeanWeightGainG: new(45.3),
		}},
		{Lot: new("Lot 2"), Figures: gen.ProductionFigures{StockedCount: 3, DiedCount: 2}},
		{Figures: gen.ProductionFigures{
			StockedCount: 1, HarvestedCount: 1, HarvestedKg: 0.15, SurvivalPercent: new(100.0), MeanDaysOnFarm: new(29.0),
		}},
	}, actual)
}

func TestProductionCountsEachEventInTheRowWhereItHappened(t *testing.T) {
	t.Parallel()
	f := newProductionFixture(t)

	actual := f.getProduction("month", "2026-05-15").Rows

	assert.Equal(t, []gen.RowProduction{
		{RowID: f.rowAID, RowName: "A", Figures: gen.ProductionFigures{
			StockedCount: 2, HarvestedCount: 2, HarvestedKg: 0.38, FeedKg: 0.0051,
			SurvivalPercent: new(100.0), MeanDaysOnFarm: new(20.0), MeanWeightGainG: new(30.0),
		}},
		{RowID: f.rowBID, RowName: "B", Figures: gen.ProductionFigures{
			StockedCount: 3, HarvestedCount: 1, HarvestedKg: 0.1605, DiedCount: 2, FeedKg: 0.0102,
			SurvivalPercent: new(33.3), MeanDaysOnFarm: new(30.0), MeanWeightGainG: new(60.5),
		}},
	}, actual)
}

func TestProductionKeepsDeletedBoxesAndRows(t *testing.T) {
	t.Parallel()
	f := newProductionFixture(t)
	expected := f.getProduction("year", "2026-01-01").Rows
	f.Owner.Post(f.BuildPath("/box-deletions"), testutil.Object{"boxIds": f.rowABoxIDs}).RequireSuccess()
	f.Owner.Delete(f.BuildPath("/rows/%s", f.rowAID)).RequireSuccess()

	assert.ElementsMatch(t, expected, f.getProduction("year", "2026-01-01").Rows)
}

func TestProductionGroupsDeathCausesIgnoringCase(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("year", "2026-01-01").DeathCauses

	assert.Equal(t, []gen.DeathCause{{Cause: new("Stuck moult"), DiedCount: 2}, {DiedCount: 1}}, actual)
}

func TestProductionMonthShowsDeathsBesideOutOfRangeDays(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("month", "2026-05-15").Buckets

	require.Len(t, actual, 31)
	assert.Equal(t, []gen.ProductionBucket{
		{Label: "2026-05-09", OutOfRangeDayCount: 1}, {Label: "2026-05-10", DiedCount: 2, OutOfRangeDayCount: 1},
		{Label: "2026-05-11"}, {Label: "2026-05-12"},
	}, actual[8:12])
}

func TestProductionYearCountsOutOfRangeDaysByMonth(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("year", "2026-05-15").Buckets

	assert.Equal(t, []gen.ProductionBucket{{Label: "2026-05", DiedCount: 2, OutOfRangeDayCount: 2}, {Label: "2026-06", DiedCount: 1}}, actual[4:6])
}

func TestProductionOfAPeriodWithoutCrabsHasNoRatios(t *testing.T) {
	t.Parallel()
	actual := newProductionFixture(t).getProduction("month", "2026-02-01")

	assert.Equal(t, gen.ProductionReport{
		Lots: []gen.LotProduction{}, Rows: []gen.RowProduction{}, DeathCauses: []gen.DeathCause{}, Buckets: actual.Buckets,
	}, actual)
	assert.Len(t, actual.Buckets, 28)
}

func TestProductionExportHoldsEverySection(t *testing.T) {
	t.Parallel()
	f := newProductionFixture(t)

	rows := parseCSV(t, f.Owner.Get(f.BuildPath("/production/export?period=month&date=2026-05-15")).Body)

	assert.Subset(t, rows, [][]string{
		{"summary", "2026-05", "5", "3", "0.5405", "2", "60", "23.3", "45.3", "0.0153", ""},
		{"lot", "Lot 2", "3", "0", "0", "2", "", "", "", "0", ""},
		{"row", "A", "2", "2", "0.38", "0", "100", "20", "30", "0.0051", ""},
		{"death_cause", "Stuck moult", "", "", "", "2", "", "", "", "", ""},
		{"bucket", "2026-05-10", "", "", "", "2", "", "", "", "", "1"},
	})
}

func readFarmExport(t *testing.T, farm *testutil.Farm) map[string][][]string {
	body := farm.Owner.Get(farm.BuildPath("/export")).RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	rowsByFileName := map[string][][]string{}
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(t, err)
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		rowsByFileName[file.Name] = parseCSV(t, content)
	}
	return rowsByFileName
}

func TestFarmExportHoldsAllRecordsOfOnlyThatFarm(t *testing.T) {
	t.Parallel()
	f := newProductionFixture(t)
	f.server.CreateFarm().CreateRow("C", 2)

	actual := map[string]int{}
	for fileName, rows := range readFarmExport(t, f.Farm) {
		actual[fileName] = len(rows) - 1
	}

	assert.Equal(t, map[string]int{
		"farm.csv": 1, "members.csv": 1, "rows.csv": 2, "boxes.csv": 7, "statuses.csv": 4, "symptoms.csv": 7, "crabs.csv": 7,
		"issues.csv": 0, "timeline.csv": 19, "water_systems.csv": 1, "water_parameters.csv": 3, "water_readings.csv": 5,
	}, actual)
}

func TestFarmExportWritesGramsAndCalendarDates(t *testing.T) {
	t.Parallel()
	f := newProductionFixture(t)

	actual := readFarmExport(t, f.Farm)["crabs.csv"][2][4:]

	assert.Equal(t, []string{"B-004", "harvested", "Healthy", "unknown", "Lot 1", "2026-04-20", "2026-05-20", "100", "160.5", "", ""}, actual)
}

func TestExportThatFailsMidStreamBreaksTheConnection(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.CreateRow("A", 200)
	f.CreateRow("B", 200)
	f.server.PreventReuse()
	f.server.Execute("ALTER TABLE water_readings RENAME TO missing_readings")

	response, err := http.DefaultClient.Do(f.Owner.NewRequest(http.MethodGet, f.BuildPath("/export"), nil))
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
