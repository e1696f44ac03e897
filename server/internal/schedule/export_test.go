package schedule

import "context"

// RunTick does what cron starts on the hour and the half hour, or what Run does on start.
func (s *Scheduler) RunTick(ctx context.Context, isStart bool) {
	s.runJobs(ctx, isStart)
	s.runPasses(ctx, isStart)
}
