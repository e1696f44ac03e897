package athletesync_test

import (
	"context"
	"os"
	"os/exec"
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/testdb"
)

const subprocessDatabaseVariable = "SYNC_SUBPROCESS_DATABASE_URL"

func TestProviderFailureChangesOnlyTheStatus(t *testing.T) {
	for cause, expectedStatus := range map[error]string{
		provider.ErrRefused:      "refused",
		provider.ErrUnavailable:  "unavailable",
		provider.ErrUnrecognised: "unavailable",
		provider.ErrNotFound:     "unavailable",
		context.DeadlineExceeded: "unavailable",
	} {
		t.Run(cause.Error(), func(t *testing.T) {
			f := newSyncedFixture(t)
			f.Provider.SetAthlete("A1", Athlete{Results: []provider.Result{secondResult}, VolunteerCreditCount: 3})
			f.Provider.FailPages(cause, HistoryPage)
			f.AdvanceTime(time.Hour)

			assertErrorIs(t, f.Syncer.Poll(t.Context(), "A1", 1), cause)

			f.AssertRows(selectResults, "2026-06-06 bushy 1510")
			f.AssertRows("SELECT volunteer_count::text FROM athletes", "0")
			f.AssertRows(selectStatus, expectedStatus+" 2026-06-13 12:00:00")
		})
	}
}

func TestSuccessClearsTheFailureStatus(t *testing.T) {
	f := newSyncedFixture(t)
	f.Provider.FailPages(provider.ErrRefused, SummaryPage)
	assertErrorIs(t, f.Syncer.Poll(t.Context(), "A1", 1), provider.ErrRefused)
	f.Provider.SetInterceptor(nil)

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 2))

	f.AssertRows(selectStatus, "ok 2026-06-13 12:00:00")
}

func TestRejectedRowRollsBackTheWholeHistory(t *testing.T) {
	f := newSyncedFixture(t)
	invalid := secondResult
	invalid.ActivityType = "cycle"
	f.Provider.SetResults("A1", invalid)

	if err := f.Syncer.Sync(t.Context(), "A1"); err == nil {
		t.Fatal("Sync accepted an invalid activity type")
	}

	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
	f.AssertRows(selectStatus, "unavailable 2026-06-13 12:00:00")
}

func TestSlowFetchKeepsItsLease(t *testing.T) {
	f := newSyncedFixture(t)
	blocked, release := f.Provider.BlockRequests()
	outcome := runAsync(func() error { return f.Syncer.Sync(t.Context(), "A1") })
	<-blocked

	f.Execute("UPDATE athlete_sync_states SET lease_expires_at = '-infinity'")

	WaitUntil(t, func() bool {
		return len(f.QueryRows("SELECT '' FROM athlete_sync_states WHERE lease_expires_at > now()")) == 1
	})
	release()
	RequireNoError(t, <-outcome)
}

func TestFetchThatLostItsLeaseStoresNothing(t *testing.T) {
	f := newSyncedFixture(t)
	f.Provider.SetResults("A1")
	blocked, release := f.Provider.BlockRequests()
	outcome := runAsync(func() error { return f.Syncer.Sync(t.Context(), "A1") })
	<-blocked

	f.Execute("UPDATE athlete_sync_states SET lease_token = gen_random_uuid()")
	release()

	if err := <-outcome; err == nil {
		t.Error("Sync succeeded without its lease")
	}
	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
}

// blockNotifications stops a sync at the end of its transaction, after it has replaced the results.
func blockNotifications(t *testing.T, f *Fixture) (waitUntilBlocked, release func()) {
	tx, err := f.NewReplica().Pool.Begin(t.Context())
	RequireNoError(t, err)
	release = func() { _ = tx.Rollback(context.WithoutCancel(t.Context())) }
	t.Cleanup(release)
	_, err = tx.Exec(t.Context(), "LOCK notifications")
	RequireNoError(t, err)
	return func() {
		WaitUntil(t, func() bool {
			return len(f.QueryRows("SELECT '' FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'")) > 0
		})
	}, release
}

// assertSyncResumes checks that an interrupted sync of secondResult stored nothing and is still due.
func assertSyncResumes(t *testing.T, f *Fixture) {
	t.Helper()
	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
	f.AssertRows(selectStatus, "ok 2026-06-13 12:00:00")

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 1))

	f.AssertRows(selectResults, "2026-06-06 bushy 1510", "2026-06-13 bushy 1445")
	f.AssertRows("SELECT event_date::text FROM notifications", "2026-06-13")
}

func TestDroppedConnectionDuringASyncLosesNothing(t *testing.T) {
	f := newSyncedFixture(t)
	f.AddAccount("A1")
	f.Provider.SetResults("A1", firstResult, secondResult)
	waitUntilBlocked, _ := blockNotifications(t, f)
	outcome := runAsync(func() error { return f.Syncer.Sync(t.Context(), "A1") })
	waitUntilBlocked()

	// The sync's connection goes first; otherwise it could commit as soon as the lock's connection ends.
	f.Execute("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'")
	if err := <-outcome; err == nil {
		t.Fatal("Sync succeeded on a terminated connection")
	}
	testdb.TerminateConnections(t, f.Pool)
	f.Pool.Reset()

	assertSyncResumes(t, f)
}

func TestProcessKilledDuringASyncLosesNothing(t *testing.T) {
	if databaseURL := os.Getenv(subprocessDatabaseVariable); databaseURL != "" {
		f := Open(t, databaseURL)
		f.Provider.SetResults("A1", firstResult, secondResult)
		f.Sync("A1")
		return
	}
	f := newSyncedFixture(t)
	f.AddAccount("A1")
	f.Provider.SetResults("A1", firstResult, secondResult)
	waitUntilBlocked, release := blockNotifications(t, f)
	subprocess := exec.CommandContext(t.Context(), os.Args[0], "-test.run=^"+t.Name()+"$")
	subprocess.Env = append(os.Environ(), subprocessDatabaseVariable+"="+f.Pool.Config().ConnString())
	RequireNoError(t, subprocess.Start())
	waitUntilBlocked()

	RequireNoError(t, subprocess.Process.Kill())
	_ = subprocess.Wait()
	release()

	assertSyncResumes(t, f)
}
