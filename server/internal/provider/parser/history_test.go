package parser_test

import (
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

func TestParseHistoryReadsEveryField(t *testing.T) {
	for name, history := range map[string]provider.History{
		"both series":         sampleHistory,
		"no results":          newHistory(),
		"two runs on one day": newHistory(newResult("york", "2020-01-01", 400), newResult("selby", "2020-01-01", 9)),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseHistory([]byte(providertest.RenderHistoryPage(history)), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, history, actual)
		})
	}
}

func TestParseHistoryAcceptsMarkupVariants(t *testing.T) {
	for name, edit := range map[string][2]string{
		"ISO date":             {"28/09/2024", "2024-09-28"},
		"no trailing slash":    {`/">`, `">`},
		"no date span":         {`<span class="format-date">`, ""},
		"decimal comma":        {"61.41%", "61,41 %"},
		"zero hours":           {"24:43", "00:24:43"},
		"provider's PB marker": {"<td>\u00a0</td>", "<td> 自己最高記録\u00a0</td>"},
		"XML declaration":      {"<h2>", `<?xml version="1.0"?><h2>`},
		"inline SVG":           {"<h2>", "<svg><title/><style/></svg><h2>"},
		"unrelated heading":    {"<h2>", "<h2>Cookies</h2><h2>"},
		"decomposed accent":    {"é", "e\u0301"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseHistory(replaceText(t, samplePage, edit[0], edit[1]), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, sampleHistory, actual)
		})
	}
}

func TestParseHistoryConvertsTimesToSeconds(t *testing.T) {
	for text, expected := range map[string]int{"9:30": 570, "57:03": 3423, "1:07:45": 4065, "01:07:45": 4065} {
		history, err := parser.ParseHistory(replaceText(t, samplePage, "24:43", text), athleteID)
		syncfixture.RequireNoError(t, err)
		syncfixture.AssertEqual(t, expected, history.Results[0].TimeSeconds)
	}
}

func TestParseHistoryGivesNilForAnAbsentAgeGrade(t *testing.T) {
	for _, text := range []string{"", "-", "%", "0.00%"} {
		history, err := parser.ParseHistory(replaceText(t, samplePage, "61.41%", text), athleteID)
		syncfixture.RequireNoError(t, err)
		syncfixture.AssertEqual(t, nil, history.Results[0].AgeGrade)
	}
}

func TestParseHistoryKeepsTheFasterOfARepeatedResult(t *testing.T) {
	slower, faster := newResult("york", "2024-09-28", 495), newResult("york", "2024-09-28", 495)
	faster.TimeSeconds--
	actual, err := parser.ParseHistory([]byte(providertest.RenderHistoryPage(newHistory(slower, faster))), athleteID)
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, newHistory(faster), actual)
}

func TestParseHistoryNamesTheCauseOfARejection(t *testing.T) {
	for name, testCase := range map[string]struct {
		oldText, newText string
		expected         error
	}{
		"no heading":          {"h2>", "h1>", parser.ErrWrongPage},
		"another athlete":     {"(A123)", "(A1234)", parser.ErrWrongAthlete},
		"missing row":         {"<h3>3 ", "<h3>4 ", parser.ErrIncomplete},
		"no total":            {"<h3>3 parkruns total</h3>", "", parser.ErrIncomplete},
		"invalid time":        {"24:43", "24:61", parser.ErrIncomplete},
		"invalid position":    {"<td>17</td>", "<td>99999999999</td>", parser.ErrIncomplete},
		"month-first date":    {"28/09/2024", "09/28/2024", parser.ErrAmbiguousDates},
		"no links to results": {"/results/", "/news/", parser.ErrWrongPage},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parser.ParseHistory(replaceText(t, samplePage, testCase.oldText, testCase.newText), athleteID)
			assertErrorIs(t, err, testCase.expected)
			assertErrorIs(t, err, provider.ErrUnrecognised)
		})
	}
}

func TestParseHistoryRejectsEveryTruncation(t *testing.T) {
	for length := range strings.LastIndex(samplePage, ">") {
		if _, err := parser.ParseHistory([]byte(samplePage[:length]), athleteID); err == nil {
			t.Fatalf("the first %d of %d bytes were accepted", length, len(samplePage))
		}
	}
}
