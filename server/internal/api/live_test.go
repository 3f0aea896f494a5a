package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

const socketTimeout = 20 * time.Second

func dialLiveUpdates(t *testing.T, server *testutil.Server, farm *testutil.Farm, accessToken string) (*websocket.Conn, int) {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", accessToken}}
	header := http.Header{"Origin": {"https://phone.example.com"}, "Accept-Encoding": {"gzip"}}
	socket, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(server.URL, "http")+farm.BuildPath("/live"), header)
	require.NotNil(t, response, "dial: %v", err)
	require.NoError(t, response.Body.Close())
	if socket != nil {
		t.Cleanup(func() { _ = socket.Close() })
		require.Equal(t, "bearer", socket.Subprotocol())
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(socketTimeout)))
	}
	return socket, response.StatusCode
}

// openLiveUpdates connects and returns the socket with its first revision.
func openLiveUpdates(t *testing.T, server *testutil.Server, farm *testutil.Farm, account *testutil.Account) (*websocket.Conn, int64) {
	t.Helper()
	socket, status := dialLiveUpdates(t, server, farm, account.Tokens.AccessToken)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	return socket, readLiveRevision(t, socket)
}

func readLiveRevision(t *testing.T, socket *websocket.Conn) int64 {
	t.Helper()
	var message gen.RevisionReply
	require.NoError(t, socket.ReadJSON(&message))
	return message.Revision
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	var closeErr *websocket.CloseError
	require.ErrorAs(t, err, &closeErr)
	return closeErr.Code
}

func TestLiveUpdatesStartWithTheCurrentRevision(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	_, actual := openLiveUpdates(t, server, farm, farm.Owner)

	stored, err := server.Store.GetFarm(t.Context(), farm.ID)
	require.NoError(t, err)
	assert.Equal(t, stored.Revision, actual)
}

func TestLiveUpdatesAnnounceAnotherInstancesWrites(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	worker := server.AddWorker(farm)
	socket, firstRevision := openLiveUpdates(t, server.StartSecondInstance(), farm, farm.Owner)

	farm.Owner.Patch(farm.BuildPath(""), testutil.Object{"name": "South Shed"}).RequireSuccess()
	assert.Equal(t, firstRevision+1, readLiveRevision(t, socket))
	worker.Patch("/me", testutil.Object{"displayName": "Worker 1"}).RequireSuccess()
	assert.Equal(t, firstRevision+2, readLiveRevision(t, socket))
	deleteAccount(worker).RequireSuccess()
	assert.Equal(t, firstRevision+3, readLiveRevision(t, socket))
}

func TestLiveUpdatesOmitOtherFarms(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm, otherFarm := server.CreateFarm(), server.CreateFarm()
	socket, firstRevision := openLiveUpdates(t, server, farm, farm.Owner)
	otherFarm.CreateInvite()
	otherFarm.CreateInvite()

	farm.CreateInvite()

	assert.Equal(t, firstRevision+1, readLiveRevision(t, socket))
}

func TestLiveUpdatesCloseWhenAccessEnds(t *testing.T) {
	t.Parallel()
	for name, endAccess := range map[string]func(*testutil.Server, *testutil.Farm, *testutil.Account){
		"member removal": func(_ *testutil.Server, farm *testutil.Farm, worker *testutil.Account) {
			farm.Owner.Delete(farm.BuildPath("/members/%s", worker.UserID)).RequireSuccess()
		},
		"farm deletion": func(_ *testutil.Server, farm *testutil.Farm, _ *testutil.Account) {
			farm.Owner.Post(farm.BuildPath("/deletion"), testutil.Object{"name": "North Shed"}).RequireSuccess()
		},
		"sign-out": func(server *testutil.Server, _ *testutil.Farm, worker *testutil.Account) {
			signOut(server, worker)
		},
		"password reset": func(server *testutil.Server, _ *testutil.Farm, worker *testutil.Account) {
			resetPassword(server, worker.Email, requestResetCode(server, worker.Email)).RequireSuccess()
		},
		"account deletion": func(_ *testutil.Server, _ *testutil.Farm, worker *testutil.Account) {
			deleteAccount(worker).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testutil.NewServer(t)
			farm := server.CreateFarm()
			worker := server.AddWorker(farm)
			socket, _ := openLiveUpdates(t, server, farm, worker)

			endAccess(server, farm, worker)

			assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
		})
	}
}

func TestLiveUpdatesResumeAfterListenConnectionFails(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	socket, firstRevision := openLiveUpdates(t, server, farm, farm.Owner)

	server.Execute("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")

	assert.Equal(t, websocket.CloseServiceRestart, readCloseCode(t, socket))
	require.Eventually(t, func() bool {
		socket, _ = dialLiveUpdates(t, server, farm, farm.Owner.Tokens.AccessToken)
		return socket != nil
	}, socketTimeout, 100*time.Millisecond)
	readLiveRevision(t, socket)
	farm.CreateInvite()
	assert.Equal(t, firstRevision+1, readLiveRevision(t, socket))
}

func TestLiveUpdatesRefusePlainRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	farm.Owner.Get(farm.BuildPath("/live")).RequireError(http.StatusBadRequest, domain.CodeInvalidRequest)
}
