// Package parser reads the results website's pages. It selects by structure, because the wording differs
// by language. Its errors quote no athlete's name, so they are safe to log.
package parser

import (
	"fmt"

	"saturdayfive/server/internal/provider"
)

// The causes for which a page is rejected. Each wraps provider.ErrUnrecognised.
var (
	ErrWrongPage      = newError(provider.ErrUnrecognised, "wrong page")
	ErrWrongAthlete   = newError(provider.ErrUnrecognised, "wrong athlete")
	ErrIncomplete     = newError(provider.ErrUnrecognised, "incomplete page")
	ErrAmbiguousDates = newError(provider.ErrUnrecognised, "ambiguous dates")
)

func newError(cause error, format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", cause, fmt.Sprintf(format, arguments...))
}
