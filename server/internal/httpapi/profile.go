package httpapi

import (
	"context"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/account"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/store"
)

// GetProfile implements GET /profile.
func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := s.Accounts.GetProfile(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(convertProfile(profile)), nil
}

// UpdateProfile implements PUT /profile.
func (s *Server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	body := request.Body
	update := account.ProfileUpdate{
		AllowUnverified:     getOrZero(body.AllowUnverified),
		HomeEventID:         body.HomeEventID,
		NotifyResults:       body.NotifyResults,
		NotifyCancellations: body.NotifyCancellations,
		PushToken:           body.PushToken,
	}
	if body.LinkedAthleteID != nil {
		athleteID, err := domain.ParseAthleteID(*body.LinkedAthleteID)
		if err != nil {
			return nil, err
		}
		update.LinkedAthleteID = &athleteID
	}
	profile, err := s.Accounts.UpdateProfile(ctx, getUserID(ctx), update)
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(convertProfile(profile)), nil
}

// DeleteAccount implements DELETE /me.
func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

func convertProfile(profile store.UserProfile) api.Profile {
	return api.Profile{
		UserID:              profile.UserID.String(),
		LinkedAthleteID:     profile.LinkedAthleteID,
		HomeEventID:         profile.HomeEventID,
		NotifyResults:       profile.NotifyResults,
		NotifyCancellations: profile.NotifyCancellations,
		PushToken:           profile.PushToken,
		RecoveryEmail:       profile.RecoveryEmail,
		CreatedAt:           profile.CreatedAt,
	}
}
