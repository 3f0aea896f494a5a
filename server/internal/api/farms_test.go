package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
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

func TestFarmTimezoneMustBeAnIANAName(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	for _, timezone := range []string{"Local", "localtime", "Asia/Nowhere", "Asia", "+07:00", "posix/UTC"} {
		farm.Owner.Post("/farms", testutil.Object{"name": "South Shed", "timezone": timezone}).RequireFieldError("timezone", domain.FieldInvalid)
		farm.Owner.Patch(farm.BuildPath(""), testutil.Object{"timezone": timezone}).RequireFieldError("timezone", domain.FieldInvalid)
	}
}

func TestUpdateFarmKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	farm.Owner.Patch(farm.BuildPath(""), testutil.Object{"alertEmailsEnabled": false}).RequireSuccess()

	actual := testutil.Decode[gen.Farm](farm.Owner.Patch(farm.BuildPath(""), testutil.Object{"timezone": "Asia/Ho_Chi_Minh"}))

	expected := gen.Farm{
		ID: farm.ID, Name: "North Shed", Timezone: "Asia/Ho_Chi_Minh", OwnerID: farm.Owner.UserID,
		Role: gen.RoleOwner, AlertEmailsEnabled: false, CreatedAt: testutil.StartTime,
	}
	assert.Equal(t, expected, actual)
}

func TestDeleteFarmRejectsAnotherName(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	farm.Owner.Post(farm.BuildPath("/deletion"), testutil.Object{"name": "North"}).RequireFieldError("name", domain.FieldNameMismatch)
}

func TestDeleteFarmAcceptsNameWithDecomposedAccents(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	farm.Owner.Patch(farm.BuildPath(""), testutil.Object{"name": "B\u1ec3 1"}).RequireSuccess()

	farm.Owner.Post(farm.BuildPath("/deletion"), testutil.Object{"name": "Be\u0302\u0309 1 "}).RequireSuccess()
}

func TestCreateFarmRejectsAFarmPastTheLimit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.PreventReuse()
	owner := server.CreateAccount()
	server.Execute(`INSERT INTO farms (id, name, timezone, owner_id, alert_emails_enabled, created_at)
		SELECT gen_random_uuid(), number, 'UTC', $1, true, now() FROM generate_series(1, 1000) AS number`, owner.UserID)

	owner.Post("/farms", testutil.Object{"name": "South Shed", "timezone": "UTC"}).RequireFieldError("name", domain.FieldLimitReached)
}
