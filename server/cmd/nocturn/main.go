// Command nocturn runs and administers the Nocturn server.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	if err := executeCommand(); err != nil {
		os.Exit(1)
	}
}

func executeCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))

	root := &cobra.Command{
		Use:               "nocturn",
		Short:             "The Nocturn server. Settings come from the environment.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.SetOut(os.Stdout)
	root.AddCommand(newMigrateCommand(), newServeCommand())
	root.AddCommand(newAccountCommands()...)
	return root.ExecuteContext(ctx)
}
