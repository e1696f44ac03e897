package standin

import (
	"math/rand/v2"
	"slices"
	"strconv"
	"time"

	"saturdayfive/server/internal/provider"
)

const (
	firstGeneratedNumber = 1000
	lastGeneratedNumber  = 1199
)

type athleteProfile struct {
	firstName       string
	lastNameInitial string
	ageCategory     string
	clubName        string
	standardSeconds int
	addActivity     func(*athleteRecord)
}

var regularProfile = athleteProfile{"Hannah", "R", "VW35-39", "Thames Valley Harriers", 905, addRegularActivity}

var profilesByID = map[string]athleteProfile{
	"A100": {"Alex", "M", "SM30-34", "", 778, addTimes(25*60+10, 24*60+5, 24*60+5)},
	"A101": {"Noor", "K", "SW25-29", "", 884, addTimes(33*60 + 41)},
	"A102": {"Callum", "D", "SM20-24", "", 771, addTimes(22*60+7, 23*60+7)},
	"A103": {"Margaret", "O", "VW60-64", "Ranelagh Harriers", 1175, addVeteranActivity},
	"A200": {"Sam", "T", "", "", 800, addTimes()},
	"A300": {"Tom", "B", "VM40-44", "Stragglers", 822, addPartnerActivity},
	"A400": {"Priya", "S", "SW30-34", "", 888, addNewcomerActivity},
	"A500": regularProfile,
	"A600": {"Christopher", "W", "VM55-59", "Wimbledon Windmilers", 905, addTouristActivity},
	"A700": {"Isla", "R", "JW10", "", 1110, addJuniorActivity},
	"A800": {"Oscar", "R", "JM11-14", "", 900, addMixedActivity},
	"A900": {"Dennis", "H", "", "", 1000, addVolunteerActivity},
}

// buildAthlete returns the same record for the same arguments, or nil for an unknown id.
func buildAthlete(id string, lastSaturday time.Time) *athleteRecord {
	if profile, exists := profilesByID[id]; exists {
		return buildRecord(id, profile, lastSaturday)
	}
	number, err := strconv.Atoi(id[1:])
	if err != nil || number < firstGeneratedNumber || number > lastGeneratedNumber {
		return nil
	}
	return buildRecord(id, generateProfile(number), lastSaturday)
}

func buildRecord(id string, profile athleteProfile, lastSaturday time.Time) *athleteRecord {
	record := &athleteRecord{
		athlete: provider.Athlete{
			ID:              id,
			FirstName:       profile.firstName,
			LastNameInitial: profile.lastNameInitial,
			AgeCategory:     profile.ageCategory,
			ClubName:        profile.clubName,
		},
		standardSeconds: profile.standardSeconds,
		lastSaturday:    lastSaturday,
		random:          rand.New(rand.NewPCG(uint64(hashText(id)), 0)),
	}
	profile.addActivity(record)
	return record
}

// addTimes gives the athlete the times on consecutive Saturdays, ending with the last one.
func addTimes(timesSeconds ...int) func(*athleteRecord) {
	return func(r *athleteRecord) {
		event := mustFindSampleEvent(bushySlug)
		for index, timeSeconds := range timesSeconds {
			r.addResult(event, r.getDate(event, len(timesSeconds)-1-index), timeSeconds)
		}
	}
}

func addRegularActivity(r *athleteRecord) {
	home := mustFindSampleEvent(bushySlug)
	r.addSeries(runSeries{
		runCount: 91, weekCount: 206, lastWeeksAgo: 1, firstSeconds: 31*60 + 20, lastSeconds: 24*60 + 15, home: home,
		awayEvents: listSampleEvents(`richmond richmond richmond richmond richmond kingston kingston kingston kingston
			wimbledon wimbledon olddeerpark cranepark cranepark gunnersbury fulhampalace hazelwood nonsuch
			tootingcommon dulwich southwark allypally edinburgh marlay winchester thepastures hovepromenade`),
	})
	r.replaceResult(9, 48*60+12, "walk")
	r.replaceResult(31, 35*60+26, "jog")
	r.replaceResult(44, 41*60+53, "run")
	r.replaceResult(52, 46*60+38, "walk")
	r.replaceResult(53, 33*60+9, "jog")
	r.replaceResult(74, 31*60+44, "jog")
	fastest := slices.MinFunc(r.results, func(a, b provider.Result) int { return a.TimeSeconds - b.TimeSeconds })
	r.addResult(home, r.lastSaturday, fastest.TimeSeconds-14)
	r.addVolunteerRoles(home, 21)
}

// addPartnerActivity gives the athlete most of the regular's dates and events.
func addPartnerActivity(r *athleteRecord) {
	sharedResults := buildRecord("A500", regularProfile, r.lastSaturday).results
	for index, result := range sharedResults {
		if index == len(sharedResults)-1 || r.random.Float64() < 0.72 {
			timeSeconds := r.pickTime(27*60+10, 24*60+20, float64(index)/float64(len(sharedResults)))
			r.addResult(mustFindSampleEvent(result.EventSlug), result.RunDate, timeSeconds)
		}
	}
	r.addVolunteerRoles(mustFindSampleEvent(bushySlug), 8)
}

