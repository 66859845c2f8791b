// Package alertmanager runs Debian's prometheus-alertmanager on loopback, without clustering.
package alertmanager

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"nocturn/server/dev/process"
)

// configTemplate sends each alert at once, in its own group, to the receiver that the app shows to admins.
const configTemplate = `
route: {receiver: nocturn, group_by: ['...'], group_wait: 0s, group_interval: %s}
receivers:
- name: nocturn
  webhook_configs:
  - url: %s
    send_resolved: true
    http_config:
      authorization:
        credentials: %q
`

// Receiver is where Alertmanager delivers.
type Receiver struct {
	URL    string
	Secret string
	// GroupInterval delays a resolution. A short one costs CPU time for every open alert.
	GroupInterval time.Duration
}

// Alert is an element of POST /api/v2/alerts. An EndsAt in the past resolves it.
type Alert struct {
	Labels      map[string]string `json:"labels"`
	Annotations map[string]string `json:"annotations,omitempty"`
	EndsAt      time.Time         `json:"endsAt,omitzero"`
}

// Process is a running Alertmanager.
type Process struct {
	URL     string
	process *process.Process
}

// Start returns once Alertmanager accepts alerts. It keeps its files in dataDirectory.
func Start(ctx context.Context, dataDirectory string, receiver Receiver) (*Process, error) {
	configPath := filepath.Join(dataDirectory, "alertmanager.yml")
	config := fmt.Appendf(nil, configTemplate, receiver.GroupInterval, receiver.URL, receiver.Secret)
	if err := os.WriteFile(configPath, config, 0o600); err != nil {
		return nil, err
	}
	address, err := process.FindFreeAddress()
	if err != nil {
		return nil, err
	}
	started := &Process{URL: "http://" + address.String()}
	command := exec.Command("prometheus-alertmanager",
		"--config.file="+configPath, "--storage.path="+dataDirectory, "--web.listen-address="+address.String(), "--cluster.listen-address=")
	if started.process, err = process.StartServer(ctx, command, func() bool { return started.PostAlerts(ctx) == nil }); err != nil {
		return nil, err
	}
	return started, nil
}

// Stop kills the process.
func (p *Process) Stop() {
	p.process.Kill()
}

// PostAlerts sends alerts as Prometheus would.
func (p *Process) PostAlerts(ctx context.Context, alerts ...Alert) error {
	body, err := json.Marshal(append([]Alert{}, alerts...))
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.URL+"/api/v2/alerts", bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST /api/v2/alerts answered %s", response.Status)
	}
	return nil
}
