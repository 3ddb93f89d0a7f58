// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"fleetline/server/internal/email"
)

// Config is the validated configuration. The three email fields are all set or all zero.
type Config struct {
	DatabaseURL      string
	Redis            *redis.Options
	ListenAddress    string
	PublicBaseURL    string
	ResultsDirectory string
	TrustedProxies   []*net.IPNet

	SMTPServer        *email.SMTPServer
	EmailFrom         *mail.Address
	AllowedRecipients email.Allowlist
}

type variables struct {
	DatabaseURL       string   `env:"DATABASE_URL,notEmpty"`
	RedisURL          string   `env:"REDIS_URL,notEmpty"`
	ListenAddress     string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicBaseURL     string   `env:"PUBLIC_BASE_URL,notEmpty"`
	ResultsDirectory  string   `env:"RESULTS_DIRECTORY,notEmpty"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	SMTPURL           string   `env:"SMTP_URL"`
	EmailFrom         string   `env:"EMAIL_FROM"`
	AllowedRecipients string   `env:"EMAIL_ALLOWED_RECIPIENTS"`
}

// Load reads environment. The error names every invalid variable, and never repeats a URL, which may hold a password.
func Load(environment map[string]string) (Config, error) {
	values, err := env.ParseAsWithOptions[variables](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	var problems []error
	config := Config{
		DatabaseURL:      parseVariable(&problems, "DATABASE_URL", values.DatabaseURL, parseDatabaseURL),
		Redis:            parseVariable(&problems, "REDIS_URL", values.RedisURL, parseRedisURL),
		ListenAddress:    parseVariable(&problems, "LISTEN_ADDRESS", values.ListenAddress, parseListenAddress),
		PublicBaseURL:    parseVariable(&problems, "PUBLIC_BASE_URL", values.PublicBaseURL, parseOrigin),
		ResultsDirectory: values.ResultsDirectory,
	}
	for _, proxyRange := range values.TrustedProxies {
		config.TrustedProxies = append(config.TrustedProxies, parseVariable(&problems, "TRUSTED_PROXIES", proxyRange, parseIPRange))
	}
	if values.SMTPURL != "" || values.EmailFrom != "" || values.AllowedRecipients != "" {
		config.SMTPServer = parseVariable(&problems, "SMTP_URL", values.SMTPURL, email.ParseSMTPURL)
		config.EmailFrom = parseVariable(&problems, "EMAIL_FROM", values.EmailFrom, mail.ParseAddress)
		config.AllowedRecipients = parseVariable(&problems, "EMAIL_ALLOWED_RECIPIENTS", values.AllowedRecipients, email.ParseAllowlist)
	}
	return config, errors.Join(problems...)
}

func parseVariable[Value any](problems *[]error, name, text string, parse func(string) (Value, error)) Value {
	value, err := parse(text)
	if text == "" {
		err = errors.New("a value is required")
	}
	if err != nil {
		*problems = append(*problems, fmt.Errorf("%s: %w", name, err))
	}
	return value
}

func parseDatabaseURL(text string) (string, error) {
	if _, err := pgx.ParseConfig(text); err != nil {
		return "", errors.New("expected postgres://[user[:password]@]host[:port]/database")
	}
	return text, nil
}

func parseRedisURL(text string) (*redis.Options, error) {
	options, err := redis.ParseURL(text)
	if err != nil {
		return nil, errors.New("expected redis://[[user]:password@]host[:port][/database]")
	}
	// By default go-redis ignores a context's deadline once it is connected.
	options.ContextTimeoutEnabled = true
	return options, nil
}

func parseListenAddress(text string) (string, error) {
	_, port, err := net.SplitHostPort(text)
	if err == nil {
		_, err = strconv.ParseUint(port, 10, 16)
	}
	if err != nil {
		return "", fmt.Errorf("expected [host]:port, got %q", text)
	}
	return text, nil
}

func parseOrigin(text string) (string, error) {
	origin := strings.TrimSuffix(text, "/")
	parsed, err := url.Parse(origin)
	if err != nil || parsed.Hostname() == "" || (origin != "http://"+parsed.Host && origin != "https://"+parsed.Host) {
		return "", errors.New("expected http://host[:port] or https://host[:port], with no path")
	}
	return origin, nil
}

func parseIPRange(text string) (*net.IPNet, error) {
	_, ipRange, err := net.ParseCIDR(strings.TrimSpace(text))
	return ipRange, err
}
