package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
)

func TestDeviceCodeSharesTheFollowsBetweenDevices(t *testing.T) {
	server := apptest.Start(t, nil)
	first := server.Link("A100")
	postFollow(first, "A200").RequireStatus(http.StatusCreated)

	second := server.OpenSession("/auth/code", jsonObject{"code": strings.ToLower(createDeviceCode(first))})
	postFollow(second, "A300").RequireStatus(http.StatusCreated)

	assertEqual(t, first.Session.Athlete, second.Session.Athlete)
	assertEqual(t, []string{"A200", "A300"}, listFollowedIDs(first))
}

func TestDeviceThatRedeemedACodeRenewsIntoTheSharedAccount(t *testing.T) {
	server := apptest.Start(t, nil)
	shared, deviceKey := server.Link("A100"), server.Link("A100").Session.DeviceKey
	server.OpenSession("/auth/code", jsonObject{"code": createDeviceCode(shared), "deviceKey": deviceKey})

	renewed := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "deviceKey": deviceKey})

	assertEqual(t, shared.Session.UserID, renewed.Session.UserID)
}

func TestDeviceCodeWorksOnceUnderConcurrency(t *testing.T) {
	server := apptest.Start(t, nil)
	code := createDeviceCode(server.Link("A100"))

	statusCounts := countStatuses(8, func(int) apptest.Response { return postCode(server, code) })

	assertEqual(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, statusCounts)
}

func TestDeviceCodeExpiresAfter10Minutes(t *testing.T) {
	server := apptest.Start(t, nil)
	firstCode, secondCode := createDeviceCode(server.Link("A100")), createDeviceCode(server.Link("A200"))

	server.AdvanceTime(10*time.Minute - time.Second)
	postCode(server, firstCode).RequireStatus(http.StatusOK)
	server.AdvanceTime(time.Second)
	postCode(server, secondCode).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
}

func TestNewDeviceCodeRevokesThePreviousOne(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	previous, current := createDeviceCode(client), createDeviceCode(client)

	postCode(server, previous).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
	postCode(server, current).RequireStatus(http.StatusOK)
}

func TestStoredCodeIsUselessWithoutTheSecret(t *testing.T) {
	server := apptest.Start(t, nil)
	code := createDeviceCode(server.Link("A100"))
	server.Config.JWTSecret += "-rotated"

	postCode(server.StartReplica(), code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
}

func TestGuessesAreLimitedAcrossReplicasUntilTheWindowEnds(t *testing.T) {
	server := apptest.Start(t, nil)
	replicas := []*apptest.Server{server, server.StartReplica()}
	client := server.Link("A100")

	statusCounts := countStatuses(30, func(index int) apptest.Response { return postCode(replicas[index%2], "0000-0000") })

	assertEqual(t, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusTooManyRequests: 20}, statusCounts)
	postCode(server, createDeviceCode(client)).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	server.AdvanceTime(10 * time.Minute)
	postCode(server, createDeviceCode(client)).RequireStatus(http.StatusOK)
}

func TestValidCodesDoNotCountAsGuesses(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")

	for range 11 {
		postCode(server, createDeviceCode(client)).RequireStatus(http.StatusOK)
	}
}
