package geo

import (
	"fmt"
	"math"

	"github.com/twpayne/go-polyline"
)

// polylineScale is 10 to the power of the encoded precision, 5.
const polylineScale = 1e5

// Round returns p at polyline precision (about 1 m), so that encoding does not change it.
func (p Point) Round() Point {
	return Point{Lat: math.Round(p.Lat*polylineScale) / polylineScale, Lng: math.Round(p.Lng*polylineScale) / polylineScale}
}

// EncodePolyline encodes line at precision 5.
func EncodePolyline(line []Point) string {
	coordinates := make([]float64, 0, 2*len(line))
	for _, point := range line {
		coordinates = append(coordinates, point.Lat, point.Lng)
	}
	// The only error is for a count of coordinates that is not a multiple of Dim.
	encoded, _ := polyline.Codec{Dim: 2, Scale: polylineScale}.EncodeFlatCoords(nil, coordinates)
	return string(encoded)
}

// DecodePolyline decodes a polyline of precision 5 and rejects coordinates out of range.
func DecodePolyline(encoded string) ([]Point, error) {
	// A coordinate of a road takes about two bytes.
	buffer := make([]float64, 0, len(encoded)/2)
	coordinates, _, err := polyline.Codec{Dim: 2, Scale: polylineScale}.DecodeFlatCoords(buffer, []byte(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode polyline: %w", err)
	}
	line := make([]Point, len(coordinates)/2)
	for index := range line {
		point := Point{Lat: coordinates[2*index], Lng: coordinates[2*index+1]}
		if math.Abs(point.Lat) > 90 || math.Abs(point.Lng) > 180 {
			return nil, fmt.Errorf("decode polyline: point %d is out of range", index)
		}
		line[index] = point.Round()
	}
	return line, nil
}
