package athletesync_test

import (
	"slices"
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

var (
	summaryRequest = Request{Page: SummaryPage, AthleteID: "A1", IsBackground: true}
	historyRequest = Request{Page: HistoryPage, AthleteID: "A1", IsBackground: true}
)

func TestPollOfUnchangedAthleteRequestsOnlyTheSummary(t *testing.T) {
	f := newSyncedFixture(t)
	f.Provider.SetAthlete("A1", Athlete{Results: []provider.Result{firstResult}, VolunteerCreditCount: 1})
	f.AdvanceTime(time.Hour)

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 1))

	AssertEqual(t, []Request{summaryRequest}, f.Provider.TakeRequests())
	f.AssertRows(selectStatus, "ok 2026-06-13 13:00:00")
	f.AssertRows("SELECT volunteer_count::text FROM athletes", "1")
}

func TestPollRequestsTheHistoryWhenTheSummaryDiffers(t *testing.T) {
	otherPosition, otherGenderPosition := firstResult, firstResult
	otherPosition.Position++
	otherGenderPosition.GenderPosition = new(1)
	for name, results := range map[string][]provider.Result{
		"new result":                {firstResult, secondResult},
		"removed result":            {},
		"corrected time":            {NewResult("bushy", "2026-06-06", 1440)},
		"corrected event":           {NewResult("york", "2026-06-06", 1510)},
		"corrected position":        {otherPosition},
		"corrected gender position": {otherGenderPosition},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSyncedFixture(t)
			f.Provider.SetResults("A1", results...)

			RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 1))
			RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 2))

			AssertEqual(t, []Request{summaryRequest, historyRequest, summaryRequest}, f.Provider.TakeRequests())
		})
	}
}

func TestPollOnTheNextDayFindsACorrectionThatTheSummaryOmits(t *testing.T) {
	f := New(t)
	results := buildWeeklyResults(12)
	f.Provider.SetResults("A1", results...)
	f.Sync("A1")
	corrected := slices.Clone(results)
	corrected[0].TimeSeconds = 1320
	f.Provider.SetResults("A1", corrected...)
	f.AdvanceTime(24 * time.Hour)

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 1))

	f.AssertRows(selectResults+" LIMIT 1", "2026-01-03 bushy 1320")
}

func TestPollStoresResultsDespiteAnUnrecognisedSummary(t *testing.T) {
	f := newSyncedFixture(t)
	f.Provider.SetResults("A1", secondResult)
	f.Provider.FailPages(provider.ErrUnrecognised, SummaryPage)

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 1))

	f.AssertRows(selectResults, "2026-06-13 bushy 1445")
}

func TestPollMakesNoRequestAfterANewerAttempt(t *testing.T) {
	f := newSyncedFixture(t)

	RequireNoError(t, f.Syncer.Poll(t.Context(), "A1", 0))

	AssertEqual(t, nil, f.Provider.TakeRequests())
}

func TestRefreshIfStaleChecksOnceInTheBackground(t *testing.T) {
	f := newSyncedFixture(t)
	lastSyncedAt := f.Now()
	f.AdvanceTime(61 * time.Minute)
	blocked, release := f.Provider.BlockRequests()

	f.Syncer.RefreshIfStale("A1", &lastSyncedAt)
	<-blocked
	f.Syncer.RefreshIfStale("A1", &lastSyncedAt)
	release()

	WaitUntil(t, func() bool { return f.QueryRows(selectStatus)[0] == "ok 2026-06-13 13:01:00" })
	AssertEqual(t, []Request{summaryRequest}, f.Provider.TakeRequests())
}

func TestRefreshMakesNoRequest(t *testing.T) {
	t.Run("for results that are an hour old", func(t *testing.T) {
		f := newSyncedFixture(t)
		f.AdvanceTime(time.Hour)

		f.Syncer.RefreshAthlete("A1")

		AssertEqual(t, nil, f.Provider.TakeRequests())
	})
	t.Run("just after a failure", func(t *testing.T) {
		f := newSyncedFixture(t)
		f.AdvanceTime(2 * time.Hour)
		f.Provider.FailPages(provider.ErrRefused, SummaryPage)
		f.Syncer.RefreshAthlete("A1")
		AssertEqual(t, []Request{summaryRequest}, f.Provider.TakeRequests())

		f.Syncer.RefreshAthlete("A1")

		AssertEqual(t, nil, f.Provider.TakeRequests())
	})
}
