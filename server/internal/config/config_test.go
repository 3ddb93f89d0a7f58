package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/config"
)

func loadWithVariable(name, value string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":             "postgres://127.0.0.1/fleetline",
		"REDIS_URL":                "redis://127.0.0.1",
		"PUBLIC_BASE_URL":          "https://results.club.example",
		"RESULTS_DIRECTORY":        "results",
		"SMTP_URL":                 "smtps://mail.club.example",
		"EMAIL_FROM":               "Race Office <results@club.example>",
		"EMAIL_ALLOWED_RECIPIENTS": "club.example",
	}
	environment[name] = value
	return config.Load(environment)
}

func TestDefaultListenAddressIsLoopback(t *testing.T) {
	settings, err := loadWithVariable("LISTEN_ADDRESS", "")

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
}

func TestPublicBaseURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := loadWithVariable("PUBLIC_BASE_URL", "http://192.0.2.1:8080/")

	require.NoError(t, err)
	assert.Equal(t, "http://192.0.2.1:8080", settings.PublicBaseURL)
}

func TestErrorNamesTheVariableButNoPassword(t *testing.T) {
	for name, invalidValues := range map[string][]string{
		"DATABASE_URL":             {"", "postgres://user:secret@host:port/name", "mysql://user:secret@host/name"},
		"REDIS_URL":                {"", "redis://:secret@host:port", "localhost:6379"},
		"LISTEN_ADDRESS":           {"8080", ":70000"},
		"PUBLIC_BASE_URL":          {"", "club.example", "ftp://club.example", "https://club.example/results"},
		"RESULTS_DIRECTORY":        {""},
		"TRUSTED_PROXIES":          {"proxy"},
		"SMTP_URL":                 {"", "http://user:secret@host", "smtp://user:secret@host:port", "smtp://host?tls=maybe"},
		"EMAIL_FROM":               {"", "results", "a@club.example\r\nBcc: b@club.example"},
		"EMAIL_ALLOWED_RECIPIENTS": {"", "club.example,", "*.example", "a b"},
	} {
		t.Run(name, func(t *testing.T) {
			for _, value := range invalidValues {
				_, err := loadWithVariable(name, value)
				require.ErrorContains(t, err, name, "value %q", value)
				assert.NotContains(t, err.Error(), "secret")
			}
		})
	}
}
