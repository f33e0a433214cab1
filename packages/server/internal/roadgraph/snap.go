package roadgraph

import (
	"cmp"
	"math"
	"slices"

	"covey.app/server/internal/geo"
)

// oppositeHeadingPenaltyMi is the distance that Snap adds to a segment that runs against the heading.
const oppositeHeadingPenaltyMi = 150 / geo.MetersPerMile

// MaxRoadDistanceMi is how far from a road a waypoint or a labeled point can be.
const MaxRoadDistanceMi = 1.5

// Position is a point on a segment. OffsetMi is measured from the segment's start.
type Position struct {
	Segment *Segment
	geo.Projection
}

// FindNearby returns the nearest position on every segment within radiusMi of
// point, nearest first. A two-way road gives one position per direction.
func (n *Network) FindNearby(point geo.Point, radiusMi float64) []Position {
	var positions []Position
	for _, index := range n.grid.findSegments(geo.NewBounds(point).Pad(radiusMi)) {
		segment := &n.segments[index]
		projection, isNear := geo.ProjectWithin(segment.Geometry, point, radiusMi)
		if !isNear {
			continue
		}
		position := Position{Segment: segment, Projection: projection}
		positions = append(positions, position)
		if reverse, isTwoWay := n.ReversePosition(position); isTwoWay {
			positions = append(positions, reverse)
		}
	}
	slices.SortStableFunc(positions, func(a, b Position) int { return cmp.Compare(a.DistanceMi, b.DistanceMi) })
	return positions
}

// ReversePosition returns the same point in the other direction, or false on a one-way segment.
func (n *Network) ReversePosition(position Position) (Position, bool) {
	if position.Segment.Reverse == NoSegment {
		return Position{}, false
	}
	position.Segment = &n.segments[position.Segment.Reverse]
	position.OffsetMi = max(0, position.Segment.LengthMi-position.OffsetMi)
	position.HeadingDeg = math.Mod(position.HeadingDeg+180, 360)
	return position, true
}

// Snap returns the most likely position of a car at point, or false when no
// segment is within radiusMi. With headingDeg it prefers a segment that runs that way.
func (n *Network) Snap(point geo.Point, headingDeg *float64, radiusMi float64) (Position, bool) {
	positions := n.FindNearby(point, radiusMi)
	if len(positions) == 0 {
		return Position{}, false
	}
	if headingDeg == nil {
		return positions[0], true
	}
	computeCost := func(position Position) float64 {
		differenceDeg := geo.HeadingDifferenceDeg(*headingDeg, position.HeadingDeg)
		return position.DistanceMi + oppositeHeadingPenaltyMi*(1-math.Cos(differenceDeg*math.Pi/180))/2
	}
	return slices.MinFunc(positions, func(a, b Position) int { return cmp.Compare(computeCost(a), computeCost(b)) }), true
}

// nearestRadiiMi are the radii that FindNearest tries in turn.
var nearestRadiiMi = []float64{0.02, 0.1, 0.4, MaxRoadDistanceMi}

// FindNearest returns the nearest position on a segment that isAccepted, with
// ErrOutsideCoverage or ErrNoRoadNearby when there is none.
func (n *Network) FindNearest(point geo.Point, isAccepted func(*Segment) bool) (Position, error) {
	if !n.Covers(point) {
		return Position{}, ErrOutsideCoverage
	}
	for _, radiusMi := range nearestRadiiMi {
		for _, position := range n.FindNearby(point, radiusMi) {
			if isAccepted(position.Segment) {
				return position, nil
			}
		}
	}
	return Position{}, ErrNoRoadNearby
}
