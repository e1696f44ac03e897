// Package schedule decides when athletes, the catalogue and cancellations are fetched.
// Its state is in the database, so every replica runs it and a restart loses nothing.
package schedule

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/notification"
	"saturdayfive/server/internal/store"
)

// Jobs holds the work that a Scheduler runs.
type Jobs struct {
	Athletes      *athletesync.Service
	Notifications *notification.Service
	// RefreshCatalogue is called hourly, and must itself skip a catalogue that is under a day old.
	RefreshCatalogue     func(ctx context.Context) error
	RefreshCancellations func(ctx context.Context) error
}

// Scheduler runs Jobs at background priority.
type Scheduler struct {
	queries  *store.Queries
	athletes *athletesync.Service
	jobs     []job
	now      func() time.Time
	logger   *slog.Logger
}

// New returns a Scheduler that does nothing until Run is called.
func New(pool *pgxpool.Pool, jobs Jobs, now func() time.Time, logger *slog.Logger) *Scheduler {
	queries := store.New(pool)
	return &Scheduler{queries: queries, athletes: jobs.Athletes, jobs: buildJobs(jobs, queries), now: now, logger: logger}
}

// Run refreshes the catalogue, the cancellations and the stale athletes, in that order, then follows the
// schedule. It returns when ctx has ended and the running work has stopped.
func (s *Scheduler) Run(ctx context.Context) {
	s.runJobs(ctx, true)

	// The entries are separate, so that a long athlete pass never delays the cancellations.
	runner := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	runner.Schedule(mustParseSchedule("* * * * *"), cron.FuncJob(func() { s.runJobs(ctx, false) }))
	runner.Schedule(mustParseSchedule("*/30 * * * *"), cron.FuncJob(func() { s.runPasses(ctx, false) }))
	runner.Start()

	s.runPasses(ctx, true)
	<-ctx.Done()
	<-runner.Stop().Done()
}

func (s *Scheduler) logFailure(ctx context.Context, jobName string, err error) {
	if ctx.Err() == nil {
		s.logger.Warn("scheduled job failed", "job", jobName, "error", err)
	}
}

func mustParseSchedule(spec string) cron.Schedule {
	schedule, err := cron.ParseStandard("CRON_TZ=UTC " + spec)
	if err != nil {
		panic(err)
	}
	return schedule
}
