package cancellation

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// Without a catalogue no row matches an event, which would read as "nothing is cancelled".
var errNoCatalogue = errors.New("cancellations cannot be matched before the catalogue is imported")

// Refresh replaces the stored cancellations with the provider's. A failed fetch changes only the provider
// status, and is returned unless the provider is not configured.
func (s *Service) Refresh(ctx context.Context) error {
	cancellations, err := s.provider.FetchCancellations(ctx)
	if err == nil {
		return s.replaceCancellations(ctx, cancellations)
	}
	statusErr := s.storeProviderStatus(ctx, provider.GetStatus(err))
	if errors.Is(err, provider.ErrNotConfigured) {
		return statusErr
	}
	return errors.Join(fmt.Errorf("fetch cancellations: %w", err), statusErr)
}

func (s *Service) replaceCancellations(ctx context.Context, cancellations []provider.Cancellation) error {
	rows := store.InsertCancellationsParams{FetchedAt: s.now()}
	for _, cancellation := range cancellations {
		rows.EventNames = append(rows.EventNames, cancellation.EventName)
		rows.Dates = append(rows.Dates, cancellation.Date)
		rows.Reasons = append(rows.Reasons, cancellation.Reason)
	}
	var storedCount int64
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		importedAt, err := queries.GetCatalogueImportedAt(ctx)
		if err != nil {
			return err
		}
		if importedAt == nil {
			return errNoCatalogue
		}
		// The row lock of this update serialises concurrent refreshes.
		if err := queries.MarkCancellationsFetched(ctx, rows.FetchedAt); err != nil {
			return err
		}
		if err := queries.DeleteCancellations(ctx); err != nil {
			return err
		}
		if storedCount, err = queries.InsertCancellations(ctx, rows); err != nil {
			return err
		}
		return publishChange(ctx, tx)
	})
	if err != nil {
		return fmt.Errorf("store cancellations: %w", err)
	}
	s.logger.InfoContext(ctx, "cancellations refreshed", "fetchedCount", len(cancellations), "storedCount", storedCount)
	return nil
}

func (s *Service) storeProviderStatus(ctx context.Context, status provider.Status) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		changedCount, err := store.New(tx).SetCancellationProviderStatus(ctx, string(status))
		if err != nil || changedCount == 0 {
			return err
		}
		return publishChange(ctx, tx)
	})
}

func publishChange(ctx context.Context, tx pgx.Tx) error {
	return live.Publish(ctx, tx, live.ToAll(), live.Message{Topic: live.TopicCancellations})
}
