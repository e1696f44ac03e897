package account

import (
	"context"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"saturdayfive/server/internal/domain"
)

const (
	tokenLifetime  = 30 * 24 * time.Hour
	tokenCacheSize = 4096
)

var errInvalidToken = domain.Errorf(domain.CodeUnauthorized, "the bearer token is missing, invalid or expired")

// Identity is the content of a verified token.
type Identity struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
	// CatalogueRevision is read in the same query as the account.
	CatalogueRevision int64
}

// TokenCache holds the identities of recently verified tokens.
type TokenCache = lru.Cache[string, Identity]

// NewTokenCache returns an empty TokenCache.
func NewTokenCache() *TokenCache {
	cache, _ := lru.New[string, Identity](tokenCacheSize) // Fails only for a size below 1.
	return cache
}

// Authenticate verifies token and that its account exists. A database failure is never CodeUnauthorized,
// because the app signs out on that.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	identity, err := s.verifyToken(token)
	if err != nil {
		return Identity{}, err
	}
	identity.CatalogueRevision, err = s.lookup.findAccount(ctx, s.Pool, identity.UserID)
	return identity, err
}

// verifyToken parses a token once, since only its expiry can change the outcome.
func (s *Service) verifyToken(token string) (Identity, error) {
	if identity, isCached := s.VerifiedTokens.Get(token); isCached && s.Now().Before(identity.ExpiresAt) {
		return identity, nil
	}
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
	identity := Identity{UserID: userID, ExpiresAt: claims.ExpiresAt.Time}
	// The token can be a substring of a much longer header.
	s.VerifiedTokens.Add(strings.Clone(token), identity)
	return identity, nil
}

func (s *Service) issueToken(userID uuid.UUID) (string, error) {
	now := s.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.Secret)
}
