package store

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// CheckAccess returns domain.ErrUnauthorized when caller's session has ended. Otherwise it returns
// the farm's revision and the caller's role in it; the role is empty for a non-member.
func (s *Store) CheckAccess(ctx context.Context, caller domain.Caller) (domain.Role, int64, error) {
	var farms []domain.Farm
	err := s.db.WithContext(ctx).Raw(`
		SELECT f.id, f.owner_id, f.revision
		FROM sessions s
		LEFT JOIN memberships m ON m.user_id = s.user_id AND m.farm_id = ?
		LEFT JOIN farms f ON f.id = m.farm_id
		WHERE s.id = ? AND s.user_id = ?`,
		caller.FarmID, caller.SessionID, caller.UserID).Scan(&farms).Error
	switch {
	case err != nil:
		return "", 0, err
	case len(farms) == 0:
		return "", 0, domain.ErrUnauthorized
	case farms[0].ID == uuid.Nil:
		return "", 0, nil
	}
	return farms[0].GetRole(caller.UserID), farms[0].Revision, nil
}

// FindParameterFarmID returns the farm of a water parameter among userID's farms.
func (s *Store) FindParameterFarmID(ctx context.Context, userID, parameterID uuid.UUID) (uuid.UUID, error) {
	var farmIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT m.farm_id FROM memberships m
		JOIN water_parameters p ON p.farm_id = m.farm_id AND p.id = ?
		WHERE m.user_id = ?`, parameterID, userID).Scan(&farmIDs).Error
	if err != nil {
		return uuid.Nil, err
	}
	if len(farmIDs) == 0 {
		return uuid.Nil, domain.NewNotFoundError("parameter", parameterID)
	}
	return farmIDs[0], nil
}
