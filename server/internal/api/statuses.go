package api

import (
	"cmp"
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) CreateStatus(ctx context.Context, request gen.CreateStatusRequestObject) (gen.CreateStatusResponseObject, error) {
	status, err := h.store.CreateStatus(ctx, request.FarmID, parseStatusInput(request.Body), getOrZero(request.Body.Archived))
	return gen.CreateStatus201JSONResponse(toCrabStatusReply(status)), err
}

func (h *handler) UpdateStatus(ctx context.Context, request gen.UpdateStatusRequestObject) (gen.UpdateStatusResponseObject, error) {
	status := parseStatusInput(request.Body)
	status.ID = request.StatusID
	status, err := h.store.UpdateStatus(ctx, request.FarmID, status, getOrZero(request.Body.Archived))
	return gen.UpdateStatus200JSONResponse(toCrabStatusReply(status)), err
}

func (h *handler) DeleteStatus(ctx context.Context, request gen.DeleteStatusRequestObject) (gen.DeleteStatusResponseObject, error) {
	return gen.DeleteStatus204Response{}, h.store.DeleteStatus(ctx, request.FarmID, request.StatusID)
}

func (h *handler) ReorderStatuses(ctx context.Context, request gen.ReorderStatusesRequestObject) (gen.ReorderStatusesResponseObject, error) {
	return gen.ReorderStatuses204Response{}, h.store.ReorderStatuses(ctx, request.FarmID, request.Body.Ids)
}

func (h *handler) ReplaceSymptoms(ctx context.Context, request gen.ReplaceSymptomsRequestObject) (gen.ReplaceSymptomsResponseObject, error) {
	return gen.ReplaceSymptoms204Response{}, h.store.ReplaceSymptoms(ctx, request.FarmID, request.Body.Symptoms)
}

func parseStatusInput(input *gen.CrabStatusInput) domain.CrabStatus {
	return domain.CrabStatus{
		Name: input.Name, Colour: input.Colour, CountsAlive: input.CountsAlive, TimeLimitMinutes: input.TimeLimitMinutes,
		TimeLimitBasis: cmp.Or(domain.TimeLimitBasis(getOrZero(input.TimeLimitBasis)), domain.BasisStatusChange),
	}
}

func toCrabStatusReply(status domain.CrabStatus) gen.CrabStatus {
	return gen.CrabStatus{
		ID: status.ID, Name: status.Name, Colour: status.Colour, CountsAlive: status.CountsAlive,
		SortIndex: status.SortIndex, Archived: !status.IsActive(),
		TimeLimitMinutes: status.TimeLimitMinutes, TimeLimitBasis: gen.TimeLimitBasis(status.TimeLimitBasis),
	}
}
