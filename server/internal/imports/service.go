// Package imports stores the results pages that users upload. An import is visible only to its account.
package imports

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/store"
)

// MaxPageByteCount is the size limit of an uploaded page.
const MaxPageByteCount = 5 << 20

// A parsed page occupies many times its size in memory.
const maxConcurrentParseCount = 2

// Service imports pages.
type Service struct {
	pool       *pgxpool.Pool
	files      FileStore
	now        func() time.Time
	logger     *slog.Logger
	parseSlots chan struct{}
}

// NewService returns a Service that keeps the pages in files.
func NewService(pool *pgxpool.Pool, files FileStore, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{pool: pool, files: files, now: now, logger: logger, parseSlots: make(chan struct{}, maxConcurrentParseCount)}
}

// Import replaces the import that userID has for athleteID, and returns the number of results in page.
// A failure changes nothing.
func (s *Service) Import(ctx context.Context, userID uuid.UUID, athleteID string, page []byte) (resultCount int, err error) {
	history, err := s.parsePage(ctx, athleteID, page)
	if err != nil {
		return 0, err
	}
	var fileName string
	var replacedFileNames []string
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		eventIDs, err := catalogue.ResolveImportedEvents(ctx, tx, history.Results)
		if err != nil {
			return err
		}
		// The lock also keeps a deletion of the account from missing the new file.
		if _, err := store.LockAccount(ctx, tx, userID); err != nil {
			return err
		}
		if fileName, err = s.files.writeFile(userID, page); err != nil {
			return err
		}
		replacedFileNames, err = store.New(tx).DeleteImport(ctx, store.DeleteImportParams{UserID: userID, AthleteID: athleteID})
		if err != nil {
			return err
		}
		if resultCount, err = s.insertImport(ctx, store.New(tx), userID, fileName, history, eventIDs); err != nil {
			return err
		}
		return live.Publish(ctx, tx, live.ToAccount(userID), live.Message{Topic: live.TopicAthlete, AthleteID: athleteID})
	})
	if err != nil {
		if fileName != "" {
			s.discardFiles(ctx, userID, fileName)
		}
		return 0, fmt.Errorf("store import: %w", err)
	}
	s.discardFiles(ctx, userID, replacedFileNames...)
	return resultCount, nil
}

var codesByParserError = map[error]domain.Code{
	parser.ErrWrongAthlete:   domain.CodeImportWrongAthlete,
	parser.ErrIncomplete:     domain.CodeImportIncomplete,
	parser.ErrAmbiguousDates: domain.CodeImportAmbiguousDates,
}

func (s *Service) parsePage(ctx context.Context, athleteID string, page []byte) (provider.History, error) {
	select {
	case s.parseSlots <- struct{}{}:
		defer func() { <-s.parseSlots }()
	case <-ctx.Done():
		return provider.History{}, ctx.Err()
	}
	history, err := parser.ParseSavedHistory(page, athleteID, s.now())
	if err == nil {
		return history, nil
	}
	for parserError, code := range codesByParserError {
		if errors.Is(err, parserError) {
			return provider.History{}, domain.Errorf(code, "%v", err)
		}
	}
	return provider.History{}, domain.Errorf(domain.CodeImportWrongPage, "%v", err)
}

func (s *Service) insertImport(
	ctx context.Context, queries *store.Queries, userID uuid.UUID, fileName string, history provider.History, eventIDs map[string]string,
) (resultCount int, err error) {
	athlete, now := history.Athlete, s.now()
	err = queries.InsertUnverifiedAthlete(ctx,
		store.InsertUnverifiedAthleteParams{ID: athlete.ID, ProviderStatus: string(provider.StatusUnavailable)})
	if err != nil {
		return 0, err
	}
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

// discardFiles only logs a failure: the outcome of the import is decided, and the files go with the account.
func (s *Service) discardFiles(ctx context.Context, userID uuid.UUID, names ...string) {
	for _, name := range names {
		if err := s.files.removeFile(userID, name); err != nil {
			s.logger.ErrorContext(ctx, "upload removal failed", "error", err)
		}
	}
}
