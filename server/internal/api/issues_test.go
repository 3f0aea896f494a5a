package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func (f *crabFixture) getIssue(issueID uuid.UUID) gen.Issue {
	return testutil.Decode[gen.Issue](f.Owner.Get(f.BuildPath("/issues/%s", issueID)))
}

func (f *crabFixture) resolveIssue(issueID uuid.UUID, resolvedAt string) *testutil.Reply {
	return f.PostItem("/issue-state-changes", testutil.Object{"issueId": issueID, "state": "resolved", "resolvedAt": resolvedAt})
}

func TestIssueShowsOnTheBoxWithItsTreatmentCount(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	revision := f.GetSnapshot().Revision

	f.RecordItem("/treatments", testutil.Object{"issueId": issueID, "action": "Freshwater dip"})

	expected := &[]gen.OpenIssue{{
		ID: issueID, Title: "Dark spot", Severity: "high", TreatmentCount: 1,
		StartedAt: types.Date{Time: time.Date(2026, time.June, 10, 0, 0, 0, 0, time.UTC)},
	}}
	assert.Equal(t, expected, f.getDelta(revision).Boxes[0].Crab.OpenIssues)
}

func TestIssueKeepsItsStartDateFromAnyTimezone(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	for _, at := range []string{"2026-03-01T23:30:00-08:00", "2026-03-01T00:30:00+13:00"} {
		issueID := f.RecordItem("/issues", testutil.Object{"at": at, "crabId": f.crabID, "title": "Dark spot", "severity": "low", "startedAt": "2026-03-01"})

		assert.Equal(t, "2026-03-01", f.getIssue(issueID).StartedAt.String())
	}
}

func TestIssueRejectsAFutureStartDate(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/issues", testutil.Object{"crabId": f.crabID, "title": "Dark spot", "severity": "low", "startedAt": "2026-06-16"})

	reply.RequireFieldError("startedAt", domain.FieldFutureDate)
}

func TestIssueOfATransferredCrabAppliesToItsSuccessor(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	newCrabID := f.TransferCrab(f.crabID, f.boxIDs[1])

	issueID := f.openIssue()

	assert.Equal(t, newCrabID, f.getIssue(issueID).CrabID)
	assert.NotNil(t, f.GetBox(f.boxIDs[1]).Crab.OpenIssues)
}

func TestIssueOfAHarvestedCrabDoesNotShowOnTheNextCrab(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.openIssue()
	f.harvestCrab()

	f.RecordItem("/crabs", testutil.Object{"boxId": f.boxIDs[0]})

	assert.Nil(t, f.getCrab().OpenIssues)
}

func TestIssueListsItsOwnTreatmentsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	f.RecordItem("/treatments", testutil.Object{"issueId": f.openIssue(), "action": "Isolation"})
	laterID := f.RecordItem("/treatments", testutil.Object{"issueId": issueID, "action": "Iodine", "dose": "2 ml"})
	earlierID := f.RecordItem("/treatments", testutil.Object{"issueId": issueID, "action": "Freshwater dip", "at": getMinutesAgo(5)})

	actual := f.getIssue(issueID).Treatments

	expected := []gen.Treatment{
		{ID: laterID, Action: "Iodine", Dose: new("2 ml"), At: testutil.StartTime, ByUserID: &f.Owner.UserID, ByName: new("User 1")},
		{ID: earlierID, Action: "Freshwater dip", At: getMinutesAgo(5), ByUserID: &f.Owner.UserID, ByName: new("User 1")},
	}
	assert.Equal(t, expected, actual)
}

func TestTreatmentRejectsAnUnknownIssue(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.PostItem("/treatments", testutil.Object{"issueId": uuid.New(), "action": "Iodine"}).RequireFieldError("issueId", domain.FieldNotFound)
}

func TestResolvingOnTheStartDateRemovesTheIssueFromTheBox(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	revision := f.GetSnapshot().Revision

	f.resolveIssue(issueID, "2026-06-10").RequireSuccess()

	assert.Nil(t, f.getDelta(revision).Boxes[0].Crab.OpenIssues)
	assert.Equal(t, gen.IssueStateResolved, f.getIssue(issueID).State)
}

func TestResolvingRejectsADateBeforeTheStart(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	f.resolveIssue(f.openIssue(), "2026-06-09").RequireFieldError("resolvedAt", domain.FieldBeforeStart)
}

func TestResolvingRequiresADate(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	reply := f.PostItem("/issue-state-changes", testutil.Object{"issueId": f.openIssue(), "state": "resolved"})

	reply.RequireFieldError("resolvedAt", domain.FieldRequired)
}

func TestReopeningClearsTheResolutionDate(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	f.resolveIssue(issueID, "2026-06-12").RequireSuccess()

	f.RecordItem("/issue-state-changes", testutil.Object{"issueId": issueID, "state": "open"})

	assert.Nil(t, f.getIssue(issueID).ResolvedAt)
	assert.NotNil(t, f.getCrab().OpenIssues)
}

func TestReopeningThatArrivesLateLeavesTheIssueResolved(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)
	issueID := f.openIssue()
	f.resolveIssue(issueID, "2026-06-12").RequireSuccess()

	f.RecordItem("/issue-state-changes", testutil.Object{"issueId": issueID, "state": "open", "at": getMinutesAgo(1)})

	assert.Equal(t, gen.IssueStateResolved, f.getIssue(issueID).State)
}
