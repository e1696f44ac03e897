package athletesync

// RefreshAthlete runs one queued refresh synchronously.
func (s *Service) RefreshAthlete(athleteID string) { s.refreshAthlete(athleteID) }
