package parser_test

import (
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

const cancellationsHeader = `<table class="wikitable sortable"><tr><th>Date</th><th>Event</th><th>Region</th><th>Country</th><th>Note</th></tr>`

var cancellationsPage = providertest.RenderPage(cancellationsHeader + `
	<tr><td style="background:red"> 2026-06-13 </td><td> <a href="/wiki/x">St Anne’s parkrun</a> </td>
		<td>Dublin</td><td>Ireland</td><td> Wind &amp; rain </td></tr>
	<tr><td>2026-06-20</td><td>parkrun Łódź</td><td></td><td>Poland</td><td></td></tr></table>
	<table class="messagebox"><tr><td>A notice</td></tr></table>`)

func TestParseCancellationsReadsEveryRow(t *testing.T) {
	expected := []provider.Cancellation{
		{EventName: "St Anne’s parkrun", Date: syncfixture.ParseDate("2026-06-13"), Reason: "Wind & rain"},
		{EventName: "parkrun Łódź", Date: syncfixture.ParseDate("2026-06-20")},
	}
	for name, page := range map[string][]byte{
		"global table":      []byte(cancellationsPage),
		"no country column": replaceText(t, cancellationsPage, "<td>Ireland</td>", ""),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseCancellations(page)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, expected, actual)
		})
	}
}

func TestParseCancellationsAcceptsAnEmptyTable(t *testing.T) {
	actual, err := parser.ParseCancellations([]byte(providertest.RenderPage(cancellationsHeader + "</table>")))
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, nil, actual)
}

func TestParseCancellationsRejectsADamagedPage(t *testing.T) {
	for name, edit := range map[string][2]string{
		"no table":     {"wikitable", "other"},
		"truncated":    {"</html>", ""},
		"invalid date": {"2026-06-20", "20/06/2026"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parser.ParseCancellations(replaceText(t, cancellationsPage, edit[0], edit[1]))
			assertErrorIs(t, err, provider.ErrUnrecognised)
		})
	}
}
