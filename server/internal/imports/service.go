// Package imports stores the results pages that users upload. An import is visible only to its account.
package imports

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/store"
)

// MaxPageByteCount is the size limit of an uploaded page.
const MaxPageByteCount = 5 << 20

// Parsing the worst page within the limits occupies tens of megabytes.
const maxConcurrentParseCount = 1

// Service imports pages.
type Service struct {
	pool       *pgxpool.Pool
	files      FileStore
	now        func() time.Time
	logger     *slog.Logger
	parseSlots *semaphore.Weighted
}

// NewService returns a Service that keeps the pages in files.
func NewService(pool *pgxpool.Pool, files FileStore, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{pool: pool, files: files, now: now, logger: logger, parseSlots: semaphore.NewWeighted(maxConcurrentParseCount)}
}

// Import replaces the import that userID has for athleteID, and returns the number of results in page.
// The caller limits page to MaxPageByteCount. A failure changes nothing.
func (s *Service) Import(ctx context.Context, userID uuid.UUID, athleteID string, page io.Reader) (resultCount int, err error) {
	isAllowed, err := store.New(s.pool).IsAthleteLinkedOrFollowed(ctx, store.IsAthleteLinkedOrFollowedParams{UserID: userID, AthleteID: athleteID})
	if err != nil {
		return 0, fmt.Errorf("read link and follows: %w", err)
	}
	if !isAllowed {
		return 0, domain.Errorf(domain.CodeForbidden, "the account neither links nor follows %s", athleteID)
	}
	fileName, err := s.files.writeFile(userID, page)
	if err != nil {
		return 0, err
	}
	var unusedFileNames []string
	history, err := s.parseFile(ctx, s.files.getFilePath(userID, fileName), athleteID)
	if err == nil {
		err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
			resultCount, unusedFileNames, err = s.saveImport(ctx, tx, userID, fileName, history)
			return err
		})
	}
	if err != nil {
		s.discardFiles(ctx, userID, fileName)
		return 0, fmt.Errorf("import page: %w", err)
	}
	s.discardFiles(ctx, userID, unusedFileNames...)
	return resultCount, nil
}

var codesByParserError = map[error]domain.Code{
	parser.ErrWrongAthlete:   domain.CodeImportWrongAthlete,
	parser.ErrIncomplete:     domain.CodeImportIncomplete,
	parser.ErrAmbiguousDates: domain.CodeImportAmbiguousDates,
}

func (s *Service) parseFile(ctx context.Context, path, athleteID string) (provider.History, error) {
	if err := s.parseSlots.Acquire(ctx, 1); err != nil {
		return provider.History{}, err
	}
	defer s.parseSlots.Release(1)
	page, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		// The account was deleted during the upload. The app signs out on its next request.
		return provider.History{}, domain.Errorf(domain.CodeNotFound, "the uploaded file was deleted")
	}
	if err != nil {
		return provider.History{}, err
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

// discardFiles only logs a failure: the outcome of the import is decided, and the files go with the account.
func (s *Service) discardFiles(ctx context.Context, userID uuid.UUID, names ...string) {
	for _, name := range names {
		if err := s.files.removeFile(userID, name); err != nil {
			s.logger.ErrorContext(ctx, "upload removal failed", "error", err)
		}
	}
}
