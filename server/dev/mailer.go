package main

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"

	"saturdayfive/server/internal/mail"
)

// logMailer prints each message instead of sending it, and keeps it for GET /dev/mail.
type logMailer struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

func (m *logMailer) Send(ctx context.Context, message mail.Message) error {
	m.logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// listMessages responds with the messages, oldest first.
func (m *logMailer) listMessages(w http.ResponseWriter, _ *http.Request) {
	m.mutex.Lock()
	messages := append([]mail.Message{}, m.messages...)
	m.mutex.Unlock()
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]any{"messages": messages}) // Fails only when the client has disconnected.
}
