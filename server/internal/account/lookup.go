package account

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

const (
	// Further requests wait, and share the next query.
	maxConcurrentLookupCount = 3
	// A query on a dead connection must end well before the requests that wait for it do.
	lookupTimeout = 5 * time.Second
)

// accountLookup checks the accounts of concurrent requests in one query. A request joins only a query that
// has not started, so unlike a cache it never accepts an account that was deleted before the request.
type accountLookup struct {
	mutex       sync.Mutex
	pending     *lookupBatch
	workerCount int
}

// lookupBatch has its rows and err once done is closed.
type lookupBatch struct {
	userIDs []uuid.UUID
	done    chan struct{}
	rows    []store.AuthenticateAccountsRow
	err     error
}

// findAccount returns domain.ErrAccountDeleted when userID has no account.
func (l *accountLookup) findAccount(ctx context.Context, db store.DBTX, userID uuid.UUID) (catalogueRevision int64, err error) {
	batch := l.joinBatch(db, userID)
	select {
	case <-batch.done:
	case <-ctx.Done():
		return 0, ctx.Err()
	}
	if batch.err != nil {
		return 0, fmt.Errorf("read account: %w", batch.err)
	}
	for _, row := range batch.rows {
		if row.UserID == userID {
			return row.CatalogueRevision, nil
		}
	}
	return 0, domain.ErrAccountDeleted
}

func (l *accountLookup) joinBatch(db store.DBTX, userID uuid.UUID) *lookupBatch {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.pending == nil {
		l.pending = &lookupBatch{done: make(chan struct{})}
	}
	l.pending.userIDs = append(l.pending.userIDs, userID)
	if len(l.pending.userIDs) == 1 && l.workerCount < maxConcurrentLookupCount {
		l.workerCount++
		go l.runBatches(db)
	}
	return l.pending
}

func (l *accountLookup) runBatches(db store.DBTX) {
	for batch := l.takeBatch(); batch != nil; batch = l.takeBatch() {
		ctx, cancel := context.WithTimeout(context.Background(), lookupTimeout)
		batch.rows, batch.err = store.New(db).AuthenticateAccounts(ctx, batch.userIDs)
		cancel()
		close(batch.done)
	}
}

// takeBatch returns nil when no request is waiting, which ends the worker.
func (l *accountLookup) takeBatch() *lookupBatch {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	batch := l.pending
	l.pending = nil
	if batch == nil {
		l.workerCount--
	}
	return batch
}
