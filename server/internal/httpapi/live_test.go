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
)

func TestLiveSendsANewResultToABrowserOfAnotherOrigin(t *testing.T) {
	server := apptest.Start(t, nil)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", server.Link("A200").Session.Token}}
	conn, response, err := dialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/live", http.Header{"Origin": {"http://localhost:8081"}})
	syncfixture.RequireNoError(t, err)
	defer response.Body.Close()
	defer conn.Close()
	syncfixture.RequireNoError(t, conn.SetReadDeadline(time.Now().Add(time.Minute)))

	server.Provider.SetResults("A200", syncfixture.NewResult("bushy", "2026-06-13", 1500))
	server.Sync("A200")

	var message api.LiveMessage
	syncfixture.RequireNoError(t, conn.ReadJSON(&message))
	syncfixture.AssertEqual(t, api.LiveMessage{Topic: "athlete", AthleteID: new("A200")}, message)
	syncfixture.AssertEqual(t, "bearer", conn.Subprotocol())
}

func TestLiveRejectsARequestWithoutAnUpgrade(t *testing.T) {
	server := apptest.Start(t, nil)

	server.Link("A200").Get("/live").RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}
