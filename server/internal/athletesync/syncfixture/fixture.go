// Package syncfixture runs athlete syncs in tests: on a database of their own, with a fake provider and clock.
package syncfixture

import (
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/notification"
	"saturdayfive/server/internal/testdb"
)

const waitTimeout = time.Minute

// Logger discards its records.
var Logger = slog.New(slog.DiscardHandler)

// Fixture is one replica. Its clock starts on Saturday 2026-06-13 at 12:00 UTC, and its database has the
// events "bushy" (Bushy Park) and "york" (York), whose ids equal their slugs.
type Fixture struct {
	Pool          *pgxpool.Pool
	Provider      *Provider
	Syncer        *athletesync.Service
	Notifications *notification.Service

	t           *testing.T
	unixSeconds *atomic.Int64
}

// New returns a Fixture on a new database, and marks t as parallel.
func New(t *testing.T) *Fixture {
	t.Helper()
	t.Parallel()
	f := Open(t, testdb.NewURL(t))
	f.AddEvent("bushy", "Bushy Park", "Europe/London", "09:00")
	f.AddEvent("york", "York", "Europe/London", "09:00")
	return f
}

// Open returns a Fixture on an existing database.
func Open(t *testing.T, databaseURL string) *Fixture {
	t.Helper()
	f := &Fixture{t: t, Provider: NewProvider(), unixSeconds: &atomic.Int64{}}
	f.SetTime(ParseTime("2026-06-13T12:00:00Z"))
	f.startServices(databaseURL)
	return f
}

// NewReplica returns a Fixture that shares the database, provider and clock of f.
func (f *Fixture) NewReplica() *Fixture {
	replica := *f
	replica.startServices(f.Pool.Config().ConnString())
	return &replica
}

func (f *Fixture) startServices(databaseURL string) {
	f.Pool = testdb.Open(f.t, databaseURL)
	f.Notifications = notification.New(f.Pool, cancellation.NewService(f.Pool, f.Provider, f.Now, Logger), f.Now)
	f.Syncer = athletesync.New(f.Pool, f.Provider, f.Notifications, f.Now, Logger)
	f.t.Cleanup(f.Syncer.Close)
}

// Now reads the fake clock.
func (f *Fixture) Now() time.Time { return time.Unix(f.unixSeconds.Load(), 0).UTC() }

// SetTime sets the fake clock.
func (f *Fixture) SetTime(now time.Time) { f.unixSeconds.Store(now.Unix()) }

// AdvanceTime moves the fake clock forward.
func (f *Fixture) AdvanceTime(duration time.Duration) { f.SetTime(f.Now().Add(duration)) }

// Execute runs statement, and ends the test when it fails.
func (f *Fixture) Execute(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.Pool.Exec(f.t.Context(), statement, arguments...)
	RequireNoError(f.t, err)
}

// AssertRows compares the rows of query, which must have one column of type text, with expected.
func (f *Fixture) AssertRows(query string, expected ...string) {
	f.t.Helper()
	AssertEqual(f.t, expected, f.QueryRows(query))
}

// QueryRows returns the rows of query, which must have one column of type text.
func (f *Fixture) QueryRows(query string) []string {
	f.t.Helper()
	rows, _ := f.Pool.Query(f.t.Context(), query)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	RequireNoError(f.t, err)
	return values
}

// AddEvent stores an active event whose id is slug. An empty startTime is unknown.
func (f *Fixture) AddEvent(slug, shortName, timeZone, startTime string) {
	f.t.Helper()
	f.Execute(`INSERT INTO events (id, slug, name, short_name, time_zone, start_time, is_junior, is_active)
		VALUES ($1, $1, $2, $2, $3, nullif($4, ''), $1 LIKE '%-juniors', true)`, slug, shortName, timeZone, startTime)
	f.Execute("INSERT INTO event_slugs (slug, event_id) VALUES ($1, $1)", slug)
}

// AddAccount stores an account that links athleteID and has both notification toggles on.
func (f *Fixture) AddAccount(athleteID string) uuid.UUID {
	f.t.Helper()
	userID := uuid.New()
	f.addUnverifiedAthlete(athleteID)
	f.Execute(`INSERT INTO user_profiles (user_id, linked_athlete_id, notify_results, notify_cancellations, created_at)
		VALUES ($1, $2, true, true, now())`, userID, athleteID)
	return userID
}

// AddFollow makes userID follow athleteID.
func (f *Fixture) AddFollow(userID uuid.UUID, athleteID string) {
	f.t.Helper()
	f.addUnverifiedAthlete(athleteID)
	f.Execute("INSERT INTO follows (user_id, athlete_id, added_at) VALUES ($1, $2, now())", userID, athleteID)
}

func (f *Fixture) addUnverifiedAthlete(athleteID string) {
	f.Execute("INSERT INTO athletes (id) VALUES ($1) ON CONFLICT DO NOTHING", athleteID)
}

// Sync fetches and stores both pages of athleteID, then discards the provider's request log.
func (f *Fixture) Sync(athleteID string) {
	f.t.Helper()
	RequireNoError(f.t, f.Syncer.Sync(f.t.Context(), athleteID))
	f.Provider.TakeRequests()
}

// RequireNoError ends the test when err is not nil.
func RequireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// AssertEqual treats nil and empty slices as equal.
func AssertEqual[T any](t testing.TB, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

// WaitUntil polls isMet, and ends the test when it stays false for a minute.
func WaitUntil(t testing.TB, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("condition not met within %s", waitTimeout)
		}
	}
}
