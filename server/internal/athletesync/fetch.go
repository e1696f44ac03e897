package athletesync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// A summary shows corrections to the latest 10 results only, so the daily catch-up reads the history too.
const maxHistoryAge = 20 * time.Hour

// pages holds what one attempt fetched. history is nil when summary shows that the stored results are
// current, and summary is nil when its request failed. A failed attempt can still have a summary.
type pages struct {
	history *provider.History
	summary *provider.Summary
}

type fetchFunc func(ctx context.Context, athleteID string, state syncState) (pages, error)

// fetchAllPages requests the history first, because the attempt succeeds without the summary.
func (s *Service) fetchAllPages(ctx context.Context, athleteID string, state syncState) (pages, error) {
	history, err := s.provider.FetchHistory(ctx, athleteID)
	if errors.Is(err, provider.ErrNotFound) && state.LastSyncedAt == nil {
		return s.fetchSummaryWithoutHistory(ctx, athleteID)
	}
	if err != nil {
		return pages{}, err
	}
	summary, err := s.provider.FetchSummary(ctx, athleteID)
	if err != nil {
		s.logger.Warn("athlete summary failed", "error", err)
		return pages{history: &history}, nil
	}
	return pages{history: &history, summary: &summary}, nil
}

// fetchSummaryWithoutHistory tells an unknown number from an athlete who lacks only the history page.
// It always returns an error, since the attempt has no results.
func (s *Service) fetchSummaryWithoutHistory(ctx context.Context, athleteID string) (pages, error) {
	summary, err := s.provider.FetchSummary(ctx, athleteID)
	if err != nil {
		return pages{}, err
	}
	return pages{summary: &summary}, fmt.Errorf("%w: the athlete has a summary page but no history page", provider.ErrUnrecognised)
}

// fetchChangedPages requests the small summary first, and the history only when it can differ from the stored one.
func (s *Service) fetchChangedPages(ctx context.Context, athleteID string, state syncState) (pages, error) {
	if state.LastSyncedAt == nil || s.isOlderThan(state.HistoryFetchedAt, maxHistoryAge) {
		return s.fetchAllPages(ctx, athleteID, state)
	}
	var fetched pages
	summary, err := s.provider.FetchSummary(ctx, athleteID)
	switch {
	case err == nil:
		fetched.summary = &summary
		if isStored, err := s.isSummaryStored(ctx, athleteID, summary, state); err != nil || isStored {
			return fetched, err
		}
	case errors.Is(err, provider.ErrUnrecognised), errors.Is(err, provider.ErrNotFound):
		// The fault can be this page's alone, and must not stop results from arriving.
		s.logger.Warn("athlete summary failed", "error", err)
	default:
		return pages{}, err
	}
	history, err := s.provider.FetchHistory(ctx, athleteID)
	if err != nil {
		return pages{}, err
	}
	fetched.history = &history
	return fetched, nil
}

func (s *Service) isSummaryStored(ctx context.Context, athleteID string, summary provider.Summary, state syncState) (bool, error) {
	if summary.ResultCount != state.ResultCount {
		return false, nil
	}
	if len(summary.RecentResults) == 0 {
		return true, nil
	}
	oldest := slices.MinFunc(summary.RecentResults, func(a, b provider.Result) int { return a.RunDate.Compare(b.RunDate) })
	stored, err := s.queries.ListRecentResultsBySlug(ctx, store.ListRecentResultsBySlugParams{AthleteID: athleteID, RunDate: oldest.RunDate})
	if err != nil {
		return false, err
	}
	return containsRecentResults(stored, summary.RecentResults), nil
}
