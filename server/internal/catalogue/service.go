// Package catalogue keeps the events: imports, corrections, closed events and course notes.
package catalogue

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// maxImportAge is under a day, so that a daily caller never finds the previous import still fresh.
const maxImportAge = 23 * time.Hour

// Service reads and refreshes the catalogue.
type Service struct {
	pool            *pgxpool.Pool
	provider        provider.Provider
	now             func() time.Time
	logger          *slog.Logger
	courseNoteQueue chan store.Event
}

// NewService returns a Service. Course notes are fetched only while Run is running.
func NewService(pool *pgxpool.Pool, source provider.Provider, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{
		pool:            pool,
		provider:        source,
		now:             now,
		logger:          logger,
		courseNoteQueue: make(chan store.Event, courseNoteQueueSize),
	}
}

// Refresh fetches the catalogue and imports it.
func (s *Service) Refresh(ctx context.Context) error {
	events, err := s.provider.FetchCatalogue(ctx)
	if err != nil {
		return fmt.Errorf("fetch catalogue: %w", err)
	}
	summary, err := s.Import(ctx, events)
	if err != nil {
		return err
	}
	s.logger.InfoContext(ctx, "catalogue imported", "summary", summary.String())
	return nil
}

// RefreshIfStale calls Refresh unless the last import is recent. An unconfigured provider is not an error.
func (s *Service) RefreshIfStale(ctx context.Context) error {
	importedAt, err := store.New(s.pool).GetCatalogueImportedAt(ctx)
	if err != nil {
		return fmt.Errorf("read catalogue import time: %w", err)
	}
	if importedAt != nil && s.now().Sub(*importedAt) < maxImportAge {
		return nil
	}
	if err := s.Refresh(ctx); !errors.Is(err, provider.ErrNotConfigured) {
		return err
	}
	return nil
}

// ListActiveEvents returns the events of the current catalogue, with their corrections applied.
func (s *Service) ListActiveEvents(ctx context.Context) ([]store.ListActiveEventsRow, error) {
	return store.New(s.pool).ListActiveEvents(ctx)
}

// GetEvent returns an active or closed event, and queues a fetch of its course note when one is due.
func (s *Service) GetEvent(ctx context.Context, id string) (store.Event, error) {
	if !eventIDPattern.MatchString(id) {
		return store.Event{}, errUnknownEvent
	}
	event, err := store.New(s.pool).GetEvent(ctx, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return store.Event{}, errUnknownEvent
	}
	if err != nil {
		return store.Event{}, fmt.Errorf("read event %s: %w", id, err)
	}
	s.queueCourseNoteFetch(event)
	return event, nil
}

var errUnknownEvent = domain.Errorf(domain.CodeNotFound, "id does not identify an event")

// changeCatalogue runs change in a transaction that excludes every other writer of events.
// When change reports a difference, the revision increases and the apps are told.
func (s *Service) changeCatalogue(ctx context.Context, change func(tx store.DBTX) (hasChanged bool, err error)) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		if err := queries.LockCatalogue(ctx); err != nil {
			return err
		}
		hasChanged, err := change(tx)
		if err != nil || !hasChanged {
			return err
		}
		if err := queries.IncrementCatalogueRevision(ctx); err != nil {
			return err
		}
		return live.Publish(ctx, tx, live.ToAll(), live.Message{Topic: live.TopicEvents})
	})
}
