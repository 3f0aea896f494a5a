package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestStockCrabsPutsAHealthyCrabInTheBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	crabID := f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "weightG": 180.3, "sex": "female", "lot": " Lot 7 ", "stockedAt": "2026-06-01"})

	expected := &gen.Crab{
		ID: crabID, StatusID: f.GetStatusID("Healthy"), StatusAt: testutil.StartTime, Sex: "female", Lot: new("Lot 7"),
		StockedAt: types.Date{Time: time.Date(2026, time.June, 1, 0, 0, 0, 0, time.UTC)},
		WeightG:   new(180.3), StockedWeightG: new(180.3), WeighedAt: &testutil.StartTime,
	}
	assert.Equal(t, expected, f.GetBox(f.boxIDs[1]).Crab)
}

func TestStockCrabsAddsAStockEntry(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	actual := f.listEntries()

	expected := []gen.TimelineEntry{{
		ID: f.crabID, Type: "stock", At: stockingTime, BoxID: f.boxIDs[0], CrabID: &f.crabID,
		ByUserID: &f.Owner.UserID, ByName: new("User 1"), Value: new(180.0), StatusID: new(f.GetStatusID("Healthy")),
	}}
	assert.Equal(t, expected, actual)
}

func TestStockCrabsRejectsAnOccupiedBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[0]}).RequireFieldError("boxId", domain.FieldBoxOccupied)
}

func TestStockCrabsRejectsADeletedBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.deleteBoxes(f.boxIDs[1]).RequireSuccess()

	f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1]}).RequireFieldError("boxId", domain.FieldNotFound)
}

func TestStockCrabsRejectsAWeightWithTwoDecimals(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "weightG": 1.25}).RequireFieldError("weightG", domain.FieldTooManyDecimals)
}

func TestStockCrabsRejectsAFutureDate(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1], "stockedAt": "2026-06-16"}).RequireFieldError("stockedAt", domain.FieldFutureDate)
}

func TestStockCrabsSkipsAnArchivedFirstStatus(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.archiveStatus("Healthy").RequireSuccess()

	f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[1]})

	assert.Equal(t, f.GetStatusID("Moulting"), f.GetBox(f.boxIDs[1]).Crab.StatusID)
}

func TestStockCrabsDefaultsToTheDateInTheFarmsTimezone(t *testing.T) {
	t.Parallel()
	farm := testutil.NewServer(t).CreateFarmInTimezone("Pacific/Auckland")
	_, boxIDs := farm.CreateRow("A", 1)

	farm.RecordItem("/crabs", testutil.Object{"boxId": boxIDs[0], "at": "2026-05-31T12:30:00Z"})

	assert.Equal(t, "2026-06-01", farm.GetBox(boxIDs[0]).Crab.StockedAt.String())
}

func TestStockCrabsAcceptsOneOfTwentyConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	statuses := make([]int, 20)
	var requests sync.WaitGroup

	for index := range statuses {
		requests.Go(func() { statuses[index] = f.PostItem("/crabs", testutil.Object{"boxId": f.boxIDs[1]}).Status })
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 19}, countsByStatus)
	assert.Equal(t, 1, f.server.CountRows("crabs WHERE box_id = $1", f.boxIDs[1]))
}
