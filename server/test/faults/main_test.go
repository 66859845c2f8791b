//go:build faults

// Package faults_test runs the production binaries on their own PostgreSQL and Redis, and breaks them under load.
package faults_test

import (
	"flag"
	"fmt"
	"os"
	"os/exec"
	"testing"
)

var (
	runCount  = flag.Int("runs", 1, "number of seeded fault runs")
	firstSeed = flag.Uint64("seed", 1, "seed of the first run")
	// binaryDirectory holds nocturn and nocturn-connector.
	binaryDirectory string
)

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "nocturn-binaries-"); err != nil {
		return err
	}
	defer os.RemoveAll(binaryDirectory)
	if output, err := exec.Command("go", "build", "-o", binaryDirectory, "nocturn/server/cmd/...").CombinedOutput(); err != nil {
		return fmt.Errorf("build the binaries: %w: %s", err, output)
	}
	m.Run()
	return nil
}
