package store

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"brackish/server/internal/domain"
)

// SignUp creates an unverified account, or replaces one, and mails code. It does nothing when the
// address has a verified account.
func (s *Store) SignUp(ctx context.Context, user domain.User, code domain.MailCode) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		result := db.Raw(`
			INSERT INTO users (id, email, display_name, password_hash, language, created_at)
			VALUES (?, ?, ?, ?, ?, ?)
			ON CONFLICT (email) DO UPDATE SET display_name = excluded.display_name,
				password_hash = excluded.password_hash, language = excluded.language
			WHERE users.verified_at IS NULL
			RETURNING *`,
			uuid.New(), user.Email, user.DisplayName, user.PasswordHash, user.Language, s.clock.Now()).Scan(&user)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.replaceMailCode(db, user, code)
	})
}

// FindUserByEmail returns the zero User when the address has no account.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (domain.User, error) {
	var user domain.User
	err := s.db.WithContext(ctx).Where("email = ?", email).Find(&user).Error
	return user, err
}

// GetUser returns the account of a signed-in caller.
func (s *Store) GetUser(ctx context.Context, userID uuid.UUID) (domain.User, error) {
	return getUser(s.db.WithContext(ctx), userID)
}

func getUser(db *gorm.DB, userID uuid.UUID) (domain.User, error) {
	var user domain.User
	err := db.Where("id = ?", userID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, domain.ErrUnauthorized
	}
	return user, err
}

// lockUser keeps the account from being changed or deleted until db's transaction ends. A
// transaction that also locks farms locks them first.
func lockUser(db *gorm.DB, userID uuid.UUID) error {
	_, err := getUser(db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
	return err
}

// UpdateUser changes the fields that are not nil.
func (s *Store) UpdateUser(ctx context.Context, userID uuid.UUID, displayName *string, language *domain.Language) (user domain.User, err error) {
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if displayName != nil {
			if err := s.incrementMemberRevisions(db, userID); err != nil {
				return err
			}
		}
		err := db.Exec("UPDATE users SET display_name = coalesce(?, display_name), language = coalesce(?, language) WHERE id = ?",
			displayName, language, userID).Error
		if err != nil {
			return err
		}
		user, err = getUser(db, userID)
		return err
	})
	return user, err
}

// ChangePassword stores passwordHash and ends the user's sessions other than the caller's.
func (s *Store) ChangePassword(ctx context.Context, caller domain.Caller, passwordHash string) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := lockUser(db, caller.UserID); err != nil {
			return err
		}
		// A password reset since the request was authorized has ended the session, and must not be undone.
		result := db.Where("id = ?", caller.SessionID).Find(&session{})
		if result.Error != nil || result.RowsAffected == 0 {
			return cmp.Or[error](result.Error, domain.ErrUnauthorized)
		}
		return replacePassword(db, caller.UserID, passwordHash, caller.SessionID)
	})
}

func replacePassword(db *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := db.Model(&domain.User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := db.Where("user_id = ?", userID).Delete(&mailCode{}).Error; err != nil {
		return err
	}
	if err := db.Where("user_id = ? AND id <> ?", userID, keptSessionID).Delete(&session{}).Error; err != nil {
		return err
	}
	return notify(db, domain.AccessChannel, userID.String())
}

// DeleteUser deletes an account that owns no farm. Its records stay, and reads find no author.
func (s *Store) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := s.incrementMemberRevisions(db, userID); err != nil {
			return err
		}
		ownedFarmCount, err := countOwnedFarms(db, userID)
		if err != nil {
			return err
		}
		if ownedFarmCount > 0 {
			return domain.RejectField("password", domain.FieldOwnsFarm, "user owns %d farms, expected 0", ownedFarmCount)
		}
		if err := db.Delete(&domain.User{ID: userID}).Error; err != nil {
			return err
		}
		return notify(db, domain.AccessChannel, userID.String())
	})
}

// incrementMemberRevisions locks each of userID's farms, in id order to avoid deadlocks.
func (s *Store) incrementMemberRevisions(db *gorm.DB, userID uuid.UUID) error {
	var farmIDs []uuid.UUID
	if err := db.Model(&membership{}).Where("user_id = ?", userID).Order("farm_id").Pluck("farm_id", &farmIDs).Error; err != nil {
		return err
	}
	for _, farmID := range farmIDs {
		// ErrNotMember means that the farm has just been deleted.
		if _, err := s.incrementRevision(db, farmID); err != nil && !errors.Is(err, domain.ErrNotMember) {
			return err
		}
	}
	return nil
}
