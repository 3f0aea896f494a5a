package api_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/testutil"
)

func acceptInvite(account *testutil.Account, code string) *testutil.Reply {
	return account.Post("/invite-acceptances", testutil.Object{"code": code})
}

func TestInviteCodeHasNoLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()

	for range 20 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, farm.CreateInvite())
	}
}

func TestAcceptInviteIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	code := strings.ToLower(farm.CreateInvite())

	actual := testutil.Decode[gen.Farm](acceptInvite(server.CreateAccount(), " "+code[:4]+" "+code[4:]))

	assert.Equal(t, farm.ID, actual.ID)
	assert.Equal(t, gen.RoleWorker, actual.Role)
}

func TestExpiredInviteIsRefusedAndNewOneGivesOneMembership(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	account := server.CreateAccount()
	expiredCode := farm.CreateInvite()
	server.Clock.Advance(7*24*time.Hour + time.Second)

	acceptInvite(account, expiredCode).RequireFieldError("code", domain.FieldInvalidInvite)
	acceptInvite(account, farm.CreateInvite()).RequireSuccess()

	assert.Len(t, listMembers(farm), 2)
}

func TestInviteAdmitsOneOfConcurrentUsers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	code := farm.CreateInvite()
	accounts := []*testutil.Account{server.CreateAccount(), server.CreateAccount(), server.CreateAccount()}

	var requests sync.WaitGroup
	for _, account := range accounts {
		requests.Go(func() { acceptInvite(account, code) })
	}
	requests.Wait()

	assert.Len(t, listMembers(farm), 2)
}

func TestMemberDoesNotUseInviteUp(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	code := farm.CreateInvite()

	acceptInvite(farm.Owner, code).RequireFieldError("code", domain.FieldAlreadyMember)

	acceptInvite(server.CreateAccount(), code).RequireSuccess()
}

func TestRevokedInviteIsRefused(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	code := farm.CreateInvite()

	farm.Owner.Delete(farm.BuildPath("/invites/%s", code)).RequireSuccess()

	acceptInvite(server.CreateAccount(), code).RequireFieldError("code", domain.FieldInvalidInvite)
}

func TestListInvitesOmitsUsedAndExpiredOnes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	farm := server.CreateFarm()
	farm.CreateInvite()
	server.Clock.Advance(8 * 24 * time.Hour)
	server.AddWorker(farm)
	code := farm.CreateInvite()

	actual := testutil.Decode[[]gen.Invite](farm.Owner.Get(farm.BuildPath("/invites")))

	assert.Equal(t, []gen.Invite{{Code: code, ExpiresAt: server.Clock.Now().Add(7 * 24 * time.Hour)}}, actual)
}
