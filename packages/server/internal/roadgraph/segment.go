package roadgraph

import (
	"hash/maphash"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// MaxSegmentLengthMi is the length beyond which a road between junctions is split.
const MaxSegmentLengthMi = 0.5

// SegmentIndex is a position in Network.Segments. It is valid for one network only.
type SegmentIndex int32

// JunctionIndex numbers the segment ends of one network from 0.
type JunctionIndex int32

// SegmentKey is a 64-bit hash of a segment id. It is valid for every network, within one process.
// Tables that every socket reads use it, because it is smaller and faster to look up than the id.
type SegmentKey uint64

var segmentKeySeed = maphash.MakeSeed()

// NewSegmentKey returns the key of segmentID.
func NewSegmentKey(segmentID string) SegmentKey {
	return SegmentKey(maphash.String(segmentKeySeed, segmentID))
}

// NoSegment is the Reverse of a one-way segment.
const NoSegment SegmentIndex = -1

// Segment is one direction of a road between two junctions. It is read-only.
type Segment struct {
	// ID derives from Geometry, so it survives an import that leaves the segment unchanged.
	ID       string
	Index    SegmentIndex
	Reverse  SegmentIndex // the other direction of a two-way road, or NoSegment
	From, To JunctionIndex
	// Geometry has at least two points, at polyline precision.
	Geometry    []geo.Point
	LengthMi    float64
	FreeFlowMph float64
	Road        Road
	IsTunnel    bool
	// IsRestricted marks a private, destination-only or HOV road, closed to through traffic.
	IsRestricted bool
	// IsConnected marks the largest strongly connected component.
	IsConnected bool
}

// Midpoint returns the point halfway along the segment.
func (s *Segment) Midpoint() geo.Point {
	point, _ := geo.Locate(s.Geometry, s.LengthMi/2)
	return point
}

// HeadingDeg returns the direction from the segment's first point to its last.
func (s *Segment) HeadingDeg() float64 {
	return geo.HeadingDeg(s.Geometry[0], s.Geometry[len(s.Geometry)-1])
}

// Road is what a driver calls one side of a road. An unknown text is empty.
type Road struct {
	Name        string // "I-10", "Loop 202" or "Baseline Rd"; a ramp has its freeway's
	Ref         string // the route number on the shield
	Class       api.RoadClass
	Direction   api.Direction
	CrossStreet string
}

// IsFreewayOrRamp reports whether the road has controlled access.
func (r Road) IsFreewayOrRamp() bool {
	return r.Class == api.RoadClassFreeway || r.Class == api.RoadClassRamp
}

// ToAPI converts the road to its API model.
func (r Road) ToAPI() api.Road {
	return api.Road{
		Name:        r.Name,
		RoadClass:   r.Class,
		Ref:         omitEmpty(r.Ref),
		Direction:   omitEmpty(r.Direction),
		CrossStreet: omitEmpty(r.CrossStreet),
	}
}

func omitEmpty[Text ~string](text Text) *Text {
	if text == "" {
		return nil
	}
	return &text
}
