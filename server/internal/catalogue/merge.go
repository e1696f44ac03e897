package catalogue

import (
	"context"

	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/store"
)

// mergeSupersededEvents merges each event that is known only from a history into the event that now owns
// its slug. That changes the ids of results, so the apps that show them are told.
func mergeSupersededEvents(ctx context.Context, tx store.DBTX) error {
	queries := store.New(tx)
	merges, err := queries.ListSupersededEvents(ctx)
	if err != nil || len(merges) == 0 {
		return err
	}
	sourceIDs := make([]string, len(merges))
	for index, merge := range merges {
		sourceIDs[index] = merge.SourceID
	}
	athleteIDs, err := queries.ListAthletesAtEvents(ctx, sourceIDs)
	if err != nil {
		return err
	}
	for _, merge := range merges {
		if err := queries.MergeEvent(ctx, store.MergeEventParams(merge)); err != nil {
			return err
		}
	}
	for _, athleteID := range athleteIDs {
		message := live.Message{Topic: live.TopicAthlete, AthleteID: athleteID}
		if err := live.Publish(ctx, tx, live.ToAthleteAudience(athleteID), message); err != nil {
			return err
		}
	}
	return nil
}
