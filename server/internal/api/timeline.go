package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) GetTimeline(ctx context.Context, request gen.GetTimelineRequestObject) (gen.GetTimelineResponseObject, error) {
	query, err := parseTimelineQuery(request.Params)
	if err != nil {
		return nil, err
	}
	page, err := h.store.GetTimeline(ctx, request.FarmID, query)
	return gen.GetTimeline200JSONResponse{Entries: mapSlice(page.Records, toTimelineEntryReply), NextCursor: page.NextCursor}, err
}

func parseTimelineQuery(params gen.GetTimelineParams) (domain.TimelineQuery, error) {
	if params.BoxID == nil && params.CrabID == nil {
		return domain.TimelineQuery{}, domain.RejectField("boxId", domain.FieldRequired, "boxId or crabId is required")
	}
	if params.BoxID != nil && params.CrabID != nil {
		return domain.TimelineQuery{}, domain.RejectField("crabId", domain.FieldInvalid, "boxId and crabId exclude each other")
	}
	types := mapSlice(getOrZero(params.Type), func(entryType gen.TimelineEntryType) domain.EntryType { return domain.EntryType(entryType) })
	page, err := domain.NewPageRequest(params.Cursor, params.Limit)
	return domain.TimelineQuery{BoxID: params.BoxID, CrabID: params.CrabID, Types: types, Page: page}, err
}

func toTimelineEntryReply(entry domain.TimelineEntryDetail) gen.TimelineEntry {
	return gen.TimelineEntry{
		ID: entry.ID, Type: gen.TimelineEntryType(entry.Type), At: entry.At, BoxID: entry.BoxID, CrabID: entry.CrabID,
		ByUserID: entry.ByUserID, ByName: entry.ByName,
		Value: entry.ValueDecigrams.Grams(), Text: entry.Text, Detail: entry.Detail,
		StatusID: entry.StatusID, PreviousStatusID: entry.PreviousStatusID,
		CrabState: (*gen.CrabState)(entry.CrabState), TransferBoxCode: entry.TransferBoxCode, IssueID: entry.IssueID,
	}
}
