package providertest

import (
	"context"
	"strconv"
	"sync"

	"saturdayfive/server/internal/provider"
)

// Stub is a provider of events, cancellations and course notes. Set its fields while no call is in progress.
type Stub struct {
	provider.Provider

	Events        []provider.Event
	Cancellations []provider.Cancellation
	CourseNote    string
	Err           error

	mutex        sync.Mutex
	requestedFor []string
}

// NewEvent returns an event in London whose names derive from slug.
func NewEvent(id int, slug string) provider.Event {
	return provider.Event{
		ID:        strconv.Itoa(id),
		Slug:      slug,
		Name:      slug + " parkrun",
		ShortName: slug,
		Country:   "United Kingdom",
		Host:      "www.example.uk",
		Location:  slug + " park",
		Lat:       51.41,
		Lng:       -0.33,
	}
}

// ListRequests returns "catalogue", "cancellations" or the event slug for each call so far.
func (s *Stub) ListRequests() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]string{}, s.requestedFor...)
}

// FetchCatalogue implements provider.Provider.
func (s *Stub) FetchCatalogue(context.Context) ([]provider.Event, error) {
	return s.Events, s.recordRequest("catalogue")
}

// FetchCancellations implements provider.Provider.
func (s *Stub) FetchCancellations(context.Context) ([]provider.Cancellation, error) {
	return s.Cancellations, s.recordRequest("cancellations")
}

// FetchCourseNote implements provider.Provider.
func (s *Stub) FetchCourseNote(_ context.Context, eventSlug string) (string, error) {
	return s.CourseNote, s.recordRequest(eventSlug)
}

func (s *Stub) recordRequest(subject string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestedFor = append(s.requestedFor, subject)
	return s.Err
}
