package roadgraph

import "slices"

// markLargestComponent sets IsConnected, using Kosaraju's algorithm. Only Build calls it.
func (n *Network) markLargestComponent() {
	isVisited := make([]bool, n.junctionCount)
	finishOrder := make([]JunctionIndex, 0, n.junctionCount)
	var visitForward func(JunctionIndex)
	visitForward = func(junction JunctionIndex) {
		if isVisited[junction] {
			return
		}
		isVisited[junction] = true
		for _, index := range n.Outgoing(junction) {
			visitForward(n.segments[index].To)
		}
		finishOrder = append(finishOrder, junction)
	}
	for junction := range n.junctionCount {
		visitForward(JunctionIndex(junction))
	}

	// A component is named by its root junction.
	roots := make([]JunctionIndex, n.junctionCount)
	sizes := make([]int, n.junctionCount)
	clear(isVisited)
	var visitBackward func(junction, root JunctionIndex)
	visitBackward = func(junction, root JunctionIndex) {
		if isVisited[junction] {
			return
		}
		isVisited[junction], roots[junction] = true, root
		sizes[root]++
		for _, index := range n.Incoming(junction) {
			visitBackward(n.segments[index].From, root)
		}
	}
	for _, junction := range slices.Backward(finishOrder) {
		visitBackward(junction, junction)
	}

	largest := JunctionIndex(slices.Index(sizes, slices.Max(sizes)))
	for index := range n.segments {
		segment := &n.segments[index]
		segment.IsConnected = roots[segment.From] == largest && roots[segment.To] == largest
	}
}
