package notification

import (
	"context"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/store"
)

// NotifyCancellations notifies each account whose home event is cancelled within the 7-day window.
// It is idempotent, so a later call picks up the cancellations that have entered the window since.
func (s *Service) NotifyCancellations(ctx context.Context) error {
	current, err := s.cancellations.ListCurrent(ctx)
	if err != nil {
		return err
	}
	rows := store.InsertCancellationNotificationsParams{CreatedAt: s.now()}
	for _, cancelled := range current.Cancellations {
		rows.EventIds = append(rows.EventIds, cancelled.EventID)
		rows.EventDates = append(rows.EventDates, cancelled.Date)
		rows.Titles = append(rows.Titles, formatCancellationTitle(cancelled))
		rows.Bodies = append(rows.Bodies, formatCancellationBody(cancelled))
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		userIDs, err := store.New(tx).InsertCancellationNotifications(ctx, rows)
		if err != nil {
			return err
		}
		for _, userID := range userIDs {
			if err := publishNotifications(ctx, tx, userID); err != nil {
				return err
			}
		}
		return nil
	})
}
