// Package notification stores each account's notifications of new results and cancelled home events.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/store"
)

const (
	day          = 24 * time.Hour
	listedPeriod = 7 * day
	maxListCount = 100
	// A stored row prevents a repeat, so it must outlast maxResultAge and the cancellation window.
	retentionPeriod = 30 * day
)

// Service creates, lists and prunes notifications.
type Service struct {
	pool          *pgxpool.Pool
	cancellations *cancellation.Service
	now           func() time.Time
}

// New returns a Service.
func New(pool *pgxpool.Pool, cancellations *cancellation.Service, now func() time.Time) *Service {
	return &Service{pool: pool, cancellations: cancellations, now: now}
}

// List returns the notifications of userID from the last 7 days: at most 100, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]store.Notification, error) {
	return store.New(s.pool).ListNotifications(ctx, store.ListNotificationsParams{
		UserID:       userID,
		CreatedSince: s.now().Add(-listedPeriod),
		MaxCount:     maxListCount,
	})
}

// Prune deletes the notifications that are past the retention period.
func (s *Service) Prune(ctx context.Context) error {
	return store.New(s.pool).DeleteNotificationsBefore(ctx, s.now().Add(-retentionPeriod))
}

func publishNotifications(ctx context.Context, db store.DBTX, userID uuid.UUID) error {
	return live.Publish(ctx, db, live.ToAccount(userID), live.Message{Topic: live.TopicNotifications})
}
