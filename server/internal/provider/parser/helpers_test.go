package parser_test

import (
	"errors"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

const athleteID = "A123"

var (
	now           = syncfixture.ParseTime("2026-06-13T12:00:00Z")
	sampleHistory = newHistory(
		newResult("york", "2024-09-28", 495),
		newResult("york", "2024-09-07", 492),
		newResult("acton-juniors", "2020-01-05", 60),
	)
	samplePage = providertest.RenderHistoryPage(sampleHistory)
)

func newHistory(results ...provider.Result) provider.History {
	athlete := provider.Athlete{ID: athleteID, FirstName: "Zoë", LastNameInitial: "E", AgeCategory: "VW50-54"}
	return provider.History{Athlete: athlete, Results: results}
}

func newResult(slug, date string, runNumber int) provider.Result {
	return provider.Result{
		EventSlug:      slug,
		EventShortName: "Café " + slug,
		EventHost:      "www.example.uk",
		IsJunior:       strings.HasSuffix(slug, "-juniors"),
		RunDate:        syncfixture.ParseDate(date),
		RunNumber:      runNumber,
		TimeSeconds:    24*60 + 43,
		Position:       17,
		AgeGrade:       new(61.41),
	}
}

// replaceText fails the test when page lacks oldText, so that a case cannot pass without its edit.
func replaceText(t *testing.T, page, oldText, newText string) []byte {
	t.Helper()
	if !strings.Contains(page, oldText) {
		t.Fatalf("the page does not contain %q", oldText)
	}
	return []byte(strings.ReplaceAll(page, oldText, newText))
}

func assertErrorIs(t *testing.T, err, expected error) {
	t.Helper()
	if !errors.Is(err, expected) {
		t.Errorf("expected error %v, got %v", expected, err)
	}
}
