package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

const newPassword = "a new password"

func requestResetCode(server *testutil.Server, email string) string {
	server.Anonymous.Post("/auth/password-reset-code", testutil.Object{"email": email}).RequireSuccess()
	return server.ReadMailCode()
}

func resetPassword(server *testutil.Server, email, code string) *testutil.Reply {
	return server.Anonymous.Post("/auth/password-reset", testutil.Object{"email": email, "code": code, "password": newPassword})
}

func TestResetPasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email

	resetPassword(server, email, requestResetCode(server, email)).RequireSuccess()

	signIn(server, email, newPassword).RequireSuccess()
	signIn(server, email, testutil.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetPasswordEndsEverySession(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()

	resetPassword(server, account.Email, requestResetCode(server, account.Email)).RequireSuccess()

	requireUnauthorized(account.Get("/me"))
	requireUnauthorized(refreshTokens(server, account.Tokens.RefreshToken))
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email
	code := requestResetCode(server, email)
	resetPassword(server, email, code).RequireSuccess()

	resetPassword(server, email, code).RequireFieldError("code", domain.FieldInvalidCode)
}

func TestResetPasswordRejectsVerificationCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	resetPassword(server, newEmail, startSignUp(server)).RequireFieldError("code", domain.FieldInvalidCode)
}

func TestResetPasswordVerifiesTheAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	startSignUp(server)

	resetPassword(server, newEmail, requestResetCode(server, newEmail)).RequireSuccess()

	signIn(server, newEmail, newPassword).RequireSuccess()
}

func TestChangePasswordEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	otherSession := server.SignIn(account.Email)

	account.Post("/me/password", testutil.Object{"currentPassword": testutil.Password, "newPassword": newPassword}).RequireSuccess()

	account.Get("/me").RequireSuccess()
	requireUnauthorized(otherSession.Get("/me"))
	signIn(server, account.Email, newPassword).RequireSuccess()
}

func TestChangePasswordRejectsWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	reply := server.CreateAccount().Post("/me/password", testutil.Object{"currentPassword": "wrong", "newPassword": newPassword})

	reply.RequireFieldError("currentPassword", domain.FieldWrongPassword)
}

func TestChangePasswordInProgressDoesNotUndoAReset(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	authorizedCaller := domain.Caller{UserID: account.UserID, SessionID: account.SessionID}
	resetPassword(server, account.Email, requestResetCode(server, account.Email)).RequireSuccess()

	err := server.Store.ChangePassword(t.Context(), authorizedCaller, "another hash")

	assert.ErrorIs(t, err, domain.ErrUnauthorized)
	signIn(server, account.Email, newPassword).RequireSuccess()
}
