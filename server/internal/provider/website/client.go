// Package website implements provider.Provider on the results website. It names itself, shares one rate
// limit among all replicas, and pauses after a refusal. It never imitates a browser or answers a bot check.
package website

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/store"
)

// Config holds the addresses of the website. Calls to a source whose URL is empty give provider.ErrNotConfigured.
type Config struct {
	BaseURL          string // The origin of athlete and course pages.
	EventsURL        string
	CancellationsURL string
	RequestInterval  time.Duration // The minimum gap between requests, across all replicas.
}

// Client implements provider.Provider.
type Client struct {
	httpClient    *http.Client
	throttle      throttle
	parseSlots    *semaphore.Weighted
	pages         source
	catalogue     source
	cancellations source
}

// source is a host that refuses requests independently of the others.
type source struct {
	name   string
	url    string
	accept string
}

// NewClient returns a Client that keeps its rate limit and pauses in the database of pool.
func NewClient(pool *pgxpool.Pool, config Config) *Client {
	return &Client{
		httpClient:    &http.Client{},
		throttle:      throttle{queries: store.New(pool), interval: config.RequestInterval},
		parseSlots:    semaphore.NewWeighted(maxConcurrentParseCount),
		pages:         source{name: "pages", url: strings.TrimRight(config.BaseURL, "/"), accept: "text/html"},
		catalogue:     source{name: "catalogue", url: config.EventsURL, accept: "application/json"},
		cancellations: source{name: "cancellations", url: config.CancellationsURL, accept: "text/html"},
	}
}

// FetchCatalogue implements provider.Provider.
func (c *Client) FetchCatalogue(ctx context.Context) ([]provider.Event, error) {
	return fetch(ctx, c, c.catalogue, "", parser.ParseCatalogue)
}

// FetchHistory implements provider.Provider.
func (c *Client) FetchHistory(ctx context.Context, athleteID string) (provider.History, error) {
	return fetch(ctx, c, c.pages, buildAthletePath(athleteID)+"all/", func(page []byte) (provider.History, error) {
		return parser.ParseHistory(page, athleteID)
	})
}

// FetchSummary implements provider.Provider.
func (c *Client) FetchSummary(ctx context.Context, athleteID string) (provider.Summary, error) {
	return fetch(ctx, c, c.pages, buildAthletePath(athleteID), func(page []byte) (provider.Summary, error) {
		return parser.ParseSummary(page, athleteID)
	})
}

// FetchCancellations implements provider.Provider.
func (c *Client) FetchCancellations(ctx context.Context) ([]provider.Cancellation, error) {
	return fetch(ctx, c, c.cancellations, "", parser.ParseCancellations)
}

// FetchCourseNote implements provider.Provider.
func (c *Client) FetchCourseNote(ctx context.Context, eventSlug string) (string, error) {
	return fetch(ctx, c, c.pages, "/"+eventSlug+"/course/", parser.ParseCourseNote)
}

func buildAthletePath(athleteID string) string {
	return "/parkrunner/" + strings.TrimPrefix(athleteID, "A") + "/"
}
