package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/store"
)

// Result is one finish with an account's activity type and PB flag.
type Result = store.ListAccountResultsRow

// History is an athlete's complete list of results, newest first.
type History struct {
	Results        []Result
	LastSyncedAt   time.Time
	ProviderStatus string
}

// ListResults returns the stored results of athleteID as userID sees them, newest first. db can be a transaction.
func ListResults(ctx context.Context, db store.DBTX, userID uuid.UUID, athleteID string) ([]Result, error) {
	results, err := store.New(db).ListAccountResults(ctx, store.ListAccountResultsParams{UserID: userID, AthleteID: athleteID})
	if err != nil {
		return nil, fmt.Errorf("list results: %w", err)
	}
	return results, nil
}

// GetHistory waits for the provider only when userID has no history of athleteID.
func (s *Service) GetHistory(ctx context.Context, userID uuid.UUID, athleteID string) (History, error) {
	athlete, err := s.getAthleteWithHistory(ctx, userID, athleteID)
	if err != nil {
		return History{}, err
	}
	results, err := ListResults(ctx, s.pool, userID, athleteID)
	if err != nil {
		return History{}, err
	}
	return History{Results: results, LastSyncedAt: *athlete.LastSyncedAt, ProviderStatus: athlete.ProviderStatus}, nil
}

// SetActivityType marks a result of the linked athlete, for userID only.
func (s *Service) SetActivityType(ctx context.Context, userID uuid.UUID, athleteID, resultID, activityType string) error {
	key, err := domain.ParseResultID(resultID)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		profile, err := store.LockAccount(ctx, tx, userID)
		if err != nil {
			return err
		}
		if athleteID != profile.LinkedAthleteID {
			return domain.Errorf(domain.CodeForbidden, "only the results of the linked athlete can be marked")
		}
		rowCount, err := store.New(tx).UpsertActivityMark(ctx, store.UpsertActivityMarkParams{
			UserID: userID, AthleteID: athleteID, RunDate: key.RunDate, EventID: key.EventID, ActivityType: activityType,
		})
		if err != nil {
			return fmt.Errorf("store activity mark: %w", err)
		}
		if rowCount == 0 || key.AthleteID != athleteID {
			return domain.Errorf(domain.CodeNotFound, "resultId is not a result of athlete %s", athleteID)
		}
		return live.Publish(ctx, tx, live.ToAccount(userID), live.Message{Topic: live.TopicAthlete, AthleteID: athleteID})
	})
}
