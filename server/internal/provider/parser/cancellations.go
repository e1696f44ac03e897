package parser

import (
	"time"

	"saturdayfive/server/internal/provider"
)

// The date and the event come first and the reason last. The columns between differ by page.
const minCancellationColumnCount = 3

// ParseCancellations parses the wiki's cancellations table. A page without the table is an error, since
// the wiki serves such a page when its own data source fails.
func ParseCancellations(page []byte) ([]provider.Cancellation, error) {
	root, err := parseDocument(page)
	if err != nil {
		return nil, err
	}
	table := root.Find("table.wikitable").First()
	if table.Length() == 0 {
		return nil, newError(ErrWrongPage, "the page has no cancellations table")
	}
	if err := root.checkComplete(); err != nil {
		return nil, err
	}
	var cancellations []provider.Cancellation
	for index, cells := range listRowCells(table) {
		if getText(cells) == "" {
			continue
		}
		date, err := time.Parse(time.DateOnly, getText(cells.First()))
		if err != nil || cells.Length() < minCancellationColumnCount {
			return nil, newError(ErrIncomplete, "row %d does not hold a YYYY-MM-DD date, an event and a reason", index+1)
		}
		cancellations = append(cancellations, provider.Cancellation{
			Date:      date,
			EventName: getText(cells.Eq(1)),
			Reason:    getText(cells.Last()),
		})
	}
	return cancellations, nil
}
