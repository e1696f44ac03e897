package httpapi

import (
	"context"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

// ListNotifications returns the account's recent notifications, newest first.
func (s *Server) ListNotifications(ctx context.Context, _ api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	rows, err := s.Notifications.List(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	notifications := make([]api.Notification, len(rows))
	for index, row := range rows {
		notifications[index] = convertNotification(row)
	}
	return api.ListNotifications200JSONResponse{Notifications: notifications}, nil
}

func convertNotification(row store.Notification) api.Notification {
	notification := api.Notification{
		ID:        row.ID.String(),
		Kind:      api.NotificationKind(row.Kind),
		Title:     row.Title,
		Body:      row.Body,
		AthleteID: row.AthleteID,
		EventID:   &row.EventID,
		CreatedAt: row.CreatedAt,
	}
	if row.AthleteID != nil {
		notification.ResultID = new(domain.ResultKey{AthleteID: *row.AthleteID, RunDate: row.EventDate, EventID: row.EventID}.String())
	}
	return notification
}
