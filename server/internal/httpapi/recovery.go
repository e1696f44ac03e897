package httpapi

import (
	"context"

	"saturdayfive/server/api"
)

// SetRecoveryEmail implements PUT /me/recovery-email.
func (s *Server) SetRecoveryEmail(ctx context.Context, request api.SetRecoveryEmailRequestObject) (api.SetRecoveryEmailResponseObject, error) {
	return api.SetRecoveryEmail202Response{}, s.Accounts.SendVerificationCode(ctx, getUserID(ctx), request.Body.Email, getClientAddress(ctx))
}

// VerifyRecoveryEmail implements POST /me/recovery-email/verification.
func (s *Server) VerifyRecoveryEmail(ctx context.Context, request api.VerifyRecoveryEmailRequestObject) (api.VerifyRecoveryEmailResponseObject, error) {
	profile, err := s.Accounts.VerifyRecoveryEmail(ctx, getUserID(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyRecoveryEmail200JSONResponse(convertProfile(profile)), nil
}

// DeleteRecoveryEmail implements DELETE /me/recovery-email.
func (s *Server) DeleteRecoveryEmail(ctx context.Context, _ api.DeleteRecoveryEmailRequestObject) (api.DeleteRecoveryEmailResponseObject, error) {
	return api.DeleteRecoveryEmail204Response{}, s.Accounts.DeleteRecoveryEmail(ctx, getUserID(ctx))
}

// RequestRecoveryCode implements POST /auth/recovery.
func (s *Server) RequestRecoveryCode(ctx context.Context, request api.RequestRecoveryCodeRequestObject) (api.RequestRecoveryCodeResponseObject, error) {
	return api.RequestRecoveryCode202Response{}, s.Accounts.RequestRecoveryCode(ctx, request.Body.Email, getClientAddress(ctx))
}
