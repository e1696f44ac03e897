package athletesync

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"saturdayfive/server/internal/store"
)

const (
	// A short lease that is renewed lets another replica take over soon after a process is killed.
	leaseDuration       = 6 * time.Second
	leaseRenewInterval  = 2 * time.Second
	leaseReleaseTimeout = 500 * time.Millisecond
	leasePollInterval   = 100 * time.Millisecond
)

var errLeaseLost = errors.New("sync lease expired and another attempt acquired it")

type syncState = store.GetSyncStateRow

// lease is the exclusive right to fetch one athlete. It holds no database connection.
type lease struct {
	athleteID string
	token     uuid.UUID
}

// syncIfDue waits for the lease of athleteID and makes one attempt. As soon as isDue rejects the current
// state, it returns the outcome of the latest attempt instead.
func (s *Service) syncIfDue(ctx context.Context, athleteID string, isDue func(syncState) bool, fetch fetchFunc) error {
	held := lease{athleteID: athleteID, token: uuid.New()}
	for {
		state, err := s.queries.GetSyncState(ctx, athleteID)
		if err != nil {
			return err
		}
		if !isDue(state) {
			return providerOutcomes[state.Outcome]
		}
		rowCount, err := s.queries.AcquireSyncLease(ctx, store.AcquireSyncLeaseParams{
			AthleteID:    athleteID,
			LeaseToken:   held.token,
			LeaseSeconds: leaseDuration.Seconds(),
			AttemptCount: state.AttemptCount,
		})
		if err != nil {
			return err
		}
		if rowCount == 1 {
			return s.runAttempt(ctx, held, state, fetch)
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(leasePollInterval):
		}
	}
}

// renewLease extends held until ctx ends. A failed renewal is repeated at the next interval.
func (s *Service) renewLease(ctx context.Context, held lease) {
	ticks := time.Tick(leaseRenewInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		err := s.queries.RenewSyncLease(ctx, store.RenewSyncLeaseParams{
			AthleteID:    held.athleteID,
			LeaseToken:   held.token,
			LeaseSeconds: leaseDuration.Seconds(),
		})
		if err != nil && ctx.Err() == nil {
			s.logger.Warn("sync lease renewal failed", "error", err)
		}
	}
}

// releaseLease gives up held without recording an attempt. If that fails, the lease expires by itself.
func (s *Service) releaseLease(ctx context.Context, held lease) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseReleaseTimeout)
	defer cancel()
	_ = s.queries.ReleaseSyncLease(ctx, store.ReleaseSyncLeaseParams{AthleteID: held.athleteID, LeaseToken: held.token})
}

// finishAttempt records an attempt and releases held. It fails when held was taken over, so that the
// transaction of an older fetch cannot overwrite a newer one.
func (s *Service) finishAttempt(ctx context.Context, queries *store.Queries, held lease, outcome string, fetched pages) error {
	rowCount, err := queries.FinishSyncAttempt(ctx, store.FinishSyncAttemptParams{
		AthleteID:   held.athleteID,
		LeaseToken:  held.token,
		AttemptedAt: s.now(),
		Outcome:     outcome,
		NeedsRetry:  fetched.summary == nil,
		HasHistory:  fetched.history != nil,
	})
	if err == nil && rowCount == 0 {
		return errLeaseLost
	}
	return err
}
