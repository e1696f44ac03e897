package live

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"saturdayfive/server/internal/domain"
)

func TestStalledClientNeitherBlocksOthersNorAccumulatesMessages(t *testing.T) {
	hub := newAcceptingHub()
	stalled, _ := hub.addClient(t.Context(), uuid.New())
	active, _ := hub.addClient(t.Context(), uuid.New())
	expected := []Message{{Topic: TopicCancellations}}

	for range 10_000 {
		hub.dispatch(envelope{Message: expected[0]})
		<-active.hasMessages
		active.takeMessages()
	}

	if diff := cmp.Diff(expected, stalled.takeMessages()); diff != "" {
		t.Errorf("queue of the stalled client (-expected +actual):\n%s", diff)
	}
}

func TestSocketLimitAppliesPerAccountUntilOneCloses(t *testing.T) {
	hub := newAcceptingHub()
	userID := uuid.New()
	var last *client
	for range maxAccountSocketCount {
		last, _ = hub.addClient(t.Context(), userID)
	}

	if _, err := hub.addClient(t.Context(), userID); domain.GetCode(err) != domain.CodeRateLimited {
		t.Errorf("socket past the limit: error = %v, expected %s", err, domain.CodeRateLimited)
	}
	if _, err := hub.addClient(t.Context(), uuid.New()); err != nil {
		t.Errorf("socket of another account: %v", err)
	}
	hub.removeClient(last)
	if _, err := hub.addClient(t.Context(), userID); err != nil {
		t.Errorf("socket after a close: %v", err)
	}
}
