package athletesync_test

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"pgregory.net/rapid"

	"saturdayfive/server/internal/athletesync"
	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/propertytest"
	"saturdayfive/server/internal/provider"
)

var eventIDs = map[string]string{"bushy": "1", "york": "2", "old-york": "2", "moor-juniors": "3"}

func newJuniorResult(date string) provider.Result {
	result := NewResult("moor-juniors", date, 570)
	result.IsJunior = true
	return result
}

func TestDeriveProfile(t *testing.T) {
	bushy := func(date string) provider.Result { return NewResult("bushy", date, 1500) }
	york := func(date string) provider.Result { return NewResult("york", date, 1500) }
	testCases := map[string]struct {
		ageCategory string
		results     []provider.Result
		expected    athletesync.Profile
	}{
		"no results": {},
		"home event is the most frequent of the last 12 months": {
			results:  []provider.Result{york("2024-01-06"), york("2025-06-07"), bushy("2025-06-21"), bushy("2026-01-03"), york("2026-06-06")},
			expected: athletesync.Profile{HomeEventID: new("1"), RunCount: 5},
		},
		"home event is the most frequent of all time without a recent result": {
			results:  []provider.Result{york("2020-01-04"), york("2020-01-11"), bushy("2021-01-02")},
			expected: athletesync.Profile{HomeEventID: new("2"), RunCount: 3},
		},
		"the later visit wins a tie": {
			results:  []provider.Result{bushy("2026-06-06"), york("2026-05-30")},
			expected: athletesync.Profile{HomeEventID: new("1"), RunCount: 2},
		},
		"two slugs of one event give one result": {
			results:  []provider.Result{york("2026-06-06"), NewResult("old-york", "2026-06-06", 1500)},
			expected: athletesync.Profile{HomeEventID: new("2"), RunCount: 1},
		},
		"a junior category makes a junior": {
			ageCategory: "JW11-14",
			results:     []provider.Result{bushy("2026-06-06")},
			expected:    athletesync.Profile{HomeEventID: new("1"), IsJunior: true, RunCount: 1},
		},
		"an adult category overrides junior results": {
			ageCategory: "SM20-24",
			results:     []provider.Result{bushy("2026-06-06"), newJuniorResult("2026-06-07")},
			expected:    athletesync.Profile{HomeEventID: new("3"), RunCount: 1, JuniorRunCount: 1},
		},
		"without a category the newest result decides": {
			results:  []provider.Result{newJuniorResult("2026-06-07")},
			expected: athletesync.Profile{HomeEventID: new("3"), IsJunior: true, JuniorRunCount: 1},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			history := provider.History{Athlete: provider.Athlete{AgeCategory: testCase.ageCategory}, Results: testCase.results}
			AssertEqual(t, testCase.expected, athletesync.DeriveProfile(history, eventIDs, ParseDate("2026-06-13")))
		})
	}
}

func TestDerivationsIgnoreResultOrder(t *testing.T) {
	now := ParseDate("2026-06-13")
	resultGenerator := rapid.Custom(func(t *rapid.T) provider.Result {
		slug := rapid.SampledFrom([]string{"bushy", "york", "old-york", "moor-juniors"}).Draw(t, "slug")
		return provider.Result{
			EventSlug:   slug,
			IsJunior:    slug == "moor-juniors",
			RunDate:     now.AddDate(0, -rapid.IntRange(0, 20).Draw(t, "monthCount"), 0),
			TimeSeconds: rapid.IntRange(500, 5000).Draw(t, "timeSeconds"),
		}
	})
	propertytest.Check(t, func(t *rapid.T) {
		getKey := func(result provider.Result) string { return result.EventSlug + result.RunDate.String() }
		history := provider.History{Results: rapid.SliceOfDistinct(resultGenerator, getKey).Draw(t, "results")}
		shuffled := provider.History{Results: rapid.Permutation(history.Results).Draw(t, "shuffled")}

		diff := cmp.Diff(athletesync.BuildResults(history, eventIDs), athletesync.BuildResults(shuffled, eventIDs)) +
			cmp.Diff(athletesync.DeriveProfile(history, eventIDs, now), athletesync.DeriveProfile(shuffled, eventIDs, now))
		if diff != "" {
			t.Fatal(diff)
		}
	})
}
