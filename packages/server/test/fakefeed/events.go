package fakefeed

import (
	"fmt"
	"maps"
	"time"

	"covey.app/server/internal/geo"
)

// NewADOTEvent returns a mainline incident as ADOT writes it, such as "Crash" on "I-10" "West".
func NewADOTEvent(id int64, subtype, headline, roadwayName, direction string, point geo.Point, start time.Time) Event {
	return Event{
		"ID":                  id,
		"Organization":        "ERS",
		"RoadwayName":         roadwayName,
		"DirectionOfTravel":   direction,
		"Description":         fmt.Sprintf("%s on %s %sbound  near   (MP 1)   ", headline, roadwayName, direction),
		"Reported":            start.Unix(),
		"LastUpdated":         start.Unix(),
		"StartDate":           start.Unix(),
		"PlannedEndDate":      nil,
		"LanesAffected":       "No Data",
		"Latitude":            point.Lat,
		"Longitude":           point.Lng,
		"EventType":           "accidentsAndIncidents",
		"EventSubType":        subtype,
		"IsFullClosure":       false,
		"RecurrenceSchedules": "",
	}
}

// NewCityEvent returns a city's dispatch record, which has no direction and one subtype for all.
func NewCityEvent(id int64, kind, location string, point geo.Point, start time.Time) Event {
	return Override(NewADOTEvent(id, "AccidentIncident", "", location, "", point, start), Event{
		"Organization": "RADS",
		"Description":  location + " - AccidentIncident - " + kind,
	})
}

// NewCityPermit returns a city's roadwork permit.
func NewCityPermit(id int64, roadwayName string, point geo.Point, start time.Time) Event {
	return Override(NewCityEvent(id, "", roadwayName, point, start), Event{
		"EventType":    "roadwork",
		"EventSubType": "road construction",
		"Description":  roadwayName + " - road construction - Utility work",
	})
}

// Override returns a copy of event with fields replaced.
func Override(event, fields Event) Event {
	result := maps.Clone(event)
	maps.Copy(result, fields)
	return result
}
