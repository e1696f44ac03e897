package catalogue

import "context"

// DrainCourseNoteQueue does the work of Run for the queued events, ignoring failures as Run does.
func (s *Service) DrainCourseNoteQueue(ctx context.Context) {
	for len(s.courseNoteQueue) > 0 {
		_ = s.fetchCourseNote(ctx, <-s.courseNoteQueue)
	}
}
