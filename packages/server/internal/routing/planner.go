package routing

import (
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// minPathLengthMi rejects a start and an end that snap to nearly the same position.
const minPathLengthMi = 0.02

// Errors of FindPath and FindAlternatePath, besides those of roadgraph.Network.FindNearest.
var (
	ErrWaypointsTooClose = apperror.Unprocessable("waypoints_too_close", "The start and end are the same place. Move one of them or add a stop.")
	ErrNoPath            = apperror.Unprocessable("no_path", "No roads connect these places. Try moving one of them.")
	ErrNoDifferentPath   = apperror.Unprocessable("no_different_path", "There is no other reasonable way to go. You can record one instead.")
)

// Planner finds paths on one network under one set of conditions. It is
// immutable and safe for concurrent use.
type Planner struct {
	metric        *metric
	freeFlowCosts []float32
	costs         []float32
}

// NewPlanner preprocesses network and returns a planner for free-flow speeds.
func NewPlanner(network *roadgraph.Network) *Planner {
	costs := computeFreeFlowCosts(network)
	return &Planner{metric: newHierarchy(newTurnGraph(network)).customize(costs), freeFlowCosts: costs, costs: costs}
}

// WithConditions returns a planner for conditions that shares p's preprocessing.
func (p *Planner) WithConditions(conditions Conditions) *Planner {
	costs := applyConditions(p.metric.graph.network, p.freeFlowCosts, conditions)
	return &Planner{metric: p.metric.customize(costs), freeFlowCosts: p.freeFlowCosts, costs: costs}
}

// FindPath returns the fastest path through waypoints, in order.
func (p *Planner) FindPath(waypoints []geo.Point) (roadgraph.Path, error) {
	return legPlanner{graph: p.metric.graph, costs: p.costs, search: p.metric.search}.findPath(waypoints)
}

func (p legPlanner) findPath(waypoints []geo.Point) (roadgraph.Path, error) {
	if len(waypoints) < 2 {
		return roadgraph.Path{}, ErrWaypointsTooClose
	}
	candidates, err := snapWaypoints(p.graph.network, waypoints)
	if err != nil {
		return roadgraph.Path{}, err
	}
	path, isFound := p.connectWaypoints(candidates)
	if !isFound {
		return roadgraph.Path{}, ErrNoPath
	}
	if path.LengthMi() < minPathLengthMi {
		return roadgraph.Path{}, ErrWaypointsTooClose
	}
	return path, nil
}
