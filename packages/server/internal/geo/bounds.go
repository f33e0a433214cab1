package geo

import (
	"fmt"
	"strconv"
	"strings"
)

// Bounds is a latitude and longitude rectangle. It converts to and from api.Bounds.
type Bounds struct {
	East  float64
	North float64
	South float64
	West  float64
}

// NewBounds returns the smallest bounds that contain points, or zero bounds for none.
func NewBounds(points ...Point) Bounds {
	if len(points) == 0 {
		return Bounds{}
	}
	bounds := Bounds{East: points[0].Lng, North: points[0].Lat, South: points[0].Lat, West: points[0].Lng}
	for _, point := range points[1:] {
		bounds = bounds.Extend(point)
	}
	return bounds
}

// ParseBounds parses "west,south,east,north" in degrees.
func ParseBounds(text string) (Bounds, error) {
	fields := strings.Split(text, ",")
	if len(fields) != 4 {
		return Bounds{}, fmt.Errorf("bounds %q: expected west,south,east,north", text)
	}
	var values [4]float64
	for index, field := range fields {
		value, err := strconv.ParseFloat(strings.TrimSpace(field), 64)
		if err != nil {
			return Bounds{}, fmt.Errorf("bounds %q: %q is not a number", text, field)
		}
		values[index] = value
	}
	bounds := Bounds{West: values[0], South: values[1], East: values[2], North: values[3]}
	isValid := -180 <= bounds.West && bounds.West < bounds.East && bounds.East <= 180 &&
		-90 <= bounds.South && bounds.South < bounds.North && bounds.North <= 90
	if !isValid {
		return Bounds{}, fmt.Errorf("bounds %q: expected -180 <= west < east <= 180 and -90 <= south < north <= 90", text)
	}
	return bounds, nil
}

// Contains reports whether point is inside b or on its edge.
func (b Bounds) Contains(point Point) bool {
	return b.South <= point.Lat && point.Lat <= b.North && b.West <= point.Lng && point.Lng <= b.East
}

// Intersects reports whether b and other share a point.
func (b Bounds) Intersects(other Bounds) bool {
	return b.South <= other.North && other.South <= b.North && b.West <= other.East && other.West <= b.East
}

// Extend returns the smallest bounds that contain b and point.
func (b Bounds) Extend(point Point) Bounds {
	return Bounds{
		East: max(b.East, point.Lng), North: max(b.North, point.Lat),
		South: min(b.South, point.Lat), West: min(b.West, point.Lng),
	}
}

// Clip returns the part of b inside limit.
func (b Bounds) Clip(limit Bounds) Bounds {
	return Bounds{
		East: min(b.East, limit.East), North: min(b.North, limit.North),
		South: max(b.South, limit.South), West: max(b.West, limit.West),
	}
}

// Pad returns b grown by marginMi on every side.
func (b Bounds) Pad(marginMi float64) Bounds {
	lat := marginMi / milesPerDegree
	lng := marginMi / milesPerDegreeLng(b.Center().Lat)
	return Bounds{East: b.East + lng, North: b.North + lat, South: b.South - lat, West: b.West - lng}
}

// Center returns the midpoint of b.
func (b Bounds) Center() Point {
	return Point{Lat: (b.South + b.North) / 2, Lng: (b.West + b.East) / 2}
}
