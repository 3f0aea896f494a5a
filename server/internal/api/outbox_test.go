package api_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/mail"
	"brackish/server/internal/testutil"
)

var errMailServerDown = errors.New("mail server is down")

func TestMailIsRetriedAfterMailServerFailure(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.Mailer.SetError(errMailServerDown)
	signUp(server, newEmail, testutil.Password).RequireSuccess()
	require.Empty(t, server.DeliverMail())

	server.Mailer.SetError(nil)
	server.Clock.Advance(time.Minute)

	verifyEmail(server, newEmail, server.ReadMailCode()).RequireSuccess()
}

func TestUnsentCodeIsDiscardedAtItsExpiry(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	signUp(server, newEmail, testutil.Password).RequireSuccess()

	server.Clock.Advance(15 * time.Minute)

	assert.Empty(t, server.DeliverMail())
	assert.Zero(t, server.CountRows("outbox_mails"))
}

func TestNewCodeReplacesUnsentOne(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	signUp(server, newEmail, testutil.Password).RequireSuccess()

	server.Anonymous.Post("/auth/resend-code", testutil.Object{"email": newEmail}).RequireSuccess()

	assert.Len(t, server.DeliverMail(), 1)
}

func TestTwoInstancesSendEachMailOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	var expected []string
	for index := range 20 {
		expected = append(expected, fmt.Sprintf("user%d@example.com", index))
		signUp(server, expected[index], testutil.Password).RequireSuccess()
	}
	secondInstance := server.StartSecondInstance()

	secondMessages := make(chan []mail.Message)
	go func() { secondMessages <- secondInstance.DeliverMail() }()
	messages := append(server.DeliverMail(), <-secondMessages...)

	var actual []string
	for _, message := range messages {
		actual = append(actual, message.Recipient)
	}
	assert.ElementsMatch(t, expected, actual)
}
