package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"strconv"
	"strings"

	"saturdayfive/server/internal/catalogue"
)

func runCorrectEvent(ctx context.Context, args []string, stdout io.Writer) error {
	var correction catalogue.Correction
	flags := flag.NewFlagSet("correct-event", flag.ContinueOnError)
	flags.Func("name", "the long `name`", newTextSetter(&correction.Name))
	flags.Func("short-name", "the short `name`, which gives the Alphabet letter", newTextSetter(&correction.ShortName))
	flags.Func("country", "the country's English `name`", newTextSetter(&correction.Country))
	flags.Func("location", "the location `text`", newTextSetter(&correction.Location))
	flags.Func("start-time", "the local start time as `HH:MM`", newTextSetter(&correction.StartTime))
	flags.Func("lat", "the latitude in `degrees`; needs -lng", newNumberSetter(&correction.Lat))
	flags.Func("lng", "the longitude in `degrees`; needs -lat", newNumberSetter(&correction.Lng))
	shouldClear := flags.Bool("clear", false, "delete the event's corrections")
	idOrSlug, err := parseArguments(flags, "ID_OR_SLUG", args)
	if err != nil {
		return err
	}
	if *shouldClear && flags.NFlag() > 1 {
		return errors.New("-clear cannot be combined with another option")
	}
	return runWithCatalogue(ctx, func(service *catalogue.Service) error {
		if *shouldClear {
			if err := service.ClearCorrections(ctx, idOrSlug); err != nil {
				return err
			}
			_, err := fmt.Fprintln(stdout, "Deleted the corrections. The next import restores the catalogue's values.")
			return err
		}
		event, err := service.Correct(ctx, idOrSlug, correction)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(stdout, "Corrected event %s: %s, %s.\n", event.ID, event.ShortName, event.Country)
		return err
	})
}

func newTextSetter(field **string) func(string) error {
	return func(text string) error {
		*field = new(strings.TrimSpace(text))
		return nil
	}
}

func newNumberSetter(field **float64) func(string) error {
	return func(text string) error {
		number, err := strconv.ParseFloat(text, 64)
		*field = &number
		return err
	}
}
