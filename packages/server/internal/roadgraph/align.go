package roadgraph

import (
	"math"
	"slices"

	"covey.app/server/internal/geo"
)

// AlignPath rebuilds a path from its geometry and segment ids. The geometry
// must follow each segment in order, for all or part of its length; whatever
// lies before, between or after them becomes an off-network span.
func (n *Network) AlignPath(geometry []geo.Point, segmentIDs []string) (Path, error) {
	segments := make([]*Segment, len(segmentIDs))
	for index, id := range segmentIDs {
		segment, isFound := n.FindSegment(id)
		if !isFound {
			return Path{}, ErrUnknownSegment
		}
		segments[index] = segment
	}
	path := Path{Geometry: slices.Compact(slices.Clone(geometry)), Spans: make([]Span, 0, len(segments))}
	if len(path.Geometry) < 2 {
		return Path{}, ErrGeometryMismatch
	}

	alignedCount := 0
	for line := path.Geometry; len(line) > 1; {
		edgeCount := 0
		if alignedCount < len(segments) {
			edgeCount = path.alignSegment(segments[alignedCount], line)
		}
		if edgeCount > 0 {
			alignedCount++
		} else {
			edgeCount = 1
			path.appendSpan(nil, 0, geo.DistanceMi(line[0], line[1]))
		}
		line = line[edgeCount:]
	}

	switch {
	case alignedCount == len(segments):
		return path, nil
	case areConnected(segments):
		return Path{}, ErrGeometryMismatch
	default:
		return Path{}, ErrSegmentsDisconnected
	}
}

// alignSegment appends a span for the leading edges of line that run forward
// along segment, and returns their count.
func (p *Path) alignSegment(segment *Segment, line []geo.Point) int {
	if count := len(segment.Geometry); count <= len(line) && slices.Equal(segment.Geometry, line[:count]) {
		p.appendSpan(segment, 0, segment.LengthMi)
		return count - 1
	}
	start, isOnSegment := geo.ProjectWithin(segment.Geometry, line[0], toleranceMi)
	if !isOnSegment {
		return 0
	}
	segmentEnd := segment.Geometry[len(segment.Geometry)-1]
	edgeCount, offsetMi := 0, start.OffsetMi
	for edgeCount+1 < len(line) && line[edgeCount] != segmentEnd {
		next, isOnSegment := geo.ProjectWithin(segment.Geometry, line[edgeCount+1], toleranceMi)
		advanceMi := next.OffsetMi - offsetMi
		edgeMi := geo.DistanceMi(line[edgeCount], line[edgeCount+1])
		isForward := advanceMi > 0 && math.Abs(advanceMi-edgeMi) <= toleranceMi
		if !isOnSegment || (!isForward && !followsOneEdge(segment.Geometry, line[edgeCount], line[edgeCount+1])) {
			break
		}
		edgeCount, offsetMi = edgeCount+1, next.OffsetMi
	}
	if edgeCount > 0 {
		p.appendSpan(segment, start.OffsetMi, geo.LengthMi(line[:edgeCount+1]))
	}
	return edgeCount
}

// followsOneEdge reports whether from and to lie in that order on one edge of line. Where a mapped
// road doubles back on itself, a projection on the whole line can land on the wrong pass.
func followsOneEdge(line []geo.Point, from, to geo.Point) bool {
	for index := 1; index < len(line); index++ {
		start, hasStart := geo.ProjectWithin(line[index-1:index+1], from, toleranceMi)
		end, hasEnd := geo.ProjectWithin(line[index-1:index+1], to, toleranceMi)
		if hasStart && hasEnd && start.OffsetMi < end.OffsetMi {
			return true
		}
	}
	return false
}

func areConnected(segments []*Segment) bool {
	for index := 1; index < len(segments); index++ {
		if segments[index-1].To != segments[index].From {
			return false
		}
	}
	return true
}
