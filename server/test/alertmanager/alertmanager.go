// Package alertmanager runs Debian's prometheus-alertmanager on loopback, without clustering.
package alertmanager

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

const startTimeout = 30 * time.Second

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
	command *exec.Cmd
}

// Start returns once Alertmanager accepts alerts. It keeps its files in dataDirectory.
func Start(ctx context.Context, dataDirectory string, receiver Receiver) (*Process, error) {
	configPath := filepath.Join(dataDirectory, "alertmanager.yml")
	config := fmt.Appendf(nil, configTemplate, receiver.GroupInterval, receiver.URL, receiver.Secret)
	if err := os.WriteFile(configPath, config, 0o600); err != nil {
		return nil, err
	}
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	process := &Process{URL: "http://" + address, command: exec.Command("prometheus-alertmanager",
		"--config.file="+configPath, "--storage.path="+dataDirectory, "--web.listen-address="+address, "--cluster.listen-address=")}
	if err := process.command.Start(); err != nil {
		return nil, fmt.Errorf("start prometheus-alertmanager: %w", err)
	}

	deadline := time.Now().Add(startTimeout)
	for err = process.PostAlerts(ctx); err != nil; err = process.PostAlerts(ctx) {
		if time.Now().After(deadline) {
			process.Stop()
			return nil, fmt.Errorf("wait for Alertmanager: %w", err)
		}
		time.Sleep(50 * time.Millisecond)
	}
	return process, nil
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

// Stop kills the process.
func (p *Process) Stop() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func findFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	defer listener.Close()
	return listener.Addr().String(), nil
}
