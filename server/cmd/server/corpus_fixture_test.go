package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

// corpus runs the serve command against a local website that replays the saved pages in PROVIDER_CORPUS_DIR.
type corpus struct {
	*syncfixture.Fixture
	t         *testing.T
	directory string
	pages     sync.Map // From a path to its []byte, or from failureKey to the handler that replaces every page.

	apiURL       string
	token        string
	athleteCount int
	stopServer   func()
}

const failureKey = "failure"

func newCorpus(t *testing.T) *corpus {
	t.Helper()
	directory := os.Getenv("PROVIDER_CORPUS_DIR")
	if directory == "" {
		t.Skip("PROVIDER_CORPUS_DIR is not set")
	}
	c := &corpus{Fixture: openCommandDatabase(t), t: t, directory: directory, stopServer: func() {}}
	website := httptest.NewServer(http.HandlerFunc(c.replayPage))
	t.Cleanup(website.Close)
	t.Cleanup(func() { c.stopServer() })
	for name, value := range map[string]string{
		"HTTP_ADDR":                  "127.0.0.1:0",
		"JWT_SECRET":                 "a-test-secret-of-at-least-32-bytes",
		"LOG_LEVEL":                  "info",
		"UPLOAD_DIRECTORY":           t.TempDir(),
		"PROVIDER_BASE_URL":          website.URL,
		"PROVIDER_EVENTS_URL":        website.URL + "/events.json",
		"PROVIDER_CANCELLATIONS_URL": website.URL + "/cancellations",
		"PROVIDER_REQUEST_INTERVAL":  "1ms",
	} {
		t.Setenv(name, value)
	}
	return c
}

func (c *corpus) replayPage(w http.ResponseWriter, r *http.Request) {
	if failure, exists := c.pages.Load(failureKey); exists {
		failure.(http.HandlerFunc)(w, r)
	} else if page, exists := c.pages.Load(r.URL.Path); exists {
		_, _ = w.Write(page.([]byte)) // The client may have gone.
	} else {
		http.NotFound(w, r)
	}
}

func (c *corpus) readFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(c.directory, name))
	syncfixture.RequireNoError(t, err)
	return content
}

// publishAthlete serves the pages of corpusID under a new number, which it returns. Either page can be nil.
func (c *corpus) publishAthlete(corpusID string, history, summary []byte) (athleteID string) {
	c.athleteCount++
	number := fmt.Sprint(c.athleteCount)
	for path, page := range map[string][]byte{"/all/": history, "/": summary} {
		if page != nil {
			c.pages.Store("/parkrunner/"+number+path, bytes.ReplaceAll(page, []byte(corpusID[1:]), []byte(number)))
		}
	}
	return "A" + number
}

// addressWriter is a log destination that reports the address on which the server listens.
type addressWriter chan string

func (addresses addressWriter) Write(line []byte) (int, error) {
	var record struct{ Msg, Address string }
	if json.Unmarshal(line, &record) == nil && record.Msg == "listening" {
		addresses <- record.Address
	}
	return len(line), nil
}

// startServer runs the serve command until stopServer is called.
func (c *corpus) startServer(t *testing.T) {
	t.Helper()
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	addresses, serveErrors := make(addressWriter, 1), make(chan error, 1)
	go func() { serveErrors <- runServe(ctx, nil, addresses) }()
	select {
	case address := <-addresses:
		c.apiURL = "http://" + address
		c.stopServer = sync.OnceFunc(func() {
			http.DefaultClient.CloseIdleConnections()
			cancel()
			if err := <-serveErrors; err != nil {
				c.t.Error(err)
			}
		})
	case err := <-serveErrors:
		cancel()
		t.Fatal(err)
	}
}

func (c *corpus) sendRequest(t *testing.T, method, path, body string, header http.Header) (statusCode int, content []byte) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.apiURL+path, bytes.NewBufferString(body))
	syncfixture.RequireNoError(t, err)
	request.Header = header
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := http.DefaultClient.Do(request)
	syncfixture.RequireNoError(t, err)
	defer response.Body.Close()
	content, err = io.ReadAll(response.Body)
	syncfixture.RequireNoError(t, err)
	return response.StatusCode, content
}

func callAPI[T any](t *testing.T, c *corpus, method, path, body string, expectedStatusCode int) (result T) {
	t.Helper()
	statusCode, content := c.sendRequest(t, method, path, body, http.Header{"Content-Type": {"application/json"}})
	if statusCode != expectedStatusCode {
		t.Fatalf("%s %s: expected status %d, got %d: %s", method, path, expectedStatusCode, statusCode, content)
	}
	syncfixture.RequireNoError(t, json.Unmarshal(content, &result))
	return result
}

func readAPI[T any](t *testing.T, c *corpus, path string) T {
	t.Helper()
	return callAPI[T](t, c, http.MethodGet, path, "", http.StatusOK)
}

func linkAthlete[T any](t *testing.T, c *corpus, athleteID string, expectedStatusCode int) T {
	t.Helper()
	return callAPI[T](t, c, http.MethodPost, "/auth/link", `{"athleteId": "`+athleteID+`"}`, expectedStatusCode)
}

// signIn links athleteID, and sends that account's token from then on.
func (c *corpus) signIn(t *testing.T, athleteID string) api.Athlete {
	t.Helper()
	session := linkAthlete[api.Session](t, c, athleteID, http.StatusOK)
	c.token = session.Token
	return session.Athlete
}
