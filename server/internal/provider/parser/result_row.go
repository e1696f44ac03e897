package parser

import (
	"errors"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/PuerkitoBio/goquery"

	"saturdayfive/server/internal/provider"
)

// The history table and the summary's table of recent results share these columns.
const (
	eventColumn    = 0
	dateColumn     = 1
	positionColumn = 3
	timeColumn     = 4
	ageGradeColumn = 5
)

const maxEventNameLength = 200

var (
	// The second group is empty in a link to an event, and names the occurrence in a link to one day's results.
	resultsPathPattern = regexp.MustCompile(`^/([^/]+)/results(?:/(.*?)/?)?$`)
	timePattern        = regexp.MustCompile(`^(?:(\d{1,2}):)?(\d{1,3}):([0-5]\d)$`)
	ageGradePattern    = regexp.MustCompile(`^(\d{1,3})(?:[.,](\d{1,2}))? ?%$`)
)

type resultsLink struct {
	host       string
	slug       string
	occurrence string
}

func findResultsLink(cell *goquery.Selection) (resultsLink, bool) {
	for _, anchor := range cell.Find("a[href]").EachIter() {
		target, err := url.Parse(strings.TrimSpace(anchor.AttrOr("href", "")))
		if err != nil {
			continue
		}
		match := resultsPathPattern.FindStringSubmatch(strings.ToLower(target.Path))
		if match != nil && slugPattern.MatchString(match[1]) {
			return resultsLink{host: target.Hostname(), slug: match[1], occurrence: match[2]}, true
		}
	}
	return resultsLink{}, false
}

// parseResultRow reads the shared columns other than the date.
func parseResultRow(cells *goquery.Selection) (provider.Result, error) {
	link, hasLink := findResultsLink(cells.Eq(eventColumn))
	name := getText(cells.Eq(eventColumn))
	if !hasLink || len(name) > maxEventNameLength {
		return provider.Result{}, errors.New("the first cell is not a link to an event")
	}
	position, positionErr := parseInteger("position", getText(cells.Eq(positionColumn)))
	timeSeconds, timeErr := parseTime(getText(cells.Eq(timeColumn)))
	return provider.Result{
		EventSlug:      link.slug,
		EventShortName: name,
		EventHost:      link.host,
		IsJunior:       strings.HasSuffix(link.slug, "-juniors"),
		Position:       position,
		TimeSeconds:    timeSeconds,
		AgeGrade:       parseAgeGrade(getText(cells.Eq(ageGradeColumn))),
	}, errors.Join(positionErr, timeErr)
}

func parseInteger(fieldName, text string) (int, error) {
	value, err := strconv.ParseUint(text, 10, 16)
	if err != nil {
		return 0, errors.New(fieldName + " is not a number from 0 to 65535")
	}
	return int(value), nil
}

// parseTime returns the seconds of MM:SS or H:MM:SS.
func parseTime(text string) (int, error) {
	seconds := 0
	if match := timePattern.FindStringSubmatch(text); match != nil {
		for _, part := range match[1:] {
			value, _ := strconv.Atoi(part) // Absent hours count as 0.
			seconds = seconds*60 + value
		}
	}
	if seconds == 0 {
		return 0, errors.New("time is not MM:SS or H:MM:SS")
	}
	return seconds, nil
}

// parseAgeGrade returns nil for a finisher without a grade, which is shown as nothing, a dash or 0%.
func parseAgeGrade(text string) *float64 {
	match := ageGradePattern.FindStringSubmatch(text)
	if match == nil {
		return nil
	}
	grade, err := strconv.ParseFloat(match[1]+"."+match[2], 64)
	if err != nil || grade == 0 {
		return nil
	}
	return &grade
}

// parseServedDate accepts the two formats that the website sends before any script has run.
func parseServedDate(text string) (time.Time, error) {
	for _, layout := range []string{"02/01/2006", time.DateOnly} {
		if date, err := time.Parse(layout, text); err == nil {
			return date, nil
		}
	}
	return time.Time{}, errors.New("date is not DD/MM/YYYY or YYYY-MM-DD")
}
