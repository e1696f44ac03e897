package standin

import (
	"time"

	"saturdayfive/server/internal/provider"
)

var cancellationReasonsBySlug = map[string]string{
	bushySlug:         "Course unsafe or blocked",
	"fulhampalace":    "Venue unavailable",
	"hackneymarshes":  "Weather",
	"crystalpalace":   "Venue unavailable",
	"winchester":      "Course unsafe or blocked",
	"york":            "Weather",
	"inverness":       "Weather",
	"acton-juniors":   "Shortage of volunteers",
	"malahide":        "Permission issue",
	"kuechenholz":     "Shortage of volunteers",
	"tokoinranta":     "Course unsafe or blocked",
	"lodz":            "Venue unavailable",
	"albertmelbourne": "Venue unavailable",
	"woolgoolga":      "Air quality",
	"otakiriver":      "Weather",
	"delta":           "AED unavailable",
	"jamaicapond":     "Weather",
}

// listCancellations returns the cancellations of the weekend that begins on saturday.
func listCancellations(events []provider.Event, saturday time.Time) []provider.Cancellation {
	var cancellations []provider.Cancellation
	for _, event := range events {
		if reason, isCancelled := cancellationReasonsBySlug[event.Slug]; isCancelled {
			date := getEventDate(event, saturday)
			cancellations = append(cancellations, provider.Cancellation{EventName: event.Name, Date: date, Reason: reason})
		}
	}
	return cancellations
}
