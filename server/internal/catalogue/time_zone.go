package catalogue

import (
	"fmt"

	"github.com/ringsaturn/tzf"
	tzfdata "github.com/ringsaturn/tzf-rel-lite"
	tzfproto "github.com/ringsaturn/tzf/gen/go/tzf/v1"
	"google.golang.org/protobuf/proto"
)

// The simplified polygons leave narrow gaps along borders. A point in one takes the zone of a point about
// 2 km away. Offsets are {longitude, latitude} in degrees, in order of preference.
var searchOffsets = [][2]float64{{0, 0}, {0.02, 0}, {-0.02, 0}, {0, 0.02}, {0, -0.02}}

// setTimeZones sets the TimeZone of each row from its coordinates. It decompresses one zone at a time,
// because tzf's default finder holds all of them and peaks near 170 MB.
func setTimeZones(rows []*eventRow) error {
	if len(rows) == 0 {
		return nil
	}
	var zones tzfproto.CompressedTimezones
	if err := proto.Unmarshal(tzfdata.LiteCompressData, &zones); err != nil {
		return fmt.Errorf("decode time zone data: %w", err)
	}
	matchedOffsetIndexes := make([]int, len(rows))
	for index, row := range rows {
		row.TimeZone, matchedOffsetIndexes[index] = new("UTC"), len(searchOffsets)
	}
	for _, zone := range zones.Timezones {
		singleZone := &tzfproto.CompressedTimezones{Method: zones.Method, Timezones: []*tzfproto.CompressedTimezone{zone}}
		finder, err := tzf.NewFinderFromCompressed(singleZone, tzf.SetDropPBTZ)
		if err != nil {
			return fmt.Errorf("load time zone %s: %w", zone.Name, err)
		}
		for index, row := range rows {
			for offsetIndex, offset := range searchOffsets[:matchedOffsetIndexes[index]] {
				if name := finder.GetTimezoneName(*row.Lng+offset[0], *row.Lat+offset[1]); name != "" {
					row.TimeZone, matchedOffsetIndexes[index] = &name, offsetIndex
					break
				}
			}
		}
	}
	return nil
}
