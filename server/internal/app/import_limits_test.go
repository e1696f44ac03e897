package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/provider"
)

const selectUploadedSlugs = "SELECT slug FROM events WHERE id LIKE 'imported-%' ORDER BY slug"

// uploadResultsAt imports one result of A200 at each of slugs, which are not in the catalogue.
func uploadResultsAt(client *apptest.Client, slugs ...string) {
	var results []provider.Result
	for index, slug := range slugs {
		results = append(results, newResult(slug, fmt.Sprintf("2026-05-%d", 30-7*index), 1500))
	}
	uploadPage(client, "A200", renderPage("A200", results...)).RequireStatus(http.StatusOK)
}

func TestImportNeedsALinkOrAFollow(t *testing.T) {
	server := apptest.Start(t, nil)

	uploadPage(server.Link("A100"), "A300", newerPage).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)

	assertEqual(t, nil, listUploadedFiles(t, server))
}

func TestImportSurvivesAnUndoneUnfollow(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)

	client.Send(http.MethodDelete, "/follows/A300", nil).RequireStatus(http.StatusNoContent)
	uploadPage(client, "A100", renderPage("A100")).RequireStatus(http.StatusOK)
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	assertEqual(t, newerResults, listResults(client, "A300"))
}

func TestOnlyTheLatest10ImportsOfUnfollowedAthletesAreKept(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	failProvider(server, provider.ErrNotConfigured)
	uploadPage(client, "A100", renderPage("A100")).RequireStatus(http.StatusOK)

	for number := 10; number <= 22; number++ {
		client.Send(http.MethodDelete, fmt.Sprint("/follows/A", number-1), nil).RequireStatus(http.StatusNoContent)
		athleteID := fmt.Sprint("A", number)
		followUnverified(client, athleteID)
		uploadPage(client, athleteID, renderPage(athleteID)).RequireStatus(http.StatusOK)
	}

	expectedIDs := strings.Fields("A100 A12 A13 A14 A15 A16 A17 A18 A19 A20 A21 A22")
	server.AssertRows("SELECT athlete_id FROM imports ORDER BY id", expectedIDs...)
	assertEqual(t, len(expectedIDs), len(listUploadedFiles(t, server)))
}

func TestReplacedImportKeepsOnlyTheEventsInUse(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A200")
	uploadResultsAt(client, "home", "marked", "unused")
	results := getHistory(client, "A200").Results
	updateProfile(client, jsonObject{"homeEventId": results[0].EventID})
	markResult(client, "A200", results[1].ID, "walk").RequireStatus(http.StatusNoContent)

	uploadResultsAt(client, "new")

	server.AssertRows(selectUploadedSlugs, "home", "marked", "new")
}

func TestDeleteRemovesTheEventsOfItsImportsAndNoOthers(t *testing.T) {
	server := apptest.Start(t, nil)
	client, other := server.Link("A200"), server.Link("A200")
	uploadResultsAt(client, "private", "common")
	uploadResultsAt(other, "common")
	result := getHistory(client, "A200").Results[0]
	updateProfile(client, jsonObject{"homeEventId": result.EventID})
	markResult(client, "A200", result.ID, "walk").RequireStatus(http.StatusNoContent)

	client.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	server.AssertRows(selectUploadedSlugs, "common")
	assertEqual(t, []string{"2026-05-30 1500 run PB"}, listResults(other, "A200"))
}

func TestTruncatedUploadIsAnInvalidRequestAndLeavesNoFile(t *testing.T) {
	server := apptest.Start(t, nil)
	body := "--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + newerPage

	server.Link("A300").SendRaw(http.MethodPost, "/athletes/A300/imports", "multipart/form-data; boundary=x", strings.NewReader(body)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)

	assertEqual(t, nil, listUploadedFiles(t, server))
}
