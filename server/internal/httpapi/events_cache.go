package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"sync"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/store"
)

// Matches a gzip entry of Accept-Encoding whose weight, if any, is not zero.
var acceptsGzipPattern = regexp.MustCompile(`(?i)\bgzip\s*($|,|;\s*q=(1|0\.0*[1-9]))`)

// encodedEventList is the body of GET /events at one catalogue revision.
type encodedEventList struct {
	revision       int64
	etag           string
	body           []byte
	compressedBody []byte
}

// eventListCache encodes and compresses the catalogue once per revision.
type eventListCache struct {
	mutex sync.Mutex
	list  *encodedEventList
}

// getList compares the revision on every call, so a change by another replica or a command shows at once.
func (c *eventListCache) getList(ctx context.Context, service *catalogue.Service) (*encodedEventList, error) {
	revision := getCatalogueRevision(ctx)
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.list != nil && c.list.revision == revision {
		return c.list, nil
	}
	events, err := service.ListActiveEvents(ctx)
	if err != nil {
		return nil, fmt.Errorf("read events: %w", err)
	}
	c.list, err = encodeEventList(revision, events)
	return c.list, err
}

func encodeEventList(revision int64, events []store.ListActiveEventsRow) (*encodedEventList, error) {
	list := api.EventList{Events: make([]api.Event, len(events))}
	for index, event := range events {
		list.Events[index] = api.Event{
			ID:        event.ID,
			Name:      event.Name,
			ShortName: event.ShortName,
			Country:   event.Country,
			Location:  event.Location,
			Lat:       event.Lat,
			Lng:       event.Lng,
			TimeZone:  event.TimeZone,
			StartTime: event.StartTime,
			IsJunior:  event.IsJunior,
		}
	}
	body, err := json.Marshal(list)
	if err != nil {
		return nil, fmt.Errorf("encode events: %w", err)
	}
	var compressedBody bytes.Buffer
	writer, _ := gzip.NewWriterLevel(&compressedBody, gzip.BestCompression) // Fails only for an invalid level.
	_, err = writer.Write(body)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress events: %w", err)
	}
	return &encodedEventList{revision: revision, etag: computeETag(body), body: body, compressedBody: compressedBody.Bytes()}, nil
}

type eventListResponse struct {
	list    *encodedEventList
	request *http.Request
}

func (response eventListResponse) VisitListEventsResponse(w http.ResponseWriter) error {
	body := response.list.body
	if acceptsGzipPattern.MatchString(response.request.Header.Get("Accept-Encoding")) {
		w.Header().Set("Content-Encoding", "gzip")
		body = response.list.compressedBody
	}
	serveJSON(w, response.request, response.list.etag, body)
	return nil
}
