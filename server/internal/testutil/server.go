package testutil

import (
	"database/sql"
	"log/slog"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"brackish/server/internal/api"
	"brackish/server/internal/auth"
	"brackish/server/internal/jobs"
	"brackish/server/internal/mail"
	"brackish/server/internal/realtime"
	"brackish/server/internal/store"
)

// AllowedOrigin is the Server's only CORS origin.
const AllowedOrigin = "https://app.example.com"

// Server is the real router on its own database, with a fake clock and mailer.
type Server struct {
	URL         string
	DatabaseURL string
	Clock       *FakeClock
	Mailer      *FakeMailer
	Store       *store.Store
	// DB is for arranging and inspecting rows that no operation reaches.
	DB *sql.DB
	// Anonymous sends requests without a token.
	Anonymous *Client

	t            testing.TB
	httpServer   *httptest.Server
	tokens       *auth.Tokens
	dispatcher   *jobs.MailDispatcher
	accountCount *atomic.Int64
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return startServer(Server{
		DatabaseURL:  acquireDatabase(t),
		Clock:        &FakeClock{now: StartTime},
		Mailer:       &FakeMailer{},
		t:            t,
		accountCount: &atomic.Int64{},
	})
}

// StartSecondInstance starts another server that shares this one's database, clock and mailer.
func (s *Server) StartSecondInstance() *Server {
	return startServer(*s)
}

func startServer(s Server) *Server {
	t := s.t
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	var err error
	s.Store, err = store.Open(s.DatabaseURL, s.Clock)
	require.NoError(t, err)
	s.DB, err = sql.Open("pgx", s.DatabaseURL)
	require.NoError(t, err)
	s.tokens = auth.NewTokens("a-test-secret-of-at-least-32-bytes", s.Clock)
	s.dispatcher = jobs.NewMailDispatcher(s.Store, s.Mailer, logger)

	hub := realtime.NewHub()
	router, err := api.NewRouter(api.Options{
		Store:       s.Store,
		Tokens:      s.tokens,
		Passwords:   auth.NewPasswords(bcrypt.MinCost),
		Hub:         hub,
		Clock:       s.Clock,
		Logger:      logger,
		CORSOrigins: []string{AllowedOrigin},
	})
	require.NoError(t, err)
	listener, err := realtime.Listen(t.Context(), s.DatabaseURL, hub, s.dispatcher.Wake, logger)
	require.NoError(t, err)
	var workers sync.WaitGroup
	workers.Go(func() { listener.Run(t.Context()) })

	s.httpServer = httptest.NewServer(router)
	s.URL = s.httpServer.URL
	s.Anonymous = &Client{server: &s}
	t.Cleanup(func() {
		workers.Wait()
		s.httpServer.Close()
		// Closing reports an error for each connection that a test has terminated.
		_ = s.DB.Close()
		_ = s.Store.Close()
	})
	return &s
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
