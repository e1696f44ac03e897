package httpapi

import (
	"context"
	"net/http"

	"saturdayfive/server/api"
)

// OpenLiveUpdates upgrades the request to a WebSocket.
func (s *Server) OpenLiveUpdates(ctx context.Context, _ api.OpenLiveUpdatesRequestObject) (api.OpenLiveUpdatesResponseObject, error) {
	return upgradeResponse(func(w http.ResponseWriter) error {
		return s.Hub.Serve(w, getRequest(ctx), getUserID(ctx), getTokenExpiry(ctx))
	}), nil
}

// upgradeResponse gives a strict handler access to the ResponseWriter.
type upgradeResponse func(w http.ResponseWriter) error

func (upgrade upgradeResponse) VisitOpenLiveUpdatesResponse(w http.ResponseWriter) error {
	return upgrade(w)
}
