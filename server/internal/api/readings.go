package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) RecordReadings(ctx context.Context, request gen.RecordReadingsRequestObject) (gen.RecordReadingsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.ReadingItem) domain.ReadingItem {
		return domain.ReadingItem{
			ItemHeader:     domain.NewItemHeader(item.ID, item.At),
			SeriesKey:      domain.SeriesKey{SystemID: item.SystemID, ParameterID: item.ParameterID},
			Value:          item.Value,
			CreatedOffline: getOrZero(item.CreatedOffline),
		}
	})
	revision, err := h.store.RecordReadings(ctx, getCaller(ctx), batch)
	return gen.RecordReadings200JSONResponse{Revision: revision}, err
}

func (h *handler) VoidReadings(ctx context.Context, request gen.VoidReadingsRequestObject) (gen.VoidReadingsResponseObject, error) {
	batch := newBatch(request.Body.Items, func(item gen.ReadingVoidItem) domain.ReadingVoid {
		return domain.ReadingVoid{ItemHeader: domain.NewItemHeader(item.ID, item.At), ReadingID: item.ReadingID}
	})
	revision, err := h.store.VoidReadings(ctx, getCaller(ctx), batch)
	return gen.VoidReadings200JSONResponse{Revision: revision}, err
}

func (h *handler) ListReadings(ctx context.Context, request gen.ListReadingsRequestObject) (gen.ListReadingsResponseObject, error) {
	query := request.Params
	pageRequest, err := domain.NewPageRequest(query.Cursor, query.Limit)
	if err != nil {
		return nil, err
	}
	selection := domain.ReadingSelection{FarmID: request.FarmID, ParameterID: query.Parameter, SystemID: query.System}
	page, err := h.store.ListReadings(ctx, selection, pageRequest)
	return gen.ListReadings200JSONResponse{Readings: mapSlice(page.Records, toReadingReply), NextCursor: page.NextCursor}, err
}

func toReadingReply(reading domain.ReadingDetail) gen.Reading {
	reply := gen.Reading{
		ID:             reading.ID,
		SystemID:       reading.SystemID,
		ParameterID:    reading.ParameterID,
		Value:          reading.ValueThousandths.Float(),
		At:             reading.At,
		CreatedOffline: reading.CreatedOffline,
		ByUserID:       reading.ByUserID,
		ByName:         reading.ByName,
	}
	if reading.VoidedAt != nil {
		reply.Voided = &gen.ReadingVoid{At: *reading.VoidedAt, ByUserID: reading.VoidedByUserID, ByName: reading.VoidedByName}
	}
	return reply
}

func toLatestReadingReply(latest domain.LatestReading) gen.LatestReading {
	return gen.LatestReading{
		ID:          latest.ID,
		SystemID:    latest.SystemID,
		ParameterID: latest.ParameterID,
		Value:       latest.ValueThousandths.Float(),
		At:          latest.At,
		EarlierReadings: mapSlice(latest.Earlier, func(reading domain.Reading) gen.TrendPoint {
			return gen.TrendPoint{At: reading.At, Value: reading.ValueThousandths.Float()}
		}),
	}
}
