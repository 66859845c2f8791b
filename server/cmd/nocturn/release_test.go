package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
)

// Every stand-in and test login is in dev, in test, or in one of these libraries.
const developmentPackagePattern = `^nocturn/server/(dev|test|bench)(/|$)|mockoidc|testify|gin-contrib/cors`

func TestBinariesLinkNoDevelopmentPackage(t *testing.T) {
	output, err := process.Run(exec.Command("go", "list", "-deps", "nocturn/server/cmd/..."))
	require.NoError(t, err)

	importPaths := strings.Fields(output)
	require.Subset(t, importPaths, []string{"nocturn/server/cmd/nocturn", "nocturn/server/cmd/nocturn-connector"})
	for _, importPath := range importPaths {
		assert.NotRegexp(t, developmentPackagePattern, importPath)
	}
}
