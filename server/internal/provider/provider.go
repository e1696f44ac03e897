// Package provider defines the source of athletes, events and cancellations.
package provider

import (
	"context"
	"errors"
	"time"
)

// Every error that a Provider returns wraps one of these, or is the context's error.
var (
	ErrNotFound      = errors.New("provider: not found")
	ErrRefused       = errors.New("provider: request refused")
	ErrUnavailable   = errors.New("provider: unavailable")
	ErrUnrecognised  = errors.New("provider: unrecognised response")
	ErrNotConfigured = errors.New("provider: not configured")
)

// Provider makes one upstream request per call. Calendar dates are time.Time values at midnight UTC.
// An athleteID has the canonical form "A123".
type Provider interface {
	FetchCatalogue(ctx context.Context) ([]Event, error)
	FetchHistory(ctx context.Context, athleteID string) (History, error)
	FetchSummary(ctx context.Context, athleteID string) (Summary, error)
	FetchCancellations(ctx context.Context) ([]Cancellation, error)
	FetchCourseNote(ctx context.Context, eventSlug string) (string, error)
}

// Event is one entry of the catalogue.
type Event struct {
	ID        string
	Slug      string
	Name      string
	ShortName string
	Country   string
	Host      string
	Location  string
	Lat       float64
	Lng       float64
	IsJunior  bool
}

// Athlete is the header of an athlete's pages. Unknown text fields are empty.
type Athlete struct {
	ID              string
	FirstName       string
	LastNameInitial string
	AgeCategory     string // The most recent category, in the page's language.
	ClubName        string
}

// Result is one finish. The pair of EventSlug and RunDate is unique within a History.
type Result struct {
	EventSlug      string
	EventShortName string
	EventHost      string
	IsJunior       bool
	RunDate        time.Time
	RunNumber      int
	TimeSeconds    int
	Position       int
	GenderPosition *int // Set in a Summary only.
	AgeGrade       *float64
	AgeCategory    string // Empty when the provider gives none per result.
	ActivityType   string // "run", "walk" or "jog"; empty when the provider gives none.
}

// History is an athlete's complete list of results, in no particular order.
type History struct {
	Athlete Athlete
	Results []Result
}

// VolunteerRole is one role at one event on one date.
type VolunteerRole struct {
	EventSlug string
	Date      time.Time
	Role      string
}

// Summary is the small page that shows whether a History has changed.
type Summary struct {
	Athlete              Athlete
	ResultCount          int      // Both series.
	RecentResults        []Result // At most the latest 10.
	VolunteerCreditCount int
	VolunteerRoles       []VolunteerRole // Empty when the provider gives no dates.
}

// Cancellation is one row of the global table. EventName is compared with Event.Name.
type Cancellation struct {
	EventName string
	Date      time.Time
	Reason    string
}

type backgroundKey struct{}

// WithBackgroundPriority marks the requests made under ctx as yielding to those that a user waits for.
func WithBackgroundPriority(ctx context.Context) context.Context {
	return context.WithValue(ctx, backgroundKey{}, true)
}

// HasBackgroundPriority reports whether ctx derives from WithBackgroundPriority.
func HasBackgroundPriority(ctx context.Context) bool {
	return ctx.Value(backgroundKey{}) != nil
}
