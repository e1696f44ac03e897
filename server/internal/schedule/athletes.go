package schedule

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const (
	// An athlete with no home event is polled in the time zone that has the most events.
	defaultTimeZone = "Europe/London"
	// This many failures in a row indicate an outage, rather than faults of single pages.
	maxConsecutiveFailureCount = 5
)

type dueAthlete struct {
	id           string
	attemptCount int
	dueAt        time.Time
}

// runPasses polls the due athletes. A pass that overruns the next tick is followed by another at once.
// isStart also makes every athlete with stale results due.
func (s *Scheduler) runPasses(ctx context.Context, isStart bool) {
	for {
		tick := s.now().Truncate(passInterval)
		if err := s.runPass(ctx, isStart); err != nil {
			s.logFailure(ctx, "athletes", err)
			return
		}
		if s.now().Truncate(passInterval).Equal(tick) {
			return
		}
		isStart = false
	}
}

// runPass can run on several replicas at once: Poll fetches only if no attempt has ended since the listing.
// The athletes that it does not reach stay due.
func (s *Scheduler) runPass(ctx context.Context, isStart bool) error {
	athletes, err := s.listDueAthletes(ctx, isStart)
	if err != nil || len(athletes) == 0 {
		return err
	}
	s.logger.Info("athlete pass started", "dueCount", len(athletes))
	failureCount := 0
	for _, athlete := range athletes {
		err := s.athletes.Poll(ctx, athlete.id, athlete.attemptCount)
		switch {
		case err == nil, errors.Is(err, provider.ErrNotFound), errors.Is(err, provider.ErrUnrecognised):
			failureCount = 0
		case errors.Is(err, provider.ErrNotConfigured):
			return nil
		case errors.Is(err, provider.ErrRefused), ctx.Err() != nil:
			return err
		default:
			if failureCount++; failureCount == maxConsecutiveFailureCount {
				return fmt.Errorf("%d consecutive athletes failed: %w", failureCount, err)
			}
		}
	}
	return nil
}

// listDueAthletes returns each linked or followed athlete that is due once, most overdue first.
func (s *Scheduler) listDueAthletes(ctx context.Context, isStart bool) ([]dueAthlete, error) {
	rows, err := s.queries.ListScheduledAthletes(ctx)
	if err != nil {
		return nil, fmt.Errorf("list athletes: %w", err)
	}
	now := s.now()
	locations := locationCache{}
	athletesByID := map[string]dueAthlete{}
	for _, row := range rows {
		dueAt, err := computeRowDueTime(row, locations)
		if err != nil {
			return nil, err
		}
		if dueAt.After(now) {
			if !isStart || now.Sub(*row.AttemptedAt) <= athletesync.StaleAge {
				continue
			}
			dueAt = now
		}
		if listed, isListed := athletesByID[row.ID]; !isListed || dueAt.Before(listed.dueAt) {
			athletesByID[row.ID] = dueAthlete{id: row.ID, attemptCount: row.AttemptCount, dueAt: dueAt}
		}
	}
	return slices.SortedFunc(maps.Values(athletesByID), func(a, b dueAthlete) int {
		return cmp.Or(a.dueAt.Compare(b.dueAt), cmp.Compare(a.id, b.id))
	}), nil
}

// computeRowDueTime returns the zero time for an athlete without an attempt.
func computeRowDueTime(row store.ListScheduledAthletesRow, locations locationCache) (time.Time, error) {
	if row.AttemptedAt == nil {
		return time.Time{}, nil
	}
	location, err := locations.loadLocation(cmp.Or(row.TimeZone, defaultTimeZone))
	if err != nil {
		return time.Time{}, err
	}
	return computeDueTime(pollingState{
		location:      location,
		startTime:     row.StartTime,
		isJunior:      row.IsJunior,
		latestRunDate: row.LatestRunDate,
		attemptedAt:   *row.AttemptedAt,
		failureCount:  row.FailureCount,
	}), nil
}

// locationCache avoids time.LoadLocation's file read for every athlete.
type locationCache map[string]*time.Location

func (cache locationCache) loadLocation(name string) (*time.Location, error) {
	if cache[name] == nil {
		location, err := time.LoadLocation(name)
		if err != nil {
			return nil, fmt.Errorf("load time zone %q: %w", name, err)
		}
		cache[name] = location
	}
	return cache[name], nil
}
