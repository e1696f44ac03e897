package main

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"golang.org/x/text/unicode/norm"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
)

type personalBest struct {
	RunDate     string
	TimeSeconds int
}

type historyFacts struct {
	FirstName, LastNameInitial string
	ResultCount                int
	TotalTimeSeconds           int
	PersonalBest               *personalBest
	NewestRunDate              *string
	AlphabetLetters            string
	BingoSecondCount           int
}

type summaryFacts struct {
	FirstName, LastNameInitial string
	VolunteerCreditCount       int
}

// checkAthletePage links the athlete of the page called name, such as athletes/A1_all_uk.html.
func (c *corpus) checkAthletePage(t *testing.T, name string, expected json.RawMessage) {
	corpusID, _, _ := strings.Cut(filepath.Base(name), "_")
	// The counterpart is nil when the corpus holds only one of the two pages.
	counterpart, _ := os.ReadFile(filepath.Join(c.directory, strings.NewReplacer("_all_", "_summary_", "_summary_", "_all_").Replace(name)))
	if strings.Contains(name, "_all_") {
		athlete := c.signIn(t, c.publishAthlete(corpusID, c.readFile(t, name), counterpart))
		results := readAPI[api.ResultHistory](t, c, "/athletes/"+athlete.ID+"/results").Results
		assertMatchesJSON(t, expected, computeHistoryFacts(athlete, results))
		return
	}
	athleteID := c.signIn(t, c.publishAthlete(corpusID, counterpart, c.readFile(t, name))).ID
	athlete := readAPI[api.Athlete](t, c, "/athletes/"+athleteID)
	assertMatchesJSON(t, expected, summaryFacts{athlete.FirstName, athlete.LastNameInitial, athlete.VolunteerCount})
	if counterpart == nil {
		problem := callAPI[api.Problem](t, c, http.MethodGet, "/athletes/"+athleteID+"/results", "", http.StatusServiceUnavailable)
		syncfixture.AssertEqual(t, api.ProblemCodeProviderUnavailable, problem.Code)
	}
}

func computeHistoryFacts(athlete api.Athlete, results []api.Result) historyFacts {
	facts := historyFacts{FirstName: athlete.FirstName, LastNameInitial: athlete.LastNameInitial, ResultCount: len(results)}
	letters, seconds := map[byte]bool{}, map[int]bool{}
	for _, result := range results {
		facts.TotalTimeSeconds += result.TimeSeconds
		if facts.NewestRunDate == nil {
			facts.NewestRunDate = &result.RunDate
		}
		if result.IsPB && !result.IsJunior {
			facts.PersonalBest = &personalBest{result.RunDate, result.TimeSeconds}
		}
		letters[strings.ToUpper(norm.NFD.String(strings.TrimPrefix(result.EventShortName, "The ")))[0]] = true
		seconds[result.TimeSeconds%60] = true
	}
	facts.AlphabetLetters, facts.BingoSecondCount = string(slices.Sorted(maps.Keys(letters))), len(seconds)
	return facts
}
