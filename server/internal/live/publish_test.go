package live_test

import (
	"testing"

	"github.com/google/uuid"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/provider"
)

var (
	profileMessage = live.Message{Topic: live.TopicProfile}
	athleteMessage = live.Message{Topic: live.TopicAthlete, AthleteID: "A1"}
)

func TestAccountMessageReachesItsDevicesOnEveryReplica(t *testing.T) {
	f := startHub(t, New(t))
	userID := uuid.New()
	phone, tablet, stranger := f.openSocket(userID), startHub(t, f.NewReplica()).openSocket(userID), f.openSocket(uuid.New())

	f.publish(live.ToAccount(userID), profileMessage)
	f.publish(live.ToAll(), marker)

	assertMessages(t, phone, profileMessage, marker)
	assertMessages(t, tablet, profileMessage, marker)
	assertMessages(t, stranger, marker)
}

func TestAthleteMessageReachesLinkingAndFollowingAccounts(t *testing.T) {
	f := startHub(t, New(t))
	followerID := f.AddAccount("A2")
	f.AddFollow(followerID, "A1")
	owner, follower, stranger := f.openSocket(f.AddAccount("A1")), f.openSocket(followerID), f.openSocket(f.AddAccount("A3"))

	f.publish(live.ToAthleteAudience("A1"), athleteMessage)
	f.publish(live.ToAll(), marker)

	assertMessages(t, owner, athleteMessage, marker)
	assertMessages(t, follower, athleteMessage, marker)
	assertMessages(t, stranger, marker)
}

func TestRolledBackMessageIsNotSent(t *testing.T) {
	f := startHub(t, New(t))
	conn := f.openSocket(uuid.New())
	tx, err := f.Pool.Begin(t.Context())
	RequireNoError(t, err)

	RequireNoError(t, live.Publish(t.Context(), tx, live.ToAll(), profileMessage))
	RequireNoError(t, tx.Rollback(t.Context()))
	f.publish(live.ToAll(), marker)

	assertMessages(t, conn, marker)
}

func TestNewResultPublishesTheNotificationAndTheAthlete(t *testing.T) {
	f := startHub(t, New(t))
	f.Provider.SetResults("A1")
	f.Sync("A1")
	conn := f.openSocket(f.AddAccount("A1"))

	f.Provider.SetResults("A1", NewResult("bushy", "2026-06-13", 1500))
	f.Sync("A1")

	assertMessages(t, conn, live.Message{Topic: live.TopicNotifications}, athleteMessage)
}

// A message makes the app read again, which can start another attempt, so a repeat would be a loop.
func TestProviderStatusIsPublishedOnlyWhenItChanges(t *testing.T) {
	f := startHub(t, New(t))
	conn := f.openSocket(f.AddAccount("A1"))
	f.Provider.FailPages(provider.ErrRefused, HistoryPage)

	_ = f.Syncer.Sync(t.Context(), "A1")
	assertMessages(t, conn, athleteMessage)

	_ = f.Syncer.Sync(t.Context(), "A1")
	f.publish(live.ToAll(), marker)
	assertMessages(t, conn, marker)
}
