package connector

import (
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"nocturn/server/internal/egress"
	"nocturn/server/internal/encryption"
)

const (
	credentialFileName = "credential"
	// maxConnectionCount also limits the concurrent calls to Zabbix.
	maxConnectionCount    = 16
	idleConnectionTimeout = time.Minute
)

// Config holds every setting. docs/connector.md describes them.
type Config struct {
	ServerURL           string `env:"NOCTURN_URL,notEmpty"`
	EnrolmentToken      string `env:"NOCTURN_ENROLMENT_TOKEN"`
	ServerCACertificate string `env:"NOCTURN_CA_FILE,file"`
	ZabbixURL           string `env:"ZABBIX_URL,notEmpty"`
	ZabbixAPIToken      string `env:"ZABBIX_API_TOKEN,notEmpty"`
	ZabbixCACertificate string `env:"ZABBIX_CA_FILE,file"`
	StateDirectory      string `env:"STATE_DIRECTORY" envDefault:"/var/lib/nocturn-connector"`
}

// ParseConfig builds a Config from environment variables, keyed by name.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	config.ServerURL = strings.TrimRight(strings.TrimSpace(config.ServerURL), "/")
	config.EnrolmentToken = strings.TrimSpace(config.EnrolmentToken)
	config.ZabbixAPIToken = strings.TrimSpace(config.ZabbixAPIToken)
	if !isEncryptedOrLoopback(config.ServerURL) {
		return Config{}, fmt.Errorf("NOCTURN_URL %q must be an https URL; http is accepted for a loopback address only", config.ServerURL)
	}
	return config, nil
}

func isEncryptedOrLoopback(serverURL string) bool {
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Host == "" {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	isLoopback := parsed.Hostname() == "localhost" || err == nil && address.IsLoopback()
	return parsed.Scheme == "https" || parsed.Scheme == "http" && isLoopback
}

func newTransport(caCertificatePEM string) (*http.Transport, error) {
	tlsConfig, err := egress.NewTLSConfig(caCertificatePEM)
	return &http.Transport{
		TLSClientConfig:     tlsConfig,
		MaxConnsPerHost:     maxConnectionCount,
		MaxIdleConnsPerHost: maxConnectionCount,
		IdleConnTimeout:     idleConnectionTimeout,
	}, err
}

// loadCredential returns the connector's credential, which it generates and stores on the first start.
func loadCredential(stateDirectory string) (string, error) {
	path := filepath.Join(stateDirectory, credentialFileName)
	stored, err := os.ReadFile(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return "", fmt.Errorf("read the credential in STATE_DIRECTORY: %w", err)
	}
	if len(stored) > 0 {
		return string(stored), nil
	}
	credential := encryption.GenerateToken()
	if err := errors.Join(os.MkdirAll(stateDirectory, 0o700), os.WriteFile(path, []byte(credential), 0o600)); err != nil {
		return "", fmt.Errorf("store the credential in STATE_DIRECTORY: %w", err)
	}
	return credential, nil
}
