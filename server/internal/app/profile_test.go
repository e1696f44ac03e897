package app_test

import (
	"net/http"
	"os"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
)

var completeProfileUpdate = jsonObject{"homeEventId": "york", "notifyResults": true, "notifyCancellations": true, "pushToken": "token"}

func TestProfileUpdateLeavesAbsentFieldsUnchanged(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	updateProfile(client, completeProfileUpdate)

	updated := updateProfile(client, jsonObject{"notifyResults": false})

	assertEqual(t, api.Profile{
		UserID: client.Session.UserID, LinkedAthleteID: "A100", CreatedAt: server.Now(),
		HomeEventID: new("york"), NotifyCancellations: true, PushToken: new("token"),
	}, updated)
	assertEqual(t, updated, getProfile(client))
}

func TestProfileUpdateClearsNullFields(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	expected := updateProfile(client, completeProfileUpdate)
	expected.HomeEventID, expected.PushToken = nil, nil

	updateProfile(client, jsonObject{"homeEventId": nil, "pushToken": nil})

	assertEqual(t, expected, getProfile(client))
}

func TestRejectedProfileUpdateChangesNoField(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	expected := getProfile(client)

	client.Send(http.MethodPut, "/profile", jsonObject{"notifyResults": true, "homeEventId": "nowhere"}).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)
	client.Send(http.MethodPut, "/profile", jsonObject{"notifyResults": true, "linkedAthleteId": "A999"}).
		RequireProblem(http.StatusNotFound, api.ProblemCodeAthleteNotFound)

	assertEqual(t, expected, getProfile(client))
}

func TestHomeEventChoiceAppliesToTheLinkedAthleteOfThatAccountOnly(t *testing.T) {
	server := apptest.Start(t, nil)
	owner, other := server.Link("A300"), server.Link("A300")

	updateProfile(owner, jsonObject{"homeEventId": "bushy"})

	assertEqual(t, new("bushy"), getAthlete(owner, "A300").HomeEventID)
	assertEqual(t, new("york"), getAthlete(other, "A300").HomeEventID)
	assertEqual(t, nil, getAthlete(owner, "A200").HomeEventID)
}

func TestChangingAthleteKeepsTheFollowsExceptTheNewNumber(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A200").RequireStatus(http.StatusCreated)
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	profile := updateProfile(client, jsonObject{"linkedAthleteId": "A0300"})

	assertEqual(t, "A300", profile.LinkedAthleteID)
	assertEqual(t, []string{"A200"}, listFollowedIDs(client))
}

func TestDeviceKeyOpensTheAccountUnderItsNewNumber(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	updateProfile(client, jsonObject{"linkedAthleteId": "A300"})

	renewed := server.OpenSession("/auth/link", jsonObject{"athleteId": "A300", "deviceKey": client.Session.DeviceKey})

	assertEqual(t, client.Session.UserID, renewed.Session.UserID)
}

func TestDeleteRemovesEveryRowAndFileOfTheAccount(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	postFollow(client, "A200").RequireStatus(http.StatusCreated)
	postFollow(client, "A300").RequireStatus(http.StatusCreated)
	markResult(client, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)
	uploadPage(client, "A100", renderPage("A100", newResult("york", "2026-05-23", 1600))).RequireStatus(http.StatusOK)
	createDeviceCode(client)

	client.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	accountTables := server.QueryRows(`SELECT table_name::text FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name = 'user_id'`)
	for _, table := range append(accountTables, "imported_results") {
		server.AssertRows("SELECT '" + table + "' FROM " + table)
	}
	entries, err := os.ReadDir(server.Config.UploadDirectory)
	requireNoError(t, err)
	assertEqual(t, 0, len(entries))
}

func TestDeletedAccountRejectsItsTokenAndItsDeviceKeyStartsANewOne(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")

	client.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	client.Get("/milestones").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
	relinked := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "deviceKey": client.Session.DeviceKey})
	assertEqual(t, false, relinked.Session.UserID == client.Session.UserID)
}

func TestConcurrentRequestsAreRejectedForTheDeletedAccountOnly(t *testing.T) {
	server := apptest.Start(t, nil)
	clients := []*apptest.Client{server.Link("A100"), server.Link("A100")}
	clients[0].Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	counts := countStatuses(60, func(index int) apptest.Response { return clients[min(index%3, 1)].Get("/milestones") })

	assertEqual(t, map[int]int{http.StatusUnauthorized: 20, http.StatusOK: 40}, counts)
}

func TestDeleteKeepsTheFilesOfOtherAccounts(t *testing.T) {
	server := apptest.Start(t, nil)
	uploadPage(server.Link("A200"), "A200", renderPage("A200")).RequireStatus(http.StatusOK)

	server.Link("A200").Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	assertEqual(t, 1, len(listUploadedFiles(t, server)))
}
