package cancellation

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // A minimal container image has no zone database.

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const windowDayCount = 7

// Cancellation is one event's cancellation on one date.
type Cancellation = store.ListCancellationsBetweenRow

// List is the current cancellations and the state of their refresh.
type List struct {
	Cancellations  []Cancellation
	FetchedAt      *time.Time // Nil until a refresh succeeds.
	ProviderStatus provider.Status
}

// ListCurrent returns the cancellations from today to 7 days ahead in each event's time zone, earliest first.
func (s *Service) ListCurrent(ctx context.Context) (List, error) {
	queries := store.New(s.pool)
	// The state is read first, so that the rows are never older than FetchedAt claims.
	state, err := queries.GetCancellationState(ctx)
	if err != nil {
		return List{}, fmt.Errorf("read cancellation state: %w", err)
	}
	now := s.now()
	// Every local date is within one day of the UTC date.
	utcToday := getCalendarDate(now.UTC())
	rows, err := queries.ListCancellationsBetween(ctx, store.ListCancellationsBetweenParams{
		FirstDate: utcToday.AddDate(0, 0, -1),
		LastDate:  utcToday.AddDate(0, 0, windowDayCount+1),
	})
	if err != nil {
		return List{}, fmt.Errorf("read cancellations: %w", err)
	}
	cancellations, err := selectWithinWindow(rows, now)
	return List{Cancellations: cancellations, FetchedAt: state.FetchedAt, ProviderStatus: provider.Status(state.ProviderStatus)}, err
}

func selectWithinWindow(rows []Cancellation, now time.Time) ([]Cancellation, error) {
	var selected []Cancellation
	todayByTimeZone := map[string]time.Time{}
	for _, row := range rows {
		today, isKnown := todayByTimeZone[row.TimeZone]
		if !isKnown {
			location, err := time.LoadLocation(row.TimeZone)
			if err != nil {
				return nil, fmt.Errorf("load time zone of event %s: %w", row.EventID, err)
			}
			today = getCalendarDate(now.In(location))
			todayByTimeZone[row.TimeZone] = today
		}
		if !row.Date.Before(today) && !row.Date.After(today.AddDate(0, 0, windowDayCount)) {
			selected = append(selected, row)
		}
	}
	return selected, nil
}

func getCalendarDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
