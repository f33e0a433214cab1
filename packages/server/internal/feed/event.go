package feed

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"math"
	"strings"
	"time"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/plaintext"
)

// Values of Organization, in lower case.
const (
	organizationADOT   = "ers"
	organizationCities = "rads"
)

// maxUnixSeconds is the start of the year 9999, within what JSON and PostgreSQL can represent.
const maxUnixSeconds = 253_370_764_800

// event is an AZ511 record. An absent or null field is zero. After decodeEvent, every text that
// is compared is in lower case with single spaces.
type event struct {
	// ID is a number or a string.
	ID                 json.RawMessage
	Organization       string
	RoadwayName        string
	DirectionOfTravel  string
	Description        string
	LanesAffected      string
	EventType          string
	EventSubType       string
	IsFullClosure      bool
	Reported           unixSeconds
	StartDate          unixSeconds
	PlannedEndDate     unixSeconds
	Latitude           float64
	Longitude          float64
	LatitudeSecondary  float64
	LongitudeSecondary float64
	EncodedPolyline    string
	// RecurrenceSchedules is empty for an event that does not recur.
	RecurrenceSchedules []schedule
}

// unixSeconds is zero for a missing time.
type unixSeconds int64

func (s unixSeconds) toTime() time.Time { return time.Unix(int64(s), 0).UTC() }

func decodeEvent(record json.RawMessage) (event, error) {
	// The feed sends "" for a missing value of any type, so such fields are dropped first.
	var fields map[string]json.RawMessage
	if err := json.Unmarshal(record, &fields); err != nil {
		return event{}, err
	}
	maps.DeleteFunc(fields, func(_ string, value json.RawMessage) bool {
		return string(value) == `""` || string(value) == "null"
	})
	cleaned, err := json.Marshal(fields)
	if err != nil {
		return event{}, err
	}
	var e event
	if err := json.Unmarshal(cleaned, &e); err != nil {
		return event{}, err
	}

	for _, text := range []*string{&e.Organization, &e.RoadwayName, &e.DirectionOfTravel, &e.Description, &e.LanesAffected, &e.EventType, &e.EventSubType} {
		*text = strings.ToLower(plaintext.CollapseSpaces(*text))
	}
	if location, _, isFound := strings.Cut(e.Description, " - accidentincident"); isFound {
		// A city's RoadwayName can lack the route number with which its description starts.
		e.RoadwayName = location
	}
	return e, e.validate()
}

func (e event) validate() error {
	switch {
	case len(e.ID) == 0 || e.EventType == "":
		return errors.New("ID or EventType is missing")
	case e.Latitude == 0 || e.Longitude == 0 || math.Abs(e.Latitude) > 90 || math.Abs(e.Longitude) > 180:
		return errors.New("the position is missing or out of range")
	case min(e.Reported, e.StartDate, e.PlannedEndDate) < 0 || max(e.Reported, e.StartDate, e.PlannedEndDate) > maxUnixSeconds:
		return errors.New("a time is out of range")
	}
	return nil
}

func (e event) getPoint() geo.Point { return geo.Point{Lat: e.Latitude, Lng: e.Longitude} }

// getHeadline returns what an ADOT description says before it names the road, such as
// "crash on the exit ramp". Other organizations have no such part.
func (e event) getHeadline() string {
	if e.Organization != organizationADOT {
		return ""
	}
	headline, _, _ := strings.Cut(e.Description, rampRangeMarker)
	if e.RoadwayName != "" {
		headline, _, _ = strings.Cut(headline, " on "+e.RoadwayName)
	}
	return headline
}

// getFeedID returns the key of the record across polls. The cities reissue an unchanged record
// under new ids, so theirs is derived from its content.
func (e event) getFeedID() string {
	switch e.Organization {
	case organizationADOT:
		return organizationADOT + ":" + hashValues(e.ID)
	case organizationCities:
		return organizationCities + ":" + hashValues(e.Description, e.getPoint(), e.StartDate)
	default:
		return "other:" + hashValues(e.Organization, e.ID)
	}
}

func isADOTFeedID(feedID string) bool { return strings.HasPrefix(feedID, organizationADOT+":") }

// computeChecksum covers the end of the current period, so that each night of a recurring event is
// a change, and leaves out LastUpdated, which advances without one.
func (e event) computeChecksum(periodEnd *time.Time) string {
	return hashValues(e.EventType, e.EventSubType, e.Description, e.LanesAffected, e.DirectionOfTravel, e.IsFullClosure, e.getPoint(), periodEnd)
}

func hashValues(values ...any) string {
	return fmt.Sprintf("%.12x", sha256.Sum256(fmt.Appendln(nil, values...)))
}
