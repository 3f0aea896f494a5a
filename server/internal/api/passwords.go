package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
)

func (h *handler) RequestPasswordReset(ctx context.Context, request gen.RequestPasswordResetRequestObject) (gen.RequestPasswordResetResponseObject, error) {
	return gen.RequestPasswordReset204Response{}, h.sendMailCode(ctx, domain.PurposePasswordReset, request.Body.Email)
}

func (h *handler) ResetPassword(ctx context.Context, request gen.ResetPasswordRequestObject) (gen.ResetPasswordResponseObject, error) {
	email, err := h.enforceEmailLimit(ctx, codeCheckLimit, request.Body.Email)
	if err != nil {
		return nil, err
	}
	passwordHash, err := h.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	code := h.buildMailCode(domain.PurposePasswordReset, email, request.Body.Code)
	if err := h.store.ResetPassword(ctx, email, code, passwordHash); err != nil {
		return nil, err
	}
	// The failed sign-ins that led to the reset must not block the new password.
	return gen.ResetPassword204Response{}, h.store.ResetRequestCount(ctx, passwordLimit.getAccountKey(email))
}

func (h *handler) ChangePassword(ctx context.Context, request gen.ChangePasswordRequestObject) (gen.ChangePasswordResponseObject, error) {
	if err := h.confirmPassword(ctx, "currentPassword", request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	passwordHash, err := h.hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return gen.ChangePassword204Response{}, h.store.ChangePassword(ctx, getCaller(ctx), passwordHash)
}

func (h *handler) hashPassword(field, password string) (string, error) {
	if len(password) > auth.MaxPasswordByteCount {
		return "", domain.RejectField(field, domain.FieldTooLong, "%s has more than %d bytes", field, auth.MaxPasswordByteCount)
	}
	return h.passwords.Hash(password)
}

// confirmPassword rejects field unless password is the signed-in caller's.
func (h *handler) confirmPassword(ctx context.Context, field, password string) error {
	user, err := h.store.GetUser(ctx, getCaller(ctx).UserID)
	if err != nil {
		return err
	}
	if err := h.enforceLimit(ctx, passwordLimit, user.Email); err != nil {
		return err
	}
	if !h.passwords.Matches(user.PasswordHash, password) {
		return domain.RejectField(field, domain.FieldWrongPassword, "%s is incorrect", field)
	}
	return h.store.ResetRequestCount(ctx, passwordLimit.getAccountKey(user.Email))
}
