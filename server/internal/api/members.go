package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/domain"
)

func (h *handler) ListMembers(ctx context.Context, request gen.ListMembersRequestObject) (gen.ListMembersResponseObject, error) {
	members, err := h.store.ListMembers(ctx, request.FarmID)
	return gen.ListMembers200JSONResponse(mapSlice(members, toMemberReply)), err
}

func (h *handler) RemoveMember(ctx context.Context, request gen.RemoveMemberRequestObject) (gen.RemoveMemberResponseObject, error) {
	return gen.RemoveMember204Response{}, h.store.RemoveMember(ctx, request.FarmID, request.UserID)
}

func (h *handler) LeaveFarm(ctx context.Context, request gen.LeaveFarmRequestObject) (gen.LeaveFarmResponseObject, error) {
	return gen.LeaveFarm204Response{}, h.store.RemoveMember(ctx, request.FarmID, getCaller(ctx).UserID)
}

func (h *handler) TransferOwnership(ctx context.Context, request gen.TransferOwnershipRequestObject) (gen.TransferOwnershipResponseObject, error) {
	return gen.TransferOwnership204Response{}, h.store.TransferOwnership(ctx, getCaller(ctx), request.Body.UserID)
}

func toMemberReply(member domain.Member) gen.Member {
	return gen.Member{
		UserID:      member.UserID,
		DisplayName: member.DisplayName,
		Email:       member.Email,
		Role:        gen.Role(member.Role),
		JoinedAt:    member.JoinedAt,
	}
}
