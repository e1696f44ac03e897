package athletesync

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const (
	outcomeOK          = "ok"
	outcomeUnavailable = "unavailable"
)

// providerOutcomes maps the stored outcome of a failed attempt to its error, for callers on other replicas.
var providerOutcomes = map[string]error{
	"not_found":        provider.ErrNotFound,
	"refused":          provider.ErrRefused,
	"unrecognised":     provider.ErrUnrecognised,
	"not_configured":   provider.ErrNotConfigured,
	outcomeUnavailable: provider.ErrUnavailable,
}

func findProviderOutcome(err error) (outcome string, isFound bool) {
	for outcome, providerError := range providerOutcomes {
		if errors.Is(err, providerError) {
			return outcome, true
		}
	}
	return outcomeUnavailable, false
}

// runAttempt fetches and stores one athlete under held. When ctx ends or the database is unreachable it
// records nothing, so the athlete stays due and the lease expires.
func (s *Service) runAttempt(ctx context.Context, held lease, state syncState, fetch fetchFunc) error {
	renewalCtx, stopRenewal := context.WithCancel(ctx)
	defer stopRenewal()
	go s.renewLease(renewalCtx, held)

	fetched, err := fetch(ctx, held.athleteID, state)
	if err == nil {
		err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return s.savePages(ctx, tx, held, state, fetched) })
	}
	_, isProviderError := findProviderOutcome(err)
	if err == nil || ctx.Err() != nil || errors.Is(err, errLeaseLost) || (!isProviderError && store.IsTransientError(err)) {
		return err
	}
	return errors.Join(err, s.saveFailure(ctx, held, err))
}

// saveFailure changes nothing of the athlete except the provider status.
func (s *Service) saveFailure(ctx context.Context, held lease, cause error) error {
	outcome, _ := findProviderOutcome(cause)
	if !errors.Is(cause, provider.ErrNotFound) && !errors.Is(cause, provider.ErrNotConfigured) {
		s.logger.Warn("athlete sync failed", "outcome", outcome, "error", cause)
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		if err := s.releaseLease(ctx, queries, held, outcome, pages{}); err != nil {
			return err
		}
		changedRowCount, err := queries.SetAthleteProviderStatus(ctx, store.SetAthleteProviderStatusParams{
			ID:             held.athleteID,
			ProviderStatus: string(provider.GetStatus(cause)),
		})
		if err != nil || changedRowCount == 0 {
			return err
		}
		return publishAthlete(ctx, tx, held.athleteID)
	})
}

func publishAthlete(ctx context.Context, tx pgx.Tx, athleteID string) error {
	return live.Publish(ctx, tx, live.ToAthleteAudience(athleteID), live.Message{Topic: live.TopicAthlete, AthleteID: athleteID})
}
