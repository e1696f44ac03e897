package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/live"
)

func TestAccountChangesReachTheOtherDevices(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", client.Session.Token}}
	conn, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(server.URL, "http")+"/live", nil)
	requireNoError(t, err)
	defer response.Body.Close()
	defer conn.Close()
	requireNoError(t, conn.SetReadDeadline(time.Now().Add(time.Minute)))
	waitForMessage := func(expected live.Message) {
		t.Helper()
		for message := (live.Message{}); message != expected; {
			message = live.Message{}
			requireNoError(t, conn.ReadJSON(&message))
		}
	}
	profileMessage, followsMessage := live.Message{Topic: live.TopicProfile}, live.Message{Topic: live.TopicFollows}

	postFollow(client, "A300").RequireStatus(http.StatusCreated)
	waitForMessage(followsMessage)
	uploadPage(client, "A300", newerPage).RequireStatus(http.StatusOK)
	waitForMessage(live.Message{Topic: live.TopicAthlete, AthleteID: "A300"})
	updateProfile(client, jsonObject{"notifyResults": true})
	waitForMessage(profileMessage)
	client.Send(http.MethodDelete, "/follows/A300", nil).RequireStatus(http.StatusNoContent)
	waitForMessage(followsMessage)
	markResult(client, "A100", personalBestID, "walk").RequireStatus(http.StatusNoContent)
	waitForMessage(live.Message{Topic: live.TopicAthlete, AthleteID: "A100"})
	updateProfile(client, jsonObject{"homeEventId": "york"})
	waitForMessage(live.Message{Topic: live.TopicAthlete, AthleteID: "A100"})
	updateProfile(client, jsonObject{"linkedAthleteId": "A200"})
	waitForMessage(followsMessage)
}

func TestSubprotocolTokenIsIgnoredOutsideLive(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.NewClient()
	client.Header.Set("Sec-WebSocket-Protocol", "bearer, "+server.Link("A100").Session.Token)

	client.Get("/profile").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}
