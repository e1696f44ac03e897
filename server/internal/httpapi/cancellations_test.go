package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider"
)

func openLiveSocket(t *testing.T, server *apptest.Server, client *apptest.Client) *websocket.Conn {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/live", client.Header)
	syncfixture.RequireNoError(t, err)
	t.Cleanup(func() { _, _ = response.Body.Close(), conn.Close() })
	syncfixture.RequireNoError(t, conn.SetReadDeadline(time.Now().Add(time.Minute)))
	return conn
}

func waitForTopic(t *testing.T, conn *websocket.Conn, topic api.LiveTopic) {
	t.Helper()
	for message := (api.LiveMessage{}); message.Topic != topic; {
		syncfixture.RequireNoError(t, conn.ReadJSON(&message))
	}
}

func TestRefreshedCancellationIsAnnouncedAndListedUnderItsCorrectedName(t *testing.T) {
	server, source := startWithCatalogue(t)
	client := server.Link("A200")
	conn := openLiveSocket(t, server, client)
	_, err := server.App.Services.Catalogue.Correct(t.Context(), "1", catalogue.Correction{Name: new("Other"), ShortName: new("Kingston")})
	syncfixture.RequireNoError(t, err)

	source.Cancellations = []provider.Cancellation{{EventName: "kingston parkrun", Date: syncfixture.ParseDate("2026-06-20"), Reason: "Weather"}}
	syncfixture.RequireNoError(t, server.App.Services.Cancellations.Refresh(t.Context()))

	waitForTopic(t, conn, "cancellations")
	syncfixture.AssertEqual(t, api.CancellationList{
		Cancellations: []api.Cancellation{{
			ID: "1_2026-06-20", EventID: "1", EventShortName: "Kingston", Country: "United Kingdom", TimeZone: "Europe/London",
			Date: "2026-06-20", Reason: "Weather", FetchedAt: server.Now(),
		}},
		FetchedAt:      new(server.Now()),
		ProviderStatus: "ok",
	}, apptest.Decode[api.CancellationList](client.Get("/cancellations"), http.StatusOK))
}

func TestCancellationsOfAnUnconfiguredProviderAreReportedAsUnchecked(t *testing.T) {
	server := apptest.Start(t, nil)
	syncfixture.RequireNoError(t, server.App.Services.Cancellations.Refresh(t.Context()))

	syncfixture.AssertEqual(t, api.CancellationList{ProviderStatus: "unavailable"},
		apptest.Decode[api.CancellationList](server.Link("A200").Get("/cancellations"), http.StatusOK))
}
