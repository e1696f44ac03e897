package config

import (
	"maps"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/mail"
)

func loadWith(overrides map[string]string) (Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://localhost/test", "JWT_SECRET": strings.Repeat("s", 32)}
	maps.Copy(environment, overrides)
	return Load(environment)
}

func TestDefaultsContactNoOutsideHostAndTrustNoProxy(t *testing.T) {
	expected := Config{
		Database:                Database{DatabaseURL: "postgres://localhost/test"},
		HTTPAddr:                ":8080",
		JWTSecret:               strings.Repeat("s", 32),
		LinkRateLimitPerMinute:  30,
		UploadDirectory:         "uploads",
		ProviderRequestInterval: 2 * time.Second,
		SMTP:                    mail.SMTPConfig{Port: 587, TLSMode: "starttls"},
	}

	actual, err := loadWith(nil)

	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, expected, actual)
}

func TestInvalidVariableIsNamedInTheError(t *testing.T) {
	for expectedName, overrides := range map[string]map[string]string{
		"DATABASE_URL":               {"DATABASE_URL": ""},
		"JWT_SECRET":                 {"JWT_SECRET": strings.Repeat("s", 31)},
		"LINK_RATE_LIMIT_PER_MINUTE": {"LINK_RATE_LIMIT_PER_MINUTE": "0"},
		"PROVIDER_REQUEST_INTERVAL":  {"PROVIDER_REQUEST_INTERVAL": "-1s"},
		"ProviderRequestInterval":    {"PROVIDER_REQUEST_INTERVAL": "2"},
		"PROVIDER_BASE_URL":          {"PROVIDER_BASE_URL": "results.example"},
		"PROVIDER_EVENTS_URL":        {"PROVIDER_EVENTS_URL": "file:///events.json"},
		"PROVIDER_CANCELLATIONS_URL": {"PROVIDER_CANCELLATIONS_URL": "https://"},
		"TrustedProxyCIDRs":          {"TRUSTED_PROXY_CIDRS": "10.0.0.0/8,10.0.0.1"},
		"SMTP_HOST":                  {"SMTP_FROM": "app@example.com"},
		"SMTP_FROM":                  {"SMTP_HOST": "mail.example"},
		"SMTP_TLS":                   {"SMTP_HOST": "mail.example", "SMTP_FROM": "app@example.com", "SMTP_TLS": "yes"},
		"SMTP_PASSWORD":              {"SMTP_HOST": "mail.example", "SMTP_FROM": "app@example.com", "SMTP_USERNAME": "app"},
	} {
		if _, err := loadWith(overrides); err == nil || !strings.Contains(err.Error(), expectedName) {
			t.Errorf("%v: expected an error that names %s, got %v", overrides, expectedName, err)
		}
	}
}
