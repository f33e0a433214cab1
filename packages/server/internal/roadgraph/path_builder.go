package roadgraph

import (
	"math"

	"covey.app/server/internal/geo"
)

// toleranceMi exceeds the error of rounding two points to polyline precision.
const toleranceMi = 2 / geo.MetersPerMile

// PathBuilder assembles a path in driving order. AlignPath accepts the
// geometry and segment ids of the result. The zero value is ready to use.
type PathBuilder struct {
	path Path
	// The latest segment is held back, because the next call may extend it.
	pending        *Segment
	startMi, endMi float64
}

// AddSegment appends the part of segment from startMi to endMi.
func (b *PathBuilder) AddSegment(segment *Segment, startMi, endMi float64) {
	if segment == b.pending && math.Abs(startMi-b.endMi) < toleranceMi {
		b.endMi = endMi
		return
	}
	b.flushSegment()
	b.pending, b.startMi, b.endMi = segment, startMi, endMi
}

// AddPoint appends a straight off-network line to point.
func (b *PathBuilder) AddPoint(point geo.Point) {
	b.flushSegment()
	b.connectTo(point.Round())
}

// Build returns the path. It has no spans when nothing of measurable length was added.
func (b *PathBuilder) Build() Path {
	b.flushSegment()
	return b.path
}

func (b *PathBuilder) connectTo(point geo.Point) {
	if count := len(b.path.Geometry); count > 0 {
		gapMi := geo.DistanceMi(b.path.Geometry[count-1], point)
		if gapMi == 0 {
			return
		}
		b.path.appendSpan(nil, 0, gapMi)
	}
	b.path.Geometry = append(b.path.Geometry, point)
}

func (b *PathBuilder) flushSegment() {
	segment := b.pending
	if segment == nil {
		return
	}
	b.pending = nil
	line, lengthMi := segment.Geometry, segment.LengthMi
	if b.startMi > 0 || b.endMi < segment.LengthMi {
		line = sliceLine(segment.Geometry, b.startMi, b.endMi)
		lengthMi = geo.LengthMi(line)
	}
	if lengthMi == 0 {
		return
	}
	b.connectTo(line[0])
	b.path.Geometry = append(b.path.Geometry, line[1:]...)
	b.path.appendSpan(segment, b.startMi, lengthMi)
}

// sliceLine returns part of a line at polyline precision. An end near a
// vertex moves onto it, since rounding could reverse so short an edge.
func sliceLine(whole []geo.Point, startMi, endMi float64) []geo.Point {
	line := geo.Slice(whole, startMi, endMi)
	last := len(line) - 1
	line[0], line[last] = roundToVertex(whole, line[0]), roundToVertex(whole, line[last])
	if line[0] == line[1] {
		line = line[1:]
	}
	if last = len(line) - 1; last > 0 && line[last] == line[last-1] {
		line = line[:last]
	}
	return line
}

func roundToVertex(line []geo.Point, point geo.Point) geo.Point {
	rounded, nearestMi := point.Round(), toleranceMi
	for _, vertex := range line {
		if distanceMi := geo.DistanceMi(vertex, point); distanceMi < nearestMi {
			rounded, nearestMi = vertex, distanceMi
		}
	}
	return rounded
}
