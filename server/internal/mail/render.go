// Package mail renders messages in the recipient's language and sends them over SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"text/template"

	"brackish/server/internal/domain"
)

//go:embed templates/*.tmpl
var templateFiles embed.FS

// Each template holds the subject, a line of three hyphens, and the plain-text body.
const subjectSeparator = "\n---\n"

// Message is a rendered plain-text message.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Render fills mail's template in mail's language.
func Render(mail domain.Mail) (Message, error) {
	source, err := templateFiles.ReadFile(fmt.Sprintf("templates/%s.%s.tmpl", mail.Template, mail.Language))
	if err != nil {
		return Message{}, err
	}
	// The split precedes execution, so that no user's text can move the separator.
	subjectSource, bodySource, _ := strings.Cut(string(source), subjectSeparator)
	subject, err := executeTemplate(subjectSource, mail)
	if err != nil {
		return Message{}, err
	}
	body, err := executeTemplate(bodySource, mail)
	if err != nil {
		return Message{}, err
	}
	singleLineSubject := strings.Join(strings.Fields(subject), " ")
	return Message{Recipient: mail.Recipient, Subject: singleLineSubject, Body: body}, nil
}

func executeTemplate(source string, mail domain.Mail) (string, error) {
	parsed, err := template.New(mail.Template).Option("missingkey=error").Parse(source)
	if err != nil {
		return "", err
	}
	var output strings.Builder
	err = parsed.Execute(&output, mail.Data)
	return output.String(), err
}
