package fakefeed

import (
	"math"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/roadgraph"
)

var (
	downtown       = geo.Point{Lat: 33.4484, Lng: -112.0740}
	sampleCrash    = geo.Point{Lat: 33.5610, Lng: -112.1142}
	sampleRoadwork = geo.Point{Lat: 33.3860, Lng: -111.7290}
)

// ListSampleEvents returns a few events around the metro. Each incident is replaced every hour.
func ListSampleEvents(now time.Time) []Event {
	today := phoenixtime.StartOfDay(now)
	var events []Event
	addIncident := func(create func(id int64, start time.Time) Event) {
		stagger := time.Duration(len(events)) * 13 * time.Minute
		start := now.Add(-stagger).Truncate(time.Hour).Add(stagger)
		events = append(events, create(start.Unix(), start))
	}
	addADOTIncident := func(subtype, headline, roadwayName, direction string, point geo.Point) {
		addIncident(func(id int64, start time.Time) Event {
			return NewADOTEvent(id, subtype, headline, roadwayName, direction, point, start)
		})
	}

	addADOTIncident("crashRlane", "Crash blocking the right lane", "I-17", "South", sampleCrash)
	addADOTIncident("C34Rshoulder", "Disabled vehicle on the right shoulder", "101-LOOP", "North", geo.Point{Lat: 33.6040, Lng: -111.8909})
	addADOTIncident("debrisLlane", "Debris blocking the left lane", "I-10", "East", geo.Point{Lat: 33.4622, Lng: -112.2290})
	addADOTIncident("signdamaged", "Sign damage", "SR-51", "North", geo.Point{Lat: 33.5170, Lng: -112.0436})
	addIncident(func(id int64, start time.Time) Event {
		return NewCityEvent(id, "injury accident", "N 43RD AV/W NORTHERN AV ,PHX", geo.Point{Lat: 33.5530, Lng: -112.1517}, start)
	})

	allDay := Event{"EventType": "roadwork", "PlannedEndDate": today.AddDate(0, 0, 1).Unix()}
	return append(events,
		Override(NewADOTEvent(today.Unix()+1, "rightlane", "Right lane closed", "US-60", "East", sampleRoadwork, today), allDay),
		Override(NewADOTEvent(today.Unix()+2, "exitclosed", "Exit ramp closed", "101-LOOP", "West", geo.Point{Lat: 33.6690, Lng: -112.1670}, today), allDay),
		Override(NewCityPermit(today.Unix()+3, "CAMELBACK RD", geo.Point{Lat: 33.5093, Lng: -112.0560}, today), allDay),
	)
}

// bottleneck slows the freeways around it at rush hour, by severity at its center.
type bottleneck struct {
	center             geo.Point
	radiusMi, severity float64
}

var bottlenecks = []bottleneck{
	{geo.Point{Lat: 33.400, Lng: -111.968}, 1.8, 0.50}, // The Broadway Curve
	{geo.Point{Lat: 33.462, Lng: -112.140}, 3.0, 0.62}, // I-10 west of the Stack
	{geo.Point{Lat: 33.510, Lng: -112.112}, 2.2, 0.45}, // I-17 at Camelback Road
	{geo.Point{Lat: 33.495, Lng: -112.041}, 1.6, 0.40}, // SR 51 at Indian School Road
	{geo.Point{Lat: 33.458, Lng: -112.000}, 1.4, 0.30}, // Loop 202 at 40th Street
	{geo.Point{Lat: 33.386, Lng: -111.865}, 2.0, 0.40}, // US 60 at Alma School Road
	{geo.Point{Lat: 33.345, Lng: -111.893}, 2.0, 0.30}, // Loop 101 at Elliot Road
}

// queue is the slow traffic behind a sample event, at any hour.
type queue struct {
	head      geo.Point
	direction api.Direction
	severity  float64
}

var queues = []queue{{sampleCrash, api.DirectionSouth, 0.72}, {sampleRoadwork, api.DirectionEast, 0.4}}

const queueLengthMi = 2.5

// ListSampleSpeeds returns a plausible speed for every freeway segment and ramp.
func ListSampleSpeeds(network *roadgraph.Network, now time.Time) []Speed {
	speeds := []Speed{}
	for _, segment := range network.Segments() {
		if segment.Road.IsFreewayOrRamp() {
			speeds = append(speeds, Speed{segment.ID, math.Round(segment.FreeFlowMph * GetSpeedRatio(&segment, now)), now})
		}
	}
	return speeds
}

// GetSpeedRatio returns a freeway's speed as a share of its free-flow speed: slow toward downtown
// on weekday mornings, away from it in the afternoons, and behind the sample events.
func GetSpeedRatio(segment *roadgraph.Segment, now time.Time) float64 {
	point, headingDeg := segment.Midpoint(), segment.HeadingDeg()
	congestion := 0.25 * computeBellCurve(geo.DistanceMi(point, downtown), 12)
	for _, b := range bottlenecks {
		congestion += b.severity * computeBellCurve(geo.DistanceMi(point, b.center), b.radiusMi)
	}
	isInbound := geo.HeadingDifferenceDeg(headingDeg, geo.HeadingDeg(point, downtown)) < 100
	ratio := 1 - congestion*getDemand(now, isInbound)

	for _, q := range queues {
		isApproaching := geo.HeadingDifferenceDeg(headingDeg, geo.HeadingDeg(point, q.head)) < 45
		if segment.Road.Class == api.RoadClassFreeway && segment.Road.Direction == q.direction && isApproaching {
			ratio *= 1 - q.severity*max(0, 1-geo.DistanceMi(point, q.head)/queueLengthMi)
		}
	}
	return max(0.12, ratio)
}

// getDemand is 1 at the height of the rush in its direction, and near 0 at night.
func getDemand(now time.Time, isInbound bool) float64 {
	hour := float64(phoenixtime.MinuteOfDay(now)) / 60
	daytime := 0.4 * computeBellCurve(hour-13, 5)
	if weekday := phoenixtime.Weekday(now); weekday == time.Saturday || weekday == time.Sunday {
		return daytime
	}
	if isInbound {
		return max(daytime, computeBellCurve(hour-7.5, 1.1))
	}
	return max(daytime, computeBellCurve(hour-16.75, 1.5))
}

func computeBellCurve(distance, deviation float64) float64 {
	return math.Exp(-distance * distance / (2 * deviation * deviation))
}
