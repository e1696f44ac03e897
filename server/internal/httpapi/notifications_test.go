package httpapi_test

import (
	"net/http"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

func listNotifications(client *apptest.Client) []api.Notification {
	return apptest.Decode[api.NotificationList](client.Get("/notifications"), http.StatusOK).Notifications
}

func TestResultNotificationIdentifiesItsResultToOneAccount(t *testing.T) {
	server := apptest.Start(t, nil)
	client, other := server.Link("A200"), server.Link("A200")
	client.Send(http.MethodPut, "/profile", `{"notifyResults": true}`).RequireStatus(http.StatusOK)

	server.Provider.SetResults("A200", syncfixture.NewResult("bushy", "2026-06-13", 1500))
	server.Sync("A200")

	result := apptest.Decode[api.ResultHistory](client.Get("/athletes/A200/results"), http.StatusOK).Results[0]
	syncfixture.AssertEqual(t, []api.Notification{{
		ID:        server.QueryRows("SELECT id::text FROM notifications")[0],
		Kind:      "result",
		Title:     "New PB!",
		Body:      "25:00 at Bushy Park on Saturday 13 June.",
		AthleteID: new("A200"),
		ResultID:  &result.ID,
		EventID:   new("bushy"),
		CreatedAt: server.Now(),
	}}, listNotifications(client))
	syncfixture.AssertEqual(t, nil, listNotifications(other))
}

func TestCancellationNotificationIdentifiesOnlyItsEvent(t *testing.T) {
	server := apptest.Start(t, nil)
	client := server.Link("A100")
	client.Send(http.MethodPut, "/profile", `{"notifyCancellations": true}`).RequireStatus(http.StatusOK)
	server.Execute("INSERT INTO cancellations VALUES ('bushy', '2026-06-20', 'Weather', now())")

	syncfixture.RequireNoError(t, server.Notifications.NotifyCancellations(t.Context()))

	syncfixture.AssertEqual(t, []api.Notification{{
		ID:        server.QueryRows("SELECT id::text FROM notifications")[0],
		Kind:      "cancellation",
		Title:     "Bushy Park is cancelled",
		Body:      "Your home event is off on Saturday 20 June. Reason: Weather",
		EventID:   new("bushy"),
		CreatedAt: server.Now(),
	}}, listNotifications(client))
}
