// Package providertest holds a stub provider, and renders small pages with the structure of the results website.
package providertest

import (
	"fmt"
	"html"
	"strings"
	"time"

	"saturdayfive/server/internal/provider"
)

// RenderHistoryPage returns the full history page as the website serves it, with the rows in the given order.
// The surname is the athlete's initial followed by "XAMPLE".
func RenderHistoryPage(history provider.History) string {
	return RenderHistoryPageWithDates(history, "02/01/2006")
}

// RenderHistoryPageWithDates is RenderHistoryPage with the dates in dateLayout, as a script may leave them.
func RenderHistoryPageWithDates(history provider.History, dateLayout string) string {
	var tables strings.Builder
	if len(history.Results) > 0 {
		tables.WriteString(`<div><table id="results"><tbody><tr><td>Time</td><td>20:00</td></tr></tbody></table></div>`)
		tables.WriteString(`<div><table class="sortable" id="results"><thead><tr><th>Event</th><th>Date</th><th>Number</th>` +
			`<th>Pos</th><th>Time</th><th>Grade</th><th>PB?</th></tr></thead><tbody>`)
		for _, result := range history.Results {
			fmt.Fprintf(&tables, "%s<td>%d</td>%s<td>\u00a0</td></tr>\n",
				renderRowStart(result, dateLayout), result.RunNumber, renderFinish(result))
		}
		tables.WriteString(`</tbody></table></div>`)
	}
	return renderAthletePage(history.Athlete, len(history.Results), tables.String())
}

// RenderSummaryPage returns the summary page as the website serves it.
func RenderSummaryPage(summary provider.Summary) string {
	var sections strings.Builder
	if len(summary.RecentResults) > 0 {
		sections.WriteString(`<div><h3 id="most-recent">Recent</h3><table id="results"><tbody>`)
		for _, result := range summary.RecentResults {
			genderPosition := ""
			if result.GenderPosition != nil {
				genderPosition = fmt.Sprint(*result.GenderPosition)
			}
			fmt.Fprintf(&sections, "%s<td>%s</td>%s</tr>\n", renderRowStart(result, "02/01/2006"), genderPosition, renderFinish(result))
		}
		sections.WriteString(`</tbody></table></div>`)
	}
	if count := summary.VolunteerCreditCount; count > 0 {
		fmt.Fprintf(&sections, `<div><h3 id="volunteer-summary">Roles</h3><table id="results"><tbody>`+
			`<tr><td>Marshal</td><td>%d</td></tr><tr><td>Timekeeper</td><td>1</td></tr></tbody>`+
			`<tfoot><tr><td>Credits</td><td><strong>%d</strong></td></tr></tfoot></table></div>`, count, count)
	}
	return renderAthletePage(summary.Athlete, summary.ResultCount, sections.String())
}

// RenderPage returns a complete HTML document with the given content.
func RenderPage(content string) string {
	return `<!DOCTYPE html><html><head><meta charset="UTF-8"><title>results</title></head>` +
		`<body><div id="content">` + content + `</div></body></html>`
}

func renderAthletePage(athlete provider.Athlete, resultCount int, tables string) string {
	name := html.EscapeString(athlete.FirstName + " " + athlete.LastNameInitial + "XAMPLE")
	header := fmt.Sprintf("<h2>%s\u00a0<span>(%s)</span></h2>", name, athlete.ID)
	if resultCount > 0 {
		header += fmt.Sprintf("<h3>%d parkruns total</h3>", resultCount)
	}
	return RenderPage(header + `<p><a href="/">More</a><br/> Category ` + athlete.AgeCategory + `</p>` + tables)
}

func renderRowStart(result provider.Result, dateLayout string) string {
	eventURL := "https://" + result.EventHost + "/" + result.EventSlug + "/results/"
	return fmt.Sprintf(`<tr><td><a href="%s">%s</a></td><td><a href="%s%d/"><span class="format-date">%s</span></a></td>`,
		eventURL, html.EscapeString(result.EventShortName), eventURL, result.RunNumber, result.RunDate.Format(dateLayout))
}

func renderFinish(result provider.Result) string {
	clock := time.Unix(int64(result.TimeSeconds), 0).UTC().Format("15:04:05")
	ageGrade := ""
	if result.AgeGrade != nil {
		ageGrade = fmt.Sprintf("%.2f%%", *result.AgeGrade)
	}
	return fmt.Sprintf("<td>%d</td><td>%s</td><td>%s</td>", result.Position, strings.TrimPrefix(strings.TrimPrefix(clock, "00:"), "0"), ageGrade)
}
