package athletesync_test

import (
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

const (
	selectResults = "SELECT concat_ws(' ', run_date, event_id, time_seconds) FROM results ORDER BY run_date, event_id"
	selectStatus  = "SELECT concat_ws(' ', provider_status, last_synced_at AT TIME ZONE 'UTC') FROM athletes"
)

var (
	firstResult  = NewResult("bushy", "2026-06-06", 1510)
	secondResult = NewResult("bushy", "2026-06-13", 1445)
)

// newSyncedFixture stores A1 with firstResult.
func newSyncedFixture(t *testing.T) *Fixture {
	f := New(t)
	f.Provider.SetResults("A1", firstResult)
	f.Sync("A1")
	return f
}

func buildWeeklyResults(count int) []provider.Result {
	results := make([]provider.Result, count)
	for index := range results {
		results[index] = NewResult("bushy", ParseDate("2026-01-03").AddDate(0, 0, 7*index).Format(time.DateOnly), 1500)
	}
	return results
}

func TestSyncStoresTheAthlete(t *testing.T) {
	f := New(t)
	f.Provider.SetAthlete("A1", Athlete{
		AgeCategory:          "JM11-14",
		Results:              []provider.Result{newJuniorResult("2026-05-31"), firstResult, secondResult},
		VolunteerCreditCount: 7,
	})

	f.Sync("A1")

	f.AssertRows(`SELECT concat_ws(' ', first_name, last_name_initial, is_junior, home_event_id, run_count, junior_run_count, volunteer_count)
		FROM athletes`, "Alex E t bushy 2 1 7")
	f.AssertRows(selectStatus, "ok 2026-06-13 12:00:00")
}

func TestSyncReplacesTheHistory(t *testing.T) {
	testCases := map[string]struct {
		results  []provider.Result
		expected []string
	}{
		"corrected time": {[]provider.Result{NewResult("bushy", "2026-06-06", 1440)}, []string{"2026-06-06 bushy 1440"}},
		"removed result": {},
		"two results on one date": {
			[]provider.Result{NewResult("york", "2026-06-06", 1600), firstResult},
			[]string{"2026-06-06 bushy 1510", "2026-06-06 york 1600"},
		},
		"event outside the catalogue": {[]provider.Result{NewResult("gone", "2026-06-06", 4065)}, []string{"2026-06-06 closed-gone 4065"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t)
			f.Provider.SetResults("A1", testCase.results...)

			f.Sync("A1")

			f.AssertRows(selectResults, testCase.expected...)
		})
	}
}

func TestRenamedSlugKeepsOneResult(t *testing.T) {
	f := newSyncedFixture(t)
	f.Execute("INSERT INTO event_slugs (slug, event_id) VALUES ('bushypark', 'bushy')")
	f.Provider.SetResults("A1", NewResult("bushypark", "2026-06-06", 1510))

	f.Sync("A1")

	f.AssertRows(selectResults, "2026-06-06 bushy 1510")
}

func TestGenderPositionsSurviveLeavingTheSummary(t *testing.T) {
	f := New(t)
	results := buildWeeklyResults(15)
	f.Provider.SetResults("A1", results[:12]...)
	f.Sync("A1")
	f.Provider.SetResults("A1", results...)

	f.Sync("A1")

	f.AssertRows("SELECT run_date::text FROM results WHERE gender_position IS NULL ORDER BY 1", "2026-01-03", "2026-01-10")
}

func TestAgeCategoryAppliesToTheNewestResultOnly(t *testing.T) {
	f := New(t)
	f.Provider.SetAthlete("A1", Athlete{AgeCategory: "VM50-54", Results: []provider.Result{secondResult, firstResult}})

	f.Sync("A1")

	f.AssertRows("SELECT coalesce(age_category, 'null') FROM results ORDER BY run_date", "null", "VM50-54")
}

func TestTwoRolesOnOneDateAreOneVolunteerCredit(t *testing.T) {
	f := New(t)
	f.Provider.SetAthlete("A1", Athlete{VolunteerCreditCount: 99, VolunteerRoles: []provider.VolunteerRole{
		{EventSlug: "bushy", Date: ParseDate("2026-05-30"), Role: "Marshal"},
		{EventSlug: "bushy", Date: ParseDate("2026-06-06"), Role: "Marshal"},
		{EventSlug: "bushy", Date: ParseDate("2026-06-06"), Role: "Timekeeper"},
	}})

	f.Sync("A1")

	f.AssertRows("SELECT concat_ws(' ', volunteer_count, (SELECT count(*) FROM volunteer_roles)) FROM athletes", "2 3")
}

func TestFailedSummaryKeepsTheVolunteerCount(t *testing.T) {
	f := New(t)
	f.Provider.SetAthlete("A1", Athlete{VolunteerCreditCount: 25})
	f.Sync("A1")
	f.Provider.FailPages(provider.ErrRefused, SummaryPage)

	f.Sync("A1")

	f.AssertRows("SELECT volunteer_count::text FROM athletes", "25")
}
