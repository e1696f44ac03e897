package website

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// maxInteractiveDelay bounds the queue of reservations, during which no background request can start.
const maxInteractiveDelay = 30 * time.Second

// throttle is the rate limit and the pauses that all replicas share. An interactive request reserves the
// next slot, even a future one. A background request takes only a slot that is free now, so it delays an
// interactive one by at most one interval.
type throttle struct {
	queries  *store.Queries
	interval time.Duration
}

// waitForSlot returns nil when the caller may send one request to the source.
func (t throttle) waitForSlot(ctx context.Context, sourceName string) error {
	isBackground := provider.HasBackgroundPriority(ctx)
	var maxDelay time.Duration
	if !isBackground {
		maxDelay = maxInteractiveDelay
		if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
			maxDelay = min(maxDelay, time.Until(deadline))
		}
	}
	if err := t.checkPause(ctx, sourceName); err != nil {
		return err
	}
	for {
		slot, err := t.queries.ReserveProviderSlot(ctx, store.ReserveProviderSlotParams{
			IntervalSeconds: t.interval.Seconds(),
			MaxDelaySeconds: maxDelay.Seconds(),
		})
		switch {
		case err != nil:
			return wrapDatabaseError(ctx, err)
		case slot.IsReserved && slot.DelaySeconds == 0:
			return nil
		case !slot.IsReserved && !isBackground:
			return fmt.Errorf("%w: the next rate limit slot is %.1f s away", provider.ErrUnavailable, slot.DelaySeconds)
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(time.Duration(slot.DelaySeconds * float64(time.Second))):
		}
		// Another request may have been refused during the wait.
		if err := t.checkPause(ctx, sourceName); err != nil || slot.IsReserved {
			return err
		}
	}
}

// checkPause returns the failure that paused the source, while that pause lasts.
func (t throttle) checkPause(ctx context.Context, sourceName string) error {
	pause, err := t.queries.GetProviderPause(ctx, sourceName)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return wrapDatabaseError(ctx, err)
	}
	cause := provider.ErrUnavailable
	if pause.IsRefusal {
		cause = provider.ErrRefused
	}
	return fmt.Errorf("%w: source %s is paused until %s", cause, sourceName, pause.PausedUntil.Format(time.RFC3339))
}

func (t throttle) pauseSource(ctx context.Context, sourceName string, duration time.Duration, isRefusal bool) error {
	return t.queries.PauseProviderSource(ctx, store.PauseProviderSourceParams{
		Source:       sourceName,
		PauseSeconds: duration.Seconds(),
		IsRefusal:    isRefusal,
	})
}

func wrapDatabaseError(ctx context.Context, err error) error {
	return cmp.Or(ctx.Err(), fmt.Errorf("%w: read rate limit: %w", provider.ErrUnavailable, err))
}
