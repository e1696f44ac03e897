package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/store"
)

const maxFollowCount = 100

// Follow is a followed athlete with its latest result, as the account sees them.
type Follow = store.ListFollowsRow

// FollowFields are the parts of a follow that the user edits.
type FollowFields struct {
	Nickname string
	IsFamily bool
}

// ListFollows returns the follows, oldest first, and refreshes the stale athletes in the background.
func (s *Service) ListFollows(ctx context.Context, userID uuid.UUID) ([]Follow, error) {
	follows, err := store.New(s.Pool).ListFollows(ctx, store.ListFollowsParams{UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list follows: %w", err)
	}
	for _, follow := range follows {
		s.History.RefreshIfStale(follow.AccountAthlete)
	}
	return follows, nil
}

// CreateFollow fetches athleteID from the provider when it is not stored yet.
func (s *Service) CreateFollow(ctx context.Context, userID uuid.UUID, athleteID string, fields FollowFields, allowUnverified bool) (Follow, error) {
	// The first check saves a provider request. Only the second, under the account's lock, is binding.
	profile, err := s.GetProfile(ctx, userID)
	if err != nil {
		return Follow{}, err
	}
	if err := checkFollowAllowed(ctx, s.Pool, profile, athleteID); err != nil {
		return Follow{}, err
	}
	if err := s.History.EnsureAthlete(ctx, userID, athleteID, allowUnverified); err != nil {
		return Follow{}, err
	}
	return s.changeFollow(ctx, userID, athleteID, func(tx pgx.Tx, profile store.UserProfile) error {
		if err := checkFollowAllowed(ctx, tx, profile, athleteID); err != nil {
			return err
		}
		return store.New(tx).InsertFollow(ctx, store.InsertFollowParams{
			UserID: userID, AthleteID: athleteID, Nickname: normaliseNickname(fields.Nickname), IsFamily: fields.IsFamily, AddedAt: s.Now(),
		})
	})
}

// UpdateFollow replaces the fields of an existing follow.
func (s *Service) UpdateFollow(ctx context.Context, userID uuid.UUID, athleteID string, fields FollowFields) (Follow, error) {
	return s.changeFollow(ctx, userID, athleteID, func(tx pgx.Tx, _ store.UserProfile) error {
		return store.New(tx).UpdateFollow(ctx, store.UpdateFollowParams{
			UserID: userID, AthleteID: athleteID, Nickname: normaliseNickname(fields.Nickname), IsFamily: fields.IsFamily,
		})
	})
}

// DeleteFollow succeeds when the follow does not exist, so that a repeated request is harmless.
func (s *Service) DeleteFollow(ctx context.Context, userID uuid.UUID, athleteID string) error {
	return s.changeAccount(ctx, userID, live.TopicFollows, func(tx pgx.Tx, _ store.UserProfile) error {
		return store.New(tx).DeleteFollow(ctx, store.DeleteFollowParams{UserID: userID, AthleteID: athleteID})
	})
}

// changeFollow returns the follow of athleteID as change leaves it.
func (s *Service) changeFollow(ctx context.Context, userID uuid.UUID, athleteID string, change func(pgx.Tx, store.UserProfile) error) (Follow, error) {
	var follow Follow
	err := s.changeAccount(ctx, userID, live.TopicFollows, func(tx pgx.Tx, profile store.UserProfile) error {
		if err := change(tx, profile); err != nil {
			return err
		}
		follows, err := store.New(tx).ListFollows(ctx, store.ListFollowsParams{UserID: userID, AthleteID: &athleteID})
		if err != nil {
			return err
		}
		if len(follows) == 0 {
			return domain.Errorf(domain.CodeNotFound, "the account does not follow %s", athleteID)
		}
		follow = follows[0]
		return nil
	})
	return follow, err
}

func checkFollowAllowed(ctx context.Context, db store.DBTX, profile store.UserProfile, athleteID string) error {
	counts, err := store.New(db).CountFollows(ctx, store.CountFollowsParams{UserID: profile.UserID, AthleteID: athleteID})
	switch {
	case err != nil:
		return fmt.Errorf("count follows: %w", err)
	case athleteID == profile.LinkedAthleteID:
		return domain.Errorf(domain.CodeSelfFollow, "%s is the linked athlete", athleteID)
	case counts.IsFollowing:
		return domain.Errorf(domain.CodeAlreadyFollowing, "the account already follows %s", athleteID)
	case counts.FollowCount >= maxFollowCount:
		return domain.Errorf(domain.CodeFollowLimitReached, "an account can follow at most %d athletes", maxFollowCount)
	default:
		return nil
	}
}

// normaliseNickname collapses white space, line breaks included. A blank nickname is none.
func normaliseNickname(text string) *string {
	nickname := strings.Join(strings.Fields(text), " ")
	if nickname == "" {
		return nil
	}
	return &nickname
}
