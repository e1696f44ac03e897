package athletesync

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// savePages stores a successful attempt, with its notifications and live message, in tx.
func (s *Service) savePages(ctx context.Context, tx pgx.Tx, held lease, state syncState, fetched pages) error {
	var (
		results []provider.Result
		summary provider.Summary
	)
	if fetched.history != nil {
		results = fetched.history.Results
	}
	if fetched.summary != nil {
		summary = *fetched.summary
	}
	eventIDs, err := resolveEvents(ctx, tx, results, summary.VolunteerRoles)
	if err != nil {
		return fmt.Errorf("resolve events: %w", err)
	}
	queries := store.New(tx)
	if err := s.finishAttempt(ctx, queries, held, outcomeOK, fetched); err != nil {
		return err
	}

	var newResults []store.Result
	if fetched.history != nil {
		newResults, err = s.replaceHistory(ctx, queries, *fetched.history, summary.RecentResults, eventIDs)
		if err != nil {
			return fmt.Errorf("replace history: %w", err)
		}
	}
	synced := store.MarkAthleteSyncedParams{ID: held.athleteID, SyncedAt: s.now()}
	if fetched.summary != nil {
		synced.VolunteerCount = new(countVolunteerDays(summary))
		if err := replaceVolunteerRoles(ctx, queries, held.athleteID, summary.VolunteerRoles, eventIDs); err != nil {
			return fmt.Errorf("replace volunteer roles: %w", err)
		}
	}
	if err := queries.MarkAthleteSynced(ctx, synced); err != nil {
		return err
	}

	if isFirstSync := state.LastSyncedAt == nil; !isFirstSync && len(newResults) > 0 {
		if err := s.notifier.NotifyResults(ctx, tx, newResults); err != nil {
			return fmt.Errorf("notify results: %w", err)
		}
	}
	return publishAthlete(ctx, tx, held.athleteID)
}

// saveSummaryOnly stores the name and volunteer count of an athlete whose results remain unavailable.
func (s *Service) saveSummaryOnly(ctx context.Context, summary provider.Summary) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := store.New(tx).UpsertAthleteWithoutHistory(ctx, store.UpsertAthleteWithoutHistoryParams{
			ID:              summary.Athlete.ID,
			FirstName:       summary.Athlete.FirstName,
			LastNameInitial: summary.Athlete.LastNameInitial,
			IsJunior:        isJuniorAthlete(summary.Athlete.AgeCategory, nil),
			VolunteerCount:  countVolunteerDays(summary),
		})
		if err != nil {
			return err
		}
		return publishAthlete(ctx, tx, summary.Athlete.ID)
	})
}

// resolveEvents spares the most common attempt, an unchanged summary, from locking the catalogue.
func resolveEvents(ctx context.Context, tx pgx.Tx, results []provider.Result, roles []provider.VolunteerRole) (map[string]string, error) {
	if len(results) == 0 && len(roles) == 0 {
		return nil, nil
	}
	return catalogue.ResolveEvents(ctx, tx, results, roles)
}

// replaceHistory returns the results that are neither stored already nor corrections.
func (s *Service) replaceHistory(
	ctx context.Context, queries *store.Queries, history provider.History, recent []provider.Result, eventIDs map[string]string,
) ([]store.Result, error) {
	athlete := history.Athlete
	profile := DeriveProfile(history, eventIDs, s.now())
	err := queries.UpsertSyncedAthlete(ctx, store.UpsertSyncedAthleteParams{
		ID:              athlete.ID,
		FirstName:       athlete.FirstName,
		LastNameInitial: athlete.LastNameInitial,
		ClubName:        convertEmptyToNil(athlete.ClubName),
		IsJunior:        profile.IsJunior,
		HomeEventID:     profile.HomeEventID,
		RunCount:        profile.RunCount,
		JuniorRunCount:  profile.JuniorRunCount,
	})
	if err != nil {
		return nil, err
	}

	stored, err := queries.DeleteStoredResults(ctx, athlete.ID)
	if err != nil {
		return nil, err
	}
	results := BuildResults(history, eventIDs)
	fillGenderPositions(results, stored, recent, eventIDs)
	rows := make([]store.InsertStoredResultsParams, len(results))
	for index, result := range results {
		rows[index] = store.InsertStoredResultsParams(result)
	}
	if _, err := queries.InsertStoredResults(ctx, rows); err != nil {
		return nil, err
	}
	return findNewResults(results, stored), nil
}

func replaceVolunteerRoles(
	ctx context.Context, queries *store.Queries, athleteID string, roles []provider.VolunteerRole, eventIDs map[string]string,
) error {
	if err := queries.DeleteVolunteerRoles(ctx, athleteID); err != nil || len(roles) == 0 {
		return err
	}
	rows := store.InsertVolunteerRolesParams{AthleteID: athleteID}
	for _, role := range roles {
		rows.Dates = append(rows.Dates, role.Date)
		rows.EventIds = append(rows.EventIds, eventIDs[role.EventSlug])
		rows.Roles = append(rows.Roles, role.Role)
	}
	return queries.InsertVolunteerRoles(ctx, rows)
}
