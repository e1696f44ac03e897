package standin

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"golang.org/x/text/unicode/norm"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

// It is a Wednesday.
func newProvider() *Provider {
	return New(func() time.Time { return syncfixture.ParseTime("2026-06-10T12:00:00Z") })
}

func fetchResults(t *testing.T, p *Provider, athleteID string) []provider.Result {
	t.Helper()
	history, err := p.FetchHistory(t.Context(), athleteID)
	syncfixture.RequireNoError(t, err)
	return history.Results
}

func TestNamedAthletesHaveTheirResultCounts(t *testing.T) {
	for athleteID, expected := range map[string]int{
		"A100": 3, "A101": 1, "A102": 2, "A103": 250, "A200": 0, "A400": 24, "A500": 92, "A600": 1000, "A900": 0,
	} {
		if actual := len(fetchResults(t, newProvider(), athleteID)); actual != expected {
			t.Errorf("%s has %d results, expected %d", athleteID, actual, expected)
		}
	}
}

func TestEveryHistoryIsValidAndDeterministic(t *testing.T) {
	athleteIDs := slices.Collect(maps.Keys(profilesByID))
	for number := firstGeneratedNumber; number <= lastGeneratedNumber; number += 9 {
		athleteIDs = append(athleteIDs, fmt.Sprint("A", number))
	}
	p := newProvider()
	for _, athleteID := range athleteIDs {
		results := fetchResults(t, p, athleteID)
		syncfixture.AssertEqual(t, results, fetchResults(t, newProvider(), athleteID))
		for index, result := range results {
			isAfterPrevious := index == 0 || result.RunDate.After(results[index-1].RunDate)
			if !isAfterPrevious || result.RunDate.After(p.now()) || result.RunNumber < 1 || *result.AgeGrade > 90 {
				t.Fatalf("%s has the implausible result %+v", athleteID, result)
			}
		}
	}
}

func TestOtherNumbersAreUnknown(t *testing.T) {
	for _, athleteID := range []string{"A1", "A999", "A1200"} {
		if _, err := newProvider().FetchHistory(t.Context(), athleteID); !errors.Is(err, provider.ErrNotFound) {
			t.Errorf("%s: expected ErrNotFound, got %v", athleteID, err)
		}
	}
}

func TestRegularSetAPersonalBestLastSaturday(t *testing.T) {
	fastest := slices.MinFunc(fetchResults(t, newProvider(), "A500"), func(a, b provider.Result) int { return a.TimeSeconds - b.TimeSeconds })
	syncfixture.AssertEqual(t, "2026-06-06 bushy", fastest.RunDate.Format(time.DateOnly)+" "+fastest.EventSlug)
}

func TestTouristCompletesBothChallenges(t *testing.T) {
	letters, seconds := map[byte]bool{}, map[int]bool{}
	for _, result := range fetchResults(t, newProvider(), "A600") {
		if letter := norm.NFD.String(strings.TrimPrefix(result.EventShortName, "The "))[0]; letter >= 'A' && letter <= 'Z' {
			letters[letter] = true
		}
		seconds[result.TimeSeconds%60] = true
	}
	syncfixture.AssertEqual(t, "ABCDEFGHIJKLMNOPQRSTUVWYZ", string(slices.Sorted(maps.Keys(letters))))
	syncfixture.AssertEqual(t, 60, len(seconds))
}

func TestBushyParkIsCancelledOnTheComingSaturday(t *testing.T) {
	for today, expected := range map[string]string{"2026-06-07": "2026-06-13", "2026-06-12": "2026-06-13", "2026-06-13": "2026-06-13"} {
		cancellations, err := New(func() time.Time { return syncfixture.ParseDate(today) }).FetchCancellations(t.Context())
		syncfixture.RequireNoError(t, err)
		syncfixture.AssertEqual(t, len(cancellationReasonsBySlug), len(cancellations))
		syncfixture.AssertEqual(t, "Bushy Park parkrun "+expected, cancellations[0].EventName+" "+cancellations[0].Date.Format(time.DateOnly))
	}
}
