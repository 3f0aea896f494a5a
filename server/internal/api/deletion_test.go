package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestPurgeRemovesOnlyTheDeletedFarmsRecords(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	keptRecords := createFarmRecords(server)
	expected := countRowsByFarmTable(t, server)
	records := createFarmRecords(server)
	records.postItem("/treatments", testutil.Object{"issueId": records.issueID, "action": "Bath"})
	records.postItem("/crab-transfers", testutil.Object{"crabId": records.crabID, "toBoxId": records.emptyBoxID, "newCrabId": uuid.New()})
	records.postItem("/readings", testutil.Object{"systemId": records.systemID, "parameterId": records.parameterID, "value": 59})
	records.postItem("/reading-voids", testutil.Object{"readingId": records.readingID})
	records.Owner.Post(records.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()

	require.NoError(t, server.Store.PurgeDeletedFarms(t.Context()))

	assert.Equal(t, expected, countRowsByFarmTable(t, server))
	keptRecords.worker.Get(keptRecords.BuildPath("/snapshot")).RequireSuccess()
}

func TestDeleteFarmEndsAccessBeforeThePurge(t *testing.T) {
	t.Parallel()
	records := createFarmRecords(testutil.NewServer(t))

	records.Owner.Post(records.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()

	records.Owner.Get(records.BuildPath("/snapshot")).RequireError(http.StatusForbidden, domain.CodeNotMember)
	records.worker.Get(records.BuildPath("/snapshot")).RequireError(http.StatusForbidden, domain.CodeNotMember)
	assert.Empty(t, testutil.Decode[[]gen.Farm](records.Owner.Get("/farms")))
}

func TestDeleteFarmInvalidatesInvitesBeforeThePurge(t *testing.T) {
	t.Parallel()
	records := createFarmRecords(testutil.NewServer(t))
	records.Owner.Post(records.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()

	reply := records.worker.Post("/invite-acceptances", testutil.Object{"code": records.inviteCode})

	reply.RequireFieldError("code", domain.FieldInvalidInvite)
}

func TestDeleteUserAcceptsOwnerOfDeletedFarmBeforeThePurge(t *testing.T) {
	t.Parallel()
	records := createFarmRecords(testutil.NewServer(t))
	records.Owner.Post(records.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()

	reply := deleteAccount(records.Owner)

	reply.RequireSuccess()
}

func countRowsByFarmTable(t *testing.T, server *testutil.Server) map[string]int {
	var tableNames string
	query := "SELECT string_agg(table_name, ' ') FROM information_schema.columns WHERE column_name = 'farm_id'"
	require.NoError(t, server.DB.QueryRowContext(t.Context(), query).Scan(&tableNames))
	rowCounts := map[string]int{}
	for tableName := range strings.FieldsSeq(tableNames) {
		rowCounts[tableName] = server.CountRows(tableName)
	}
	return rowCounts
}

func TestDeleteUserKeepsTheirReadingsWithoutAuthor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	records := createFarmRecords(server)
	for _, value := range []int{21, 22} {
		records.postItem("/readings", testutil.Object{"systemId": records.systemID, "parameterId": records.parameterID, "value": value})
	}

	deleteAccount(records.worker).RequireSuccess()

	page := testutil.Decode[gen.ReadingPage](records.Owner.Get(records.BuildPath("/readings?parameter=%s", records.parameterID)))
	require.Len(t, page.Readings, 3)
	for _, reading := range page.Readings {
		assert.Nil(t, reading.ByUserID)
		assert.Nil(t, reading.ByName)
	}
}

func TestDeleteUserKeepsTheirTimelineEntriesWithoutAuthor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	records := createFarmRecords(server)

	deleteAccount(records.worker).RequireSuccess()

	page := testutil.Decode[gen.TimelinePage](records.Owner.Get(records.BuildPath("/timeline?crabId=%s", records.crabID)))
	require.Len(t, page.Entries, 2)
	for _, entry := range page.Entries {
		assert.Nil(t, entry.ByUserID)
	}
}
