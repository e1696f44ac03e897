package domain

import (
	"fmt"
	"testing"
	"time"

	"pgregory.net/rapid"

	"saturdayfive/server/internal/propertytest"
)

func TestParseAthleteIDDropsLeadingZeros(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		number, width := rapid.IntRange(0, 999_999_999).Draw(t, "number"), rapid.IntRange(1, 9).Draw(t, "width")

		athleteID, err := ParseAthleteID(fmt.Sprintf("A%0*d", width, number))

		if expected := fmt.Sprint("A", number); athleteID != expected {
			t.Fatalf("expected %s, got %q, %v", expected, athleteID, err)
		}
	})
}

func TestParseAthleteIDRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "A", "123", "a123", "A123\n", "A-1", "A1234567890", "P0308"} {
		if _, err := ParseAthleteID(text); GetCode(err) != CodeInvalidRequest {
			t.Errorf("%q: expected %s, got %v", text, CodeInvalidRequest, err)
		}
	}
}

func TestResultIDRoundTrips(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		expected := ResultKey{
			AthleteID: rapid.StringMatching(`A[1-9]\d{0,8}`).Draw(t, "athleteID"),
			RunDate:   time.Date(2004, time.October, rapid.IntRange(2, 20_000).Draw(t, "day"), 0, 0, 0, 0, time.UTC),
			EventID:   rapid.StringMatching(`[a-z0-9_-]+`).Draw(t, "eventID"),
		}

		if actual, err := ParseResultID(expected.String()); actual != expected {
			t.Fatalf("expected %v, got %v, %v", expected, actual, err)
		}
	})
}
