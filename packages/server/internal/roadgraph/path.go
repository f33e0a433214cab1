package roadgraph

import "covey.app/server/internal/geo"

// OffNetworkMph is the assumed speed where a path follows no segment.
const OffNetworkMph = 25

// Span is a part of a path that follows one segment, or none.
type Span struct {
	Segment  *Segment // nil off the network
	OffsetMi float64  // from the start of the path
	LengthMi float64
	// SegmentOffsetMi is where the span starts on Segment. It covers LengthMi from there.
	SegmentOffsetMi float64
}

// FreeFlowMph returns the segment's free-flow speed, or OffNetworkMph.
func (s Span) FreeFlowMph() float64 {
	if s.Segment == nil {
		return OffNetworkMph
	}
	return s.Segment.FreeFlowMph
}

// Path is a line with the spans that cover it in order, without gaps.
type Path struct {
	Geometry []geo.Point
	Spans    []Span
}

// LengthMi returns the length of the geometry.
func (p Path) LengthMi() float64 {
	if len(p.Spans) == 0 {
		return 0
	}
	last := p.Spans[len(p.Spans)-1]
	return last.OffsetMi + last.LengthMi
}

// SegmentIDs returns the id of each span that is on the network. An id can repeat.
func (p Path) SegmentIDs() []string {
	ids := make([]string, 0, len(p.Spans))
	for _, span := range p.Spans {
		if span.Segment != nil {
			ids = append(ids, span.Segment.ID)
		}
	}
	return ids
}

// OffNetworkMi returns the length that follows no segment.
func (p Path) OffNetworkMi() float64 {
	lengthMi := 0.0
	for _, span := range p.Spans {
		if span.Segment == nil {
			lengthMi += span.LengthMi
		}
	}
	return lengthMi
}

// FindOffsets returns, in increasing order, each offset at which the path
// passes point on the segment segmentID. A loop gives several; a point on a
// part of the segment that the path does not cover gives none.
func (p Path) FindOffsets(segmentID string, point geo.Point) []float64 {
	var offsetsMi []float64
	for _, span := range p.Spans {
		if span.Segment == nil || span.Segment.ID != segmentID {
			continue
		}
		intoSpanMi := geo.Project(span.Segment.Geometry, point).OffsetMi - span.SegmentOffsetMi
		if -toleranceMi <= intoSpanMi && intoSpanMi <= span.LengthMi+toleranceMi {
			offsetsMi = append(offsetsMi, span.OffsetMi+min(span.LengthMi, max(0, intoSpanMi)))
		}
	}
	return offsetsMi
}

// appendSpan adds a span at the end. Consecutive off-network spans merge.
func (p *Path) appendSpan(segment *Segment, segmentOffsetMi, lengthMi float64) {
	if last := len(p.Spans) - 1; segment == nil && last >= 0 && p.Spans[last].Segment == nil {
		p.Spans[last].LengthMi += lengthMi
		return
	}
	p.Spans = append(p.Spans, Span{Segment: segment, OffsetMi: p.LengthMi(), LengthMi: lengthMi, SegmentOffsetMi: segmentOffsetMi})
}
