package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// client is the outbound queue of one socket. A message only says "read this again", so duplicates
// coalesce, and the queue never holds more than one message per topic and followed athlete.
type client struct {
	userID uuid.UUID
	// hasMessages and closeCodes have a capacity of 1, and no sender waits for them.
	hasMessages chan struct{}
	closeCodes  chan int

	mutex    sync.Mutex
	messages []Message
}

func newClient(userID uuid.UUID) *client {
	return &client{userID: userID, hasMessages: make(chan struct{}, 1), closeCodes: make(chan int, 1)}
}

func (c *client) enqueueMessage(message Message) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !slices.Contains(c.messages, message) {
		c.messages = append(c.messages, message)
	}
	select {
	case c.hasMessages <- struct{}{}:
	default:
	}
}

func (c *client) takeMessages() []Message {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	messages := c.messages
	c.messages = nil
	return messages
}

// requestClose has no effect while an earlier request is pending.
func (c *client) requestClose(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}
