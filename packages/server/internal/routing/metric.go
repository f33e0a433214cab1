package routing

import (
	"math"

	"covey.app/server/internal/roadgraph"
)

var infinity = float32(math.Inf(1))

// weight is the cheapest known way along one direction of a hierarchy edge.
type weight struct {
	cost float32
	// via is the rank in the middle of a shortcut, or the complement (^) of a SegmentIndex.
	via int32
}

// metric is a hierarchy customized for one set of segment costs. It is immutable.
type metric struct {
	*hierarchy
	upward   []weight // by edge, from the lower rank to the higher
	downward []weight
}

// customize computes every edge's weights in one pass over the lower triangles.
func (h *hierarchy) customize(costs []float32) *metric {
	upward, downward := make([]weight, len(h.heads)), make([]weight, len(h.heads))
	for edge := range h.heads {
		upward[edge].cost, downward[edge].cost = infinity, infinity
	}
	for index, arc := range h.graph.arcs {
		edge, via := h.arcEdges[index], ^int32(arc.segment)
		if from, to := h.ranks[arc.from], h.ranks[arc.to]; from < to {
			upward[edge].relax(costs[arc.segment], via)
		} else if from > to {
			downward[edge].relax(costs[arc.segment], via)
		}
	}

	for low := range rank(len(h.ranks)) {
		endEdge := h.firstEdges[low+1]
		for toMiddle := h.firstEdges[low]; toMiddle < endEdge; toMiddle++ {
			// The remaining heads of low are also heads of the middle rank, in the same order.
			top := h.firstEdges[h.heads[toMiddle]]
			for toHigh := toMiddle + 1; toHigh < endEdge; toHigh++ {
				for h.heads[top] != h.heads[toHigh] {
					top++
				}
				upward[top].relax(downward[toMiddle].cost+upward[toHigh].cost, low)
				downward[top].relax(downward[toHigh].cost+upward[toMiddle].cost, low)
			}
		}
	}
	return &metric{hierarchy: h, upward: upward, downward: downward}
}

func (w *weight) relax(cost float32, via int32) {
	if cost < w.cost {
		*w = weight{cost: cost, via: via}
	}
}

func (m *metric) getWeight(from, to rank) weight {
	if from < to {
		return m.upward[m.findEdge(from, to)]
	}
	return m.downward[m.findEdge(from, to)]
}

// appendSegments appends the segments that the edge between two ranks stands for.
func (m *metric) appendSegments(segments []roadgraph.SegmentIndex, from, to rank) []roadgraph.SegmentIndex {
	via := m.getWeight(from, to).via
	if via < 0 {
		return append(segments, roadgraph.SegmentIndex(^via))
	}
	return m.appendSegments(m.appendSegments(segments, from, via), via, to)
}
