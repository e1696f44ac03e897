package account

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/mail"
	"saturdayfive/server/internal/store"
)

const recoveryMailTimeout = 15 * time.Second

// IsEmailRecoveryAvailable reports whether the deployment sends mail.
func (s *Service) IsEmailRecoveryAvailable() bool {
	return s.Mailer != nil
}

// SendVerificationCode mails a code to email. The recovery address changes only in VerifyRecoveryEmail.
func (s *Service) SendVerificationCode(ctx context.Context, userID uuid.UUID, email, clientAddress string) error {
	address, err := s.admitMail(ctx, email, clientAddress)
	if err != nil {
		return err
	}
	code, err := s.createCode(ctx, userID, purposeVerification, &address)
	if err != nil {
		return err
	}
	message := buildCodeMail(address, "Confirm your recovery email",
		"Enter this code in Saturday Five to confirm your recovery email:\n\n"+code.Text+"\n")
	if err := s.Mailer.Send(ctx, message); err != nil {
		return domain.WrapError(domain.CodeMailUnavailable, "the SMTP server did not accept the verification mail", err)
	}
	return nil
}

// VerifyRecoveryEmail makes the address that received code the recovery address.
func (s *Service) VerifyRecoveryEmail(ctx context.Context, userID uuid.UUID, code string) (store.UserProfile, error) {
	if err := s.countAttempt(ctx, verificationsPerAccount, userID.String()); err != nil {
		return store.UserProfile{}, err
	}
	err := s.changeAccount(ctx, userID, live.TopicProfile, func(tx pgx.Tx, _ store.UserProfile) error {
		address, err := store.New(tx).ConsumeVerificationCode(ctx,
			store.ConsumeVerificationCodeParams{UserID: userID, CodeHash: s.hashCode(code), Now: s.Now()})
		if errors.Is(err, pgx.ErrNoRows) {
			return errInvalidCode
		}
		if err != nil {
			return err
		}
		return replaceRecoveryEmail(ctx, tx, userID, address)
	})
	if err != nil {
		return store.UserProfile{}, err
	}
	return s.GetProfile(ctx, userID)
}

// DeleteRecoveryEmail removes the verified and the pending address.
func (s *Service) DeleteRecoveryEmail(ctx context.Context, userID uuid.UUID) error {
	return s.changeAccount(ctx, userID, live.TopicProfile, func(tx pgx.Tx, _ store.UserProfile) error {
		return replaceRecoveryEmail(ctx, tx, userID, nil)
	})
}

// RequestRecoveryCode mails a code for each account that has verified email. The lookup runs after it
// returns, so neither its result nor its duration reveals whether the address is known.
func (s *Service) RequestRecoveryCode(ctx context.Context, email, clientAddress string) error {
	address, err := s.admitMail(ctx, email, clientAddress)
	if err != nil {
		return err
	}
	s.pendingMail.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recoveryMailTimeout)
		defer cancel()
		if err := s.sendRecoveryCodes(ctx, address); err != nil {
			s.Logger.ErrorContext(ctx, "recovery mail failed", "error", err)
		}
	})
	return nil
}

func (s *Service) sendRecoveryCodes(ctx context.Context, address string) error {
	profiles, err := store.New(s.Pool).ListProfilesByRecoveryEmail(ctx, address)
	if err != nil || len(profiles) == 0 {
		return err
	}
	text := "Enter this code on the welcome screen of Saturday Five to open your account:\n\n"
	for _, profile := range profiles {
		code, err := s.createCode(ctx, profile.UserID, purposeRecovery, nil)
		if err != nil {
			return err
		}
		text += fmt.Sprintf("%s for athlete %s\n", code.Text, profile.LinkedAthleteID)
	}
	return s.Mailer.Send(ctx, buildCodeMail(address, "Your Saturday Five code", text))
}

// admitMail returns the canonical form of email once the rate limits allow a mail to it.
func (s *Service) admitMail(ctx context.Context, email, clientAddress string) (string, error) {
	if !s.IsEmailRecoveryAvailable() {
		return "", domain.Errorf(domain.CodeMailNotConfigured, "this server sends no mail")
	}
	address, err := parseEmail(email)
	if err != nil {
		return "", err
	}
	if err := s.countAttempt(ctx, mailsPerClient, clientAddress); err != nil {
		return "", err
	}
	return address, s.countAttempt(ctx, mailsPerAddress, address)
}

// replaceRecoveryEmail also revokes the codes that were mailed to the previous address.
func replaceRecoveryEmail(ctx context.Context, tx pgx.Tx, userID uuid.UUID, address *string) error {
	queries := store.New(tx)
	if err := queries.DeleteMailedCodes(ctx, userID); err != nil {
		return err
	}
	return queries.SetRecoveryEmail(ctx, store.SetRecoveryEmailParams{UserID: userID, RecoveryEmail: address})
}

// parseEmail accepts one address without a display name, and lower-cases it.
func parseEmail(email string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(email))
	parsed, err := netmail.ParseAddress(address)
	_, host, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(host, ".") || strings.HasPrefix(host, "[") {
		return "", domain.Errorf(domain.CodeInvalidRequest, "email must be one address, such as name@example.com")
	}
	return address, nil
}

func buildCodeMail(address, subject, text string) mail.Message {
	footer := fmt.Sprintf("\nA code works once, for %.0f minutes. If you didn't ask for it, you can ignore this email.\n", codeLifetime.Minutes())
	return mail.Message{To: address, Subject: subject, Body: text + footer}
}
