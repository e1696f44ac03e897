package athletesync

import (
	"cmp"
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

// runAttempt fetches and stores one athlete under held. An interrupted attempt records nothing, so the
// athlete stays due.
func (s *Service) runAttempt(ctx context.Context, held lease, state syncState, fetch fetchFunc) error {
	renewalCtx, stopRenewal := context.WithCancel(ctx)
	defer stopRenewal()
	go s.renewLease(renewalCtx, held)

	fetched, err := fetch(ctx, held.athleteID, state)
	if err == nil {
		err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return s.savePages(ctx, tx, held, state, fetched) })
	} else if fetched.summary != nil && state.LastSyncedAt == nil {
		err = cmp.Or(s.saveSummaryOnly(ctx, *fetched.summary), err)
	}
	if err == nil {
		return nil
	}
	_, isProviderError := findProviderOutcome(err)
	isConnectionLost := !isProviderError && store.IsTransientError(err)
	if ctx.Err() != nil || isConnectionLost || errors.Is(err, errLeaseLost) {
		s.releaseLease(ctx, held)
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
		if err := s.finishAttempt(ctx, queries, held, outcome, pages{}); err != nil {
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
