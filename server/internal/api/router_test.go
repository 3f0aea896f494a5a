package api_test

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func TestUnknownPathGivesErrorBody(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.Anonymous.Get("/unknown").RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestBodyThatIsNoObjectIsInvalidRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, body := range []string{"", "{", "[]", `{"email": "a@example.com"} {}`, `{"email":` + strings.Repeat("[", 100_000)} {
		server.Anonymous.Post("/auth/resend-code", body).RequireError(http.StatusBadRequest, domain.CodeInvalidRequest)
	}
}

func TestBodyPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	farm := testutil.NewServer(t).CreateFarm()

	// One operation each that names no farm, names it in the path, and names it in the body.
	for _, path := range []string{"/auth/resend-code", farm.BuildPath("/rows"), "/readings"} {
		farm.Owner.Post(path, strings.Repeat(" ", 4<<20+1)).RequireError(http.StatusRequestEntityTooLarge, domain.CodeBodyTooLarge)
	}
}

func TestTextThatIsNotUTF8IsRejected(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.CreateAccount().Patch("/me", "{\"displayName\": \"a\xffb\"}").RequireFieldError("displayName", domain.FieldInvalid)
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for origin, expected := range map[string]string{testutil.AllowedOrigin: testutil.AllowedOrigin, "https://other.example.com": ""} {
		request := server.Anonymous.NewRequest(http.MethodOptions, "/farms", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expected, server.Anonymous.SendRequest(request).Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestDatabaseOutageAnswersUnavailableUntilItEnds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	server.PreventReuse()
	var name string
	require.NoError(t, server.DB.QueryRowContext(t.Context(), "SELECT current_database()").Scan(&name))

	require.NoError(t, testutil.ExecuteAsAdmin("ALTER DATABASE "+name+" ALLOW_CONNECTIONS false"))
	require.NoError(t, testutil.ExecuteAsAdmin("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '"+name+"'"))
	account.Get("/me").RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
	server.Anonymous.Get("/healthz").RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)

	require.NoError(t, testutil.ExecuteAsAdmin("ALTER DATABASE "+name+" ALLOW_CONNECTIONS true"))
	account.Get("/me").RequireSuccess()
	server.Anonymous.Get("/healthz").RequireSuccess()
}

func TestRepliesAreCompressedOnRequest(t *testing.T) {
	t.Parallel()
	f := newCrabFixture(t)

	for _, path := range []string{"/snapshot", "/production/export?period=month&date=2026-06-15"} {
		expected := f.Owner.Get(f.BuildPath("%s", path)).Body

		// The default client asks for gzip and decodes it.
		response, err := http.DefaultClient.Do(f.Owner.NewRequest(http.MethodGet, f.BuildPath("%s", path), nil))

		require.NoError(t, err)
		actual, err := io.ReadAll(response.Body)
		require.NoError(t, errors.Join(err, response.Body.Close()))
		assert.True(t, response.Uncompressed, path)
		assert.Equal(t, expected, actual, path)
	}
}
