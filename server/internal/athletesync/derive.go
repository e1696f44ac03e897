package athletesync

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const defaultActivityType = "run"

// Profile holds the athlete fields that derive from a history.
type Profile struct {
	HomeEventID    *string
	IsJunior       bool
	RunCount       int
	JuniorRunCount int
}

// DeriveProfile computes the Profile of history. eventIDs maps each result's slug to its event id.
func DeriveProfile(history provider.History, eventIDs map[string]string, now time.Time) Profile {
	results := normaliseResults(history.Results, eventIDs)
	profile := Profile{
		HomeEventID: findHomeEventID(results, eventIDs, now),
		IsJunior:    isJuniorAthlete(history.Athlete.AgeCategory, results),
	}
	for _, result := range results {
		if result.IsJunior {
			profile.JuniorRunCount++
		} else {
			profile.RunCount++
		}
	}
	return profile
}

// BuildResults returns the rows of history, oldest first. eventIDs maps each result's slug to its event id.
// The athlete's age category is the most recent one, so it applies to the newest result only.
func BuildResults(history provider.History, eventIDs map[string]string) []store.Result {
	results := normaliseResults(history.Results, eventIDs)
	rows := make([]store.Result, len(results))
	for index, result := range results {
		ageCategory := result.AgeCategory
		if index == len(results)-1 {
			ageCategory = cmp.Or(ageCategory, history.Athlete.AgeCategory)
		}
		rows[index] = store.Result{
			AthleteID:      history.Athlete.ID,
			RunDate:        result.RunDate,
			EventID:        eventIDs[result.EventSlug],
			RunNumber:      result.RunNumber,
			TimeSeconds:    result.TimeSeconds,
			Position:       result.Position,
			GenderPosition: result.GenderPosition,
			AgeGrade:       result.AgeGrade,
			AgeCategory:    convertEmptyToNil(ageCategory),
			ActivityType:   cmp.Or(result.ActivityType, defaultActivityType),
		}
	}
	return rows
}

// normaliseResults sorts by date and event id, and keeps one result where two slugs name the same event.
func normaliseResults(results []provider.Result, eventIDs map[string]string) []provider.Result {
	compareKeys := func(a, b provider.Result) int {
		return cmp.Or(a.RunDate.Compare(b.RunDate), cmp.Compare(eventIDs[a.EventSlug], eventIDs[b.EventSlug]))
	}
	sorted := slices.SortedFunc(slices.Values(results), func(a, b provider.Result) int {
		return cmp.Or(compareKeys(a, b), cmp.Compare(a.EventSlug, b.EventSlug))
	})
	return slices.CompactFunc(sorted, func(a, b provider.Result) bool { return compareKeys(a, b) == 0 })
}

// findHomeEventID returns the most frequent event of the last 12 months, else of all time.
// results is oldest first. The more recently visited event wins a tie.
func findHomeEventID(results []provider.Result, eventIDs map[string]string, now time.Time) *string {
	yearAgo := now.AddDate(-1, 0, 0)
	if index := slices.IndexFunc(results, func(result provider.Result) bool { return result.RunDate.After(yearAgo) }); index >= 0 {
		results = results[index:]
	}
	visitCounts := map[string]int{}
	homeEventID := ""
	for _, result := range results {
		eventID := eventIDs[result.EventSlug]
		visitCounts[eventID]++
		if visitCounts[eventID] >= visitCounts[homeEventID] {
			homeEventID = eventID
		}
	}
	return convertEmptyToNil(homeEventID)
}

// isJuniorAthlete prefers the age category, because an adult can have junior results from childhood.
// results is oldest first.
func isJuniorAthlete(ageCategory string, results []provider.Result) bool {
	if ageCategory != "" {
		return strings.HasPrefix(ageCategory, "J")
	}
	return len(results) > 0 && results[len(results)-1].IsJunior
}

// countVolunteerDays returns the number of distinct role dates, or the credit total when there are no dates.
func countVolunteerDays(summary provider.Summary) int {
	if len(summary.VolunteerRoles) == 0 {
		return summary.VolunteerCreditCount
	}
	dates := map[int64]bool{}
	for _, role := range summary.VolunteerRoles {
		dates[role.Date.Unix()] = true
	}
	return len(dates)
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
