package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brackish/server/internal/config"
	"brackish/server/internal/mail"
)

// startSMTPServer accepts one connection, offers no TLS, and passes on the message it receives.
func startSMTPServer(t *testing.T) (config.SMTP, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	messages := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), messages)
		}
	}()
	return config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "brackish@example.com"}, messages
}

func serveSMTP(connection *textproto.Conn, messages chan<- string) {
	defer connection.Close()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch command {
		case "DATA":
			_ = connection.PrintfLine("354 continue")
			message, _ := connection.ReadDotBytes()
			messages <- string(message)
		case "QUIT":
			reply = "221 closing"
		}
	}
}

func TestSMTPSenderDeliversNonASCIIText(t *testing.T) {
	settings, messages := startSMTPServer(t)
	settings.TLS = "none"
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
	settings, _ := startSMTPServer(t)
	settings.TLS = "starttls"
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{Recipient: "owner@example.com"})

	assert.ErrorContains(t, err, "STARTTLS")
}
