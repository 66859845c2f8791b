//go:build faults

package faults_test

import (
	"io"
	"log"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
	"nocturn/server/test/testserver"
)

var listenAddressPattern = regexp.MustCompile(`"msg":"serve","address":"([^"]+)"`)

// deployment is two replicas behind a load balancer, with everything that they depend on.
type deployment struct {
	company
	url                 string
	replicas            [2]replica
	postgres            *postgres
	redis               *redisServer
	attachmentDirectory string
	relay               *pushRelay
	mail                *mailServer
	directZabbix        *zabbixSite
	connectorZabbix     *zabbixSite
	connectorSettings   []string
	connector           *process.Process
	log                 testserver.LogBuffer
}

type replica struct {
	process *process.Process
	// address is nil while the replica is down.
	address atomic.Pointer[url.URL]
}

func startDeployment(t *testing.T) *deployment {
	d := &deployment{
		postgres: startPostgres(t), redis: startRedis(t), attachmentDirectory: filepath.Join(t.TempDir(), "attachments"),
		relay: startPushRelay(t), mail: startMailServer(t, operatorEmail), directZabbix: startZabbix(t), connectorZabbix: startZabbix(t),
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server and connector log:\n" + d.log.String())
		}
	})
	d.startLoadBalancer(t)
	requireCommand(t, d.newServerCommand("migrate"))
	d.startReplicas(t)
	t.Cleanup(d.killReplicas)
	d.createCompany(t)
	return d
}

// startLoadBalancer alternates between the replicas, and answers 502 for one that is down.
func (d *deployment) startLoadBalancer(t *testing.T) {
	var requestCount atomic.Uint64
	balancer := httptest.NewServer(&httputil.ReverseProxy{
		ErrorLog: log.New(io.Discard, "", 0),
		Rewrite: func(request *httputil.ProxyRequest) {
			if address := d.replicas[requestCount.Add(1)%2].address.Load(); address != nil {
				request.SetURL(address)
			}
		},
	})
	t.Cleanup(balancer.Close)
	d.url = balancer.URL
}

func (d *deployment) newServerCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(binaryDirectory, "nocturn"), arguments...)
	command.Env = []string{
		"DATABASE_URL=" + d.postgres.getURL(), "REDIS_URL=unix://" + d.redis.socketPath, "SECRET_KEY=" + strings.Repeat("A", 43) + "=",
		"LISTEN_ADDRESS=127.0.0.1:0", "PUBLIC_URL=" + d.url, "ALLOWED_NETWORKS=127.0.0.0/8", "DATABASE_CONNECTION_LIMIT=8",
		"ATTACHMENT_DIRECTORY=" + d.attachmentDirectory, "PUSH_RELAY_URL=" + d.relay.url, "SMTP_URL=" + d.mail.url,
	}
	return command
}

func (d *deployment) startReplicas(t *testing.T) {
	for index := range d.replicas {
		d.startReplica(t, index)
	}
}

func (d *deployment) startReplica(t *testing.T, index int) {
	var output testserver.LogBuffer
	command := d.newServerCommand("serve")
	command.Stderr = io.MultiWriter(&output, &d.log)
	started, err := process.StartServer(t.Context(), command, func() bool { return listenAddressPattern.MatchString(output.String()) })
	require.NoError(t, err)
	d.replicas[index].process = started
	d.replicas[index].address.Store(&url.URL{Scheme: "http", Host: listenAddressPattern.FindStringSubmatch(output.String())[1]})
}

func (d *deployment) killReplicas() {
	for index := range d.replicas {
		d.killReplica(index)
	}
}

func (d *deployment) killReplica(index int) {
	d.replicas[index].address.Store(nil)
	d.replicas[index].process.Kill()
}

func (d *deployment) startConnector(t *testing.T) {
	command := exec.Command(filepath.Join(binaryDirectory, "nocturn-connector"))
	command.Env, command.Stderr = d.connectorSettings, &d.log
	var err error
	d.connector, err = process.Start(command)
	require.NoError(t, err)
}
