package trafficmap

import (
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// maxChainTurnDeg ends a chain at a sharp turn or a U-turn between two carriageways.
const maxChainTurnDeg = 60

// chain is consecutive segments of one road, class and direction.
type chain struct {
	links  []link
	class  api.RoadClass
	bounds geo.Bounds
}

// link copies what a request reads of every segment, so that a chain is contiguous in memory.
type link struct {
	segment               *roadgraph.Segment
	id                    string
	start                 geo.Point
	lengthMi, freeFlowMph float64
}

// buildChains puts every segment but the residential ones in exactly one chain.
func buildChains(network *roadgraph.Network) []chain {
	segments := network.Segments()
	successors := make([]*roadgraph.Segment, len(segments))
	hasPredecessor := make([]bool, len(segments))
	isChained := make([]bool, len(segments))
	for index := range segments {
		if segments[index].Road.Class == api.RoadClassResidential {
			isChained[index] = true
		} else if successor := findSuccessor(network, &segments[index], hasPredecessor); successor != nil {
			successors[index], hasPredecessor[successor.Index] = successor, true
		}
	}

	var chains []chain
	// The second pass starts anywhere, and so picks up rings.
	for _, isHeadRequired := range []bool{true, false} {
		for index := range segments {
			if isChained[index] || (isHeadRequired && hasPredecessor[index]) {
				continue
			}
			first := &segments[index]
			current := chain{class: first.Road.Class, bounds: geo.NewBounds(first.Geometry[0])}
			for segment := first; segment != nil && !isChained[segment.Index]; segment = successors[segment.Index] {
				isChained[segment.Index] = true
				current.links = append(current.links, link{segment, segment.ID, segment.Geometry[0], segment.LengthMi, segment.FreeFlowMph})
				current.bounds = current.bounds.Extend(segment.Geometry[len(segment.Geometry)-1])
			}
			chains = append(chains, current)
		}
	}
	return chains
}

// findSuccessor returns the straightest unclaimed continuation of segment on its road, or nil.
func findSuccessor(network *roadgraph.Network, segment *roadgraph.Segment, isClaimed []bool) *roadgraph.Segment {
	var successor *roadgraph.Segment
	smallestTurnDeg := float64(maxChainTurnDeg)
	for _, index := range network.Outgoing(segment.To) {
		candidate := network.Segment(index)
		if isClaimed[index] || candidate.Road.Class != segment.Road.Class || candidate.Road.Name != segment.Road.Name {
			continue
		}
		if turnDeg := geo.HeadingDifferenceDeg(segment.HeadingDeg(), candidate.HeadingDeg()); turnDeg < smallestTurnDeg {
			successor, smallestTurnDeg = candidate, turnDeg
		}
	}
	return successor
}
