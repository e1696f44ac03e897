package standin

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

// sendControlRequest returns the status code, and the provider status that each refresher met.
func sendControlRequest(p *Provider, method, path, body string) (statusCode int, refreshes []string) {
	recordRefresh := func(subject string, err error) error {
		refreshes = append(refreshes, subject+" "+string(provider.GetStatus(err)))
		return err
	}
	refreshAthlete := func(ctx context.Context, athleteID string) error {
		_, err := p.FetchHistory(ctx, athleteID)
		return recordRefresh(athleteID, err)
	}
	router := NewControlRouter(p, Refreshers{
		Athlete:        refreshAthlete,
		StoredAthletes: func(ctx context.Context) error { return refreshAthlete(ctx, "A100") },
		Cancellations: func(ctx context.Context) error {
			_, err := p.FetchCancellations(ctx)
			return recordRefresh("cancellations", err)
		},
	})
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
	return recorder.Code, refreshes
}

func TestControlRequestsRefreshBeforeTheyAnswer(t *testing.T) {
	for _, testCase := range []struct {
		method, path, body string
		expectedStatusCode int
		expectedRefreshes  []string
	}{
		{http.MethodPost, "/athletes/A400/results", "", http.StatusOK, []string{"A400 ok"}},
		{http.MethodPut, "/athletes/A400/provider-status", `{"status": "refused"}`, http.StatusOK, []string{"A400 refused"}},
		{http.MethodPut, "/provider-status", `{"status": "unavailable"}`, http.StatusOK, []string{"cancellations unavailable", "A100 unavailable"}},
		{http.MethodPut, "/provider-status", `{"status": "slow"}`, http.StatusUnprocessableEntity, nil},
		{http.MethodPost, "/athletes/400/results", "", http.StatusUnprocessableEntity, nil},
		{http.MethodPost, "/athletes/A400/results", `{"timeSeconds": -1}`, http.StatusUnprocessableEntity, nil},
		{http.MethodPost, "/athletes/A400/results", `{"eventSlug": "other"}`, http.StatusNotFound, nil},
	} {
		t.Run(testCase.path+" "+testCase.body, func(t *testing.T) {
			statusCode, refreshes := sendControlRequest(newProvider(), testCase.method, testCase.path, testCase.body)
			syncfixture.AssertEqual(t, testCase.expectedStatusCode, statusCode)
			syncfixture.AssertEqual(t, testCase.expectedRefreshes, refreshes)
		})
	}
}

func TestEachPublishedResultIsNewerThanTheLast(t *testing.T) {
	p := newProvider()
	sendControlRequest(p, http.MethodPost, "/athletes/A400/results", "")
	sendControlRequest(p, http.MethodPost, "/athletes/A400/results", `{"timeSeconds": 1500, "eventSlug": "york"}`)

	published := fetchResults(t, p, "A400")[24:]
	syncfixture.AssertEqual(t, "2026-06-06", published[0].RunDate.Format(time.DateOnly))
	syncfixture.AssertEqual(t, "2026-06-07 york", published[1].RunDate.Format(time.DateOnly)+" "+published[1].EventSlug)
	syncfixture.AssertEqual(t, 1500, published[1].TimeSeconds)
}
