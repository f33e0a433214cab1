package account

import (
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessAudience  = "access"
	refreshAudience = "refresh"
)

// signToken returns a JWT whose subject is a session id. Equal arguments give an equal token.
func (s *Service) signToken(audience string, sessionID uuid.UUID, tokenID string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{audience},
		Subject:   sessionID.String(),
		ID:        tokenID,
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString([]byte(s.deps.TokenSecret))
}

// signRefreshToken derives the current refresh token from the session row, so a retried
// refresh returns the same token although only its hash is stored.
func (s *Service) signRefreshToken(row session) (string, error) {
	return s.signToken(refreshAudience, row.ID, row.PreviousTokenHash, row.ExpiresAt)
}

// parseToken verifies a token's signature, audience and expiry, or returns ErrInvalidToken.
func (s *Service) parseToken(audience, token string) (sessionID uuid.UUID, expiresAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.deps.TokenSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.deps.Clock.Now),
	)
	if err != nil {
		return uuid.Nil, time.Time{}, ErrInvalidToken
	}
	if sessionID, err = uuid.Parse(claims.Subject); err != nil {
		return uuid.Nil, time.Time{}, ErrInvalidToken
	}
	return sessionID, claims.ExpiresAt.Time, nil
}

func hashToken(token string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(token))) }
