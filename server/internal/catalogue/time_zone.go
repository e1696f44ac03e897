package catalogue

import (
	"fmt"
	"slices"
	"sync"

	"github.com/paulmach/orb"
	"github.com/ringsaturn/tzf"
	tzfdata "github.com/ringsaturn/tzf-rel-lite"
	tzfproto "github.com/ringsaturn/tzf/gen/go/tzf/v1"
	"github.com/ringsaturn/tzf/reduce"
	"google.golang.org/protobuf/proto"
)

// The simplified polygons leave narrow gaps along borders. A point in one takes the zone of a point this
// many degrees away.
const searchDistance = 0.02

// In order of preference.
var searchOffsets = []orb.Point{{0, 0}, {searchDistance, 0}, {-searchDistance, 0}, {0, searchDistance}, {0, -searchDistance}}

// setTimeZones sets the TimeZone of each row from its coordinates. It loads only nearby zones, one at a time,
// because tzf's default finder holds all of them and peaks near 170 MB.
func setTimeZones(rows []*eventRow) error {
	if len(rows) == 0 {
		return nil
	}
	zoneBounds, err := getZoneBounds()
	if err != nil {
		return err
	}
	zones, err := decodeZones()
	if err != nil {
		return err
	}
	points, matchedOffsetIndexes := make([]orb.Point, len(rows)), make([]int, len(rows))
	for index, row := range rows {
		row.TimeZone, points[index], matchedOffsetIndexes[index] = new("UTC"), orb.Point{*row.Lng, *row.Lat}, len(searchOffsets)
	}
	for zoneIndex, zone := range zones {
		if !slices.ContainsFunc(points, zoneBounds[zoneIndex].Contains) {
			continue
		}
		finder, err := tzf.NewFinderFromCompressed(zone, tzf.SetDropPBTZ)
		if err != nil {
			return fmt.Errorf("load time zone %d: %w", zoneIndex, err)
		}
		for index, point := range points {
			for offsetIndex, offset := range searchOffsets[:matchedOffsetIndexes[index]] {
				if name := finder.GetTimezoneName(point.Lon()+offset.Lon(), point.Lat()+offset.Lat()); name != "" {
					rows[index].TimeZone, matchedOffsetIndexes[index] = &name, offsetIndex
					break
				}
			}
		}
	}
	return nil
}

// decodeZones returns one compressed data set per zone.
func decodeZones() ([]*tzfproto.CompressedTimezones, error) {
	var world tzfproto.CompressedTimezones
	if err := proto.Unmarshal(tzfdata.LiteCompressData, &world); err != nil {
		return nil, fmt.Errorf("decode time zone data: %w", err)
	}
	zones := make([]*tzfproto.CompressedTimezones, len(world.Timezones))
	for index := range zones {
		zones[index] = &tzfproto.CompressedTimezones{Method: world.Method, Timezones: world.Timezones[index : index+1]}
	}
	return zones, nil
}

// getZoneBounds returns the bounding box of each zone of decodeZones, widened by searchDistance.
var getZoneBounds = sync.OnceValues(func() ([]orb.Bound, error) {
	zones, err := decodeZones()
	if err != nil {
		return nil, err
	}
	bounds := make([]orb.Bound, len(zones))
	for index, zone := range zones {
		decompressed, err := reduce.Decompress(zone)
		if err != nil {
			return nil, fmt.Errorf("decompress time zone %d: %w", index, err)
		}
		var outline orb.MultiPoint
		for _, polygon := range decompressed.Timezones[0].Polygons {
			for _, point := range polygon.Points {
				outline = append(outline, orb.Point{float64(point.Lng), float64(point.Lat)})
			}
		}
		bounds[index] = outline.Bound().Pad(searchDistance)
	}
	return bounds, nil
})
