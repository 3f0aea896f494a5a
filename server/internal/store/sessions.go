package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

type session struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	UsedTokenID uuid.UUID
	ExpiresAt   time.Time
}

// CreateSession signs user in, unless the password has changed since user was read.
func (s *Store) CreateSession(ctx context.Context, user domain.User, lifetime time.Duration) (uuid.UUID, error) {
	sessionID := uuid.New()
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO sessions (id, user_id, used_token_id, expires_at)
		SELECT ?, id, ?, ? FROM users WHERE id = ? AND password_hash = ? FOR SHARE`,
		sessionID, uuid.Nil, s.clock.Now().Add(lifetime), user.ID, user.PasswordHash)
	if result.Error == nil && result.RowsAffected == 0 {
		return uuid.Nil, domain.ErrInvalidCredentials
	}
	return sessionID, result.Error
}

// UseRefreshToken extends the session and invalidates the token's parent. The token itself stays
// valid until one of its successors is used, so a client whose reply was lost can repeat the request.
func (s *Store) UseRefreshToken(ctx context.Context, sessionID, tokenID, parentTokenID uuid.UUID, lifetime time.Duration) error {
	result := s.db.WithContext(ctx).Model(&session{}).
		Where("id = ? AND used_token_id IN (?, ?)", sessionID, tokenID, parentTokenID).
		Updates(session{UsedTokenID: tokenID, ExpiresAt: s.clock.Now().Add(lifetime)})
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.ErrUnauthorized
	}
	return result.Error
}

// DeleteSession ends a session. It succeeds for one that has already ended.
func (s *Store) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Where("id = ?", sessionID).Delete(&session{}).Error; err != nil {
			return err
		}
		return notify(db, domain.AccessChannel, userID.String())
	})
}
