package api

import (
	"cmp"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) ListBoxCrabs(ctx context.Context, request gen.ListBoxCrabsRequestObject) (gen.ListBoxCrabsResponseObject, error) {
	crabs, err := h.store.ListBoxCrabs(ctx, request.FarmID, request.BoxID)
	return gen.ListBoxCrabs200JSONResponse(mapSlice(crabs, toCrabSummaryReply)), err
}

func (h *handler) GetCrabRecord(ctx context.Context, request gen.GetCrabRecordRequestObject) (gen.GetCrabRecordResponseObject, error) {
	record, err := h.store.GetCrabRecord(ctx, request.FarmID, request.CrabID)
	return gen.GetCrabRecord200JSONResponse{
		Crab: toCrabSummaryReply(record.Crab), Weights: mapSlice(record.Weights, toWeightPointReply), Issues: mapSlice(record.Issues, toIssueReply),
	}, err
}

func (h *handler) GetIssue(ctx context.Context, request gen.GetIssueRequestObject) (gen.GetIssueResponseObject, error) {
	issue, err := h.store.GetIssue(ctx, request.FarmID, request.IssueID)
	return gen.GetIssue200JSONResponse(toIssueReply(issue)), err
}

func toCrabSummaryReply(crab domain.CrabSummary) gen.CrabSummary {
	return gen.CrabSummary{
		ID: crab.ID, BoxID: crab.BoxID, BoxCode: crab.BoxCode, State: gen.CrabState(crab.State), StatusID: crab.StatusID,
		Sex: gen.Sex(crab.Sex), StockedAt: types.Date{Time: crab.StockedAt}, EndedAt: toOptionalDate(crab.EndedAt),
		WeightG: cmp.Or(crab.RemovalWeightDecigrams, crab.WeightDecigrams).Grams(), StockedWeightG: crab.StockedWeightDecigrams.Grams(),
		Lot: crab.Lot, Grade: crab.Grade, Cause: crab.Cause, PreviousCrabID: crab.PreviousCrabID, NextCrabID: crab.NextCrabID,
	}
}

func toWeightPointReply(entry domain.TimelineEntry) gen.WeightPoint {
	return gen.WeightPoint{ID: entry.ID, At: entry.At, WeightG: *entry.ValueDecigrams.Grams()}
}

func toIssueReply(issue domain.IssueDetail) gen.Issue {
	state := gen.IssueStateOpen
	if issue.ResolvedAt != nil {
		state = gen.IssueStateResolved
	}
	return gen.Issue{
		ID: issue.ID, Title: issue.Title, Symptom: issue.Symptom, Severity: gen.Severity(issue.Severity),
		StartedAt: types.Date{Time: issue.StartedAt}, ResolvedAt: toOptionalDate(issue.ResolvedAt), State: state,
		CrabID: issue.CrabID, BoxID: issue.BoxID, Treatments: mapSlice(issue.Treatments, toTreatmentReply),
	}
}

func toTreatmentReply(entry domain.TimelineEntryDetail) gen.Treatment {
	return gen.Treatment{ID: entry.ID, At: entry.At, Action: *entry.Text, Dose: entry.Detail, ByUserID: entry.ByUserID, ByName: entry.ByName}
}
