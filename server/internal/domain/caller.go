package domain

import "github.com/google/uuid"

// Role is a member's role in a farm.
type Role string

// The roles of a member.
const (
	RoleOwner  Role = "owner"
	RoleWorker Role = "worker"
)

// Caller is the authenticated sender of a request.
// FarmID and Role are set for operations on a farm, and are zero otherwise.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	FarmID    uuid.UUID
	Role      Role
}
