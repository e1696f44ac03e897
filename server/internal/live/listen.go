package live

import (
	"context"
	"encoding/json"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"saturdayfive/server/internal/store"
)

const (
	reconnectDelay = time.Second
	// A connection that the network dropped silently shows no error until it is used.
	listenerPingInterval = 30 * time.Second
	listenerPingTimeout  = 10 * time.Second
)

// Run listens for messages and reconnects after a failure. When ctx ends, it closes every socket and returns.
func (h *Hub) Run(ctx context.Context) {
	defer h.sockets.Wait()
	for {
		err := h.listenUntilFailure(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("live listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// listenUntilFailure uses a connection outside the pool, because LISTEN occupies it permanently.
func (h *Hub) listenUntilFailure(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if err := store.New(conn).ListenLive(ctx); err != nil {
		return err
	}
	h.startAccepting()
	defer h.stopAccepting()

	for {
		notification, err := waitForNotification(ctx, conn)
		if err != nil {
			return err
		}
		var content envelope
		if err := json.Unmarshal([]byte(notification.Payload), &content); err != nil {
			h.logger.Error("live payload is not an envelope", "error", err)
			continue
		}
		h.dispatch(content)
	}
}

func waitForNotification(ctx context.Context, conn *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := conn.WaitForNotification(waitCtx)
		cancelWait()
		if ctx.Err() != nil || !pgconn.Timeout(err) {
			return notification, err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingTimeout)
		err = conn.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, err
		}
	}
}
