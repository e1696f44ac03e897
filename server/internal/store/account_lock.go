package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/domain"
)

// LockAccount serialises the changes to one account until tx ends, and returns its profile.
func LockAccount(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (UserProfile, error) {
	profile, err := New(tx).LockProfile(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return UserProfile{}, domain.ErrAccountDeleted
	}
	return profile, err
}
