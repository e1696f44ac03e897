package app_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	"pgregory.net/rapid"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/propertytest"
	"saturdayfive/server/internal/provider"
)

func TestOnlyTheEarlierOfTwoEqualTimesIsThePB(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")

	assertEqual(t, []string{"2026-05-16 1445 run", "2026-05-09 1445 run PB", "2026-05-02 1510 run"}, listResults(client, "A100"))
}

func TestEmptyHistoryIsAnEmptyArray(t *testing.T) {
	client := apptest.Start(t, nil).Link("A200")

	assertContains(t, string(client.Get("/athletes/A200/results").Body), `"results":[]`)
}

func TestEachSeriesHasItsOwnPB(t *testing.T) {
	server := apptest.Start(t, nil)
	junior := newResult("york-juniors", "2026-05-03", 570)
	junior.IsJunior = true
	server.Provider.SetResults("A400", newResult("york", "2026-05-02", 1680), junior, newResult("york", "2026-05-09", 4065))

	assertEqual(t, []string{"2026-05-09 4065 run", "2026-05-03 570 run PB", "2026-05-02 1680 run PB"}, listResults(server.Link("A400"), "A400"))
}

func TestTwoRunsOnOneDateHaveDistinctIDsAndOnePB(t *testing.T) {
	server := apptest.Start(t, nil)
	server.Provider.SetResults("A400", newResult("bushy", "2020-01-01", 1500), newResult("york", "2020-01-01", 1500))

	results := getHistory(server.Link("A400"), "A400").Results

	assertEqual(t, []string{"A400_2020-01-01_york", "A400_2020-01-01_bushy"}, []string{results[0].ID, results[1].ID})
	assertEqual(t, []bool{false, true}, []bool{results[0].IsPB, results[1].IsPB})
}

func TestResultOutsideTheCatalogueKeepsItsNameAndNullFields(t *testing.T) {
	server := apptest.Start(t, nil)
	server.Provider.SetResults("A400", provider.Result{
		EventSlug: "zoo", EventShortName: "The Zoo", RunDate: syncfixture.ParseDate("2020-01-01"), RunNumber: 7, TimeSeconds: 1500, Position: 3,
	})

	assertEqual(t, []api.Result{{
		ID: "A400_2020-01-01_closed-zoo", AthleteID: "A400", EventID: "closed-zoo", EventShortName: "The Zoo",
		RunDate: "2020-01-01", RunNumber: 7, TimeSeconds: 1500, Position: 3, IsPB: true, ActivityType: "run",
	}}, getHistory(server.Link("A400"), "A400").Results)
}

func TestAthleteHasDistinctVolunteerDates(t *testing.T) {
	server := apptest.Start(t, nil)
	earlier, later := syncfixture.ParseDate("2026-01-03"), syncfixture.ParseDate("2026-02-07")
	server.Provider.SetAthlete("A900", syncfixture.Athlete{VolunteerRoles: []provider.VolunteerRole{
		{EventSlug: "york", Date: later, Role: "Marshal"},
		{EventSlug: "york", Date: earlier, Role: "Marshal"},
		{EventSlug: "york", Date: earlier, Role: "Timekeeper"},
	}})

	athlete := getAthlete(server.Link("A100"), "A900")

	assertEqual(t, 2, athlete.VolunteerCount)
	assertEqual(t, []string{"2026-01-03", "2026-02-07"}, athlete.VolunteerDates)
}

func TestReadOfFreshDataMakesNoProviderRequest(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	server.Provider.TakeRequests()
	server.AdvanceTime(time.Hour)

	getHistory(client, "A100")
	server.Stop()

	assertEqual(t, nil, server.Provider.TakeRequests())
}

func TestReadOfStaleDataRefreshesWithoutWaiting(t *testing.T) {
	for _, path := range []string{"/athletes/A300", "/athletes/A300/results", "/follows"} {
		t.Run(path, func(t *testing.T) {
			server := apptest.Start(t, nil)
			client := server.Link("A100")
			postFollow(client, "A300").RequireStatus(http.StatusCreated)
			server.Provider.SetResults("A300", newResult("york", "2026-05-16", 1800), newResult("york", "2026-06-13", 1700))
			server.AdvanceTime(time.Hour + time.Second)
			blocked, release := server.Provider.BlockRequests()

			client.Get(path).RequireStatus(http.StatusOK)

			<-blocked
			release()
			syncfixture.WaitUntil(t, func() bool { return len(listResults(client, "A300")) == 2 })
		})
	}
}

