package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) StockCrabs(ctx context.Context, request gen.StockCrabsRequestObject) (gen.StockCrabsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.StockingItem) domain.CrabItem {
		return domain.Stocking{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			BoxID:      item.BoxID, StockedAt: fromOptionalDate(item.StockedAt),
			Sex: (*domain.Sex)(item.Sex), WeightG: item.WeightG, Lot: item.Lot,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindStocking, batch)
	return gen.StockCrabs200JSONResponse{Revision: revision}, err
}

func (h *handler) RecordStatusEvents(ctx context.Context, request gen.RecordStatusEventsRequestObject) (gen.RecordStatusEventsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.StatusEventItem) domain.CrabItem {
		return domain.StatusEvent{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			CrabID:     item.CrabID, StatusID: item.StatusID, Note: item.Note,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindStatusEvent, batch)
	return gen.RecordStatusEvents200JSONResponse{Revision: revision}, err
}

func (h *handler) RecordActivities(ctx context.Context, request gen.RecordActivitiesRequestObject) (gen.RecordActivitiesResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.ActivityItem) domain.CrabItem {
		return domain.Activity{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			Type:       domain.EntryType(item.Type), CrabID: item.CrabID, BoxID: item.BoxID, Value: item.Value, Text: item.Text,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindActivity, batch)
	return gen.RecordActivities200JSONResponse{Revision: revision}, err
}

func (h *handler) RecordIssues(ctx context.Context, request gen.RecordIssuesRequestObject) (gen.RecordIssuesResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.IssueItem) domain.CrabItem {
		return domain.IssueOpening{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			CrabID:     item.CrabID, Title: item.Title, Symptom: item.Symptom,
			Severity: domain.Severity(item.Severity), StartedAt: item.StartedAt.Time,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindIssue, batch)
	return gen.RecordIssues200JSONResponse{Revision: revision}, err
}

func (h *handler) RecordTreatments(ctx context.Context, request gen.RecordTreatmentsRequestObject) (gen.RecordTreatmentsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.TreatmentItem) domain.CrabItem {
		return domain.Treatment{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			IssueID:    item.IssueID, Action: item.Action, Dose: item.Dose,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindTreatment, batch)
	return gen.RecordTreatments200JSONResponse{Revision: revision}, err
}

func (h *handler) ChangeIssueStates(ctx context.Context, request gen.ChangeIssueStatesRequestObject) (gen.ChangeIssueStatesResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.IssueStateChangeItem) domain.CrabItem {
		return domain.IssueStateChange{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			IssueID:    item.IssueID, IsResolved: item.State == gen.IssueStateResolved, ResolvedAt: fromOptionalDate(item.ResolvedAt),
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindIssueStateChange, batch)
	return gen.ChangeIssueStates200JSONResponse{Revision: revision}, err
}

func (h *handler) RemoveCrabs(ctx context.Context, request gen.RemoveCrabsRequestObject) (gen.RemoveCrabsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.CrabRemovalItem) domain.CrabItem {
		return domain.Removal{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			CrabID:     item.CrabID, State: domain.CrabState(item.State), EndedAt: fromOptionalDate(item.EndedAt),
			WeightG: item.WeightG, Grade: item.Grade, Cause: item.Cause, Note: item.Note,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindRemoval, batch)
	return gen.RemoveCrabs200JSONResponse{Revision: revision}, err
}

func (h *handler) TransferCrabs(ctx context.Context, request gen.TransferCrabsRequestObject) (gen.TransferCrabsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.CrabTransferItem) domain.CrabItem {
		return domain.Transfer{
			ItemHeader: domain.NewItemHeader(item.ID, item.At),
			CrabID:     item.CrabID, ToBoxID: item.ToBoxID, NewCrabID: item.NewCrabID, Note: item.Note,
		}
	})
	revision, err := h.store.RecordCrabItems(ctx, getCaller(ctx), domain.KindTransfer, batch)
	return gen.TransferCrabs200JSONResponse{Revision: revision}, err
}
