package catalogue_test

import (
	"fmt"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
	"saturdayfive/server/internal/store"
	"saturdayfive/server/internal/testdb"
)

// fixture starts with an empty catalogue.
type fixture struct {
	*syncfixture.Fixture
	t       *testing.T
	source  *providertest.Stub
	service *catalogue.Service
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{Fixture: syncfixture.Open(t, testdb.NewURL(t)), t: t, source: &providertest.Stub{}}
	f.service = catalogue.NewService(f.Pool, f.source, f.Now, syncfixture.Logger)
	return f
}

func newEvents(count int) []provider.Event {
	events := make([]provider.Event, count)
	for index := range events {
		events[index] = providertest.NewEvent(index+1, fmt.Sprint("park", index+1))
	}
	return events
}

func (f *fixture) importEvents(events ...provider.Event) catalogue.ImportSummary {
	f.t.Helper()
	summary, err := f.service.Import(f.t.Context(), events)
	syncfixture.RequireNoError(f.t, err)
	return summary
}

func (f *fixture) getEvent(id string) store.Event {
	f.t.Helper()
	event, err := f.service.GetEvent(f.t.Context(), id)
	syncfixture.RequireNoError(f.t, err)
	return event
}

func (f *fixture) correctEvent(idOrSlug string, correction catalogue.Correction) {
	f.t.Helper()
	_, err := f.service.Correct(f.t.Context(), idOrSlug, correction)
	syncfixture.RequireNoError(f.t, err)
}
