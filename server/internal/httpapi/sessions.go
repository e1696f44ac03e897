package httpapi

import (
	"context"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/account"
	"saturdayfive/server/internal/domain"
)

// LinkAthlete implements POST /auth/link.
func (s *Server) LinkAthlete(ctx context.Context, request api.LinkAthleteRequestObject) (api.LinkAthleteResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.Body.AthleteID)
	if err != nil {
		return nil, err
	}
	session, err := s.Accounts.Link(ctx, athleteID, getOrZero(request.Body.DeviceKey), getOrZero(request.Body.AllowUnverified))
	if err != nil {
		return nil, err
	}
	return api.LinkAthlete200JSONResponse(convertSession(session)), nil
}

// RedeemDeviceCode implements POST /auth/code.
func (s *Server) RedeemDeviceCode(ctx context.Context, request api.RedeemDeviceCodeRequestObject) (api.RedeemDeviceCodeResponseObject, error) {
	session, err := s.Accounts.RedeemCode(ctx, request.Body.Code, getOrZero(request.Body.DeviceKey), getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.RedeemDeviceCode200JSONResponse(convertSession(session)), nil
}

// CreateDeviceCode implements POST /me/device-codes.
func (s *Server) CreateDeviceCode(ctx context.Context, _ api.CreateDeviceCodeRequestObject) (api.CreateDeviceCodeResponseObject, error) {
	code, err := s.Accounts.CreateDeviceCode(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreateDeviceCode201JSONResponse{Code: code.Text, ExpiresAt: code.ExpiresAt}, nil
}

// GetAuthMethods implements POST /auth/methods.
func (s *Server) GetAuthMethods(context.Context, api.GetAuthMethodsRequestObject) (api.GetAuthMethodsResponseObject, error) {
	return api.GetAuthMethods200JSONResponse{IsEmailRecoveryAvailable: s.Accounts.IsEmailRecoveryAvailable()}, nil
}

func convertSession(session account.Session) api.Session {
	return api.Session{
		Token:     session.Token,
		UserID:    session.UserID.String(),
		Athlete:   convertAthlete(session.Athlete),
		DeviceKey: session.DeviceKey,
	}
}

// getOrZero reads an optional request field.
func getOrZero[T any](field *T) (value T) {
	if field != nil {
		value = *field
	}
	return value
}
