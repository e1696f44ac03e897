package parser

import (
	"errors"
	"strconv"

	"github.com/PuerkitoBio/goquery"

	"saturdayfive/server/internal/provider"
)

const genderPositionColumn = 2

// ParseSummary parses the summary page of athleteID. The names in RecentResults are the events' long names.
func ParseSummary(page []byte, athleteID string) (provider.Summary, error) {
	parsedPage, err := parseAthletePage(page, athleteID)
	if err != nil {
		return provider.Summary{}, err
	}
	if findHistoryTable(parsedPage.content).Length() > 0 {
		return provider.Summary{}, newError(ErrWrongPage, "the page is the full history")
	}
	summary := provider.Summary{Athlete: parsedPage.athlete, ResultCount: parsedPage.resultCount}
	for index, cells := range listRowCells(findSectionTable(parsedPage.content, "most-recent")) {
		result, err := parseRecentResult(cells)
		if err != nil {
			return provider.Summary{}, newError(ErrIncomplete, "recent result %d: %v", index+1, err)
		}
		summary.RecentResults = append(summary.RecentResults, result)
	}
	if len(summary.RecentResults) > summary.ResultCount {
		return provider.Summary{}, newError(ErrIncomplete, "%d results are listed, but the total is %d", len(summary.RecentResults), summary.ResultCount)
	}
	if table := findSectionTable(parsedPage.content, "volunteer-summary"); table.Length() > 0 {
		// The roles add up to more than the credits, since several roles on one day earn one credit.
		var hasCount bool
		if summary.VolunteerCreditCount, hasCount = sumCounts(getText(table.Find("tfoot td").Last())); !hasCount {
			return provider.Summary{}, newError(ErrIncomplete, "the volunteer table has no total")
		}
	}
	return summary, nil
}

func findSectionTable(content *goquery.Selection, headingID string) *goquery.Selection {
	return content.Find("h3#"+headingID).NextFilteredUntil("table", "h3").First()
}

func parseRecentResult(cells *goquery.Selection) (provider.Result, error) {
	result, rowErr := parseResultRow(cells)
	var dateErr error
	result.RunDate, dateErr = parseServedDate(getText(cells.Eq(dateColumn)))
	if position, err := parseInteger("gender position", getText(cells.Eq(genderPositionColumn))); err == nil && position > 0 {
		result.GenderPosition = &position
	}
	link, _ := findResultsLink(cells.Eq(dateColumn))
	result.RunNumber, _ = strconv.Atoi(link.occurrence) // Stays 0 when the link names the day by its date.
	return result, errors.Join(rowErr, dateErr)
}
