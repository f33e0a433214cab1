package phoenix

import (
	"math"

	"covey.app/server/internal/geo"
)

// Length of a degree at the latitude of Phoenix.
const (
	milesPerDegreeLat = 68.92
	milesPerDegreeLng = 57.77
)

// curveStepMi is the approximate spacing of the vertices of a freeway.
const curveStepMi = 0.1

// vector is a position or a direction on a plane measured in miles: x east, y north.
type vector struct{ x, y float64 }

func (c coordinate) toVector() vector {
	return vector{c[1] * milesPerDegreeLng, c[0] * milesPerDegreeLat}
}

func toVectors(coordinates []coordinate) []vector {
	vectors := make([]vector, len(coordinates))
	for i, c := range coordinates {
		vectors[i] = c.toVector()
	}
	return vectors
}

// toPoint rounds to five decimals, about a meter, so that equal positions become equal points.
func (v vector) toPoint() geo.Point {
	round := func(degrees float64) float64 { return math.Round(degrees*1e5) / 1e5 }
	return geo.Point{Lat: round(v.y / milesPerDegreeLat), Lng: round(v.x / milesPerDegreeLng)}
}

func (v vector) add(w vector) vector         { return vector{v.x + w.x, v.y + w.y} }
func (v vector) subtract(w vector) vector    { return vector{v.x - w.x, v.y - w.y} }
func (v vector) scale(factor float64) vector { return vector{v.x * factor, v.y * factor} }
func (v vector) dot(w vector) float64        { return v.x*w.x + v.y*w.y }
func (v vector) cross(w vector) float64      { return v.x*w.y - v.y*w.x }
func (v vector) length() float64             { return math.Hypot(v.x, v.y) }
func (v vector) normalize() vector           { return v.scale(1 / v.length()) }
func (v vector) rotateRight() vector         { return vector{v.y, -v.x} }

func interpolate(from, to vector, fraction float64) vector {
	return from.add(to.subtract(from).scale(fraction))
}

// pose is a position with a unit heading.
type pose struct{ position, heading vector }

// sampleCurve returns stepCount+1 points of the cubic Bézier curve between two poses.
func sampleCurve(from, to pose, stepCount int) []vector {
	handleMi := to.position.subtract(from.position).length() / 3
	first := from.position.add(from.heading.scale(handleMi))
	second := to.position.subtract(to.heading.scale(handleMi))

	points := []vector{from.position}
	for step := 1; step < stepCount; step++ {
		t := float64(step) / float64(stepCount)
		a := interpolate(from.position, first, t)
		b := interpolate(first, second, t)
		c := interpolate(second, to.position, t)
		points = append(points, interpolate(interpolate(a, b, t), interpolate(b, c, t), t))
	}
	return append(points, to.position)
}

// computePoses gives each point the heading from its predecessor to its successor, with the
// shorter of the two edges weighted more, so that a long straight does not bulge before a bend.
func computePoses(points []vector) []pose {
	poses := make([]pose, len(points))
	for i, point := range points {
		var heading vector
		for _, edge := range []vector{
			point.subtract(points[max(i-1, 0)]),
			points[min(i+1, len(points)-1)].subtract(point),
		} {
			if squaredLength := edge.dot(edge); squaredLength > 0 {
				heading = heading.add(edge.scale(1 / squaredLength))
			}
		}
		poses[i] = pose{point, heading.normalize()}
	}
	return poses
}

// sampleSpline returns a smooth curve through controlPoints.
func sampleSpline(controlPoints []vector) []vector {
	poses := computePoses(controlPoints)
	points := []vector{controlPoints[0]}
	for i := 1; i < len(poses); i++ {
		lengthMi := controlPoints[i].subtract(controlPoints[i-1]).length()
		stepCount := int(math.Ceil(lengthMi / curveStepMi))
		points = append(points, sampleCurve(poses[i-1], poses[i], stepCount)[1:]...)
	}
	return points
}

// shiftRight returns the parallel curve distanceMi to the right of points.
func shiftRight(points []vector, distanceMi float64) []vector {
	shifted := make([]vector, len(points))
	for i, p := range computePoses(points) {
		shifted[i] = p.position.add(p.heading.rotateRight().scale(distanceMi))
	}
	return shifted
}
