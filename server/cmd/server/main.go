// Command server is the Saturday Five API and its maintenance commands.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: server COMMAND [ARGUMENTS]

  serve           Apply pending migrations, then serve the API
  migrate         Apply pending migrations
  import-events   Import a catalogue file
  correct-event   Override fields of one event

Configuration is read from environment variables; see docs/deployment.md.`

var commands = map[string]func(ctx context.Context, args []string, stdout io.Writer) error{
	"serve":         runServe,
	"migrate":       runMigrate,
	"import-events": runImportEvents,
	"correct-event": runCorrectEvent,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, stdout io.Writer) error {
	if len(args) == 0 {
		return fmt.Errorf("expected a command\n\n%s", usage)
	}
	if args[0] == "help" || args[0] == "--help" || args[0] == "-h" {
		_, err := fmt.Fprintln(stdout, usage)
		return err
	}
	run, isKnown := commands[args[0]]
	if !isKnown {
		return fmt.Errorf("unknown command %q\n\n%s", args[0], usage)
	}
	return run(ctx, args[1:], stdout)
}
