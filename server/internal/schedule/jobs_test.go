package schedule_test

import (
	"context"
	"errors"
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/schedule"
)

// jobRecorder stands in for the catalogue and cancellation services, and records the time of each call.
type jobRecorder struct {
	fixture           *Fixture
	catalogueError    error
	catalogueRuns     []string
	cancellationsRuns []string
}

func (r *jobRecorder) newScheduler(f *Fixture) *schedule.Scheduler {
	return schedule.New(f.Pool, schedule.Jobs{
		Athletes:             f.Syncer,
		Notifications:        f.Notifications,
		RefreshCatalogue:     r.refreshCatalogue,
		RefreshCancellations: r.refreshCancellations,
	}, f.Now, Logger)
}

func (r *jobRecorder) refreshCatalogue(ctx context.Context) error {
	r.catalogueRuns = append(r.catalogueRuns, r.fixture.Now().Format("15:04"))
	if r.catalogueError != nil {
		return r.catalogueError
	}
	_, err := r.fixture.Pool.Exec(ctx, "UPDATE catalogue_state SET imported_at = now()")
	return err
}

func (r *jobRecorder) refreshCancellations(context.Context) error {
	r.cancellationsRuns = append(r.cancellationsRuns, r.fixture.Now().Format("Mon 15:04"))
	return nil
}

func newScheduler(f *Fixture) *schedule.Scheduler {
	return (&jobRecorder{fixture: f}).newScheduler(f)
}

// runTicks advances the clock by interval before each of tickCount ticks.
func runTicks(t *testing.T, f *Fixture, tickCount int, interval time.Duration, schedulers ...*schedule.Scheduler) {
	for range tickCount {
		f.AdvanceTime(interval)
		for _, scheduler := range schedulers {
			scheduler.RunTick(t.Context(), false)
		}
	}
}

func TestCancellationsRunOnOneReplicaAndMoreOftenFromFriday(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-11T17:10:00Z"))
	recorder := &jobRecorder{fixture: f}
	first, second := recorder.newScheduler(f), recorder.newScheduler(f.NewReplica())

	first.RunTick(t.Context(), true)
	runTicks(t, f, 47, 10*time.Minute, first, second)

	AssertEqual(t, []string{"Thu 17:10", "Thu 18:00", "Thu 21:00", "Fri 00:00", "Fri 00:30", "Fri 01:00"}, recorder.cancellationsRuns)
}

func TestFailedCatalogueIsRetriedWithBackoff(t *testing.T) {
	f := New(t)
	recorder := &jobRecorder{fixture: f, catalogueError: errors.New("unavailable")}
	scheduler := recorder.newScheduler(f)

	scheduler.RunTick(t.Context(), true)
	runTicks(t, f, 60, time.Minute, scheduler)

	AssertEqual(t, []string{"12:00", "12:02", "12:06", "12:14", "12:30", "13:00"}, recorder.catalogueRuns)
}

func TestCancellationsWaitForTheFirstCatalogue(t *testing.T) {
	f := New(t)
	recorder := &jobRecorder{fixture: f, catalogueError: errors.New("unavailable")}
	scheduler := recorder.newScheduler(f)
	scheduler.RunTick(t.Context(), true)

	recorder.catalogueError = nil
	runTicks(t, f, 5, time.Minute, scheduler)

	AssertEqual(t, []string{"Sat 12:02"}, recorder.cancellationsRuns)
}

func TestCancellationIsNotifiedWhenItEntersTheWindow(t *testing.T) {
	f := New(t)
	f.AddAccount("A1")
	f.Execute("UPDATE user_profiles SET home_event_id = 'bushy'")
	f.Execute("INSERT INTO cancellations VALUES ('bushy', '2026-06-21', 'Weather', now())")

	runTicks(t, f, 12, time.Hour, newScheduler(f))

	f.AssertRows("SELECT (created_at AT TIME ZONE 'Europe/London')::text FROM notifications", "2026-06-14 00:00:00")
}

func TestPruningDeletesOnlyOldStatesOfUnknownNumbers(t *testing.T) {
	f := New(t)
	f.Execute("INSERT INTO athletes (id) VALUES ('A1')")
	f.Execute("INSERT INTO athlete_sync_states (athlete_id, lease_expires_at) VALUES ('A1', '2020-01-01'), ('A2', '2020-01-01'), ('A3', now())")

	newScheduler(f).RunTick(t.Context(), true)

	f.AssertRows("SELECT athlete_id FROM athlete_sync_states ORDER BY 1", "A1", "A3")
}

func TestRunStartsWithTheCatalogueAndStopsDuringAFetch(t *testing.T) {
	f := New(t)
	f.AddAccount("A1")
	blocked, _ := f.Provider.BlockRequests()
	ctx, cancel := context.WithCancel(t.Context())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		newScheduler(f).Run(ctx)
	}()

	<-blocked
	f.AssertRows("SELECT (imported_at IS NOT NULL)::text FROM catalogue_state", "true")
	cancel()
	<-stopped

	f.AssertRows("SELECT concat_ws(' ', attempt_count, lease_token) FROM athlete_sync_states", "0")
}
