package notification

import (
	"context"
	"slices"

	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/store"
)

// maxResultAge excludes the backlog of an athlete who went unsynced for weeks.
const maxResultAge = 14 * day

// NotifyResults notifies the accounts that link or follow an athlete of that athlete's new results.
// db is the transaction that stored them.
func (s *Service) NotifyResults(ctx context.Context, db store.DBTX, results []store.Result) error {
	recent := slices.DeleteFunc(slices.Clone(results), func(result store.Result) bool {
		return s.now().Sub(result.RunDate) > maxResultAge
	})
	if len(recent) == 0 {
		return nil
	}
	recipients, err := store.New(db).ListResultRecipients(ctx, recent[0].AthleteID)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		if err := s.notifyRecipient(ctx, db, recipient, recent); err != nil {
			return err
		}
	}
	return nil
}

// notifyRecipient reads the history as the recipient sees it, because its walk and jog marks affect the PB.
func (s *Service) notifyRecipient(ctx context.Context, db store.DBTX, recipient store.ListResultRecipientsRow, added []store.Result) error {
	athleteID := added[0].AthleteID
	results, err := history.ListResults(ctx, db, recipient.UserID, athleteID)
	if err != nil {
		return err
	}
	var insertedCount int64
	for _, result := range results {
		isAdded := slices.ContainsFunc(added, func(row store.Result) bool {
			return row.EventID == result.EventID && row.RunDate.Equal(result.RunDate)
		})
		if !isAdded {
			continue
		}
		rowCount, err := store.New(db).InsertResultNotification(ctx, store.InsertResultNotificationParams{
			UserID:    recipient.UserID,
			AthleteID: athleteID,
			EventID:   result.EventID,
			EventDate: result.RunDate,
			Title:     formatResultTitle(recipient, result),
			Body:      formatResultBody(result),
			CreatedAt: s.now(),
		})
		if err != nil {
			return err
		}
		insertedCount += rowCount
	}
	if insertedCount == 0 {
		return nil
	}
	return publishNotifications(ctx, db, recipient.UserID)
}
