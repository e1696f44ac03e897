package mail

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

const username, password = "app", "correct password"

// submissionSession accepts mail only after authentication, which go-smtp offers only over TLS.
type submissionSession struct {
	isAuthenticated bool
	deliveries      chan<- struct{}
}

func (s *submissionSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *submissionSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *submissionSession) Reset()                               {}
func (s *submissionSession) Logout() error                        { return nil }

func (s *submissionSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, sentUsername, sentPassword string) error {
		if s.isAuthenticated = sentUsername == username && sentPassword == password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *submissionSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *submissionSession) Data(io.Reader) error {
	s.deliveries <- struct{}{}
	return nil
}

// newTLSConfigs borrows the certificate that httptest has for 127.0.0.1.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	return &tls.Config{Certificates: source.TLS.Certificates},
		&tls.Config{RootCAs: source.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs, ServerName: "127.0.0.1"}
}

// startServer offers STARTTLS when startTLSConfig is not nil, and starts with TLS when implicitConfig is not.
func startServer(t *testing.T, startTLSConfig, implicitConfig *tls.Config) (port uint16, deliveries chan struct{}) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	if implicitConfig != nil {
		listener = tls.NewListener(listener, implicitConfig)
	}
	deliveries = make(chan struct{}, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &submissionSession{deliveries: deliveries}, nil
	}))
	server.TLSConfig, server.ErrorLog = startTLSConfig, log.New(io.Discard, "", 0)
	server.AllowInsecureAuth = startTLSConfig == nil // Only the client can then refuse to send in clear text.
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return uint16(listener.Addr().(*net.TCPAddr).Port), deliveries
}

func TestMailIsSentOnlyOverVerifiedTLSWithValidCredentials(t *testing.T) {
	serverTLS, clientTLS := newTLSConfigs()
	for name, testCase := range map[string]struct {
		mode, password                      string
		startTLS, implicitTLS, trustedRoots *tls.Config
		isDelivered                         bool
	}{
		"STARTTLS":              {TLSModeStartTLS, password, serverTLS, nil, clientTLS, true},
		"implicit TLS":          {TLSModeImplicit, password, nil, serverTLS, clientTLS, true},
		"wrong password":        {TLSModeStartTLS, "wrong", serverTLS, nil, clientTLS, false},
		"untrusted certificate": {TLSModeStartTLS, password, serverTLS, nil, nil, false},
		"STARTTLS not offered":  {TLSModeStartTLS, password, nil, nil, clientTLS, false},
	} {
		t.Run(name, func(t *testing.T) {
			port, deliveries := startServer(t, testCase.startTLS, testCase.implicitTLS)
			mailer, err := NewSMTPMailer(SMTPConfig{
				Host: "127.0.0.1", Port: port, Username: username, Password: testCase.password, From: "app@example.com", TLSMode: testCase.mode,
			})
			if err == nil && testCase.trustedRoots != nil {
				err = mailer.client.SetTLSConfig(testCase.trustedRoots)
			}
			if err != nil {
				t.Fatal(err)
			}

			err = mailer.Send(t.Context(), Message{To: "jo@example.com", Subject: "Code", Body: "1234"})

			if (err == nil) != testCase.isDelivered || (len(deliveries) == 1) != testCase.isDelivered {
				t.Errorf("error = %v with %d deliveries, expected isDelivered = %t", err, len(deliveries), testCase.isDelivered)
			}
		})
	}
}
