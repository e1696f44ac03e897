package parser_test

import (
	"fmt"
	"strings"
	"testing"

	"saturdayfive/server/internal/provider/parser"
)

func TestPageWithTooManyTagsIsRejected(t *testing.T) {
	_, err := parser.ParseSavedHistory([]byte(samplePage+strings.Repeat("<p>", 100_000)), athleteID, now)
	assertErrorIs(t, err, parser.ErrWrongPage)
}

func TestUnclosedFormattingElementsAreNotCopiedIntoEveryParagraph(t *testing.T) {
	const elementCount, paragraphCount = 200, 1000
	var page strings.Builder
	page.WriteString("<p>")
	for index := range elementCount {
		fmt.Fprintf(&page, `<b id="%d">`, index)
	}
	page.WriteString(strings.Repeat("<p>text", paragraphCount))

	allocationCount := testing.AllocsPerRun(1, func() { _, _ = parser.ParseSavedHistory([]byte(page.String()), athleteID, now) })
	if allocationCount >= elementCount*paragraphCount/4 {
		t.Errorf("parsing took %.0f allocations", allocationCount)
	}
}
