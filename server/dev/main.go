// Command dev runs the real server with stand-ins for Zabbix, the identity provider, push and mail.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

// options are the command's flags.
type options struct {
	listenAddress    string
	publicURL        string
	previewDirectory string
	isEphemeral      bool
	hasDemoData      bool
}

func main() {
	var flags options
	flag.StringVar(&flags.listenAddress, "listen", "127.0.0.1:8080", "address to listen on")
	flag.StringVar(&flags.publicURL, "public-url", "", "address that links and the app use (default: the listen address)")
	flag.StringVar(&flags.previewDirectory, "preview-directory", "", "exported browser preview to serve")
	flag.BoolVar(&flags.isEphemeral, "ephemeral", false, "use an empty database, discard its data on exit, and serve the /dev control routes")
	flag.BoolVar(&flags.hasDemoData, "demo-data", true, "add sources, incidents, listeners and chats to the demo company")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runEnvironment(ctx, flags)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "The development server stopped:", err)
		os.Exit(1)
	}
}
