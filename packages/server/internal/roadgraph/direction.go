package roadgraph

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// headingBaselineMi is long enough that a curve or a flyover does not reverse a signed direction.
const headingBaselineMi = 1.5

// signedAxis says that, inside bounds, the carriageway of ref that runs within
// 90 degrees of headingDeg is signed direction, and the other one the opposite.
type signedAxis struct {
	ref        string
	bounds     geo.Bounds
	direction  api.Direction
	headingDeg float64
}

var arizona = geo.Bounds{West: -115, South: 31, East: -109, North: 37}

// signedAxes lists the Phoenix freeways; the first row that applies wins.
// OpenStreetMap ways do not carry the signed direction.
var signedAxes = []signedAxis{
	{"I-10", arizona, api.DirectionEast, 125},
	{"I-17", arizona, api.DirectionNorth, 330},
	{"US 60", arizona, api.DirectionEast, 110},
	{"SR 24", arizona, api.DirectionEast, 120},
	{"SR 51", arizona, api.DirectionNorth, 0},
	{"SR 143", arizona, api.DirectionNorth, 0},
	// Agua Fria, then Pima and Price, then the northern section between them.
	{"Loop 101", geo.Bounds{West: -113, South: 33, East: -112.1, North: 33.66}, api.DirectionNorth, 20},
	{"Loop 101", geo.Bounds{West: -112, South: 33, East: -111, North: 33.645}, api.DirectionNorth, 340},
	{"Loop 101", arizona, api.DirectionEast, 95},
	// South Mountain through Laveen, then east Mesa, then Santan in Gilbert, then the rest.
	{"Loop 202", geo.Bounds{West: -113, South: 33.3, East: -112.12, North: 34}, api.DirectionNorth, 330},
	{"Loop 202", geo.Bounds{West: -111.68, South: 33.345, East: -111, North: 33.46}, api.DirectionNorth, 345},
	{"Loop 202", geo.Bounds{West: -111.78, South: 33, East: -111, North: 33.345}, api.DirectionEast, 50},
	{"Loop 202", arizona, api.DirectionEast, 90},
	// The West Valley, then the section toward I-17.
	{"Loop 303", geo.Bounds{West: -113, South: 33, East: -112.3, North: 34}, api.DirectionNorth, 40},
	{"Loop 303", arizona, api.DirectionEast, 70},
}

var oppositeDirections = map[api.Direction]api.Direction{
	api.DirectionNorth: api.DirectionSouth,
	api.DirectionEast:  api.DirectionWest,
}

var compassDirections = [...]api.Direction{api.DirectionNorth, api.DirectionEast, api.DirectionSouth, api.DirectionWest}

// findDirection returns a freeway's signed direction, or else the compass direction.
func (n *Network) findDirection(segment *Segment) api.Direction {
	if segment.Road.Class == api.RoadClassFreeway {
		for _, axis := range signedAxes {
			if axis.ref != segment.Road.Ref || !axis.bounds.Contains(segment.Geometry[0]) {
				continue
			}
			if geo.HeadingDifferenceDeg(n.measureFreewayHeading(segment), axis.headingDeg) <= 90 {
				return axis.direction
			}
			return oppositeDirections[axis.direction]
		}
	}
	return compassDirections[int((segment.HeadingDeg()+45)/90)%len(compassDirections)]
}

// measureFreewayHeading returns the carriageway's heading over headingBaselineMi on each side of segment.
func (n *Network) measureFreewayHeading(segment *Segment) float64 {
	follow := func(listNext func(*Segment) []SegmentIndex) *Segment {
		current := segment
		for lengthMi := 0.0; lengthMi < headingBaselineMi; lengthMi += current.LengthMi {
			candidates := listNext(current)
			next := slices.IndexFunc(candidates, func(index SegmentIndex) bool {
				road := n.segments[index].Road
				return index != current.Reverse && road.Class == api.RoadClassFreeway && road.Ref == segment.Road.Ref
			})
			if next < 0 {
				break
			}
			current = &n.segments[candidates[next]]
		}
		return current
	}
	first := follow(func(current *Segment) []SegmentIndex { return n.Incoming(current.From) })
	last := follow(func(current *Segment) []SegmentIndex { return n.Outgoing(current.To) })
	return geo.HeadingDeg(first.Geometry[0], last.Geometry[len(last.Geometry)-1])
}
