package notification_test

import (
	"testing"

	. "saturdayfive/server/internal/athletesync/syncfixture"
)

func cancelEvent(t *testing.T, f *Fixture, eventID, date, reason string) {
	t.Helper()
	f.Execute("INSERT INTO cancellations VALUES ($1, $2, $3, now())", eventID, ParseDate(date), reason)
	RequireNoError(t, f.Notifications.NotifyCancellations(t.Context()))
}

func TestCancelledHomeEventIsNotifiedOnce(t *testing.T) {
	f, userID := newLinkedFixture(t)

	cancelEvent(t, f, "bushy", "2026-06-20", "Venue unavailable")
	RequireNoError(t, f.Notifications.NotifyCancellations(t.Context()))

	assertNotifications(t, f, userID, "Bushy Park is cancelled | Your home event is off on Saturday 20 June. Reason: Venue unavailable")
}

func TestChosenHomeEventOverridesTheMostFrequent(t *testing.T) {
	f, userID := newLinkedFixture(t)
	f.Execute("UPDATE user_profiles SET home_event_id = 'york'")

	cancelEvent(t, f, "bushy", "2026-06-20", "")
	cancelEvent(t, f, "york", "2026-06-20", "")

	assertNotifications(t, f, userID, "York is cancelled | Your home event is off on Saturday 20 June.")
}

func TestNoNotificationOutsideTheWindow(t *testing.T) {
	f, userID := newLinkedFixture(t)

	cancelEvent(t, f, "bushy", "2026-06-12", "Weather")
	cancelEvent(t, f, "bushy", "2026-06-21", "Weather")

	assertNotifications(t, f, userID)
}

func TestNoCancellationNotificationWithADisabledToggle(t *testing.T) {
	f, userID := newLinkedFixture(t)
	f.Execute("UPDATE user_profiles SET notify_cancellations = false")

	cancelEvent(t, f, "bushy", "2026-06-20", "Weather")

	assertNotifications(t, f, userID)
}
