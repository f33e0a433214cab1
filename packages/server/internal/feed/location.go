package feed

import (
	"cmp"
	"regexp"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// rampRangeMarker starts the location of a planned ramp event: " on ramp from A to B".
const rampRangeMarker = " on ramp from "

// roadPart is the part of a numbered route, or of its interchange, that an event is on.
type roadPart int

const (
	partMainline roadPart = iota
	partRamp
	partFrontageRoad
	partIntersection
)

// carriageway names a numbered route and a side. An unknown field is empty.
type carriageway struct {
	routeNumber string
	direction   api.Direction
}

// location is what an event's text and coordinates say about where it is.
type location struct {
	point geo.Point
	// end is the other end of an event that covers a stretch of road, or nil.
	end *geo.Point
	carriageway
	// roadNames is free text that names one street, or the two of an intersection.
	roadNames string
	part      roadPart
	// rampFrom and rampTo are the carriageways that a ramp connects, where known.
	rampFrom, rampTo carriageway
}

var (
	// routePattern matches "i-10", "us60", "sr-51", "l-101", "a202", "loop 303" and "101-loop".
	routePattern        = regexp.MustCompile(`^(?:[nsew] )?(?:(?:i|us|sr|az|a|l|loop)[- ]?(\d{1,3})|(\d{3})-loop)\b`)
	boundPattern        = regexp.MustCompile(`\b(north|south|east|west) ?bound\b`)
	shortBoundPattern   = regexp.MustCompile(`\b([nsew])b\b`)
	cityRampPattern     = regexp.MustCompile(`\b[nsew]b (off?|on)\b`)
	exitRampPattern     = regexp.MustCompile(`exit ramp|interchange ramp`)
	entranceRampPattern = regexp.MustCompile(`(the|^|\.) ?on ramp`)
)

func parseLocation(e event) location {
	l := location{point: e.getPoint(), end: findEnd(e), carriageway: parseCarriageway(e.RoadwayName), roadNames: e.RoadwayName}
	l.direction = cmp.Or(parseDirection(e.DirectionOfTravel), l.direction)
	if e.Organization == organizationCities {
		l.parseCityText(e)
		return l
	}

	headline := e.getHeadline()
	_, rampRange, isRampRange := strings.Cut(e.Description, rampRangeMarker)
	switch {
	case isRampRange:
		from, to, _ := strings.Cut(rampRange, " to ")
		to, _, _ = strings.Cut(to, ".")
		l.part, l.rampFrom, l.rampTo = partRamp, parseCarriageway(from), parseCarriageway(to)
	case exitRampPattern.MatchString(headline):
		l.part, l.rampFrom = partRamp, l.carriageway
	case entranceRampPattern.MatchString(headline):
		l.part, l.rampTo = partRamp, l.carriageway
	case strings.Contains(headline, "ramp"):
		l.part = partRamp
	case strings.Contains(headline+e.RoadwayName, "frontage"):
		l.part = partFrontageRoad
	case strings.Contains(headline, "intersection") && l.routeNumber != "":
		l.part = partIntersection
		_, l.roadNames, _ = strings.Cut(e.Description, " near ")
	}
	return l
}

// parseCityText reads dispatch shorthand such as "A101 @ W THOMAS RD SB OF", which is the
// southbound off-ramp, and notices such as "West bound lanes are blocked".
func (l *location) parseCityText(e event) {
	if l.routeNumber == "" {
		l.direction = cmp.Or(l.direction, findOnlyDirection(boundPattern, getCityKind(e)))
		return
	}
	l.direction = cmp.Or(l.direction, findOnlyDirection(shortBoundPattern, e.RoadwayName))
	if match := cityRampPattern.FindStringSubmatch(e.RoadwayName); match != nil {
		l.part = partRamp
		if match[1] == "on" {
			l.rampTo = l.carriageway
		} else {
			l.rampFrom = l.carriageway
		}
	}
}

func parseCarriageway(roadName string) carriageway {
	c := carriageway{direction: findOnlyDirection(boundPattern, roadName)}
	if match := routePattern.FindStringSubmatch(roadName); match != nil {
		c.routeNumber = match[1] + match[2]
	}
	return c
}

var compassHeadingsDeg = map[api.Direction]float64{
	api.DirectionNorth: 0, api.DirectionEast: 90, api.DirectionSouth: 180, api.DirectionWest: 270,
}

// parseDirection accepts "w", "west" and "westbound". Anything else, such as "both", is no direction.
func parseDirection(text string) api.Direction {
	for direction := range compassHeadingsDeg {
		if strings.HasPrefix(text, string(direction)) || text == string(direction[:1]) {
			return direction
		}
	}
	return ""
}

// findOnlyDirection returns no direction when text names several.
func findOnlyDirection(pattern *regexp.Regexp, text string) api.Direction {
	if matches := pattern.FindAllStringSubmatch(text, 2); len(matches) == 1 {
		return parseDirection(matches[0][1])
	}
	return ""
}

// findEnd returns the secondary point, or else the end of the polyline farther from the event.
func findEnd(e event) *geo.Point {
	if e.LatitudeSecondary != 0 && e.LongitudeSecondary != 0 {
		return &geo.Point{Lat: e.LatitudeSecondary, Lng: e.LongitudeSecondary}
	}
	line, err := geo.DecodePolyline(e.EncodedPolyline)
	if err != nil || len(line) < 2 {
		return nil
	}
	first, last := line[0], line[len(line)-1]
	if geo.DistanceMi(e.getPoint(), first) > geo.DistanceMi(e.getPoint(), last) {
		return &first
	}
	return &last
}
