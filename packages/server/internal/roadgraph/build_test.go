package roadgraph_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/roadenv"
)

type tags = map[string]string

func TestSegmentsAreShortAndMeetAtTheirJunctions(t *testing.T) {
	network := roadenv.GetNetwork(t)
	for index, segment := range network.Segments() {
		isValid := 0 < segment.LengthMi && segment.LengthMi <= roadgraph.MaxSegmentLengthMi && segment.From != segment.To
		for _, next := range network.Outgoing(segment.To) {
			isValid = isValid && network.Segment(next).Geometry[0] == segment.Geometry[len(segment.Geometry)-1]
		}
		found, _ := network.FindSegment(segment.ID)
		require.True(t, isValid && int(found.Index) == index, "%+v", segment)
	}
}

func TestSegmentIDsSurviveAChangeElsewhere(t *testing.T) {
	builder := roadgraphtest.NewGridBuilder()
	builder.AddWay(tags{"highway": "residential"}, at(6, 4), at(6.3, 4.3))
	slices.Reverse(builder.Source.Ways)

	expected := roadgraphtest.TracePath(t, roadgraphtest.NewGrid(t), at(0, 0), at(3, 0)).SegmentIDs()
	actual := roadgraphtest.TracePath(t, builder.Build(t), at(0, 0), at(3, 0)).SegmentIDs()

	assert.Equal(t, expected, actual)
	assert.Regexp(t, `^[0-9a-z]{1,8}$`, actual[0])
}

func TestTagsDecideDirectionsAndSpeed(t *testing.T) {
	for name, test := range map[string]struct {
		tags               tags
		expectedDirections []api.Direction
		expectedMph        float64
	}{
		"street allows for signals": {tags{"highway": "primary", "maxspeed": "40 mph"}, []api.Direction{"east", "west"}, 30},
		"freeway is one-way":        {tags{"highway": "motorway", "maxspeed": "55 mph"}, []api.Direction{"east"}, 55},
		"bare limit is in km/h":     {tags{"highway": "motorway", "maxspeed": "100"}, []api.Direction{"east"}, 62.1},
		"unusable limit":            {tags{"highway": "motorway", "maxspeed": "NaN mph"}, []api.Direction{"east"}, 65},
		"reversed one-way":          {tags{"highway": "secondary", "oneway": "-1"}, []api.Direction{"west"}, 30},
		"roundabout is one-way":     {tags{"highway": "secondary", "junction": "roundabout"}, []api.Direction{"east"}, 30},
		"specific access tag wins":  {tags{"highway": "secondary", "access": "no", "motorcar": "yes"}, []api.Direction{"east", "west"}, 30},
	} {
		t.Run(name, func(t *testing.T) {
			builder := roadgraphtest.NewSourceBuilder()
			builder.AddWay(test.tags, at(0, 0), at(0.3, 0))

			var directions []api.Direction
			for _, segment := range builder.Build(t).Segments() {
				directions = append(directions, segment.Road.Direction)
				assert.InDelta(t, test.expectedMph, segment.FreeFlowMph, 0.1)
			}
			assert.Equal(t, test.expectedDirections, directions)
		})
	}
}

func TestSourceWithoutDrivableRoadsIsRefused(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(tags{"highway": "footway"}, at(0, 0), at(1, 0))
	builder.AddWay(tags{"highway": "primary", "access": "no"}, at(0, 0), at(1, 0))
	builder.AddWay(tags{"highway": "primary"}, at(200, 0), at(201, 0))

	_, err := roadgraph.Build(builder.Source)

	assert.ErrorIs(t, err, roadgraph.ErrNoRoads)
}

func TestWayIsCutWhereItLeavesTheBounds(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.Source.Bounds = geo.NewBounds(at(-1, -1), at(1, 1))
	builder.AddWay(tags{"highway": "motorway"}, at(0, 0), at(0.3, 0), at(2, 0), at(0.3, 0.5), at(0, 0.5))

	network := builder.Build(t)

	assert.Len(t, network.Segments(), 2)
	assert.False(t, network.Covers(at(1.1, 0)))
}

func TestNodesAtOnePositionBecomeOneJunction(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	first, second := at(0.3, 0).Round(), at(0.3, 0).Round().Translate(1e-5, 0)
	for _, points := range [][]geo.Point{{at(0, 0), first}, {first, second}, {second, at(0.6, 0)}} {
		builder.AddWay(tags{"highway": "motorway"}, points...)
	}

	segments := builder.Build(t).Segments()

	require.Len(t, segments, 2)
	assert.Equal(t, segments[0].To, segments[1].From)
}

func TestRestrictionsBecomeForbiddenSequences(t *testing.T) {
	// Segments: 0 arrives from the west, then 1 goes on, 2 turns left, and 3 turns left again after 2.
	builder := roadgraphtest.NewSourceBuilder()
	oneWay := tags{"highway": "primary", "oneway": "yes"}
	from, straight := builder.AddWay(oneWay, at(0, 0), at(0.2, 0)), builder.AddWay(oneWay, at(0.2, 0), at(0.4, 0))
	left, back := builder.AddWay(oneWay, at(0.2, 0), at(0.2, 0.02)), builder.AddWay(oneWay, at(0.2, 0.02), at(0, 0.02))
	via := builder.AddNode(at(0.2, 0))
	for name, test := range map[string]struct {
		restriction roadgraph.Restriction
		expected    [][]roadgraph.SegmentIndex
	}{
		"no left turn":                {roadgraph.Restriction{FromWayID: from, ViaNodeID: via, ToWayID: left}, [][]roadgraph.SegmentIndex{{0, 2}}},
		"only straight on":            {roadgraph.Restriction{FromWayID: from, ViaNodeID: via, ToWayID: straight, IsMandatory: true}, [][]roadgraph.SegmentIndex{{0, 2}}},
		"no U-turn through a way":     {roadgraph.Restriction{FromWayID: from, ViaWayIDs: []int64{left}, ToWayID: back}, [][]roadgraph.SegmentIndex{{0, 2, 3}}},
		"mandatory way is not a road": {roadgraph.Restriction{FromWayID: from, ViaNodeID: via, ToWayID: 99, IsMandatory: true}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			builder.Source.Restrictions = []roadgraph.Restriction{test.restriction}

			assert.Equal(t, test.expected, builder.Build(t).TurnRestrictions())
		})
	}
}

func FuzzBuildWithAnyTags(f *testing.F) {
	f.Add("motorway", "East Baseline Road", "I 10;US 60", "65 mph", "yes", "private")
	f.Add("residential", "North \x00 \xff", "AZ 202 Spur", "-Inf", "-1", "")
	f.Add("motorway_link", "N é Rd", ";", "1e999 mph", "reversible", "no")
	f.Fuzz(func(t *testing.T, highway, name, ref, maxspeed, oneway, access string) {
		builder := roadgraphtest.NewSourceBuilder()
		builder.AddWay(tags{"highway": "primary"}, at(0, 0), at(0, 0.2))
		builder.AddWay(tags{"highway": highway, "name": name, "ref": ref, "maxspeed": maxspeed, "oneway": oneway, "access": access}, at(0, 0), at(0.2, 0))

		for _, segment := range builder.Build(t).Segments() {
			require.True(t, 1 < segment.FreeFlowMph && segment.FreeFlowMph < 100)
			require.True(t, segment.Road.Class.Valid() && segment.Road.Direction.Valid())
			require.NotContains(t, segment.Road.Name, "\x00")
		}
	})
}
