package feed

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// maxRampSegmentCount limits the walk along a ramp to the freeway at its end.
const maxRampSegmentCount = 8

// placeOnRamp returns the nearest ramp that leaves l.rampFrom and joins l.rampTo. It never
// returns the mainline.
func placeOnRamp(network *roadgraph.Network, l location) []roadgraph.Position {
	listPrevious := func(s *roadgraph.Segment) []roadgraph.SegmentIndex { return network.Incoming(s.From) }
	listNext := func(s *roadgraph.Segment) []roadgraph.SegmentIndex { return network.Outgoing(s.To) }
	radiusMi := routeRadiusMi
	if l.rampFrom.routeNumber == "" && l.rampTo.routeNumber == "" {
		radiusMi = unnamedRadiusMi
	}

	for _, position := range network.FindNearby(l.point, radiusMi) {
		ramp := position.Segment
		if ramp.Road.Class == api.RoadClassRamp &&
			(l.rampFrom.routeNumber == "" || reachesCarriageway(network, ramp, l.rampFrom, listPrevious, maxRampSegmentCount)) &&
			(l.rampTo.routeNumber == "" || reachesCarriageway(network, ramp, l.rampTo, listNext, maxRampSegmentCount)) {
			return []roadgraph.Position{position}
		}
	}
	return nil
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
