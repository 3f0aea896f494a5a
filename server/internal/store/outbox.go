package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

const (
	firstMailRetryDelay = 2 * time.Second
	maxMailRetryDelay   = time.Minute
)

type outboxMail struct {
	ID            int64
	Recipient     string
	Language      domain.Language
	Template      string
	Data          map[string]any `gorm:"serializer:json"`
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}

// enqueueMail adds mail to the outbox. It is sent only if db's transaction commits.
func (s *Store) enqueueMail(db *gorm.DB, mail domain.Mail) error {
	err := db.Create(&outboxMail{
		Recipient:     mail.Recipient,
		Language:      mail.Language,
		Template:      mail.Template,
		Data:          mail.Data,
		NextAttemptAt: s.clock.Now(),
		ExpiresAt:     mail.ExpiresAt,
	}).Error
	if err != nil {
		return err
	}
	return notify(db, domain.MailChannel, "")
}

// DeliverNextMail passes one due message to send, and reports whether there was one. The message
// is deleted if send returns true, and is retried later otherwise. Its row stays locked meanwhile,
// so no other instance sends it.
func (s *Store) DeliverNextMail(ctx context.Context, send func(domain.Mail) bool) (bool, error) {
	var due []outboxMail
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("next_attempt_at <= ? AND expires_at > ?", s.clock.Now(), s.clock.Now()).
			Order("attempt_count, id").Limit(1).Find(&due).Error
		if err != nil || len(due) == 0 {
			return err
		}
		row := due[0]
		if send(domain.Mail{Recipient: row.Recipient, Language: row.Language, Template: row.Template, Data: row.Data, ExpiresAt: row.ExpiresAt}) {
			return db.Delete(&row).Error
		}
		delay := min(firstMailRetryDelay<<min(row.AttemptCount, 10), maxMailRetryDelay)
		return db.Model(&row).Updates(map[string]any{
			"attempt_count":   row.AttemptCount + 1,
			"next_attempt_at": s.clock.Now().Add(delay),
		}).Error
	})
	return len(due) > 0, err
}

// DeleteExpiredMail discards unsent messages past their expiry, with the codes in them.
func (s *Store) DeleteExpiredMail(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&outboxMail{}).Error
}

// discardUnsentMail deletes recipient's waiting messages of one template, except one being sent.
func discardUnsentMail(db *gorm.DB, recipient, template string) error {
	return db.Exec(`
		DELETE FROM outbox_mails WHERE id IN (
			SELECT id FROM outbox_mails WHERE recipient = ? AND template = ? FOR UPDATE SKIP LOCKED)`,
		recipient, template).Error
}
