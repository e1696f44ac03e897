package provider

import "testing"

func TestGetCountryName(t *testing.T) {
	for host, expected := range map[string]string{
		"www.example.org.uk": "United Kingdom",
		"www.example.com.de": "Germany",
		"www.example.us":     "United States",
		"www.example.fr":     "France",
		"www.example.com":    "",
		"127.0.0.10":         "",
		"":                   "",
	} {
		if actual := GetCountryName(host); actual != expected {
			t.Errorf("GetCountryName(%q) = %q, expected %q", host, actual, expected)
		}
	}
}
