package api

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) GetSnapshot(ctx context.Context, request gen.GetSnapshotRequestObject) (gen.GetSnapshotResponseObject, error) {
	snapshot, err := h.store.GetSnapshot(ctx, request.FarmID, request.Params.SinceRevision, request.Params.Epoch)
	if err != nil {
		return nil, err
	}
	boxes, deletedBoxIDs := toBoxReplies(snapshot)
	return gen.GetSnapshot200JSONResponse{
		Revision:       snapshot.Revision,
		Epoch:          snapshot.Epoch,
		IsFull:         snapshot.IsFull,
		ServerTime:     h.clock.Now(),
		Farm:           toFarmReply(snapshot.Farm, getCaller(ctx).UserID),
		Rows:           mapSlice(snapshot.Rows, toRowReply),
		Statuses:       mapSlice(snapshot.Statuses, toCrabStatusReply),
		Symptoms:       snapshot.Symptoms,
		Parameters:     mapSlice(snapshot.Water.Parameters, toWaterParameterReply),
		Systems:        mapSlice(snapshot.Water.Systems, toWaterSystemReply),
		LatestReadings: mapSlice(snapshot.Water.LatestReadings, toLatestReadingReply),
		Boxes:          boxes,
		DeletedBoxIds:  deletedBoxIDs,
	}, nil
}

func toBoxReplies(snapshot domain.Snapshot) (boxes []gen.Box, deletedBoxIDs []uuid.UUID) {
	issuesByLineageID := map[uuid.UUID][]domain.Issue{}
	for _, issue := range snapshot.OpenIssues {
		issuesByLineageID[issue.LineageID] = append(issuesByLineageID[issue.LineageID], issue)
	}
	crabsByBoxID := make(map[uuid.UUID]*gen.Crab, len(snapshot.Crabs))
	for _, crab := range snapshot.Crabs {
		crabsByBoxID[crab.BoxID] = toCrabReply(crab, issuesByLineageID[crab.LineageID])
	}

	boxes, deletedBoxIDs = make([]gen.Box, 0, len(snapshot.Boxes)), []uuid.UUID{}
	for _, box := range snapshot.Boxes {
		if box.DeletedAt != nil {
			deletedBoxIDs = append(deletedBoxIDs, box.ID)
			continue
		}
		boxes = append(boxes, gen.Box{
			ID: box.ID, RowID: box.RowID, Code: box.Code, Position: box.Position, QrToken: box.QRToken, Crab: crabsByBoxID[box.ID],
		})
	}
	return boxes, deletedBoxIDs
}

func toCrabReply(crab domain.Crab, openIssues []domain.Issue) *gen.Crab {
	converted := &gen.Crab{
		ID: crab.ID, StatusID: crab.StatusID, StatusAt: crab.StatusAt, StockedAt: types.Date{Time: crab.StockedAt}, Sex: gen.Sex(crab.Sex),
		WeightG: crab.WeightDecigrams.Grams(), StockedWeightG: crab.StockedWeightDecigrams.Grams(), WeighedAt: crab.WeighedAt,
		LastFedAt: crab.LastFedAt, LastCheckedAt: crab.LastCheckedAt, Lot: crab.Lot, PreviousCrabID: crab.PreviousCrabID,
	}
	if len(openIssues) > 0 {
		converted.OpenIssues = new(mapSlice(openIssues, toOpenIssueReply))
	}
	return converted
}

func toOpenIssueReply(issue domain.Issue) gen.OpenIssue {
	return gen.OpenIssue{
		ID: issue.ID, Title: issue.Title, Symptom: issue.Symptom, Severity: gen.Severity(issue.Severity),
		StartedAt: types.Date{Time: issue.StartedAt}, TreatmentCount: issue.TreatmentCount,
	}
}
