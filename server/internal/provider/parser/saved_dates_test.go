package parser_test

import (
	"errors"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

var dateLayouts = []string{
	"02/01/2006", "01/02/2006", "1/2/2006", "2.1.2006", "02-01-2006", "2006-01-02", "2006/1/2", "2006年1月2日",
	"2 Jan 2006", "January 2, 2006", "Mon, 2 Jan 2006",
}

// 1 June and 6 January 2024 were both Saturdays, as were 2 March and 3 February.
var (
	firstOfJune    = newResult("york", "2024-06-01", 480)
	sixthOfJanuary = newResult("selby", "2024-01-06", 90)
	secondOfMarch  = newResult("selby", "2024-03-02", 98)
)

func parseWithDates(history provider.History, dateLayout string) (provider.History, error) {
	return parser.ParseSavedHistory([]byte(providertest.RenderHistoryPageWithDates(history, dateLayout)), athleteID, now)
}

func TestDateOrderIsSettledFromTheWholeTable(t *testing.T) {
	for evidence, history := range map[string]provider.History{
		"a day above 12":      newHistory(firstOfJune, newResult("selby", "2024-05-25", 110)),
		"a future date":       newHistory(newResult("york", "2026-01-07", 570)),
		"day equals month":    newHistory(newResult("york", "2020-01-01", 300)),
		"Saturday":            newHistory(newResult("york", "2024-09-07", 492)),
		"Sunday for juniors":  newHistory(newResult("york-juniors", "2024-09-08", 200)),
		"rising run numbers":  newHistory(newResult("york", "2024-03-02", 467), firstOfJune),
		"weeks between runs":  newHistory(sixthOfJanuary, newResult("selby", "2024-04-04", 103), newResult("selby", "2024-06-01", 111)),
		"newest result first": newHistory(firstOfJune, secondOfMarch),
	} {
		for _, dateLayout := range dateLayouts {
			t.Run(evidence+" "+dateLayout, func(t *testing.T) {
				actual, err := parseWithDates(history, dateLayout)
				syncfixture.RequireNoError(t, err)
				syncfixture.AssertEqual(t, history, actual)
			})
		}
	}
}

func TestDatesThatFitBothOrdersAreRefused(t *testing.T) {
	_, err := parseWithDates(newHistory(firstOfJune), "01/02/2006")
	assertErrorIs(t, err, parser.ErrAmbiguousDates)
}

func TestRowOrderIsNoEvidenceInAResortedTable(t *testing.T) {
	page := providertest.RenderHistoryPage(newHistory(secondOfMarch, firstOfJune))
	_, err := parser.ParseSavedHistory(replaceText(t, page, "<th>Time", `<th class="sorttable_sorted">Time`), athleteID, now)
	assertErrorIs(t, err, parser.ErrAmbiguousDates)
}

func TestUnreadableDatesAreRefused(t *testing.T) {
	for _, text := range []string{"28/09/24", "Invalid Date", "31/09/2024", "28/09/2099", "09/28/2024 10:00"} {
		_, err := parser.ParseSavedHistory(replaceText(t, samplePage, "28/09/2024", text), athleteID, now)
		assertErrorIs(t, err, parser.ErrAmbiguousDates)
	}
}

// generateHistory returns results on distinct weekends, newest first, at events that run every week.
func generateHistory(random *rand.Rand, resultCount int) provider.History {
	const weekCount = 500
	slugs := []string{"york", "selby", "ripon", "york-juniors"}
	history := newHistory()
	for _, weeksAgo := range slices.Sorted(slices.Values(random.Perm(weekCount)[:resultCount])) {
		result := newResult(slugs[random.IntN(len(slugs))], "2026-06-06", weekCount-weeksAgo)
		result.RunDate = result.RunDate.AddDate(0, 0, -7*weeksAgo)
		if result.IsJunior {
			result.RunDate = result.RunDate.AddDate(0, 0, 1)
		}
		result.TimeSeconds = 400 + random.IntN(7000)
		result.AgeGrade = new(float64(1+random.IntN(10000)) / 100)
		history.Results = append(history.Results, result)
	}
	return history
}

func TestSavedHistoryIsReadCorrectlyOrRefusedAsAmbiguous(t *testing.T) {
	const maxAmbiguousResultCount = 3
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		history := generateHistory(random, 1+random.IntN(1+random.IntN(12)))
		isResorted := random.IntN(2) == 0
		if isResorted {
			slices.SortFunc(history.Results, func(a, b provider.Result) int { return a.TimeSeconds - b.TimeSeconds })
		}
		page := providertest.RenderHistoryPageWithDates(history, dateLayouts[random.IntN(len(dateLayouts))])
		if isResorted {
			page = strings.Replace(page, "<th>Time", `<th aria-sort="ascending">Time`, 1)
		}
		actual, err := parser.ParseSavedHistory([]byte(page), athleteID, now)
		if errors.Is(err, parser.ErrAmbiguousDates) && len(history.Results) <= maxAmbiguousResultCount {
			continue
		}
		syncfixture.RequireNoError(t, err)
		syncfixture.AssertEqual(t, history, actual)
	}
}
