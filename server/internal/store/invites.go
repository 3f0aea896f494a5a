package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"brackish/server/internal/domain"
)

var errInvalidInvite = domain.RejectField("code", domain.FieldInvalidInvite, "code is unknown, used, revoked or expired")

// ListInvites returns the farm's unused, unexpired invites, newest first.
func (s *Store) ListInvites(ctx context.Context, farmID uuid.UUID) ([]domain.Invite, error) {
	var invites []domain.Invite
	err := s.selectOpenInvites(s.db.WithContext(ctx), farmID).Order("expires_at DESC, code").Find(&invites).Error
	return invites, err
}

// CreateInvite stores an invite under code.
func (s *Store) CreateInvite(ctx context.Context, farmID uuid.UUID, code string) (domain.Invite, error) {
	invite := domain.Invite{Code: code, FarmID: farmID, ExpiresAt: s.clock.Now().Add(domain.InviteLifetime)}
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		var openCount int64
		if err := s.selectOpenInvites(tx.DB, farmID).Count(&openCount).Error; err != nil {
			return err
		}
		if openCount >= domain.MaxOpenInviteCount {
			return domain.RejectField("code", domain.FieldLimitReached, "farm has the maximum of %d open invites", domain.MaxOpenInviteCount)
		}
		return tx.Create(&invite).Error
	})
	return invite, err
}

// RevokeInvite deletes an open invite.
func (s *Store) RevokeInvite(ctx context.Context, farmID uuid.UUID, code string) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		return requireRecord(s.selectOpenInvites(tx.DB, farmID).Where("code = ?", code).Delete(&domain.Invite{}), "code", code)
	})
	return err
}

// AcceptInvite makes userID a worker of the invite's farm. A member does not use the invite up.
func (s *Store) AcceptInvite(ctx context.Context, userID uuid.UUID, code string) (farm domain.Farm, err error) {
	var invite domain.Invite
	if err := s.db.WithContext(ctx).Where("code = ?", code).Find(&invite).Error; err != nil {
		return farm, err
	}
	if invite.Code == "" {
		return farm, errInvalidInvite
	}
	_, err = s.writeFarm(ctx, invite.FarmID, func(tx *farmTx) error {
		if err := lockUser(tx.DB, userID); err != nil {
			return err
		}
		isMember, err := hasMember(tx, userID)
		if err != nil {
			return err
		}
		if isMember {
			return domain.RejectField("code", domain.FieldAlreadyMember, "caller is already a member of the invite's farm")
		}
		result := s.selectOpenInvites(tx.DB, tx.FarmID).Where("code = ?", code).Update("used_by", userID)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errInvalidInvite
		}
		if err := createMembership(tx, userID); err != nil {
			return err
		}
		farm, err = getFarm(tx.DB, tx.FarmID)
		return err
	})
	// The invite's farm has been deleted.
	if errors.Is(err, domain.ErrNotMember) {
		return farm, errInvalidInvite
	}
	return farm, err
}

func (s *Store) selectOpenInvites(db *gorm.DB, farmID uuid.UUID) *gorm.DB {
	return db.Model(&domain.Invite{}).Where("farm_id = ? AND used_by IS NULL AND expires_at >= ?", farmID, s.clock.Now())
}
