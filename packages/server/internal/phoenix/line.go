package phoenix

import (
	"cmp"
	"math"
	"slices"
)

// toleranceMi absorbs rounding errors where a street ends exactly on another.
const toleranceMi = 1e-6

// station is a point of a line with its distance from the line's start.
type station struct {
	position vector
	offsetMi float64
}

// line is a road under construction: its shape, and the junctions added to it so far.
type line struct {
	vertices  []station
	junctions []station
}

func newLine(points []vector) *line {
	vertices := []station{{points[0], 0}}
	for i := 1; i < len(points); i++ {
		edgeMi := points[i].subtract(points[i-1]).length()
		vertices = append(vertices, station{points[i], vertices[i-1].offsetMi + edgeMi})
	}
	return &line{vertices: vertices}
}

func (l *line) contains(offsetMi float64) bool {
	return offsetMi >= 0 && offsetMi <= l.vertices[len(l.vertices)-1].offsetMi
}

func (l *line) findPose(offsetMi float64) pose {
	end := 1
	for end < len(l.vertices)-1 && l.vertices[end].offsetMi < offsetMi {
		end++
	}
	from, to := l.vertices[end-1], l.vertices[end]
	heading := to.position.subtract(from.position).normalize()
	return pose{from.position.add(heading.scale(offsetMi - from.offsetMi)), heading}
}

// addJunction adds a node at offsetMi for another way to share.
func (l *line) addJunction(offsetMi float64) pose {
	junction := l.findPose(offsetMi)
	l.junctions = append(l.junctions, station{junction.position, offsetMi})
	return junction
}

// findNearestOffset returns the offset of the point of the line nearest to target.
func (l *line) findNearestOffset(target vector) float64 {
	nearestOffsetMi, nearestDistanceMi := 0.0, math.Inf(1)
	for i, to := range l.vertices[1:] {
		from := l.vertices[i]
		heading := to.position.subtract(from.position).normalize()
		alongMi := min(max(target.subtract(from.position).dot(heading), 0), to.offsetMi-from.offsetMi)
		distanceMi := from.position.add(heading.scale(alongMi)).subtract(target).length()
		if distanceMi < nearestDistanceMi {
			nearestOffsetMi, nearestDistanceMi = from.offsetMi+alongMi, distanceMi
		}
	}
	return nearestOffsetMi
}

// crossing is a point that two lines share, with its offset on each.
type crossing struct{ offsetMi, otherOffsetMi float64 }

// findCrossings returns the points where l crosses or touches other. Parallel edges never cross.
func (l *line) findCrossings(other *line) []crossing {
	var crossings []crossing
	for i, to := range l.vertices[1:] {
		from := l.vertices[i]
		edge := to.position.subtract(from.position)
		for j, otherTo := range other.vertices[1:] {
			otherFrom := other.vertices[j]
			otherEdge := otherTo.position.subtract(otherFrom.position)
			determinant := edge.cross(otherEdge)
			if determinant == 0 {
				continue
			}
			gap := otherFrom.position.subtract(from.position)
			offsetMi, isOnEdge := scaleToEdge(gap.cross(otherEdge)/determinant, from, to)
			otherOffsetMi, isOnOtherEdge := scaleToEdge(gap.cross(edge)/determinant, otherFrom, otherTo)
			if isOnEdge && isOnOtherEdge {
				crossings = append(crossings, crossing{offsetMi, otherOffsetMi})
			}
		}
	}
	return crossings
}

func scaleToEdge(fraction float64, from, to station) (offsetMi float64, isOnEdge bool) {
	offsetMi = from.offsetMi + fraction*(to.offsetMi-from.offsetMi)
	return offsetMi, offsetMi >= from.offsetMi-toleranceMi && offsetMi <= to.offsetMi+toleranceMi
}

func compareOffsets(a, b station) int { return cmp.Compare(a.offsetMi, b.offsetMi) }

// listPoints returns the vertices and junctions from fromMi to toMi, in order.
func (l *line) listPoints(fromMi, toMi float64) []vector {
	stations := slices.Concat(l.vertices, l.junctions)
	slices.SortStableFunc(stations, compareOffsets)
	var points []vector
	for _, s := range stations {
		if s.offsetMi >= fromMi && s.offsetMi <= toMi {
			points = append(points, s.position)
		}
	}
	return points
}
