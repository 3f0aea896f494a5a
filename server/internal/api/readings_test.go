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

func listReadingValues(page gen.ReadingPage) []float64 {
	return mapSlice(page.Readings, func(reading gen.Reading) float64 { return reading.Value })
}

func TestRecordReadingStoresTheExactValueAndItsAuthor(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	item := mergeFields(f.newReading(8.23, testutil.StartTime), testutil.Object{"createdOffline": true})

	f.recordReadings(item)

	expected := []gen.Reading{{
		ID: item["id"].(uuid.UUID), SystemID: f.systemID, ParameterID: f.phID, Value: 8.23, At: testutil.StartTime,
		CreatedOffline: true, ByUserID: &f.Owner.UserID, ByName: new("User 1"),
	}}
	assert.Equal(t, expected, f.listReadings("").Readings)
}

func TestRecordReadingAcceptsBothEdgesOfTheValidRange(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.recordPH(0, 14)

	assert.Equal(t, []float64{14, 0}, listReadingValues(f.listReadings("")))
}

func TestRecordReadingNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	otherFarm := f.server.CreateFarm().GetSnapshot()
	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode domain.FieldCode
	}{
		{"value", 15, domain.FieldOutsideValidRange},
		{"value", -0.01, domain.FieldOutsideValidRange},
		{"value", 8.123, domain.FieldTooManyDecimals},
		{"value", 8.00001, domain.FieldTooManyDecimals},
		{"at", testutil.StartTime.Add(5*time.Minute + time.Second), domain.FieldFutureTime},
		{"systemId", otherFarm.Systems[0].ID, domain.FieldNotFound},
		{"parameterId", otherFarm.Parameters[0].ID, domain.FieldNotFound},
	} {
		item := mergeFields(f.newReading(8, testutil.StartTime), testutil.Object{testCase.field: testCase.value})

		f.PostItems("/readings", item).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestRecordReadingsStoresNothingWhenOneIsRejected(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	rejected := f.newReading(15, testutil.StartTime)

	fields := f.PostItems("/readings", f.newReading(8, testutil.StartTime), rejected).DecodeError().Fields

	require.Len(t, fields, 1)
	assert.Equal(t, rejected["id"].(uuid.UUID).String(), fields[0].ItemID)
	assert.Empty(t, f.listReadings("").Readings)
}

func TestRepeatedReadingCountsAsDoneAfterTheValidRangeChanged(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	item := f.newReading(13, testutil.StartTime)
	f.recordReadings(item)
	f.updatePH(testutil.Object{"validMax": 10}).RequireSuccess()

	f.recordReadings(item)

	assert.Len(t, f.listReadings("").Readings, 1)
}

func TestArchivedParameterAcceptsOnlyEarlierReadings(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.updatePH(testutil.Object{"archived": true}).RequireSuccess()
	f.server.Clock.Advance(time.Hour)
	f.updatePH(testutil.Object{"archived": true, "decimals": 1}).RequireSuccess()

	f.recordReadings(f.newReading(8, getMinutesAgo(1)))
	f.PostItems("/readings", f.newReading(8, testutil.StartTime)).RequireFieldError("parameterId", domain.FieldArchived)
}

func TestArchivedSystemAcceptsOnlyEarlierReadings(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.createSystem("Nursery")
	f.Owner.Put(f.BuildPath("/systems/%s", f.systemID), testutil.Object{"name": "Main system", "archived": true}).RequireSuccess()

	f.recordReadings(f.newReading(8, getMinutesAgo(1)))
	f.PostItems("/readings", f.newReading(8, testutil.StartTime)).RequireFieldError("systemId", domain.FieldArchived)
}

func TestSnapshotHoldsTheLatestReadingAndNineEarlierOnes(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	latestID := f.recordPH(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11)
	f.voidReading(f.recordPH(12))
	f.recordReadings(f.newReading(13, getMinutesAgo(60)))

	actual := f.GetSnapshot().LatestReadings

	require.Len(t, actual, 1)
	assert.Equal(t, latestID, actual[0].ID)
	earlierValues := mapSlice(actual[0].EarlierReadings, func(point gen.TrendPoint) float64 { return point.Value })
	assert.Equal(t, []float64{10, 9, 8, 7, 6, 5, 4, 3, 2}, earlierValues)
}

func TestLaterArrivalIsLatestAmongReadingsWithEqualTime(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.recordReadings(f.newReading(8.2, testutil.StartTime), f.newReading(8.1, testutil.StartTime))

	assert.Equal(t, 8.1, f.GetSnapshot().LatestReadings[0].Value)
}

func TestSnapshotOmitsLatestReadingOfArchivedParameter(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8)

	f.updatePH(testutil.Object{"archived": true}).RequireSuccess()

	assert.Empty(t, f.GetSnapshot().LatestReadings)
}

func TestListReadingsPagesAcrossSystems(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	inNursery := testutil.Object{"systemId": f.createSystem("Nursery")}
	at := testutil.StartTime
	f.recordReadings(f.newReading(1, at), mergeFields(f.newReading(2, at), inNursery), f.newReading(3, at))

	firstPage := f.listReadings("&limit=2")
	lastPage := f.listReadings("&limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []float64{3, 2}, listReadingValues(firstPage))
	assert.Equal(t, []float64{1}, listReadingValues(lastPage))
	assert.Nil(t, lastPage.NextCursor)
}

func TestListReadingsFiltersBySystem(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	f.recordPH(8)

	actual := f.listReadings("&system=" + f.createSystem("Nursery").String())

	assert.Empty(t, actual.Readings)
}

func TestReadingOutlivesItsAuthor(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	worker := f.server.AddWorker(f.Farm)
	worker.Post("/readings", testutil.Object{"farmId": f.ID, "items": []any{f.newReading(8, testutil.StartTime)}}).RequireSuccess()

	worker.Post("/me/deletion", testutil.Object{"password": testutil.Password}).RequireSuccess()

	assert.Nil(t, f.listReadings("").Readings[0].ByUserID)
	assert.Equal(t, "Former member", parseCSV(t, f.requestReport("/reports/readings-export", "day", "2026-06-15").Body)[1][6])
}

func TestVoidedReadingKeepsItsFirstVoid(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	worker := f.server.AddWorker(f.Farm)
	reading := f.newReading(8, testutil.StartTime)
	void := f.NewItem(testutil.Object{"readingId": reading["id"]})
	worker.Post("/readings", testutil.Object{"farmId": f.ID, "items": []any{reading}}).RequireSuccess()
	worker.Post("/reading-voids", testutil.Object{"farmId": f.ID, "items": []any{void}}).RequireSuccess()
	f.server.Clock.Advance(time.Hour)

	f.voidReading(reading["id"])

	expected := &gen.ReadingVoid{At: testutil.StartTime, ByUserID: &worker.UserID, ByName: new("User 2")}
	assert.Equal(t, expected, f.listReadings("").Readings[0].Voided)
}

func TestWorkerCannotVoidAnotherAuthorsReading(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)
	void := f.NewItem(testutil.Object{"readingId": f.recordPH(8)})

	reply := f.server.AddWorker(f.Farm).Post("/reading-voids", testutil.Object{"farmId": f.ID, "items": []any{void}})

	reply.RequireFieldError("readingId", domain.FieldNotAuthor)
}

func TestVoidRejectsUnknownReading(t *testing.T) {
	t.Parallel()
	f := newWaterFixture(t)

	f.PostItem("/reading-voids", testutil.Object{"readingId": uuid.New()}).RequireFieldError("readingId", domain.FieldNotFound)
}
