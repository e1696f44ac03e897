package live

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"saturdayfive/server/internal/domain"
)

const (
	listenerWaitTimeout = 5 * time.Second
	writeTimeout        = 5 * time.Second
	// Shorter than the 60-second idle timeout of common proxies.
	pingInterval = 25 * time.Second
	pongTimeout  = 2*pingInterval + writeTimeout
	// Messages are under 100 bytes, and a client sends control frames only.
	bufferSize = 256
)

var writeBufferPool sync.Pool

// Serve upgrades the request of the authenticated userID and sends that account's messages, in the
// background, until tokenExpiresAt. When it returns an error, it has written no response.
func (h *Hub) Serve(w http.ResponseWriter, r *http.Request, userID uuid.UUID, tokenExpiresAt time.Time) error {
	waitCtx, cancel := context.WithTimeout(r.Context(), listenerWaitTimeout)
	defer cancel()
	// Registering before the upgrade guarantees that a client misses nothing after its open event.
	queue, err := h.addClient(waitCtx, userID)
	if err != nil {
		return err
	}

	var handshakeError error
	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		ReadBufferSize:   bufferSize,
		WriteBufferSize:  bufferSize,
		WriteBufferPool:  &writeBufferPool,
		Subprotocols:     []string{"bearer"},
		// The credential is a bearer token, which a browser never attaches for another site.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			handshakeError = reason
			if status < http.StatusInternalServerError {
				handshakeError = domain.Errorf(domain.CodeInvalidRequest, "%v", reason)
			}
		},
	}
	conn, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		h.removeClient(queue)
		return handshakeError // Nil when the client disconnected during the upgrade.
	}

	// Returning frees the request's buffers and goroutine stack, which exceed those of the socket.
	go discardInput(conn, queue)
	go func() {
		defer h.removeClient(queue)
		defer conn.Close()
		writeMessages(conn, queue, tokenExpiresAt.Sub(h.now()))
	}()
	return nil
}

// discardInput processes control frames, and requests a close when the peer leaves or stops answering pings.
func discardInput(conn *websocket.Conn, queue *client) {
	defer queue.requestClose(websocket.CloseGoingAway)
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(bufferSize)
	conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = conn.NextReader()
	}
}

// writeMessages returns after a close frame or the first failed write.
func writeMessages(conn *websocket.Conn, queue *client, tokenLifetime time.Duration) {
	pings := time.Tick(pingInterval)
	tokenExpiry := time.After(tokenLifetime)
	for err := error(nil); err == nil; {
		select {
		case <-queue.hasMessages:
			err = writeBatch(conn, queue.takeMessages())
		case <-pings:
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-tokenExpiry:
			queue.requestClose(CloseUnauthorized)
		case code := <-queue.closeCodes:
			_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
			return
		}
	}
}

func writeBatch(conn *websocket.Conn, messages []Message) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range messages {
		if err := conn.WriteJSON(message); err != nil {
			return err
		}
	}
	return nil
}
