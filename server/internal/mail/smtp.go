package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"brackish/server/internal/config"
)

const smtpTimeout = 15 * time.Second

// SMTPSender delivers messages to an SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates settings without connecting.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLS {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers message on a new connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.from); err != nil {
		return err
	}
	if err := outgoing.To(message.Recipient); err != nil {
		return err
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := s.client.DialAndSendWithContext(ctx, outgoing)
	// A failure to close the connection after the server accepted the message must not cause a retry.
	if outgoing.IsDelivered() {
		return nil
	}
	return err
}
