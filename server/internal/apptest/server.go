// Package apptest runs the whole server in a test, and calls it over HTTP.
package apptest

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/app"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/config"
	"saturdayfive/server/internal/mail"
	"saturdayfive/server/internal/provider/website"
)

// Server is one replica without the fetch schedule. The embedded Fixture holds its database, provider and clock.
// The provider knows A100 (25:10, 24:05 and 24:05 at bushy, in May 2026), A200 (no results) and A300 (one result).
type Server struct {
	*syncfixture.Fixture
	App    *app.App
	URL    string
	Config config.Config
	// Stop shuts the server down and waits for its background work. It also runs when the test ends.
	Stop func()

	t         *testing.T
	transport *http.Transport
	logMutex  sync.Mutex
	log       bytes.Buffer
}

// Start marks t as parallel. environment overrides configuration variables, and can be nil.
func Start(t *testing.T, environment map[string]string) *Server {
	t.Helper()
	fixture := syncfixture.New(t)
	// An unconfigured client answers the requests that are not for athletes.
	fixture.Provider.Provider = website.NewClient(fixture.Pool, website.Config{})
	fixture.Provider.SetResults("A100",
		syncfixture.NewResult("bushy", "2026-05-02", 25*60+10),
		syncfixture.NewResult("bushy", "2026-05-09", 24*60+5),
		syncfixture.NewResult("bushy", "2026-05-16", 24*60+5))
	fixture.Provider.SetResults("A200")
	fixture.Provider.SetResults("A300", syncfixture.NewResult("york", "2026-05-16", 30*60))

	variables := map[string]string{
		"DATABASE_URL":               fixture.Pool.Config().ConnString(),
		"JWT_SECRET":                 "a-test-secret-of-at-least-32-bytes",
		"LINK_RATE_LIMIT_PER_MINUTE": "10000",
		"UPLOAD_DIRECTORY":           t.TempDir(),
	}
	maps.Copy(variables, environment)
	settings, err := config.Load(variables)
	syncfixture.RequireNoError(t, err)
	return startServer(t, fixture, settings)
}

// StartReplica returns a second Server on the same database, provider and clock.
func (s *Server) StartReplica() *Server {
	return startServer(s.t, s.NewReplica(), s.Config)
}

func startServer(t *testing.T, fixture *syncfixture.Fixture, settings config.Config) *Server {
	t.Helper()
	s := &Server{Fixture: fixture, Config: settings, t: t, transport: &http.Transport{}}
	dependencies := app.Dependencies{
		Pool: fixture.Pool, Provider: fixture.Provider, Now: fixture.Now, Logger: slog.New(slog.NewJSONHandler(logWriter{s}, nil)),
	}
	var err error
	if settings.SMTP.Host != "" {
		dependencies.Mailer, err = mail.NewSMTPMailer(settings.SMTP)
		syncfixture.RequireNoError(t, err)
	}
	s.App, err = app.New(settings, dependencies)
	syncfixture.RequireNoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	syncfixture.RequireNoError(t, err)
	s.URL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.App.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.transport.CloseIdleConnections()
		cancel()
		if err := <-serveErrors; err != nil {
			t.Errorf("serve: %v", err)
		}
		s.App.Close()
	})
	t.Cleanup(s.Stop)
	return s
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return &Client{Header: http.Header{}, server: s}
}

// Link returns a client of a new account for athleteID.
func (s *Server) Link(athleteID string) *Client {
	s.t.Helper()
	return s.OpenSession("/auth/link", api.LinkRequest{AthleteID: athleteID})
}

// OpenSession posts body to a path that responds with a session, and returns a client of that session.
func (s *Server) OpenSession(path string, body any) *Client {
	s.t.Helper()
	client := s.NewClient()
	client.Session = Decode[api.Session](client.Send(http.MethodPost, path, body), http.StatusOK)
	client.Header.Set("Authorization", "Bearer "+client.Session.Token)
	return client
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.logMutex.Lock()
	defer s.logMutex.Unlock()
	return s.log.String()
}

type logWriter struct{ server *Server }

func (w logWriter) Write(record []byte) (int, error) {
	w.server.logMutex.Lock()
	defer w.server.logMutex.Unlock()
	return w.server.log.Write(record)
}
