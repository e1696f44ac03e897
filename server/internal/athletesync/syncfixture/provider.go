package syncfixture

import (
	"context"
	"slices"
	"sync"
	"time"

	"saturdayfive/server/internal/provider"
)

// Page identifies one of an athlete's two pages.
type Page string

// The values of Page.
const (
	HistoryPage Page = "history"
	SummaryPage Page = "summary"
)

const summaryResultLimit = 10

// Request is one call of Provider.
type Request struct {
	Page         Page
	AthleteID    string
	IsBackground bool
}

// Athlete is what Provider knows of one athlete. Results is oldest first.
type Athlete struct {
	AgeCategory          string
	Results              []provider.Result
	VolunteerCreditCount int
	VolunteerRoles       []provider.VolunteerRole
}

// Interceptor runs before each request. It can block, and its error replaces the page.
type Interceptor func(ctx context.Context, request Request) error

// Provider serves athlete pages from memory, with the fields that the results website puts on each.
type Provider struct {
	provider.Provider

	mutex       sync.Mutex
	athletes    map[string]Athlete
	requests    []Request
	interceptor Interceptor
}

// NewProvider returns a Provider that knows no athlete.
func NewProvider() *Provider {
	return &Provider{athletes: map[string]Athlete{}}
}

// NewResult returns a result on date, which has the form YYYY-MM-DD.
func NewResult(eventSlug, date string, timeSeconds int) provider.Result {
	runDate := ParseDate(date)
	return provider.Result{
		EventSlug:      eventSlug,
		EventShortName: eventSlug,
		RunDate:        runDate,
		RunNumber:      int(runDate.Unix() / (24 * 60 * 60)),
		TimeSeconds:    timeSeconds,
		Position:       40,
		GenderPosition: new(20),
	}
}

// ParseDate returns midnight UTC of a YYYY-MM-DD date.
func ParseDate(date string) time.Time {
	return ParseTime(date + "T00:00:00Z")
}

// ParseTime panics unless text is an RFC 3339 timestamp.
func ParseTime(text string) time.Time {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return parsed
}

// SetAthlete replaces everything that is known of athleteID.
func (p *Provider) SetAthlete(athleteID string, athlete Athlete) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.athletes[athleteID] = athlete
}

// SetResults is SetAthlete for an athlete who has only results.
func (p *Provider) SetResults(athleteID string, results ...provider.Result) {
	p.SetAthlete(athleteID, Athlete{Results: results})
}

// SetInterceptor applies to later requests. A nil interceptor removes the current one.
func (p *Provider) SetInterceptor(interceptor Interceptor) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.interceptor = interceptor
}

// FailPages makes every later request for one of pages return err.
func (p *Provider) FailPages(err error, pages ...Page) {
	p.SetInterceptor(func(_ context.Context, request Request) error {
		if slices.Contains(pages, request.Page) {
			return err
		}
		return nil
	})
}

// BlockRequests makes later requests wait for release or their context. blocked closes when the first arrives.
func (p *Provider) BlockRequests() (blocked <-chan struct{}, release func()) {
	arrived, released := make(chan struct{}), make(chan struct{})
	signalArrival := sync.OnceFunc(func() { close(arrived) })
	p.SetInterceptor(func(ctx context.Context, _ Request) error {
		signalArrival()
		select {
		case <-released:
			return nil
		case <-ctx.Done():
			return ctx.Err()
		}
	})
	return arrived, func() { close(released) }
}

// TakeRequests returns the requests since its previous call.
func (p *Provider) TakeRequests() []Request {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	requests := p.requests
	p.requests = nil
	return requests
}

// FetchHistory returns every result, without gender positions.
func (p *Provider) FetchHistory(ctx context.Context, athleteID string) (provider.History, error) {
	athlete, err := p.handleRequest(ctx, HistoryPage, athleteID)
	if err != nil {
		return provider.History{}, err
	}
	results := slices.Clone(athlete.Results)
	for index := range results {
		results[index].GenderPosition = nil
	}
	return provider.History{Athlete: buildHeader(athleteID, athlete), Results: results}, nil
}

// FetchSummary returns the totals and the latest 10 results.
func (p *Provider) FetchSummary(ctx context.Context, athleteID string) (provider.Summary, error) {
	athlete, err := p.handleRequest(ctx, SummaryPage, athleteID)
	return provider.Summary{
		Athlete:              buildHeader(athleteID, athlete),
		ResultCount:          len(athlete.Results),
		RecentResults:        athlete.Results[max(0, len(athlete.Results)-summaryResultLimit):],
		VolunteerCreditCount: athlete.VolunteerCreditCount,
		VolunteerRoles:       athlete.VolunteerRoles,
	}, err
}

func buildHeader(athleteID string, athlete Athlete) provider.Athlete {
	return provider.Athlete{ID: athleteID, FirstName: "Alex", LastNameInitial: "E", AgeCategory: athlete.AgeCategory}
}

func (p *Provider) handleRequest(ctx context.Context, page Page, athleteID string) (Athlete, error) {
	request := Request{Page: page, AthleteID: athleteID, IsBackground: provider.HasBackgroundPriority(ctx)}
	p.mutex.Lock()
	p.requests = append(p.requests, request)
	athlete, isKnown := p.athletes[athleteID]
	interceptor := p.interceptor
	p.mutex.Unlock()

	if interceptor != nil {
		if err := interceptor(ctx, request); err != nil {
			return Athlete{}, err
		}
	}
	if !isKnown {
		return Athlete{}, provider.ErrNotFound
	}
	return athlete, nil
}
