package httpapi

import (
	"context"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/history"
)

// GetAthlete implements GET /athletes/{id}.
func (s *Server) GetAthlete(ctx context.Context, request api.GetAthleteRequestObject) (api.GetAthleteResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	athlete, err := s.History.GetAthlete(ctx, getUserID(ctx), athleteID)
	if err != nil {
		return nil, err
	}
	return api.GetAthlete200JSONResponse(convertAthlete(athlete)), nil
}

// ListResults implements GET /athletes/{id}/results.
func (s *Server) ListResults(ctx context.Context, request api.ListResultsRequestObject) (api.ListResultsResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	stored, err := s.History.GetHistory(ctx, getUserID(ctx), athleteID)
	if err != nil {
		return nil, err
	}
	content := api.ResultHistory{
		Results:        make([]api.Result, len(stored.Results)),
		LastSyncedAt:   stored.LastSyncedAt,
		ProviderStatus: api.ProviderStatus(stored.ProviderStatus),
	}
	for index, result := range stored.Results {
		content.Results[index] = convertResult(athleteID, result)
	}
	return conditionalResponse{request: getRequest(ctx), content: content}, nil
}

// SetActivityType implements PUT /athletes/{id}/results/{resultId}/activity-type.
func (s *Server) SetActivityType(ctx context.Context, request api.SetActivityTypeRequestObject) (api.SetActivityTypeResponseObject, error) {
	athleteID, err := domain.ParseAthleteID(request.ID)
	if err != nil {
		return nil, err
	}
	return api.SetActivityType204Response{},
		s.History.SetActivityType(ctx, getUserID(ctx), athleteID, request.ResultID, string(request.Body.ActivityType))
}

// ListMilestones implements GET /milestones.
func (s *Server) ListMilestones(ctx context.Context, _ api.ListMilestonesRequestObject) (api.ListMilestonesResponseObject, error) {
	definitions, err := s.History.ListMilestones(ctx)
	if err != nil {
		return nil, err
	}
	milestones := make([]api.MilestoneDef, len(definitions))
	for index, definition := range definitions {
		milestones[index] = api.MilestoneDef{Category: api.MilestoneCategory(definition.Category), Threshold: definition.Threshold}
	}
	return api.ListMilestones200JSONResponse{Milestones: milestones}, nil
}

func convertAthlete(athlete history.Athlete) api.Athlete {
	volunteerDates := make([]string, len(athlete.VolunteerDates))
	for index, date := range athlete.VolunteerDates {
		volunteerDates[index] = date.Format(time.DateOnly)
	}
	return api.Athlete{
		ID:              athlete.AthleteID,
		FirstName:       athlete.FirstName,
		LastNameInitial: athlete.LastNameInitial,
		IsJunior:        athlete.IsJunior,
		HomeEventID:     athlete.HomeEventID,
		ClubName:        athlete.ClubName,
		LastSyncedAt:    athlete.LastSyncedAt,
		VolunteerCount:  athlete.VolunteerCount,
		VolunteerDates:  volunteerDates,
	}
}

func convertResult(athleteID string, result history.Result) api.Result {
	return api.Result{
		ID:             domain.ResultKey{AthleteID: athleteID, RunDate: result.RunDate, EventID: result.EventID}.String(),
		AthleteID:      athleteID,
		EventID:        result.EventID,
		EventShortName: result.EventShortName,
		IsJunior:       result.IsJunior,
		RunDate:        result.RunDate.Format(time.DateOnly),
		RunNumber:      result.RunNumber,
		TimeSeconds:    result.TimeSeconds,
		Position:       result.Position,
		GenderPosition: result.GenderPosition,
		AgeGrade:       result.AgeGrade,
		AgeCategory:    result.AgeCategory,
		IsPB:           result.IsPB,
		ActivityType:   api.ActivityType(result.ActivityType),
	}
}
