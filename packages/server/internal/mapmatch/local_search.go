package mapmatch

import (
	"math"
	"slices"

	"covey.app/server/internal/minheap"
	"covey.app/server/internal/roadgraph"
)

const (
	// maxBackwardMi is how far noise can move a slow car backward along its segment.
	maxBackwardMi = 40 * meter
	// A move is at most detourFactor times the straight line, plus detourAllowanceMi.
	detourFactor      = 1.6
	detourAllowanceMi = 120 * meter
	// maxGapMi is the longest gap between observations that is filled with roads.
	maxGapMi = 3
)

// move is the shortest way between two positions.
type move struct {
	distanceMi float64 // negative when backward
	hasUTurn   bool
	// isDirect means that the move stays on one road between two junctions.
	isDirect bool
}

// label is the shortest way found to a junction.
type label struct {
	distanceMi  float64
	first, last roadgraph.SegmentIndex
}

// localSearch is Dijkstra's algorithm by length, bounded by a distance. It keeps
// its latest result, since consecutive calls mostly share their origin.
type localSearch struct {
	network *roadgraph.Network
	origin  roadgraph.JunctionIndex
	limitMi float64
	labels  map[roadgraph.JunctionIndex]label
	queue   minheap.Heap[roadgraph.JunctionIndex]
}

func (s *localSearch) findMove(from, to roadgraph.Position, straightMi float64) (move, bool) {
	if aheadMi := to.OffsetMi - from.OffsetMi; from.Segment == to.Segment && aheadMi >= -maxBackwardMi {
		return move{distanceMi: aheadMi, isDirect: true}, true
	}
	if from.Segment.Reverse == to.Segment.Index {
		return move{distanceMi: math.Abs(to.Segment.LengthMi - to.OffsetMi - from.OffsetMi), hasUTurn: true, isDirect: true}, true
	}
	remainingMi := from.Segment.LengthMi - from.OffsetMi
	limitMi := detourFactor*straightMi + detourAllowanceMi - remainingMi
	if straightMi > maxGapMi || to.OffsetMi > limitMi {
		return move{}, false
	}
	s.explore(from.Segment.To, limitMi)
	label, isFound := s.labels[to.Segment.From]
	return move{
		distanceMi: remainingMi + label.distanceMi + to.OffsetMi,
		hasUTurn:   label.last != roadgraph.NoSegment && (label.first == from.Segment.Reverse || label.last == to.Segment.Reverse),
	}, isFound
}

func (s *localSearch) explore(origin roadgraph.JunctionIndex, limitMi float64) {
	if s.labels != nil && origin == s.origin && limitMi == s.limitMi {
		return
	}
	s.origin, s.limitMi = origin, limitMi
	s.labels = map[roadgraph.JunctionIndex]label{origin: {first: roadgraph.NoSegment, last: roadgraph.NoSegment}}
	s.queue.Push(origin, 0)
	for s.queue.Len() > 0 {
		junction, distanceMi := s.queue.Pop()
		current := s.labels[junction]
		if distanceMi > current.distanceMi {
			continue
		}
		for _, index := range s.network.Outgoing(junction) {
			segment := s.network.Segment(index)
			next := label{distanceMi: distanceMi + segment.LengthMi, first: current.first, last: index}
			if known, isKnown := s.labels[segment.To]; next.distanceMi > limitMi || isKnown && known.distanceMi <= next.distanceMi {
				continue
			}
			if junction == origin {
				next.first = index
			}
			s.labels[segment.To] = next
			s.queue.Push(segment.To, next.distanceMi)
		}
	}
}

// listSegments returns the segments from the latest search's origin to junction.
func (s *localSearch) listSegments(junction roadgraph.JunctionIndex) []*roadgraph.Segment {
	var segments []*roadgraph.Segment
	for junction != s.origin {
		segment := s.network.Segment(s.labels[junction].last)
		segments = append(segments, segment)
		junction = segment.From
	}
	slices.Reverse(segments)
	return segments
}
