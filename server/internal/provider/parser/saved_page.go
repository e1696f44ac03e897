package parser

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"time"

	"saturdayfive/server/internal/provider"
)

// ParseSavedHistory parses the full history page of athleteID as a browser saved it, as HTML or MHTML.
// Scripts may have sorted its rows and rewritten its dates. No result can be later than now.
func ParseSavedHistory(page []byte, athleteID string, now time.Time) (provider.History, error) {
	table, err := parseHistoryTable(extractFromMHTML(page), athleteID)
	if err != nil {
		return provider.History{}, err
	}
	dates, err := resolveDates(table, now)
	if err != nil {
		return provider.History{}, err
	}
	return table.buildHistory(dates), nil
}

// extractFromMHTML returns the first part of an MHTML archive, the only format in which Chrome on Android
// saves a page. Other content is returned unchanged.
func extractFromMHTML(content []byte) []byte {
	message, err := mail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return content
	}
	mediaType, parameters, _ := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if mediaType != "multipart/related" {
		return content
	}
	part, err := multipart.NewReader(message.Body, parameters["boundary"]).NextPart()
	if err != nil {
		return content
	}
	page, _ := io.ReadAll(part) // A truncated part is reported as an incomplete page.
	return page
}
