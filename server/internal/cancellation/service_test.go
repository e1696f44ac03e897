package cancellation_test

import (
	"errors"
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

// fixture has the events bushy and york in London, auckland and seattle. It is Saturday 2026-06-13, 12:00 UTC.
type fixture struct {
	*syncfixture.Fixture
	t       *testing.T
	source  *providertest.Stub
	service *cancellation.Service
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Fixture: syncfixture.New(t), t: t, source: &providertest.Stub{}}
	f.AddEvent("auckland", "Auckland", "Pacific/Auckland", "")
	f.AddEvent("seattle", "Seattle", "America/Los_Angeles", "")
	f.Execute("UPDATE events SET catalogue_name = slug || ' parkrun'")
	f.Execute("UPDATE catalogue_state SET imported_at = now()")
	f.service = cancellation.NewService(f.Pool, f.source, f.Now, syncfixture.Logger)
	return f
}

func newCancellation(slug, date string) provider.Cancellation {
	return provider.Cancellation{EventName: slug + " parkrun", Date: syncfixture.ParseDate(date), Reason: "Weather"}
}

func (f *fixture) refresh(cancellations ...provider.Cancellation) {
	f.t.Helper()
	f.source.Cancellations = cancellations
	syncfixture.RequireNoError(f.t, f.service.Refresh(f.t.Context()))
}

func (f *fixture) getList() cancellation.List {
	f.t.Helper()
	list, err := f.service.ListCurrent(f.t.Context())
	syncfixture.RequireNoError(f.t, err)
	return list
}

func (f *fixture) assertListed(expected ...string) {
	f.t.Helper()
	var actual []string
	for _, row := range f.getList().Cancellations {
		actual = append(actual, row.Date.Format(time.DateOnly)+" "+row.EventID)
	}
	syncfixture.AssertEqual(f.t, expected, actual)
}

func TestUncheckedListIsNotReportedAsOK(t *testing.T) {
	syncfixture.AssertEqual(t, cancellation.List{ProviderStatus: provider.StatusUnavailable}, newFixture(t).getList())
}

func TestWithdrawnCancellationDisappears(t *testing.T) {
	f := newFixture(t)
	f.refresh(newCancellation("bushy", "2026-06-20"), newCancellation("york", "2026-06-20"))
	f.refresh(newCancellation("york", "2026-06-20"))
	f.assertListed("2026-06-20 york")
}

func TestUnknownAndRepeatedRowsAreSkipped(t *testing.T) {
	f := newFixture(t)
	f.refresh(newCancellation("york", "2026-06-20"), newCancellation("york", "2026-06-20"), newCancellation("other", "2026-06-20"))
	f.assertListed("2026-06-20 york")
}

func TestWindowIsTodayToSevenDaysAheadInTheEventsTimeZone(t *testing.T) {
	f := newFixture(t)
	var cancellations []provider.Cancellation
	for _, date := range []string{"2026-06-12", "2026-06-13", "2026-06-20", "2026-06-21"} {
		for _, slug := range []string{"auckland", "seattle", "york"} {
			cancellations = append(cancellations, newCancellation(slug, date))
		}
	}
	f.refresh(cancellations...)

	// It is already the 14th in Auckland.
	f.assertListed("2026-06-13 seattle", "2026-06-13 york", "2026-06-20 auckland", "2026-06-20 seattle", "2026-06-20 york", "2026-06-21 auckland")
	// It is still the 12th in Seattle.
	f.SetTime(syncfixture.ParseTime("2026-06-13T03:00:00Z"))
	f.assertListed("2026-06-12 seattle", "2026-06-13 auckland", "2026-06-13 seattle", "2026-06-13 york", "2026-06-20 auckland", "2026-06-20 york")
}

func TestFailedFetchChangesOnlyTheProviderStatus(t *testing.T) {
	for fetchErr, expectedStatus := range map[error]provider.Status{
		provider.ErrRefused:      provider.StatusRefused,
		provider.ErrUnrecognised: provider.StatusUnavailable,
	} {
		t.Run(fetchErr.Error(), func(t *testing.T) {
			f := newFixture(t)
			f.refresh(newCancellation("york", "2026-06-20"))
			expected := f.getList()
			expected.ProviderStatus = expectedStatus

			f.AdvanceTime(time.Hour)
			f.source.Cancellations, f.source.Err = nil, fetchErr
			if err := f.service.Refresh(t.Context()); !errors.Is(err, fetchErr) {
				t.Errorf("expected %v, got %v", fetchErr, err)
			}
			syncfixture.AssertEqual(t, expected, f.getList())
		})
	}
}

func TestSuccessfulFetchClearsAFailure(t *testing.T) {
	f := newFixture(t)
	f.Execute("UPDATE cancellation_state SET provider_status = 'refused'")
	f.refresh()
	syncfixture.AssertEqual(t, cancellation.List{FetchedAt: new(f.Now()), ProviderStatus: provider.StatusOK}, f.getList())
}

func TestRefreshBeforeTheFirstCatalogueImportIsNotASuccess(t *testing.T) {
	f := newFixture(t)
	f.Execute("UPDATE catalogue_state SET imported_at = NULL")
	if err := f.service.Refresh(t.Context()); err == nil {
		t.Error("expected an error")
	}
	syncfixture.AssertEqual(t, nil, f.getList().FetchedAt)
}
