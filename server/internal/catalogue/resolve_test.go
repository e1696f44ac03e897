package catalogue_test

import (
	"testing"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

// resolveImportedEvent returns the id of the event "york" when the page of a new account calls it shortName.
func (f *fixture) resolveImportedEvent(shortName string) (id string) {
	const slug = "york"
	f.t.Helper()
	uploaderID := f.AddAccount("A9")
	syncfixture.RequireNoError(f.t, pgx.BeginFunc(f.t.Context(), f.Pool, func(tx pgx.Tx) error {
		ids, err := catalogue.ResolveImportedEvents(f.t.Context(), tx, uploaderID, []provider.Result{{EventSlug: slug, EventShortName: shortName}})
		id = ids[slug]
		return err
	}))
	return id
}

func TestUnknownSlugBecomesAClosedEventWithoutCoordinates(t *testing.T) {
	f := newFixture(t)
	result := syncfixture.NewResult("boulogne", "2019-05-04", 1500)
	result.EventShortName, result.EventHost = "Bois de Boulogne", "www.example.fr"
	f.Provider.SetResults("A1", result)
	f.Sync("A1")

	f.AssertRows("SELECT event_id FROM results", "closed-boulogne")
	f.AssertRows("SELECT concat_ws(', ', short_name, country, is_active, lat) FROM events", "Bois de Boulogne, France, f")
}

func TestClosedEventIsMergedWhenItsSlugEntersTheCatalogue(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetAthlete("A1", syncfixture.Athlete{
		Results:        []provider.Result{syncfixture.NewResult("york", "2026-05-02", 1500)},
		VolunteerRoles: []provider.VolunteerRole{{EventSlug: "york", Date: syncfixture.ParseDate("2026-05-09"), Role: "Marshal"}},
	})
	f.Sync("A1")
	f.AddAccount("A1")
	f.Execute("UPDATE user_profiles SET home_event_id = 'closed-york'")

	f.importEvents(providertest.NewEvent(7, "york"))

	f.AssertRows("SELECT id FROM events", "7")
	f.AssertRows(`SELECT event_id FROM results UNION ALL SELECT event_id FROM volunteer_roles
		UNION ALL SELECT home_event_id FROM athletes UNION ALL SELECT home_event_id FROM user_profiles`, "7", "7", "7", "7")
}

func TestSlugRenamedBeforeTheCatalogueMergesWithoutDuplicates(t *testing.T) {
	f := newFixture(t)
	f.importEvents(providertest.NewEvent(1, "ludlow"))
	f.Provider.SetResults("A1",
		syncfixture.NewResult("ludlow", "2026-05-02", 1500),
		syncfixture.NewResult("mortimer", "2026-05-02", 1500),
		syncfixture.NewResult("mortimer", "2026-05-09", 1490))
	f.Sync("A1")

	f.importEvents(providertest.NewEvent(1, "mortimer"))

	f.AssertRows("SELECT id FROM events", "1")
	f.AssertRows("SELECT run_date || ' ' || event_id FROM results ORDER BY run_date", "2026-05-02 1", "2026-05-09 1")
}

func TestUploadedPageCannotRenameACatalogueEvent(t *testing.T) {
	f := newFixture(t)
	f.importEvents(providertest.NewEvent(7, "york"))
	syncfixture.AssertEqual(t, "7", f.resolveImportedEvent("Private text"))
	syncfixture.AssertEqual(t, "york", f.getEvent("7").ShortName)
}

func TestUploadedEventNameDoesNotReachAnotherUpload(t *testing.T) {
	f := newFixture(t)
	f.resolveImportedEvent("Private text")
	syncfixture.AssertEqual(t, "York", f.getEvent(f.resolveImportedEvent("York")).ShortName)
}

func TestFetchedEventReplacesAnUploadedOne(t *testing.T) {
	f := newFixture(t)
	f.AddAccount("A2")
	f.Execute("UPDATE user_profiles SET home_event_id = $1", f.resolveImportedEvent("Private text"))

	f.Provider.SetResults("A1", syncfixture.NewResult("york", "2026-05-02", 1500))
	f.Sync("A1")

	f.AssertRows("SELECT short_name FROM events", "york")
	f.AssertRows("SELECT DISTINCT home_event_id FROM user_profiles", "closed-york")
}
