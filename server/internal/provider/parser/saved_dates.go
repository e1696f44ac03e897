package parser

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// The first event was held on this date.
var earliestRunDate = time.Date(2004, time.October, 2, 0, 0, 0, 0, time.UTC)

// The local date in the easternmost time zone is this far ahead of UTC.
const maxUTCOffset = 14 * time.Hour

var (
	numberPattern = regexp.MustCompile(`\d+`)
	wordPattern   = regexp.MustCompile(`\pL{3,}`)
)

// resolveDates reads every date as day-first and as month-first, and returns the reading that the table
// supports. The evidence, strongest first: impossible dates, run numbers, weekdays, the order of the rows.
func resolveDates(table historyTable, now time.Time) ([]time.Time, error) {
	dayFirst, isDayFirstPossible := parseLocalDates(table.dateTexts, true, now)
	monthFirst, isMonthFirstPossible := parseLocalDates(table.dateTexts, false, now)
	switch {
	case !isDayFirstPossible && !isMonthFirstPossible:
		return nil, newError(ErrAmbiguousDates, "the dates are impossible with the day first and with the month first")
	case !isMonthFirstPossible || slices.Equal(dayFirst, monthFirst):
		return dayFirst, nil
	case !isDayFirstPossible:
		return monthFirst, nil
	}
	switch cmp.Or(
		cmp.Compare(countRunNumberConflicts(table, dayFirst), countRunNumberConflicts(table, monthFirst)),
		cmp.Compare(countUnusualWeekdays(table, dayFirst), countUnusualWeekdays(table, monthFirst)),
		compareRowOrder(table, dayFirst, monthFirst),
	) {
	case -1:
		return dayFirst, nil
	case 1:
		return monthFirst, nil
	default:
		return nil, newError(ErrAmbiguousDates, "the dates fit both with the day first and with the month first")
	}
}

func parseLocalDates(texts []string, isDayFirst bool, now time.Time) (dates []time.Time, isPossible bool) {
	for _, text := range texts {
		date, isValid := parseLocalDate(text, isDayFirst)
		if !isValid || date.Before(earliestRunDate) || date.After(now.Add(maxUTCOffset)) {
			return nil, false
		}
		dates = append(dates, date)
	}
	return dates, true
}

// parseLocalDate reads three numbers with any separators, or two and an English month name. isDayFirst
// matters only for three numbers that end with the year.
func parseLocalDate(text string, isDayFirst bool) (date time.Time, isValid bool) {
	var numbers []int
	for _, digits := range numberPattern.FindAllString(text, 4) {
		number, _ := strconv.Atoi(digits) // An overflow gives a number that no date has.
		numbers = append(numbers, number)
	}
	var year, month, day int
	switch {
	case len(numbers) == 2:
		day, month, year = numbers[0], findMonthNumber(text), numbers[1]
	case len(numbers) != 3:
		return time.Time{}, false
	case numbers[0] >= earliestRunDate.Year():
		year, month, day = numbers[0], numbers[1], numbers[2]
	case isDayFirst:
		day, month, year = numbers[0], numbers[1], numbers[2]
	default:
		month, day, year = numbers[0], numbers[1], numbers[2]
	}
	date = time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	return date, date.Year() == year && int(date.Month()) == month && date.Day() == day
}

// findMonthNumber returns the month whose English name a word of text abbreviates, or 0.
func findMonthNumber(text string) int {
	for _, word := range wordPattern.FindAllString(strings.ToLower(text), -1) {
		for month := time.January; month <= time.December; month++ {
			if strings.HasPrefix(strings.ToLower(month.String()), word) {
				return int(month)
			}
		}
	}
	return 0
}

// countRunNumberConflicts counts consecutive visits to an event between which its run number does not rise,
// or rises faster than a weekly event's can.
func countRunNumberConflicts(table historyTable, dates []time.Time) int {
	// Christmas, New Year and a national day can each add a run to a year.
	const maxExtraRunsPerYear = 3
	indexesBySlug := map[string][]int{}
	for index, result := range table.results {
		indexesBySlug[result.EventSlug] = append(indexesBySlug[result.EventSlug], index)
	}
	conflictCount := 0
	for _, indexes := range indexesBySlug {
		slices.SortFunc(indexes, func(a, b int) int { return dates[a].Compare(dates[b]) })
		for position, later := range indexes[1:] {
			earlier := indexes[position]
			runCount := table.results[later].RunNumber - table.results[earlier].RunNumber
			weekCount := int(dates[later].Sub(dates[earlier]) / (7 * 24 * time.Hour))
			if runCount <= 0 || runCount > weekCount+maxExtraRunsPerYear*(1+weekCount/52) {
				conflictCount++
			}
		}
	}
	return conflictCount
}

func countUnusualWeekdays(table historyTable, dates []time.Time) int {
	count := 0
	for index, date := range dates {
		usualWeekday := time.Saturday
		if table.results[index].IsJunior {
			usualWeekday = time.Sunday
		}
		if date.Weekday() != usualWeekday {
			count++
		}
	}
	return count
}

// compareRowOrder is negative when only first is in the website's order, newest first, and positive when
// only second is. The order of a table that the user has sorted says nothing.
func compareRowOrder(table historyTable, first, second []time.Time) int {
	compareNewestFirst := func(a, b time.Time) int { return b.Compare(a) }
	isFirstOrdered := slices.IsSortedFunc(first, compareNewestFirst)
	switch {
	case table.isResorted || isFirstOrdered == slices.IsSortedFunc(second, compareNewestFirst):
		return 0
	case isFirstOrdered:
		return -1
	default:
		return 1
	}
}
