// Package zabbix_test holds the Zabbix contract tests. They run against the simulator by default,
// and against a real Zabbix with the flag -real-zabbix.
package zabbix_test

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"sync"
	"testing"

	"nocturn/server/dev/zabbixsandbox"
)

var (
	usesRealZabbix = flag.Bool("real-zabbix", false, "run against Debian's Zabbix instead of the simulator")
	// sandbox is nil without -real-zabbix. Tests share it, each with its own host group and user.
	sandbox *zabbixsandbox.Sandbox
	// binaryDirectory receives the production binaries.
	binaryDirectory string
)

func TestMain(m *testing.M) {
	flag.Parse()
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "nocturn-binaries-"); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(binaryDirectory)) }()
	if *usesRealZabbix {
		// The build overlaps the start of Zabbix. startBinary reports its error.
		var build sync.WaitGroup
		build.Go(func() { _ = buildBinaries() })
		defer build.Wait()
		if sandbox, err = zabbixsandbox.Start(context.Background()); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, sandbox.Stop()) }()
	}
	m.Run()
	return nil
}

// requireRealZabbix skips a test that has no meaning against the simulator.
func requireRealZabbix(t testing.TB) {
	t.Helper()
	if sandbox == nil {
		t.Skip("needs -real-zabbix: run npm run test:zabbix")
	}
}
