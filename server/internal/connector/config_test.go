package connector

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

func parseConfigWithURL(serverURL string) (Config, error) {
	return ParseConfig(map[string]string{"NOCTURN_URL": serverURL, "ZABBIX_URL": "zabbix.example", "ZABBIX_API_TOKEN": "token\n"})
}

func TestParseConfigTrimsPastedValues(t *testing.T) {
	config, err := parseConfigWithURL(" https://nocturn.example/\r")

	require.NoError(t, err)
	require.Equal(t, "https://nocturn.example", config.ServerURL)
	require.Equal(t, "token", config.ZabbixAPIToken)
}

func TestParseConfigRequiresHTTPS(t *testing.T) {
	for _, serverURL := range []string{"http://nocturn.example", "nocturn.example", "http://127.0.0.1.example"} {
		_, err := parseConfigWithURL(serverURL)

		require.ErrorContains(t, err, "must be an https URL", serverURL)
	}
}

func TestParseConfigNamesAMissingSetting(t *testing.T) {
	_, err := ParseConfig(map[string]string{"NOCTURN_URL": "https://nocturn.example", "ZABBIX_URL": "zabbix.example"})

	require.ErrorContains(t, err, "ZABBIX_API_TOKEN")
}

func TestCredentialIsReadableOnlyByItsOwner(t *testing.T) {
	stateDirectory := filepath.Join(t.TempDir(), "state")

	_, err := loadCredential(stateDirectory)

	require.NoError(t, err)
	info, err := os.Stat(filepath.Join(stateDirectory, credentialFileName))
	require.NoError(t, err)
	require.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}
