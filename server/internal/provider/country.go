package provider

import (
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// GetCountryName returns the English name of the country whose top-level domain ends host, or "".
// The website publishes no country names, and has one host per country.
func GetCountryName(host string) string {
	topLevelDomain := host[strings.LastIndex(host, ".")+1:]
	if len(topLevelDomain) != len("uk") {
		return ""
	}
	region, err := language.ParseRegion(topLevelDomain)
	if err != nil {
		return ""
	}
	return display.English.Regions().Name(region.Canonicalize())
}
