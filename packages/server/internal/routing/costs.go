package routing

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// Costs are minutes of driving plus these penalties, which steer the choice
// of a path and are not part of its estimate.
const (
	// exitPenaltyMin keeps a path from leaving a freeway only to rejoin it.
	exitPenaltyMin = 0.75
	// restrictedPenaltyMin is charged on entering a restricted road, so that only a waypoint on it justifies the entry.
	restrictedPenaltyMin = 60
	// closurePenaltyMin is finite, so that a waypoint behind a closure is still reachable.
	closurePenaltyMin = 300

	minSpeedMph    = 1
	minutesPerHour = 60
)

// Conditions is the live state of the roads, by segment id. Unknown ids are ignored.
type Conditions struct {
	// SpeedsMph omits segments without data, which count as free flow.
	SpeedsMph        map[string]float64
	ClosedSegmentIDs []string
}

func computeFreeFlowCosts(network *roadgraph.Network) []float32 {
	costs := make([]float32, len(network.Segments()))
	for index := range costs {
		segment := network.Segment(roadgraph.SegmentIndex(index))
		costs[index] = computeCost(network, segment, segment.FreeFlowMph)
	}
	return costs
}

// applyConditions returns a copy of freeFlowCosts with live speeds and closures.
func applyConditions(network *roadgraph.Network, freeFlowCosts []float32, conditions Conditions) []float32 {
	costs := slices.Clone(freeFlowCosts)
	for id, mph := range conditions.SpeedsMph {
		if segment, isFound := network.FindSegment(id); isFound {
			costs[segment.Index] = computeCost(network, segment, mph)
		}
	}
	for _, id := range conditions.ClosedSegmentIDs {
		if segment, isFound := network.FindSegment(id); isFound {
			costs[segment.Index] += closurePenaltyMin
		}
	}
	return costs
}

func computeCost(network *roadgraph.Network, segment *roadgraph.Segment, mph float64) float32 {
	follows := func(isMatch func(*roadgraph.Segment) bool) bool {
		return slices.ContainsFunc(network.Incoming(segment.From), func(index roadgraph.SegmentIndex) bool {
			return isMatch(network.Segment(index))
		})
	}
	penaltyMin := 0.0
	if segment.Road.Class == api.RoadClassRamp {
		// A probe's mean speed on a ramp includes the freeway before it.
		mph = min(mph, segment.FreeFlowMph)
		if follows(func(previous *roadgraph.Segment) bool { return previous.Road.Class == api.RoadClassFreeway }) {
			penaltyMin += exitPenaltyMin
		}
	}
	if segment.IsRestricted && follows(func(previous *roadgraph.Segment) bool { return !previous.IsRestricted }) {
		penaltyMin += restrictedPenaltyMin
	}
	return float32(segment.LengthMi/max(mph, minSpeedMph)*minutesPerHour + penaltyMin)
}
