package domain

import (
	"time"

	"github.com/google/uuid"
)

// Limits of a farm's invites.
const (
	InviteLifetime     = 7 * 24 * time.Hour
	MaxOpenInviteCount = 100
)

// MaxOwnedFarmCount is the limit for a user.
const MaxOwnedFarmCount = 1000

// Farm is the unit to which every record and membership belongs.
type Farm struct {
	ID                 uuid.UUID
	Name               string
	Timezone           string
	OwnerID            uuid.UUID
	AlertEmailsEnabled bool
	Revision           int64
	CreatedAt          time.Time
}

// GetRole returns the role of the member userID.
func (f Farm) GetRole(userID uuid.UUID) Role {
	if f.OwnerID == userID {
		return RoleOwner
	}
	return RoleWorker
}

// Member is a user in a farm.
type Member struct {
	UserID      uuid.UUID
	DisplayName string
	Email       string
	Role        Role
	JoinedAt    time.Time
}

// Invite lets one user join a farm as a worker.
type Invite struct {
	Code      string
	FarmID    uuid.UUID
	UsedBy    *uuid.UUID
	ExpiresAt time.Time
}
