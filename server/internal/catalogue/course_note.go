package catalogue

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const (
	courseNoteQueueSize  = 128
	courseNoteRetryDelay = time.Hour
	courseNoteLifetime   = 90 * 24 * time.Hour
)

// Run fetches the queued course notes, one at a time, until ctx ends.
func (s *Service) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-s.courseNoteQueue:
			err := s.fetchCourseNote(ctx, event)
			if err != nil && ctx.Err() == nil && !errors.Is(err, provider.ErrNotConfigured) {
				s.logger.WarnContext(ctx, "course note not fetched", "eventId", event.ID, "error", err)
			}
		}
	}
}

// queueCourseNoteFetch never blocks: when the queue is full, a later read of the event queues it.
func (s *Service) queueCourseNoteFetch(event store.Event) {
	if !event.IsActive || (event.CourseNoteDueAt != nil && event.CourseNoteDueAt.After(s.now())) {
		return
	}
	select {
	case s.courseNoteQueue <- event:
	default:
	}
}

func (s *Service) fetchCourseNote(ctx context.Context, event store.Event) error {
	now := s.now()
	claim := store.ClaimCourseNoteFetchParams{ID: event.ID, Now: now, RetryAt: now.Add(courseNoteRetryDelay)}
	claimedCount, err := store.New(s.pool).ClaimCourseNoteFetch(ctx, claim)
	if err != nil || claimedCount == 0 {
		return err
	}
	note, err := s.provider.FetchCourseNote(provider.WithBackgroundPriority(ctx), event.Slug)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		update := store.SetCourseNoteParams{ID: event.ID, CourseNote: note, DueAt: now.Add(courseNoteLifetime)}
		if err := store.New(tx).SetCourseNote(ctx, update); err != nil {
			return err
		}
		return live.Publish(ctx, tx, live.ToAll(), live.Message{Topic: live.TopicEvents})
	})
}
