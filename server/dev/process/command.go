package process

import (
	"bytes"
	"fmt"
	"os/exec"
	"strings"
)

// Run runs command to its end and returns its trimmed standard output. An error includes its standard error.
func Run(command *exec.Cmd) (string, error) {
	var stderr bytes.Buffer
	command.Stderr = &stderr
	stdout, err := command.Output()
	if err != nil {
		return "", fmt.Errorf("run %s: %w: %s%s", command, err, stdout, &stderr)
	}
	return strings.TrimSpace(string(stdout)), nil
}

// BuildBinaries writes nocturn and nocturn-connector to outputDirectory.
// It omits the debug information, which takes most of the link time.
func BuildBinaries(outputDirectory string) error {
	_, err := Run(exec.Command("go", "build", "-ldflags=-s -w", "-o", outputDirectory, "nocturn/server/cmd/..."))
	return err
}

// FormatEnvironment returns variables in the form of exec.Cmd.Env.
func FormatEnvironment(variables map[string]string) []string {
	environment := make([]string, 0, len(variables))
	for name, value := range variables {
		environment = append(environment, name+"="+value)
	}
	return environment
}