func TestProviderFailureKeepsTheStoredHistoryAndSetsProviderStatus(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	expected := getHistory(client, "A100")
	expected.ProviderStatus = api.ProviderStatusRefused
	failProvider(server, provider.ErrRefused)
	server.AdvanceTime(2 * time.Hour)

	syncfixture.WaitUntil(t, func() bool { return getHistory(client, "A100").ProviderStatus != api.ProviderStatusOk })

	assertEqual(t, expected, getHistory(client, "A100"))
}

func TestResultsAreNotSentAgainUntilTheyChange(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	client.Header.Set("If-None-Match", `"other", `+client.Get("/athletes/A100/results").Header.Get("ETag"))

	client.Get("/athletes/A100/results").RequireStatus(http.StatusNotModified)
	markResult(client, "A100", "A100_2026-05-02_bushy", "jog").RequireStatus(http.StatusNoContent)
	client.Get("/athletes/A100/results").RequireStatus(http.StatusOK)
}

func TestLargeHistoryIsCompressed(t *testing.T) {
	server := apptest.Start(t, nil)
	var results []provider.Result
	for day := 10; day < 30; day++ {
		results = append(results, newResult("york", fmt.Sprintf("2026-05-%d", day), 1500))
	}
	server.Provider.SetResults("A400", results...)
	client := server.Link("A400")
	expected := client.Get("/athletes/A400/results").Body
	client.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(bytes.NewReader(client.Get("/athletes/A400/results").Body))
	requireNoError(t, err)
	actual, err := io.ReadAll(reader)
	requireNoError(t, err)

	assertEqual(t, string(expected), string(actual))
}

func TestMilestonesAreTheSeededThresholds(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")

	thresholds := map[api.MilestoneCategory][]int{}
	for _, milestone := range apptest.Decode[api.MilestoneList](client.Get("/milestones"), http.StatusOK).Milestones {
		thresholds[milestone.Category] = append(thresholds[milestone.Category], milestone.Threshold)
	}

	adult := []int{25, 50, 100, 250, 500, 1000}
	assertEqual(t, map[api.MilestoneCategory][]int{
		"run": adult, "walk": adult, "jog": adult, "volunteer": adult, "junior": {11, 21, 50, 100, 250},
	}, thresholds)
}

// Few distinct times make ties common.
func TestPBMatchesAReferenceImplementationInHistoryAndFollows(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	propertytest.Check(t, func(t *rapid.T) {
		results := make([]provider.Result, rapid.IntRange(1, 8).Draw(t, "resultCount"))
		bestBySeries := map[bool]provider.Result{}
		for index := range results {
			slug := rapid.SampledFrom([]string{"york", "york-juniors"}).Draw(t, "slug")
			result := newResult(slug, fmt.Sprintf("2026-05-1%d", index), rapid.IntRange(1500, 1502).Draw(t, "timeSeconds"))
			result.IsJunior = slug != "york"
			result.ActivityType = rapid.SampledFrom([]string{"run", "walk", "jog"}).Draw(t, "activityType")
			if best, hasBest := bestBySeries[result.IsJunior]; result.ActivityType == "run" && (!hasBest || result.TimeSeconds < best.TimeSeconds) {
				bestBySeries[result.IsJunior] = result
			}
			results[index] = result
		}
		server.Provider.SetResults("A300", results...)
		server.Sync("A300")

		actual := getHistory(client, "A300").Results
		for _, result := range append(actual, *listFollows(client)[0].LatestResult) {
			if expected := result.RunDate == bestBySeries[result.IsJunior].RunDate.Format(time.DateOnly); result.IsPB != expected {
				t.Fatalf("result %s: expected isPB %t", result.ID, expected)
			}
		}
	})
}
