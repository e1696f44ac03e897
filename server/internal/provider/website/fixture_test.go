package website_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
	"saturdayfive/server/internal/provider/website"
	"saturdayfive/server/internal/testdb"
)

var (
	athlete     = provider.Athlete{ID: "A123", FirstName: "Jo", LastNameInitial: "S"}
	historyPage = providertest.RenderHistoryPage(provider.History{Athlete: athlete})
)

// fixture is a database and a local website that records its requests.
type fixture struct {
	t    *testing.T
	pool *pgxpool.Pool
	url  string

	mutex    sync.Mutex
	requests []*http.Request
}

func newFixture(t *testing.T, handler http.HandlerFunc) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, pool: testdb.New(t)}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		f.mutex.Lock()
		f.requests = append(f.requests, r)
		f.mutex.Unlock()
		handler(w, r)
	}))
	t.Cleanup(server.Close)
	f.url = server.URL
	return f
}

// newReplica returns a client that shares only the database with earlier ones.
func (f *fixture) newReplica(interval time.Duration) *website.Client {
	return website.NewClient(f.pool, website.Config{
		BaseURL:          f.url + "/",
		EventsURL:        f.url + "/events.json",
		CancellationsURL: f.url + "/cancellations",
		RequestInterval:  interval,
	})
}

func (f *fixture) listRequestPaths() []string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	var paths []string
	for _, request := range f.requests {
		paths = append(paths, request.URL.Path)
	}
	return paths
}

// queryDuration returns the interval that query selects.
func (f *fixture) queryDuration(query string) time.Duration {
	f.t.Helper()
	var duration time.Duration
	syncfixture.RequireNoError(f.t, f.pool.QueryRow(f.t.Context(), query).Scan(&duration))
	return duration
}

func (f *fixture) execute(statement string) {
	f.t.Helper()
	_, err := f.pool.Exec(f.t.Context(), statement)
	syncfixture.RequireNoError(f.t, err)
}

// newResponder answers every request alike. headers holds names and values in turn.
func newResponder(statusCode int, body string, headers ...string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		for index := 0; index < len(headers); index += 2 {
			w.Header().Set(headers[index], headers[index+1])
		}
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, body) // The client may stop reading.
	}
}

func (f *fixture) assertHistoryError(client *website.Client, expected error) {
	f.t.Helper()
	if _, err := client.FetchHistory(f.t.Context(), athlete.ID); !errors.Is(err, expected) {
		f.t.Errorf("expected error %v, got %v", expected, err)
	}
}
