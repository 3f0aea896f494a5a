//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/base64"
	"net"
	"net/http/httptest"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"brackish/server/internal/config"
)

const smtpUsername, smtpPassword = "brackish", "smtp password"

var serverTLSConfig *tls.Config

// TestMain makes httptest's certificate for 127.0.0.1 the only root of this process.
func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// startSMTPServer accepts one connection and passes on the message it receives. Unless tlsMode is
// "none", it requires TLS and the credentials in the returned settings.
func startSMTPServer(t *testing.T, tlsMode string) (config.SMTP, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	messages := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			serveSMTP(connection, tlsMode, messages)
		}
	}()
	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "brackish@example.com", TLS: tlsMode}
	if tlsMode != "none" {
		settings.Username, settings.Password = smtpUsername, smtpPassword
	}
	return settings, messages
}

func serveSMTP(connection net.Conn, tlsMode string, messages chan<- string) {
	isEncrypted, isAuthenticated := tlsMode == "tls", tlsMode == "none"
	if isEncrypted {
		connection = tls.Server(connection, serverTLSConfig)
	}
	expectedAuth := "AUTH PLAIN " + base64.StdEncoding.EncodeToString([]byte("\x00"+smtpUsername+"\x00"+smtpPassword))
	text := textproto.NewConn(connection)
	// A failed write makes the next read fail.
	writeReply := func(reply string) { _ = text.PrintfLine("%s", reply) }
	writeReply("220 ready")
	for command, err := text.ReadLine(); err == nil; command, err = text.ReadLine() {
		switch verb, _, _ := strings.Cut(command, " "); {
		case verb == "EHLO" && isEncrypted:
			writeReply("250-ok\r\n250 AUTH PLAIN")
		case verb == "EHLO" && tlsMode == "starttls":
			writeReply("250-ok\r\n250 STARTTLS")
		case verb == "STARTTLS":
			writeReply("220 ready")
			text, isEncrypted = textproto.NewConn(tls.Server(connection, serverTLSConfig)), true
		case command == expectedAuth && isEncrypted:
			isAuthenticated = true
			writeReply("235 authenticated")
		case verb == "AUTH" || (verb == "MAIL" && !isAuthenticated):
			writeReply("535 not authenticated")
		case verb == "DATA":
			writeReply("354 continue")
			message, _ := text.ReadDotBytes()
			messages <- string(message)
			writeReply("250 ok")
		case verb == "QUIT":
			writeReply("221 closing")
		default:
			writeReply("250 ok")
		}
	}
}
