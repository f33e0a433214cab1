// Package geo provides WGS 84 points, bounds and lines, measured in miles.
package geo

import "math"

const (
	// EarthRadiusMi is the mean radius used by every distance in this package.
	EarthRadiusMi = 3958.7613
	// MetersPerMile converts between GPS accuracies and distances.
	MetersPerMile = 1609.344

	radiansPerDegree = math.Pi / 180
	milesPerDegree   = EarthRadiusMi * radiansPerDegree
)

// Point is a position in degrees. It converts to and from api.Point.
type Point struct {
	Lat float64
	Lng float64
}

// DistanceMi returns the great-circle (haversine) distance between a and b.
func DistanceMi(a, b Point) float64 {
	sinLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinLng := math.Sin((b.Lng - a.Lng) * radiansPerDegree / 2)
	cosLats := math.Cos(a.Lat*radiansPerDegree) * math.Cos(b.Lat*radiansPerDegree)
	return 2 * EarthRadiusMi * math.Asin(min(1, math.Sqrt(sinLat*sinLat+cosLats*sinLng*sinLng)))
}

// HeadingDeg returns the direction from a to a nearby b, clockwise from north, in [0, 360).
func HeadingDeg(a, b Point) float64 {
	eastMi := (b.Lng - a.Lng) * milesPerDegreeLng(a.Lat)
	northMi := (b.Lat - a.Lat) * milesPerDegree
	degrees := math.Atan2(eastMi, northMi) / radiansPerDegree
	if degrees < 0 {
		return degrees + 360
	}
	return degrees
}

// HeadingDifferenceDeg returns the angle between two headings, in [0, 180].
func HeadingDifferenceDeg(a, b float64) float64 {
	difference := math.Mod(math.Abs(a-b), 360)
	return min(difference, 360-difference)
}

// Translate returns the point eastMi east and northMi north of p.
func (p Point) Translate(eastMi, northMi float64) Point {
	return Point{Lat: p.Lat + northMi/milesPerDegree, Lng: p.Lng + eastMi/milesPerDegreeLng(p.Lat)}
}

// Interpolate returns the point at fraction (0 to 1) of the way from a to b.
func Interpolate(a, b Point, fraction float64) Point {
	return Point{Lat: a.Lat + (b.Lat-a.Lat)*fraction, Lng: a.Lng + (b.Lng-a.Lng)*fraction}
}

func milesPerDegreeLng(lat float64) float64 {
	return milesPerDegree * math.Cos(lat*radiansPerDegree)
}
