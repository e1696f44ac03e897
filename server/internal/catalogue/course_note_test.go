package catalogue_test

import (
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

func newCourseNoteFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.source.CourseNote = "Two laps."
	f.importEvents(providertest.NewEvent(1, "york"))
	return f
}

// readCourseNote returns the note after the fetch that a read causes.
func (f *fixture) readCourseNote() *string {
	f.t.Helper()
	f.getEvent("1")
	f.service.DrainCourseNoteQueue(f.t.Context())
	return f.getEvent("1").CourseNote
}

func TestCourseNoteIsFetchedOnceAcrossReadsAndReplicas(t *testing.T) {
	f := newCourseNoteFixture(t)
	replica := catalogue.NewService(f.Pool, f.source, f.Now, syncfixture.Logger)
	_, err := replica.GetEvent(t.Context(), "1")
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, nil, f.getEvent("1").CourseNote)

	syncfixture.AssertEqual(t, new("Two laps."), f.readCourseNote())
	replica.DrainCourseNoteQueue(t.Context())
	syncfixture.AssertEqual(t, []string{"york"}, f.source.ListRequests())
}

func TestFailedCourseNoteIsRetriedOnlyAfterAnHour(t *testing.T) {
	f := newCourseNoteFixture(t)
	f.source.Err = provider.ErrUnavailable
	f.readCourseNote()
	f.source.Err = nil

	f.AdvanceTime(59 * time.Minute)
	syncfixture.AssertEqual(t, nil, f.readCourseNote())
	f.AdvanceTime(time.Minute)
	syncfixture.AssertEqual(t, new("Two laps."), f.readCourseNote())
}

func TestStoredCourseNoteSurvivesAnImportAndAFailedRenewal(t *testing.T) {
	f := newCourseNoteFixture(t)
	f.readCourseNote()
	f.importEvents(providertest.NewEvent(1, "knavesmire"))
	f.AdvanceTime(365 * 24 * time.Hour)
	f.source.Err = provider.ErrRefused

	syncfixture.AssertEqual(t, new("Two laps."), f.readCourseNote())
	syncfixture.AssertEqual(t, []string{"york", "knavesmire"}, f.source.ListRequests())
}

func TestClosedEventCausesNoCourseRequest(t *testing.T) {
	f := newCourseNoteFixture(t)
	f.Execute("UPDATE events SET is_active = false")
	f.readCourseNote()
	syncfixture.AssertEqual(t, nil, f.source.ListRequests())
}
