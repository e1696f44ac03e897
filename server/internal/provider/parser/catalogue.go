package parser

import (
	"bytes"
	"cmp"
	"encoding/json"
	"math"
	"strconv"

	"saturdayfive/server/internal/provider"
)

const juniorSeriesID = 2

type catalogueFeed struct {
	Countries map[int]struct {
		URL string `json:"url"`
	} `json:"countries"`
	Events struct {
		Features []catalogueFeature `json:"features"`
	} `json:"events"`
}

type catalogueFeature struct {
	ID       int `json:"id"`
	Geometry struct {
		Coordinates []float64 `json:"coordinates"` // Longitude first.
	} `json:"geometry"`
	Properties struct {
		Slug        string `json:"eventname"`
		LongName    string `json:"EventLongName"`
		ShortName   string `json:"EventShortName"`
		Location    string `json:"EventLocation"`
		CountryCode int    `json:"countrycode"`
		SeriesID    int    `json:"seriesid"`
	} `json:"properties"`
}

// ParseCatalogue parses events.json. One invalid event fails the whole feed, since skipping it would close it.
func ParseCatalogue(content []byte) ([]provider.Event, error) {
	var feed catalogueFeed
	if err := json.Unmarshal(bytes.TrimPrefix(content, []byte(byteOrderMark)), &feed); err != nil {
		return nil, newError(provider.ErrUnrecognised, "catalogue is not the expected JSON: %v", err)
	}
	if len(feed.Events.Features) == 0 {
		return nil, newError(provider.ErrUnrecognised, "catalogue has no events")
	}
	events := make([]provider.Event, 0, len(feed.Events.Features))
	seenIDs, seenSlugs := map[string]bool{}, map[string]bool{}
	for _, feature := range feed.Events.Features {
		event, err := convertFeature(feature, feed.Countries[feature.Properties.CountryCode].URL)
		if err != nil {
			return nil, err
		}
		if seenIDs[event.ID] || seenSlugs[event.Slug] {
			return nil, newError(provider.ErrUnrecognised, "event %s repeats an id or the slug %q", event.ID, event.Slug)
		}
		seenIDs[event.ID], seenSlugs[event.Slug] = true, true
		events = append(events, event)
	}
	return events, nil
}

func convertFeature(feature catalogueFeature, host string) (provider.Event, error) {
	properties, coordinates := feature.Properties, feature.Geometry.Coordinates
	name := cleanText(properties.LongName)
	switch {
	case feature.ID <= 0 || name == "" || !slugPattern.MatchString(properties.Slug):
		return provider.Event{}, newError(provider.ErrUnrecognised, "event %d (%q) lacks a valid id, name or slug", feature.ID, properties.Slug)
	case len(coordinates) < 2 || math.Abs(coordinates[0]) > 180 || math.Abs(coordinates[1]) > 90:
		return provider.Event{}, newError(provider.ErrUnrecognised, "event %d has invalid coordinates %v", feature.ID, coordinates)
	}
	return provider.Event{
		ID:        strconv.Itoa(feature.ID),
		Slug:      properties.Slug,
		Name:      name,
		ShortName: cmp.Or(cleanText(properties.ShortName), name),
		Country:   provider.GetCountryName(host),
		Host:      host,
		Location:  cleanText(properties.Location),
		Lat:       coordinates[1],
		Lng:       coordinates[0],
		IsJunior:  properties.SeriesID == juniorSeriesID,
	}, nil
}
