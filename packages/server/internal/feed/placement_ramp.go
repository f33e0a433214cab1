package feed

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// maxRampSegmentCount limits the walk along a ramp to the freeway at its end.
const maxRampSegmentCount = 8

// placeOnRamp returns the nearest ramp that leaves l.rampFrom and joins l.rampTo, and never the
// mainline. A ramp directly under the event needs to match only one of the two, since the network
// may lack the other's route number.
func placeOnRamp(network *roadgraph.Network, l location) []roadgraph.Position {
	listPrevious := func(s *roadgraph.Segment) []roadgraph.SegmentIndex { return network.Incoming(s.From) }
	listNext := func(s *roadgraph.Segment) []roadgraph.SegmentIndex { return network.Outgoing(s.To) }
	hasFrom, hasTo := l.rampFrom.routeNumber != "", l.rampTo.routeNumber != ""

	var partialMatches []roadgraph.Position
	for _, position := range network.FindNearby(l.point, routeRadiusMi) {
		ramp := position.Segment
		if ramp.Road.Class != api.RoadClassRamp {
			continue
		}
		leavesFrom := hasFrom && reachesCarriageway(network, ramp, l.rampFrom, listPrevious, maxRampSegmentCount)
		joinsTo := hasTo && reachesCarriageway(network, ramp, l.rampTo, listNext, maxRampSegmentCount)
		isUnder := position.DistanceMi <= unnamedRadiusMi
		if leavesFrom == hasFrom && joinsTo == hasTo && (hasFrom || hasTo || isUnder) {
			return []roadgraph.Position{position}
		}
		if isUnder && (leavesFrom || joinsTo) {
			partialMatches = append(partialMatches, position)
		}
	}
	return selectFirst(partialMatches)
}

// reachesCarriageway follows ramps from ramp to target. It stops at a street, where an exit ends
// and an entrance begins.
func reachesCarriageway(network *roadgraph.Network, ramp *roadgraph.Segment, target carriageway, listNeighbors func(*roadgraph.Segment) []roadgraph.SegmentIndex, remainingCount int) bool {
	var ramps []*roadgraph.Segment
	meetsStreet := false
	for _, index := range listNeighbors(ramp) {
		switch neighbor := network.Segment(index); {
		case neighbor.Road.Class == api.RoadClassRamp:
			ramps = append(ramps, neighbor)
		case target.includes(neighbor):
			return true
		case neighbor.Road.Class != api.RoadClassFreeway:
			meetsStreet = true
		}
	}
	return !meetsStreet && remainingCount > 1 && slices.ContainsFunc(ramps, func(next *roadgraph.Segment) bool {
		return reachesCarriageway(network, next, target, listNeighbors, remainingCount-1)
	})
}
