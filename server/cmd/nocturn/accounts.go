package main

import (
	"github.com/spf13/cobra"

	"nocturn/server/internal/app"
	"nocturn/server/internal/config"
	"nocturn/server/internal/httpapi"
)

func newAccountCommands() []*cobra.Command {
	return []*cobra.Command{newCompanyCommand(), newUserCommand()}
}

// newAccountCommand returns a command that calls action with the account services.
func newAccountCommand(use, short string, action func(*cobra.Command, httpapi.AccountHandler) error) *cobra.Command {
	return &cobra.Command{
		Use:   use,
		Short: short,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(command.Context(), func(server *app.App, _ config.Config) error {
				return action(command, server.Services().AccountHandler)
			})
		},
	}
}

func addRequiredFlag(command *cobra.Command, value *string, name, usage string) {
	command.Flags().StringVar(value, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}
