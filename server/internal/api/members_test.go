package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func listMembers(farm *testutil.Farm) []gen.Member {
	return testutil.Decode[[]gen.Member](farm.Owner.Get(farm.BuildPath("/members")))
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)

	farm.Owner.Delete(farm.BuildPath("/members/%s", worker.UserID)).RequireSuccess()

	worker.Get(farm.BuildPath("/members")).RequireError(http.StatusForbidden, domain.CodeNotMember)
}

func TestWorkerLeavesFarm(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)

	worker.Delete(farm.BuildPath("/membership")).RequireSuccess()

	assert.JSONEq(t, "[]", string(worker.Get("/farms").Body))
}

func TestOwnersMembershipCannotEnd(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	farm.Owner.Delete(farm.BuildPath("/membership")).RequireFieldError("userId", domain.FieldOwnsFarm)
	farm.Owner.Delete(farm.BuildPath("/members/%s", farm.Owner.UserID)).RequireFieldError("userId", domain.FieldOwnsFarm)
}

func TestTransferOwnershipSwapsRoles(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)

	farm.Owner.Post(farm.BuildPath("/ownership"), testutil.Object{"userId": worker.UserID}).RequireSuccess()

	expected := []gen.Member{
		{UserID: worker.UserID, DisplayName: "User 2", Email: worker.Email, Role: gen.RoleOwner, JoinedAt: testutil.StartTime},
		{UserID: farm.Owner.UserID, DisplayName: "User 1", Email: farm.Owner.Email, Role: gen.RoleWorker, JoinedAt: testutil.StartTime},
	}
	assert.Equal(t, expected, listMembers(farm))
}
