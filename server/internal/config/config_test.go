package config_test

import (
	"maps"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/config"
)

func parseWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///nocturn", "SECRET_KEY": strings.Repeat("A", 43) + "="}
	maps.Copy(environment, overrides)
	return config.Parse(environment)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL": "", "SECRET_KEY": "c2hvcnQ=", "PUBLIC_URL": "nocturn.example",
		"INCIDENT_RETENTION_MONTHS": "0", "ALLOWED_NETWORKS": "10.0.0.0/99", "DATABASE_CONNECTION_LIMIT": "many",
	} {
		_, err := parseWith(map[string]string{name: value})
		require.ErrorContains(t, err, name)
	}
}

func TestListsAllowSpacesAfterCommas(t *testing.T) {
	settings, err := parseWith(map[string]string{"ALLOWED_NETWORKS": "10.0.0.0/8, fd00::/8"})

	require.NoError(t, err)
	require.Equal(t, config.Networks{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("fd00::/8")}, settings.AllowedNetworks)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := parseWith(map[string]string{"PUBLIC_URL": "https://nocturn.example/"})

	require.NoError(t, err)
	require.Equal(t, "https://nocturn.example", settings.PublicURL)
}
