package routing

import (
	"slices"
	"sync"

	"covey.app/server/internal/minheap"
)

// rank is a vertex's position in the elimination order.
type rank = int32

const noRank rank = -1

// hierarchy is the part of a contraction hierarchy that does not depend on costs.
// Each edge joins a rank to a higher one; a rank's edges are sorted by that head.
type hierarchy struct {
	graph      *turnGraph
	ranks      []rank  // by vertex
	firstEdges []int32 // by rank, with one more for the end
	heads      []rank  // by edge
	parents    []rank  // by rank, in the elimination tree; noRank for a root
	arcEdges   []int32 // by arc of graph; unused for a loop
	// searchPool holds *upwardSearch values, which are as large as the graph.
	searchPool sync.Pool
}

func newHierarchy(graph *turnGraph) *hierarchy {
	order, upperNeighbors := eliminateVertices(graph)
	h := &hierarchy{graph: graph, ranks: make([]rank, len(order)), firstEdges: make([]int32, len(order)+1)}
	for position, eliminated := range order {
		h.ranks[eliminated] = rank(position)
	}
	h.parents = slices.Repeat([]rank{noRank}, len(order))
	for position, eliminated := range order {
		for _, neighbor := range upperNeighbors[eliminated] {
			h.heads = append(h.heads, h.ranks[neighbor])
		}
		if heads := h.heads[h.firstEdges[position]:]; len(heads) > 0 {
			slices.Sort(heads)
			h.parents[position] = heads[0]
		}
		h.firstEdges[position+1] = int32(len(h.heads))
	}
	h.arcEdges = make([]int32, len(graph.arcs))
	for index, arc := range graph.arcs {
		h.arcEdges[index] = h.findEdge(h.ranks[arc.from], h.ranks[arc.to])
	}
	h.searchPool.New = func() any { return newUpwardSearch(len(order)) }
	return h
}

// eliminateVertices repeatedly removes the vertex with the lowest degree plus half its
// depth in the elimination tree, and connects its neighbors. It returns the
// order, and each vertex's neighbors at the time of its removal.
func eliminateVertices(graph *turnGraph) (order []vertex, neighbors [][]vertex) {
	neighbors = make([][]vertex, graph.vertexCount)
	for _, arc := range graph.arcs {
		if arc.from != arc.to && !slices.Contains(neighbors[arc.from], arc.to) {
			neighbors[arc.from] = append(neighbors[arc.from], arc.to)
			neighbors[arc.to] = append(neighbors[arc.to], arc.from)
		}
	}

	depths := make([]int32, graph.vertexCount)
	computePriority := func(v vertex) float64 { return float64(len(neighbors[v])) + float64(depths[v])/2 }
	var queue minheap.Heap[vertex]
	for v := range vertex(graph.vertexCount) {
		queue.Push(v, computePriority(v))
	}

	isEliminated := make([]bool, graph.vertexCount)
	isAdjacent := make([]bool, graph.vertexCount)
	for queue.Len() > 0 {
		eliminated, priority := queue.Pop()
		if isEliminated[eliminated] || priority != computePriority(eliminated) {
			continue
		}
		isEliminated[eliminated] = true
		order = append(order, eliminated)
		for _, neighbor := range neighbors[eliminated] {
			oldPriority := computePriority(neighbor)
			merged := mergeVertices(neighbors[neighbor], neighbors[eliminated], isAdjacent)
			neighbors[neighbor] = slices.DeleteFunc(merged, func(v vertex) bool { return v == eliminated || v == neighbor })
			depths[neighbor] = max(depths[neighbor], depths[eliminated]+1)
			if newPriority := computePriority(neighbor); newPriority != oldPriority {
				queue.Push(neighbor, newPriority)
			}
		}
	}
	return order, neighbors
}

// mergeVertices appends to set the additions that it lacks. isMember is scratch space, all false.
func mergeVertices(set, additions []vertex, isMember []bool) []vertex {
	for _, v := range set {
		isMember[v] = true
	}
	for _, v := range additions {
		if !isMember[v] {
			set = append(set, v)
		}
	}
	for _, v := range set {
		isMember[v] = false
	}
	return set
}

// findEdge returns the edge between two adjacent ranks, given in either order.
func (h *hierarchy) findEdge(a, b rank) int32 {
	low, high := min(a, b), max(a, b)
	offset, _ := slices.BinarySearch(h.heads[h.firstEdges[low]:h.firstEdges[low+1]], high)
	return h.firstEdges[low] + int32(offset)
}
