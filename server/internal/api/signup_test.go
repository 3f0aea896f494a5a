package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

const newEmail = "new@example.com"

func signUp(server *testutil.Server, email, password string) *testutil.Reply {
	return server.Anonymous.Post("/auth/signup", testutil.Object{"email": email, "password": password})
}

func verifyEmail(server *testutil.Server, email, code string) *testutil.Reply {
	return server.Anonymous.Post("/auth/verify", testutil.Object{"email": email, "code": code})
}

func signIn(server *testutil.Server, email, password string) *testutil.Reply {
	return server.Anonymous.Post("/auth/login", testutil.Object{"email": email, "password": password})
}

// startSignUp creates the unverified account newEmail and returns its code.
func startSignUp(server *testutil.Server) string {
	signUp(server, newEmail, testutil.Password).RequireSuccess()
	return server.ReadMailCode()
}

func TestSignUpIgnoresCaseAndSpacesOfEmailAndCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	signUp(server, " New@Example.com ", testutil.Password).RequireSuccess()
	code := server.ReadMailCode()

	verifyEmail(server, "NEW@example.com", " "+code[:3]+" "+code[3:]).RequireSuccess()

	actual := testutil.Decode[gen.User](server.SignIn("new@EXAMPLE.com ").Get("/me"))
	assert.Equal(t, newEmail, actual.Email)
}

func TestSignUpDefaultsDisplayNameToLocalPart(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	verifyEmail(server, newEmail, startSignUp(server)).RequireSuccess()

	assert.Equal(t, "new", testutil.Decode[gen.User](server.SignIn(newEmail).Get("/me")).DisplayName)
}

func TestSignUpRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, email := range []string{"example.com", "Owner <a@example.com>", "a@example.com\r\nBcc: b@example.com", "a@example.com, b@example.com"} {
		signUp(server, email, testutil.Password).RequireFieldError("email", domain.FieldInvalid)
	}
}

func TestSignUpLimitsPasswordInBytes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	signUp(server, newEmail, strings.Repeat("ể", 25)).RequireFieldError("password", domain.FieldTooLong)
}

func TestSignUpMailsInTheChosenLanguage(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for language, expected := range map[string]string{"en": "verification code", "vi": "mã xác minh", "id": "kode verifikasi"} {
		server.Anonymous.Post("/auth/signup", testutil.Object{"email": newEmail, "password": testutil.Password, "language": language}).RequireSuccess()

		assert.Contains(t, server.DeliverMail()[0].Subject, expected)
	}
}

func TestSignUpAgainReplacesUnverifiedPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	startSignUp(server)

	signUp(server, newEmail, "second password").RequireSuccess()

	verifyEmail(server, newEmail, server.ReadMailCode()).RequireSuccess()
	signIn(server, newEmail, testutil.Password).RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
	signIn(server, newEmail, "second password").RequireSuccess()
}

func TestSignUpAgainLeavesVerifiedAccountUnchanged(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()

	signUp(server, account.Email, "second password").RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.DeliverMail())
	signIn(server, account.Email, testutil.Password).RequireSuccess()
}

func verifyEmailWithPassword(server *testutil.Server, code, password string) *testutil.Reply {
	return server.Anonymous.Post("/auth/verify", testutil.Object{"email": newEmail, "code": code, "password": password})
}

func TestVerifyDiscardsThePasswordOfAnotherClientsSignUp(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	startSignUp(server)
	signUp(server, newEmail, "second password").RequireSuccess()

	verifyEmailWithPassword(server, server.ReadMailCode(), testutil.Password).RequireSuccess()

	signIn(server, newEmail, "second password").RequireError(http.StatusUnauthorized, domain.CodeInvalidCredentials)
	signIn(server, newEmail, testutil.Password).RequireSuccess()
}

func TestVerifyAgainKeepsThePassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := startSignUp(server)
	verifyEmail(server, newEmail, code).RequireSuccess()

	verifyEmailWithPassword(server, code, "second password").RequireSuccess()

	signIn(server, newEmail, testutil.Password).RequireSuccess()
}

func TestSignInAcceptsThePasswordWithDecomposedAccents(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	signUp(server, newEmail, "cua bi\u1ec3n 123").RequireSuccess()
	verifyEmail(server, newEmail, server.ReadMailCode()).RequireSuccess()

	signIn(server, newEmail, "cua bie\u0302\u0309n 123").RequireSuccess()
}

func TestPublicRepliesRevealNoAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()

	for _, path := range []string{"verify", "login", "resend-code", "password-reset-code", "password-reset", "signup"} {
		expected := server.Anonymous.Post("/auth/"+path, testutil.Object{"email": account.Email, "code": "wrong", "password": "wrong password"})
		actual := server.Anonymous.Post("/auth/"+path, testutil.Object{"email": newEmail, "code": "wrong", "password": "wrong password"})

		assert.Equal(t, expected.Status, actual.Status, path)
		assert.Equal(t, string(expected.Body), string(actual.Body), path)
	}
}

func TestVerifyAcceptsTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := startSignUp(server)
	for range 4 {
		verifyEmail(server, newEmail, "wrong").RequireFieldError("code", domain.FieldInvalidCode)
	}

	verifyEmail(server, newEmail, code).RequireSuccess()
}

func TestVerifyRejectsTheSixthAttempt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := startSignUp(server)
	for range 5 {
		verifyEmail(server, newEmail, "wrong")
	}

	verifyEmail(server, newEmail, code).RequireFieldError("code", domain.FieldInvalidCode)
}

func TestVerifyRejectsExpiredCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := startSignUp(server)

	server.Clock.Advance(15*time.Minute + time.Second)

	verifyEmail(server, newEmail, code).RequireFieldError("code", domain.FieldInvalidCode)
}

func TestVerifySucceedsAgainAfterLostReply(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := startSignUp(server)
	verifyEmail(server, newEmail, code).RequireSuccess()

	verifyEmail(server, newEmail, code).RequireSuccess()
}

func TestResendCodeRestoresAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	startSignUp(server)
	for range 5 {
		verifyEmail(server, newEmail, "wrong")
	}

	server.Anonymous.Post("/auth/resend-code", testutil.Object{"email": newEmail}).RequireSuccess()

	verifyEmail(server, newEmail, server.ReadMailCode()).RequireSuccess()
}
