package live_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/testdb"
)

func TestSocketClosesWhenTheTokenExpires(t *testing.T) {
	f := startHub(t, New(t))

	assertClosed(t, f.openSocketWithLifetime(uuid.New(), 50*time.Millisecond), live.CloseUnauthorized)
}

func TestDisconnectAccountClosesOnlyItsSockets(t *testing.T) {
	f := startHub(t, New(t))
	userID := uuid.New()
	deleted, other := f.openSocket(userID), f.openSocket(uuid.New())

	RequireNoError(t, live.DisconnectAccount(t.Context(), f.Pool, userID))

	assertClosed(t, deleted, live.CloseUnauthorized)
	f.publish(live.ToAll(), marker)
	assertMessages(t, other, marker)
}

func TestShutdownAsksClientsToReconnect(t *testing.T) {
	f := startHub(t, New(t))
	conn := f.openSocket(uuid.New())

	f.shutDown()

	assertClosed(t, conn, websocket.CloseServiceRestart)
}

func TestDroppedListenerConnectionMakesClientsReconnect(t *testing.T) {
	f := startHub(t, New(t))
	userID := uuid.New()
	conn := f.openSocket(userID)

	testdb.TerminateConnections(t, f.Pool)
	f.Pool.Reset()

	assertClosed(t, conn, websocket.CloseServiceRestart)
	conn = f.openSocket(userID)
	f.publish(live.ToAll(), marker)
	assertMessages(t, conn, marker)
}

func TestOversizedClientMessageClosesTheSocket(t *testing.T) {
	f := startHub(t, New(t))
	conn := f.openSocket(uuid.New())

	RequireNoError(t, conn.WriteMessage(websocket.TextMessage, make([]byte, 300)))

	assertClosed(t, conn, websocket.CloseMessageTooBig)
}

func TestMalformedPayloadIsSkipped(t *testing.T) {
	f := startHub(t, New(t))
	conn := f.openSocket(uuid.New())

	f.Execute("NOTIFY live, 'not JSON'")
	f.publish(live.ToAll(), marker)

	assertMessages(t, conn, marker)
}
