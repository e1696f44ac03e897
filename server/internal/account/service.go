// Package account keeps what belongs to a user: sessions, the profile, follows, codes and the recovery address.
package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/imports"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/mail"
	"saturdayfive/server/internal/store"
)

// Service must not be copied. The caller must call Close.
type Service struct {
	Pool           *pgxpool.Pool
	History        *history.Service
	Uploads        imports.FileStore
	Mailer         mail.Mailer // Nil when the deployment sends no mail.
	VerifiedTokens *TokenCache
	Secret         []byte
	Now            func() time.Time
	Logger         *slog.Logger

	lookup      accountLookup
	pendingMail sync.WaitGroup
}

// Close waits for the mail that is being sent in the background.
func (s *Service) Close() {
	s.pendingMail.Wait()
}

// changeAccount runs change while the account is locked, and tells its devices to read topic again.
func (s *Service) changeAccount(ctx context.Context, userID uuid.UUID, topic live.Topic, change func(pgx.Tx, store.UserProfile) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		profile, err := store.LockAccount(ctx, tx, userID)
		if err != nil {
			return err
		}
		if err := change(tx, profile); err != nil {
			return err
		}
		return live.Publish(ctx, tx, live.ToAccount(userID), live.Message{Topic: topic})
	})
}

// computeKeyedHash protects values that are short enough to enumerate from a copy of the database.
func (s *Service) computeKeyedHash(scope, value string) []byte {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write([]byte(scope + "\x00" + value))
	return digest.Sum(nil)
}
