package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func exhaustSignInAttempts(server *testutil.Server, email string) {
	for range 10 {
		signIn(server, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignInLimitGivesRetryAfter(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email
	exhaustSignInAttempts(server, email)
	server.Clock.Advance(5 * time.Minute)

	reply := signIn(server, email, testutil.Password)

	reply.RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
	assert.Equal(t, "600", reply.Header.Get("Retry-After"))
}

func TestSignInLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email
	exhaustSignInAttempts(server, email)

	server.Clock.Advance(15 * time.Minute)

	signIn(server, email, testutil.Password).RequireSuccess()
}

func TestSignInLimitEndsWithPasswordReset(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email
	exhaustSignInAttempts(server, email)

	resetPassword(server, email, requestResetCode(server, email)).RequireSuccess()

	signIn(server, email, newPassword).RequireSuccess()
}

func TestInstancesShareRateLimits(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	exhaustSignInAttempts(server, newEmail)

	signIn(server.StartSecondInstance(), newEmail, testutil.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestThirtyWorkersSignInFromOneAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for range 30 {
		email := server.CreateAccount().Email
		signIn(server, email, "mistyped password").RequireStatus(http.StatusUnauthorized)
		signIn(server, email, testutil.Password).RequireSuccess()
	}
}

func TestAddressLimitIgnoresUntrustedForwardedFor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for index := range 300 {
		verifyEmail(server, fmt.Sprintf("user%d@example.com", index), "wrong").RequireStatus(http.StatusUnprocessableEntity)
	}
	request := server.Anonymous.NewRequest(http.MethodPost, "/auth/verify", testutil.Object{"email": newEmail, "code": "wrong"})
	request.Header.Set("X-Forwarded-For", "203.0.113.1")

	server.Anonymous.SendRequest(request).RequireStatus(http.StatusTooManyRequests)
}

func TestCodeMailsAreLimitedForEachAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for range 6 {
		startSignUp(server)
	}

	server.Anonymous.Post("/auth/resend-code", testutil.Object{"email": newEmail}).RequireStatus(http.StatusTooManyRequests)

	assert.Empty(t, server.DeliverMail())
}

func TestInviteAttemptsAreLimited(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	for range 20 {
		acceptInvite(account, "UNKNOWN2").RequireFieldError("code", domain.FieldInvalidInvite)
	}

	acceptInvite(account, "UNKNOWN2").RequireStatus(http.StatusTooManyRequests)
}
