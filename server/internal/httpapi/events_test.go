package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
)

// startWithCatalogue returns a server whose only active event is "kingston", with the id 1.
func startWithCatalogue(t *testing.T) (*apptest.Server, *providertest.Stub) {
	t.Helper()
	server := apptest.Start(t, nil)
	source := &providertest.Stub{Events: []provider.Event{providertest.NewEvent(1, "kingston")}, CourseNote: "Two laps."}
	server.Provider.Provider = source
	server.Execute("UPDATE events SET is_active = false")
	syncfixture.RequireNoError(t, server.App.Services.Catalogue.Refresh(t.Context()))
	return server, source
}

func TestEventsListsOnlyActiveEvents(t *testing.T) {
	server, _ := startWithCatalogue(t)

	syncfixture.AssertEqual(t, []api.Event{{
		ID: "1", Name: "kingston parkrun", ShortName: "kingston", Country: "United Kingdom", Location: "kingston park",
		Lat: 51.41, Lng: -0.33, TimeZone: "Europe/London", StartTime: new("09:00"),
	}}, apptest.Decode[api.EventList](server.Link("A200").Get("/events"), http.StatusOK).Events)
}

func TestEventsIsCompressedOnlyWhenAccepted(t *testing.T) {
	server, _ := startWithCatalogue(t)
	client := server.Link("A200")
	for acceptEncoding, expected := range map[string]string{"br, gzip": "gzip", "gzip;q=0.5": "gzip", "gzip;q=0": "", "identity": ""} {
		client.Header.Set("Accept-Encoding", acceptEncoding)
		header := client.Get("/events").Header
		syncfixture.AssertEqual(t, expected, header.Get("Content-Encoding"))
		syncfixture.AssertEqual(t, "Accept-Encoding", header.Get("Vary"))
	}
}

func TestCompressedEventsEqualThePlainOnes(t *testing.T) {
	server, _ := startWithCatalogue(t)
	client := server.Link("A200")
	expected := client.Get("/events").Body

	client.Header.Set("Accept-Encoding", "gzip")
	reader, err := gzip.NewReader(bytes.NewReader(client.Get("/events").Body))
	syncfixture.RequireNoError(t, err)
	actual, err := io.ReadAll(reader)
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, string(expected), string(actual))
}

func TestEventsETagHoldsAcrossReplicasUntilAChange(t *testing.T) {
	server, _ := startWithCatalogue(t)
	replicaClient := server.StartReplica().Link("A200")
	replicaClient.Header.Set("If-None-Match", server.Link("A200").Get("/events").Header.Get("ETag"))
	replicaClient.Get("/events").RequireStatus(http.StatusNotModified)

	_, err := server.App.Services.Catalogue.Correct(t.Context(), "1", catalogue.Correction{Country: new("England")})
	syncfixture.RequireNoError(t, err)

	syncfixture.AssertEqual(t, "England", apptest.Decode[api.EventList](replicaClient.Get("/events"), http.StatusOK).Events[0].Country)
}

func TestEventDetailAnnouncesItsCourseNoteAfterTheFirstRequest(t *testing.T) {
	server, _ := startWithCatalogue(t)
	client := server.Link("A200")
	conn := openLiveSocket(t, server, client)

	detail := apptest.Decode[api.EventDetail](client.Get("/events/1"), http.StatusOK)
	syncfixture.AssertEqual(t, nil, detail.CourseNote)
	syncfixture.AssertEqual(t, new("https://www.example.uk/kingston/"), detail.PageURL)

	waitForTopic(t, conn, "events")
	syncfixture.WaitUntil(t, func() bool {
		note := apptest.Decode[api.EventDetail](client.Get("/events/1"), http.StatusOK).CourseNote
		return note != nil && *note == "Two laps."
	})
}

func TestEventDetailOfAClosedEventHasNoCoordinatesOrPage(t *testing.T) {
	server := apptest.Start(t, nil)
	server.Provider.SetResults("A200", syncfixture.NewResult("boulogne", "2019-05-04", 1500))

	syncfixture.AssertEqual(t, api.EventDetail{ID: "closed-boulogne", Name: "boulogne", ShortName: "boulogne"},
		apptest.Decode[api.EventDetail](server.Link("A200").Get("/events/closed-boulogne"), http.StatusOK))
}

func TestMergedClosedEventIsAnnouncedToItsAthletes(t *testing.T) {
	server, source := startWithCatalogue(t)
	server.Provider.SetResults("A200", syncfixture.NewResult("selby", "2026-05-02", 1500))
	client := server.Link("A200")
	conn := openLiveSocket(t, server, client)

	source.Events = append(source.Events, providertest.NewEvent(2, "selby"))
	syncfixture.RequireNoError(t, server.App.Services.Catalogue.Refresh(t.Context()))

	waitForTopic(t, conn, "athlete")
	syncfixture.AssertEqual(t, "2", apptest.Decode[api.ResultHistory](client.Get("/athletes/A200/results"), http.StatusOK).Results[0].EventID)
}

func TestUnknownEventIsNotFound(t *testing.T) {
	client := apptest.Start(t, nil).Link("A200")
	for _, id := range []string{"404", "%00", "%ff"} {
		client.Get("/events/"+id).RequireProblem(http.StatusNotFound, "not_found")
	}
}
