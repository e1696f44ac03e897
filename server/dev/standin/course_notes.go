package standin

import "saturdayfive/server/internal/provider"

var courseNotesBySlug = map[string]string{
	bushySlug: "One flat lap on a mix of trail and grass. From the Diana Fountain car park the course heads east along " +
		"the lime avenue, follows the park wall towards Hampton Wick, then returns past the ponds to the finish.\n\n" +
		"Deer roam freely, so please give them room. The start is busy: line up by your expected time.",
	"richmond": "One anticlockwise lap from Richmond Gate on tarmac and firm gravel. The first half is gently downhill, " +
		"and the fourth kilometre climbs Sawyer’s Hill before a level finish by the pond.",
	"kingston": "Out and back along the Thames towpath, with a loop of Ham Lands at the far end. Flat and quick when dry; " +
		"expect puddles after rain and at high tide.",
	"wimbledon": "Two laps of woodland trail, starting near the Windmill. Mostly level, with roots in places. " +
		"Trail shoes are a good idea from October to March.",
}

var genericCourseNotes = []string{
	"Two laps on tarmac paths, with one short climb on each. The start and finish are next to the café.",
	"Three anticlockwise laps, mostly on firm paths with a stretch of grass before the finish. Keep left so that " +
		"faster runners can pass.",
	"A flat out-and-back course with a marshal at the turn. The path is shared with cyclists and dog walkers.",
	"One lap of mixed trail and gravel. It undulates through the trees for 3 km, then opens out for a downhill finish.\n\n" +
		"Sections can be muddy after rain.",
}

const juniorCourseNote = "Two level laps of 1 km on grass and paths, in sight of marshals all the way. " +
	"The warm-up begins five minutes before the start."

func getCourseNote(event provider.Event) string {
	if note, exists := courseNotesBySlug[event.Slug]; exists {
		return note
	}
	if event.IsJunior {
		return juniorCourseNote
	}
	return genericCourseNotes[hashText(event.Slug)%len(genericCourseNotes)]
}
