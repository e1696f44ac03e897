package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/store"
)

// Session is what a device needs to use an account.
type Session struct {
	Token     string
	UserID    uuid.UUID
	Athlete   history.Athlete
	DeviceKey string
}

// Link returns the account that deviceKey holds for athleteID, or creates one. An empty deviceKey is generated.
// Athlete numbers are public, so a number alone never opens an existing account.
func (s *Service) Link(ctx context.Context, athleteID, deviceKey string, allowUnverified bool) (Session, error) {
	deviceKey = ensureDeviceKey(deviceKey)
	lookup := store.FindDeviceAccountParams{KeyHash: hashDeviceKey(deviceKey), LinkedAthleteID: athleteID}

	// An existing account opens without the provider.
	_, err := store.New(s.Pool).FindDeviceAccount(ctx, lookup)
	if errors.Is(err, pgx.ErrNoRows) {
		err = s.History.EnsureAthlete(ctx, uuid.Nil, athleteID, allowUnverified)
	}
	if err != nil {
		return Session{}, err
	}

	return s.openSession(ctx, deviceKey, func(queries *store.Queries) (uuid.UUID, error) {
		// The lock makes concurrent requests from one device create one account.
		if err := queries.LockDeviceKey(ctx, lookup.KeyHash); err != nil {
			return uuid.Nil, err
		}
		userID, err := queries.FindDeviceAccount(ctx, lookup)
		if errors.Is(err, pgx.ErrNoRows) {
			return queries.InsertProfile(ctx, store.InsertProfileParams{LinkedAthleteID: athleteID, CreatedAt: s.Now()})
		}
		return userID, err
	})
}

// openSession registers deviceKey for the account that selectAccount returns, in one transaction.
func (s *Service) openSession(ctx context.Context, deviceKey string, selectAccount func(*store.Queries) (uuid.UUID, error)) (Session, error) {
	session := Session{DeviceKey: deviceKey}
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		queries := store.New(tx)
		if session.UserID, err = selectAccount(queries); err != nil {
			return err
		}
		profile, err := store.LockAccount(ctx, tx, session.UserID)
		if err != nil {
			return err
		}
		session.Athlete, err = queries.GetAccountAthlete(ctx,
			store.GetAccountAthleteParams{UserID: session.UserID, AthleteID: profile.LinkedAthleteID})
		if err != nil {
			return err
		}
		return queries.UpsertDeviceKey(ctx, store.UpsertDeviceKeyParams{KeyHash: hashDeviceKey(deviceKey), UserID: session.UserID})
	})
	if err != nil {
		return Session{}, fmt.Errorf("open session: %w", err)
	}
	session.Token, err = s.issueToken(session.UserID)
	return session, err
}

func ensureDeviceKey(deviceKey string) string {
	if deviceKey == "" {
		return rand.Text() + rand.Text()
	}
	return deviceKey
}

// hashDeviceKey does not use the secret, so that devices keep their accounts when JWT_SECRET is rotated.
func hashDeviceKey(deviceKey string) []byte {
	digest := sha256.Sum256([]byte(deviceKey))
	return digest[:]
}
