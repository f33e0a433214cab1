package routing

import (
	"slices"

	"covey.app/server/internal/minheap"
)

// newDijkstraSearch returns a search that needs no customization, for costs that are used only once.
func newDijkstraSearch(graph *turnGraph, segmentCosts []float32) searchFunc {
	return func(sources, targets []terminal) searchResult {
		costs := slices.Repeat([]float32{infinity}, graph.vertexCount)
		arrivals := make([]arc, graph.vertexCount)
		var queue minheap.Heap[vertex]
		relax := func(arrival arc, cost float32) {
			if cost < costs[arrival.to] {
				costs[arrival.to], arrivals[arrival.to] = cost, arrival
				queue.Push(arrival.to, float64(cost))
			}
		}
		for _, source := range sources {
			relax(arc{from: noVertex, to: source.vertex}, source.cost)
		}

		result := searchResult{cost: infinity}
		for queue.Len() > 0 {
			current, priority := queue.Pop()
			cost := float32(priority)
			if cost >= result.cost {
				break
			}
			if cost > costs[current] {
				continue
			}
			for _, target := range targets {
				if target.vertex == current && cost+target.cost < result.cost {
					result.cost, result.target = cost+target.cost, current
				}
			}
			graph.visitOutgoing(current, func(next arc) { relax(next, cost+segmentCosts[next.segment]) })
		}
		if result.cost == infinity {
			return result
		}

		for result.source = result.target; arrivals[result.source].from != noVertex; result.source = arrivals[result.source].from {
			result.segments = append(result.segments, arrivals[result.source].segment)
		}
		slices.Reverse(result.segments)
		return result
	}
}
