package domain

import (
	"time"

	"github.com/google/uuid"
)

// EntryType is the type of a timeline entry.
type EntryType string

// The entry types.
const (
	EntryStock         EntryType = "stock"
	EntryRemove        EntryType = "remove"
	EntryStatus        EntryType = "status"
	EntryFeeding       EntryType = "feeding"
	EntryWeighing      EntryType = "weighing"
	EntryMoultCheck    EntryType = "moult_check"
	EntryNote          EntryType = "note"
	EntryIssueOpened   EntryType = "issue_opened"
	EntryIssueResolved EntryType = "issue_resolved"
	EntryIssueReopened EntryType = "issue_reopened"
	EntryTreatment     EntryType = "treatment"
)

// TimelineEntry is a stored crab item. As in Crab, the JSON names are the column names.
type TimelineEntry struct {
	ID             uuid.UUID  `json:"id"`
	Type           EntryType  `json:"type"`
	At             time.Time  `json:"at"`
	BoxID          uuid.UUID  `json:"box_id"`
	CrabID         *uuid.UUID `json:"crab_id,omitempty"`
	LineageID      *uuid.UUID `json:"lineage_id,omitempty"`
	StatusID       *uuid.UUID `json:"status_id,omitempty"`
	IssueID        *uuid.UUID `json:"issue_id,omitempty"`
	TransferBoxID  *uuid.UUID `json:"transfer_box_id,omitempty"`
	ValueDecigrams *Decigrams `json:"value_decigrams,omitempty"`
	CrabState      *CrabState `json:"crab_state,omitempty"`
	Text           *string    `json:"text,omitempty"`
	Detail         *string    `json:"detail,omitempty"`
}

// TimelineEntryDetail is an entry with its author and the values that other records hold about it.
type TimelineEntryDetail struct {
	TimelineEntry
	ArrivalIndex     int64
	ByUserID         *uuid.UUID
	ByName           *string
	PreviousStatusID *uuid.UUID
	TransferBoxCode  *string
}

// TimelineQuery selects a page of the entries of a box, or of a crab's lineage.
type TimelineQuery struct {
	BoxID  *uuid.UUID
	CrabID *uuid.UUID
	// Types is empty for every type.
	Types []EntryType
	Page  PageRequest
}

// ItemKind identifies the route of a crab item.
type ItemKind int

// The item kinds.
const (
	KindStocking ItemKind = iota
	KindStatusEvent
	KindActivity
	KindIssue
	KindTreatment
	KindIssueStateChange
	KindRemoval
	KindTransfer
	// kindTransferArrival is the kind of the entry whose id is a transfer's newCrabId, not its id.
	kindTransferArrival
)

// GetItemKind returns the kind of the item that created the entry.
func (e TimelineEntry) GetItemKind() ItemKind {
	switch e.Type {
	case EntryStock:
		if e.TransferBoxID != nil {
			return kindTransferArrival
		}
		return KindStocking
	case EntryRemove:
		if e.TransferBoxID != nil {
			return KindTransfer
		}
		return KindRemoval
	case EntryStatus:
		return KindStatusEvent
	case EntryIssueOpened:
		return KindIssue
	case EntryTreatment:
		return KindTreatment
	case EntryIssueResolved, EntryIssueReopened:
		return KindIssueStateChange
	default:
		return KindActivity
	}
}

func newCrabEntry(header ItemHeader, entryType EntryType, crab *Crab) TimelineEntry {
	return TimelineEntry{
		ID: header.ID, Type: entryType, At: header.At,
		BoxID: crab.BoxID, CrabID: &crab.ID, LineageID: &crab.LineageID,
	}
}
