package api

import (
	"context"

	"github.com/google/uuid"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
	"brackish/server/internal/store"
)

func (h *handler) ListFarms(ctx context.Context, _ gen.ListFarmsRequestObject) (gen.ListFarmsResponseObject, error) {
	userID := getCaller(ctx).UserID
	farms, err := h.store.ListFarms(ctx, userID)
	return gen.ListFarms200JSONResponse(mapSlice(farms, func(farm domain.Farm) gen.Farm { return toFarmReply(farm, userID) })), err
}

func (h *handler) CreateFarm(ctx context.Context, request gen.CreateFarmRequestObject) (gen.CreateFarmResponseObject, error) {
	body, userID := request.Body, getCaller(ctx).UserID
	if err := checkTimezone(body.Timezone); err != nil {
		return nil, err
	}
	farm, err := h.store.CreateFarm(ctx, userID, body.Name, body.Timezone, domain.LanguageOrDefault(body.Language))
	return gen.CreateFarm201JSONResponse(toFarmReply(farm, userID)), err
}

func (h *handler) UpdateFarm(ctx context.Context, request gen.UpdateFarmRequestObject) (gen.UpdateFarmResponseObject, error) {
	body := request.Body
	if body.Timezone != nil {
		if err := checkTimezone(*body.Timezone); err != nil {
			return nil, err
		}
	}
	changes := store.FarmChanges{Name: body.Name, Timezone: body.Timezone, AlertEmailsEnabled: body.AlertEmailsEnabled}
	farm, err := h.store.UpdateFarm(ctx, request.FarmID, changes)
	return gen.UpdateFarm200JSONResponse(toFarmReply(farm, getCaller(ctx).UserID)), err
}

func (h *handler) DeleteFarm(ctx context.Context, request gen.DeleteFarmRequestObject) (gen.DeleteFarmResponseObject, error) {
	return gen.DeleteFarm204Response{}, h.store.DeleteFarm(ctx, getCaller(ctx), request.Body.Name)
}

func checkTimezone(timezone string) error {
	if _, err := domain.LoadTimezone(timezone); err != nil {
		return domain.RejectField("timezone", domain.FieldInvalid, "%v", err)
	}
	return nil
}

// toFarmReply describes farm as the member userID sees it.
func toFarmReply(farm domain.Farm, userID uuid.UUID) gen.Farm {
	return gen.Farm{
		ID:                 farm.ID,
		Name:               farm.Name,
		Timezone:           farm.Timezone,
		OwnerID:            farm.OwnerID,
		Role:               gen.Role(farm.GetRole(userID)),
		AlertEmailsEnabled: farm.AlertEmailsEnabled,
		CreatedAt:          farm.CreatedAt,
	}
}
