package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func refreshTokens(server *testutil.Server, refreshToken string) *testutil.Reply {
	return server.Anonymous.Post("/auth/refresh", testutil.Object{"refreshToken": refreshToken})
}

func signOut(server *testutil.Server, account *testutil.Account) {
	server.Anonymous.Post("/auth/logout", testutil.Object{"refreshToken": account.Tokens.RefreshToken}).RequireSuccess()
}

func requireUnauthorized(reply *testutil.Reply) {
	reply.RequireError(http.StatusUnauthorized, domain.CodeUnauthorized)
}

func TestSignInReportsUnverifiedOnlyForTheRightPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	startSignUp(server)

	signIn(server, newEmail, testutil.Password).RequireError(http.StatusForbidden, domain.CodeUnverified)
	signIn(server, newEmail, "wrong password").RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestSignInKeepsThePasswordsSpaces(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()

	signIn(server, account.Email, testutil.Password+" ").RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestSignInRejectsBytesPastBcryptsLimit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	password := strings.Repeat("a", 72)
	signUp(server, newEmail, password).RequireSuccess()

	signIn(server, newEmail, password+"b").RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewClient(server.CreateAccount().Tokens.AccessToken)

	server.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/me").RequireSuccess()
	server.Clock.Advance(time.Second)
	requireUnauthorized(client.Get("/me"))
}

func TestTokenTypesAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	tokens := server.CreateAccount().Tokens

	requireUnauthorized(server.NewClient(tokens.RefreshToken).Get("/me"))
	requireUnauthorized(refreshTokens(server, tokens.AccessToken))
}

func TestTokenOfAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	claims := auth.Claims{UserID: account.UserID}
	require.NoError(t, server.DB.QueryRowContext(t.Context(), "SELECT id FROM sessions").Scan(&claims.SessionID))
	token, err := auth.NewTokens("another-secret-of-at-least-32-bytes", server.Clock).Sign(auth.AccessToken, claims)
	require.NoError(t, err)

	requireUnauthorized(server.NewClient(token).Get("/me"))
}

func TestRefreshCanBeRepeatedAfterLostReply(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first := server.CreateAccount().Tokens
	refreshTokens(server, first.RefreshToken).RequireSuccess()

	second := testutil.Decode[gen.TokenPair](refreshTokens(server, first.RefreshToken))

	server.NewClient(second.AccessToken).Get("/me").RequireSuccess()
	refreshTokens(server, second.RefreshToken).RequireSuccess()
}

func TestRefreshTokenEndsWhenItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first := server.CreateAccount().Tokens
	sibling := testutil.Decode[gen.TokenPair](refreshTokens(server, first.RefreshToken))
	second := testutil.Decode[gen.TokenPair](refreshTokens(server, first.RefreshToken))

	refreshTokens(server, second.RefreshToken).RequireSuccess()

	requireUnauthorized(refreshTokens(server, first.RefreshToken))
	requireUnauthorized(refreshTokens(server, sibling.RefreshToken))
}

func TestRefreshTokenExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	tokens := server.CreateAccount().Tokens

	server.Clock.Advance(90 * 24 * time.Hour)

	requireUnauthorized(refreshTokens(server, tokens.RefreshToken))
}

func TestSignOutEndsOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	otherSession := server.SignIn(account.Email)

	signOut(server, account)

	requireUnauthorized(account.Get("/me"))
	requireUnauthorized(refreshTokens(server, account.Tokens.RefreshToken))
	otherSession.Get("/me").RequireSuccess()
}
