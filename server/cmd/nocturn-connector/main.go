// Command nocturn-connector links a Zabbix in a closed network to a Nocturn server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"nocturn/server/internal/connector"
)

// version is set at build time with -ldflags "-X main.version=...".
var version = "1.0.0"

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	command := &cobra.Command{
		Use:          "nocturn-connector",
		Short:        "Link a Zabbix in a closed network to Nocturn.",
		Long:         "Link a Zabbix in a closed network to Nocturn. It reads NOCTURN_URL, NOCTURN_ENROLMENT_TOKEN, ZABBIX_URL and ZABBIX_API_TOKEN from the environment, and optionally NOCTURN_CA_FILE, ZABBIX_CA_FILE, STATE_DIRECTORY and HTTPS_PROXY.",
		Version:      version,
		Args:         cobra.NoArgs,
		SilenceUsage: true,
		RunE:         func(command *cobra.Command, _ []string) error { return runConnector(command.Context()) },
	}
	err := command.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func runConnector(ctx context.Context) error {
	config, err := connector.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	hostName, err := os.Hostname()
	if err != nil {
		return fmt.Errorf("read the host name: %w", err)
	}
	process, err := connector.New(config, connector.Identity{Name: hostName, Version: version}, slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err != nil {
		return err
	}
	return process.Run(ctx)
}
