package schedule

import (
	"context"
	"errors"
	"slices"
	"time"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

const jobTimeout = 2 * time.Minute

// job runs on one replica at each time of its cronSpecs, and sooner after a failure.
type job struct {
	name           string
	cronSpecs      []string
	needsCatalogue bool
	run            func(ctx context.Context) error
}

// buildJobs returns the jobs in the order in which they must run.
func buildJobs(jobs Jobs, queries *store.Queries) []job {
	return []job{
		{name: "catalogue", cronSpecs: []string{"@hourly"}, run: jobs.RefreshCatalogue},
		{
			name:           "cancellations",
			cronSpecs:      []string{"*/30 * * * fri,sat,sun", "0 */3 * * *"},
			needsCatalogue: true,
			run:            jobs.RefreshCancellations,
		},
		{name: "cancellation_notifications", cronSpecs: []string{"*/10 * * * *"}, run: jobs.Notifications.NotifyCancellations},
		{name: "pruning", cronSpecs: []string{"@daily"}, run: func(ctx context.Context) error {
			return errors.Join(jobs.Notifications.Prune(ctx), queries.DeleteUnknownSyncStates(ctx))
		}},
	}
}

// runJobs runs the jobs that are due, or all of them when isStart is set.
func (s *Scheduler) runJobs(ctx context.Context, isStart bool) {
	for _, job := range s.jobs {
		if err := s.runJobIfDue(ctx, job, isStart); err != nil {
			s.logFailure(ctx, job.name, err)
		}
	}
}

func (s *Scheduler) runJobIfDue(ctx context.Context, job job, isForced bool) error {
	ctx, cancel := context.WithTimeout(provider.WithBackgroundPriority(ctx), jobTimeout)
	defer cancel()
	if job.needsCatalogue {
		if importedAt, err := s.queries.GetCatalogueImportedAt(ctx); err != nil || importedAt == nil {
			return err
		}
	}
	now := s.now().Truncate(time.Minute)
	nextRunAt := findNextRunTime(job.cronSpecs, now)
	claimedCount, err := s.queries.ClaimJob(ctx, store.ClaimJobParams{Name: job.name, Now: now, NextRunAt: nextRunAt, IsForced: isForced})
	if err != nil || claimedCount == 0 {
		return err
	}
	if err := job.run(ctx); err != nil {
		return err
	}
	return s.queries.CompleteJob(ctx, store.CompleteJobParams{Name: job.name, NextRunAt: nextRunAt})
}

func findNextRunTime(cronSpecs []string, now time.Time) time.Time {
	runTimes := make([]time.Time, len(cronSpecs))
	for index, spec := range cronSpecs {
		runTimes[index] = mustParseSchedule(spec).Next(now)
	}
	return slices.MinFunc(runTimes, time.Time.Compare)
}
