package api

import (
	"context"

	"brackish/server/internal/api/gen"
	"brackish/server/internal/auth"
	"brackish/server/internal/domain"
)

func (h *handler) SignIn(ctx context.Context, request gen.SignInRequestObject) (gen.SignInResponseObject, error) {
	email, err := h.enforceEmailLimit(ctx, passwordLimit, request.Body.Email)
	if err != nil {
		return nil, err
	}
	user, err := h.store.FindUserByEmail(ctx, email)
	if err != nil {
		return nil, err
	}
	if !h.passwords.Matches(user.PasswordHash, request.Body.Password) {
		return nil, domain.ErrInvalidCredentials
	}
	if user.VerifiedAt == nil {
		return nil, domain.ErrUnverified
	}
	if err := h.store.ResetRequestCount(ctx, passwordLimit.getAccountKey(email)); err != nil {
		return nil, err
	}
	sessionID, err := h.store.CreateSession(ctx, user, auth.RefreshTokenLifetime)
	if err != nil {
		return nil, err
	}
	tokenPair, err := h.signTokenPair(auth.Claims{UserID: user.ID, SessionID: sessionID})
	return gen.SignIn200JSONResponse(tokenPair), err
}

func (h *handler) RefreshTokens(ctx context.Context, request gen.RefreshTokensRequestObject) (gen.RefreshTokensResponseObject, error) {
	claims, err := h.tokens.Verify(auth.RefreshToken, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	if err := h.store.UseRefreshToken(ctx, claims.SessionID, claims.TokenID, claims.ParentTokenID, auth.RefreshTokenLifetime); err != nil {
		return nil, err
	}
	tokenPair, err := h.signTokenPair(auth.Claims{UserID: claims.UserID, SessionID: claims.SessionID, ParentTokenID: claims.TokenID})
	return gen.RefreshTokens200JSONResponse(tokenPair), err
}

func (h *handler) SignOut(ctx context.Context, request gen.SignOutRequestObject) (gen.SignOutResponseObject, error) {
	claims, err := h.tokens.Verify(auth.RefreshToken, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return gen.SignOut204Response{}, h.store.DeleteSession(ctx, claims.UserID, claims.SessionID)
}

func (h *handler) signTokenPair(claims auth.Claims) (gen.TokenPair, error) {
	accessToken, err := h.tokens.Sign(auth.AccessToken, claims)
	if err != nil {
		return gen.TokenPair{}, err
	}
	refreshToken, err := h.tokens.Sign(auth.RefreshToken, claims)
	return gen.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}
