package community

import (
	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// minMemberMi is how much of a route makes a driver a member. A shorter route takes half its length.
const minMemberMi = 1.0

// countedRoute is the part of a route on which drivers are counted.
type countedRoute struct {
	// spans has each segment once, at its first pass, in driving order.
	spans []countedSpan
	// requiredMi is how much of the spans a member has driven.
	requiredMi float64
	lengthMi   float64
}

// countedSpan is small, because every subscribed driver holds a route of them.
type countedSpan struct {
	segment roadgraph.SegmentKey
	// mile is the whole mile of the route that has the span's middle.
	mile     int32
	lengthMi float32
}

func newCountedRoute(path roadgraph.Path) countedRoute {
	route := countedRoute{spans: make([]countedSpan, 0, len(path.Spans)), lengthMi: path.LengthMi(), requiredMi: minMemberMi}
	isListed := make(map[*roadgraph.Segment]bool, len(path.Spans))
	countedMi := 0.0
	for _, span := range path.Spans {
		if isCounted(span) && !isListed[span.Segment] {
			isListed[span.Segment] = true
			route.spans = append(route.spans, countedSpan{
				segment: roadgraph.NewSegmentKey(span.Segment.ID), mile: int32(span.OffsetMi + span.LengthMi/2), lengthMi: float32(span.LengthMi),
			})
			countedMi += span.LengthMi
		}
	}
	if countedMi < minMemberMi {
		route.requiredMi = countedMi / 2
	}
	return route
}

// isCounted leaves out residential streets, where a count would point at homes.
func isCounted(span roadgraph.Span) bool {
	return span.Segment != nil && span.Segment.Road.Class != api.RoadClassResidential
}
