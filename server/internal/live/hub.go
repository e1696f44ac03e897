package live

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/domain"
)

// CloseUnauthorized is the close code for an expired token or a deleted account.
// After any other code the client reconnects and reads its data again.
const CloseUnauthorized = 4401

// Far more than one account's devices, with the sockets that a change of network leaves open until pongTimeout.
const maxAccountSocketCount = 20

// Hub routes the messages of all replicas to the sockets of this one. It holds sockets only while it
// listens, so an open socket has missed no message.
type Hub struct {
	pool   *pgxpool.Pool
	now    func() time.Time
	logger *slog.Logger

	mutex   sync.Mutex
	clients map[uuid.UUID]map[*client]struct{}
	// listening is closed while the hub listens.
	listening chan struct{}
	sockets   sync.WaitGroup
}

// NewHub returns a Hub that accepts sockets once Run is called.
func NewHub(pool *pgxpool.Pool, now func() time.Time, logger *slog.Logger) *Hub {
	return &Hub{
		pool:      pool,
		now:       now,
		logger:    logger,
		clients:   map[uuid.UUID]map[*client]struct{}{},
		listening: make(chan struct{}),
	}
}

// addClient waits until the hub listens. The caller must pass the client to removeClient.
func (h *Hub) addClient(ctx context.Context, userID uuid.UUID) (*client, error) {
	for {
		added, listening, err := h.addClientIfListening(userID)
		if listening == nil {
			return added, err
		}
		select {
		case <-listening:
		case <-ctx.Done():
			return nil, domain.WrapError(domain.CodeServiceUnavailable, "live updates have no database connection", ctx.Err())
		}
	}
}

func (h *Hub) addClientIfListening(userID uuid.UUID) (added *client, listening <-chan struct{}, err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	select {
	case <-h.listening:
	default:
		return nil, h.listening, nil
	}
	if len(h.clients[userID]) >= maxAccountSocketCount {
		return nil, nil, domain.Errorf(domain.CodeRateLimited, "an account can have at most %d open sockets", maxAccountSocketCount)
	}
	added = newClient(userID)
	if h.clients[userID] == nil {
		h.clients[userID] = map[*client]struct{}{}
	}
	h.clients[userID][added] = struct{}{}
	h.sockets.Add(1)
	return added, nil, nil
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients[removed.userID], removed)
	if len(h.clients[removed.userID]) == 0 {
		delete(h.clients, removed.userID)
	}
	h.sockets.Done()
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	close(h.listening)
}

// stopAccepting closes every socket, which makes each client reconnect and catch up.
func (h *Hub) stopAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.listening = make(chan struct{})
	for _, accountClients := range h.clients {
		for recipient := range accountClients {
			recipient.requestClose(websocket.CloseServiceRestart)
		}
	}
}

// dispatch never blocks on a socket.
func (h *Hub) dispatch(content envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if content.UserID != nil {
		deliverEnvelope(h.clients[*content.UserID], content)
		return
	}
	for _, accountClients := range h.clients {
		deliverEnvelope(accountClients, content)
	}
}

func deliverEnvelope(recipients map[*client]struct{}, content envelope) {
	for recipient := range recipients {
		if content.IsDisconnect {
			recipient.requestClose(CloseUnauthorized)
		} else {
			recipient.enqueueMessage(content.Message)
		}
	}
}
