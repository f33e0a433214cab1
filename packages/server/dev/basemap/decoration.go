package basemap

import (
	"math"
	"math/rand/v2"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// blockMi is the spacing of decorative streets, an eighth of the half-mile grid.
	blockMi = 0.0625
	// freewayClearanceMi keeps decorative streets away from freeways and their ramps.
	freewayClearanceMi = 0.07
	// branchShare is the share of blocks at which a decorative street starts.
	branchShare = 0.18

	maxLoopDepthBlocks = 6
	maxLoopWidthBlocks = 4
)

// createDecorativeStreets returns unnamed side streets for a network that has no residential
// roads, such as the bundled one, whose close-up map would otherwise be almost empty.
// They exist only in the tiles. The same network gives the same streets.
func createDecorativeStreets(network *roadgraph.Network) []roadLine {
	segments := network.Segments()
	if slices.ContainsFunc(segments, func(segment roadgraph.Segment) bool {
		return segment.Road.Class == api.RoadClassResidential
	}) {
		return nil
	}
	random := rand.New(rand.NewPCG(1, 1))
	var lines []roadLine
	for _, segment := range segments {
		if segment.Road.IsFreewayOrRamp() {
			continue
		}
		for offsetMi := blockMi; offsetMi < segment.LengthMi-blockMi/2; offsetMi += blockMi {
			if random.Float64() < branchShare {
				start, headingDeg := geo.Locate(segment.Geometry, offsetMi)
				points := traceSideStreet(network, random, start, math.Round(headingDeg/90)*90+90)
				lines = append(lines, newRoadLine(roadgraph.Road{Class: api.RoadClassResidential}, points))
			}
		}
	}
	return lines
}

// traceSideStreet returns a loop that leaves the road and comes back to it, cut short at a freeway.
func traceSideStreet(network *roadgraph.Network, random *rand.Rand, start geo.Point, headingDeg float64) []geo.Point {
	points := []geo.Point{start}
	turnDeg := float64(180*random.IntN(2) - 90)
	depthBlocks, widthBlocks := 1+random.IntN(maxLoopDepthBlocks), 1+random.IntN(maxLoopWidthBlocks)
	for legIndex, blockCount := range []int{depthBlocks, widthBlocks, depthBlocks} {
		for range blockCount {
			next := movePoint(points[len(points)-1], headingDeg+float64(legIndex)*turnDeg, blockMi)
			if slices.ContainsFunc(network.FindNearby(next, freewayClearanceMi), func(position roadgraph.Position) bool {
				return position.Segment.Road.IsFreewayOrRamp()
			}) {
				return points
			}
			points = append(points, next)
		}
	}
	return points
}

func movePoint(point geo.Point, headingDeg, distanceMi float64) geo.Point {
	east, north := math.Sincos(headingDeg * math.Pi / 180)
	return point.Translate(east*distanceMi, north*distanceMi)
}
