package account

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"saturdayfive/server/internal/domain"
)

const tokenLifetime = 30 * 24 * time.Hour

var errInvalidToken = domain.Errorf(domain.CodeUnauthorized, "the bearer token is missing, invalid or expired")

// Identity is the content of a verified token.
type Identity struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
	// CatalogueRevision is read in the same query as the account.
	CatalogueRevision int64
}

// Authenticate verifies token and that its account exists. A database failure is never CodeUnauthorized,
// because the app signs out on that.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Identity{}, errInvalidToken
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, errInvalidToken
	}
	catalogueRevision, err := s.lookup.findAccount(ctx, s.Pool, userID)
	if err != nil {
		return Identity{}, err
	}
	return Identity{UserID: userID, ExpiresAt: claims.ExpiresAt.Time, CatalogueRevision: catalogueRevision}, nil
}

func (s *Service) issueToken(userID uuid.UUID) (string, error) {
	now := s.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.Secret)
}
