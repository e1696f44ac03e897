package live

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
)

func TestStalledClientNeitherBlocksOthersNorAccumulatesMessages(t *testing.T) {
	hub := NewHub(nil, nil, nil)
	hub.startAccepting()
	stalled, _ := hub.addClientIfListening(uuid.New())
	active, _ := hub.addClientIfListening(uuid.New())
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
