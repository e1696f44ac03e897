package schedule_test

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

var lastWeekResult = NewResult("bushy", "2026-06-06", 1500)

// linkAthletes stores and links A1 to A<count>, whose home event is in London.
func linkAthletes(f *Fixture, count int) {
	for number := 1; number <= count; number++ {
		athleteID := fmt.Sprintf("A%d", number)
		f.Provider.SetResults(athleteID, lastWeekResult)
		f.AddAccount(athleteID)
		f.Sync(athleteID)
	}
}

func takeRequestedIDs(f *Fixture) []string {
	var athleteIDs []string
	for _, request := range f.Provider.TakeRequests() {
		athleteIDs = append(athleteIDs, request.AthleteID)
	}
	return athleteIDs
}

func TestPassPollsLinkedAndFollowedAthletesOnceInTheBackground(t *testing.T) {
	f := New(t)
	for _, athleteID := range []string{"A1", "A2", "A3"} {
		f.Provider.SetResults(athleteID, lastWeekResult)
		f.Sync(athleteID)
	}
	f.AddFollow(f.AddAccount("A1"), "A2")
	f.AddFollow(f.AddAccount("A1"), "A2")

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	AssertEqual(t, []Request{
		{Page: SummaryPage, AthleteID: "A1", IsBackground: true},
		{Page: SummaryPage, AthleteID: "A2", IsBackground: true},
	}, f.Provider.TakeRequests())
}

func TestPassPollsTheMostOverdueAthleteFirst(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-13T09:00:00Z"))
	linkAthletes(f, 3)
	for _, athleteID := range []string{"A3", "A1"} {
		f.AdvanceTime(30 * time.Minute)
		f.Sync(athleteID)
	}

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	AssertEqual(t, []string{"A2", "A3", "A1"}, takeRequestedIDs(f))
}

func TestChosenHomeEventAddsItsPublishingHours(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-12T20:30:00Z")) // Friday in London, Saturday 08:30 in New Zealand.
	f.AddEvent("cornwall", "Cornwall Park", "Pacific/Auckland", "08:00")
	linkAthletes(f, 2)
	f.Execute("UPDATE user_profiles SET home_event_id = 'cornwall' WHERE linked_athlete_id = 'A2'")

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	AssertEqual(t, []string{"A2"}, takeRequestedIDs(f))
}

func TestFirstResultOfAnAthleteWithoutAHomeEventArrives(t *testing.T) {
	f := New(t)
	f.AddAccount("A1")
	f.Provider.SetResults("A1")
	f.Sync("A1")
	f.Provider.SetResults("A1", NewResult("york", "2026-06-13", 1800))

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	f.AssertRows("SELECT event_id FROM results", "york")
}

func TestMissingSummaryIsRetriedAtTheNextPass(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-10T12:00:00Z"))
	f.AddAccount("A1")
	f.Provider.SetAthlete("A1", Athlete{VolunteerCreditCount: 25})
	f.Provider.FailPages(provider.ErrUnavailable, SummaryPage)
	f.Sync("A1")
	f.Provider.SetInterceptor(nil)

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	f.AssertRows("SELECT volunteer_count::text FROM athletes", "25")
}

func TestStartPollsOnlyStaleAthletesOnAWeekday(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-10T12:00:00Z"))
	linkAthletes(f, 2)
	f.AdvanceTime(2 * time.Hour)
	f.Sync("A1")

	newScheduler(f).RunTick(t.Context(), true)

	AssertEqual(t, []string{"A2"}, takeRequestedIDs(f))
}

func TestTwoReplicasPollEachAthleteOnce(t *testing.T) {
	f := New(t)
	linkAthletes(f, 9)
	f.AdvanceTime(30 * time.Minute)

	var replicas sync.WaitGroup
	for _, replica := range []*Fixture{f, f.NewReplica()} {
		replicas.Go(func() { newScheduler(replica).RunTick(t.Context(), false) })
	}
	replicas.Wait()

	AssertEqual(t, []string{"A1", "A2", "A3", "A4", "A5", "A6", "A7", "A8", "A9"}, slices.Sorted(slices.Values(takeRequestedIDs(f))))
}

func TestPassStopsWhileTheProviderIsDown(t *testing.T) {
	for cause, expectedCount := range map[error]int{provider.ErrRefused: 1, provider.ErrUnavailable: 5, provider.ErrNotConfigured: 1} {
		t.Run(cause.Error(), func(t *testing.T) {
			f := New(t)
			linkAthletes(f, 7)
			scheduler := newScheduler(f)
			f.Provider.FailPages(cause, SummaryPage)

			runTicks(t, f, 1, 30*time.Minute, scheduler)
			AssertEqual(t, expectedCount, len(takeRequestedIDs(f)))

			f.Provider.SetInterceptor(nil)
			runTicks(t, f, 1, 30*time.Minute, scheduler)
			AssertEqual(t, 7, len(takeRequestedIDs(f)))
		})
	}
}

func TestRemovedAthletesDoNotStopAPass(t *testing.T) {
	f := New(t)
	linkAthletes(f, 7)
	f.Provider.FailPages(provider.ErrNotFound, SummaryPage, HistoryPage)

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	AssertEqual(t, 7, len(slices.Compact(takeRequestedIDs(f))))
}

func TestPassThatOverrunsATickIsFollowedByAnother(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-13T10:00:00Z"))
	linkAthletes(f, 2)
	overrunTick := sync.OnceFunc(func() { f.AdvanceTime(31 * time.Minute) })
	f.Provider.SetInterceptor(func(_ context.Context, request Request) error {
		if request.AthleteID == "A2" {
			overrunTick()
		}
		return nil
	})

	runTicks(t, f, 1, 30*time.Minute, newScheduler(f))

	AssertEqual(t, []string{"A1", "A2", "A1"}, takeRequestedIDs(f))
}
