package platform_test

import (
	"go/build"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const internalDirectory = "../../internal"

// layers lists the internal packages from the base upwards, as in docs/architecture.md.
var layers = [][]string{
	{"config", "apierror", "encryption", "database", "egress", "event", "queue", "ratelimit", "change"},
	{"zabbix", "collector", "connector", "webhook", "push", "mail"},
	{"account", "mailoutbox", "source", "incident", "view", "listener", "notification", "attachment", "chat"},
	{"ingest", "acknowledgment", "explore", "auth", "membership", "webhooksource", "handover", "polling"},
	{"socket", "job", "httpapi"},
	{"app"},
}

func TestPackagesImportOnlyEarlierPackages(t *testing.T) {
	order := slices.Concat(layers...)
	directories, err := os.ReadDir(internalDirectory)
	require.NoError(t, err)

	for _, directory := range directories {
		index := slices.Index(order, directory.Name())
		require.NotEqual(t, -1, index, "package %s is in no layer", directory.Name())
		importer, err := build.ImportDir(filepath.Join(internalDirectory, directory.Name()), 0)
		require.NoError(t, err)
		for _, importPath := range importer.Imports {
			if name, isInternal := strings.CutPrefix(importPath, "nocturn/server/internal/"); isInternal {
				assert.Contains(t, order[:index], name, "package %s imports a later package", directory.Name())
			}
		}
	}
}
