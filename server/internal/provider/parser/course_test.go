package parser_test

import (
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

func renderCoursePage(column string) []byte {
	return []byte(providertest.RenderPage(`<div class="courseleft"><h2>Safety</h2></div><div class="courseright">` + column + `</div>`))
}

func TestParseCourseNoteReturnsTheSectionAfterTheMap(t *testing.T) {
	const mapSection, nextSection = `<h2>Map</h2><iframe></iframe><small>Larger map</small>`, `<h3>Toilets</h3>None`
	for name, testCase := range map[string]struct{ column, expected string }{
		"bare text":      {mapSection + "<h2>Course</h2>\n Two\n laps. " + nextSection, "Two laps."},
		"line breaks":    {mapSection + "<h3>Bana</h3>Två varv.<br><br><br>Platt.<br>Grus." + nextSection, "Två varv.\n\nPlatt.\nGrus."},
		"markup":         {mapSection + "<h3>Course</h3><p>A <b>flat</b> lap.</p><ul><li>Left</li><li>Right</li></ul><script>x</script>", "A flat lap.\n\nLeft\nRight"},
		"notice above":   {"<h3>Winter route</h3>" + mapSection + "<h3>Course</h3>One lap." + nextSection, "One lap."},
		"no map":         {"<h2>Map</h2><h3>Course</h3>One lap." + nextSection, "One lap."},
		"no description": {mapSection + "<h3>Course</h3> " + nextSection, ""},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parser.ParseCourseNote(renderCoursePage(testCase.column))
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, testCase.expected, actual)
		})
	}
}

func TestParseCourseNoteRejectsAnotherPage(t *testing.T) {
	_, err := parser.ParseCourseNote([]byte(samplePage))
	assertErrorIs(t, err, parser.ErrWrongPage)
}

func TestParseCourseNoteRejectsATruncatedPage(t *testing.T) {
	_, err := parser.ParseCourseNote([]byte(`<div class="courseright"><h2>Map</h2><h3>Course</h3>Two la`))
	assertErrorIs(t, err, parser.ErrIncomplete)
}
