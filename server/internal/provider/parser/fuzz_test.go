package parser_test

import (
	"errors"
	"strings"
	"testing"
	"unicode/utf8"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

// fuzzParser checks that parse gives either provider.ErrUnrecognised or a value that passes check.
func fuzzParser[T any](f *testing.F, parse func([]byte) (T, error), check func(*testing.T, T), seeds ...string) {
	for _, seed := range seeds {
		f.Add([]byte(seed))
		f.Add([]byte(seed[:len(seed)/2]))
	}
	f.Fuzz(func(t *testing.T, page []byte) {
		value, err := parse(page)
		if err == nil {
			check(t, value)
		} else if !errors.Is(err, provider.ErrUnrecognised) {
			t.Fatalf("expected ErrUnrecognised, got %v", err)
		}
	})
}

func assertStorableText(t *testing.T, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			t.Fatalf("PostgreSQL cannot store %q", text)
		}
	}
}

func assertStorableHistory(t *testing.T, history provider.History) {
	t.Helper()
	assertStorableText(t, history.Athlete.FirstName, history.Athlete.LastNameInitial, history.Athlete.AgeCategory)
	for _, result := range history.Results {
		assertStorableText(t, result.EventSlug, result.EventShortName)
		if result.EventSlug == "" || result.TimeSeconds <= 0 || result.Position < 0 {
			t.Fatalf("invalid result %+v", result)
		}
	}
}

func FuzzParseHistory(f *testing.F) {
	parse := func(page []byte) (provider.History, error) { return parser.ParseHistory(page, athleteID) }
	fuzzParser(f, parse, assertStorableHistory, samplePage, providertest.RenderHistoryPage(newHistory()))
}

func FuzzParseSavedHistory(f *testing.F) {
	parse := func(page []byte) (provider.History, error) { return parser.ParseSavedHistory(page, athleteID, now) }
	monthFirstPage := providertest.RenderHistoryPageWithDates(newHistory(firstOfJune, secondOfMarch), "1/2/2006")
	fuzzParser(f, parse, assertStorableHistory, samplePage, monthFirstPage, renderMHTML(samplePage))
}

func FuzzParseSummary(f *testing.F) {
	parse := func(page []byte) (provider.Summary, error) { return parser.ParseSummary(page, athleteID) }
	check := func(t *testing.T, summary provider.Summary) {
		assertStorableHistory(t, provider.History{Athlete: summary.Athlete, Results: summary.RecentResults})
	}
	fuzzParser(f, parse, check, providertest.RenderSummaryPage(newSummary()))
}

func FuzzParseCancellations(f *testing.F) {
	check := func(t *testing.T, cancellations []provider.Cancellation) {
		for _, cancellation := range cancellations {
			assertStorableText(t, cancellation.EventName, cancellation.Reason)
		}
	}
	fuzzParser(f, parser.ParseCancellations, check, cancellationsPage)
}

func FuzzParseCourseNote(f *testing.F) {
	check := func(t *testing.T, note string) { assertStorableText(t, note) }
	fuzzParser(f, parser.ParseCourseNote, check, string(renderCoursePage("<h2>Map</h2><iframe></iframe><h3>Course</h3>Two laps.<br>Flat.")))
}
