package parser_test

import (
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/provider/parser"
	"saturdayfive/server/internal/provider/providertest"
)

func TestNameIsReducedToFirstNameAndInitial(t *testing.T) {
	for name, expected := range map[string][2]string{
		"Jo SMITH":          {"Jo", "S"},
		"Sam Lee O'SAMPLE":  {"Sam Lee", "O"},
		"Robin VAN TEST":    {"Robin", "V"},
		"Pat   ONE-TWO":     {"Pat", "O"},
		"AJ SMITH":          {"AJ", "S"},
		"Kim X":             {"Kim", "X"},
		"Jan 'T HOEN":       {"Jan", "T"},
		"Eva VON STRAUß":    {"Eva", "V"},
		"Łucja ŻAK":         {"Łucja", "Ż"},
		"Mary Ann lowercas": {"Mary Ann", "L"},
		"太郎\u3000山田":        {"太郎", "山"},
		"さくら":               {"さくら", ""},
		"":                  {"", ""},
	} {
		t.Run(name, func(t *testing.T) {
			history, err := parser.ParseHistory(replaceText(t, samplePage, "Zoë EXAMPLE", name), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, expected, [2]string{history.Athlete.FirstName, history.Athlete.LastNameInitial})
		})
	}
}

func TestAgeCategoryIsFoundInAnyLanguage(t *testing.T) {
	for sentence, expected := range map[string]string{
		"Most recent age category was JM10": "JM10",
		"Letzte Altersklasse: VF40-44":      "VF40-44",
		"Siste klasse var M40-44":           "M40-44",
		"区分はVM100-104でした":                   "VM100-104",
		"Category VM---":                    "VM---",
		"Klasse MRS":                        "MRS",
		"Category MWC":                      "MWC",
		"Most recent age category was":      "",
	} {
		t.Run(sentence, func(t *testing.T) {
			history, err := parser.ParseHistory(replaceText(t, samplePage, "Category VW50-54", sentence), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, expected, history.Athlete.AgeCategory)
		})
	}
}

func TestTotalAddsBothSeriesInAnyLanguage(t *testing.T) {
	for heading, expected := range map[string]int{
		"50 parkruns & 1 junior parkrun total": 51,
		"3 junior parkruns total":              3,
		"合計297回":                               297,
		"1,024 parkruns total":                 1024,
		"1024 parkruns total":                  1024,
		"12 runs of 5k and 4 of 2 km":          16,
		"7 kertaa":                             7,
	} {
		t.Run(heading, func(t *testing.T) {
			page := providertest.RenderPage("<h2>Jo SMITH <span>(A123)</span></h2><h3>" + heading + "</h3>")
			summary, err := parser.ParseSummary([]byte(page), athleteID)
			syncfixture.RequireNoError(t, err)
			syncfixture.AssertEqual(t, expected, summary.ResultCount)
		})
	}
}
