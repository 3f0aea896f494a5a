package domain

import "time"

// Mail is an outgoing message before it is rendered.
type Mail struct {
	Recipient string
	Language  Language
	// Template names the files internal/mail/templates/<Template>.<Language>.tmpl.
	Template string
	// Data is stored as JSON, so numbers and times are formatted as strings first.
	Data map[string]any
	// ExpiresAt is the time at which a message that is still unsent is discarded.
	ExpiresAt time.Time
}
