// Package history reads athletes and results as one account sees them: with its imports, marks and home event.
package history

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// Athlete has a nil LastSyncedAt while it is unverified: neither fetched nor imported.
type Athlete = store.AccountAthlete

// Syncer copies histories from the provider into the database.
type Syncer interface {
	EnsureStored(ctx context.Context, athleteID string) error
	RefreshIfStale(athleteID string, lastSyncedAt *time.Time)
}

// Service answers reads from the database, and refreshes stale data in the background.
type Service struct {
	pool   *pgxpool.Pool
	syncer Syncer
}

// NewService returns a Service that fetches through syncer.
func NewService(pool *pgxpool.Pool, syncer Syncer) *Service {
	return &Service{pool: pool, syncer: syncer}
}

// GetAthlete returns an unverified athlete only to an account that links or follows it.
func (s *Service) GetAthlete(ctx context.Context, userID uuid.UUID, athleteID string) (Athlete, error) {
	isLinkedOrFollowed, err := store.New(s.pool).IsAthleteLinkedOrFollowed(ctx,
		store.IsAthleteLinkedOrFollowedParams{UserID: userID, AthleteID: athleteID})
	if err != nil {
		return Athlete{}, fmt.Errorf("read link and follows: %w", err)
	}
	if !isLinkedOrFollowed {
		return s.getAthleteWithHistory(ctx, userID, athleteID)
	}
	athlete, err := s.readAthlete(ctx, userID, athleteID)
	if err == nil {
		s.RefreshIfStale(athlete)
	}
	return athlete, err
}

// RefreshIfStale starts a background fetch when the provider's data is old. An import does not postpone it.
func (s *Service) RefreshIfStale(athlete Athlete) {
	s.syncer.RefreshIfStale(athlete.AthleteID, athlete.LastFetchedAt)
}

// EnsureAthlete makes athleteID available to link or follow. userID is uuid.Nil before the account exists.
// allowUnverified accepts a number that the provider cannot be asked about, but never one that it does not know.
func (s *Service) EnsureAthlete(ctx context.Context, userID uuid.UUID, athleteID string, allowUnverified bool) error {
	athlete, err := s.readAthlete(ctx, userID, athleteID)
	if err != nil || athlete.LastSyncedAt != nil {
		return err
	}
	fetchError := s.fetchHistory(ctx, athleteID)
	code := domain.GetCode(fetchError)
	if !allowUnverified || (code != domain.CodeProviderRefused && code != domain.CodeProviderUnavailable) {
		return fetchError
	}
	return store.New(s.pool).InsertUnverifiedAthlete(ctx,
		store.InsertUnverifiedAthleteParams{ID: athleteID, ProviderStatus: string(provider.GetStatus(fetchError))})
}

// ListMilestones returns the thresholds of every category, which an operator can edit in milestone_defs.
func (s *Service) ListMilestones(ctx context.Context) ([]store.MilestoneDef, error) {
	return store.New(s.pool).ListMilestones(ctx)
}

// getAthleteWithHistory returns an athlete whose LastSyncedAt is set.
func (s *Service) getAthleteWithHistory(ctx context.Context, userID uuid.UUID, athleteID string) (Athlete, error) {
	athlete, err := s.readAthlete(ctx, userID, athleteID)
	if err != nil {
		return Athlete{}, err
	}
	if athlete.LastSyncedAt != nil {
		s.RefreshIfStale(athlete)
		return athlete, nil
	}
	if err := s.fetchHistory(ctx, athleteID); err != nil {
		return Athlete{}, err
	}
	athlete, err = s.readAthlete(ctx, userID, athleteID)
	if err == nil && athlete.LastSyncedAt == nil {
		return Athlete{}, domain.ErrAccountDeleted // The history is stored, so the missing row is the account's.
	}
	return athlete, err
}

// readAthlete returns an unverified athlete when no row exists.
func (s *Service) readAthlete(ctx context.Context, userID uuid.UUID, athleteID string) (Athlete, error) {
	athlete, err := store.New(s.pool).GetAccountAthlete(ctx, store.GetAccountAthleteParams{UserID: userID, AthleteID: athleteID})
	if errors.Is(err, pgx.ErrNoRows) {
		return Athlete{AthleteID: athleteID}, nil
	}
	if err != nil {
		return Athlete{}, fmt.Errorf("read athlete: %w", err)
	}
	return athlete, nil
}

func (s *Service) fetchHistory(ctx context.Context, athleteID string) error {
	err := s.syncer.EnsureStored(ctx, athleteID)
	switch {
	case errors.Is(err, provider.ErrNotFound):
		return domain.Errorf(domain.CodeAthleteNotFound, "the provider has no athlete %s", athleteID)
	case errors.Is(err, provider.ErrRefused):
		return domain.WrapError(domain.CodeProviderRefused, "the provider refused the request and no history is stored", err)
	case errors.Is(err, provider.ErrUnavailable), errors.Is(err, provider.ErrUnrecognised), errors.Is(err, provider.ErrNotConfigured):
		return domain.WrapError(domain.CodeProviderUnavailable, "the provider is unavailable and no history is stored", err)
	default:
		return err
	}
}
