package geo

import "math"

// Projection is the position on a line that is nearest to some point.
type Projection struct {
	Point      Point
	OffsetMi   float64 // from the start of the line to Point
	DistanceMi float64 // from the projected point to Point
	HeadingDeg float64 // of the line at Point
}

// LengthMi returns the length of line.
func LengthMi(line []Point) float64 {
	lengthMi := 0.0
	for index := 1; index < len(line); index++ {
		lengthMi += DistanceMi(line[index-1], line[index])
	}
	return lengthMi
}

// Project returns the position nearest to point on line, which has at least two points.
func Project(line []Point, point Point) Projection {
	projection, _ := ProjectWithin(line, point, math.Inf(1))
	return projection
}

// ProjectWithin is Project, but returns false when line is over radiusMi from point.
func ProjectWithin(line []Point, point Point, radiusMi float64) (Projection, bool) {
	// The search runs in a plane centered on point, in miles.
	scaleX := milesPerDegreeLng(point.Lat)
	bestEdge, bestFraction, bestSquared := -1, 0.0, radiusMi*radiusMi
	for edge := range len(line) - 1 {
		start, end := line[edge], line[edge+1]
		x, y := (start.Lng-point.Lng)*scaleX, (start.Lat-point.Lat)*milesPerDegree
		dx, dy := (end.Lng-start.Lng)*scaleX, (end.Lat-start.Lat)*milesPerDegree
		fraction := 0.0
		if dx != 0 || dy != 0 {
			fraction = min(1, max(0, -(x*dx+y*dy)/(dx*dx+dy*dy)))
		}
		x, y = x+fraction*dx, y+fraction*dy
		if squared := x*x + y*y; squared < bestSquared {
			bestEdge, bestFraction, bestSquared = edge, fraction, squared
		}
	}
	if bestEdge < 0 {
		return Projection{}, false
	}
	start, end := line[bestEdge], line[bestEdge+1]
	return Projection{
		Point:      Interpolate(start, end, bestFraction),
		OffsetMi:   LengthMi(line[:bestEdge+1]) + bestFraction*DistanceMi(start, end),
		DistanceMi: math.Sqrt(bestSquared),
		HeadingDeg: HeadingDeg(start, end),
	}, true
}

// Locate returns the point and heading at offsetMi along line, which has at
// least two points. An offset outside the line gives its nearer end.
func Locate(line []Point, offsetMi float64) (point Point, headingDeg float64) {
	for index := 1; index < len(line); index++ {
		start, end := line[index-1], line[index]
		edgeMi := DistanceMi(start, end)
		if offsetMi < edgeMi && edgeMi > 0 {
			return Interpolate(start, end, max(0, offsetMi/edgeMi)), HeadingDeg(start, end)
		}
		offsetMi -= edgeMi
	}
	last := len(line) - 1
	return line[last], HeadingDeg(line[last-1], line[last])
}

// Slice returns a copy of the part of line from startMi to endMi.
func Slice(line []Point, startMi, endMi float64) []Point {
	start, _ := Locate(line, startMi)
	end, _ := Locate(line, endMi)
	part := []Point{start}
	offsetMi := 0.0
	for index := 1; index < len(line)-1 && offsetMi < endMi; index++ {
		offsetMi += DistanceMi(line[index-1], line[index])
		if startMi < offsetMi && offsetMi < endMi {
			part = append(part, line[index])
		}
	}
	return append(part, end)
}
