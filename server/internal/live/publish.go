// Package live tells connected apps which data to read again, through LISTEN/NOTIFY and WebSockets.
package live

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"saturdayfive/server/internal/store"
)

// Topic names the data that changed. The values are those of LiveTopic in the API contract.
type Topic string

// TopicAthlete covers the athlete, the history and the follow entry of Message.AthleteID.
const (
	TopicAthlete       Topic = "athlete"
	TopicFollows       Topic = "follows"
	TopicProfile       Topic = "profile"
	TopicEvents        Topic = "events"
	TopicCancellations Topic = "cancellations"
	TopicNotifications Topic = "notifications"
)

// Message is one text frame.
type Message struct {
	Topic     Topic  `json:"topic"`
	AthleteID string `json:"athleteId,omitempty"`
}

// Audience selects the accounts that receive a Message.
type Audience struct {
	userID    *uuid.UUID
	athleteID string
}

// ToAccount selects every device of one account.
func ToAccount(userID uuid.UUID) Audience { return Audience{userID: &userID} }

// ToAthleteAudience selects the accounts that link or follow athleteID.
func ToAthleteAudience(athleteID string) Audience { return Audience{athleteID: athleteID} }

// ToAll selects every account.
func ToAll() Audience { return Audience{} }

// envelope is the NOTIFY payload. A nil UserID addresses every account.
type envelope struct {
	UserID       *uuid.UUID `json:"userId,omitempty"`
	Message      Message    `json:"message"`
	IsDisconnect bool       `json:"isDisconnect,omitempty"`
}

// Publish sends message to audience on every replica. When db is a transaction, it is sent on commit.
func Publish(ctx context.Context, db store.DBTX, audience Audience, message Message) error {
	return sendEnvelope(ctx, db, audience, envelope{Message: message})
}

// DisconnectAccount closes the sockets of userID on every replica. When db is a transaction, they close on commit.
func DisconnectAccount(ctx context.Context, db store.DBTX, userID uuid.UUID) error {
	return sendEnvelope(ctx, db, ToAccount(userID), envelope{IsDisconnect: true})
}

func sendEnvelope(ctx context.Context, db store.DBTX, audience Audience, content envelope) error {
	content.UserID = audience.userID
	payload, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode live message: %w", err)
	}
	if audience.athleteID == "" {
		return store.New(db).NotifyLive(ctx, string(payload))
	}
	return store.New(db).NotifyLiveAthleteAudience(ctx, store.NotifyLiveAthleteAudienceParams{
		Payload:   payload,
		AthleteID: audience.athleteID,
	})
}
