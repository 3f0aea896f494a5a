package testutil

import (
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
)

// Password is the password of every Account.
const Password = "correct password"

var mailCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Account is a verified, signed-in user. Its access token follows the clock and never expires.
type Account struct {
	*Client
	UserID uuid.UUID
	Email  string
	// Tokens are the ones that the sign-in returned.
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

// CreateAccount signs up, verifies and signs in as "User <n>". It discards all pending mail.
func (s *Server) CreateAccount() *Account {
	s.t.Helper()
	number := s.accountCount.Add(1)
	email := fmt.Sprintf("user%d@example.com", number)
	s.Anonymous.Post("/auth/signup", Object{"email": email, "password": Password, "displayName": fmt.Sprintf("User %d", number)}).RequireSuccess()
	s.Anonymous.Post("/auth/verify", Object{"email": email, "code": s.ReadMailCode()}).RequireSuccess()
	return s.SignIn(email)
}

// SignIn starts a new session of the account that has email and Password.
func (s *Server) SignIn(email string) *Account {
	s.t.Helper()
	tokens := Decode[gen.TokenPair](s.Anonymous.Post("/auth/login", Object{"email": email, "password": Password}))
	claims, err := s.tokens.Verify(auth.AccessToken, tokens.AccessToken)
	require.NoError(s.t, err)
	signToken := func() string {
		token, err := s.tokens.Sign(auth.AccessToken, claims)
		require.NoError(s.t, err)
		return token
	}
	return &Account{Client: &Client{server: s, getToken: signToken}, UserID: claims.UserID, Email: email, Tokens: tokens}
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
