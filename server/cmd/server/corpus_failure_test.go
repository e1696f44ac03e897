package main

import (
	"net/http"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

const storedCancellationsQuery = "SELECT fetched_at || ' ' || (SELECT count(*) FROM cancellations) FROM cancellation_state"

func (c *corpus) checkFailures(t *testing.T) {
	// Status 200 leaves the body as the only evidence of the failure.
	replayErrorPage := func(name string) http.HandlerFunc {
		page := c.readFile(t, "errors/"+name)
		return func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(page) }
	}
	replayHalfOfPage := func(w http.ResponseWriter, r *http.Request) {
		page, _ := c.pages.Load(r.URL.Path)
		content, _ := page.([]byte)
		_, _ = w.Write(content[:len(content)/2])
	}
	for name, testCase := range map[string]struct {
		handler  http.HandlerFunc
		expected api.ProviderStatus
	}{
		"captcha":     {replayErrorPage("captcha.html"), "refused"},
		"challenge":   {replayErrorPage("challenge.html"), "refused"},
		"maintenance": {replayErrorPage("maintenance.html"), "unavailable"},
		"no table":    {replayErrorPage("cancellations_without_table.html"), "unavailable"},
		"truncated":   {replayHalfOfPage, "unavailable"},
		"timeout":     {func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() }, "unavailable"},
	} {
		t.Run(name, func(t *testing.T) { c.checkFailure(t, testCase.handler, testCase.expected) })
	}
}

// checkFailure stores an athlete, then restarts the server with every source failing and that athlete due.
func (c *corpus) checkFailure(t *testing.T, failure http.HandlerFunc, expectedStatus api.ProviderStatus) {
	const corpusID = "A900000002"
	history, summary := c.readFile(t, "athletes/"+corpusID+"_all_uk.html"), c.readFile(t, "athletes/"+corpusID+"_summary_uk.html")
	athleteID := c.signIn(t, c.publishAthlete(corpusID, history, summary)).ID
	resultsPath := "/athletes/" + athleteID + "/results"
	expectedHistory := readAPI[api.ResultHistory](t, c, resultsPath)

	c.stopServer()
	expectedCancellations := c.QueryRows(storedCancellationsQuery)
	c.pages.Store(failureKey, failure)
	defer c.Execute("DELETE FROM provider_pauses")
	defer c.pages.Delete(failureKey)
	c.Execute("UPDATE athletes SET last_synced_at = last_synced_at - interval '2 hours' WHERE id = $1", athleteID)
	c.Execute("UPDATE athlete_sync_states SET attempted_at = attempted_at - interval '2 hours' WHERE athlete_id = $1", athleteID)
	c.Execute("UPDATE cancellation_state SET provider_status = 'ok'")
	c.startServer(t)

	expectedHistory.ProviderStatus = expectedStatus
	expectedHistory.LastSyncedAt = expectedHistory.LastSyncedAt.Add(-2 * time.Hour)
	syncfixture.WaitUntil(t, func() bool {
		return readAPI[api.ResultHistory](t, c, resultsPath).ProviderStatus != "ok" &&
			readAPI[api.CancellationList](t, c, "/cancellations").ProviderStatus != "ok"
	})
	syncfixture.AssertEqual(t, expectedHistory, readAPI[api.ResultHistory](t, c, resultsPath))
	syncfixture.AssertEqual(t, expectedStatus, readAPI[api.CancellationList](t, c, "/cancellations").ProviderStatus)
	c.AssertRows(storedCancellationsQuery, expectedCancellations...)

	problem := linkAthlete[api.Problem](t, c, c.publishAthlete(corpusID, history, summary), http.StatusServiceUnavailable)
	syncfixture.AssertEqual(t, "provider_"+string(expectedStatus), string(problem.Code))
}
