// Package auth creates and checks credentials: tokens, password hashes and one-time codes.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

// TokenType keeps one kind of token from being used as the other.
type TokenType string

// The token types.
const (
	AccessToken  TokenType = "access"
	RefreshToken TokenType = "refresh"
)

// Token lifetimes.
const (
	AccessTokenLifetime  = 15 * time.Minute
	RefreshTokenLifetime = 90 * 24 * time.Hour
)

// Claims identifies a token and its session.
type Claims struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	TokenID   uuid.UUID
	// ParentTokenID is the refresh token that was exchanged for this one, or zero after sign-in.
	ParentTokenID uuid.UUID
}

type jwtClaims struct {
	jwt.RegisteredClaims
	TokenType     TokenType `json:"tokenType"`
	SessionID     uuid.UUID `json:"sessionId"`
	ParentTokenID uuid.UUID `json:"parentTokenId,omitzero"`
}

// Tokens signs and verifies JWTs.
type Tokens struct {
	secret []byte
	clock  domain.Clock
}

// NewTokens returns a signer that uses HS256 with secret.
func NewTokens(secret string, clock domain.Clock) *Tokens {
	return &Tokens{secret: []byte(secret), clock: clock}
}

// Sign returns a token of tokenType with a new TokenID.
func (t *Tokens) Sign(tokenType TokenType, claims Claims) (string, error) {
	lifetime := AccessTokenLifetime
	if tokenType == RefreshToken {
		lifetime = RefreshTokenLifetime
	}
	now := t.clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwtClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        uuid.NewString(),
			Subject:   claims.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
		},
		TokenType:     tokenType,
		SessionID:     claims.SessionID,
		ParentTokenID: claims.ParentTokenID,
	}).SignedString(t.secret)
}

// Verify checks the signature, expiry and type of token. It does not check that the session exists.
func (t *Tokens) Verify(tokenType TokenType, token string) (Claims, error) {
	var parsed jwtClaims
	_, err := jwt.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return t.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(t.clock.Now))
	userID, userErr := uuid.Parse(parsed.Subject)
	tokenID, tokenErr := uuid.Parse(parsed.ID)
	if err != nil || userErr != nil || tokenErr != nil || parsed.TokenType != tokenType {
		return Claims{}, fmt.Errorf("verify %s token: %w", tokenType, domain.ErrUnauthorized)
	}
	return Claims{UserID: userID, SessionID: parsed.SessionID, TokenID: tokenID, ParentTokenID: parsed.ParentTokenID}, nil
}
