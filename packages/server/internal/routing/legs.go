package routing

import (
	"slices"

	"covey.app/server/internal/roadgraph"
)

const (
	// turnAroundPenaltyMin is charged for leaving a stop the way that the path came.
	turnAroundPenaltyMin = 0.5
	// snapPenaltyMinPerMi prefers the side of a divided road that the waypoint is on.
	snapPenaltyMinPerMi = 20
)

// visit is the cheapest way found to a position that stands for a waypoint.
type visit struct {
	position roadgraph.Position
	cost     float32
	previous *visit // nil at the start
	// between lists the whole segments from previous to position. It is unused when isSameSegment.
	between       []roadgraph.SegmentIndex
	isSameSegment bool
	isTurnAround  bool
}

// legPlanner connects waypoints with one search function and the costs that it uses.
type legPlanner struct {
	graph  *turnGraph
	costs  []float32
	search searchFunc
}

// connectWaypoints picks one candidate per waypoint, by dynamic programming, so that the whole path is cheapest.
func (p legPlanner) connectWaypoints(candidates [][]roadgraph.Position) (roadgraph.Path, bool) {
	var visits []*visit
	for _, position := range candidates[0] {
		visits = append(visits, &visit{position: position, cost: computeSnapPenalty(position)})
	}
	for _, stop := range candidates[1 : len(candidates)-1] {
		var arrivals []*visit
		for _, position := range stop {
			if arrival := p.findLeg(visits, []roadgraph.Position{position}); arrival != nil {
				arrivals = append(arrivals, arrival)
				if reverse, isTwoWay := p.graph.network.ReversePosition(position); isTwoWay {
					arrivals = append(arrivals, &visit{position: reverse, cost: arrival.cost + turnAroundPenaltyMin, previous: arrival, isTurnAround: true})
				}
			}
		}
		visits = arrivals
	}
	end := p.findLeg(visits, candidates[len(candidates)-1])
	if end == nil {
		return roadgraph.Path{}, false
	}
	var builder roadgraph.PathBuilder
	p.appendLegs(&builder, end)
	return builder.Build(), true
}

// findLeg returns the cheapest visit to any of destinations from any of origins, or nil.
func (p legPlanner) findLeg(origins []*visit, destinations []roadgraph.Position) *visit {
	var sources, targets []terminal
	var targetPositions []roadgraph.Position
	for _, origin := range origins {
		segment := origin.position.Segment
		cost := origin.cost + p.computePartialCost(segment, segment.LengthMi-origin.position.OffsetMi)
		sources = append(sources, terminal{vertex: p.graph.arcs[segment.Index].to, cost: cost})
	}
	for _, destination := range destinations {
		cost := p.computePartialCost(destination.Segment, destination.OffsetMi) + computeSnapPenalty(destination)
		for _, arc := range p.graph.listArcs(destination.Segment.Index) {
			targets = append(targets, terminal{vertex: arc.from, cost: cost})
			targetPositions = append(targetPositions, destination)
		}
	}

	var best *visit
	if result := p.search(sources, targets); result.cost < infinity {
		best = &visit{
			position: targetPositions[findCheapestTerminal(targets, result.target)],
			cost:     result.cost,
			previous: origins[findCheapestTerminal(sources, result.source)],
			between:  result.segments,
		}
	}
	for _, origin := range origins {
		for _, destination := range destinations {
			aheadMi := destination.OffsetMi - origin.position.OffsetMi
			if destination.Segment != origin.position.Segment || aheadMi < 0 {
				continue
			}
			cost := origin.cost + p.computePartialCost(destination.Segment, aheadMi) + computeSnapPenalty(destination)
			if best == nil || cost < best.cost {
				best = &visit{position: destination, cost: cost, previous: origin, isSameSegment: true}
			}
		}
	}
	return best
}

func (p legPlanner) computePartialCost(segment *roadgraph.Segment, lengthMi float64) float32 {
	return p.costs[segment.Index] * float32(max(0, lengthMi)/segment.LengthMi)
}

func computeSnapPenalty(position roadgraph.Position) float32 {
	return float32(position.DistanceMi * snapPenaltyMinPerMi)
}

// findCheapestTerminal returns the index of the cheapest terminal at v.
func findCheapestTerminal(terminals []terminal, v vertex) int {
	cheapest := slices.IndexFunc(terminals, func(t terminal) bool { return t.vertex == v })
	for index, terminal := range terminals {
		if terminal.vertex == v && terminal.cost < terminals[cheapest].cost {
			cheapest = index
		}
	}
	return cheapest
}

func (p legPlanner) appendLegs(builder *roadgraph.PathBuilder, end *visit) {
	if end.previous == nil {
		return
	}
	p.appendLegs(builder, end.previous)
	from, to := end.previous.position, end.position
	switch {
	case end.isTurnAround:
	case end.isSameSegment:
		builder.AddSegment(to.Segment, from.OffsetMi, to.OffsetMi)
	default:
		builder.AddSegment(from.Segment, from.OffsetMi, from.Segment.LengthMi)
		for _, index := range end.between {
			segment := p.graph.network.Segment(index)
			builder.AddSegment(segment, 0, segment.LengthMi)
		}
		builder.AddSegment(to.Segment, 0, to.OffsetMi)
	}
}
