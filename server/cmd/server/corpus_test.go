package main

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider/parser"
)

// The date of the saved cancellations table for which expected.json has a count.
const countedCancellationDate = "2027-01-02"

// TestCorpus shares one database among its subtests, because the catalogue takes seconds to import.
func TestCorpus(t *testing.T) {
	c := newCorpus(t)
	var expectedByFile map[string]json.RawMessage
	syncfixture.RequireNoError(t, json.Unmarshal(c.readFile(t, "expected.json"), &expectedByFile))
	cancelledDate := time.Now().UTC().Truncate(24*time.Hour).AddDate(0, 0, 3)
	c.pages.Store("/events.json", c.readFile(t, "events.json"))
	c.pages.Store("/cancellations", shiftDates(c.readFile(t, "cancellations.html"), cancelledDate.Sub(syncfixture.ParseDate(countedCancellationDate))))
	c.startServer(t)
	syncfixture.WaitUntil(t, func() bool { return c.QueryRows("SELECT provider_status FROM cancellation_state")[0] == "ok" })

	// The athlete subtests sign in, which the later ones rely on.
	for name, expected := range expectedByFile {
		if strings.HasPrefix(name, "athletes/") {
			t.Run(name, func(t *testing.T) { c.checkAthletePage(t, name, expected) })
		}
	}
	t.Run("events.json", func(t *testing.T) { c.checkEvents(t, expectedByFile["events.json"]) })
	t.Run("cancellations.html", func(t *testing.T) { c.checkCancellations(t, expectedByFile["cancellations.html"], cancelledDate) })
	t.Run("courses", c.checkCoursePages)
	t.Run("errors", c.checkFailures)
}

// shiftDates moves every YYYY-MM-DD date in page, so that the saved table lies in the server's window.
func shiftDates(page []byte, offset time.Duration) []byte {
	return regexp.MustCompile(`\b20\d\d-\d\d-\d\d\b`).ReplaceAllFunc(page, func(date []byte) []byte {
		return []byte(syncfixture.ParseDate(string(date)).Add(offset).Format(time.DateOnly))
	})
}

func assertMatchesJSON[T any](t *testing.T, expectedJSON json.RawMessage, actual T) {
	t.Helper()
	var expected T
	decoder := json.NewDecoder(strings.NewReader(string(expectedJSON)))
	decoder.DisallowUnknownFields()
	syncfixture.RequireNoError(t, decoder.Decode(&expected))
	syncfixture.AssertEqual(t, expected, actual)
}

func (c *corpus) checkEvents(t *testing.T, expected json.RawMessage) {
	const maxCompressedSize = 150_000
	events := readAPI[api.EventList](t, c, "/events").Events
	juniorCount := 0
	for _, event := range events {
		if _, err := time.LoadLocation(event.TimeZone); err != nil || !strings.Contains(event.TimeZone, "/") || event.Country == "" {
			t.Errorf("event %s has time zone %q and country %q", event.ID, event.TimeZone, event.Country)
		}
		if event.IsJunior {
			juniorCount++
		}
	}
	assertMatchesJSON(t, expected, map[string]int{"eventCount": len(events), "juniorEventCount": juniorCount})

	_, compressed := c.sendRequest(t, http.MethodGet, "/events", "", http.Header{"Accept-Encoding": {"gzip"}})
	if len(compressed) >= maxCompressedSize {
		t.Errorf("the gzipped catalogue has %d bytes, expected under %d", len(compressed), maxCompressedSize)
	}
}

func (c *corpus) checkCancellations(t *testing.T, expected json.RawMessage, cancelledDate time.Time) {
	rows, err := parser.ParseCancellations(c.readFile(t, "cancellations.html"))
	syncfixture.RequireNoError(t, err)
	pairs := map[string]bool{}
	for _, row := range rows {
		pairs[row.Date.Format(time.DateOnly)+row.EventName] = true
	}
	storedCount, err := strconv.Atoi(c.QueryRows("SELECT count(*)::text FROM cancellations")[0])
	syncfixture.RequireNoError(t, err)
	listedCount := 0
	for _, cancellation := range readAPI[api.CancellationList](t, c, "/cancellations").Cancellations {
		if cancellation.Date == cancelledDate.Format(time.DateOnly) {
			listedCount++
		}
	}
	assertMatchesJSON(t, expected, map[string]int{
		"rowCount":                                     len(rows),
		"distinctEventDatePairs":                       len(pairs),
		"rowCountMatchingCatalogue":                    storedCount,
		"matchingRowCountOn" + countedCancellationDate: listedCount,
	})
}

func (c *corpus) checkCoursePages(t *testing.T) {
	for slug, expectedPattern := range map[string]string{
		"york":           `^1\.5 laps .* Finish pin$`,
		"uppsala":        `^Detta är .*\n\nSamling .*\n\nVarvbana .* till mål\.$`,
		"futakotamagawa": `^芝生の.*戻ります。$`,
	} {
		c.pages.Store("/"+slug+"/course/", c.readFile(t, "courses/"+slug+".html"))
		eventID := c.QueryRows("SELECT id FROM events WHERE slug = '" + slug + "'")[0]
		var note *string
		syncfixture.WaitUntil(t, func() bool {
			note = readAPI[api.EventDetail](t, c, "/events/"+eventID).CourseNote
			return note != nil
		})
		if !regexp.MustCompile(expectedPattern).MatchString(*note) {
			t.Errorf("the course note of %s does not match %s: %q", slug, expectedPattern, *note)
		}
	}
}
