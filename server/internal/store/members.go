package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

type membership struct {
	FarmID   uuid.UUID
	UserID   uuid.UUID
	JoinedAt time.Time
}

// ListMembers returns the owner, then the workers in order of joining.
func (s *Store) ListMembers(ctx context.Context, farmID uuid.UUID) ([]domain.Member, error) {
	var members []domain.Member
	err := s.db.WithContext(ctx).Raw(`
		SELECT m.user_id, u.display_name, u.email, m.joined_at,
			CASE m.user_id WHEN f.owner_id THEN ? ELSE ? END AS role
		FROM memberships m JOIN users u ON u.id = m.user_id JOIN farms f ON f.id = m.farm_id
		WHERE m.farm_id = ?
		ORDER BY m.user_id <> f.owner_id, m.joined_at, u.email`,
		domain.RoleOwner, domain.RoleWorker, farmID).Scan(&members).Error
	return members, err
}

// RemoveMember ends a worker's membership and closes their live connections.
func (s *Store) RemoveMember(ctx context.Context, farmID, userID uuid.UUID) error {
	_, err := s.writeFarm(ctx, farmID, func(tx *farmTx) error {
		farm, err := getFarm(tx.DB, farmID)
		if err != nil {
			return err
		}
		if farm.OwnerID == userID {
			return domain.RejectField("userId", domain.FieldOwnsFarm, "user %s owns the farm", userID)
		}
		result := tx.Where("farm_id = ? AND user_id = ?", farmID, userID).Delete(&membership{})
		if err := requireRecord(result, "userId", userID); err != nil {
			return err
		}
		return notify(tx.DB, domain.AccessChannel, userID.String())
	})
	return err
}

// TransferOwnership makes the member newOwnerID the owner, and the caller a worker.
func (s *Store) TransferOwnership(ctx context.Context, caller domain.Caller, newOwnerID uuid.UUID) error {
	_, err := s.writeFarm(ctx, caller.FarmID, func(tx *farmTx) error {
		farm, err := getOwnedFarm(tx, caller.UserID)
		if err != nil {
			return err
		}
		isMember, err := hasMember(tx, newOwnerID)
		if err != nil {
			return err
		}
		if !isMember {
			return domain.RejectField("userId", domain.FieldNotFound, "user %s is not a member of the farm", newOwnerID)
		}
		return tx.Model(&farm).Update("owner_id", newOwnerID).Error
	})
	return err
}

func createMembership(tx *farmTx, userID uuid.UUID) error {
	return tx.Create(&membership{FarmID: tx.FarmID, UserID: userID, JoinedAt: tx.Now}).Error
}

func hasMember(tx *farmTx, userID uuid.UUID) (bool, error) {
	var count int64
	err := tx.Model(&membership{}).Where("farm_id = ? AND user_id = ?", tx.FarmID, userID).Count(&count).Error
	return count > 0, err
}
