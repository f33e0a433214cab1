package roadgraph_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

func TestFindOffsetsListsEachPass(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	path := roadgraphtest.TracePath(t, network, at(0.2, 0), at(2, 0), at(2, 1), at(1, 1), at(1, 0), at(3, 0))
	findOffsets := func(point geo.Point, headingDeg float64) []float64 {
		return path.FindOffsets(roadgraphtest.FindSegment(t, network, point, headingDeg).ID, point)
	}

	loopOffsets := findOffsets(at(1.5, 0), 90)
	require.Len(t, loopOffsets, 2)
	assert.InDeltaSlice(t, []float64{1.3, 5.3}, loopOffsets, 0.005)
	assert.Empty(t, findOffsets(at(1.5, 0), 270), "opposite direction")
	assert.Empty(t, findOffsets(at(0.1, 0), 90), "before the start, on the first segment")
}

func TestMainRoadsAreTheLongestInDrivingOrder(t *testing.T) {
	path := roadgraphtest.TracePath(t, roadgraphtest.NewGrid(t), at(0, 0.2), at(0, 0), at(2, 0), at(2, 3), at(2.3, 3))

	var names []string
	for _, road := range path.FindMainRoads() {
		names = append(names, road.Name)
	}

	assert.Len(t, path.SplitSections(), 4)
	assert.Equal(t, []string{"Baseline Rd", "N 3rd St"}, names)
}

func TestSnapPrefersTheCarriagewayOfTheHeading(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	point := at(1.5, roadgraphtest.EastboundNorthMi)

	withoutHeading, _ := network.Snap(point, nil, 0.1)
	westward, _ := network.Snap(point, new(270.0), 0.1)
	_, isFarPointFound := network.Snap(at(0.5, 0.5), nil, 0.1)

	assert.Equal(t, api.DirectionEast, withoutHeading.Segment.Road.Direction)
	assert.Equal(t, api.DirectionWest, westward.Segment.Road.Direction)
	assert.False(t, isFarPointFound)
}
