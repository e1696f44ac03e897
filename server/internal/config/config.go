// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"

	"saturdayfive/server/internal/mail"
)

const minSecretByteCount = 32

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of serve. docs/deployment.md describes each variable.
type Config struct {
	Database
	HTTPAddr               string         `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret              string         `env:"JWT_SECRET"`
	LogLevel               slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	LinkRateLimitPerMinute int            `env:"LINK_RATE_LIMIT_PER_MINUTE" envDefault:"30"`
	TrustedProxyCIDRs      []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
	UploadDirectory        string         `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`

	ProviderBaseURL          string        `env:"PROVIDER_BASE_URL"`
	ProviderEventsURL        string        `env:"PROVIDER_EVENTS_URL"`
	ProviderCancellationsURL string        `env:"PROVIDER_CANCELLATIONS_URL"`
	ProviderRequestInterval  time.Duration `env:"PROVIDER_REQUEST_INTERVAL" envDefault:"2s"`

	SMTP mail.SMTPConfig `envPrefix:"SMTP_"`
}

// LoadDatabase reads DATABASE_URL from the process environment.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// Load parses and validates environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var failures []error
	require := func(isValid bool, format string, arguments ...any) {
		if !isValid {
			failures = append(failures, fmt.Errorf(format, arguments...))
		}
	}
	require(len(c.JWTSecret) >= minSecretByteCount, "JWT_SECRET must have at least %d bytes, got %d", minSecretByteCount, len(c.JWTSecret))
	require(c.LinkRateLimitPerMinute > 0, "LINK_RATE_LIMIT_PER_MINUTE must be positive, got %d", c.LinkRateLimitPerMinute)
	require(c.ProviderRequestInterval >= 0, "PROVIDER_REQUEST_INTERVAL must not be negative, got %s", c.ProviderRequestInterval)
	require(isEmptyOrHTTPURL(c.ProviderBaseURL), "PROVIDER_BASE_URL must be an http or https URL")
	require(isEmptyOrHTTPURL(c.ProviderEventsURL), "PROVIDER_EVENTS_URL must be an http or https URL")
	require(isEmptyOrHTTPURL(c.ProviderCancellationsURL), "PROVIDER_CANCELLATIONS_URL must be an http or https URL")

	if c.SMTP.Host == "" {
		require(c.SMTP.From == "" && c.SMTP.Username == "", "SMTP_HOST must be set when SMTP_FROM or SMTP_USERNAME is")
		return errors.Join(failures...)
	}
	_, fromError := netmail.ParseAddress(c.SMTP.From)
	require(fromError == nil, "SMTP_FROM must be a mail address, got %q", c.SMTP.From)
	require(c.SMTP.Port > 0, "SMTP_PORT must be between 1 and 65535")
	require(slices.Contains(mail.TLSModes, c.SMTP.TLSMode), "SMTP_TLS must be one of %v, got %q", mail.TLSModes, c.SMTP.TLSMode)
	require((c.SMTP.Username == "") == (c.SMTP.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	return errors.Join(failures...)
}

func isEmptyOrHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return text == "" || (err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https"))
}
