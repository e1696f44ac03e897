package catalogue_test

import (
	"testing"

	"saturdayfive/server/internal/provider"
)

func TestRegionGivesTimeZoneCountryAndUsualStartTime(t *testing.T) {
	f := newFixture(t)
	const uk = "United Kingdom"
	regions := []struct {
		event    provider.Event
		expected string
	}{
		{provider.Event{Country: uk, Lat: 51.41, Lng: -0.34}, "Europe/London, United Kingdom, 09:00"},
		{provider.Event{Country: uk, Lat: 55.75, Lng: -1.99}, "Europe/London, United Kingdom, 09:00"}, // Berwick
		{provider.Event{Country: uk, Lat: 55.05, Lng: -3.59}, "Europe/London, United Kingdom, 09:30"}, // Dumfries
		{provider.Event{Country: uk, Lat: 54.59, Lng: -5.91}, "Europe/London, United Kingdom, 09:30"}, // Belfast
		{provider.Event{Country: uk, Lat: 51.41, Lng: -0.34, IsJunior: true}, "Europe/London, United Kingdom, 09:00"},
		{provider.Event{Country: uk, Lat: 49.19, Lng: -2.2}, "Europe/Jersey, Jersey"},
		{provider.Event{Country: "Ireland", Lat: 53.28, Lng: -6.27}, "Europe/Dublin, Ireland, 09:30"},
		{provider.Event{Country: "Ireland", Lat: 53.28, Lng: -6.27, IsJunior: true}, "Europe/Dublin, Ireland"},
		{provider.Event{Country: "Australia", Lat: -27.48, Lng: 153.02}, "Australia/Brisbane, Australia, 07:00"},
		{provider.Event{Country: "Australia", Lat: -33.91, Lng: 151.19}, "Australia/Sydney, Australia, 08:00"},
		{provider.Event{Country: "New Zealand", Lat: -38.67, Lng: 178.02}, "Pacific/Auckland, New Zealand, 08:00"},
		{provider.Event{Country: "South Africa", Lat: -22.57, Lng: 17.08}, "Africa/Windhoek, Namibia"},
		{provider.Event{Country: "Canada", Lat: 49.17, Lng: -123.16}, "America/Vancouver, Canada, 09:00"},
		{provider.Event{Country: "Japan", Lat: 35.61, Lng: 139.63}, "Asia/Tokyo, Japan"},
	}
	events := newEvents(len(regions))
	var expected []string
	for index, region := range regions {
		region.event.ID, region.event.Slug = events[index].ID, events[index].Slug
		events[index] = region.event
		expected = append(expected, region.expected)
	}
	f.importEvents(events...)
	f.AssertRows("SELECT concat_ws(', ', time_zone, country, start_time) FROM events ORDER BY id::integer", expected...)
}
