package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/testdb"
)

func TestDatabaseOutageGives503AndNever401(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")

	restore := testdb.RefuseConnections(t, server.Pool)

	for _, operation := range listOperations(t) {
		if operation.Security == nil || operation.pathTemplate == "/healthz" {
			client.Send(operation.method, operation.buildValidPath(), nil).
				RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable)
		}
	}
	restore()
	syncfixture.WaitUntil(t, func() bool { return client.Get("/healthz").Status == http.StatusOK })
	assertEqual(t, 3, len(listResults(client, "A100")))
}

func TestConnectionsDroppedUnderLoadLoseNoAcknowledgedWrite(t *testing.T) {
	const requestCount = 100
	server := apptest.Start(t, nil)
	server.Execute("INSERT INTO athletes (id, last_synced_at) SELECT 'A' || number, $1 FROM generate_series(1000, 1099) AS number", server.Now())
	client := server.Link("A100")
	var requests sync.WaitGroup
	responses := make(chan apptest.Response)
	for firstIndex := range 4 {
		requests.Go(func() {
			for index := firstIndex; index < requestCount; index += 4 {
				responses <- postFollow(client, fmt.Sprint("A", 1000+index))
				responses <- client.Get("/athletes/A100/results")
			}
		})
	}

	var acknowledgedIDs []string
	for index := range 2 * requestCount {
		switch response := <-responses; response.Status {
		case http.StatusCreated:
			acknowledgedIDs = append(acknowledgedIDs, apptest.Decode[api.Follow](response, http.StatusCreated).AthleteID)
		case http.StatusOK, http.StatusServiceUnavailable:
		default:
			t.Errorf("expected success or status 503, got %d: %s\n%s", response.Status, response.Body, server.GetLog())
		}
		if index%20 == 10 {
			testdb.TerminateConnections(t, server.Pool)
		}
	}
	requests.Wait()

	var follows apptest.Response
	syncfixture.WaitUntil(t, func() bool { follows = client.Get("/follows"); return follows.Status == http.StatusOK })
	for _, athleteID := range acknowledgedIDs {
		assertContains(t, string(follows.Body), `"athleteId":"`+athleteID+`"`)
	}
}

func TestBlockedQueryGives503AtTheRequestTimeout(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	tx, err := server.Pool.Begin(t.Context())
	requireNoError(t, err)
	_, err = tx.Exec(t.Context(), "LOCK TABLE follows")
	requireNoError(t, err)

	response := client.Get("/follows")

	requireNoError(t, tx.Rollback(t.Context()))
	assertEqual(t, "the request timed out", response.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable))
	client.Get("/follows").RequireStatus(http.StatusOK)
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	server := apptest.Start(t, nil)
	blocked, release := server.Provider.BlockRequests()
	responses := make(chan apptest.Response)
	go func() { responses <- postLink(server.NewClient(), jsonObject{"athleteId": "A100"}) }()
	<-blocked

	go server.Stop()
	syncfixture.WaitUntil(t, func() bool { return strings.Contains(server.GetLog(), "shutting down") })
	release()

	(<-responses).RequireStatus(http.StatusOK)
}

func TestPanicIsAProblemAndTheServerContinues(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	server.App.Services.Imports = nil

	detail := uploadPage(client, "A300", newerPage).RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternalError)

	assertEqual(t, "the server failed to handle the request", detail)
	assertContains(t, server.GetLog(), "nil pointer dereference")
	client.Get("/profile").RequireStatus(http.StatusOK)
}
