package account

import (
	"context"
	"fmt"
	"time"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

// attemptLimit allows maxCount attempts per subject in a fixed window, across all replicas.
type attemptLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

var (
	signInFailuresPerClient = attemptLimit{name: "invalid codes per client", maxCount: 10, window: codeLifetime}
	// Bounds the chance that many clients together guess a given 40-bit code to 1 in 50 million.
	signInFailuresInTotal   = attemptLimit{name: "invalid codes in total", maxCount: 10_000, window: codeLifetime}
	verificationsPerAccount = attemptLimit{name: "verifications per account", maxCount: 10, window: codeLifetime}
	mailsPerAddress         = attemptLimit{name: "mails per address", maxCount: 5, window: time.Hour}
	mailsPerClient          = attemptLimit{name: "mails per client", maxCount: 30, window: time.Hour}
)

// countAttempt counts before the attempt is made, so that concurrent attempts cannot exceed limit.
func (s *Service) countAttempt(ctx context.Context, limit attemptLimit, subject string) error {
	queries, now := store.New(s.Pool), s.Now()
	if err := queries.DeleteExpiredAttemptCounters(ctx, now); err != nil {
		return fmt.Errorf("delete expired attempt counters: %w", err)
	}
	attemptCount, err := queries.IncrementAttemptCount(ctx,
		store.IncrementAttemptCountParams{KeyHash: s.computeKeyedHash(limit.name, subject), ExpiresAt: now.Add(limit.window)})
	if err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if attemptCount > limit.maxCount {
		return domain.Errorf(domain.CodeRateLimited, "the limit of %d %s in %.0f minutes is reached",
			limit.maxCount, limit.name, limit.window.Minutes())
	}
	return nil
}

// discountAttempt reverses countAttempt, for limits that apply to failures only.
func (s *Service) discountAttempt(ctx context.Context, queries *store.Queries, limit attemptLimit, subject string) error {
	return queries.DecrementAttemptCount(ctx, s.computeKeyedHash(limit.name, subject))
}
