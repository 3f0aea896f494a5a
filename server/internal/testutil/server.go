package testutil

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"brackish/server/internal/mail"
)

// Server is the real router on an empty database that only this test uses, with a fake clock and mailer.
type Server struct {
	*instance
	// Anonymous sends requests without a token.
	Anonymous *Client

	t                testing.TB
	accountCount     atomic.Int64
	isReusePrevented bool
}

// NewServer returns a server for the duration of the test.
func NewServer(t testing.TB) *Server {
	t.Helper()
	server := bindServer(t, acquireInstance(t))
	t.Cleanup(func() {
		if server.isReusePrevented || t.Failed() {
			server.close()
		} else {
			releaseInstance(t, server.instance)
		}
	})
	return server
}

// PreventReuse is for a test that alters tables, stores thousands of rows or terminates the server's connections.
func (s *Server) PreventReuse() {
	s.isReusePrevented = true
}

// StartSecondInstance starts another server that shares this one's database, clock and mailer.
func (s *Server) StartSecondInstance(trustedProxies ...string) *Server {
	s.t.Helper()
	second := startInstance(s.t, s.databaseURL, s.Clock, s.Mailer, trustedProxies)
	s.t.Cleanup(second.close)
	return bindServer(s.t, second)
}

func bindServer(t testing.TB, running *instance) *Server {
	server := &Server{instance: running, t: t}
	server.Anonymous = &Client{server: server}
	return server
}

// DeliverMail runs the outbox once and returns the messages sent since the previous call.
func (s *Server) DeliverMail() []mail.Message {
	s.t.Helper()
	require.NoError(s.t, s.dispatcher.DeliverDue(s.t.Context()))
	return s.Mailer.TakeMessages()
}

// Execute runs a statement with $1-style arguments.
func (s *Server) Execute(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.DB.ExecContext(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the result of "SELECT count(*) FROM " + source.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.DB.QueryRowContext(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}
