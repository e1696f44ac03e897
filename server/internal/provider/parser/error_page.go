package parser

import (
	"strings"

	"saturdayfive/server/internal/provider"
)

// DetectErrorPage returns provider.ErrRefused for a bot check, provider.ErrUnavailable for the maintenance
// page, and nil for any other page. Either can arrive with status 200.
func DetectErrorPage(page []byte) error {
	if root, err := parseDocument(page); err == nil {
		if root.Find("#captcha-container, #challenge-container").Length() > 0 {
			return newError(provider.ErrRefused, "the response is a bot check")
		}
		if strings.Contains(strings.ToLower(getText(root.Find("head > title"))), "maintenance") {
			return newError(provider.ErrUnavailable, "the response is the maintenance page")
		}
	}
	return nil
}
