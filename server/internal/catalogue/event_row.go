package catalogue

import (
	"cmp"
	"reflect"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

// eventRow holds the columns of events that imports and corrections write.
type eventRow = store.UpsertEventParams

func convertProviderEvent(event provider.Event) eventRow {
	return eventRow{
		ID:            event.ID,
		Slug:          event.Slug,
		Name:          event.Name,
		ShortName:     event.ShortName,
		Country:       event.Country,
		Host:          event.Host,
		Location:      event.Location,
		Lat:           &event.Lat,
		Lng:           &event.Lng,
		IsJunior:      event.IsJunior,
		IsActive:      true,
		CatalogueName: &event.Name,
	}
}

func convertStoredEvent(event store.Event) eventRow {
	return eventRow{
		ID:            event.ID,
		Slug:          event.Slug,
		Name:          event.Name,
		ShortName:     event.ShortName,
		Country:       event.Country,
		Host:          event.Host,
		Location:      event.Location,
		Lat:           event.Lat,
		Lng:           event.Lng,
		TimeZone:      event.TimeZone,
		StartTime:     event.StartTime,
		IsJunior:      event.IsJunior,
		IsActive:      event.IsActive,
		CatalogueName: event.CatalogueName,
	}
}

// deriveEffectiveValues applies corrections to rows, and sets the values that follow from the coordinates.
// A time zone is looked up only for a row whose coordinates differ from those in previousRows.
func deriveEffectiveValues(rows []eventRow, previousRows map[string]eventRow, corrections map[string]store.EventCorrection) error {
	var movedRows []*eventRow
	for index := range rows {
		row := &rows[index]
		correction, previousRow := corrections[row.ID], previousRows[row.ID]
		row.Lat, row.Lng = cmp.Or(correction.Lat, row.Lat), cmp.Or(correction.Lng, row.Lng)
		row.TimeZone = previousRow.TimeZone
		if !reflect.DeepEqual(row.Lat, previousRow.Lat) || !reflect.DeepEqual(row.Lng, previousRow.Lng) {
			movedRows = append(movedRows, row)
		}
	}
	if err := setTimeZones(movedRows); err != nil {
		return err
	}
	for index := range rows {
		row := &rows[index]
		correction := corrections[row.ID]
		row.Name = *cmp.Or(correction.Name, &row.Name)
		row.ShortName = *cmp.Or(correction.ShortName, &row.ShortName)
		row.Location = *cmp.Or(correction.Location, &row.Location)
		row.Country = *cmp.Or(correction.Country, new(getTerritory(*row)))
		row.StartTime = cmp.Or(correction.StartTime, getUsualStartTime(*row))
	}
	return nil
}
