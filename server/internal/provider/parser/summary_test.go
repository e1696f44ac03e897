package parser_test

import (
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

func newSummary() provider.Summary {
	ranked, unranked := newResult("york", "2024-09-28", 495), newResult("york", "2024-09-07", 492)
	ranked.GenderPosition = new(12)
	return provider.Summary{
		Athlete:              sampleHistory.Athlete,
		ResultCount:          40,
		RecentResults:        []provider.Result{ranked, unranked},
		VolunteerCreditCount: 25,
	}
}

func TestParseSummaryReadsEveryField(t *testing.T) {
	for name, summary := range map[string]provider.Summary{
		"runner and volunteer": newSummary(),
		"volunteer only":       {Athlete: sampleHistory.Athlete, VolunteerCreditCount: 25},
		"no activity":          {Athlete: sampleHistory.Athlete},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseSummary([]byte(providertest.RenderSummaryPage(summary)), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, summary, actual)
		})
	}
}

func TestParseSummaryRejectsAnInconsistentPage(t *testing.T) {
	page := providertest.RenderSummaryPage(newSummary())
	for name, edit := range map[string][2]string{
		"no credit total": {"tfoot>", "tbody>"},
		"no result total": {"<h3>40 parkruns total</h3>", ""},
		"invalid date":    {"28/09/2024", "yesterday"},
		"truncated":       {"</html>", ""},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parser.ParseSummary(replaceText(t, page, edit[0], edit[1]), athleteID)
			assertErrorIs(t, err, parser.ErrIncomplete)
		})
	}
}

func TestParseSummaryRejectsTheHistoryPage(t *testing.T) {
	_, err := parser.ParseSummary([]byte(samplePage), athleteID)
	assertErrorIs(t, err, parser.ErrWrongPage)
}