// addNewcomerActivity leaves last Saturday free for a 25th result.
func addNewcomerActivity(r *athleteRecord) {
	r.addSeries(runSeries{
		runCount: 24, weekCount: 38, lastWeeksAgo: 1, firstSeconds: 35*60 + 30, lastSeconds: 29*60 + 10,
		home: mustFindSampleEvent("claphamcommon"), awayEvents: listSampleEvents("tootingcommon battersea brockwell dulwich"),
	})
	r.addVolunteerRoles(mustFindSampleEvent("claphamcommon"), 2)
}

func addVeteranActivity(r *athleteRecord) {
	r.addSeries(runSeries{
		runCount: 250, weekCount: 310, firstSeconds: 30 * 60, lastSeconds: 28*60 + 30,
		home: mustFindSampleEvent("fulhampalace"), awayEvents: listSampleEvents("richmond bushy kingston bushy richmond"),
	})
	r.addVolunteerRoles(mustFindSampleEvent("fulhampalace"), 57)
}

// addTouristActivity visits every 5k sample event within the 250 weeks for which all of them have existed.
func addTouristActivity(r *athleteRecord) {
	events := slices.DeleteFunc(slices.Clone(sampleEvents), func(event provider.Event) bool { return event.IsJunior })
	r.addSeries(runSeries{
		runCount: 760, weekCount: 790, lastWeeksAgo: 250, firstSeconds: 19*60 + 50, lastSeconds: 22 * 60,
		home: mustFindSampleEvent(bushySlug),
	})
	r.addSeries(runSeries{
		runCount: 240, weekCount: 250, firstSeconds: 22 * 60, lastSeconds: 23*60 + 10,
		home: mustFindSampleEvent("wimbledon"), awayEvents: append(events, closedEvent),
	})
	r.addVolunteerRoles(mustFindSampleEvent(bushyJuniorSlug), 112)
}

func addJuniorActivity(r *athleteRecord) {
	r.addSeries(runSeries{
		runCount: 19, weekCount: 40, firstSeconds: 13*60 + 20, lastSeconds: 10*60 + 45,
		home: mustFindSampleEvent(bushyJuniorSlug), awayEvents: listSampleEvents("moormead-juniors surbiton-juniors"),
	})
}

func addMixedActivity(r *athleteRecord) {
	r.addSeries(runSeries{
		runCount: 54, weekCount: 130, firstSeconds: 11*60 + 30, lastSeconds: 8*60 + 50,
		home: mustFindSampleEvent("moormead-juniors"), awayEvents: listSampleEvents("bushy-juniors acton-juniors"),
	})
	r.addSeries(runSeries{
		runCount: 13, weekCount: 45, firstSeconds: 29 * 60, lastSeconds: 25*60 + 40,
		home: mustFindSampleEvent("kingston"), awayEvents: listSampleEvents("bushy richmond"),
	})
}

func addVolunteerActivity(r *athleteRecord) {
	r.addVolunteerRoles(mustFindSampleEvent("richmond"), 31)
}

// Women's and men's names alternate.
var generatedFirstNames = []string{
	"Amelia", "Ben", "Chloe", "Dev", "Esme", "Finn", "Grace", "Hamza", "Imogen", "Jonas", "Keira", "Luca", "Mei",
	"Niall", "Olivia", "Piotr", "Rosa", "Seán", "Tess", "Umar", "Zoë", "Will",
}

func generateProfile(number int) athleteProfile {
	const initials = "ABCDEFGHJKLMNPRSTVW"
	profile := athleteProfile{
		firstName:       generatedFirstNames[number%len(generatedFirstNames)],
		lastNameInitial: string(initials[number%len(initials)]),
		ageCategory:     "VW40-44",
		standardSeconds: 935,
		addActivity:     addGeneratedActivity,
	}
	if number%2 == 1 {
		profile.ageCategory, profile.standardSeconds = "VM35-39", 795
	}
	return profile
}

func addGeneratedActivity(r *athleteRecord) {
	const londonEventCount = 39
	pickEvent := func() provider.Event { return sampleEvents[r.random.IntN(londonEventCount)] }
	series := runSeries{
		runCount:     5 + r.random.IntN(140),
		lastWeeksAgo: max(0, r.random.IntN(6)-3),
		lastSeconds:  19*60 + r.random.IntN(16*60),
		home:         pickEvent(),
	}
	series.weekCount = series.runCount * 3 / 2
	series.firstSeconds = series.lastSeconds + r.random.IntN(5*60)
	for range series.runCount / 6 {
		series.awayEvents = append(series.awayEvents, pickEvent())
	}
	r.addSeries(series)
	r.addVolunteerRoles(series.home, r.random.IntN(20))
}
