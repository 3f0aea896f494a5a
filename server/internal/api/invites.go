package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
	"brackish/server/internal/validation"
)

func (h *handler) ListInvites(ctx context.Context, request gen.ListInvitesRequestObject) (gen.ListInvitesResponseObject, error) {
	invites, err := h.store.ListInvites(ctx, request.FarmID)
	return gen.ListInvites200JSONResponse(mapSlice(invites, toInviteReply)), err
}

func (h *handler) CreateInvite(ctx context.Context, request gen.CreateInviteRequestObject) (gen.CreateInviteResponseObject, error) {
	invite, err := h.store.CreateInvite(ctx, request.FarmID, auth.GenerateInviteCode())
	return gen.CreateInvite201JSONResponse(toInviteReply(invite)), err
}

func (h *handler) RevokeInvite(ctx context.Context, request gen.RevokeInviteRequestObject) (gen.RevokeInviteResponseObject, error) {
	if !validation.IsStorableText(request.Code) {
		return nil, rejectParameter("code", request.Code)
	}
	return gen.RevokeInvite204Response{}, h.store.RevokeInvite(ctx, request.FarmID, domain.NormalizeCode(request.Code))
}

func (h *handler) AcceptInvite(ctx context.Context, request gen.AcceptInviteRequestObject) (gen.AcceptInviteResponseObject, error) {
	userID := getCaller(ctx).UserID
	if err := h.enforceLimit(ctx, inviteLimit, userID.String()); err != nil {
		return nil, err
	}
	farm, err := h.store.AcceptInvite(ctx, userID, domain.NormalizeCode(request.Body.Code))
	return gen.AcceptInvite200JSONResponse(toFarmReply(farm, userID)), err
}

func toInviteReply(invite domain.Invite) gen.Invite {
	return gen.Invite{Code: invite.Code, ExpiresAt: invite.ExpiresAt}
}
