//go:build faults

// Package faults_test runs the production binaries on their own PostgreSQL and Redis, and breaks them under load.
package faults_test

import (
	"flag"
	"fmt"
	"os"
	"testing"

	"nocturn/server/dev/process"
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
	if err := process.BuildBinaries(binaryDirectory); err != nil {
		return err
	}
	m.Run()
	return nil
}
