package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/mail"
)

func TestSMTPSenderDeliversNonASCIIText(t *testing.T) {
	settings, messages := startSMTPServer(t, "none")
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{Recipient: "owner@example.com", Subject: "Bể 1, Đông", Body: "<b>A&B Đông"})

	require.NoError(t, err)
	received, err := netmail.ReadMessage(strings.NewReader(<-messages))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "Bể 1, Đông", subject)
	assert.Equal(t, "<b>A&B Đông\n", string(body))
}

func TestSMTPSenderRefusesServerWithoutSTARTTLS(t *testing.T) {
	settings, _ := startSMTPServer(t, "none")
	settings.TLS = "starttls"
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{Recipient: "owner@example.com"})

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSMTPSenderAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		settings, messages := startSMTPServer(t, tlsMode)
		sender, err := mail.NewSMTPSender(settings)
		require.NoError(t, err)

		err = sender.Send(t.Context(), mail.Message{Recipient: "owner@example.com", Subject: "Code"})

		require.NoError(t, err, tlsMode)
		assert.Contains(t, <-messages, "Subject: Code", tlsMode)
	}
}

func TestSMTPSenderReportsWrongPassword(t *testing.T) {
	settings, _ := startSMTPServer(t, "starttls")
	settings.Password = "wrong"
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{Recipient: "owner@example.com"})

	assert.ErrorContains(t, err, "535")
}
