package trafficmap

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"

	"covey.app/server/internal/geo"
)

const (
	simplifyTolerancePoints = 0.6
	// sideOffsetPoints separates the two directions of a road, whose lines are about twice as wide.
	sideOffsetPoints = 1.75
)

// mapScale is the size of one screen point.
type mapScale struct{ degreesPerPoint, milesPerPoint float64 }

func newMapScale(zoom float64, center geo.Point) mapScale {
	degrees := 360 / (tileSizePoints * math.Exp2(zoom))
	return mapScale{degreesPerPoint: degrees, milesPerPoint: geo.DistanceMi(center, geo.Point{Lat: center.Lat, Lng: center.Lng + degrees})}
}

// drawLine joins consecutive segments, simplifies them with Douglas-Peucker and moves the
// result to the driver's right.
func drawLine(links []link, scale mapScale) []geo.Point {
	start := links[0].start
	joined := orb.LineString{{start.Lng, start.Lat}}
	for _, link := range links {
		for _, point := range link.segment.Geometry[1:] {
			joined = append(joined, orb.Point{point.Lng, point.Lat})
		}
	}
	simplified := simplify.DouglasPeucker(simplifyTolerancePoints * scale.degreesPerPoint).LineString(joined)

	getPoint := func(index int) geo.Point {
		point := simplified[min(max(index, 0), len(simplified)-1)]
		return geo.Point{Lat: point.Lat(), Lng: point.Lon()}
	}
	offsetMi := sideOffsetPoints * scale.milesPerPoint
	line := make([]geo.Point, len(simplified))
	for index := range line {
		sin, cos := math.Sincos(geo.HeadingDeg(getPoint(index-1), getPoint(index+1)) * math.Pi / 180)
		line[index] = getPoint(index).Translate(offsetMi*cos, -offsetMi*sin)
	}
	return line
}
