package httpapi

import (
	"context"
	"time"

	"saturdayfive/server/api"
)

// ListCancellations implements GET /cancellations.
func (s *Server) ListCancellations(ctx context.Context, _ api.ListCancellationsRequestObject) (api.ListCancellationsResponseObject, error) {
	list, err := s.Cancellations.ListCurrent(ctx)
	if err != nil {
		return nil, err
	}
	cancellations := make([]api.Cancellation, len(list.Cancellations))
	for index, cancellation := range list.Cancellations {
		date := cancellation.Date.Format(time.DateOnly)
		cancellations[index] = api.Cancellation{
			ID:             cancellation.EventID + "_" + date,
			EventID:        cancellation.EventID,
			EventShortName: cancellation.EventShortName,
			Country:        cancellation.Country,
			TimeZone:       cancellation.TimeZone,
			Date:           date,
			Reason:         cancellation.Reason,
			FetchedAt:      cancellation.FetchedAt,
		}
	}
	return api.ListCancellations200JSONResponse{
		Cancellations:  cancellations,
		FetchedAt:      list.FetchedAt,
		ProviderStatus: api.ProviderStatus(list.ProviderStatus),
	}, nil
}
