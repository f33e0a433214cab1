package simulator

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/routing"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

func traceFreeway(t *testing.T) roadgraph.Path {
	return roadgraphtest.TracePath(t, roadgraphtest.NewGrid(t),
		roadgraphtest.At(0.25, roadgraphtest.EastboundNorthMi), roadgraphtest.At(5.75, roadgraphtest.EastboundNorthMi))
}

func TestEveryCommuteTakesItsViaRoadsInBothDirections(t *testing.T) {
	network := harness.GetBundledNetwork(t)
	planner := routing.NewPlanner(network)
	for _, outbound := range slices.Concat(SampleCommutes, otherCommutes) {
		for _, commute := range []Commute{outbound, outbound.Reverse()} {
			path, err := commute.Plan(network, planner)

			require.NoError(t, err, commute.Name)
			for _, via := range commute.vias {
				isViaRoad := func(span roadgraph.Span) bool { return span.Segment.Road.Name == via.roadName }
				assert.True(t, slices.ContainsFunc(path.Spans, isViaRoad), "%s does not take %s", commute.Name, via.roadName)
			}
		}
	}
}

func TestProbesNameEverySegmentOfTheDriveInOrder(t *testing.T) {
	path, now := traceFreeway(t), testenv.NewClock().Now()

	var probedIDs []string
	for car := newCar(path, 0); !car.hasArrived(); {
		probedIDs = append(probedIDs, car.advance(now, nil).SegmentIDs...)
	}

	assert.Equal(t, path.SegmentIDs(), slices.Compact(probedIDs))
}

func TestTrafficQueuesOnlyBehindACrash(t *testing.T) {
	span, now := traceFreeway(t).Spans[0], testenv.NewClock().Now()
	crash := []api.Incident{{Type: api.IncidentTypeCrash, IsSpoken: true, OffsetMi: new(3.0)}}
	usualMph := getUsualMph(span.Segment, now)

	assert.InDelta(t, usualMph, getTrafficMph(span, 0.1, now, crash), 0.01)
	assert.InDelta(t, queuesByIncidentType[api.IncidentTypeCrash].mph, getTrafficMph(span, 2.9, now, crash), 0.1)
	assert.InDelta(t, usualMph, getTrafficMph(span, 3.1, now, crash), 0.01)
}

func TestSeedStoresItsReportsOnce(t *testing.T) {
	node := harness.Start(t).App
	simulator, err := New(t.Context(), node, node.Routing.GetPlanner())
	require.NoError(t, err)

	require.NoError(t, simulator.seedReports(t.Context()))
	require.NoError(t, simulator.seedReports(t.Context()))

	var incidentCount int64
	require.NoError(t, node.DB.Table("incidents").Count(&incidentCount).Error)
	assert.EqualValues(t, len(seededReports), incidentCount)
}
