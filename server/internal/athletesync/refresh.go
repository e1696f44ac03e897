package athletesync

import (
	"time"

	"saturdayfive/server/internal/provider"
)

// StaleAge is the age from which stored results are checked again when someone reads them.
const StaleAge = time.Hour

const (
	minRefreshInterval   = 5 * time.Minute
	refreshQueueCapacity = 1000
	refreshWorkerCount   = 2
)

// RefreshIfStale queues a background check of athleteID when lastSyncedAt is nil or older than StaleAge.
// It never blocks: a full queue drops the request, and the next read repeats it.
func (s *Service) RefreshIfStale(athleteID string, lastSyncedAt *time.Time) {
	if !s.isOlderThan(lastSyncedAt, StaleAge) {
		return
	}
	if _, isQueued := s.queuedRefreshes.LoadOrStore(athleteID, struct{}{}); isQueued {
		return
	}
	select {
	case s.refreshQueue <- athleteID:
	default:
		s.queuedRefreshes.Delete(athleteID)
	}
}

func (s *Service) runRefreshWorker() {
	for {
		select {
		case <-s.lifetime.Done():
			return
		case athleteID := <-s.refreshQueue:
			s.refreshAthlete(athleteID)
			s.queuedRefreshes.Delete(athleteID)
		}
	}
}

func (s *Service) refreshAthlete(athleteID string) {
	isDue := func(state syncState) bool {
		return s.isOlderThan(state.LastSyncedAt, StaleAge) && s.isOlderThan(state.AttemptedAt, minRefreshInterval)
	}
	err := s.syncIfDue(provider.WithBackgroundPriority(s.lifetime), athleteID, isDue, s.fetchChangedPages)
	if _, isRecorded := findProviderOutcome(err); err != nil && !isRecorded && s.lifetime.Err() == nil {
		s.logger.Error("athlete refresh failed", "error", err)
	}
}

// isOlderThan treats a nil timestamp as infinitely old.
func (s *Service) isOlderThan(timestamp *time.Time, age time.Duration) bool {
	return timestamp == nil || s.now().Sub(*timestamp) > age
}
