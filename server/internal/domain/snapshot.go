package domain

// SnapshotVersion identifies a state of a farm. Revisions are comparable only within one epoch.
type SnapshotVersion struct {
	Revision int64
	Epoch    string
}

// AllowsDelta reports whether a client that holds sinceRevision of epoch can be sent only the
// later changes. A restored database has another epoch, and can have an earlier revision.
func (v SnapshotVersion) AllowsDelta(sinceRevision *int64, epoch *string) bool {
	return sinceRevision != nil && *sinceRevision <= v.Revision && (epoch == nil || *epoch == v.Epoch)
}

// Snapshot is the current state of a farm.
type Snapshot struct {
	SnapshotVersion
	IsFull   bool
	Farm     Farm
	Rows     []Row
	Statuses []CrabStatus
	Symptoms []string
	Water    WaterState
	// Boxes are all the boxes if IsFull, and otherwise the changed ones, deleted ones included.
	Boxes []Box
	// Crabs are the active crabs in Boxes, and OpenIssues are theirs, oldest first.
	Crabs      []Crab
	OpenIssues []Issue
}
