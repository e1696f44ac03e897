package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"saturdayfive/server/internal/catalogue"
)

// parseArguments returns the single operand in args, which may precede or follow the options.
// Its error includes the command's usage.
func parseArguments(flags *flag.FlagSet, operandName string, args []string) (operand string, err error) {
	var output strings.Builder
	flags.SetOutput(&output)
	flags.Usage = func() {
		fmt.Fprintf(&output, "Usage: server %s %s [OPTIONS]\n", flags.Name(), operandName)
		flags.PrintDefaults()
	}
	if err = flags.Parse(args); err == nil && flags.NArg() > 0 {
		operand = flags.Arg(0)
		err = flags.Parse(flags.Args()[1:])
	}
	if err == nil && operand != "" && flags.NArg() == 0 {
		return operand, nil
	}
	if err == nil {
		fmt.Fprintf(&output, "expected exactly one %s\n", operandName)
		flags.Usage()
	}
	return "", errors.New(strings.TrimSpace(output.String()))
}

// runWithCatalogue gives run a service that has a database but no provider.
func runWithCatalogue(ctx context.Context, run func(*catalogue.Service) error) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return run(catalogue.NewService(pool, nil, time.Now, slog.Default()))
}
