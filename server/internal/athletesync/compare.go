package athletesync

import (
	"cmp"
	"slices"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

type resultKey struct {
	unixDate int64
	eventID  string
}

func buildResultKey(runDate time.Time, eventID string) resultKey {
	return resultKey{runDate.Unix(), eventID}
}

// fillGenderPositions completes results in place. A history has no gender positions and a summary only the
// latest 10, so the older ones come from stored.
func fillGenderPositions(results, stored []store.Result, recent []provider.Result, eventIDs map[string]string) {
	positions := map[resultKey]*int{}
	for _, result := range stored {
		positions[buildResultKey(result.RunDate, result.EventID)] = result.GenderPosition
	}
	for _, result := range recent {
		key := buildResultKey(result.RunDate, eventIDs[result.EventSlug])
		positions[key] = cmp.Or(result.GenderPosition, positions[key])
	}
	for index, result := range results {
		results[index].GenderPosition = cmp.Or(result.GenderPosition, positions[buildResultKey(result.RunDate, result.EventID)])
	}
}

// findNewResults returns the results that stored lacks, except corrections: those that replace a removed
// result of the same date, or of the same event occurrence.
func findNewResults(results, stored []store.Result) []store.Result {
	removed := subtractResults(stored, results)
	return slices.DeleteFunc(subtractResults(results, stored), func(added store.Result) bool {
		return slices.ContainsFunc(removed, func(old store.Result) bool {
			return old.RunDate.Equal(added.RunDate) || (old.EventID == added.EventID && old.RunNumber == added.RunNumber)
		})
	})
}

func subtractResults(results, excluded []store.Result) []store.Result {
	isExcluded := map[resultKey]bool{}
	for _, result := range excluded {
		isExcluded[buildResultKey(result.RunDate, result.EventID)] = true
	}
	return slices.DeleteFunc(slices.Clone(results), func(result store.Result) bool {
		return isExcluded[buildResultKey(result.RunDate, result.EventID)]
	})
}

// containsRecentResults reports whether stored holds every result of recent with the same time and positions.
func containsRecentResults(stored []store.ListRecentResultsBySlugRow, recent []provider.Result) bool {
	for _, result := range recent {
		isStored := slices.ContainsFunc(stored, func(row store.ListRecentResultsBySlugRow) bool {
			hasGenderPosition := result.GenderPosition == nil ||
				(row.GenderPosition != nil && *row.GenderPosition == *result.GenderPosition)
			return row.Slug == result.EventSlug && row.RunDate.Equal(result.RunDate) &&
				row.TimeSeconds == result.TimeSeconds && row.Position == result.Position && hasGenderPosition
		})
		if !isStored {
			return false
		}
	}
	return true
}
