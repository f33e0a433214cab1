package routing

import (
	"slices"

	"covey.app/server/internal/roadgraph"
)

// terminal is a vertex at which a search can start or end, for an added cost.
type terminal struct {
	vertex vertex
	cost   float32
}

// searchResult is the cheapest connection from any source to any target.
type searchResult struct {
	cost           float32 // infinity when there is none
	source, target vertex
	segments       []roadgraph.SegmentIndex
}

// searchFunc is implemented by metric.search and by Dijkstra's algorithm.
type searchFunc func(sources, targets []terminal) searchResult

// upwardSearch is one half of a query. Between queries every cost is infinity.
type upwardSearch struct {
	costs     []float32 // by rank
	previous  []rank
	isVisited []bool
	visited   []rank
}

func newUpwardSearch(rankCount int) *upwardSearch {
	return &upwardSearch{
		costs:     slices.Repeat([]float32{infinity}, rankCount),
		previous:  make([]rank, rankCount),
		isVisited: make([]bool, rankCount),
	}
}

// search walks the elimination tree upward from both ends and joins the halves where they are cheapest.
func (m *metric) search(sources, targets []terminal) searchResult {
	forward, backward := m.searchUpward(sources, m.upward), m.searchUpward(targets, m.downward)
	defer m.releaseSearch(forward)
	defer m.releaseSearch(backward)

	result, meeting := searchResult{cost: infinity}, noRank
	for _, r := range forward.visited {
		if cost := forward.costs[r] + backward.costs[r]; cost < result.cost {
			result.cost, meeting = cost, r
		}
	}
	if meeting == noRank {
		return result
	}

	ranks := forward.traceBack(meeting)
	slices.Reverse(ranks)
	ranks = append(ranks, backward.traceBack(meeting)[1:]...)
	for index := 1; index < len(ranks); index++ {
		result.segments = m.appendSegments(result.segments, ranks[index-1], ranks[index])
	}
	result.source, result.target = m.findVertex(sources, ranks[0]), m.findVertex(targets, ranks[len(ranks)-1])
	return result
}

// searchUpward relaxes the edges of the terminals' ancestors in rank order, so it needs no priority queue.
func (m *metric) searchUpward(terminals []terminal, weights []weight) *upwardSearch {
	search := m.searchPool.Get().(*upwardSearch)
	for _, terminal := range terminals {
		start := m.ranks[terminal.vertex]
		search.costs[start], search.previous[start] = min(search.costs[start], terminal.cost), noRank
		for r := start; r != noRank && !search.isVisited[r]; r = m.parents[r] {
			search.isVisited[r] = true
			search.visited = append(search.visited, r)
		}
	}
	slices.Sort(search.visited)

	costs, previous := search.costs, search.previous
	for _, r := range search.visited {
		baseCost, firstEdge, endEdge := costs[r], m.firstEdges[r], m.firstEdges[r+1]
		if baseCost == infinity {
			continue
		}
		edgeWeights := weights[firstEdge:endEdge]
		for index, head := range m.heads[firstEdge:endEdge] {
			if cost := baseCost + edgeWeights[index].cost; cost < costs[head] {
				costs[head], previous[head] = cost, r
			}
		}
	}
	return search
}

func (m *metric) releaseSearch(search *upwardSearch) {
	for _, r := range search.visited {
		search.costs[r], search.isVisited[r] = infinity, false
	}
	search.visited = search.visited[:0]
	m.searchPool.Put(search)
}

// traceBack returns the ranks from r down to the terminal that reached it.
func (s *upwardSearch) traceBack(r rank) []rank {
	var ranks []rank
	for ; r != noRank; r = s.previous[r] {
		ranks = append(ranks, r)
	}
	return ranks
}

func (m *metric) findVertex(terminals []terminal, r rank) vertex {
	return terminals[slices.IndexFunc(terminals, func(t terminal) bool { return m.ranks[t.vertex] == r })].vertex
}
