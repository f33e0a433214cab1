// Package routing finds fastest paths with a customizable contraction hierarchy
// (Dibbelt, Strasser and Wagner, 2016).
package routing

import (
	"fmt"
	"slices"

	"covey.app/server/internal/roadgraph"
)

type vertex = int32

const noVertex vertex = -1

// arc is a segment as driven from one vertex.
type arc struct {
	from, to vertex
	segment  roadgraph.SegmentIndex
}

// turnGraph is the road network with its turn restrictions built in. Its
// vertices are the junctions, plus one copy of a junction for each proper
// prefix of a forbidden sequence. A copy lacks the arc that would complete the sequence.
type turnGraph struct {
	network     *roadgraph.Network
	vertexCount int
	// arcs starts with one arc per segment, by SegmentIndex, from its junction. The copies' arcs follow.
	arcs              []arc
	copyArcsByVertex  map[vertex][]arc
	copyArcsBySegment map[roadgraph.SegmentIndex][]arc
}

func newTurnGraph(network *roadgraph.Network) *turnGraph {
	graph := &turnGraph{
		network:           network,
		arcs:              make([]arc, len(network.Segments())),
		copyArcsByVertex:  map[vertex][]arc{},
		copyArcsBySegment: map[roadgraph.SegmentIndex][]arc{},
	}
	for index := range graph.arcs {
		segment := network.Segment(roadgraph.SegmentIndex(index))
		graph.arcs[index] = arc{from: vertex(segment.From), to: vertex(segment.To), segment: segment.Index}
	}

	automaton := newRestrictionAutomaton(network)
	graph.vertexCount = network.JunctionCount() + len(automaton.prefixes)
	for index, prefix := range automaton.prefixes {
		from := vertex(network.JunctionCount() + index)
		if len(prefix) == 1 {
			graph.arcs[prefix[0]].to = from
		}
		for _, exit := range network.Outgoing(network.Segment(prefix[len(prefix)-1]).To) {
			if to, isAllowed := automaton.findVertex(append(slices.Clone(prefix), exit)); isAllowed {
				copyArc := arc{from: from, to: to, segment: exit}
				graph.arcs = append(graph.arcs, copyArc)
				graph.copyArcsByVertex[from] = append(graph.copyArcsByVertex[from], copyArc)
				graph.copyArcsBySegment[exit] = append(graph.copyArcsBySegment[exit], copyArc)
			}
		}
	}
	return graph
}

// visitOutgoing calls visit with each arc that starts at from.
func (g *turnGraph) visitOutgoing(from vertex, visit func(arc)) {
	if int(from) < g.network.JunctionCount() {
		for _, index := range g.network.Outgoing(roadgraph.JunctionIndex(from)) {
			visit(g.arcs[index])
		}
		return
	}
	for _, copyArc := range g.copyArcsByVertex[from] {
		visit(copyArc)
	}
}

// listArcs returns every arc that drives segment.
func (g *turnGraph) listArcs(segment roadgraph.SegmentIndex) []arc {
	return append([]arc{g.arcs[segment]}, g.copyArcsBySegment[segment]...)
}

// restrictionAutomaton recognizes forbidden sequences, as in Aho-Corasick string matching.
type restrictionAutomaton struct {
	network        *roadgraph.Network
	prefixes       [][]roadgraph.SegmentIndex
	vertexByPrefix map[string]vertex
	isForbidden    map[string]bool
}

func newRestrictionAutomaton(network *roadgraph.Network) *restrictionAutomaton {
	automaton := &restrictionAutomaton{network: network, vertexByPrefix: map[string]vertex{}, isForbidden: map[string]bool{}}
	for _, sequence := range network.TurnRestrictions() {
		automaton.isForbidden[fmt.Sprint(sequence)] = true
		for length := 1; length < len(sequence); length++ {
			key := fmt.Sprint(sequence[:length])
			if _, isKnown := automaton.vertexByPrefix[key]; !isKnown {
				automaton.vertexByPrefix[key] = vertex(network.JunctionCount() + len(automaton.prefixes))
				automaton.prefixes = append(automaton.prefixes, sequence[:length])
			}
		}
	}
	return automaton
}

// findVertex returns the vertex reached by driving sequence: that of its longest
// suffix that is a prefix, or else its last junction. It returns false when a suffix is forbidden.
func (a *restrictionAutomaton) findVertex(sequence []roadgraph.SegmentIndex) (vertex, bool) {
	reached := vertex(a.network.Segment(sequence[len(sequence)-1]).To)
	for start := len(sequence) - 1; start >= 0; start-- {
		key := fmt.Sprint(sequence[start:])
		if a.isForbidden[key] {
			return noVertex, false
		}
		if copyVertex, isPrefix := a.vertexByPrefix[key]; isPrefix {
			reached = copyVertex
		}
	}
	return reached, true
}
