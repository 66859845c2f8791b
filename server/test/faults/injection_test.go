//go:build faults

package faults_test

import (
	"math/rand/v2"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
)

// fault starts a failure and returns the function that ends it.
type fault func(t *testing.T, d *deployment) (restore func())

// internalFaults exclude each other: a replica cannot start without PostgreSQL or its attachment directory.
var internalFaults = []fault{
	newReplicaKill(0), newReplicaKill(1), crashPostgres, killRedis, flushRedis, blockAttachmentWrites, openUnreadSocket,
}

var externalFaults = []fault{hangZabbix, failZabbix, truncateZabbixResponses, killConnector, failRelay, failMail, killConnector}

// injectFaults applies every fault once, in pairs of an internal and an external one, in a seeded order.
func injectFaults(t *testing.T, d *deployment, random *rand.Rand) {
	sleepUpTo := func(limit time.Duration) { time.Sleep(time.Duration(random.Int64N(int64(limit)))) }
	externalOrder := random.Perm(len(externalFaults))
	for step, internalIndex := range random.Perm(len(internalFaults)) {
		func() {
			defer externalFaults[externalOrder[step]](t, d)()
			sleepUpTo(3 * time.Second)
			defer internalFaults[internalIndex](t, d)()
			sleepUpTo(3 * time.Second)
		}()
		sleepUpTo(2 * time.Second)
	}
}

func newReplicaKill(index int) fault {
	return func(t *testing.T, d *deployment) func() {
		d.killReplica(index)
		return func() { d.startReplica(t, index) }
	}
}

func crashPostgres(t *testing.T, d *deployment) func() {
	d.postgres.kill()
	return func() { d.postgres.start(t) }
}

func killRedis(t *testing.T, d *deployment) func() {
	d.redis.kill()
	return func() { d.redis.start(t) }
}

func flushRedis(t *testing.T, d *deployment) func() {
	requireCommand(t, exec.Command("redis-cli", "-s", d.redis.socketPath, "FLUSHALL"))
	return func() {}
}

// blockAttachmentWrites puts a file where the directory was, which stops root too.
func blockAttachmentWrites(t *testing.T, d *deployment) func() {
	movedDirectory := d.attachmentDirectory + ".moved"
	require.NoError(t, os.Rename(d.attachmentDirectory, movedDirectory))
	require.NoError(t, os.WriteFile(d.attachmentDirectory, nil, 0o600))
	return func() {
		require.NoError(t, os.Remove(d.attachmentDirectory))
		require.NoError(t, os.Rename(movedDirectory, d.attachmentDirectory))
	}
}

// openUnreadSocket requests more replies than the network buffers hold, and reads none.
func openUnreadSocket(t *testing.T, d *deployment) func() {
	connection, err := d.dialSocket(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	go func() {
		request := object{"type": "unknown", "requestId": strings.Repeat("x", 60_000)}
		for range 300 {
			if connection.WriteJSON(request) != nil {
				return
			}
		}
	}()
	return func() {}
}

func hangZabbix(_ *testing.T, d *deployment) func() {
	d.directZabbix.hang.Lock()
	return d.directZabbix.hang.Unlock
}

func failZabbix(_ *testing.T, d *deployment) func() {
	d.directZabbix.SetFault(zabbixsim.FaultDatabaseDown)
	d.connectorZabbix.SetFault(zabbixsim.FaultOutOfMemory)
	return func() {
		d.directZabbix.SetFault(zabbixsim.FaultNone)
		d.connectorZabbix.SetFault(zabbixsim.FaultNone)
	}
}

func truncateZabbixResponses(_ *testing.T, d *deployment) func() {
	d.directZabbix.isTruncated.Store(true)
	d.connectorZabbix.isTruncated.Store(true)
	return func() {
		d.directZabbix.isTruncated.Store(false)
		d.connectorZabbix.isTruncated.Store(false)
	}
}

func killConnector(t *testing.T, d *deployment) func() {
	d.connector.Kill()
	return func() { d.startConnector(t) }
}

func failRelay(_ *testing.T, d *deployment) func() {
	d.relay.isFailing.Store(true)
	return func() { d.relay.isFailing.Store(false) }
}

func failMail(_ *testing.T, d *deployment) func() {
	d.mail.isFailing.Store(true)
	return func() { d.mail.isFailing.Store(false) }
}
