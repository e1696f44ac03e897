package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

func TestFollowHoldsTheAthleteAndItsLatestResult(t *testing.T) {
	server := apptest.Start(t, nil)
	latest := newResult("york", "2026-05-16", 1700)
	latest.AgeGrade = new(61.41)
	server.Provider.SetAthlete("A300", syncfixture.Athlete{AgeCategory: "VW40-44", Results: []provider.Result{newResult("bushy", "2026-05-09", 1800), latest}})
	client := server.Link("A100")

	created := apptest.Decode[api.Follow](
		client.Send(http.MethodPost, "/follows", jsonObject{"athleteId": "A0300", "nickname": "Mum", "isFamily": true}), http.StatusCreated)

	assertEqual(t, api.Follow{
		AthleteID: "A300", Nickname: new("Mum"), IsFamily: true, AddedAt: server.Now(), RunCount: 2,
		Athlete: getAthlete(client, "A300"), LatestResult: &getHistory(client, "A300").Results[0],
	}, created)
	assertEqual(t, []api.Follow{created}, listFollows(client))
}

func TestFollowWithoutResultsHasNoLatestResult(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")

	assertEqual(t, nil, apptest.Decode[api.Follow](postFollow(client, "A200"), http.StatusCreated).LatestResult)
}

func TestFollowsAreListedOldestFirst(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")

	postFollow(client, "A300").RequireStatus(http.StatusCreated)
	server.AdvanceTime(time.Second)
	postFollow(client, "A200").RequireStatus(http.StatusCreated)

	assertEqual(t, []string{"A300", "A200"}, listFollowedIDs(client))
}

func TestRejectedFollowLeavesTheListUnchanged(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	postFollow(client, "A00300").RequireProblem(http.StatusConflict, api.ProblemCodeAlreadyFollowing)
	postFollow(client, "A00100").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeSelfFollow)
	postFollow(client, "A999").RequireProblem(http.StatusNotFound, api.ProblemCodeAthleteNotFound)
	postFollow(client, "300").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)

	assertEqual(t, []string{"A300"}, listFollowedIDs(client))
}

func TestFollowNeedsAllowUnverifiedWhileTheProviderRefuses(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	failProvider(server, provider.ErrRefused)

	postFollow(client, "A300").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeProviderRefused)
	response := client.Send(http.MethodPost, "/follows", jsonObject{"athleteId": "A300", "allowUnverified": true})

	assertEqual(t, api.Athlete{ID: "A300"}, apptest.Decode[api.Follow](response, http.StatusCreated).Athlete)
}

func TestConcurrentFollowsOnTwoReplicasStopAtTheLimit(t *testing.T) {
	server := apptest.Start(t, nil)
	server.Execute("INSERT INTO athletes (id, last_synced_at) SELECT 'A' || number, $1 FROM generate_series(1000, 1120) AS number", server.Now())
	first := server.Link("A100")
	second := server.StartReplica().NewClient()
	second.Header = first.Header
	clients := []*apptest.Client{first, second}

	statusCounts := countStatuses(120, func(index int) apptest.Response { return postFollow(clients[index%2], fmt.Sprint("A", 1000+index)) })

	assertEqual(t, map[int]int{http.StatusCreated: 100, http.StatusUnprocessableEntity: 20}, statusCounts)
	assertEqual(t, 100, len(listFollows(first)))
	postFollow(first, "A1120").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeFollowLimitReached)
}

func TestConcurrentDuplicateFollowsCreateOne(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")

	statusCounts := countStatuses(10, func(int) apptest.Response { return postFollow(client, "A300") })

	assertEqual(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statusCounts)
}

func TestNicknameIsStoredAsTrimmedText(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	for typed, expected := range map[any]*string{
		"  Big\n Sis ":          new("Big Sis"),
		"'; DROP TABLE x; <b>":  new("'; DROP TABLE x; <b>"),
		strings.Repeat("ż", 40): new(strings.Repeat("ż", 40)),
		" \u00a0":               nil,
		nil:                     nil,
	} {
		client.Send(http.MethodPut, "/follows/A300", jsonObject{"nickname": typed, "isFamily": false}).RequireStatus(http.StatusOK)
		assertEqual(t, expected, listFollows(client)[0].Nickname)
	}
}

func TestNicknameOver40CharactersIsRejected(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")

	detail := client.Send(http.MethodPost, "/follows", jsonObject{"athleteId": "A300", "nickname": strings.Repeat("x", 41)}).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidRequest)

	assertEqual(t, "body.nickname: maximum string length is 40", detail)
}

func TestDeleteFollowCanBeRepeated(t *testing.T) {
	client := apptest.Start(t, nil).Link("A100")
	postFollow(client, "A300").RequireStatus(http.StatusCreated)

	client.Send(http.MethodDelete, "/follows/A0300", nil).RequireStatus(http.StatusNoContent)
	client.Send(http.MethodDelete, "/follows/A0300", nil).RequireStatus(http.StatusNoContent)

	assertEqual(t, nil, listFollows(client))
}
