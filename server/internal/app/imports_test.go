package app_test

import (
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/imports"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

var (
	// The provider's newest result of A300 is 30:00 on 2026-05-16.
	newerPage    = renderPage("A300", newResult("bushy", "2026-05-30", 1750), newResult("bushy", "2026-05-23", 1700), newResult("york", "2026-05-16", 1800))
	newerResults = []string{"2026-05-30 1750 run", "2026-05-23 1700 run PB", "2026-05-16 1800 run"}

	providerResults = []string{"2026-05-16 1800 run PB"}
)

func TestImportWorksWithoutAProvider(t *testing.T) {
	server := apptest.Start(t, nil)
	failProvider(server, provider.ErrNotConfigured)
	client := server.OpenSession("/auth/link", jsonObject{"athleteId": "A300", "allowUnverified": true})

	summary := apptest.Decode[api.ImportSummary](uploadPage(client, "A0300", newerPage), http.StatusOK)

	assertEqual(t, 3, summary.ResultCount)
	assertEqual(t, newerResults, listResults(client, "A300"))
	assertEqual(t, api.Athlete{
		ID: "A300", FirstName: "Imogen", LastNameInitial: "S", HomeEventID: new("bushy"), LastSyncedAt: new(server.Now()),
	}, getAthlete(client, "A300"))
}

func TestImportAppliesToTheFollowsOfItsAccountOnly(t *testing.T) {
	server := apptest.Start(t, nil)
	importer, other := server.Link("A100"), server.Link("A100")
	postFollow(importer, "A300").RequireStatus(http.StatusCreated)
	fetched := apptest.Decode[api.Follow](postFollow(other, "A300"), http.StatusCreated)

	uploadPage(importer, "A300", newerPage).RequireStatus(http.StatusOK)

	follow := listFollows(importer)[0]
	assertEqual(t, []any{"Imogen", 3, "2026-05-30"}, []any{follow.Athlete.FirstName, follow.RunCount, follow.LatestResult.RunDate})
	assertEqual(t, []api.Follow{fetched}, listFollows(other))
	assertEqual(t, providerResults, listResults(other, "A300"))
}

func TestImportOfAnUnfetchedAthleteRevealsNothingToOthers(t *testing.T) {
	server := apptest.Start(t, nil)
	importer, other := server.Link("A100"), server.Link("A100")
	failProvider(server, provider.ErrRefused)
	followUnverified(importer, "A300")

	uploadPage(importer, "A300", newerPage).RequireStatus(http.StatusOK)

	for _, response := range []apptest.Response{other.Get("/athletes/A300"), other.Get("/athletes/A300/results"), postFollow(other, "A300")} {
		response.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeProviderRefused)
	}
}

func TestOldSavedPageDoesNotHideNewerProviderResults(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	server.AdvanceTime(time.Minute)

	for _, page := range []string{
		renderPage("A300"),
		renderPage("A300", newResult("york", "2026-04-25", 1500), newResult("york", "2026-04-18", 1500)),
	} {
		uploadPage(client, "A300", page).RequireStatus(http.StatusOK)
		assertEqual(t, providerResults, listResults(client, "A300"))
		assertEqual(t, client.Session.Athlete, getAthlete(client, "A300"))
	}
}

func TestImportedCorrectionAppliesAndKeepsTheFetchedGenderPosition(t *testing.T) {
	client := apptest.Start(t, nil).Link("A300")
	expected := getHistory(client, "A300").Results
	expected[0].TimeSeconds = 1790

	uploadPage(client, "A300", renderPage("A300", newResult("york", "2026-05-16", 1790))).RequireStatus(http.StatusOK)

	assertEqual(t, expected, getHistory(client, "A300").Results)
}

func TestLaterSyncSupersedesAnImport(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)

	server.AdvanceTime(time.Minute)
	server.Provider.SetResults("A300", newResult("york", "2026-06-13", 1600))
	server.Sync("A300")

	assertEqual(t, []string{"2026-06-13 1600 run PB"}, listResults(client, "A300"))
	assertEqual(t, "Alex", getAthlete(client, "A300").FirstName)
}

