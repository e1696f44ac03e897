// Package standin is a provider for development that serves sample athletes and events from memory.
package standin

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"slices"
	"sync"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
)

// Provider implements provider.Provider. An athlete's dates are relative to the day of the first request for them.
type Provider struct {
	now func() time.Time

	mutex              sync.Mutex
	events             []provider.Event
	recordsByAthleteID map[string]*athleteRecord
	errorsByAthleteID  map[string]error
	globalError        error
}

// New returns a Provider with the sample events.
func New(now func() time.Time) *Provider {
	return &Provider{
		now:                now,
		events:             sampleEvents,
		recordsByAthleteID: map[string]*athleteRecord{},
		errorsByAthleteID:  map[string]error{},
	}
}

// LoadCatalogueFile replaces the sample events with those of an events.json file.
func (p *Provider) LoadCatalogueFile(path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	events, err := parser.ParseCatalogue(content)
	if err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.events = events
	return nil
}

// FetchCatalogue implements provider.Provider.
func (p *Provider) FetchCatalogue(context.Context) ([]provider.Event, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.globalError != nil {
		return nil, p.globalError
	}
	return slices.Clone(p.events), nil
}

// FetchHistory implements provider.Provider.
func (p *Provider) FetchHistory(_ context.Context, athleteID string) (provider.History, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	record, err := p.fetchRecord(athleteID)
	if err != nil {
		return provider.History{}, err
	}
	return provider.History{Athlete: record.athlete, Results: slices.Clone(record.results)}, nil
}

// FetchSummary implements provider.Provider.
func (p *Provider) FetchSummary(_ context.Context, athleteID string) (provider.Summary, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	record, err := p.fetchRecord(athleteID)
	if err != nil {
		return provider.Summary{}, err
	}
	return record.buildSummary(), nil
}

// FetchCancellations implements provider.Provider.
func (p *Provider) FetchCancellations(ctx context.Context) ([]provider.Cancellation, error) {
	events, err := p.FetchCatalogue(ctx)
	if err != nil {
		return nil, err
	}
	return listCancellations(events, getLastSaturday(p.now()).AddDate(0, 0, 7)), nil
}

// FetchCourseNote implements provider.Provider.
func (p *Provider) FetchCourseNote(ctx context.Context, eventSlug string) (string, error) {
	events, err := p.FetchCatalogue(ctx)
	if err != nil {
		return "", err
	}
	event, exists := findEvent(events, eventSlug)
	if !exists {
		return "", provider.ErrNotFound
	}
	return getCourseNote(event), nil
}

// SetGlobalError makes every request fail with err, or succeed when it is nil. It clears the athletes' errors.
func (p *Provider) SetGlobalError(err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.globalError = err
	clear(p.errorsByAthleteID)
}

// SetAthleteError makes the requests for one athlete fail with err, or succeed when it is nil.
func (p *Provider) SetAthleteError(athleteID string, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.errorsByAthleteID[athleteID] = err
}

// PublishResult adds a result dated after the athlete's newest. An empty eventSlug selects the newest
// result's event, and a zero timeSeconds a time slightly slower than that result's.
func (p *Provider) PublishResult(athleteID, eventSlug string, timeSeconds int) (provider.Result, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	record, err := p.getRecord(athleteID)
	if err != nil {
		return provider.Result{}, err
	}
	newest := provider.Result{EventSlug: bushySlug, TimeSeconds: 30 * 60}
	if len(record.results) > 0 {
		newest = record.results[len(record.results)-1]
	}
	eventSlug = cmp.Or(eventSlug, newest.EventSlug)
	event, exists := findEvent(slices.Concat(p.events, sampleEvents), eventSlug)
	if !exists {
		return provider.Result{}, fmt.Errorf("%w: eventSlug %q", provider.ErrNotFound, eventSlug)
	}
	date := record.getDate(event, 0)
	if !date.After(newest.RunDate) {
		date = newest.RunDate.AddDate(0, 0, 1)
	}
	record.addResult(event, date, cmp.Or(timeSeconds, newest.TimeSeconds+11))
	return record.results[len(record.results)-1], nil
}

// fetchRecord is getRecord behind the configured errors. The caller holds the mutex.
func (p *Provider) fetchRecord(athleteID string) (*athleteRecord, error) {
	if err := cmp.Or(p.globalError, p.errorsByAthleteID[athleteID]); err != nil {
		return nil, err
	}
	return p.getRecord(athleteID)
}

// getRecord builds a record on first use. The caller holds the mutex.
func (p *Provider) getRecord(athleteID string) (*athleteRecord, error) {
	if record, exists := p.recordsByAthleteID[athleteID]; exists {
		return record, nil
	}
	record := buildAthlete(athleteID, getLastSaturday(p.now()))
	if record == nil {
		return nil, fmt.Errorf("%w: athlete %s", provider.ErrNotFound, athleteID)
	}
	p.recordsByAthleteID[athleteID] = record
	return record, nil
}
