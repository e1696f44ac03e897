package httpapi

import (
	"context"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/account"
	"saturdayfive/server/internal/domain"
)

// ListFollows implements GET /follows.
func (s *Server) ListFollows(ctx context.Context, _ api.ListFollowsRequestObject) (api.ListFollowsResponseObject, error) {
	follows, err := s.Accounts.ListFollows(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	list := api.FollowList{Follows: make([]api.Follow, len(follows))}
	for index, follow := range follows {
		list.Follows[index] = convertFollow(follow)
	}
	return conditionalResponse{request: getRequest(ctx), content: list}, nil
}

// CreateFollow implements POST /follows.
func (s *Server) CreateFollow(ctx context.Context, request api.CreateFollowRequestObject) (api.CreateFollowResponseObject, error) {
	body := request.Body
	athleteID, err := domain.ParseAthleteID(body.AthleteID)
	if err != nil {
		return nil, err
	}
	fields := account.FollowFields{Nickname: getOrZero(body.Nickname), IsFamily: getOrZero(body.IsFamily)}
	follow, err := s.Accounts.CreateFollow(ctx, getUserID(ctx), athleteID, fields, getOrZero(body.AllowUnverified))
	if err != nil {
		return nil, err
	}
	return api.CreateFollow201JSONResponse(convertFollow(follow)), nil
}

// UpdateFollow implements PUT /follows/{id}.
func (s *Server) UpdateFollow(ctx context.Context, request api.UpdateFollowRequestObject) (api.UpdateFollowResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	fields := account.FollowFields{Nickname: getOrZero(request.Body.Nickname), IsFamily: request.Body.IsFamily}
	follow, err := s.Accounts.UpdateFollow(ctx, getUserID(ctx), athleteID, fields)
	if err != nil {
		return nil, err
	}
	return api.UpdateFollow200JSONResponse(convertFollow(follow)), nil
}

// DeleteFollow implements DELETE /follows/{id}.
func (s *Server) DeleteFollow(ctx context.Context, request api.DeleteFollowRequestObject) (api.DeleteFollowResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeleteFollow204Response{}, s.Accounts.DeleteFollow(ctx, getUserID(ctx), athleteID)
}

func convertFollow(follow account.Follow) api.Follow {
	athlete := follow.AccountAthlete
	converted := api.Follow{
		AthleteID:      athlete.AthleteID,
		Nickname:       follow.Nickname,
		IsFamily:       follow.IsFamily,
		AddedAt:        follow.AddedAt,
		Athlete:        convertAthlete(athlete),
		RunCount:       athlete.RunCount,
		JuniorRunCount: athlete.JuniorRunCount,
	}
	if follow.LatestResult != nil {
		converted.LatestResult = new(convertResult(athlete.AthleteID, *follow.LatestResult))
	}
	return converted
}
