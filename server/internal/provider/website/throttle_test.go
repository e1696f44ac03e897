package website_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

const nextSlotDelayQuery = "SELECT next_request_at - now() FROM provider_rate_limit"

func TestRefusalPausesOnlyThatSourceOnEveryReplica(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusForbidden, ""))
	f.assertHistoryError(f.newReplica(0), provider.ErrRefused)
	for index, err := range fetchEverySource(t, f.newReplica(0)) {
		if !errors.Is(err, provider.ErrRefused) {
			t.Errorf("call %d: expected ErrRefused, got %v", index, err)
		}
	}
	syncfixture.AssertEqual(t, []string{"/parkrunner/123/all/", "/events.json", "/cancellations"}, f.listRequestPaths())
}

func TestRequestsResumeAfterAPause(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	f.execute("INSERT INTO provider_pauses VALUES ('pages', now() - interval '1 second', true)")
	f.assertHistoryError(f.newReplica(0), nil)
}

func TestPauseFollowsRetryAfter(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode    int
		retryAfter    string
		expectedPause time.Duration
		expectedError error
	}{
		"absent":    {http.StatusTooManyRequests, "", 15 * time.Minute, provider.ErrRefused},
		"malformed": {http.StatusTooManyRequests, "-1", 15 * time.Minute, provider.ErrRefused},
		"seconds":   {http.StatusTooManyRequests, "7200", 2 * time.Hour, provider.ErrRefused},
		"date":      {http.StatusForbidden, time.Now().UTC().Add(3 * time.Hour).Format(http.TimeFormat), 3 * time.Hour, provider.ErrRefused},
		"excessive": {http.StatusForbidden, "999999999", 7 * 24 * time.Hour, provider.ErrRefused},
		"outage":    {http.StatusServiceUnavailable, "3600", time.Hour, provider.ErrUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, newResponder(testCase.statusCode, "", "Retry-After", testCase.retryAfter))
			f.assertHistoryError(f.newReplica(0), testCase.expectedError)
			f.assertHistoryError(f.newReplica(0), testCase.expectedError)
			syncfixture.AssertEqual(t, 1, len(f.listRequestPaths()))
			pause := f.queryDuration("SELECT paused_until - now() FROM provider_pauses")
			syncfixture.AssertEqual(t, testCase.expectedPause, pause.Round(15*time.Minute))
		})
	}
}

func TestOutageWithoutRetryAfterDoesNotPause(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusBadGateway, ""))
	f.assertHistoryError(f.newReplica(0), provider.ErrUnavailable)
	f.assertHistoryError(f.newReplica(0), provider.ErrUnavailable)
	syncfixture.AssertEqual(t, 2, len(f.listRequestPaths()))
}

func TestOneOfManyConcurrentReplicasGetsTheSlot(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	var replicas sync.WaitGroup
	for range 8 {
		replicas.Go(func() { _, _ = f.newReplica(time.Hour).FetchHistory(t.Context(), athlete.ID) })
	}
	replicas.Wait()
	syncfixture.AssertEqual(t, 1, len(f.listRequestPaths()))
	syncfixture.AssertEqual(t, time.Hour, f.queryDuration(nextSlotDelayQuery).Round(time.Hour))
}

func TestRequestsOfBothPrioritiesKeepTheInterval(t *testing.T) {
	const interval, requestCount = 50 * time.Millisecond, 6
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	contexts := []context.Context{t.Context(), provider.WithBackgroundPriority(t.Context())}
	startedAt := time.Now()
	var replicas sync.WaitGroup
	for index := range requestCount {
		replicas.Go(func() {
			if _, err := f.newReplica(interval).FetchHistory(contexts[index%2], athlete.ID); err != nil {
				t.Error(err)
			}
		})
	}
	replicas.Wait()
	if elapsed := time.Since(startedAt); elapsed < (requestCount-1)*interval {
		t.Errorf("%d requests at an interval of %s took only %s", requestCount, interval, elapsed)
	}
}

func TestInteractiveRequestFailsAtOnceWhenItsSlotIsPastTheDeadline(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	f.execute("UPDATE provider_rate_limit SET next_request_at = now() + interval '29 seconds'")
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Second)
	defer cancel()
	if _, err := f.newReplica(time.Hour).FetchHistory(ctx, athlete.ID); !errors.Is(err, provider.ErrUnavailable) {
		t.Errorf("expected ErrUnavailable, got %v", err)
	}
	syncfixture.AssertEqual(t, 0, f.queryDuration(nextSlotDelayQuery).Round(time.Hour))
}

func TestInteractiveRequestOvertakesAWaitingBackgroundRequest(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	f.execute("UPDATE provider_rate_limit SET next_request_at = now() + interval '25 seconds'")
	client := f.newReplica(time.Hour)
	ctx, cancel := context.WithCancel(t.Context())
	var requests sync.WaitGroup
	defer requests.Wait()
	defer cancel()
	queryCount := f.pool.Stat().AcquireCount()
	requests.Go(func() { _, _ = client.FetchSummary(provider.WithBackgroundPriority(ctx), athlete.ID) })
	// The background request is waiting once it has read the pause and the next slot.
	syncfixture.WaitUntil(t, func() bool {
		statistics := f.pool.Stat()
		return statistics.AcquireCount() >= queryCount+2 && statistics.AcquiredConns() == 0
	})
	syncfixture.AssertEqual(t, 0, f.queryDuration(nextSlotDelayQuery).Round(time.Hour))

	requests.Go(func() { _, _ = client.FetchHistory(ctx, athlete.ID) })
	syncfixture.WaitUntil(t, func() bool { return f.queryDuration(nextSlotDelayQuery).Round(time.Hour) == time.Hour })
}
