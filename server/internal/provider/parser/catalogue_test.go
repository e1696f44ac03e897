package parser_test

import (
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/parser"
)

const catalogueFeed = `{"countries": {"0": {"url": null}, "74": {"url": "www.example.pl"}}, "events": {"features": [
	{"id": 7, "geometry": {"coordinates": [19.44, 51.75]}, "properties": {"eventname": "lodz", "EventLongName": "parkrun Łódź",
		"EventShortName": "Łódź", "countrycode": 74, "seriesid": 1, "EventLocation": " Park "}},
	{"id": 8, "geometry": {"coordinates": [15.1, 51.6]}, "properties": {"eventname": "zary-juniors", "EventLongName": "Żary junior parkrun",
		"EventShortName": "Żary juniors", "countrycode": 999, "seriesid": 2, "EventLocation": null}}]}}`

func TestParseCatalogueReadsEveryField(t *testing.T) {
	actual, err := parser.ParseCatalogue([]byte("\uFEFF" + catalogueFeed))
	syncfixture.RequireNoError(t, err)
	syncfixture.AssertEqual(t, []provider.Event{
		{ID: "7", Slug: "lodz", Name: "parkrun Łódź", ShortName: "Łódź", Country: "Poland", Host: "www.example.pl", Location: "Park", Lat: 51.75, Lng: 19.44},
		{ID: "8", Slug: "zary-juniors", Name: "Żary junior parkrun", ShortName: "Żary juniors", Lat: 51.6, Lng: 15.1, IsJunior: true},
	}, actual)
}

func TestParseCatalogueRejectsADamagedFeed(t *testing.T) {
	for name, edit := range map[string][2]string{
		"truncated":         {"]}}", ""},
		"no events":         {"features", "other"},
		"repeated id":       {`"id": 8`, `"id": 7`},
		"repeated slug":     {"zary-juniors", "lodz"},
		"slug with a slash": {"zary-juniors", "../admin"},
		"no coordinates":    {"[15.1, 51.6]", "[]"},
		"latitude above 90": {"51.6", "151.6"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parser.ParseCatalogue(replaceText(t, catalogueFeed, edit[0], edit[1]))
			assertErrorIs(t, err, provider.ErrUnrecognised)
		})
	}
}
