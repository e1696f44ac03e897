package live_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/live"
)

const readTimeout = time.Minute

// marker is published last: when it is the next message, nothing was delivered before it.
var marker = live.Message{Topic: live.TopicEvents}

// hubFixture serves a Hub. The query parameters user and lifetime replace authentication.
type hubFixture struct {
	*Fixture
	t        *testing.T
	url      string
	shutDown func()
}

func startHub(t *testing.T, f *Fixture) *hubFixture {
	hub := live.NewHub(f.Pool, f.Now, Logger)
	ctx, cancel := context.WithCancel(t.Context())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		hub.Run(ctx)
	}()
	shutDown := func() {
		cancel()
		<-stopped
	}
	t.Cleanup(shutDown)

	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		lifetime, _ := time.ParseDuration(r.FormValue("lifetime"))
		if err := hub.Serve(w, r, uuid.MustParse(r.FormValue("user")), f.Now().Add(lifetime)); err != nil {
			http.Error(w, err.Error(), http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	return &hubFixture{Fixture: f, t: t, url: strings.Replace(server.URL, "http", "ws", 1), shutDown: shutDown}
}

func (f *hubFixture) openSocket(userID uuid.UUID) *websocket.Conn {
	return f.openSocketWithLifetime(userID, time.Hour)
}

func (f *hubFixture) openSocketWithLifetime(userID uuid.UUID, tokenLifetime time.Duration) *websocket.Conn {
	f.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(f.url+"?user="+userID.String()+"&lifetime="+tokenLifetime.String(), nil)
	RequireNoError(f.t, err)
	response.Body.Close()
	f.t.Cleanup(func() { conn.Close() })
	RequireNoError(f.t, conn.SetReadDeadline(time.Now().Add(readTimeout)))
	return conn
}

func (f *hubFixture) publish(audience live.Audience, message live.Message) {
	f.t.Helper()
	RequireNoError(f.t, live.Publish(f.t.Context(), f.Pool, audience, message))
}

func assertMessages(t *testing.T, conn *websocket.Conn, expected ...live.Message) {
	t.Helper()
	messages := make([]live.Message, len(expected))
	for index := range messages {
		RequireNoError(t, conn.ReadJSON(&messages[index]))
	}
	AssertEqual(t, expected, messages)
}

func assertClosed(t *testing.T, conn *websocket.Conn, expectedCode int) {
	t.Helper()
	if _, _, err := conn.ReadMessage(); !websocket.IsCloseError(err, expectedCode) {
		t.Errorf("read error = %v, expected close code %d", err, expectedCode)
	}
}
