package main

import (
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"

	"nocturn/server/internal/app"
	"nocturn/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run background tasks",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	return runWithApp(command.Context(), func(server *app.App, settings config.Config) error {
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		slog.Info("serve", "address", listener.Addr().String(), "publicUrl", settings.PublicURL)
		return server.Serve(command.Context(), listener, server.Router())
	})
}
