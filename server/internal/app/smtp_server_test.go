package app_test

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"

	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

const rejectedAddress = "rejected@example.com"

var codePattern = regexp.MustCompile(`\b[0-9A-Z]{4}-[0-9A-Z]{4}\b`)

type receivedMail struct {
	recipient string
	body      string
}

func (m receivedMail) getCode() string { return codePattern.FindString(m.body) }

// smtpSession accepts mail for every recipient except rejectedAddress.
type smtpSession struct {
	inbox     *inbox
	recipient string
}

// inbox delays each delivery while its mutex is locked.
type inbox struct {
	sync.Mutex
	t     *testing.T
	mails chan receivedMail
}

func startServerWithSMTP(t *testing.T) (*apptest.Server, *inbox) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	requireNoError(t, err)
	received := &inbox{t: t, mails: make(chan receivedMail, 100)}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: received}, nil }))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })

	host, port, _ := net.SplitHostPort(listener.Addr().String())
	return apptest.Start(t, map[string]string{
		"SMTP_HOST": host, "SMTP_PORT": port, "SMTP_TLS": "none", "SMTP_FROM": "Saturday Five <app@example.com>",
	}), received
}

func (i *inbox) waitForMail() receivedMail {
	i.t.Helper()
	syncfixture.WaitUntil(i.t, func() bool { return len(i.mails) > 0 })
	return <-i.mails
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == rejectedAddress {
		return &smtp.SMTPError{Code: 550, Message: "unknown mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.inbox.Lock()
	defer s.inbox.Unlock()
	s.inbox.mails <- receivedMail{recipient: s.recipient, body: string(body)}
	return err
}
