package main

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/testdb"
)

func openCommandDatabase(t *testing.T) *syncfixture.Fixture {
	t.Helper()
	databaseURL := testdb.NewURL(t)
	t.Setenv("DATABASE_URL", databaseURL)
	return syncfixture.Open(t, databaseURL)
}

func writeCatalogueFile(t *testing.T, eventCount int) (path string) {
	t.Helper()
	features := make([]string, eventCount)
	for index := range features {
		features[index] = fmt.Sprintf(`{"id": %d, "geometry": {"coordinates": [-0.3, 51.4]},
			"properties": {"eventname": "park%[1]d", "EventLongName": "Park %[1]d"}}`, index+1)
	}
	path = filepath.Join(t.TempDir(), "events.json")
	syncfixture.RequireNoError(t, os.WriteFile(path, []byte(`{"events": {"features": [`+strings.Join(features, ",")+`]}}`), 0o600))
	return path
}

// assertCommandReports checks that the command's output, or "error: " and its error, contains expected.
func assertCommandReports(t *testing.T, expected string, args ...string) {
	t.Helper()
	var output strings.Builder
	if err := runCommand(t.Context(), args, &output); err != nil {
		fmt.Fprint(&output, "error: ", err)
	}
	if !strings.Contains(output.String(), expected) {
		t.Errorf("%q: expected %q in %q", args, expected, output.String())
	}
}

func TestImportEventsRefusesAMassClosureUntilForced(t *testing.T) {
	openCommandDatabase(t)
	assertCommandReports(t, "Imported 4 events: 4 added, 0 updated, 0 closed.", "import-events", writeCatalogueFile(t, 4))
	assertCommandReports(t, "error: import catalogue: it would close 3 of 4 active events", "import-events", writeCatalogueFile(t, 1))
	assertCommandReports(t, "0 updated, 3 closed.", "import-events", writeCatalogueFile(t, 1), "-force")
}

func TestCorrectEventStoresAndClearsEveryOption(t *testing.T) {
	fixture := openCommandDatabase(t)
	assertCommandReports(t, "Imported", "import-events", writeCatalogueFile(t, 1))

	assertCommandReports(t, "Corrected event 1: Marlay, Ireland.", "correct-event", "park1", "-name", "Marlay parkrun",
		"-short-name", "Marlay", "-country", "Ireland", "-location", "Dublin", "-start-time", "10:00", "-lat", "53.28", "-lng", "-6.27")
	fixture.AssertRows("SELECT concat_ws('|', name, location, start_time, lat, lng, time_zone) FROM events",
		"Marlay parkrun|Dublin|10:00|53.28|-6.27|Europe/Dublin")

	assertCommandReports(t, "Deleted the corrections.", "correct-event", "-clear", "1")
	fixture.AssertRows("SELECT event_id FROM event_corrections")
}

func TestCatalogueCommandsNameTheCauseOfBadArguments(t *testing.T) {
	assertCommandReports(t, "error: expected exactly one FILE\nUsage: server import-events FILE", "import-events")
	assertCommandReports(t, "no such file", "import-events", filepath.Join(t.TempDir(), "absent.json"))
	assertCommandReports(t, "catalogue has no events", "import-events", writeCatalogueFile(t, 0))
	assertCommandReports(t, "error: expected exactly one ID_OR_SLUG", "correct-event", "york", "England")
	assertCommandReports(t, `error: invalid value "north" for flag -lat`, "correct-event", "york", "-lat", "north")
	assertCommandReports(t, "error: -clear cannot be combined", "correct-event", "york", "-clear", "-country", "England")
}
