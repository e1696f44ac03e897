package athletesync_test

import (
	"context"
	"errors"
	"testing"

	"golang.org/x/sync/errgroup"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

var firstSyncRequests = []Request{{Page: HistoryPage, AthleteID: "A1"}, {Page: SummaryPage, AthleteID: "A1"}}

func assertErrorIs(t *testing.T, err, expected error) {
	t.Helper()
	if !errors.Is(err, expected) {
		t.Errorf("error = %v, expected %v", err, expected)
	}
}

// runAsync returns a channel that receives the result of run.
func runAsync(run func() error) <-chan error {
	outcome := make(chan error, 1)
	go func() { outcome <- run() }()
	return outcome
}

func TestEnsureStoredMakesNoRequestForAStoredAthlete(t *testing.T) {
	f := newSyncedFixture(t)

	RequireNoError(t, f.Syncer.EnsureStored(t.Context(), "A1"))

	AssertEqual(t, nil, f.Provider.TakeRequests())
}

func TestEnsureStoredStoresNoUnknownAthlete(t *testing.T) {
	f := New(t)

	assertErrorIs(t, f.Syncer.EnsureStored(t.Context(), "A1"), provider.ErrNotFound)

	f.AssertRows("SELECT id FROM athletes")
}

func TestEnsureStoredFetchesAgainAfterAFailure(t *testing.T) {
	f := New(t)
	f.Provider.SetResults("A1", firstResult)
	f.Provider.FailPages(provider.ErrRefused, HistoryPage)
	assertErrorIs(t, f.Syncer.EnsureStored(t.Context(), "A1"), provider.ErrRefused)
	f.Provider.SetInterceptor(nil)

	RequireNoError(t, f.Syncer.EnsureStored(t.Context(), "A1"))

	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
}

func TestConcurrentCallersOnTwoReplicasShareOneFetch(t *testing.T) {
	f := New(t)
	f.Provider.SetResults("A1", firstResult)
	replicas := []*Fixture{f, f.NewReplica()}
	blocked, release := f.Provider.BlockRequests()

	var callers errgroup.Group
	for index := range 20 {
		callers.Go(func() error { return replicas[index%2].Syncer.EnsureStored(t.Context(), "A1") })
	}
	<-blocked
	release()

	RequireNoError(t, callers.Wait())
	AssertEqual(t, firstSyncRequests, f.Provider.TakeRequests())
}

func TestAnotherReplicaReceivesTheFailureOfTheSharedFetch(t *testing.T) {
	f := New(t)
	blocked, release := f.Provider.BlockRequests()
	first := runAsync(func() error { return f.Syncer.EnsureStored(t.Context(), "A1") })
	<-blocked
	replica := f.NewReplica()
	second := runAsync(func() error { return replica.Syncer.Poll(t.Context(), "A1", 0) })

	release()

	assertErrorIs(t, <-first, provider.ErrNotFound)
	assertErrorIs(t, <-second, provider.ErrNotFound)
	AssertEqual(t, firstSyncRequests, f.Provider.TakeRequests())
}

func TestFetchContinuesAfterItsCallerDisconnects(t *testing.T) {
	f := New(t)
	f.Provider.SetResults("A1", firstResult)
	blocked, release := f.Provider.BlockRequests()
	ctx, disconnect := context.WithCancel(t.Context())
	first := runAsync(func() error { return f.Syncer.EnsureStored(ctx, "A1") })
	<-blocked

	disconnect()
	assertErrorIs(t, <-first, context.Canceled)
	release()

	RequireNoError(t, f.Syncer.EnsureStored(t.Context(), "A1"))
	AssertEqual(t, firstSyncRequests, f.Provider.TakeRequests())
}

func TestFetchHoldsNoPoolConnection(t *testing.T) {
	f := New(t)
	f.Provider.SetResults("A1", firstResult)
	blocked, release := f.Provider.BlockRequests()
	outcome := runAsync(func() error { return f.Syncer.Sync(t.Context(), "A1") })
	<-blocked

	WaitUntil(t, func() bool { return f.Pool.Stat().AcquiredConns() == 0 })

	release()
	RequireNoError(t, <-outcome)
}

func TestFirstSyncSucceedsWhenTheSummaryNeverAnswers(t *testing.T) {
	f := New(t)
	f.Provider.SetAthlete("A1", Athlete{Results: []provider.Result{firstResult}, VolunteerCreditCount: 25})
	f.Provider.SetInterceptor(func(ctx context.Context, request Request) error {
		if request.Page == SummaryPage {
			<-ctx.Done()
		}
		return ctx.Err()
	})

	RequireNoError(t, f.Syncer.EnsureStored(t.Context(), "A1"))

	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
	f.AssertRows("SELECT failure_count::text FROM athlete_sync_states", "1")
}

func TestFirstSyncIsUnavailableWhenTheHistoryNeverAnswers(t *testing.T) {
	f := New(t)
	f.Provider.BlockRequests()

	assertErrorIs(t, f.Syncer.EnsureStored(t.Context(), "A1"), provider.ErrUnavailable)
}
