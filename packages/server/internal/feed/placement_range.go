package feed

import (
	"slices"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// maxRangeSegmentCount limits the segments that one side of an event covers.
	maxRangeSegmentCount = 200
	// maxRangeDetourFactor limits a range's length relative to the straight line between its ends.
	maxRangeDetourFactor = 2
)

// extendToEnds replaces each of starts by the stretch of its road up to one of ends, in driving
// order. The feed gives the two ends in either order.
func extendToEnds(network *roadgraph.Network, starts, ends []roadgraph.Position) []roadgraph.Position {
	var positions []roadgraph.Position
	for _, start := range starts {
		stretch := []roadgraph.Position{start}
		for _, end := range ends {
			for _, found := range [][]roadgraph.Position{findStretch(network, start, end), findStretch(network, end, start)} {
				if len(found) > len(stretch) {
					stretch = found
				}
			}
		}
		positions = append(positions, stretch...)
	}
	return positions
}

// findStretch searches breadth-first along the road of from, without a U-turn. It returns from
// and the start of each later segment up to that of to, or nil.
func findStretch(network *roadgraph.Network, from, to roadgraph.Position) []roadgraph.Position {
	type step struct {
		position     roadgraph.Position
		previous     *step
		lengthMi     float64
		segmentCount int
	}
	maxLengthMi := maxRangeDetourFactor * geo.DistanceMi(from.Point, to.Point)
	isVisited := map[*roadgraph.Segment]bool{from.Segment: true}

	for queue := []*step{{from, nil, -from.OffsetMi, 1}}; len(queue) > 0; queue = queue[1:] {
		current, segment := queue[0], queue[0].position.Segment
		if segment == to.Segment {
			var stretch []roadgraph.Position
			for ; current != nil; current = current.previous {
				stretch = append(stretch, current.position)
			}
			slices.Reverse(stretch)
			return stretch
		}
		lengthMi := current.lengthMi + segment.LengthMi
		if lengthMi > maxLengthMi || current.segmentCount == maxRangeSegmentCount {
			continue
		}
		for _, index := range network.Outgoing(segment.To) {
			next := network.Segment(index)
			isUTurn := geo.HeadingDifferenceDeg(next.HeadingDeg(), segment.HeadingDeg()) >= minOppositeAngleDeg
			if !isVisited[next] && !isUTurn && isSameRoad(next, segment) {
				isVisited[next] = true
				start := roadgraph.Position{Segment: next, Projection: geo.Project(next.Geometry, next.Geometry[0])}
				queue = append(queue, &step{start, current, lengthMi, current.segmentCount + 1})
			}
		}
	}
	return nil
}
