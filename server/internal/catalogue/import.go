package catalogue

import (
	"context"
	"fmt"
	"reflect"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// An import that closes more than 1/maxClosureDivisor of the active events is probably a partial file.
const maxClosureDivisor = 5

// ImportSummary counts what an import did.
type ImportSummary struct {
	EventCount   int
	AddedCount   int
	UpdatedCount int
	ClosedCount  int
}

func (summary ImportSummary) String() string {
	return fmt.Sprintf("%d events: %d added, %d updated, %d closed",
		summary.EventCount, summary.AddedCount, summary.UpdatedCount, summary.ClosedCount)
}

// MassClosureError reports an import that was refused and changed nothing.
type MassClosureError struct {
	ClosedCount int
	ActiveCount int
}

func (e *MassClosureError) Error() string {
	return fmt.Sprintf("it would close %d of %d active events, which is more than a fifth", e.ClosedCount, e.ActiveCount)
}

// Import makes events the active catalogue, in one transaction. Events that it omits are kept as closed;
// when those are more than a fifth of the active ones, it returns a *MassClosureError.
func (s *Service) Import(ctx context.Context, events []provider.Event) (ImportSummary, error) {
	return s.importEvents(ctx, events, false)
}

// ForceImport is Import without the limit on closures.
func (s *Service) ForceImport(ctx context.Context, events []provider.Event) (ImportSummary, error) {
	return s.importEvents(ctx, events, true)
}

func (s *Service) importEvents(ctx context.Context, events []provider.Event, isForced bool) (ImportSummary, error) {
	summary := ImportSummary{EventCount: len(events)}
	err := s.changeCatalogue(ctx, func(tx store.DBTX) (bool, error) {
		queries := store.New(tx)
		stored, err := queries.ListCatalogueEvents(ctx)
		if err != nil {
			return false, err
		}
		closedIDs, activeCount := findClosedEvents(stored, events)
		if !isForced && len(closedIDs)*maxClosureDivisor > activeCount {
			return false, &MassClosureError{ClosedCount: len(closedIDs), ActiveCount: activeCount}
		}
		summary.ClosedCount = len(closedIDs)
		if err := queries.CloseEvents(ctx, closedIDs); err != nil {
			return false, err
		}
		if summary.AddedCount, summary.UpdatedCount, err = writeEvents(ctx, queries, stored, events); err != nil {
			return false, err
		}
		if err := mergeSupersededEvents(ctx, tx); err != nil {
			return false, err
		}
		hasChanged := summary.AddedCount+summary.UpdatedCount+summary.ClosedCount > 0
		return hasChanged, queries.SetCatalogueImportedAt(ctx, s.now())
	})
	if err != nil {
		return ImportSummary{}, fmt.Errorf("import catalogue: %w", err)
	}
	return summary, nil
}

func findClosedEvents(stored []store.Event, events []provider.Event) (closedIDs []string, activeCount int) {
	isListed := make(map[string]bool, len(events))
	for _, event := range events {
		isListed[event.ID] = true
	}
	for _, event := range stored {
		if !event.IsActive {
			continue
		}
		activeCount++
		if !isListed[event.ID] {
			closedIDs = append(closedIDs, event.ID)
		}
	}
	return closedIDs, activeCount
}

// writeEvents stores those of events whose effective values differ from stored.
func writeEvents(ctx context.Context, queries *store.Queries, stored []store.Event, events []provider.Event) (addedCount, updatedCount int, err error) {
	corrections, err := readCorrections(ctx, queries)
	if err != nil {
		return 0, 0, err
	}
	previousRows := make(map[string]eventRow, len(stored))
	for _, event := range stored {
		previousRows[event.ID] = convertStoredEvent(event)
	}
	rows := make([]eventRow, len(events))
	for index, event := range events {
		rows[index] = convertProviderEvent(event)
		// The closed event is about to be merged into this one, together with its correction.
		if _, isCorrected := corrections[event.ID]; !isCorrected {
			corrections[event.ID] = corrections[buildClosedEventID(event.Slug)]
		}
	}
	if err := deriveEffectiveValues(rows, previousRows, corrections); err != nil {
		return 0, 0, err
	}
	for _, row := range rows {
		previousRow, exists := previousRows[row.ID]
		switch {
		case !exists:
			addedCount++
		case !reflect.DeepEqual(row, previousRow):
			updatedCount++
		default:
			continue
		}
		if err := queries.UpsertEvent(ctx, row); err != nil {
			return 0, 0, err
		}
		if err := queries.UpsertEventSlug(ctx, store.UpsertEventSlugParams{Slug: row.Slug, EventID: row.ID}); err != nil {
			return 0, 0, err
		}
	}
	return addedCount, updatedCount, nil
}
