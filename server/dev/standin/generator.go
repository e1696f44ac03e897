package standin

import (
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"saturdayfive/server/internal/provider"
)

// juniorTimeRatio is a typical 2k time as a fraction of the same runner's 5k time.
const juniorTimeRatio = 0.37

var volunteerRoleNames = []string{"Marshal", "Timekeeper", "Barcode Scanning", "Finish Tokens", "Tail Walker", "Funnel Manager"}

// athleteRecord is everything that the stand-in knows about one athlete.
type athleteRecord struct {
	athlete provider.Athlete
	// standardSeconds is the 5k time that earns an age grade of 100%.
	standardSeconds int
	lastSaturday    time.Time
	results         []provider.Result // Oldest first.
	roles           []provider.VolunteerRole
	random          *rand.Rand
}

// runSeries describes weekly results whose times move from firstSeconds to lastSeconds, with noise.
type runSeries struct {
	runCount     int
	weekCount    int // The results are spread over this many weeks.
	lastWeeksAgo int
	firstSeconds int
	lastSeconds  int
	home         provider.Event
	// Each of awayEvents is visited once, and the remaining results are at home.
	awayEvents []provider.Event
}

// getLastSaturday returns the latest Saturday before the UTC date of now.
func getLastSaturday(now time.Time) time.Time {
	today := now.UTC().Truncate(24 * time.Hour)
	return today.AddDate(0, 0, -int(today.Weekday())-1)
}

// getEventDate returns the day on which event is held in the weekend that begins on saturday.
func getEventDate(event provider.Event, saturday time.Time) time.Time {
	if event.IsJunior {
		return saturday.AddDate(0, 0, 1)
	}
	return saturday
}

func (r *athleteRecord) getDate(event provider.Event, weeksAgo int) time.Time {
	return getEventDate(event, r.lastSaturday.AddDate(0, 0, -7*weeksAgo))
}

func (r *athleteRecord) addResult(event provider.Event, date time.Time, timeSeconds int) {
	equivalentSeconds := float64(timeSeconds)
	if event.IsJunior {
		equivalentSeconds /= juniorTimeRatio
	}
	// A logistic curve around a median of 28:20 approximates the share of finishers ahead.
	shareAhead := 1 / (1 + math.Exp((1700-equivalentSeconds)/210))
	weeksAgo := int(math.Ceil(r.lastSaturday.Sub(date).Hours() / (7 * 24)))
	r.results = append(r.results, provider.Result{
		EventSlug:      event.Slug,
		EventShortName: event.ShortName,
		EventHost:      event.Host,
		IsJunior:       event.IsJunior,
		RunDate:        date,
		RunNumber:      getLatestRunNumber(event) - weeksAgo,
		TimeSeconds:    timeSeconds,
		Position:       1 + int(shareAhead*float64(getFinisherCount(event))*(0.9+0.2*r.random.Float64())),
		AgeGrade:       new(math.Round(1e4*float64(r.standardSeconds)/equivalentSeconds) / 100),
		AgeCategory:    r.athlete.AgeCategory,
	})
	slices.SortStableFunc(r.results, func(a, b provider.Result) int { return a.RunDate.Compare(b.RunDate) })
}

// pickWeeks returns count distinct numbers of weeks ago below weekCount, in descending order, ending with 0.
func (r *athleteRecord) pickWeeks(count, weekCount int) []int {
	weeks := []int{0}
	for _, week := range r.random.Perm(weekCount - 1)[:count-1] {
		weeks = append(weeks, week+1)
	}
	slices.Sort(weeks)
	slices.Reverse(weeks)
	return weeks
}

// pickTime improves quickly at first and then levels off. A bad day costs more than a good day gains.
func (r *athleteRecord) pickTime(firstSeconds, lastSeconds int, progress float64) int {
	trendSeconds := float64(lastSeconds) + float64(firstSeconds-lastSeconds)*math.Pow(1-progress, 1.6)
	return int(trendSeconds * (1 + 0.012*r.random.NormFloat64() + 0.016*r.random.ExpFloat64()))
}

func (r *athleteRecord) addSeries(series runSeries) {
	events := append(slices.Repeat([]provider.Event{series.home}, series.runCount-len(series.awayEvents)), series.awayEvents...)
	r.random.Shuffle(len(events), func(i, j int) { events[i], events[j] = events[j], events[i] })
	for index, week := range r.pickWeeks(series.runCount, series.weekCount) {
		timeSeconds := r.pickTime(series.firstSeconds, series.lastSeconds, 1-float64(week)/float64(series.weekCount))
		r.addResult(events[index], r.getDate(events[index], series.lastWeeksAgo+week), timeSeconds)
	}
}

// addVolunteerRoles adds roles at event on count dates on which the athlete did not run.
func (r *athleteRecord) addVolunteerRoles(event provider.Event, count int) {
	for weeksAgo := 0; count > 0; weeksAgo += 1 + r.random.IntN(6) {
		date := r.getDate(event, weeksAgo)
		if !slices.ContainsFunc(r.results, func(result provider.Result) bool { return result.RunDate.Equal(date) }) {
			role := volunteerRoleNames[r.random.IntN(len(volunteerRoleNames))]
			r.roles = append(r.roles, provider.VolunteerRole{EventSlug: event.Slug, Date: date, Role: role})
			count--
		}
	}
}

// replaceResult gives the result at index another time and activity type.
func (r *athleteRecord) replaceResult(index, timeSeconds int, activityType string) {
	previous := r.results[index]
	r.results = slices.Delete(r.results, index, index+1)
	r.addResult(mustFindSampleEvent(previous.EventSlug), previous.RunDate, timeSeconds)
	r.results[index].ActivityType = activityType
}

func (r *athleteRecord) buildSummary() provider.Summary {
	const recentResultCount = 10
	genderShare := 0.78
	if strings.Contains(r.athlete.AgeCategory, "W") {
		genderShare = 0.22
	}
	recentResults := slices.Clone(r.results[max(0, len(r.results)-recentResultCount):])
	for index, result := range recentResults {
		recentResults[index].GenderPosition = new(1 + int(genderShare*float64(result.Position-1)))
	}
	return provider.Summary{
		Athlete:              r.athlete,
		ResultCount:          len(r.results),
		RecentResults:        recentResults,
		VolunteerCreditCount: len(r.roles),
		VolunteerRoles:       slices.Clone(r.roles),
	}
}
