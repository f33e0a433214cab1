package roadgraph

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// minCrossingAngleDeg separates a cross street from a frontage road.
const minCrossingAngleDeg = 35

// labelRoads completes every segment's Road from its neighbors. Only Build calls it.
func (n *Network) labelRoads() {
	isFreeway := func(segment *Segment) bool { return segment.Road.Class == api.RoadClassFreeway }
	hasRef := func(segment *Segment) bool { return isFreeway(segment) && segment.Road.Ref != "" }

	n.propagateLabels(hasRef, n.listNeighbors, func(from, to *Segment) bool {
		if !isFreeway(to) || (to.Road.Name != "" && to.Road.Name != from.Road.Name) {
			return false
		}
		to.Road.Name, to.Road.Ref = from.Road.Name, from.Road.Ref
		return true
	})
	for index := range n.segments {
		segment := &n.segments[index]
		segment.Road.Direction = n.findDirection(segment)
		if hasRef(segment) || segment.Road.Name == "" {
			segment.Road.Name = segment.Road.Ref
		}
	}

	// A ramp takes the label of the freeway that it leads to, or else of the one that it leaves.
	isLabeled := make([]bool, len(n.segments))
	labelRamp := func(from, to *Segment) bool {
		if to.Road.Class != api.RoadClassRamp || isLabeled[to.Index] {
			return false
		}
		to.Road.Name, to.Road.Ref, to.Road.Direction = from.Road.Name, from.Road.Ref, from.Road.Direction
		isLabeled[to.Index] = true
		return true
	}
	n.propagateLabels(isFreeway, n.listPredecessorsOnRamp, labelRamp)
	n.propagateLabels(isFreeway, func(segment *Segment) []SegmentIndex { return n.Outgoing(segment.To) }, labelRamp)

	n.labelCrossStreets()
}

// propagateLabels searches breadth-first from the seeds, through each segment that copyLabel accepts.
func (n *Network) propagateLabels(isSeed func(*Segment) bool, listNext func(*Segment) []SegmentIndex, copyLabel func(from, to *Segment) bool) {
	isVisited := make([]bool, len(n.segments))
	var queue []*Segment
	for index := range n.segments {
		if isSeed(&n.segments[index]) {
			isVisited[index] = true
			queue = append(queue, &n.segments[index])
		}
	}
	for ; len(queue) > 0; queue = queue[1:] {
		for _, index := range listNext(queue[0]) {
			if !isVisited[index] && copyLabel(queue[0], &n.segments[index]) {
				isVisited[index] = true
				queue = append(queue, &n.segments[index])
			}
		}
	}
}

func (n *Network) listNeighbors(segment *Segment) []SegmentIndex {
	return slices.Concat(n.Outgoing(segment.To), n.Incoming(segment.From))
}

// listPredecessorsOnRamp stops at a street, where an on-ramp begins and an off-ramp ends.
func (n *Network) listPredecessorsOnRamp(segment *Segment) []SegmentIndex {
	predecessors := n.Incoming(segment.From)
	if slices.ContainsFunc(predecessors, func(index SegmentIndex) bool { return !n.segments[index].Road.IsFreewayOrRamp() }) {
		return nil
	}
	return predecessors
}

// labelCrossStreets names a freeway by the nearest arterial, a major street by
// the nearest major street, and a residential street by a street that it meets.
func (n *Network) labelCrossStreets() {
	arterials := newSpatialGrid(n.Coverage, n.segments, func(segment *Segment) bool {
		return segment.Road.Class == api.RoadClassArterial
	})
	majorStreets := newSpatialGrid(n.Coverage, n.segments, func(segment *Segment) bool {
		return segment.Road.Class == api.RoadClassArterial || segment.Road.Class == api.RoadClassCollector
	})
	for index := range n.segments {
		segment := &n.segments[index]
		switch {
		case isReverseDirection(segment):
			segment.Road.CrossStreet = n.segments[segment.Reverse].Road.CrossStreet
		case segment.Road.IsFreewayOrRamp():
			segment.Road.CrossStreet = n.findCrossingStreet(arterials, segment)
		case segment.Road.Class == api.RoadClassResidential:
			segment.Road.CrossStreet = n.findAdjoiningStreet(segment)
		default:
			segment.Road.CrossStreet = n.findCrossingStreet(majorStreets, segment)
		}
	}
}

func (n *Network) findAdjoiningStreet(segment *Segment) string {
	for _, index := range n.listNeighbors(segment) {
		if road := n.segments[index].Road; road.Name != "" && road.Name != segment.Road.Name && !road.IsFreewayOrRamp() {
			return road.Name
		}
	}
	return ""
}

func (n *Network) findCrossingStreet(candidates *spatialGrid, segment *Segment) string {
	midpoint, headingDeg := segment.Midpoint(), segment.HeadingDeg()
	for _, radiusMi := range []float64{0.25, 0.6, 1.5} {
		name := ""
		for _, index := range candidates.findSegments(geo.NewBounds(midpoint).Pad(radiusMi)) {
			other := &n.segments[index]
			if other.Road.Name == "" || other.Road.Name == segment.Road.Name {
				continue
			}
			projection, isNearer := geo.ProjectWithin(other.Geometry, midpoint, radiusMi)
			if isNearer && IsCrossing(headingDeg, projection.HeadingDeg) {
				name, radiusMi = other.Road.Name, projection.DistanceMi
			}
		}
		if name != "" {
			return name
		}
	}
	return ""
}

// IsCrossing reports whether roads with these headings cross rather than run side by side.
func IsCrossing(firstDeg, secondDeg float64) bool {
	angleDeg := geo.HeadingDifferenceDeg(firstDeg, secondDeg)
	return min(angleDeg, 180-angleDeg) >= minCrossingAngleDeg
}
