package httpapi

import (
	"context"
	"net/url"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/store"
)

// ListEvents implements GET /events.
func (s *Server) ListEvents(ctx context.Context, _ api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	list, err := s.eventListCache.getList(ctx, s.Catalogue)
	if err != nil {
		return nil, err
	}
	return eventListResponse{list: list, request: getRequest(ctx)}, nil
}

// GetEvent implements GET /events/{id}.
func (s *Server) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := s.Catalogue.GetEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetEvent200JSONResponse{
		ID:         event.ID,
		Name:       event.Name,
		ShortName:  event.ShortName,
		Country:    event.Country,
		Location:   event.Location,
		Lat:        event.Lat,
		Lng:        event.Lng,
		TimeZone:   event.TimeZone,
		StartTime:  event.StartTime,
		IsJunior:   event.IsJunior,
		IsActive:   event.IsActive,
		CourseNote: event.CourseNote,
		PageURL:    buildEventPageURL(event),
	}, nil
}

func buildEventPageURL(event store.Event) *string {
	if !event.IsActive || event.Host == "" {
		return nil
	}
	pageURL := url.URL{Scheme: "https", Host: event.Host, Path: "/" + event.Slug + "/"}
	return new(pageURL.String())
}
