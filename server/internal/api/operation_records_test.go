package api_test

import (
	"time"

	"github.com/google/uuid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

var (
	recordDate        = testutil.StartTime.Format(time.DateOnly)
	transferredCrabID = uuid.New()
)

// farmRecords is a farm with one record of every kind that a request can name.
type farmRecords struct {
	*testutil.Farm
	worker                        *testutil.Account
	inviteCode, spareRefreshToken string

	emptyRowID, occupiedBoxID, emptyBoxID, unusedStatusID uuid.UUID
	systemID, parameterID, unusedParameterID              uuid.UUID
	crabID, issueID, readingID                            uuid.UUID
}

func createFarmRecords(server *testutil.Server) *farmRecords {
	farm := server.CreateFarm()
	r := &farmRecords{Farm: farm, worker: server.AddWorker(farm), inviteCode: farm.CreateInvite()}
	r.spareRefreshToken = server.CreateAccount().Tokens.RefreshToken
	farm.Owner.Post(farm.BuildPath("/rows"), testutil.Object{"name": "A", "boxCount": 2}).RequireSuccess()
	r.emptyRowID = testutil.Decode[gen.Row](farm.Owner.Post(farm.BuildPath("/rows"), testutil.Object{"name": "B"})).ID

	snapshot := farm.GetSnapshot()
	r.occupiedBoxID, r.emptyBoxID = snapshot.Boxes[0].ID, snapshot.Boxes[1].ID
	r.unusedStatusID, r.systemID = snapshot.Statuses[1].ID, snapshot.Systems[0].ID
	r.parameterID, r.unusedParameterID = snapshot.Parameters[0].ID, snapshot.Parameters[1].ID

	r.crabID = r.postItem("/crabs", testutil.Object{"boxId": r.occupiedBoxID})
	r.issueID = r.postItem("/issues", testutil.Object{"crabId": r.crabID, "title": "Spots", "severity": "low", "startedAt": recordDate})
	r.readingID = r.postItem("/readings", testutil.Object{"systemId": r.systemID, "parameterId": r.parameterID, "value": 20})
	return r
}

// postItem stores one item as the worker and returns its id.
func (r *farmRecords) postItem(path string, item testutil.Object) uuid.UUID {
	id := uuid.New()
	item["id"], item["at"] = id, testutil.StartTime
	r.worker.Post(path, testutil.Object{"farmId": r.ID, "items": []any{item}}).RequireSuccess()
	return id
}
