// Package config reads the server's settings from the environment.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL             string         `env:"DATABASE_URL,notEmpty"`
	DatabaseConnectionLimit int            `env:"DATABASE_CONNECTION_LIMIT" envDefault:"20"`
	RedisURL                string         `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace          string         `env:"REDIS_NAMESPACE" envDefault:"nocturn"`
	SecretKey               SecretKey      `env:"SECRET_KEY,notEmpty"`
	PublicURL               string         `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	ListenAddress           string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AttachmentDirectory     string         `env:"ATTACHMENT_DIRECTORY" envDefault:"data/attachments"`
	AllowedNetworks         []netip.Prefix `env:"ALLOWED_NETWORKS"`
	TrustedProxies          []string       `env:"TRUSTED_PROXIES"`
	SMTPURL                 string         `env:"SMTP_URL"`
	MailFrom                string         `env:"MAIL_FROM"`
	PushRelayURL            string         `env:"PUSH_RELAY_URL"`
	PushBundleID            string         `env:"PUSH_BUNDLE_ID" envDefault:"app.nocturn.mobile"`
	MetricsAddress          string         `env:"METRICS_ADDRESS"`
	IncidentRetentionMonths int            `env:"INCIDENT_RETENTION_MONTHS" envDefault:"13"`
}

// SecretKey is the root of every signing and encryption key.
type SecretKey [32]byte

// UnmarshalText decodes a base64 key.
func (k *SecretKey) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(decoded) != len(k) {
		return errors.New("SECRET_KEY must be 32 bytes in base64; generate one with `openssl rand -base64 32`")
	}
	copy(k[:], decoded)
	return nil
}

// Parse builds a Config from environment variables, keyed by name.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

func (c Config) validate() error {
	publicURL, err := url.Parse(c.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL %q must be an http or https URL", c.PublicURL)
	}
	if c.IncidentRetentionMonths < 1 {
		return fmt.Errorf("INCIDENT_RETENTION_MONTHS is %d; the minimum is 1", c.IncidentRetentionMonths)
	}
	if c.DatabaseConnectionLimit < 2 {
		return fmt.Errorf("DATABASE_CONNECTION_LIMIT is %d; the minimum is 2", c.DatabaseConnectionLimit)
	}
	return nil
}
