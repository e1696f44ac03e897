package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/provider"
)

func postLink(client *apptest.Client, body jsonObject) apptest.Response {
	return client.Send(http.MethodPost, "/auth/link", body)
}

func TestLinkReturnsTheAthleteUnderItsCanonicalNumber(t *testing.T) {
	server := apptest.Start(t, nil)

	athlete := server.Link("A000100").Session.Athlete

	assertEqual(t, api.Athlete{
		ID: "A100", FirstName: "Alex", LastNameInitial: "E", HomeEventID: new("bushy"), LastSyncedAt: new(server.Now()),
	}, athlete)
}

func TestLinkRejectsAMalformedNumberWithoutAProviderRequest(t *testing.T) {
	server := apptest.Start(t, nil)

	for _, athleteID := range []string{"123", "", "A", "a100", "A1234567890", "A100\n", " A100", "A١٢٣", "A1\x00"} {
		detail := postLink(server.NewClient(), jsonObject{"athleteId": athleteID}).
			RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)
		assertContains(t, detail, "athleteId")
	}
	assertEqual(t, nil, server.Provider.TakeRequests())
}

func TestLinkRejectsAnUnknownNumberEvenWithAllowUnverified(t *testing.T) {
	server := apptest.Start(t, nil)

	postLink(server.NewClient(), jsonObject{"athleteId": "A999", "allowUnverified": true}).
		RequireProblem(http.StatusNotFound, api.ProblemCodeAthleteNotFound)

	server.AssertRows("SELECT user_id::text FROM user_profiles")
}

func TestLinkReportsAProviderFailureAs503(t *testing.T) {
	server := apptest.Start(t, nil)

	for providerError, expectedCode := range map[error]api.ProblemCode{
		provider.ErrRefused:       api.ProblemCodeProviderRefused,
		provider.ErrUnavailable:   api.ProblemCodeProviderUnavailable,
		provider.ErrUnrecognised:  api.ProblemCodeProviderUnavailable,
		provider.ErrNotConfigured: api.ProblemCodeProviderUnavailable,
	} {
		failProvider(server, providerError)
		postLink(server.NewClient(), jsonObject{"athleteId": "A100"}).RequireProblem(http.StatusServiceUnavailable, expectedCode)
	}
}

func TestUnverifiedLinkHasAnAthleteButNoHistory(t *testing.T) {
	server := apptest.Start(t, nil)
	failProvider(server, provider.ErrRefused)

	client := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "allowUnverified": true})

	assertEqual(t, api.Athlete{ID: "A100"}, getAthlete(client, "A100"))
	client.Get("/athletes/A100/results").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeProviderRefused)
}

func TestUnverifiedLinkGainsItsHistoryWhenTheProviderRecovers(t *testing.T) {
	server := apptest.Start(t, nil)
	failProvider(server, provider.ErrRefused)
	client := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "allowUnverified": true})

	server.Provider.SetInterceptor(nil)

	assertEqual(t, 3, len(listResults(client, "A100")))
}

func TestUnverifiedLinkDoesNotMakeTheNumberKnownToOthers(t *testing.T) {
	server := apptest.Start(t, nil)
	failProvider(server, provider.ErrRefused)
	server.OpenSession("/auth/link", jsonObject{"athleteId": "A999", "allowUnverified": true})
	server.Provider.SetInterceptor(nil)

	other := server.Link("A100")

	other.Get("/athletes/A999").RequireProblem(http.StatusNotFound, api.ProblemCodeAthleteNotFound)
	postFollow(other, "A999").RequireProblem(http.StatusNotFound, api.ProblemCodeAthleteNotFound)
}

func TestUnverifiedAccountRenewsWithoutTheProvider(t *testing.T) {
	server := apptest.Start(t, nil)
	failProvider(server, provider.ErrRefused)
	first := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "allowUnverified": true}).Session

	renewed := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "deviceKey": first.DeviceKey}).Session

	assertEqual(t, first.UserID, renewed.UserID)
}

func TestSecondDeviceWithoutACodeCannotSeeOrChangeTheAccount(t *testing.T) {
	server := apptest.Start(t, nil)
	owner := server.Link("A100")
	postFollow(owner, "A300").RequireStatus(http.StatusCreated)

	stranger := server.Link("A100")

	assertEqual(t, nil, listFollows(stranger))
	stranger.Send(http.MethodPut, "/follows/A300", jsonObject{"nickname": "x", "isFamily": true}).RequireStatus(http.StatusNotFound)
	stranger.Send(http.MethodDelete, "/follows/A300", nil).RequireStatus(http.StatusNoContent)
	stranger.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)
	assertEqual(t, []string{"A300"}, listFollowedIDs(owner))
}

func TestDeviceKeyRestoresTheFollowsAfterTheTokenExpires(t *testing.T) {
	server := apptest.Start(t, nil)
	expired := server.Link("A100")
	postFollow(expired, "A300").RequireStatus(http.StatusCreated)
	server.AdvanceTime(30*24*time.Hour - time.Second)
	expired.Get("/profile").RequireStatus(http.StatusOK)
	server.AdvanceTime(time.Second)
	expired.Get("/profile").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)

	renewed := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "deviceKey": expired.Session.DeviceKey})

	assertEqual(t, []string{"A300"}, listFollowedIDs(renewed))
}

func TestDeviceKeyHoldsOneAccountPerNumber(t *testing.T) {
	server := apptest.Start(t, nil)
	first := server.Link("A100").Session

	second := server.OpenSession("/auth/link", jsonObject{"athleteId": "A200", "deviceKey": first.DeviceKey}).Session
	again := server.OpenSession("/auth/link", jsonObject{"athleteId": "A100", "deviceKey": first.DeviceKey}).Session

	assertEqual(t, false, second.UserID == first.UserID)
	assertEqual(t, first, again)
}

func TestConcurrentLinksFromOneDeviceCreateOneAccount(t *testing.T) {
	server := apptest.Start(t, nil)
	body := jsonObject{"athleteId": "A100", "deviceKey": strings.Repeat("k", 32)}

	statusCounts := countStatuses(10, func(int) apptest.Response { return postLink(server.NewClient(), body) })

	assertEqual(t, map[int]int{http.StatusOK: 10}, statusCounts)
	server.AssertRows("SELECT count(*)::text FROM user_profiles", "1")
}

func TestDeviceKeyIsStoredHashed(t *testing.T) {
	server := apptest.Start(t, nil)

	deviceKey := server.Link("A100").Session.DeviceKey

	server.AssertRows("SELECT (key_hash = sha256('"+deviceKey+"'))::text FROM device_keys", "true")
}
