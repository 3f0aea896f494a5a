package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func deleteAccount(account *testutil.Account) *testutil.Reply {
	return account.Post("/me/deletion", testutil.Object{"password": testutil.Password})
}

func TestUpdateUserKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	account.Patch("/me", testutil.Object{"language": "vi"}).RequireSuccess()

	actual := testutil.Decode[gen.User](account.Patch("/me", testutil.Object{"displayName": " <b>A&B "}))

	expected := gen.User{ID: account.UserID, Email: account.Email, DisplayName: "<b>A&B", Language: gen.LanguageVi, CreatedAt: testutil.StartTime}
	assert.Equal(t, expected, actual)
}

func TestDeleteUserRemovesSessionsAndMemberships(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)

	deleteAccount(worker).RequireSuccess()

	requireUnauthorized(worker.Get("/me"))
	signIn(server, worker.Email, testutil.Password).RequireStatus(http.StatusUnauthorized)
	assert.Len(t, listMembers(farm), 1)
}

func TestDeleteUserRejectsWrongPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	reply := server.CreateAccount().Post("/me/deletion", testutil.Object{"password": "wrong"})

	reply.RequireFieldError("password", domain.FieldWrongPassword)
}

func TestDeleteUserRejectsFarmOwner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	deleteAccount(server.CreateFarm().Owner).RequireFieldError("password", domain.FieldOwnsFarm)
}

func TestRequestsInProgressOfADeletedUserAreUnauthorized(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	inviteCode, account := server.CreateFarm().CreateInvite(), server.CreateAccount()
	deleteAccount(account).RequireSuccess()

	_, createErr := server.Store.CreateFarm(t.Context(), account.UserID, "South Shed", "UTC", domain.English)
	_, acceptErr := server.Store.AcceptInvite(t.Context(), account.UserID, inviteCode)

	assert.ErrorIs(t, createErr, domain.ErrUnauthorized)
	assert.ErrorIs(t, acceptErr, domain.ErrUnauthorized)
}
