package app_test

import (
	"fmt"
	"net/http"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

type jsonObject = map[string]any

var (
	newResult      = syncfixture.NewResult
	requireNoError = syncfixture.RequireNoError
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	syncfixture.AssertEqual(t, expected, actual)
}

func assertContains(t *testing.T, text, expectedPart string) {
	t.Helper()
	if !strings.Contains(text, expectedPart) {
		t.Errorf("expected %q in %q", expectedPart, text)
	}
}

func failProvider(server *apptest.Server, err error) {
	server.Provider.FailPages(err, syncfixture.HistoryPage, syncfixture.SummaryPage)
}

func getAthlete(client *apptest.Client, athleteID string) api.Athlete {
	return apptest.Decode[api.Athlete](client.Get("/athletes/"+athleteID), http.StatusOK)
}

func getHistory(client *apptest.Client, athleteID string) api.ResultHistory {
	return apptest.Decode[api.ResultHistory](client.Get("/athletes/"+athleteID+"/results"), http.StatusOK)
}

// listResults describes each result as "date seconds activity", followed by " PB" where it is one.
func listResults(client *apptest.Client, athleteID string) []string {
	var descriptions []string
	for _, result := range getHistory(client, athleteID).Results {
		description := fmt.Sprintf("%s %d %s", result.RunDate, result.TimeSeconds, result.ActivityType)
		if result.IsPB {
			description += " PB"
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func markResult(client *apptest.Client, athleteID, resultID, activityType string) apptest.Response {
	return client.Send(http.MethodPut, "/athletes/"+athleteID+"/results/"+resultID+"/activity-type", jsonObject{"activityType": activityType})
}

func getProfile(client *apptest.Client) api.Profile {
	return apptest.Decode[api.Profile](client.Get("/profile"), http.StatusOK)
}

func updateProfile(client *apptest.Client, body jsonObject) api.Profile {
	return apptest.Decode[api.Profile](client.Send(http.MethodPut, "/profile", body), http.StatusOK)
}

func postFollow(client *apptest.Client, athleteID string) apptest.Response {
	return client.Send(http.MethodPost, "/follows", jsonObject{"athleteId": athleteID})
}

func followUnverified(client *apptest.Client, athleteID string) {
	client.Send(http.MethodPost, "/follows", jsonObject{"athleteId": athleteID, "allowUnverified": true}).RequireStatus(http.StatusCreated)
}

func listFollows(client *apptest.Client) []api.Follow {
	return apptest.Decode[api.FollowList](client.Get("/follows"), http.StatusOK).Follows
}

func listFollowedIDs(client *apptest.Client) []string {
	var athleteIDs []string
	for _, follow := range listFollows(client) {
		athleteIDs = append(athleteIDs, follow.AthleteID)
	}
	return athleteIDs
}

func createDeviceCode(client *apptest.Client) string {
	return apptest.Decode[api.DeviceCode](client.Send(http.MethodPost, "/me/device-codes", nil), http.StatusCreated).Code
}

func postCode(server *apptest.Server, code string) apptest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/code", jsonObject{"code": code})
}

func buildSavedHistory(athleteID string, results ...provider.Result) provider.History {
	for index := range results {
		results[index].EventHost = "results.example"
	}
	return provider.History{Athlete: provider.Athlete{ID: athleteID, FirstName: "Imogen", LastNameInitial: "S"}, Results: results}
}

// renderPage returns a saved page of Imogen S. The provider names every athlete Alex E.
func renderPage(athleteID string, results ...provider.Result) string {
	return providertest.RenderHistoryPage(buildSavedHistory(athleteID, results...))
}

func uploadPage(client *apptest.Client, athleteID, page string) apptest.Response {
	return client.Upload("/athletes/"+athleteID+"/imports", "file", page)
}

func listUploadedFiles(t *testing.T, server *apptest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Config.UploadDirectory, "*", "*"))
	requireNoError(t, err)
	return paths
}

// countStatuses sends requestCount requests at once, and counts the responses by status.
func countStatuses(requestCount int, send func(index int) apptest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
