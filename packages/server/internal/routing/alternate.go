package routing

import (
	"slices"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// maxSharedShare is the most of an alternate's length that any one avoided route may share.
	maxSharedShare = 0.6
	// An alternate may cost maxDetourFactor times the fastest path, plus detourAllowanceMin.
	maxDetourFactor    = 1.8
	detourAllowanceMin = 5
)

// avoidanceFactors multiply the driving time on avoided segments, each tried in turn.
var avoidanceFactors = []float32{1.4, 2, 4}

// FindAlternatePath returns the fastest path that it finds through waypoints that
// differs from each avoided route, given by its segment ids. It uses the penalty method.
func (p *Planner) FindAlternatePath(waypoints []geo.Point, avoidedRoutes [][]string) (roadgraph.Path, error) {
	fastest, err := p.FindPath(waypoints)
	if err != nil || isDifferent(fastest, avoidedRoutes) {
		return fastest, err
	}
	maxCost := maxDetourFactor*p.measureCost(fastest) + detourAllowanceMin
	graph := p.metric.graph
	for _, factor := range avoidanceFactors {
		costs := slices.Clone(p.costs)
		for _, id := range slices.Concat(avoidedRoutes...) {
			if segment, isFound := graph.network.FindSegment(id); isFound {
				costs[segment.Index] = factor * p.costs[segment.Index]
			}
		}
		path, err := legPlanner{graph: graph, costs: costs, search: newDijkstraSearch(graph, costs)}.findPath(waypoints)
		if err != nil {
			return roadgraph.Path{}, err
		}
		if p.measureCost(path) > maxCost {
			break
		}
		if isDifferent(path, avoidedRoutes) {
			return path, nil
		}
	}
	return roadgraph.Path{}, ErrNoDifferentPath
}

func (p *Planner) measureCost(path roadgraph.Path) float32 {
	var cost float32
	for _, span := range path.Spans {
		if span.Segment != nil {
			cost += legPlanner{costs: p.costs}.computePartialCost(span.Segment, span.LengthMi)
		}
	}
	return cost
}

func isDifferent(path roadgraph.Path, avoidedRoutes [][]string) bool {
	for _, segmentIDs := range avoidedRoutes {
		sortedIDs := slices.Sorted(slices.Values(segmentIDs))
		sharedMi := 0.0
		for _, span := range path.Spans {
			if span.Segment == nil {
				continue
			}
			if _, isShared := slices.BinarySearch(sortedIDs, span.Segment.ID); isShared {
				sharedMi += span.LengthMi
			}
		}
		if sharedMi > maxSharedShare*path.LengthMi() {
			return false
		}
	}
	return true
}
