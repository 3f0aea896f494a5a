package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestListBoxCrabsGivesTheNewestFirst(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.harvestCrab()
	nextCrabID := f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0], "stockedAt": "2026-06-01"})

	crabs := testutil.Decode[[]gen.CrabSummary](f.Owner.Get(f.BuildPath("/boxes/%s/crabs", f.boxIDs[0])))

	assert.Equal(t, []uuid.UUID{nextCrabID, f.crabID}, mapSlice(crabs, func(crab gen.CrabSummary) uuid.UUID { return crab.ID }))
}

func TestCrabRecordListsWeightsAcrossTransfers(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.RecordItem("/activities", testutil.Object{"type": "feeding", "crabId": f.crabID, "value": 9})
	f.RecordItem("/activities", testutil.Object{"type": "weighing", "crabId": f.crabID, "value": 200})
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])
	f.RecordItem("/crab-removals", testutil.Object{"crabId": newCrabID, "state": "harvested", "weightG": 250})

	weights := f.getRecord(newCrabID).Weights

	assert.Equal(t, []float64{180, 200, 250}, mapSlice(weights, func(point gen.WeightPoint) float64 { return point.WeightG }))
}

func TestCrabRecordListsOpenAndResolvedIssuesAcrossTransfers(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	resolvedID := f.openIssue()
	f.resolveIssue(resolvedID, "2026-06-12").RequireSuccess()
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])
	openID := f.RecordItem("/issues", testutil.Object{"crabId": newCrabID, "title": "Lost claw", "severity": "low", "startedAt": "2026-06-15"})

	issues := f.getRecord(newCrabID).Issues

	assert.Equal(t, []uuid.UUID{openID, resolvedID}, mapSlice(issues, func(issue gen.Issue) uuid.UUID { return issue.ID }))
}

func TestHistoryOfAnotherFarmIsNotFound(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	otherFarm := f.server.CreateFarm()
	for _, path := range []string{
		otherFarm.BuildPath("/crabs/%s", f.crabID),
		otherFarm.BuildPath("/issues/%s", f.openIssue()),
		otherFarm.BuildPath("/boxes/%s/crabs", f.boxIDs[0]),
		otherFarm.BuildPath("/timeline?boxId=%s", f.boxIDs[0]),
		otherFarm.BuildPath("/timeline?crabId=%s", f.crabID),
	} {
		otherFarm.Owner.Get(path).RequireError(http.StatusNotFound, domain.CodeNotFound)
	}
}

func TestPurgeDeletesEveryKindOfCrabRecord(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.changeStatus("Sick", testutil.StartTime)
	f.RecordItem("/treatments", testutil.Object{"issueId": f.openIssue(), "action": "Iodine"})
	f.TransferCrab(f.crabID, f.boxIDs[1])
	f.Owner.Put(f.BuildPath("/rows/%s", f.rowID), testutil.Object{"name": "A", "waterSystemId": f.GetSnapshot().Systems[0].ID}).RequireSuccess()
	f.Owner.Post(f.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()

	require.NoError(t, f.server.Store.PurgeDeletedFarms(t.Context()))

	for _, table := range []string{"box_rows", "boxes", "crab_statuses", "symptoms", "crabs", "issues", "timeline_entries"} {
		assert.Zero(t, f.server.CountRows(table), table)
	}
}
