package domain

import (
	"time"

	"github.com/google/uuid"
)

// CrabState tells whether a crab is in its box, or how it left.
type CrabState string

// The crab states. Every state but CrabActive is final.
const (
	CrabActive      CrabState = "active"
	CrabHarvested   CrabState = "harvested"
	CrabDead        CrabState = "dead"
	CrabTransferred CrabState = "transferred"
)

// Sex is the sex of a crab.
type Sex string

// SexUnknown is the sex of a crab that was stocked without one.
const SexUnknown Sex = "unknown"

// Crab is the stay of one animal in one box. A transfer ends it and starts a successor with the
// same LineageID. The JSON names are the column names: the store sends a batch as one JSON array.
type Crab struct {
	ID                     uuid.UUID  `json:"id"`
	LineageID              uuid.UUID  `json:"lineage_id"`
	PreviousCrabID         *uuid.UUID `json:"previous_crab_id,omitempty"`
	BoxID                  uuid.UUID  `json:"box_id"`
	State                  CrabState  `json:"state"`
	StatusID               uuid.UUID  `json:"status_id"`
	StatusAt               time.Time  `json:"status_at"`
	StockedAt              time.Time  `json:"stocked_at"`
	EndedAt                *time.Time `json:"ended_at,omitempty"`
	Sex                    Sex        `json:"sex"`
	Lot                    *string    `json:"lot,omitempty"`
	StockedWeightDecigrams *Decigrams `json:"stocked_weight_decigrams,omitempty"`
	WeightDecigrams        *Decigrams `json:"weight_decigrams,omitempty"`
	WeighedAt              *time.Time `json:"weighed_at,omitempty"`
	IsReweighed            bool       `json:"is_reweighed"`
	RemovalWeightDecigrams *Decigrams `json:"removal_weight_decigrams,omitempty"`
	LastFedAt              *time.Time `json:"last_fed_at,omitempty"`
	LastCheckedAt          *time.Time `json:"last_checked_at,omitempty"`
	Grade                  *string    `json:"grade,omitempty"`
	Cause                  *string    `json:"cause,omitempty"`
}

// CrabSummary is a crab with the values that other records hold about it.
type CrabSummary struct {
	Crab
	BoxCode    string
	NextCrabID *uuid.UUID
}

// CrabRecord is a crab with the weights and issues of its whole lineage.
type CrabRecord struct {
	Crab    CrabSummary
	Weights []TimelineEntry
	Issues  []IssueDetail
}
