package store

import (
	"context"
	"crypto/hmac"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

type mailCode struct {
	UserID       uuid.UUID          `gorm:"primaryKey"`
	Purpose      domain.CodePurpose `gorm:"primaryKey"`
	CodeHash     []byte
	FailureCount int
	ExpiresAt    time.Time
}

// SendMailCode replaces the address's code and mails it. It does nothing for an unknown address,
// or for the verification of a verified one.
func (s *Store) SendMailCode(ctx context.Context, email string, code domain.MailCode) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		user, err := lockUserByEmail(db, email)
		if err != nil || user.ID == uuid.Nil || (code.Purpose == domain.PurposeVerification && user.VerifiedAt != nil) {
			return err
		}
		return s.replaceMailCode(db, user, code)
	})
}

// VerifyEmail marks the address as verified. The code stays valid, so a repeated request succeeds.
// A passwordHash that is not nil replaces the one from sign-up, which anyone could have sent.
func (s *Store) VerifyEmail(ctx context.Context, email string, code domain.MailCode, passwordHash *string) error {
	return s.redeemMailCode(ctx, email, code, func(db *gorm.DB, userID uuid.UUID) error {
		return s.markVerified(db, userID, passwordHash)
	})
}

// ResetPassword stores passwordHash and ends every session. The code also verifies the address.
func (s *Store) ResetPassword(ctx context.Context, email string, code domain.MailCode, passwordHash string) error {
	return s.redeemMailCode(ctx, email, code, func(db *gorm.DB, userID uuid.UUID) error {
		if err := s.markVerified(db, userID, nil); err != nil {
			return err
		}
		return replacePassword(db, userID, passwordHash, uuid.Nil)
	})
}

// markVerified changes nothing in an account that is already verified.
func (s *Store) markVerified(db *gorm.DB, userID uuid.UUID, passwordHash *string) error {
	return db.Exec("UPDATE users SET verified_at = ?, password_hash = coalesce(?, password_hash) WHERE id = ? AND verified_at IS NULL",
		s.clock.Now(), passwordHash, userID).Error
}

func (s *Store) replaceMailCode(db *gorm.DB, user domain.User, code domain.MailCode) error {
	expiresAt := s.clock.Now().Add(domain.MailCodeLifetime)
	err := db.Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&mailCode{UserID: user.ID, Purpose: code.Purpose, CodeHash: code.Hash, ExpiresAt: expiresAt}).Error
	if err != nil {
		return err
	}
	if err := discardUnsentMail(db, user.Email, string(code.Purpose)); err != nil {
		return err
	}
	return s.enqueueMail(db, domain.Mail{
		Recipient: user.Email,
		Language:  user.Language,
		Template:  string(code.Purpose),
		Data:      map[string]any{"code": code.Digits, "minutes": strconv.Itoa(int(domain.MailCodeLifetime.Minutes()))},
		ExpiresAt: expiresAt,
	})
}

// redeemMailCode calls onMatch if code is the address's current one. Every other case returns the
// same error, which reveals no account.
func (s *Store) redeemMailCode(ctx context.Context, email string, code domain.MailCode, onMatch func(db *gorm.DB, userID uuid.UUID) error) error {
	// A mismatch is not returned from the transaction, since its failure count must be committed.
	isMatch := false
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		user, err := lockUserByEmail(db, email)
		if err != nil {
			return err
		}
		var stored mailCode
		result := db.Where("user_id = ? AND purpose = ? AND expires_at >= ? AND failure_count < ?",
			user.ID, code.Purpose, s.clock.Now(), domain.MaxMailCodeFailureCount).Find(&stored)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if isMatch = hmac.Equal(stored.CodeHash, code.Hash); !isMatch {
			return db.Model(&stored).Update("failure_count", stored.FailureCount+1).Error
		}
		return onMatch(db, user.ID)
	})
	if err == nil && !isMatch {
		return domain.RejectField("code", domain.FieldInvalidCode, "code is incorrect, expired or out of attempts")
	}
	return err
}

// lockUserByEmail returns the zero User when the address has no account.
func lockUserByEmail(db *gorm.DB, email string) (domain.User, error) {
	var user domain.User
	err := db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("email = ?", email).Find(&user).Error
	return user, err
}
