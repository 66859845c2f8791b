package main

import "github.com/spf13/cobra"

func newAccountCommands() []*cobra.Command {
	return nil
}
