// Package athletesync copies athletes and their results from the provider to the database.
package athletesync

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const (
	// The app abandons a request after 10 seconds. The gap between these two leaves time to store the pages.
	firstFetchTimeout = 7 * time.Second
	firstSyncTimeout  = 8500 * time.Millisecond
)

// Notifier stores the notifications for an athlete's new results, inside the transaction that stores them.
type Notifier interface {
	NotifyResults(ctx context.Context, db store.DBTX, results []store.Result) error
}

// Service syncs athletes. A lease in the database allows one fetch per athlete across all replicas.
type Service struct {
	pool     *pgxpool.Pool
	queries  *store.Queries
	provider provider.Provider
	notifier Notifier
	now      func() time.Time
	logger   *slog.Logger

	// lifetime is the context of the work that outlives its caller. Close cancels it.
	lifetime   context.Context
	cancel     context.CancelFunc
	workers    sync.WaitGroup
	firstSyncs singleflight.Group

	refreshQueue    chan string
	queuedRefreshes sync.Map
}

// New starts the background refresh workers. The caller must call Close.
func New(pool *pgxpool.Pool, source provider.Provider, notifier Notifier, now func() time.Time, logger *slog.Logger) *Service {
	lifetime, cancel := context.WithCancel(context.Background())
	s := &Service{
		pool:         pool,
		queries:      store.New(pool),
		provider:     source,
		notifier:     notifier,
		now:          now,
		logger:       logger,
		lifetime:     lifetime,
		cancel:       cancel,
		refreshQueue: make(chan string, refreshQueueCapacity),
	}
	for range refreshWorkerCount {
		s.workers.Go(s.runRefreshWorker)
	}
	return s
}

// Close cancels the background work and waits for the refresh workers.
func (s *Service) Close() {
	s.cancel()
	s.workers.Wait()
}

// EnsureStored returns nil once a history of athleteID is stored, and fetches it if there is none.
// Concurrent callers share one fetch, which continues when ctx ends. A provider failure wraps one of the
// provider package's errors, and a timeout is provider.ErrUnavailable.
func (s *Service) EnsureStored(ctx context.Context, athleteID string) error {
	state, err := s.queries.GetSyncState(ctx, athleteID)
	if err != nil || state.LastSyncedAt != nil {
		return err
	}
	outcomes := s.firstSyncs.DoChan(athleteID, func() (any, error) {
		return nil, s.runFirstSync(athleteID, state.AttemptCount)
	})
	select {
	case outcome := <-outcomes:
		return outcome.Err
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (s *Service) runFirstSync(athleteID string, attemptCount int) error {
	ctx, cancel := context.WithTimeout(s.lifetime, firstSyncTimeout)
	defer cancel()
	fetchDeadline := time.Now().Add(firstFetchTimeout)
	err := s.syncIfDue(ctx, athleteID, hasAttemptCount(attemptCount), func(ctx context.Context, athleteID string, state syncState) (pages, error) {
		ctx, cancel := context.WithDeadline(ctx, fetchDeadline)
		defer cancel()
		return s.fetchAllPages(ctx, athleteID, state)
	})
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("%w: first sync timed out", provider.ErrUnavailable)
	}
	return err
}

// Sync fetches and stores the history and the summary of athleteID, however recent the stored ones are.
// A provider failure is stored as the athlete's provider status, and returned.
func (s *Service) Sync(ctx context.Context, athleteID string) error {
	isAlwaysDue := func(syncState) bool { return true }
	return s.syncIfDue(ctx, athleteID, isAlwaysDue, s.fetchAllPages)
}

// Poll checks athleteID for changes at background priority. attemptCount is the stored count from which the
// caller concluded that a check is due. If an attempt has ended since, Poll returns its outcome instead.
func (s *Service) Poll(ctx context.Context, athleteID string, attemptCount int) error {
	return s.syncIfDue(provider.WithBackgroundPriority(ctx), athleteID, hasAttemptCount(attemptCount), s.fetchChangedPages)
}

func hasAttemptCount(attemptCount int) func(syncState) bool {
	return func(state syncState) bool { return state.AttemptCount == attemptCount }
}
