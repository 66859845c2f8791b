// Package config reads the server's settings from the environment.
package config

import (
	"cmp"
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. .env.example describes them.
type Config struct {
	DatabaseURL             string    `env:"DATABASE_URL,notEmpty"`
	DatabaseConnectionLimit int       `env:"DATABASE_CONNECTION_LIMIT" envDefault:"20"`
	RedisURL                string    `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace          string    `env:"REDIS_NAMESPACE" envDefault:"nocturn"`
	SecretKey               SecretKey `env:"SECRET_KEY,notEmpty"`
	PublicURL               string    `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	ListenAddress           string    `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AttachmentDirectory     string    `env:"ATTACHMENT_DIRECTORY" envDefault:"data/attachments"`
	AllowedNetworks         Networks  `env:"ALLOWED_NETWORKS"`
	TrustedProxies          Networks  `env:"TRUSTED_PROXIES"`
	SMTPURL                 string    `env:"SMTP_URL"`
	MailFrom                string    `env:"MAIL_FROM"`
	PushRelayURL            string    `env:"PUSH_RELAY_URL"`
	PushBundleID            string    `env:"PUSH_BUNDLE_ID" envDefault:"app.nocturn.mobile"`
	MetricsAddress          string    `env:"METRICS_ADDRESS"`
	IncidentRetentionMonths int       `env:"INCIDENT_RETENTION_MONTHS" envDefault:"13"`
}

// SecretKey is the root of every signing and encryption key.
type SecretKey [32]byte

// UnmarshalText decodes a base64 key.
func (k *SecretKey) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(decoded) != len(k) {
		return errors.New("it must be 32 bytes in base64; generate one with `openssl rand -base64 32`")
	}
	copy(k[:], decoded)
	return nil
}

// Networks is a list of CIDR ranges.
type Networks []netip.Prefix

// UnmarshalText decodes ranges or single addresses, separated by commas or spaces.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		network, err := netip.ParsePrefix(entry)
		if address, addressError := netip.ParseAddr(entry); addressError == nil {
			network, err = address.Prefix(address.BitLen())
		}
		if err != nil {
			return fmt.Errorf("%q is not an address or a CIDR range", entry)
		}
		*n = append(*n, network)
	}
	return nil
}

// Parse builds a Config from environment variables, keyed by name.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return Config{}, fmt.Errorf("%s is invalid: %w", variableName, parseError.Err)
	}
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return Config{}, fmt.Errorf("PUBLIC_URL %q must be an http or https URL", config.PublicURL)
	}
	config.MailFrom = cmp.Or(config.MailFrom, "Nocturn <nocturn@"+publicURL.Hostname()+">")
	return config, config.checkLimits()
}

func (c Config) checkLimits() error {
	if c.IncidentRetentionMonths < 1 {
		return fmt.Errorf("INCIDENT_RETENTION_MONTHS is %d; the minimum is 1", c.IncidentRetentionMonths)
	}
	if c.DatabaseConnectionLimit < 2 {
		return fmt.Errorf("DATABASE_CONNECTION_LIMIT is %d; the minimum is 2", c.DatabaseConnectionLimit)
	}
	return nil
}
