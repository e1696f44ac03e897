package schedule_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

const (
	athleteCount = 1000
	tickInterval = 30 * time.Minute
	// Fetching each athlete with one request at every tick of a 48-hour weekend.
	baselineRequestCount = athleteCount * 96
)

// The weights follow the size of each region. storedStartTime is empty where the catalogue has none.
var regions = []struct {
	slug, timeZone, startTime, storedStartTime string
	weight                                     int
}{
	{"auckland", "Pacific/Auckland", "08:00", "08:00", 1},
	{"sydney", "Australia/Sydney", "08:00", "08:00", 3},
	{"darwin", "Australia/Darwin", "07:00", "07:00", 1},
	{"tokyo", "Asia/Tokyo", "08:00", "", 1},
	{"durban", "Africa/Johannesburg", "08:00", "08:00", 2},
	{"warsaw", "Europe/Warsaw", "09:00", "", 1},
	{"london", "Europe/London", "09:00", "09:00", 8},
	{"london-juniors", "Europe/London", "09:00", "09:00", 2},
	{"seattle", "America/Los_Angeles", "07:30", "", 1},
}

type publication struct {
	athleteID   string
	athlete     Athlete
	publishedAt time.Time
}

// seedWeekend links and syncs the athletes, and returns a pending result for a random half of them.
func seedWeekend(t *testing.T, f *Fixture) []publication {
	var regionIndexes []int
	for index, region := range regions {
		f.AddEvent(region.slug, region.slug, region.timeZone, region.storedStartTime)
		for range region.weight {
			regionIndexes = append(regionIndexes, index)
		}
	}
	random := rand.New(rand.NewPCG(1, 2))
	var publications []publication
	for index, rank := range random.Perm(athleteCount) {
		athleteID, region := fmt.Sprintf("A%d", index), regions[regionIndexes[index%len(regionIndexes)]]
		ageCategory, runDate := "VW40-44", "2026-06-13"
		if region.slug == "london-juniors" {
			ageCategory, runDate = "JW10", "2026-06-14"
		}
		athlete := Athlete{AgeCategory: ageCategory, Results: []provider.Result{NewResult(region.slug, "2026-06-06", 1500)}}
		f.Provider.SetAthlete(athleteID, athlete)
		f.AddAccount(athleteID)
		f.Sync(athleteID)
		if rank >= athleteCount/2 {
			continue
		}
		location, err := time.LoadLocation(region.timeZone)
		RequireNoError(t, err)
		start, err := time.ParseInLocation("2006-01-02 15:04", runDate+" "+region.startTime, location)
		RequireNoError(t, err)
		athlete.Results = append(athlete.Results, NewResult(region.slug, runDate, 1490))
		publications = append(publications, publication{athleteID, athlete, start.Add(time.Duration(60+random.IntN(241)) * time.Minute)})
	}
	return publications
}

// The count covers all 67 hours in which it is the weekend in any of the regions, with their catch-ups.
func TestSimulatedWeekend(t *testing.T) {
	f := New(t)
	f.SetTime(ParseTime("2026-06-12T12:00:00Z"))
	end := ParseTime("2026-06-15T07:00:00Z")
	publications := seedWeekend(t, f)
	f.Execute("ANALYZE")
	scheduler := newScheduler(f)

	for f.Now().Before(end) {
		publishedCount := 0
		for _, pending := range publications {
			if !pending.publishedAt.After(f.Now().Add(tickInterval)) {
				f.Provider.SetAthlete(pending.athleteID, pending.athlete)
				publishedCount++
			}
		}

		runTicks(t, f, 1, tickInterval, scheduler)

		f.AssertRows("SELECT count(*)::text FROM results WHERE run_date >= '2026-06-13'", fmt.Sprint(publishedCount))
	}

	f.AssertRows("SELECT count(*)::text FROM notifications", fmt.Sprint(athleteCount/2))
	requestCount := len(f.Provider.TakeRequests())
	t.Logf("%d requests, %.1f times fewer than %d", requestCount, float64(baselineRequestCount)/float64(requestCount), baselineRequestCount)
	if requestCount*5 > baselineRequestCount {
		t.Errorf("request count = %d, expected at most %d", requestCount, baselineRequestCount/5)
	}
}
