package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

func TestListFarmsGivesTheCallersRole(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)
	server.CreateFarm()

	actual := testutil.Decode[[]gen.Farm](worker.Get("/farms"))

	expected := []gen.Farm{{
		ID: farm.ID, Name: "North Shed", Timezone: "UTC", OwnerID: farm.Owner.UserID,
		Role: gen.RoleWorker, AlertEmailsEnabled: true, CreatedAt: testutil.StartTime,
	}}
	assert.Equal(t, expected, actual)
}
