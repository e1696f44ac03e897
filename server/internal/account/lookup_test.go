package account

import (
	"context"
	"errors"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/store"
)

// blockingDatabase sends the user ids of each query, then fails it once released.
type blockingDatabase struct {
	store.DBTX
	queries  chan []uuid.UUID
	released chan struct{}
}

func (db blockingDatabase) Query(_ context.Context, _ string, arguments ...any) (pgx.Rows, error) {
	db.queries <- arguments[0].([]uuid.UUID)
	<-db.released
	return nil, errors.ErrUnsupported
}

func TestRequestsDuringTheRunningQueriesShareTheNextOne(t *testing.T) {
	var lookup accountLookup
	db := blockingDatabase{queries: make(chan []uuid.UUID), released: make(chan struct{})}
	userIDs := []uuid.UUID{uuid.New(), uuid.New()}
	for range maxConcurrentLookupCount {
		lookup.joinBatch(db, userIDs[0])
		<-db.queries
	}

	lookup.joinBatch(db, userIDs[0])
	lookup.joinBatch(db, userIDs[1])
	close(db.released)

	if queriedIDs := <-db.queries; !slices.Equal(queriedIDs, userIDs) {
		t.Errorf("the next query has user ids %v, expected %v", queriedIDs, userIDs)
	}
}
