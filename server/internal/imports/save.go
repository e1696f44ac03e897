package imports

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// An import outlives its follow or link, so that undoing a removal or a change of athlete loses nothing.
const maxUnfollowedImportCount = 10

// saveImport replaces the rows of the previous import, and returns the files that no row names any more.
func (s *Service) saveImport(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, fileName string, history provider.History,
) (resultCount int, unusedFileNames []string, err error) {
	queries, athleteID := store.New(tx), history.Athlete.ID
	// A catalogue import locks profiles while it merges events, so its lock comes first.
	if err := queries.LockCatalogueShared(ctx); err != nil {
		return 0, nil, err
	}
	if _, err := store.LockAccount(ctx, tx, userID); err != nil {
		return 0, nil, err
	}
	eventIDs, err := catalogue.ResolveImportedEvents(ctx, tx, userID, history.Results)
	if err != nil {
		return 0, nil, err
	}
	replacedFileNames, err := queries.DeleteImport(ctx, store.DeleteImportParams{UserID: userID, AthleteID: athleteID})
	if err != nil {
		return 0, nil, err
	}
	if resultCount, err = s.insertImport(ctx, queries, userID, fileName, history, eventIDs); err != nil {
		return 0, nil, err
	}
	excessFileNames, err := queries.DeleteExcessImports(ctx, store.DeleteExcessImportsParams{UserID: userID, RetainedCount: maxUnfollowedImportCount})
	if err != nil {
		return 0, nil, err
	}
	if err := queries.DeleteUnusedUploadedEvents(ctx, userID); err != nil {
		return 0, nil, err
	}
	return resultCount, append(replacedFileNames, excessFileNames...),
		live.Publish(ctx, tx, live.ToAccount(userID), live.Message{Topic: live.TopicAthlete, AthleteID: athleteID})
}

func (s *Service) insertImport(
	ctx context.Context, queries *store.Queries, userID uuid.UUID, fileName string, history provider.History, eventIDs map[string]string,
) (resultCount int, err error) {
	athlete, now := history.Athlete, s.now()
	profile := athletesync.DeriveProfile(history, eventIDs, now)
	importID, err := queries.InsertImport(ctx, store.InsertImportParams{
		UserID:          userID,
		AthleteID:       athlete.ID,
		FileName:        fileName,
		ImportedAt:      now,
		FirstName:       athlete.FirstName,
		LastNameInitial: athlete.LastNameInitial,
		IsJunior:        profile.IsJunior,
		HomeEventID:     profile.HomeEventID,
		RunCount:        profile.RunCount,
		JuniorRunCount:  profile.JuniorRunCount,
	})
	if err != nil {
		return 0, err
	}
	var rows []store.InsertImportedResultsParams
	for _, result := range athletesync.BuildResults(history, eventIDs) {
		rows = append(rows, store.InsertImportedResultsParams{
			ImportID:     importID,
			AthleteID:    athlete.ID,
			RunDate:      result.RunDate,
			EventID:      result.EventID,
			RunNumber:    result.RunNumber,
			TimeSeconds:  result.TimeSeconds,
			Position:     result.Position,
			AgeGrade:     result.AgeGrade,
			AgeCategory:  result.AgeCategory,
			ActivityType: result.ActivityType,
		})
	}
	if _, err := queries.InsertImportedResults(ctx, rows); err != nil {
		return 0, err
	}
	return len(rows), queries.CompleteImportedResults(ctx, importID)
}
