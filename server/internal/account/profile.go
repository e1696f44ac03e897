package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/nullable"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/store"
)

// ProfileUpdate leaves a nil or unspecified field unchanged. A null field is cleared.
type ProfileUpdate struct {
	LinkedAthleteID     *string
	AllowUnverified     bool
	HomeEventID         nullable.Nullable[string]
	NotifyResults       *bool
	NotifyCancellations *bool
	PushToken           nullable.Nullable[string]
}

// GetProfile returns the profile of userID.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (store.UserProfile, error) {
	profile, err := store.New(s.Pool).GetProfile(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return store.UserProfile{}, domain.ErrAccountDeleted
	}
	return profile, err
}

// UpdateProfile applies all of update or none of it. A follow of a newly linked athlete is dropped.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (store.UserProfile, error) {
	current, err := s.GetProfile(ctx, userID)
	if err != nil {
		return store.UserProfile{}, err
	}
	if athleteID := update.LinkedAthleteID; athleteID != nil && *athleteID != current.LinkedAthleteID {
		if err := s.History.EnsureAthlete(ctx, userID, *athleteID, update.AllowUnverified); err != nil {
			return store.UserProfile{}, err
		}
	}
	var updated store.UserProfile
	err = s.changeAccount(ctx, userID, live.TopicProfile, func(tx pgx.Tx, previous store.UserProfile) error {
		updated = update.applyTo(previous)
		if err := saveProfile(ctx, tx, updated); err != nil {
			return err
		}
		if updated.LinkedAthleteID != previous.LinkedAthleteID {
			return handleAthleteChange(ctx, tx, previous.LinkedAthleteID, updated)
		}
		if update.HomeEventID.IsSpecified() {
			return live.Publish(ctx, tx, live.ToAccount(userID), live.Message{Topic: live.TopicAthlete, AthleteID: updated.LinkedAthleteID})
		}
		return nil
	})
	return updated, err
}

// DeleteAccount removes every row and file of userID. The files go before the commit, so that after a
// failure the account still exists and the request can be repeated.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).DeleteProfile(ctx, userID); err != nil {
			return err
		}
		if err := live.DisconnectAccount(ctx, tx, userID); err != nil {
			return err
		}
		return s.Uploads.RemoveAccountFiles(userID)
	})
}

func (update ProfileUpdate) applyTo(profile store.UserProfile) store.UserProfile {
	assignIfPresent(&profile.LinkedAthleteID, update.LinkedAthleteID)
	assignIfPresent(&profile.NotifyResults, update.NotifyResults)
	assignIfPresent(&profile.NotifyCancellations, update.NotifyCancellations)
	assignIfSpecified(&profile.HomeEventID, update.HomeEventID)
	assignIfSpecified(&profile.PushToken, update.PushToken)
	return profile
}

func assignIfPresent[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

func assignIfSpecified[T any](field **T, value nullable.Nullable[T]) {
	if value.IsNull() {
		*field = nil
	} else if value.IsSpecified() {
		*field = new(value.MustGet())
	}
}

func saveProfile(ctx context.Context, tx pgx.Tx, profile store.UserProfile) error {
	err := store.New(tx).UpdateProfile(ctx, store.UpdateProfileParams{
		UserID:              profile.UserID,
		LinkedAthleteID:     profile.LinkedAthleteID,
		HomeEventID:         profile.HomeEventID,
		NotifyResults:       profile.NotifyResults,
		NotifyCancellations: profile.NotifyCancellations,
		PushToken:           profile.PushToken,
	})
	if store.GetErrorCode(err) == pgerrcode.ForeignKeyViolation {
		return domain.Errorf(domain.CodeInvalidRequest, "homeEventId does not identify an event")
	}
	return err
}

// handleAthleteChange names both athletes in live messages, since the home event choice moves between them.
func handleAthleteChange(ctx context.Context, tx pgx.Tx, previousAthleteID string, profile store.UserProfile) error {
	err := store.New(tx).DeleteFollow(ctx, store.DeleteFollowParams{UserID: profile.UserID, AthleteID: profile.LinkedAthleteID})
	if err != nil {
		return err
	}
	for _, message := range []live.Message{
		{Topic: live.TopicFollows},
		{Topic: live.TopicAthlete, AthleteID: previousAthleteID},
		{Topic: live.TopicAthlete, AthleteID: profile.LinkedAthleteID},
	} {
		if err := live.Publish(ctx, tx, live.ToAccount(profile.UserID), message); err != nil {
			return err
		}
	}
	return nil
}
