package schedule

import (
	"time"
)

const (
	passInterval = 30 * time.Minute

	// Offsets from local midnight.
	catchUpOffset = 4 * time.Hour
	// The range of start times across the regions that have no known one.
	earliestStartOffset = 7*time.Hour + 30*time.Minute
	latestStartOffset   = 9*time.Hour + 30*time.Minute

	// Results are usually published in this range after the start.
	minPublishingDelay = time.Hour
	maxPublishingDelay = 5 * time.Hour

	maxRetryExponent = 6
)

// Offsets from local midnight of the Sunday checks for a Saturday result that is late.
var lateResultOffsets = []time.Duration{12 * time.Hour, 18 * time.Hour}

// pollingState is what the next check of one athlete at one home event depends on.
type pollingState struct {
	location      *time.Location
	startTime     string // Local HH:MM, or empty when unknown.
	isJunior      bool
	latestRunDate time.Time // Midnight UTC, or the zero time.
	attemptedAt   time.Time
	failureCount  int
}

// computeDueTime returns the time of the first check after the latest attempt.
func computeDueTime(state pollingState) time.Time {
	dueAt := findNextRegularCheck(state)
	if state.failureCount == 0 {
		return dueAt
	}
	retryDelay := passInterval << min(state.failureCount-1, maxRetryExponent)
	if retryAt := state.attemptedAt.Truncate(passInterval).Add(retryDelay); retryAt.Before(dueAt) {
		return retryAt
	}
	return dueAt
}

// findNextRegularCheck terminates by the next local day, because every day has a catch-up.
func findNextRegularCheck(state pollingState) time.Time {
	for year, month, day := state.attemptedAt.In(state.location).Date(); ; day++ {
		for _, offset := range listCheckOffsets(state, time.Date(year, month, day, 0, 0, 0, 0, time.UTC)) {
			// Wall-clock minutes, unlike an added duration, stay right when daylight saving time changes.
			checkAt := time.Date(year, month, day, 0, int(offset.Minutes()), 0, 0, state.location)
			if checkAt.After(state.attemptedAt) {
				return checkAt
			}
		}
	}
}

// listCheckOffsets returns the checks of one local date as ascending offsets from its midnight.
func listCheckOffsets(state pollingState, date time.Time) []time.Duration {
	offsets := []time.Duration{catchUpOffset}
	switch {
	case isEventDay(date, state.isJunior):
		if state.latestRunDate.Before(date) {
			offsets = append(offsets, listEventDayOffsets(state.startTime)...)
		}
	case date.Weekday() == time.Sunday:
		if saturday := date.AddDate(0, 0, -1); state.latestRunDate.Before(saturday) {
			offsets = append(offsets, lateResultOffsets...)
		}
	}
	return offsets
}

// isEventDay counts Sunday for juniors only, because no other event is held then.
func isEventDay(date time.Time, isJunior bool) bool {
	_, month, day := date.Date()
	return date.Weekday() == time.Saturday ||
		(date.Weekday() == time.Sunday && isJunior) ||
		(month == time.December && day == 25) ||
		(month == time.January && day == 1)
}

// listEventDayOffsets covers every pass of the publishing hours, then doubles the interval until midnight.
func listEventDayOffsets(startTime string) []time.Duration {
	earliestStart, latestStart := earliestStartOffset, latestStartOffset
	if start, err := time.Parse("15:04", startTime); err == nil {
		earliestStart = time.Duration(start.Hour())*time.Hour + time.Duration(start.Minute())*time.Minute
		latestStart = earliestStart
	}
	var offsets []time.Duration
	interval := passInterval
	for offset := earliestStart + minPublishingDelay; offset < 24*time.Hour; offset += interval {
		offsets = append(offsets, offset)
		if offset >= latestStart+maxPublishingDelay {
			interval *= 2
		}
	}
	return offsets
}
