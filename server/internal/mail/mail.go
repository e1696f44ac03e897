// Package mail sends plain-text messages through SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 8 * time.Second

// The values of SMTPConfig.TLSMode.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "implicit"
	TLSModeNone     = "none"
)

// TLSModes lists the values of SMTPConfig.TLSMode.
var TLSModes = []string{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}

// Message is one plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer delivers a Message. Its errors are logged, so they must not contain the recipient.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig is read from the SMTP_ variables. An empty Host turns mail off.
type SMTPConfig struct {
	Host     string `env:"HOST"`
	Port     uint16 `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	TLSMode  string `env:"TLS" envDefault:"starttls"`
}

// SMTPMailer opens one connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer does not connect.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(int(config.Port)), gomail.WithTimeout(sendTimeout)}
	switch config.TLSMode {
	case TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send returns once the SMTP server has accepted message.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	content := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := content.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if content.To(message.To) != nil {
		return errors.New("set recipient: invalid address")
	}
	content.Subject(message.Subject)
	content.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.client.DialAndSendWithContext(ctx, content)
	// The text of a SendError contains the recipient.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP failure while %s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
