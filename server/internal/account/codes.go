package account

import (
	"context"
	"crypto/rand"
	"encoding/base32"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

const (
	codeLifetime = 10 * time.Minute

	purposeDevice       = "device"
	purposeRecovery     = "recovery"
	purposeVerification = "verification"
)

// Crockford's alphabet omits the letters that resemble digits.
var codeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

var errInvalidCode = domain.Errorf(domain.CodeInvalidCode, "code is wrong, expired or already used")

// Code is a single-use secret in the form XXXX-XXXX.
type Code struct {
	Text      string
	ExpiresAt time.Time
}

// CreateDeviceCode returns a code that opens the account on another device, and revokes the previous one.
func (s *Service) CreateDeviceCode(ctx context.Context, userID uuid.UUID) (Code, error) {
	return s.createCode(ctx, userID, purposeDevice, nil)
}

// RedeemCode opens the account of a device or recovery code. An empty deviceKey is generated.
func (s *Service) RedeemCode(ctx context.Context, code, deviceKey, clientAddress string) (Session, error) {
	if err := s.countAttempt(ctx, signInFailuresPerClient, clientAddress); err != nil {
		return Session{}, err
	}
	if err := s.countAttempt(ctx, signInFailuresInTotal, ""); err != nil {
		return Session{}, err
	}
	return s.openSession(ctx, ensureDeviceKey(deviceKey), func(queries *store.Queries) (uuid.UUID, error) {
		userID, err := queries.ConsumeSignInCode(ctx, store.ConsumeSignInCodeParams{CodeHash: s.hashCode(code), Now: s.Now()})
		if errors.Is(err, pgx.ErrNoRows) {
			return uuid.Nil, errInvalidCode
		}
		if err != nil {
			return uuid.Nil, err
		}
		if err := s.discountAttempt(ctx, queries, signInFailuresPerClient, clientAddress); err != nil {
			return uuid.Nil, err
		}
		return userID, s.discountAttempt(ctx, queries, signInFailuresInTotal, "")
	})
}

func (s *Service) createCode(ctx context.Context, userID uuid.UUID, purpose string, pendingEmail *string) (Code, error) {
	now := s.Now()
	if err := store.New(s.Pool).DeleteExpiredAccountCodes(ctx, now); err != nil {
		return Code{}, fmt.Errorf("delete expired codes: %w", err)
	}
	code := Code{Text: generateCode(), ExpiresAt: now.Add(codeLifetime).UTC()}
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := store.LockAccount(ctx, tx, userID); err != nil {
			return err
		}
		return store.New(tx).UpsertAccountCode(ctx, store.UpsertAccountCodeParams{
			UserID: userID, Purpose: purpose, CodeHash: s.hashCode(code.Text), PendingEmail: pendingEmail, ExpiresAt: code.ExpiresAt,
		})
	})
	if err != nil {
		return Code{}, fmt.Errorf("store %s code: %w", purpose, err)
	}
	return code, nil
}

func (s *Service) hashCode(code string) []byte {
	return s.computeKeyedHash("code", normaliseCode(code))
}

func generateCode() string {
	var randomBytes [5]byte
	rand.Read(randomBytes[:])
	text := codeEncoding.EncodeToString(randomBytes[:])
	return text[:4] + "-" + text[4:]
}

// normaliseCode undoes what typing changes: case, full-width forms, separators, and letters read for digits.
func normaliseCode(code string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.White_Space, unicode.Dash):
			return -1
		case character == 'O':
			return '0'
		case character == 'I', character == 'L':
			return '1'
		default:
			return character
		}
	}, strings.ToUpper(norm.NFKC.String(code)))
}
