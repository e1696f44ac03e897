package app_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

// startServerWithoutHistories returns a server whose provider has only the summary page of A400.
func startServerWithoutHistories(t *testing.T) *apptest.Server {
	server := apptest.Start(t, nil)
	server.Provider.SetAthlete("A400", syncfixture.Athlete{
		Results: []provider.Result{newResult("york", "2026-06-06", 1500)}, VolunteerCreditCount: 8,
	})
	server.Provider.FailPages(provider.ErrNotFound, syncfixture.HistoryPage)
	return server
}

var summaryOnlyAthlete = api.Athlete{ID: "A400", FirstName: "Alex", LastNameInitial: "E", VolunteerCount: 8}

func TestAthleteWithoutAHistoryPageLinksFromTheSummary(t *testing.T) {
	client := startServerWithoutHistories(t).Link("A400")

	assertEqual(t, summaryOnlyAthlete, client.Session.Athlete)
}

func TestAthleteWithoutAHistoryPageCanBeReadAndFollowed(t *testing.T) {
	client := startServerWithoutHistories(t).Link("A100")

	assertEqual(t, summaryOnlyAthlete, getAthlete(client, "A400"))
	assertEqual(t, summaryOnlyAthlete, apptest.Decode[api.Follow](postFollow(client, "A400"), http.StatusCreated).Athlete)
}

func TestMissingHistoryIsUnavailableWithoutAnotherRequest(t *testing.T) {
	server := startServerWithoutHistories(t)
	client := server.Link("A400")
	server.Provider.TakeRequests()

	client.Get("/athletes/A400/results").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeProviderUnavailable)

	assertEqual(t, nil, server.Provider.TakeRequests())
}

func TestMissingHistoryCanBeImported(t *testing.T) {
	client := startServerWithoutHistories(t).Link("A400")

	uploadPage(client, "A400", renderPage("A400", newResult("york", "2026-06-06", 1500))).RequireStatus(http.StatusOK)

	assertEqual(t, []string{"2026-06-06 1500 run PB"}, listResults(client, "A400"))
	assertEqual(t, 8, getAthlete(client, "A400").VolunteerCount)
}

func TestMissingHistoryArrivesOnceItsPageExists(t *testing.T) {
	server := startServerWithoutHistories(t)
	client := server.Link("A400")
	server.Provider.SetInterceptor(nil)

	server.AdvanceTime(10 * time.Minute)

	syncfixture.WaitUntil(t, func() bool { return client.Get("/athletes/A400/results").Status == http.StatusOK })
	assertEqual(t, []string{"2026-06-06 1500 run PB"}, listResults(client, "A400"))
}

func TestMissingHistoryWithARefusedSummaryIsNotAnUnknownNumber(t *testing.T) {
	server := apptest.Start(t, nil)
	errorsByPage := map[syncfixture.Page]error{syncfixture.HistoryPage: provider.ErrNotFound, syncfixture.SummaryPage: provider.ErrRefused}
	server.Provider.SetInterceptor(func(_ context.Context, request syncfixture.Request) error { return errorsByPage[request.Page] })

	postLink(server.NewClient(), jsonObject{"athleteId": "A100"}).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeProviderRefused)
}
