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

// Athlete has a nil LastSyncedAt until a history is fetched or imported. Until then it has a name if the
// provider has served its summary, and is otherwise unverified.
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
		if err := s.EnsureAthlete(ctx, userID, athleteID, false); err != nil {
			return Athlete{}, err
		}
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
	fetchError := s.verifyAthlete(ctx, athleteID)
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
	if athlete.FirstName != "" {
		// The history page was missing, and asking again would take two requests on every read.
		s.RefreshIfStale(athlete)
		if athlete.ProviderStatus == string(provider.StatusRefused) {
			return Athlete{}, convertProviderError(provider.ErrRefused, athleteID)
		}
		return Athlete{}, convertProviderError(provider.ErrUnavailable, athleteID)
	}
	if err := s.syncer.EnsureStored(ctx, athleteID); err != nil {
		return Athlete{}, convertProviderError(err, athleteID)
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

// verifyAthlete returns nil once the provider has confirmed that athleteID exists, with or without a history.
func (s *Service) verifyAthlete(ctx context.Context, athleteID string) error {
	queries := store.New(s.pool)
	if isVerified, err := queries.IsAthleteVerified(ctx, athleteID); err != nil || isVerified {
		return err
	}
	fetchError := s.syncer.EnsureStored(ctx, athleteID)
	if isVerified, err := queries.IsAthleteVerified(ctx, athleteID); err != nil || isVerified {
		return err
	}
	return convertProviderError(fetchError, athleteID)
}

func convertProviderError(err error, athleteID string) error {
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
