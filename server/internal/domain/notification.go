package domain

// PostgreSQL NOTIFY channels, on which every server instance listens.
const (
	// RevisionChannel carries "<farmId> <revision>" after each write to a farm.
	RevisionChannel = "farm_revisions"
	// AccessChannel carries the id of a user or farm for which a session or membership has ended.
	AccessChannel = "access_changes"
	// MailChannel signals a new message in the outbox.
	MailChannel = "mail_outbox"
)
