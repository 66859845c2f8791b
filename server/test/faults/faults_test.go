//go:build faults

package faults_test

import (
	"fmt"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSeededFaultsLoseAndDuplicateNothing(t *testing.T) {
	t.Parallel()
	for index := range uint64(*runCount) {
		seed := *firstSeed + index
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			site := startDeployment(t)
			load := startWorkload(t, site)

			injectFaults(t, site, rand.New(rand.NewPCG(seed, 0)))

			load.finish(t)
			requireConsistency(t, site, load)
		})
	}
}

func TestEverythingWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	site := startDeployment(t)

	site.redis.kill()

	load := startWorkload(t, site)
	load.finish(t)
	requireConsistency(t, site, load)
}

// The steps are those of docs/deployment.md.
func TestBackupRestoresOntoAnEmptyServer(t *testing.T) {
	t.Parallel()
	site := startDeployment(t)
	load := startWorkload(t, site)
	load.finish(t)
	dumpPath, attachmentBackup := filepath.Join(t.TempDir(), "nocturn.dump"), t.TempDir()
	site.postgres.runClient(t, "pg_dump", "--format=custom", "--file="+dumpPath)
	require.NoError(t, os.CopyFS(attachmentBackup, os.DirFS(site.attachmentDirectory)))

	site.killReplicas()
	site.postgres.kill()
	site.postgres, site.attachmentDirectory = startPostgres(t), attachmentBackup
	site.postgres.runClient(t, "pg_restore", "--no-owner", "--exit-on-error", dumpPath)
	site.startReplicas(t)

	requireConsistency(t, site, load)
}
