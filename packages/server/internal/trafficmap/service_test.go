package trafficmap_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trafficmap"
)

// createSpeeds gives each segment getRatio times its free-flow speed, or no speed for 0.
func createSpeeds(network *roadgraph.Network, getRatio func(*roadgraph.Segment) float64) traffic.Speeds {
	bySegmentID := map[string]traffic.Speed{}
	for _, segment := range network.Segments() {
		if ratio := getRatio(&segment); ratio > 0 {
			bySegmentID[segment.ID] = traffic.Speed{Mph: ratio * segment.FreeFlowMph}
		}
	}
	return traffic.NewSpeeds(bySegmentID)
}

func renderGrid(t *testing.T, zoom float64, getRatio func(*roadgraph.Segment) float64) []api.TrafficLine {
	network := roadgraphtest.NewGrid(t)
	viewport := geo.NewBounds(roadgraphtest.At(0, 0), roadgraphtest.At(6, 4))
	return trafficmap.NewService(roadgraph.NewStore(network)).Render(createSpeeds(network, getRatio), viewport, zoom).Lines
}

func decodeLine(t *testing.T, line api.TrafficLine) []geo.Point {
	points, err := geo.DecodePolyline(line.Geometry)
	require.NoError(t, err)
	return points
}

func TestWithoutSpeedsEachCarriagewayIsOneGreyLine(t *testing.T) {
	lines := renderGrid(t, 13, func(*roadgraph.Segment) float64 { return 0 })

	require.Len(t, lines, 2)
	for _, line := range lines {
		assert.Equal(t, api.TrafficColorGrey, line.Color)
		assert.Len(t, decodeLine(t, line), 2)
		assert.InDelta(t, 5.5, geo.LengthMi(decodeLine(t, line)), 0.01)
	}
}

func TestASlowdownSplitsItsOwnDirectionAndIsDrawnLast(t *testing.T) {
	lines := renderGrid(t, 13, func(segment *roadgraph.Segment) float64 {
		switch {
		case segment.Road.Class != api.RoadClassFreeway:
			return 0
		case segment.HeadingDeg() < 180 && geo.DistanceMi(segment.Midpoint(), roadgraphtest.At(3, 2.5)) < 0.3:
			return 0.3
		}
		return 1
	})

	var colors []api.TrafficColor
	for _, line := range lines {
		colors = append(colors, line.Color)
	}
	assert.Equal(t, []api.TrafficColor{"green", "green", "green", "red"}, colors)
}

func TestEachDirectionIsDrawnOnItsRight(t *testing.T) {
	lines := renderGrid(t, 12, func(segment *roadgraph.Segment) float64 {
		if segment.Road.Name == "Baseline Rd" {
			return 1
		}
		return 0
	})

	require.Len(t, lines, 4)
	for _, line := range lines[:2] {
		points := decodeLine(t, line)
		isEastbound, isSouthOfRoad := points[0].Lng < points[1].Lng, points[0].Lat < roadgraphtest.At(0, 0).Lat
		assert.Equal(t, isEastbound, isSouthOfRoad)
	}
}

func TestZoomAddsRoadClassesButNeverResidentialStreets(t *testing.T) {
	listClasses := func(zoom float64) map[api.RoadClass]bool {
		classes := map[api.RoadClass]bool{}
		for _, line := range renderGrid(t, zoom, func(*roadgraph.Segment) float64 { return 1 }) {
			classes[line.RoadClass] = true
		}
		return classes
	}

	assert.Equal(t, map[api.RoadClass]bool{"freeway": true}, listClasses(10))
	assert.Equal(t, map[api.RoadClass]bool{"freeway": true, "arterial": true}, listClasses(12))
	assert.Equal(t, map[api.RoadClass]bool{"freeway": true, "arterial": true, "ramp": true}, listClasses(18))
}

func TestTheMetroMapStaysWithinTheLineLimitAtAnyZoom(t *testing.T) {
	network, err := roadgraph.Build(phoenix.BuildSource())
	require.NoError(t, err)
	random := rand.New(rand.NewPCG(1, 2))
	speeds := createSpeeds(network, func(*roadgraph.Segment) float64 { return 0.1 + random.Float64() })
	service := trafficmap.NewService(roadgraph.NewStore(network))
	downtown := geo.NewBounds(geo.Point{Lat: 33.45, Lng: -112.07})

	for _, viewport := range []geo.Bounds{{West: -180, South: -90, East: 180, North: 90}, downtown.Pad(15), downtown.Pad(3)} {
		for zoom := range 23 {
			lines := service.Render(speeds, viewport, float64(zoom)).Lines
			assert.NotEmpty(t, lines)
			assert.LessOrEqual(t, len(lines), trafficmap.MaxLineCount)
		}
	}
}

func TestAViewportOutsideCoverageIsEmpty(t *testing.T) {
	service := trafficmap.NewService(roadgraph.NewStore(roadgraphtest.NewGrid(t)))

	actual := service.Render(traffic.Speeds{}, geo.NewBounds(geo.Point{Lat: 32.2, Lng: -110.9}).Pad(5), 12)

	assert.Equal(t, []api.TrafficLine{}, actual.Lines)
	assert.Equal(t, []string{}, actual.Regions)
}
