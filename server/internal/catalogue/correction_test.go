package catalogue_test

import (
	"math"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider/providertest"
)

const describeEventsQuery = "SELECT concat_ws(', ', short_name, country, time_zone, start_time) FROM events"

func TestCorrectionsAccumulateAndSurviveAnImport(t *testing.T) {
	f := newFixture(t)
	event := providertest.NewEvent(1, "york")
	f.importEvents(event)
	f.correctEvent("york", catalogue.Correction{Country: new("England")})
	f.correctEvent("1", catalogue.Correction{StartTime: new("09:15")})
	f.AssertRows(describeEventsQuery, "york, England, Europe/London, 09:15")

	event.ShortName = "York Racecourse"
	f.importEvents(event)
	f.AssertRows(describeEventsQuery, "York Racecourse, England, Europe/London, 09:15")
}

func TestCorrectedCoordinatesDecideTheTimeZone(t *testing.T) {
	f := newFixture(t)
	f.importEvents(providertest.NewEvent(1, "york"))
	f.correctEvent("york", catalogue.Correction{Lat: new(53.28), Lng: new(-6.27)})

	syncfixture.AssertEqual(t, catalogue.ImportSummary{EventCount: 1}, f.importEvents(providertest.NewEvent(1, "york")))
	f.AssertRows(describeEventsQuery, "york, United Kingdom, Europe/Dublin, 09:30")
}

func TestCorrectionOfAClosedEventFollowsItIntoTheCatalogue(t *testing.T) {
	f := newFixture(t)
	f.Provider.SetResults("A1", syncfixture.NewResult("york", "2026-05-02", 1500))
	f.Sync("A1")
	f.correctEvent("york", catalogue.Correction{Country: new("England")})
	f.AssertRows(describeEventsQuery, "york, England")

	for range 2 {
		f.importEvents(providertest.NewEvent(1, "york"))
		f.AssertRows(describeEventsQuery, "york, England, Europe/London, 09:00")
	}
}

func TestClearedCorrectionEndsAtTheNextImport(t *testing.T) {
	f := newFixture(t)
	f.importEvents(providertest.NewEvent(1, "york"))
	f.correctEvent("york", catalogue.Correction{Country: new("England")})
	syncfixture.RequireNoError(t, f.service.ClearCorrections(t.Context(), "york"))

	f.importEvents(providertest.NewEvent(1, "york"))
	syncfixture.AssertEqual(t, "United Kingdom", f.getEvent("1").Country)
}

func TestInvalidCorrectionNamesTheCause(t *testing.T) {
	f := newFixture(t)
	for expected, correction := range map[string]catalogue.Correction{
		"at least one field": {},
		"must not be blank":  {ShortName: new(" ")},
		"set together":       {Lat: new(51.0)},
		"got 91 and 0":       {Lat: new(91.0), Lng: new(0.0)},
		"got 0 and NaN":      {Lat: new(0.0), Lng: new(math.NaN())},
		"must be HH:MM":      {StartTime: new("9am")},
		"no event has":       {Country: new("England")},
	} {
		if _, err := f.service.Correct(t.Context(), "york", correction); err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("expected an error with %q, got %v", expected, err)
		}
	}
}
