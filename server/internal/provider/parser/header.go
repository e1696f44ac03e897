package parser

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/PuerkitoBio/goquery"

	"saturdayfive/server/internal/provider"
)

var (
	headingPattern = regexp.MustCompile(`^(.{0,200}?) ?\(A0*(\d{1,9})\)`)
	// A count can have thousands separators. The optional "k" marks a distance such as 5k, which is no count.
	countPattern = regexp.MustCompile(`(\d{1,3}(?:[,. ]\d{3})\b|\d+)( ?km?\b)?`)
	// Such as VM50-54, JW10, M40-44, VM--- and the wheelchair categories MWC and MRS.
	ageCategoryPattern = regexp.MustCompile(`\b[A-Z]{1,2}(?:\d{2,3}(?:-\d{2,3})?|---|WC\b|RS\b)`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

// athletePage is what the history page and the summary page have in common.
type athletePage struct {
	content     *goquery.Selection
	athlete     provider.Athlete
	resultCount int // The page's own total, of both series.
}

func parseAthletePage(page []byte, athleteID string) (athletePage, error) {
	root, err := parseDocument(page)
	if err != nil {
		return athletePage{}, err
	}
	// Reading the text of nested headings would take quadratic time.
	for _, heading := range root.Find("h2:not(:has(h2))").EachIter() {
		match := headingPattern.FindStringSubmatch(getText(heading))
		if match == nil {
			continue
		}
		if "A"+match[2] != athleteID {
			return athletePage{}, newError(ErrWrongAthlete, "the page is not that of the requested athlete")
		}
		content := heading.Parent()
		athlete := provider.Athlete{ID: athleteID, AgeCategory: findAgeCategory(content)}
		athlete.FirstName, athlete.LastNameInitial = splitName(match[1])
		return athletePage{content: content, athlete: athlete, resultCount: findResultCount(content)}, root.checkComplete()
	}
	return athletePage{}, newError(ErrWrongPage, "no heading names an athlete")
}

// findResultCount reads a heading such as "50 parkruns & 1 junior parkrun total". An athlete without
// results has none.
func findResultCount(content *goquery.Selection) int {
	for _, heading := range content.ChildrenFiltered("h3:not([id])").EachIter() {
		if total, hasCount := sumCounts(getText(heading)); hasCount {
			return total
		}
	}
	return 0
}

func sumCounts(text string) (total int, hasCount bool) {
	for _, match := range countPattern.FindAllStringSubmatch(text, -1) {
		count, err := strconv.ParseUint(nonDigitPattern.ReplaceAllString(match[1], ""), 10, 16)
		if isDistance := match[2] != ""; err == nil && !isDistance {
			total, hasCount = total+int(count), true
		}
	}
	return total, hasCount
}

func findAgeCategory(content *goquery.Selection) string {
	for _, node := range content.ChildrenFiltered("p").Contents().Not("a").EachIter() {
		if category := ageCategoryPattern.FindString(node.Text()); category != "" {
			return category
		}
	}
	return ""
}

// splitName takes the trailing upper-case words of "Given SURNAME" as the surname, or else the last word.
func splitName(name string) (firstName, lastNameInitial string) {
	words := strings.Fields(name)
	if len(words) < 2 {
		return name, ""
	}
	surnameIndex := len(words) - 1
	for surnameIndex > 1 && isUpperCaseWord(words[surnameIndex]) && isUpperCaseWord(words[surnameIndex-1]) {
		surnameIndex--
	}
	firstName = strings.Join(words[:surnameIndex], " ")
	for _, character := range strings.Join(words[surnameIndex:], " ") {
		if unicode.IsLetter(character) {
			return firstName, string(unicode.ToUpper(character))
		}
	}
	return firstName, ""
}

// isUpperCaseWord allows a minority of lower-case letters, as in STRAUß and McLEOD.
func isUpperCaseWord(word string) bool {
	var upperCount, lowerCount int
	for _, character := range word {
		if unicode.IsUpper(character) {
			upperCount++
		} else if unicode.IsLower(character) {
			lowerCount++
		}
	}
	return upperCount > lowerCount
}
