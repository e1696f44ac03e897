package app_test

import (
	"net/http"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/provider"
)

const personalBestID = "A100_2026-05-09_bushy"

var resultsWithMarkedWalk = []string{"2026-05-16 1445 run PB", "2026-05-09 1445 walk", "2026-05-02 1510 run"}

func TestMarkMovesThePBForThatAccountOnly(t *testing.T) {
	server := apptest.Start(t, nil)
	owner, other := server.Link("A100"), server.Link("A100")
	unmarked := listResults(other, "A100")

	markResult(owner, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)

	assertEqual(t, resultsWithMarkedWalk, listResults(owner, "A100"))
	assertEqual(t, unmarked, listResults(other, "A100"))
}

func TestMarkingAsARunAgainRestoresThePB(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	unmarked := listResults(client, "A100")

	markResult(client, "A100", personalBestID, "jog").RequireStatus(http.StatusNoContent)
	markResult(client, "A100", personalBestID, "run").RequireStatus(http.StatusNoContent)

	assertEqual(t, unmarked, listResults(client, "A100"))
}

func TestMarkAppliesToTheLatestResultOfAFollow(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	markResult(client, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)
	updateProfile(client, jsonObject{"linkedAthleteId": "A200"})

	follow := apptest.Decode[api.Follow](postFollow(client, "A100"), http.StatusCreated)

	assertEqual(t, true, follow.LatestResult.IsPB)
}

func TestMarkSurvivesASyncThatCorrectsTheResult(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	markResult(client, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)

	server.Provider.SetResults("A100", newResult("bushy", "2026-05-09", 3000))
	server.Sync("A100")

	assertEqual(t, []string{"2026-05-09 3000 walk"}, listResults(client, "A100"))
}

func TestMarkSurvivesAnImport(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	markResult(client, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)

	uploadPage(client, "A100", renderPage("A100", newResult("bushy", "2026-05-09", 1445), newResult("bushy", "2026-05-23", 1600))).
		RequireStatus(http.StatusOK)

	assertEqual(t, []string{"2026-05-23 1600 run PB", "2026-05-09 1445 walk"}, listResults(client, "A100"))
}

func TestMarkSurvivesTheEventMovingFromAnImportToAHistoryToTheCatalogue(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A200")
	result := newResult("zoo", "2026-05-23", 1600)
	uploadPage(client, "A200", renderPage("A200", result)).RequireStatus(http.StatusOK)
	markResult(client, "A200", getHistory(client, "A200").Results[0].ID, "walk").RequireStatus(http.StatusNoContent)

	server.AdvanceTime(time.Minute)
	server.Provider.SetResults("A200", result)
	server.Sync("A200")
	_, err := server.App.Services.Catalogue.ForceImport(t.Context(), []provider.Event{
		{ID: "77", Slug: "zoo", Name: "Zoo parkrun", ShortName: "Zoo", Lat: 51.5, Lng: -0.15},
	})
	requireNoError(t, err)

	assertEqual(t, "77", getHistory(client, "A200").Results[0].EventID)
	assertEqual(t, []string{"2026-05-23 1600 walk"}, listResults(client, "A200"))
}

func TestOnlyTheLinkedAthleteCanBeMarked(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	markResult(client, "A300", "A300_2026-05-16_york", "walk").RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestMarkOfAnUnknownResultIsNotFound(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")

	for _, resultID := range []string{"A100_2026-05-10_bushy", "A100_2026-05-09_york", "A300_2026-05-09_bushy", "17"} {
		markResult(client, "A100", resultID, "walk").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	}
	server.AssertRows("SELECT event_id FROM activity_marks")
}
