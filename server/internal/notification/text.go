package notification

import (
	"fmt"
	"strings"

	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/store"
)

const dateLayout = "Monday 2 January"

func formatResultTitle(recipient store.ListResultRecipientsRow, result history.Result) string {
	name := strings.TrimSpace(recipient.FirstName + " " + recipient.LastNameInitial)
	if recipient.Nickname != nil {
		name = *recipient.Nickname
	}
	record := "New PB"
	if result.IsJunior {
		record = "New junior PB"
	}
	switch {
	case recipient.IsOwnResult && result.IsPB:
		return record + "!"
	case recipient.IsOwnResult:
		return "Your result is in"
	case result.IsPB:
		return record + " for " + name + "!"
	default:
		return name + "’s result is in"
	}
}

func formatResultBody(result history.Result) string {
	return fmt.Sprintf("%s at %s on %s.", formatFinishTime(result.TimeSeconds), result.EventShortName, result.RunDate.Format(dateLayout))
}

func formatFinishTime(seconds int) string {
	if seconds >= 3600 {
		return fmt.Sprintf("%d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
	}
	return fmt.Sprintf("%02d:%02d", seconds/60, seconds%60)
}

func formatCancellationTitle(cancelled cancellation.Cancellation) string {
	return cancelled.EventShortName + " is cancelled"
}

func formatCancellationBody(cancelled cancellation.Cancellation) string {
	body := "Your home event is off on " + cancelled.Date.Format(dateLayout) + "."
	if cancelled.Reason == "" {
		return body
	}
	return body + " Reason: " + cancelled.Reason
}