func TestFailedSyncLeavesTheImportInEffect(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)

	server.AdvanceTime(time.Minute)
	failProvider(server, provider.ErrRefused)
	assertEqual(t, true, errors.Is(server.Syncer.Sync(t.Context(), "A300"), provider.ErrRefused))

	assertEqual(t, newerResults, listResults(client, "A300"))
}

func TestOnlyTheLatestFileIsKeptUnderAGeneratedName(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	countStatuses(5, func(int) apptest.Response { return uploadPage(client, "A300", renderPage("A300")) })

	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)

	paths := listUploadedFiles(t, server)
	assertEqual(t, 1, len(paths))
	assertEqual(t, false, strings.Contains(filepath.Base(paths[0]), "results"))
	content, err := os.ReadFile(paths[0])
	requireNoError(t, err)
	assertEqual(t, newerPage, string(content))
}

func padPage(page string, byteCount int) string {
	return page + strings.Repeat(" ", byteCount-len(page))
}

func TestPageOfExactly5MBIsAccepted(t *testing.T) {
	client := apptest.Start(t, nil).Link("A300")

	uploadPage(client, "A300", padPage(newerPage, imports.MaxPageByteCount)).RequireStatus(http.StatusOK)
}

func TestRejectedUploadNamesTheCauseAndChangesNothing(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)
	expectedFiles := listUploadedFiles(t, server)
	// Neither 2 April nor 4 February 2025 is a Saturday.
	ambiguousPage := providertest.RenderHistoryPageWithDates(buildSavedHistory("A300", newResult("york", "2025-04-02", 1500)), "2/1/2006")

	for page, expectedCode := range map[string]api.ProblemCode{
		"":                                       api.ProblemCodeImportWrongPage,
		"%PDF-1.7\x00\xff":                       api.ProblemCodeImportWrongPage,
		providertest.RenderPage("<h1>News</h1>"): api.ProblemCodeImportWrongPage,
		renderPage("A100"):                       api.ProblemCodeImportWrongAthlete,
		newerPage[:len(newerPage)-300]:           api.ProblemCodeImportIncomplete,
		ambiguousPage:                            api.ProblemCodeImportAmbiguousDates,
	} {
		uploadPage(client, "A300", page).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
	uploadPage(client, "A300", padPage(newerPage, imports.MaxPageByteCount+1)).
		RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
	client.Upload("/athletes/A300/imports", "page", newerPage).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)

	assertEqual(t, newerResults, listResults(client, "A300"))
	assertEqual(t, expectedFiles, listUploadedFiles(t, server))
}

func TestUnwritableUploadDirectoryChangesNothingAndRecovers(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	// A file in place of the account's directory fails the write for every user, root included.
	obstaclePath := filepath.Join(server.Config.UploadDirectory, client.Session.UserID)
	requireNoError(t, os.WriteFile(obstaclePath, nil, 0o600))

	uploadPage(client, "A300", newerPage).RequireProblem(http.StatusInsufficientStorage, api.ProblemCodeStorageUnavailable)

	assertEqual(t, providerResults, listResults(client, "A300"))
	requireNoError(t, os.Remove(obstaclePath))
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)
}

func TestFullDatabaseDiskKeepsThePreviousImportAndItsFile(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A300")
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)
	expectedFiles := listUploadedFiles(t, server)
	server.Execute(`
		CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
		CREATE TRIGGER fail_insert BEFORE INSERT ON imported_results EXECUTE FUNCTION raise_disk_full()`)

	uploadPage(client, "A300", renderPage("A300", newResult("york", "2026-06-13", 1600))).
		RequireProblem(http.StatusInsufficientStorage, api.ProblemCodeStorageUnavailable)

	assertEqual(t, newerResults, listResults(client, "A300"))
	assertEqual(t, expectedFiles, listUploadedFiles(t, server))
}
