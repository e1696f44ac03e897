package catalogue

import (
	"cmp"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const unitedKingdomTimeZone = "Europe/London"

// These territories have no website of their own, so the catalogue lists them under another country.
var territoriesByTimeZone = map[string]string{
	"Africa/Mbabane":     "Eswatini",
	"Africa/Windhoek":    "Namibia",
	"America/Cayman":     "Cayman Islands",
	"Atlantic/St_Helena": "St Helena",
	"Atlantic/Stanley":   "Falkland Islands",
	"Europe/Gibraltar":   "Gibraltar",
	"Europe/Guernsey":    "Guernsey",
	"Europe/Isle_of_Man": "Isle of Man",
	"Europe/Jersey":      "Jersey",
}

// Regions whose 5k events have no commonly reported start time are absent.
var startTimesByTimeZone = map[string]string{
	"Africa/Johannesburg":   "08:00",
	"Australia/Adelaide":    "08:00",
	"Australia/Brisbane":    "07:00",
	"Australia/Broken_Hill": "08:00",
	"Australia/Darwin":      "07:00",
	"Australia/Hobart":      "09:00",
	"Australia/Lindeman":    "07:00",
	"Australia/Melbourne":   "08:00",
	"Australia/Perth":       "08:00",
	"Australia/Sydney":      "08:00",
	"Europe/Berlin":         "09:00",
	"Europe/Dublin":         "09:30",
	"Europe/Oslo":           "09:30",
	"Europe/Stockholm":      "09:30",
	"Pacific/Auckland":      "08:00",
	unitedKingdomTimeZone:   "09:00",
}

// The ring follows the Scottish border from the Solway Firth to the North Sea; the rest of it is at sea
// or in Ireland.
var scotlandAndNorthernIreland = orb.Ring{
	{-9, 53.9}, {-5.2, 53.9}, {-5.2, 54.5}, {-4, 54.6}, {-3.4, 54.94}, {-3.05, 54.98}, {-2.83, 55.14},
	{-2.63, 55.25}, {-2.17, 55.46}, {-2.33, 55.64}, {-2.03, 55.81}, {0, 55.81}, {0, 61}, {-9, 61}, {-9, 53.9},
}

func getTerritory(row eventRow) string {
	if row.TimeZone == nil {
		return row.Country
	}
	return cmp.Or(territoriesByTimeZone[*row.TimeZone], row.Country)
}

// getUsualStartTime returns the local start time of most events in the region of row as HH:MM, or nil.
func getUsualStartTime(row eventRow) *string {
	if row.TimeZone == nil {
		return nil
	}
	isInUnitedKingdom := *row.TimeZone == unitedKingdomTimeZone
	switch {
	case row.IsJunior && isInUnitedKingdom:
		return new("09:00")
	case row.IsJunior:
		return nil
	case isInUnitedKingdom && planar.RingContains(scotlandAndNorthernIreland, orb.Point{*row.Lng, *row.Lat}):
		return new("09:30")
	case row.Country == "Canada":
		return new("09:00")
	}
	if startTime, isKnown := startTimesByTimeZone[*row.TimeZone]; isKnown {
		return &startTime
	}
	return nil
}
