package testutil

import (
	"fmt"
	"regexp"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
)

// Password is the password of every Account.
const Password = "correct password"

var getPasswordHash = sync.OnceValues(func() (string, error) { return passwords.Hash(Password) })

var mailCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Account is a verified, signed-in user. Its access token follows the clock and never expires.
type Account struct {
	*Client
	UserID    uuid.UUID
	SessionID uuid.UUID
	Email     string
	// Tokens are the session's first ones.
	Tokens gen.TokenPair
}

// Farm is a farm with its owner.
type Farm struct {
	ID    uuid.UUID
	Owner *Account
}

// BuildPath returns "/farms/<id>" followed by the formatted suffix.
func (f *Farm) BuildPath(suffixFormat string, arguments ...any) string {
	return "/farms/" + f.ID.String() + fmt.Sprintf(suffixFormat, arguments...)
}

// CreateAccount stores the verified account "User <n>" with one session. It bypasses sign-up and
// sign-in, whose password hashing would take longer than most tests.
func (s *Server) CreateAccount() *Account {
	s.t.Helper()
	passwordHash, err := getPasswordHash()
	require.NoError(s.t, err)
	number := s.accountCount.Add(1)
	user := domain.User{ID: uuid.New(), Email: fmt.Sprintf("user%d@example.com", number), PasswordHash: passwordHash}
	s.Execute(`INSERT INTO users (id, email, display_name, password_hash, language, verified_at, created_at)
		VALUES ($1, $2, $3, $4, 'en', $5, $5)`, user.ID, user.Email, fmt.Sprintf("User %d", number), passwordHash, s.Clock.Now())
	sessionID, err := s.Store.CreateSession(s.t.Context(), user, auth.RefreshTokenLifetime)
	require.NoError(s.t, err)
	claims := auth.Claims{UserID: user.ID, SessionID: sessionID}
	return s.newAccount(user.Email, claims, gen.TokenPair{
		AccessToken: s.signToken(auth.AccessToken, claims), RefreshToken: s.signToken(auth.RefreshToken, claims),
	})
}

// SignIn starts a new session of the account that has email and Password.
func (s *Server) SignIn(email string) *Account {
	s.t.Helper()
	tokens := Decode[gen.TokenPair](s.Anonymous.Post("/auth/login", Object{"email": email, "password": Password}))
	claims, err := s.tokens.Verify(auth.AccessToken, tokens.AccessToken)
	require.NoError(s.t, err)
	return s.newAccount(email, claims, tokens)
}

func (s *Server) newAccount(email string, claims auth.Claims, tokens gen.TokenPair) *Account {
	client := &Client{server: s, getToken: func() string { return s.signToken(auth.AccessToken, claims) }}
	return &Account{Client: client, UserID: claims.UserID, SessionID: claims.SessionID, Email: email, Tokens: tokens}
}

func (s *Server) signToken(tokenType auth.TokenType, claims auth.Claims) string {
	token, err := s.tokens.Sign(tokenType, claims)
	require.NoError(s.t, err)
	return token
}

// ReadMailCode delivers the pending mail and returns the code in its last message.
func (s *Server) ReadMailCode() string {
	s.t.Helper()
	messages := s.DeliverMail()
	require.NotEmpty(s.t, messages)
	return mailCodePattern.FindString(messages[len(messages)-1].Body)
}

// CreateFarm creates a new account and its farm "North Shed", in UTC.
func (s *Server) CreateFarm() *Farm {
	s.t.Helper()
	return s.CreateFarmInTimezone("UTC")
}

// CreateFarmInTimezone is CreateFarm with another time zone.
func (s *Server) CreateFarmInTimezone(timezone string) *Farm {
	s.t.Helper()
	owner := s.CreateAccount()
	farm := Decode[gen.Farm](owner.Post("/farms", Object{"name": "North Shed", "timezone": timezone}))
	return &Farm{ID: farm.ID, Owner: owner}
}

// CreateInvite returns the code of a new invite.
func (f *Farm) CreateInvite() string {
	f.Owner.server.t.Helper()
	return Decode[gen.Invite](f.Owner.Post(f.BuildPath("/invites"), nil)).Code
}

// AddWorker creates a new account that has accepted an invite to farm.
func (s *Server) AddWorker(farm *Farm) *Account {
	s.t.Helper()
	worker := s.CreateAccount()
	worker.Post("/invite-acceptances", Object{"code": farm.CreateInvite()}).RequireSuccess()
	return worker
}
