package parser

import (
	"errors"
	"time"

	"github.com/PuerkitoBio/goquery"

	"saturdayfive/server/internal/provider"
)

const (
	runNumberColumn    = 2
	historyColumnCount = 7
)

// historyTable is a history whose dates have not been interpreted yet.
type historyTable struct {
	athlete   provider.Athlete
	results   []provider.Result
	dateTexts []string
	// isResorted is true when a script has marked the table as sorted by a column of the user's choice.
	isResorted bool
}

// ParseHistory parses the full history page of athleteID as the website serves it.
func ParseHistory(page []byte, athleteID string) (provider.History, error) {
	table, err := parseHistoryTable(page, athleteID)
	if err != nil {
		return provider.History{}, err
	}
	dates := make([]time.Time, len(table.dateTexts))
	for index, text := range table.dateTexts {
		if dates[index], err = parseServedDate(text); err != nil {
			return provider.History{}, newError(ErrAmbiguousDates, "row %d: %v", index+1, err)
		}
	}
	return table.buildHistory(dates), nil
}

func parseHistoryTable(page []byte, athleteID string) (historyTable, error) {
	parsedPage, err := parseAthletePage(page, athleteID)
	if err != nil {
		return historyTable{}, err
	}
	element := findHistoryTable(parsedPage.content)
	rows := listRowCells(element)
	hasOtherTable := parsedPage.content.Find("table#results").Length() > 0
	switch {
	case len(rows) == 0 && hasOtherTable:
		return historyTable{}, newError(ErrWrongPage, "no table lists all results")
	case len(rows) != parsedPage.resultCount:
		return historyTable{}, newError(ErrIncomplete, "the table has %d rows, but the total is %d", len(rows), parsedPage.resultCount)
	}
	table := historyTable{
		athlete:    parsedPage.athlete,
		isResorted: element.Find("th[class*=sorted], th[aria-sort]").Length() > 0,
	}
	for index, cells := range rows {
		result, rowErr := parseResultRow(cells)
		result.RunNumber, err = parseInteger("run number", getText(cells.Eq(runNumberColumn)))
		if err := errors.Join(rowErr, err); err != nil {
			return historyTable{}, newError(ErrIncomplete, "row %d: %v", index+1, err)
		}
		table.results = append(table.results, result)
		table.dateTexts = append(table.dateTexts, getText(cells.Eq(dateColumn)))
	}
	return table, nil
}

// findHistoryTable returns the table with seven columns of which the first two link to results, or an
// empty selection. The summary's per-event table has seven too, but its second column is a count.
func findHistoryTable(content *goquery.Selection) *goquery.Selection {
	return content.Find("table:not(:has(table))").FilterFunction(func(_ int, table *goquery.Selection) bool {
		rows := listRowCells(table)
		if len(rows) == 0 || rows[0].Length() < historyColumnCount {
			return false
		}
		_, hasEventLink := findResultsLink(rows[0].Eq(eventColumn))
		_, hasDateLink := findResultsLink(rows[0].Eq(dateColumn))
		return hasEventLink && hasDateLink
	}).First()
}

// buildHistory keeps the faster result when one event and date are listed twice.
func (t historyTable) buildHistory(dates []time.Time) provider.History {
	type resultKey struct {
		slug string
		date time.Time
	}
	history := provider.History{Athlete: t.athlete}
	indexesByKey := map[resultKey]int{}
	for index, result := range t.results {
		result.RunDate = dates[index]
		key := resultKey{result.EventSlug, result.RunDate}
		if firstIndex, isRepeated := indexesByKey[key]; !isRepeated {
			indexesByKey[key] = len(history.Results)
			history.Results = append(history.Results, result)
		} else if result.TimeSeconds < history.Results[firstIndex].TimeSeconds {
			history.Results[firstIndex] = result
		}
	}
	return history
}
