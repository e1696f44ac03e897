package catalogue_test

import (
	"errors"
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

func TestRepeatedImportKeepsTheRevision(t *testing.T) {
	f := newFixture(t)
	syncfixture.AssertEqual(t, catalogue.ImportSummary{EventCount: 3, AddedCount: 3}, f.importEvents(newEvents(3)...))
	syncfixture.AssertEqual(t, catalogue.ImportSummary{EventCount: 3}, f.importEvents(newEvents(3)...))
	f.AssertRows("SELECT revision::text FROM catalogue_state", "1")
}

func TestRenamedEventKeepsItsIDAndResults(t *testing.T) {
	f := newFixture(t)
	f.importEvents(providertest.NewEvent(1, "ludlow"))
	f.Provider.SetResults("A1", syncfixture.NewResult("ludlow", "2026-05-02", 1500))
	f.Sync("A1")

	f.importEvents(providertest.NewEvent(1, "mortimer"))
	f.Provider.SetResults("A1", syncfixture.NewResult("mortimer", "2026-05-02", 1500))
	f.Sync("A1")

	f.AssertRows("SELECT id || ' ' || short_name FROM events", "1 mortimer")
	f.AssertRows("SELECT event_id FROM results", "1")
	f.AssertRows("SELECT slug FROM event_slugs WHERE event_id = '1' ORDER BY slug", "ludlow", "mortimer")
}

func TestOmittedEventClosesAndCanReopen(t *testing.T) {
	f := newFixture(t)
	f.importEvents(newEvents(5)...)
	syncfixture.AssertEqual(t, catalogue.ImportSummary{EventCount: 4, ClosedCount: 1}, f.importEvents(newEvents(4)...))
	syncfixture.AssertEqual(t, false, f.getEvent("5").IsActive)

	f.importEvents(newEvents(5)...)
	syncfixture.AssertEqual(t, true, f.getEvent("5").IsActive)
}

func TestImportThatClosesMoreThanAFifthIsRefusedUnlessForced(t *testing.T) {
	f := newFixture(t)
	f.importEvents(newEvents(9)...)

	_, err := f.service.Import(t.Context(), newEvents(7))
	closureErr, _ := errors.AsType[*catalogue.MassClosureError](err)
	syncfixture.AssertEqual(t, &catalogue.MassClosureError{ClosedCount: 2, ActiveCount: 9}, closureErr)
	f.AssertRows("SELECT count(*)::text FROM events WHERE is_active", "9")

	_, err = f.service.ForceImport(t.Context(), newEvents(7))
	syncfixture.RequireNoError(t, err)
	f.AssertRows("SELECT count(*)::text FROM events WHERE is_active", "7")
}

func TestTimeZoneIsLookedUpOnlyWhenAnEventMoves(t *testing.T) {
	f := newFixture(t)
	events := newEvents(2)
	f.importEvents(events...)
	f.Execute("UPDATE events SET time_zone = 'Etc/GMT'")

	events[0].ShortName = "Renamed"
	events[1].Lat, events[1].Lng = 52.48, 13.41
	f.importEvents(events...)

	f.AssertRows("SELECT time_zone FROM events ORDER BY id", "Etc/GMT", "Europe/Berlin")
}

func TestRefreshIfStaleFetchesOncePerDay(t *testing.T) {
	f := newFixture(t)
	f.source.Events = newEvents(1)
	for range 3 {
		syncfixture.RequireNoError(t, f.service.RefreshIfStale(t.Context()))
		f.AdvanceTime(12 * time.Hour)
	}
	syncfixture.AssertEqual(t, []string{"catalogue", "catalogue"}, f.source.ListRequests())
}

func TestRefreshIfStaleReportsAFailureButNotAnUnsetURL(t *testing.T) {
	f := newFixture(t)
	f.source.Err = provider.ErrNotConfigured
	syncfixture.RequireNoError(t, f.service.RefreshIfStale(t.Context()))

	f.source.Err = provider.ErrRefused
	if err := f.service.RefreshIfStale(t.Context()); !errors.Is(err, provider.ErrRefused) {
		t.Errorf("expected ErrRefused, got %v", err)
	}
}
