package schedule

import (
	"cmp"
	"strings"
	"testing"
	"time"

	"pgregory.net/rapid"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/propertytest"
)

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

func TestChecksOfOneLocalDay(t *testing.T) {
	const (
		catchUpOnly = "04:00"
		eventDay    = "04:00 10:00 10:30 11:00 11:30 12:00 12:30 13:00 13:30 14:00 15:00 17:00 21:00"
	)
	testCases := map[string]struct {
		date, latestRunDate, timeZone string
		hasNoStartTime, isJunior      bool
		expected                      string
	}{
		"weekday":                          {date: "2026-06-10", expected: catchUpOnly},
		"Saturday":                         {date: "2026-06-13", latestRunDate: "2026-06-06", expected: eventDay},
		"Saturday in New Zealand":          {date: "2026-06-13", timeZone: "Pacific/Auckland", expected: eventDay},
		"Saturday with its result":         {date: "2026-06-13", latestRunDate: "2026-06-13", expected: catchUpOnly},
		"Sunday after a Saturday result":   {date: "2026-06-14", latestRunDate: "2026-06-13", expected: catchUpOnly},
		"Sunday without a Saturday result": {date: "2026-06-14", expected: "04:00 12:00 18:00"},
		"Sunday of a junior":               {date: "2026-06-14", latestRunDate: "2026-06-13", isJunior: true, expected: eventDay},
		"Sunday when the clocks change":    {date: "2026-03-29", isJunior: true, expected: eventDay},
		"25 December on a Friday":          {date: "2026-12-25", expected: eventDay},
		"1 January on a Friday":            {date: "2027-01-01", timeZone: "America/New_York", expected: eventDay},
		"Saturday without a start time": {
			date: "2026-06-13", hasNoStartTime: true,
			expected: "04:00 08:30 09:00 09:30 10:00 10:30 11:00 11:30 12:00 12:30 13:00 13:30 14:00 14:30 15:30 17:30 21:30",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			location := mustLoadLocation(cmp.Or(testCase.timeZone, "Europe/London"))
			midnight, err := time.ParseInLocation(time.DateOnly, testCase.date, location)
			syncfixture.RequireNoError(t, err)
			state := pollingState{
				location:      location,
				isJunior:      testCase.isJunior,
				latestRunDate: syncfixture.ParseDate(cmp.Or(testCase.latestRunDate, "2020-01-04")),
				attemptedAt:   midnight,
			}
			if !testCase.hasNoStartTime {
				state.startTime = "09:00"
			}

			var checks []string
			for dueAt := computeDueTime(state); dueAt.Before(midnight.AddDate(0, 0, 1)); dueAt = computeDueTime(state) {
				checks = append(checks, dueAt.In(location).Format("15:04"))
				state.attemptedAt = dueAt
			}

			syncfixture.AssertEqual(t, testCase.expected, strings.Join(checks, " "))
		})
	}
}

func TestRetryDelayDoublesUpToTheNextRegularCheck(t *testing.T) {
	for failureCount, expected := range map[int]string{
		1:   "2026-06-10T12:30:00Z",
		2:   "2026-06-10T13:00:00Z",
		3:   "2026-06-10T14:00:00Z",
		500: "2026-06-11T04:00:00Z",
	} {
		state := pollingState{location: time.UTC, attemptedAt: syncfixture.ParseTime("2026-06-10T12:07:00Z"), failureCount: failureCount}

		syncfixture.AssertEqual(t, syncfixture.ParseTime(expected), computeDueTime(state))
	}
}

func TestNextCheckFollowsTheAttemptWithinADay(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		timeZones := []string{"Europe/London", "Australia/Lord_Howe", "Pacific/Chatham", "America/St_Johns", "Pacific/Honolulu"}
		attemptedAt := time.Unix(rapid.Int64Range(1.7e9, 1.9e9).Draw(t, "attemptedAt"), 0)
		dueAt := computeDueTime(pollingState{
			location:     mustLoadLocation(rapid.SampledFrom(timeZones).Draw(t, "timeZone")),
			startTime:    rapid.SampledFrom([]string{"", "00:00", "07:00", "09:30", "23:59"}).Draw(t, "startTime"),
			isJunior:     rapid.Bool().Draw(t, "isJunior"),
			failureCount: rapid.IntRange(0, 1000).Draw(t, "failureCount"),
			attemptedAt:  attemptedAt,
		})
		if delay := dueAt.Sub(attemptedAt); delay <= 0 || delay > 25*time.Hour {
			t.Fatalf("delay = %s", delay)
		}
	})
}
