package website_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
	"saturdayfive/server/internal/provider/website"
)

func fetchEverySource(t *testing.T, client *website.Client) []error {
	_, historyErr := client.FetchHistory(t.Context(), athlete.ID)
	_, summaryErr := client.FetchSummary(t.Context(), athlete.ID)
	_, courseErr := client.FetchCourseNote(t.Context(), "york")
	_, catalogueErr := client.FetchCatalogue(t.Context())
	_, cancellationsErr := client.FetchCancellations(t.Context())
	return []error{historyErr, summaryErr, courseErr, catalogueErr, cancellationsErr}
}

func TestEachCallRequestsOnePage(t *testing.T) {
	f := newFixture(t, http.NotFound)
	fetchEverySource(t, f.newReplica(0))
	expected := []string{"/parkrunner/123/all/", "/parkrunner/123/", "/york/course/", "/events.json", "/cancellations"}
	syncfixture.AssertEqual(t, expected, f.listRequestPaths())
}

func TestClientNamesItselfAndReturnsTheParsedPage(t *testing.T) {
	f := newFixture(t, newResponder(http.StatusOK, historyPage))
	history, err := f.newReplica(0).FetchHistory(t.Context(), athlete.ID)
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, athlete, history.Athlete)
	if userAgent := f.requests[0].UserAgent(); !strings.HasPrefix(userAgent, "SaturdayFive/") {
		t.Errorf("User-Agent is %q", userAgent)
	}
}

func TestUnsetURLsNeedNeitherARequestNorTheDatabase(t *testing.T) {
	for index, err := range fetchEverySource(t, website.NewClient(nil, website.Config{})) {
		if !errors.Is(err, provider.ErrNotConfigured) {
			t.Errorf("call %d: expected ErrNotConfigured, got %v", index, err)
		}
	}
}

func TestFailuresAreClassified(t *testing.T) {
	captchaPage := providertest.RenderPage(`<div id="captcha-container"></div>`)
	challengePage := providertest.RenderPage(`<div id="challenge-container"></div>`)
	maintenancePage := "<html><head><title>Scheduled Maintenance</title></head></html>"
	for name, testCase := range map[string]struct {
		handler  http.HandlerFunc
		expected error
	}{
		"404":                  {http.NotFound, provider.ErrNotFound},
		"202":                  {newResponder(http.StatusAccepted, ""), provider.ErrRefused},
		"403":                  {newResponder(http.StatusForbidden, ""), provider.ErrRefused},
		"405":                  {newResponder(http.StatusMethodNotAllowed, ""), provider.ErrRefused},
		"429":                  {newResponder(http.StatusTooManyRequests, ""), provider.ErrRefused},
		"firewall header":      {newResponder(http.StatusOK, "", "X-Amzn-Waf-Action", "captcha"), provider.ErrRefused},
		"CAPTCHA with 200":     {newResponder(http.StatusOK, captchaPage), provider.ErrRefused},
		"challenge with 503":   {newResponder(http.StatusServiceUnavailable, challengePage), provider.ErrRefused},
		"500":                  {newResponder(http.StatusInternalServerError, historyPage), provider.ErrUnavailable},
		"maintenance with 200": {newResponder(http.StatusOK, maintenancePage), provider.ErrUnavailable},
		"maintenance with 404": {newResponder(http.StatusNotFound, maintenancePage), provider.ErrUnavailable},
		"dropped connection":   {func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }, provider.ErrUnavailable},
		"timeout":              {func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() }, provider.ErrUnavailable},
		"page without a name":  {newResponder(http.StatusOK, providertest.RenderPage("")), provider.ErrUnrecognised},
		"short of its length":  {newResponder(http.StatusOK, historyPage, "Content-Length", "99999"), provider.ErrUnrecognised},
		"oversized":            {newResponder(http.StatusOK, historyPage+strings.Repeat(" ", 5<<20)), provider.ErrUnrecognised},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, testCase.handler)
			f.assertHistoryError(f.newReplica(0), testCase.expected)
		})
	}
}

func TestErrorsOmitTheAthleteNumber(t *testing.T) {
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	_, err := f.newReplica(0).FetchHistory(t.Context(), "A987654321")
	if err == nil || strings.Contains(err.Error(), "987654321") {
		t.Errorf("expected an error without the number, got %v", err)
	}
}
