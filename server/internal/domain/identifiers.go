package domain

import (
	"regexp"
	"strings"
	"time"
)

var athleteIDPattern = regexp.MustCompile(`^A\d{1,9}$`)

// ParseAthleteID returns the canonical form of text, without leading zeros: A000123 becomes A123.
func ParseAthleteID(text string) (string, error) {
	if !athleteIDPattern.MatchString(text) {
		return "", Errorf(CodeInvalidRequest, "athlete id must be the letter A followed by 1 to 9 digits")
	}
	lastIndex := len(text) - 1
	return "A" + strings.TrimLeft(text[1:lastIndex], "0") + text[lastIndex:], nil
}

// ResultKey identifies a result in both fetched and imported histories.
type ResultKey struct {
	AthleteID string
	RunDate   time.Time
	EventID   string
}

// String returns the id that the API uses, such as A123_2024-01-06_1.
func (key ResultKey) String() string {
	return key.AthleteID + "_" + key.RunDate.Format(time.DateOnly) + "_" + key.EventID
}

// ParseResultID is the inverse of ResultKey.String.
func ParseResultID(text string) (ResultKey, error) {
	athleteID, remainder, _ := strings.Cut(text, "_")
	dateText, eventID, _ := strings.Cut(remainder, "_")
	runDate, err := time.Parse(time.DateOnly, dateText)
	if err != nil {
		return ResultKey{}, Errorf(CodeNotFound, "resultId does not identify a result")
	}
	return ResultKey{AthleteID: athleteID, RunDate: runDate, EventID: eventID}, nil
}
