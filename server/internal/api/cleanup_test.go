package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/testutil"
)

func TestCleanupDeletesOnlyExpiredRecords(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	requestResetCode(server, server.CreateAccount().Email)
	server.CreateFarm().CreateInvite()
	server.Clock.Advance(91 * 24 * time.Hour)
	farm := server.CreateFarm()
	farm.CreateInvite()
	requestResetCode(server, farm.Owner.Email)

	require.NoError(t, server.Store.DeleteExpiredRecords(t.Context()))

	for _, table := range []string{"mail_codes", "invites", "sessions"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
	assert.Zero(t, server.CountRows("rate_limits WHERE expires_at < $1", server.Clock.Now()))
}

func TestRefreshKeepsSessionFromCleanup(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	account := server.CreateAccount()
	server.Clock.Advance(89 * 24 * time.Hour)
	tokens := testutil.Decode[gen.TokenPair](refreshTokens(server, account.Tokens.RefreshToken))
	server.Clock.Advance(89 * 24 * time.Hour)

	require.NoError(t, server.Store.DeleteExpiredRecords(t.Context()))

	refreshTokens(server, tokens.RefreshToken).RequireSuccess()
}
