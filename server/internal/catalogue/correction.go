package catalogue

import (
	"context"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/store"
)

var startTimePattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)

// Correction overrides the catalogue's values of one event. A nil field keeps its current value.
type Correction struct {
	Name      *string
	ShortName *string
	Country   *string
	Location  *string
	Lat       *float64
	Lng       *float64
	StartTime *string
}

func (c Correction) validate() error {
	for _, text := range []*string{c.Name, c.ShortName, c.Country} {
		if text != nil && strings.TrimSpace(*text) == "" {
			return errors.New("name, short name and country must not be blank")
		}
	}
	switch {
	case c == Correction{}:
		return errors.New("a correction must set at least one field")
	case (c.Lat == nil) != (c.Lng == nil):
		return errors.New("lat and lng must be set together")
	case c.Lat != nil && !(math.Abs(*c.Lat) <= 90 && math.Abs(*c.Lng) <= 180):
		return fmt.Errorf("lat must be within ±90 and lng within ±180, got %v and %v", *c.Lat, *c.Lng)
	case c.StartTime != nil && !startTimePattern.MatchString(*c.StartTime):
		return fmt.Errorf("start time must be HH:MM, got %q", *c.StartTime)
	}
	return nil
}

// Correct adds correction to those of the event with the given id or slug, and returns the event.
// It takes effect at once and survives imports.
func (s *Service) Correct(ctx context.Context, idOrSlug string, correction Correction) (store.Event, error) {
	if err := correction.validate(); err != nil {
		return store.Event{}, err
	}
	var event store.Event
	err := s.changeCatalogue(ctx, func(tx store.DBTX) (bool, error) {
		queries := store.New(tx)
		id, err := findEventID(ctx, queries, idOrSlug)
		if err != nil {
			return false, err
		}
		err = queries.UpsertEventCorrection(ctx, store.UpsertEventCorrectionParams{
			EventID:   id,
			Name:      correction.Name,
			ShortName: correction.ShortName,
			Country:   correction.Country,
			Location:  correction.Location,
			Lat:       correction.Lat,
			Lng:       correction.Lng,
			StartTime: correction.StartTime,
		})
		if err != nil {
			return false, err
		}
		event, err = applyCorrections(ctx, queries, id)
		return true, err
	})
	return event, err
}

// ClearCorrections deletes the corrections of an event. The next import restores the catalogue's values.
func (s *Service) ClearCorrections(ctx context.Context, idOrSlug string) error {
	queries := store.New(s.pool)
	id, err := findEventID(ctx, queries, idOrSlug)
	if err != nil {
		return err
	}
	return queries.DeleteEventCorrection(ctx, id)
}

func findEventID(ctx context.Context, queries *store.Queries, idOrSlug string) (string, error) {
	id, err := queries.FindEventID(ctx, idOrSlug)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", fmt.Errorf("no event has the id or slug %q", idOrSlug)
	}
	return id, err
}

func applyCorrections(ctx context.Context, queries *store.Queries, id string) (store.Event, error) {
	event, err := queries.GetEvent(ctx, id)
	if err != nil {
		return store.Event{}, err
	}
	corrections, err := readCorrections(ctx, queries)
	if err != nil {
		return store.Event{}, err
	}
	rows := []eventRow{convertStoredEvent(event)}
	if err := deriveEffectiveValues(rows, map[string]eventRow{id: rows[0]}, corrections); err != nil {
		return store.Event{}, err
	}
	if err := queries.UpsertEvent(ctx, rows[0]); err != nil {
		return store.Event{}, err
	}
	return queries.GetEvent(ctx, id)
}

func readCorrections(ctx context.Context, queries *store.Queries) (map[string]store.EventCorrection, error) {
	rows, err := queries.ListEventCorrections(ctx)
	corrections := make(map[string]store.EventCorrection, len(rows))
	for _, row := range rows {
		corrections[row.EventID] = row
	}
	return corrections, err
}
