package api

import (
	"context"
	"net/netip"
	"time"
)

// An address's limit allows a whole shift of workers behind one router.
const (
	maxCountPerAddress = 300
	addressWindow      = 15 * time.Minute
)

// rateLimit bounds one kind of request for each account and each network address.
type rateLimit struct {
	name               string
	maxCountPerAccount int
	accountWindow      time.Duration
}

var (
	passwordLimit = rateLimit{name: "password", maxCountPerAccount: 10, accountWindow: 15 * time.Minute}
	codeMailLimit = rateLimit{name: "code_mail", maxCountPerAccount: 6, accountWindow: time.Hour}
	// Each new code restores its attempts, so this is what bounds the guesses of six digits.
	codeCheckLimit = rateLimit{name: "code_check", maxCountPerAccount: 30, accountWindow: 24 * time.Hour}
	inviteLimit    = rateLimit{name: "invite", maxCountPerAccount: 20, accountWindow: 15 * time.Minute}
)

func (l rateLimit) getAccountKey(account string) string {
	return l.name + " account " + account
}

// enforceLimit counts the request whether or not account exists, so a refusal reveals none.
func (h *handler) enforceLimit(ctx context.Context, limit rateLimit, account string) error {
	addressKey := limit.name + " address " + getClientNetwork(ctx)
	if err := h.store.CountRequest(ctx, addressKey, maxCountPerAddress, addressWindow); err != nil {
		return err
	}
	return h.store.CountRequest(ctx, limit.getAccountKey(account), limit.maxCountPerAccount, limit.accountWindow)
}

// getClientNetwork returns the client's IPv4 address, or its IPv6 /64, which one subscriber controls.
func getClientNetwork(ctx context.Context) string {
	clientIP := getGinContext(ctx).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
