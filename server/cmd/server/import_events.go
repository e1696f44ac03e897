package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"

	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/provider/parser"
)

func runImportEvents(ctx context.Context, args []string, stdout io.Writer) error {
	flags := flag.NewFlagSet("import-events", flag.ContinueOnError)
	isForced := flags.Bool("force", false, "import even when more than a fifth of the active events would close")
	path, err := parseArguments(flags, "FILE", args)
	if err != nil {
		return err
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	events, err := parser.ParseCatalogue(content)
	if err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return runWithCatalogue(ctx, func(service *catalogue.Service) error {
		importEvents := service.Import
		if *isForced {
			importEvents = service.ForceImport
		}
		summary, err := importEvents(ctx, events)
		if _, isRefused := errors.AsType[*catalogue.MassClosureError](err); isRefused {
			return fmt.Errorf("%w; nothing was changed. If the file is complete, add -force", err)
		}
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(stdout, "Imported %s.\n", summary)
		return err
	})
}
