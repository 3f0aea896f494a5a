package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// Severity is low, medium or high.
type Severity string

// Issue is a health problem of a lineage. It is open while ResolvedAt is nil.
// As in Crab, the JSON names are the column names.
type Issue struct {
	ID             uuid.UUID  `json:"id"`
	LineageID      uuid.UUID  `json:"lineage_id"`
	Title          string     `json:"title"`
	Symptom        *string    `json:"symptom,omitempty"`
	Severity       Severity   `json:"severity"`
	OpenedAt       time.Time  `json:"opened_at"`
	StartedAt      time.Time  `json:"started_at"`
	ResolvedAt     *time.Time `json:"resolved_at,omitempty"`
	StateChangedAt *time.Time `json:"state_changed_at,omitempty"`
	TreatmentCount int        `json:"treatment_count"`
}

// IssueDetail is an issue with the current crab of its lineage and its treatments, newest first.
type IssueDetail struct {
	Issue
	CrabID     uuid.UUID
	BoxID      uuid.UUID
	Treatments []TimelineEntryDetail
}

// IssueOpening opens an issue, whose id is the item's.
type IssueOpening struct {
	ItemHeader
	CrabID    uuid.UUID
	Title     string
	Symptom   *string
	Severity  Severity
	StartedAt time.Time
}

func (o IssueOpening) addReferences(references *CrabReferences) {
	references.CrabIDs = append(references.CrabIDs, o.CrabID)
}

func (o IssueOpening) apply(changes *CrabChangeSet) *FieldError {
	crab, crabRejection := changes.findCrab(o.CrabID)
	if rejection := cmp.Or(crabRejection, changes.validateDate("startedAt", &o.StartedAt)); rejection != nil {
		return rejection
	}

	issue := &Issue{
		ID: o.ID, LineageID: crab.LineageID, Title: o.Title, Symptom: omitEmpty(o.Symptom),
		Severity: o.Severity, OpenedAt: o.At, StartedAt: o.StartedAt,
	}
	changes.markIssueChanged(issue)

	entry := newCrabEntry(o.ItemHeader, EntryIssueOpened, crab)
	entry.IssueID, entry.Text = &issue.ID, &issue.Title
	changes.addEntry(entry)
	return nil
}

// Treatment records a remedy for an issue, open or resolved.
type Treatment struct {
	ItemHeader
	IssueID uuid.UUID
	Action  string
	Dose    *string
}

func (t Treatment) addReferences(references *CrabReferences) {
	references.IssueIDs = append(references.IssueIDs, t.IssueID)
}

func (t Treatment) apply(changes *CrabChangeSet) *FieldError {
	issue, rejection := changes.findIssue(t.IssueID)
	if rejection != nil {
		return rejection
	}

	issue.TreatmentCount++
	changes.markIssueChanged(issue)

	entry := newCrabEntry(t.ItemHeader, EntryTreatment, changes.getCurrentCrab(issue.LineageID))
	entry.IssueID, entry.Text, entry.Detail = &issue.ID, &t.Action, omitEmpty(t.Dose)
	changes.addEntry(entry)
	return nil
}

// IssueStateChange resolves or reopens an issue, unless a later change already has.
type IssueStateChange struct {
	ItemHeader
	IssueID    uuid.UUID
	IsResolved bool
	ResolvedAt *time.Time
}

func (s IssueStateChange) addReferences(references *CrabReferences) {
	references.IssueIDs = append(references.IssueIDs, s.IssueID)
}

func (s IssueStateChange) apply(changes *CrabChangeSet) *FieldError {
	issue, rejection := changes.findIssue(s.IssueID)
	if rejection != nil {
		return rejection
	}
	entryType := EntryIssueReopened
	var resolvedAt *time.Time
	if s.IsResolved {
		if s.ResolvedAt == nil {
			return RejectItem("resolvedAt", FieldRequired, "resolvedAt is required for state resolved")
		}
		if rejection := changes.validateEndDate("resolvedAt", s.ResolvedAt, issue.StartedAt); rejection != nil {
			return rejection
		}
		entryType, resolvedAt = EntryIssueResolved, s.ResolvedAt
	}

	if isLatest(s.At, issue.StateChangedAt) {
		issue.ResolvedAt, issue.StateChangedAt = resolvedAt, &s.At
		changes.markIssueChanged(issue)
	}
	entry := newCrabEntry(s.ItemHeader, entryType, changes.getCurrentCrab(issue.LineageID))
	entry.IssueID, entry.Text = &issue.ID, &issue.Title
	changes.addEntry(entry)
	return nil
}
