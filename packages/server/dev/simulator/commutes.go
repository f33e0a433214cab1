package simulator

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/routing"
)

// viaRadiusMi allows for the difference between the bundled network and the real one.
const viaRadiusMi = 1

// Commute is a trip that simulated drivers make in both directions.
type Commute struct {
	Name       string
	Start, End geo.Point
	vias       []via
}

// via is a road that a commute takes, near a point.
type via struct {
	roadName string
	point    geo.Point
}

// Home and Work are the ends of SampleCommutes.
var (
	Home = geo.Point{Lat: 33.301, Lng: -111.859}
	Work = geo.Point{Lat: 33.450, Lng: -112.074}
)

// SampleCommutes are the main test login's alternates.
var SampleCommutes = []Commute{
	{Name: "Commute", Start: Home, End: Work, vias: []via{
		{"Loop 202", geo.Point{Lat: 33.292, Lng: -111.935}},
		{"I-10", geo.Point{Lat: 33.356, Lng: -111.971}},
	}},
	{Name: "Price Freeway", Start: Home, End: Work, vias: []via{
		{"Loop 101", geo.Point{Lat: 33.356, Lng: -111.893}},
		{"Loop 202", geo.Point{Lat: 33.436, Lng: -111.917}},
	}},
	{Name: "Back roads", Start: Home, End: Work, vias: []via{
		{"Dobson Rd", geo.Point{Lat: 33.342, Lng: -111.876}},
		{"Baseline Rd", geo.Point{Lat: 33.378, Lng: -111.885}},
		{"Baseline Rd", geo.Point{Lat: 33.378, Lng: -111.935}},
		{"Baseline Rd", geo.Point{Lat: 33.378, Lng: -112.022}},
		{"Central Ave", geo.Point{Lat: 33.400, Lng: -112.073}},
		{"Central Ave", geo.Point{Lat: 33.433, Lng: -112.074}},
	}},
}

var otherCommutes = []Commute{
	{Name: "Gilbert to Sky Harbor", Start: geo.Point{Lat: 33.364, Lng: -111.755}, End: geo.Point{Lat: 33.448, Lng: -111.987}},
	{Name: "Deer Valley to downtown", Start: geo.Point{Lat: 33.655, Lng: -112.134}, End: Work},
	{Name: "Avondale to downtown", Start: geo.Point{Lat: 33.450, Lng: -112.324}, End: Work},
	{Name: "Desert Ridge to downtown", Start: geo.Point{Lat: 33.655, Lng: -111.978}, End: Work},
	{Name: "Scottsdale to Tempe", Start: geo.Point{Lat: 33.611, Lng: -111.875}, End: geo.Point{Lat: 33.422, Lng: -111.926}},
	{Name: "Mesa to midtown", Start: geo.Point{Lat: 33.452, Lng: -111.805}, End: geo.Point{Lat: 33.480, Lng: -112.074}},
}

// Reverse returns the way back.
func (c Commute) Reverse() Commute {
	vias := slices.Clone(c.vias)
	slices.Reverse(vias)
	return Commute{Name: c.Name + " return", Start: c.End, End: c.Start, vias: vias}
}

// Plan returns the commute's path at free flow.
func (c Commute) Plan(network *roadgraph.Network, planner *routing.Planner) (roadgraph.Path, error) {
	waypoints := []geo.Point{c.Start}
	headingDeg := geo.HeadingDeg(c.Start, c.End)
	for _, via := range c.vias {
		positions := network.FindNearby(via.point, viaRadiusMi)
		index := slices.IndexFunc(positions, func(position roadgraph.Position) bool {
			road := position.Segment.Road
			return road.Name == via.roadName && road.Class != api.RoadClassRamp &&
				geo.HeadingDifferenceDeg(position.HeadingDeg, headingDeg) < 90
		})
		if index >= 0 {
			waypoints = append(waypoints, positions[index].Point)
		}
	}
	return planner.FindPath(append(waypoints, c.End))
}

// NewRouteInput returns the request that saves path as a planned route.
func NewRouteInput(name, color string, path roadgraph.Path) api.RouteInput {
	return api.RouteInput{
		Name:       name,
		Color:      color,
		Mode:       api.RouteModePlanned,
		Geometry:   geo.EncodePolyline(path.Geometry),
		SegmentIds: path.SegmentIDs(),
	}
}
