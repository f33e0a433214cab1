package roadgraph_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

var at = roadgraphtest.At

func TestAlignPathRestoresSpansFromEncodedGeometry(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	const eastbound = roadgraphtest.EastboundNorthMi
	for name, corners := range map[string][]geo.Point{
		"partial first and last segments": {at(0.1, 0), at(2, 0), at(2, 1.2)},
		"within one segment":              {at(0.1, 0), at(0.2, 0)},
		"U-turn between junctions":        {at(0, 0), at(1.5, 0), at(0.2, 0)},
		"loop that repeats segments":      {at(0, 0), at(2, 0), at(2, 1), at(1, 1), at(1, 0), at(3, 0)},
		"ramps and freeway":               {at(0, 2), at(0, 2.4), at(0.25, eastbound), at(5.75, eastbound), at(6, 2.4)},
	} {
		t.Run(name, func(t *testing.T) {
			expected := roadgraphtest.TracePath(t, network, corners...)
			geometry, err := geo.DecodePolyline(geo.EncodePolyline(expected.Geometry))
			require.NoError(t, err)

			actual, err := network.AlignPath(geometry, expected.SegmentIDs())

			require.NoError(t, err)
			assert.InDelta(t, geo.LengthMi(corners), actual.LengthMi(), 0.005)
			assert.Zero(t, actual.OffNetworkMi())
			require.Len(t, actual.Spans, len(expected.Spans))
			for index, span := range expected.Spans {
				assert.InDelta(t, span.OffsetMi, actual.Spans[index].OffsetMi, 1e-6)
				assert.InDelta(t, span.SegmentOffsetMi, actual.Spans[index].SegmentOffsetMi, 0.002)
			}
		})
	}
}

func TestAlignPathKeepsAGapThatTheGeometryBridges(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	before := roadgraphtest.TracePath(t, network, at(0, 0), at(0.5, 0))
	after := roadgraphtest.TracePath(t, network, at(0.5, 1), at(1, 1))

	path, err := network.AlignPath(slices.Concat(before.Geometry, after.Geometry), slices.Concat(before.SegmentIDs(), after.SegmentIDs()))

	require.NoError(t, err)
	assert.InDelta(t, 1, path.OffNetworkMi(), 0.005)
	assert.InDelta(t, 2, path.LengthMi(), 0.005)
}

func TestAlignPathRejectsInvalidInput(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	path := roadgraphtest.TracePath(t, network, at(0, 0), at(2, 0))
	other := roadgraphtest.TracePath(t, network, at(0, 3), at(2, 3))
	opposite := roadgraphtest.TracePath(t, network, at(2, 0), at(0, 0))
	for name, test := range map[string]struct {
		geometry   []geo.Point
		segmentIDs []string
		expected   error
	}{
		"unknown id":            {path.Geometry, []string{"no-such-id"}, roadgraph.ErrUnknownSegment},
		"disconnected segments": {path.Geometry, slices.Concat(path.SegmentIDs(), other.SegmentIDs()), roadgraph.ErrSegmentsDisconnected},
		"geometry elsewhere":    {other.Geometry, path.SegmentIDs(), roadgraph.ErrGeometryMismatch},
		"opposite direction":    {opposite.Geometry, path.SegmentIDs(), roadgraph.ErrGeometryMismatch},
		"single point":          {path.Geometry[:1], nil, roadgraph.ErrGeometryMismatch},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := network.AlignPath(test.geometry, test.segmentIDs)
			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestAPathThatEndsOnARoadThatDoublesBackStaysOnTheNetwork(t *testing.T) {
	source := roadgraphtest.NewSourceBuilder()
	source.AddWay(tags{"highway": "residential"}, at(0, 0), at(0.1, 0), at(0.08, 0), at(0.2, 0))
	network := source.Build(t)
	var builder roadgraph.PathBuilder
	builder.AddSegment(network.Segment(0), 0, 0.2)
	built := builder.Build()

	aligned, err := network.AlignPath(built.Geometry, built.SegmentIDs())

	require.NoError(t, err)
	assert.Zero(t, aligned.OffNetworkMi())
}
