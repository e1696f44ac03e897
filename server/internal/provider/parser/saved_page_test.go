package parser_test

import (
	"mime/quotedprintable"
	"strings"
	"testing"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

func encodePage(t *testing.T, target encoding.Encoding, page []byte) []byte {
	t.Helper()
	encoded, err := target.NewEncoder().Bytes(page)
	syncfixture.RequireNoError(t, err)
	return encoded
}

func renderMHTML(page string) string {
	var archive strings.Builder
	archive.WriteString("From: <Saved by a browser>\r\nMIME-Version: 1.0\r\n" +
		"Content-Type: multipart/related;\r\n\ttype=\"text/html\";\r\n\tboundary=\"part\"\r\n\r\n\r\n" +
		"--part\r\nContent-Type: text/html\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n")
	writer := quotedprintable.NewWriter(&archive)
	_, _ = writer.Write([]byte(page)) // Writes to a strings.Builder cannot fail.
	_ = writer.Close()
	return archive.String() + "\r\n--part\r\nContent-Type: text/css\r\n\r\nh2 {}\r\n--part--\r\n"
}

func TestSavedPageGivesTheSameHistoryAsTheOriginal(t *testing.T) {
	for name, page := range map[string][]byte{
		"unchanged":         []byte(samplePage),
		"entities":          replaceText(t, samplePage, "\u00a0", "&nbsp;"),
		"sort links":        replaceText(t, samplePage, "<th>Event</th>", `<th><a href="#" class="sortheader">Event<span>&nbsp;↓</span></a></th>`),
		"extension's table": replaceText(t, samplePage, "</p>", `</p><div><h3>9 badges</h3><table><tr><td>Tourist</td></tr></table></div>`),
		"UTF-8 BOM":         encodePage(t, unicode.UTF8BOM, []byte(samplePage)),
		"UTF-16":            encodePage(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), []byte(samplePage)),
		"windows-1252":      encodePage(t, charmap.Windows1252, replaceText(t, samplePage, "UTF-8", "windows-1252")),
		"stale charset":     replaceText(t, samplePage, "UTF-8", "windows-1252"),
		"MHTML":             []byte(renderMHTML(samplePage)),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseSavedHistory(page, athleteID, now)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, sampleHistory, actual)
		})
	}
}

func TestSavedPageRejectionNamesTheCause(t *testing.T) {
	volunteerSummary := provider.Summary{Athlete: sampleHistory.Athlete, VolunteerCreditCount: 3}
	archive := renderMHTML(samplePage)
	for name, testCase := range map[string]struct {
		page     string
		expected error
	}{
		"empty file":          {"", parser.ErrWrongPage},
		"image":               {"\x89PNG\r\n\x1a\n\x00\x00", parser.ErrWrongPage},
		"bot check":           {providertest.RenderPage(`<div id="captcha-container"></div>`), parser.ErrWrongPage},
		"summary":             {providertest.RenderSummaryPage(newSummary()), parser.ErrWrongPage},
		"volunteer's summary": {providertest.RenderSummaryPage(volunteerSummary), parser.ErrWrongPage},
		"another athlete":     {strings.Replace(samplePage, "A123", "A124", 1), parser.ErrWrongAthlete},
		"ends in the table":   {samplePage[:len(samplePage)-200], parser.ErrIncomplete},
		"ends after the name": {strings.Split(samplePage, "<h3>")[0], parser.ErrIncomplete},
		"truncated MHTML":     {archive[:len(archive)-300], parser.ErrIncomplete},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parser.ParseSavedHistory([]byte(testCase.page), athleteID, now)
			assertErrorIs(t, err, testCase.expected)
		})
	}
}
