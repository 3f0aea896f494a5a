package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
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

	for index := range 30 {
		email := fmt.Sprintf("worker%d@example.com", index)
		signUp(server, email, testutil.Password).RequireSuccess()
		verifyEmail(server, email, server.ReadMailCode()).RequireSuccess()
		signIn(server, email, "mistyped password").RequireStatus(http.StatusUnauthorized)
		signIn(server, email, testutil.Password).RequireSuccess()
	}
}

func TestAddressLimitIgnoresUntrustedForwardedFor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	exhaustAddressLimit(server, "203.0.113.1")

	verifyEmailFrom(server, "203.0.113.2").RequireStatus(http.StatusTooManyRequests)
}

func TestAddressLimitCountsEachClientOfATrustedProxy(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t).StartSecondInstance("127.0.0.1", "::1")
	exhaustAddressLimit(server, "203.0.113.1")

	verifyEmailFrom(server, "203.0.113.2").RequireStatus(http.StatusUnprocessableEntity)
	// The proxy appends the client's address to the header that the client sent.
	verifyEmailFrom(server, "203.0.113.2, 203.0.113.1").RequireStatus(http.StatusTooManyRequests)
}

func TestAddressLimitCoversAnIPv6Subnet(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t).StartSecondInstance("127.0.0.1", "::1")
	exhaustAddressLimit(server, "2001:db8::1")

	verifyEmailFrom(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}

// verifyEmailFrom names a new account each time, so that only the address's limit applies.
func verifyEmailFrom(server *testutil.Server, forwardedFor string) *testutil.Reply {
	body := testutil.Object{"email": uuid.NewString() + "@example.com", "code": "wrong"}
	request := server.Anonymous.NewRequest(http.MethodPost, "/auth/verify", body)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return server.Anonymous.SendRequest(request)
}

// exhaustAddressLimit sends the first and the last of the 300 requests that an address is allowed.
func exhaustAddressLimit(server *testutil.Server, forwardedFor string) {
	verifyEmailFrom(server, forwardedFor).RequireStatus(http.StatusUnprocessableEntity)
	server.Execute("UPDATE rate_limits SET request_count = request_count + 298")
	verifyEmailFrom(server, forwardedFor).RequireStatus(http.StatusUnprocessableEntity)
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

func TestResetCodeAttemptsAreLimitedAcrossCodes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateAccount().Email
	resetPassword(server, email, "wrong").RequireFieldError("code", domain.FieldInvalidCode)
	server.Execute("UPDATE rate_limits SET request_count = 30")
	server.Clock.Advance(23 * time.Hour)

	resetPassword(server, email, requestResetCode(server, email)).RequireStatus(http.StatusTooManyRequests)
}
