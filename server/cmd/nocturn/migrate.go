package main

import (
	"github.com/spf13/cobra"

	"nocturn/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	}
}

func runMigrate(command *cobra.Command, _ []string) error {
	settings, err := loadConfig()
	if err != nil {
		return err
	}
	pool, err := database.Open(command.Context(), settings.DatabaseURL, settings.DatabaseConnectionLimit)
	if err != nil {
		return err
	}
	defer pool.Close()

	migrationCount, err := database.Migrate(command.Context(), pool)
	if err != nil {
		return err
	}
	command.Printf("Applied %d migrations. The database is up to date.\n", migrationCount)
	return nil
}
