package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) CreateSystem(ctx context.Context, request gen.CreateSystemRequestObject) (gen.CreateSystemResponseObject, error) {
	system, err := h.store.CreateSystem(ctx, request.FarmID, request.Body.Name, getOrZero(request.Body.Archived))
	return gen.CreateSystem201JSONResponse(toWaterSystemReply(system)), err
}

func (h *handler) UpdateSystem(ctx context.Context, request gen.UpdateSystemRequestObject) (gen.UpdateSystemResponseObject, error) {
	system, err := h.store.UpdateSystem(ctx, request.FarmID, request.SystemID, request.Body.Name, getOrZero(request.Body.Archived))
	return gen.UpdateSystem200JSONResponse(toWaterSystemReply(system)), err
}

func toWaterSystemReply(system domain.WaterSystem) gen.WaterSystem {
	return gen.WaterSystem{ID: system.ID, Name: system.Name, Archived: !system.IsActive()}
}
