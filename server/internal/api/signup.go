package api

import (
	"context"
	"fmt"
	"strings"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
)

func (h *handler) SignUp(ctx context.Context, request gen.SignUpRequestObject) (gen.SignUpResponseObject, error) {
	email, err := h.enforceEmailLimit(ctx, codeMailLimit, request.Body.Email)
	if err != nil {
		return nil, err
	}
	passwordHash, err := h.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	user := domain.User{
		Email:        email,
		DisplayName:  chooseDisplayName(request.Body.DisplayName, email),
		PasswordHash: passwordHash,
		Language:     domain.LanguageOrDefault(request.Body.Language),
	}
	code := h.buildMailCode(domain.PurposeVerification, email, auth.GenerateMailCode())
	return gen.SignUp204Response{}, h.store.SignUp(ctx, user, code)
}

func (h *handler) VerifyEmail(ctx context.Context, request gen.VerifyEmailRequestObject) (gen.VerifyEmailResponseObject, error) {
	email, err := h.enforceEmailLimit(ctx, codeCheckLimit, request.Body.Email)
	if err != nil {
		return nil, err
	}
	var passwordHash *string
	if request.Body.Password != nil {
		hash, err := h.hashPassword("password", *request.Body.Password)
		if err != nil {
			return nil, err
		}
		passwordHash = &hash
	}
	code := h.buildMailCode(domain.PurposeVerification, email, request.Body.Code)
	return gen.VerifyEmail204Response{}, h.store.VerifyEmail(ctx, email, code, passwordHash)
}

func (h *handler) ResendCode(ctx context.Context, request gen.ResendCodeRequestObject) (gen.ResendCodeResponseObject, error) {
	return gen.ResendCode204Response{}, h.sendMailCode(ctx, domain.PurposeVerification, request.Body.Email)
}

func (h *handler) sendMailCode(ctx context.Context, purpose domain.CodePurpose, typedEmail string) error {
	email, err := h.enforceEmailLimit(ctx, codeMailLimit, typedEmail)
	if err != nil {
		return err
	}
	return h.store.SendMailCode(ctx, email, h.buildMailCode(purpose, email, auth.GenerateMailCode()))
}

func (h *handler) buildMailCode(purpose domain.CodePurpose, email, digits string) domain.MailCode {
	digits = domain.NormalizeCode(digits)
	return domain.MailCode{Purpose: purpose, Digits: digits, Hash: h.tokens.HashMailCode(email, digits)}
}

// enforceEmailLimit counts the request against the account's limit, and returns its normalized address.
func (h *handler) enforceEmailLimit(ctx context.Context, limit rateLimit, typedEmail string) (string, error) {
	email, err := domain.NormalizeEmail(typedEmail)
	if err != nil {
		return "", err
	}
	return email, h.enforceLimit(ctx, limit, email)
}

// chooseDisplayName falls back to the address's local part, cut to a display name's 60 characters.
func chooseDisplayName(displayName *string, email string) string {
	if displayName != nil && *displayName != "" {
		return *displayName
	}
	localPart, _, _ := strings.Cut(email, "@")
	return fmt.Sprintf("%.60s", localPart)
}
