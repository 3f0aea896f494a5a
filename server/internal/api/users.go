package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) GetUser(ctx context.Context, _ gen.GetUserRequestObject) (gen.GetUserResponseObject, error) {
	user, err := h.store.GetUser(ctx, getCaller(ctx).UserID)
	return gen.GetUser200JSONResponse(toUserReply(user)), err
}

func (h *handler) UpdateUser(ctx context.Context, request gen.UpdateUserRequestObject) (gen.UpdateUserResponseObject, error) {
	user, err := h.store.UpdateUser(ctx, getCaller(ctx).UserID, request.Body.DisplayName, (*domain.Language)(request.Body.Language))
	return gen.UpdateUser200JSONResponse(toUserReply(user)), err
}

func (h *handler) DeleteUser(ctx context.Context, request gen.DeleteUserRequestObject) (gen.DeleteUserResponseObject, error) {
	if err := h.confirmPassword(ctx, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return gen.DeleteUser204Response{}, h.store.DeleteUser(ctx, getCaller(ctx).UserID)
}

func toUserReply(user domain.User) gen.User {
	return gen.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Language:    gen.Language(user.Language),
		CreatedAt:   user.CreatedAt,
	}
}
