package phoenix_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
)

var buildNetworkOnce = sync.OnceValues(func() (*roadgraph.Network, error) {
	return roadgraph.Build(phoenix.BuildSource())
})

func getNetwork(t *testing.T) *roadgraph.Network {
	t.Helper()
	network, err := buildNetworkOnce()
	require.NoError(t, err)
	return network
}

func TestEveryJunctionReachesEveryOther(t *testing.T) {
	for _, segment := range getNetwork(t).Segments() {
		assert.True(t, segment.IsConnected, "%+v at %v", segment.Road, segment.Geometry[0])
	}
}

func TestSourceIsDeterministic(t *testing.T) {
	assert.Equal(t, phoenix.BuildSource(), phoenix.BuildSource())
}

func TestFreewaysMeetStreetsOnlyThroughRamps(t *testing.T) {
	network := getNetwork(t)
	for _, segment := range network.Segments() {
		if segment.Road.Class != api.RoadClassFreeway {
			continue
		}
		for _, index := range network.Outgoing(segment.To) {
			next := network.Segment(index)
			assert.True(t, next.Road.IsFreewayOrRamp(), "%+v leads to %+v", segment.Road, next.Road)
		}
	}
}

func TestNoStreetEndsAtAnotherWithoutAJunction(t *testing.T) {
	const touchingMi = 0.01
	network := getNetwork(t)
	for _, segment := range network.Segments() {
		if segment.Road.IsFreewayOrRamp() || len(network.Outgoing(segment.To)) > 1 {
			continue
		}
		deadEnd := segment.Geometry[len(segment.Geometry)-1]
		for _, other := range network.FindNearby(deadEnd, touchingMi) {
			isSameStreet := other.Segment.Index == segment.Index || other.Segment.Index == segment.Reverse
			assert.True(t, isSameStreet || other.Segment.Road.IsFreewayOrRamp(),
				"%s ends beside %s at %v", segment.Road.Name, other.Segment.Road.Name, deadEnd)
		}
	}
}

func TestRoadsAreWhereDriversExpectThem(t *testing.T) {
	cases := []struct {
		point             geo.Point
		headingDeg        float64
		expectedName      string
		expectedDirection api.Direction
	}{
		{geo.Point{Lat: 33.356, Lng: -111.971}, 0, "I-10", api.DirectionWest},
		{geo.Point{Lat: 33.516, Lng: -112.112}, 180, "I-17", api.DirectionSouth},
		{geo.Point{Lat: 33.386, Lng: -111.832}, 90, "US 60", api.DirectionEast},
		{geo.Point{Lat: 33.503, Lng: -112.0422}, 0, "SR 51", api.DirectionNorth},
		{geo.Point{Lat: 33.435, Lng: -111.9798}, 0, "SR 143", api.DirectionNorth},
		{geo.Point{Lat: 33.670, Lng: -112.074}, 270, "Loop 101", api.DirectionWest},
		{geo.Point{Lat: 33.283, Lng: -111.798}, 270, "Loop 202", api.DirectionWest},
		{geo.Point{Lat: 33.560, Lng: -112.418}, 0, "Loop 303", api.DirectionNorth},
		{geo.Point{Lat: 33.396, Lng: -111.9262}, 0, "Rural Rd", api.DirectionNorth},
		{geo.Point{Lat: 33.498, Lng: -111.9262}, 0, "Scottsdale Rd", api.DirectionNorth},
	}
	for _, c := range cases {
		t.Run(c.expectedName, func(t *testing.T) {
			position, isFound := getNetwork(t).Snap(c.point, &c.headingDeg, 0.05)

			require.True(t, isFound)
			assert.Equal(t, c.expectedName, position.Segment.Road.Name)
			assert.Equal(t, c.expectedDirection, position.Segment.Road.Direction)
		})
	}
}

func TestDeckParkTunnelPassesUnderCentralAvenue(t *testing.T) {
	for _, headingDeg := range []float64{90, 270} {
		position, isFound := getNetwork(t).Snap(geo.Point{Lat: 33.4618, Lng: -112.0730}, &headingDeg, 0.05)

		require.True(t, isFound)
		assert.True(t, position.Segment.IsTunnel)
	}
}

func TestMountainsAndAirportsHaveNoRoads(t *testing.T) {
	for name, bounds := range map[string]geo.Bounds{
		"South Mountain":     {South: 33.325, North: 33.360, West: -112.150, East: -112.010},
		"Camelback Mountain": {South: 33.511, North: 33.521, West: -111.975, East: -111.945},
		"Piestewa Peak":      {South: 33.540, North: 33.555, West: -112.028, East: -111.990},
		"McDowell Mountains": {South: 33.610, North: 33.700, West: -111.850, East: -111.770},
		"Sierra Estrella":    {South: 33.230, North: 33.370, West: -112.350, East: -112.220},
		"Sky Harbor":         {South: 33.428, North: 33.444, West: -112.027, East: -111.990},
		"Gateway Airport":    {South: 33.294, North: 33.325, West: -111.680, East: -111.640},
	} {
		hasRoad := slices.ContainsFunc(getNetwork(t).Segments(), func(segment roadgraph.Segment) bool {
			return bounds.Intersects(geo.NewBounds(segment.Geometry...))
		})
		assert.False(t, hasRoad, name)
	}
}

func BenchmarkBuildNetwork(b *testing.B) {
	for b.Loop() {
		_, err := roadgraph.Build(phoenix.BuildSource())
		require.NoError(b, err)
	}
}
