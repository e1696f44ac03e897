package standin

import (
	_ "embed"
	"hash/crc32"
	"strconv"
	"strings"

	"saturdayfive/server/internal/provider"
)

// Sample ids start above the real ones, so that loading a real catalogue file closes the sample events
// instead of renaming them.
const firstEventID = 9001

const (
	bushySlug       = "bushy"
	bushyJuniorSlug = "bushy-juniors"
)

//go:embed events.csv
var eventTable string

var sampleEvents = parseEventTable(eventTable)

// closedEvent appears in a history but not in the catalogue.
var closedEvent = provider.Event{Slug: "boisdeboulogne", ShortName: "Bois de Boulogne", Host: "www.parkrun.fr"}

func parseEventTable(table string) []provider.Event {
	var events []provider.Event
	for index, line := range strings.Split(strings.TrimSpace(table), "\n")[1:] {
		fields := strings.Split(line, "|")
		host := "www.parkrun." + fields[2]
		events = append(events, provider.Event{
			ID:        strconv.Itoa(firstEventID + index),
			Slug:      fields[0],
			Name:      buildLongName(fields[1]),
			ShortName: fields[1],
			Country:   provider.GetCountryName(host),
			Host:      host,
			Lat:       mustParseFloat(fields[3]),
			Lng:       mustParseFloat(fields[4]),
			Location:  fields[5],
			IsJunior:  strings.HasSuffix(fields[0], "-juniors"),
		})
	}
	return events
}

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}

// buildLongName turns "Acton juniors, London" into "Acton junior parkrun, London".
func buildLongName(shortName string) string {
	venue, _, _ := strings.Cut(shortName, ",")
	return strings.Replace(venue, " juniors", " junior", 1) + " parkrun" + shortName[len(venue):]
}

func findEvent(events []provider.Event, slug string) (provider.Event, bool) {
	for _, event := range events {
		if event.Slug == slug {
			return event, true
		}
	}
	return provider.Event{}, false
}

func mustFindSampleEvent(slug string) provider.Event {
	event, exists := findEvent(sampleEvents, slug)
	if !exists {
		panic("no sample event has the slug " + slug)
	}
	return event
}

func listSampleEvents(slugs string) []provider.Event {
	var events []provider.Event
	for slug := range strings.FieldsSeq(slugs) {
		events = append(events, mustFindSampleEvent(slug))
	}
	return events
}

func hashText(text string) int {
	return int(crc32.ChecksumIEEE([]byte(text)) >> 1)
}

// getLatestRunNumber returns how often event has been held, up to last Saturday.
func getLatestRunNumber(event provider.Event) int {
	if event.Slug == bushySlug {
		return 1094
	}
	return 320 + hashText(event.Slug)%560
}

func getFinisherCount(event provider.Event) int {
	switch {
	case event.Slug == bushySlug:
		return 1450
	case event.IsJunior:
		return 70 + hashText(event.Slug)%90
	default:
		return 140 + hashText(event.Slug)%420
	}
}
