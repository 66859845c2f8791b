package process_test

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
)

func TestStartServerReportsAnEarlyExit(t *testing.T) {
	_, err := process.StartServer(t.Context(), exec.Command("sh", "-c", "exit 3"), func() bool { return false })

	require.ErrorContains(t, err, "exit status 3")
}

func TestKillReturnsAfterTheExit(t *testing.T) {
	command := exec.Command("sleep", "600")
	started, err := process.Start(command)
	require.NoError(t, err)

	started.Kill()

	require.Equal(t, "signal: killed", command.ProcessState.String())
}
