package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
)

var (
	oldResult = NewResult("bushy", "2026-06-06", 1500)
	newResult = NewResult("bushy", "2026-06-13", 1600)
	newPB     = NewResult("bushy", "2026-06-13", 1445)
)

// newLinkedFixture returns an account that links A1, whose oldResult is stored.
func newLinkedFixture(t *testing.T) (*Fixture, uuid.UUID) {
	f := New(t)
	userID := f.AddAccount("A1")
	syncResults(f, oldResult)
	return f, userID
}

func syncResults(f *Fixture, results ...provider.Result) {
	f.Provider.SetResults("A1", results...)
	f.Sync("A1")
}

func assertNotifications(t *testing.T, f *Fixture, userID uuid.UUID, expected ...string) {
	t.Helper()
	notifications, err := f.Notifications.List(t.Context(), userID)
	RequireNoError(t, err)
	var texts []string
	for _, notification := range notifications {
		texts = append(texts, notification.Title+" | "+notification.Body)
	}
	AssertEqual(t, expected, texts)
}

func TestOwnResultText(t *testing.T) {
	juniorResult := NewResult("moor-juniors", "2026-06-07", 570)
	juniorResult.IsJunior, juniorResult.EventShortName = true, "Moor juniors"
	for expected, result := range map[string]provider.Result{
		"Your result is in | 26:40 at Bushy Park on Saturday 13 June.": newResult,
		"Your result is in | 25:00 at Bushy Park on Saturday 13 June.": NewResult("bushy", "2026-06-13", oldResult.TimeSeconds),
		"Your result is in | 1:07:45 at York on Saturday 6 June.":      NewResult("york", "2026-06-06", 4065),
		"New PB! | 24:05 at Bushy Park on Saturday 13 June.":           newPB,
		"New junior PB! | 09:30 at Moor juniors on Sunday 7 June.":     juniorResult,
	} {
		t.Run(expected, func(t *testing.T) {
			f, userID := newLinkedFixture(t)

			syncResults(f, oldResult, result)

			assertNotifications(t, f, userID, expected)
		})
	}
}

func TestFriendResultUsesTheNicknameIfSet(t *testing.T) {
	f, _ := newLinkedFixture(t)
	friend, parent := f.AddAccount("A2"), f.AddAccount("A3")
	f.AddFollow(friend, "A1")
	f.AddFollow(parent, "A1")
	f.Execute("UPDATE follows SET nickname = 'Lexi' WHERE user_id = $1", parent)

	syncResults(f, oldResult, newPB)

	assertNotifications(t, f, friend, "New PB for Alex E! | 24:05 at Bushy Park on Saturday 13 June.")
	assertNotifications(t, f, parent, "New PB for Lexi! | 24:05 at Bushy Park on Saturday 13 June.")
}

func TestPBFollowsTheMarksOfEachAccount(t *testing.T) {
	f, userID := newLinkedFixture(t)
	friend := f.AddAccount("A2")
	f.AddFollow(friend, "A1")
	f.Execute("INSERT INTO activity_marks VALUES ($1, 'A1', '2026-06-06', 'bushy', 'jog')", userID)

	syncResults(f, oldResult, newResult)

	assertNotifications(t, f, userID, "New PB! | 26:40 at Bushy Park on Saturday 13 June.")
	assertNotifications(t, f, friend, "Alex E’s result is in | 26:40 at Bushy Park on Saturday 13 June.")
}

func TestNoNotificationForAFirstSync(t *testing.T) {
	f, userID := newLinkedFixture(t)

	assertNotifications(t, f, userID)
}

func TestNoNotificationForAnUnrelatedAccountOrADisabledToggle(t *testing.T) {
	f, userID := newLinkedFixture(t)
	f.AddAccount("A2")
	f.Execute("UPDATE user_profiles SET notify_results = false WHERE user_id = $1", userID)

	syncResults(f, oldResult, newResult)

	f.AssertRows("SELECT title FROM notifications")
}

func TestNoNotificationForACorrection(t *testing.T) {
	otherDate := NewResult("bushy", "2026-06-07", 1500)
	otherDate.RunNumber = oldResult.RunNumber
	for name, results := range map[string][]provider.Result{
		"time":                 {NewResult("bushy", "2026-06-06", 1440)},
		"event":                {NewResult("york", "2026-06-06", 1500)},
		"date":                 {otherDate},
		"removal":              {},
		"result from long ago": {NewResult("bushy", "2026-01-03", 1500), oldResult},
	} {
		t.Run(name, func(t *testing.T) {
			f, userID := newLinkedFixture(t)

			syncResults(f, results...)

			assertNotifications(t, f, userID)
		})
	}
}

func TestResultThatIsRemovedAndRestoredIsNotifiedOnce(t *testing.T) {
	f, userID := newLinkedFixture(t)

	syncResults(f, oldResult, newResult)
	syncResults(f, oldResult)
	syncResults(f, oldResult, newPB)

	assertNotifications(t, f, userID, "Your result is in | 26:40 at Bushy Park on Saturday 13 June.")
}

func TestListCoversSevenDaysNewestFirst(t *testing.T) {
	f, userID := newLinkedFixture(t)
	results := []provider.Result{oldResult}
	for _, date := range []string{"2026-06-13", "2026-06-20", "2026-06-27"} {
		f.SetTime(ParseDate(date))
		results = append(results, NewResult("york", date, 1600))
		syncResults(f, results...)
	}

	assertNotifications(t, f, userID,
		"Your result is in | 26:40 at York on Saturday 27 June.",
		"Your result is in | 26:40 at York on Saturday 20 June.")
}

func TestPruneDeletesNotificationsAfterThirtyDays(t *testing.T) {
	f, _ := newLinkedFixture(t)
	syncResults(f, oldResult, newResult)

	f.AdvanceTime(30 * 24 * time.Hour)
	RequireNoError(t, f.Notifications.Prune(t.Context()))
	f.AssertRows("SELECT kind FROM notifications", "result")

	f.AdvanceTime(time.Second)
	RequireNoError(t, f.Notifications.Prune(t.Context()))
	f.AssertRows("SELECT kind FROM notifications")
}
