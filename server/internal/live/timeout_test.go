package live

import (
	"bufio"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// pipeResponse hands conn to the upgrade.
type pipeResponse struct {
	http.ResponseWriter
	conn net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.conn, bufio.NewReadWriter(bufio.NewReader(r.conn), bufio.NewWriter(r.conn)), nil
}

// openPipeSocket connects in memory, where the fake clock of synctest governs deadlines. A pipe has no buffer,
// so a client that does not read blocks the writer as a TCP peer with a full window does.
func openPipeSocket(t *testing.T, hub *Hub) *websocket.Conn {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		if err == nil {
			err = hub.Serve(pipeResponse{httptest.NewRecorder(), serverEnd}, request, uuid.New(), time.Now().Add(24*time.Hour))
		}
		if err != nil {
			t.Error(err)
		}
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	conn, response, err := dialer.Dial("ws://pipe.invalid/live", nil)
	if err != nil {
		t.Fatal(err)
	}
	response.Body.Close()
	t.Cleanup(func() { conn.Close() })
	return conn
}

func newAcceptingHub() *Hub {
	hub := NewHub(nil, time.Now, nil)
	hub.startAccepting()
	return hub
}

func assertAccountCount(t *testing.T, hub *Hub, expected int) {
	t.Helper()
	synctest.Wait()
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if len(hub.clients) != expected {
		t.Errorf("connected account count = %d, expected %d", len(hub.clients), expected)
	}
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := newAcceptingHub()
		conn := openPipeSocket(t, hub)
		go func() { _, _, _ = conn.ReadMessage() }() // A read answers pings until the test closes conn.

		time.Sleep(time.Hour)

		assertAccountCount(t, hub, 1)
	})
}

func TestSocketThatIgnoresPingsClosesAtThePongTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := newAcceptingHub()
		conn := openPipeSocket(t, hub)
		conn.SetPingHandler(func(string) error { return nil })
		openedAt := time.Now()

		_, _, err := conn.ReadMessage()

		if elapsed := time.Since(openedAt); !websocket.IsCloseError(err, websocket.CloseGoingAway) || elapsed != pongTimeout {
			t.Errorf("read error = %v after %s, expected close code %d after %s", err, elapsed, websocket.CloseGoingAway, pongTimeout)
		}
		assertAccountCount(t, hub, 0)
	})
}

func TestStalledSocketDelaysNoOtherAndClosesAtTheWriteTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := newAcceptingHub()
		openPipeSocket(t, hub)
		active := openPipeSocket(t, hub)
		sentAt := time.Now()

		for _, topic := range []Topic{TopicEvents, TopicCancellations} {
			hub.dispatch(envelope{Message: Message{Topic: topic}})
			var message Message
			if err := active.ReadJSON(&message); err != nil || message.Topic != topic || time.Since(sentAt) > 0 {
				t.Errorf("read %v with error %v after %s, expected topic %s at once", message, err, time.Since(sentAt), topic)
			}
		}

		assertAccountCount(t, hub, 2)
		time.Sleep(writeTimeout)
		assertAccountCount(t, hub, 1)
	})
}
