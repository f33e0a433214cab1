package routing_test

import (
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/routing"
	"covey.app/server/test/testenv"
)

var (
	at = roadgraphtest.At
	// crossTown is fastest on I-10 East.
	crossTown = []geo.Point{at(0, 2.2), at(6, 2.2)}
)

func findPath(t *testing.T, planner *routing.Planner, waypoints ...geo.Point) roadgraph.Path {
	t.Helper()
	path, err := planner.FindPath(waypoints)
	require.NoError(t, err)
	return path
}

func listRoadNames(path roadgraph.Path) []string {
	var names []string
	for _, section := range path.SplitSections() {
		names = append(names, section.Road.Name)
	}
	return slices.Compact(names)
}

func listSegmentIDs(network *roadgraph.Network, class api.RoadClass) []string {
	var ids []string
	for _, segment := range network.Segments() {
		if segment.Road.Class == class {
			ids = append(ids, segment.ID)
		}
	}
	return ids
}

func assignSpeed(segmentIDs []string, mph float64) routing.Conditions {
	conditions := routing.Conditions{SpeedsMph: map[string]float64{}}
	for _, id := range segmentIDs {
		conditions.SpeedsMph[id] = mph
	}
	return conditions
}

func TestFirstAndLastSegmentsCountOnlyTheLengthCovered(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))

	assert.InDelta(t, 1.7, findPath(t, planner, at(0.1, 0), at(1.8, 0)).LengthMi(), 0.003)
	assert.InDelta(t, 0.1, findPath(t, planner, at(0.2, 0), at(0.1, 0)).LengthMi(), 0.003)
}

func TestConditionsChangeThePath(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	planner := routing.NewPlanner(network)
	freewayIDs := listSegmentIDs(network, api.RoadClassFreeway)
	byFreeway, byStreet := []string{"N 1st St", "I-10", "N 7th St"}, []string{"N 1st St", "Van Buren St", "N 7th St"}
	for name, test := range map[string]struct {
		conditions routing.Conditions
		expected   []string
	}{
		"free flow":          {routing.Conditions{}, byFreeway},
		"unknown segment id": {assignSpeed([]string{"unknown"}, 1), byFreeway},
		"slow freeway":       {assignSpeed(freewayIDs, 12), byStreet},
		"stopped freeway":    {assignSpeed(freewayIDs, 0), byStreet},
		"closed freeway":     {routing.Conditions{ClosedSegmentIDs: freewayIDs}, byStreet},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, listRoadNames(findPath(t, planner.WithConditions(test.conditions), crossTown...)))
		})
	}
}

func TestRampsAreNoShortcutPastAFreeFlowingFreeway(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "motorway", "maxspeed": "55 mph"}, at(0, 0), at(1, 0), at(1.25, 0.2), at(1.5, 0), at(2.5, 0))
	builder.AddWay(map[string]string{"highway": "motorway_link", "maxspeed": "65 mph"}, at(1, 0), at(1.5, 0))
	builder.AddWay(map[string]string{"highway": "residential"}, at(2.5, 0), at(1, -1), at(0, 0))
	network := builder.Build(t)
	planner := routing.NewPlanner(network).WithConditions(assignSpeed(listSegmentIDs(network, api.RoadClassRamp), 70))

	sections := findPath(t, planner, at(0.1, 0), at(2.4, 0)).SplitSections()

	assert.False(t, slices.ContainsFunc(sections, func(section roadgraph.RouteSection) bool { return section.Road.Class == api.RoadClassRamp }))
}

func TestDiagonalStreetIsUsedOnlyWhereItsTagsAllow(t *testing.T) {
	for name, test := range map[string]struct {
		key, value string
		isExpected bool
	}{
		"open":                {"access", "yes", true},
		"one-way, this way":   {"oneway", "yes", true},
		"one-way, other way":  {"oneway", "-1", false},
		"private":             {"access", "private", false},
		"local traffic only":  {"motor_vehicle", "destination", false},
		"closed to motorcars": {"motorcar", "no", false},
	} {
		t.Run(name, func(t *testing.T) {
			builder := roadgraphtest.NewGridBuilder()
			builder.AddWay(map[string]string{"highway": "secondary", "name": "Grand Avenue", test.key: test.value}, at(1, 0), at(2, 1))

			names := listRoadNames(findPath(t, routing.NewPlanner(builder.Build(t)), at(0.5, 0), at(2, 1.5)))

			assert.Equal(t, test.isExpected, slices.Contains(names, "Grand Ave"))
		})
	}
}

func TestPrivateStreetLeadsToAWaypointOnIt(t *testing.T) {
	builder := roadgraphtest.NewGridBuilder()
	builder.AddWay(map[string]string{"highway": "residential", "name": "Gated Lane", "access": "private"}, at(1, 0), at(1.4, 0.4))

	path := findPath(t, routing.NewPlanner(builder.Build(t)), at(0.5, 0), at(1.3, 0.3))

	assert.Equal(t, []string{"Baseline Rd", "Gated Ln"}, listRoadNames(path))
}

func TestForbiddenTurnIsAvoidedFromTheFirstSegmentToTheLast(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	street := map[string]string{"highway": "residential"}
	fromWayID, toWayID := builder.AddWay(street, at(0, 0), at(0.2, 0)), builder.AddWay(street, at(0.2, 0), at(0.2, 0.2))
	builder.AddWay(street, at(0.2, 0), at(0.4, 0))
	builder.Source.Restrictions = []roadgraph.Restriction{{FromWayID: fromWayID, ViaNodeID: builder.AddNode(at(0.2, 0)), ToWayID: toWayID}}
	planner := routing.NewPlanner(builder.Build(t))

	assert.InDelta(t, 0.6, findPath(t, planner, at(0.1, 0), at(0.2, 0.1)).LengthMi(), 0.003)
	assert.InDelta(t, 0.2, findPath(t, planner, at(0.2, 0.1), at(0.1, 0)).LengthMi(), 0.003)
}

func TestPathTurnsAroundAtAStop(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))

	assert.InDelta(t, 2, findPath(t, planner, at(0.1, 0), at(1.1, 0), at(0.1, 0)).LengthMi(), 0.003)
}

func TestStopOnTheWrongCarriagewayUsesTheRightOne(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))

	actual := findPath(t, planner, crossTown[0], at(1.5, roadgraphtest.WestboundNorthMi), crossTown[1])

	assert.Equal(t, findPath(t, planner, crossTown...).SegmentIDs(), actual.SegmentIDs())
}

func TestStopOnARampThatLeadsTheWrongWayAddsNoDetour(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))
	onWestboundRamp := at(2.85, 2.546)

	actual := findPath(t, planner, crossTown[0], onWestboundRamp, crossTown[1])

	assert.Equal(t, findPath(t, planner, crossTown...).SegmentIDs(), actual.SegmentIDs())
}

func TestStopOnARampSelectsItsInterchange(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))
	onEastboundRamp := at(3.1, 2.436)

	path := findPath(t, planner, at(3, 0.5), onEastboundRamp, at(6, 0.5))

	assert.Contains(t, listRoadNames(path), "I-10")
}

func TestUnusableWaypointIsNamedInTheError(t *testing.T) {
	builder := roadgraphtest.NewGridBuilder()
	builder.AddWay(map[string]string{"highway": "residential"}, at(12, 0), at(13, 0))
	planner := routing.NewPlanner(builder.Build(t))
	for name, test := range map[string]struct {
		end      geo.Point
		expected error
	}{
		"outside coverage":    {at(50, 50), roadgraph.ErrOutsideCoverage},
		"far from every road": {at(9, 2), roadgraph.ErrNoRoadNearby},
		"on an isolated road": {at(12.5, 0), routing.ErrNoPath},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := planner.FindPath([]geo.Point{at(0, 0), test.end})

			require.ErrorIs(t, err, test.expected)
			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			assert.Contains(t, refusal.FieldErrors, "waypoints.1")
		})
	}
}

func TestSameStartAndEndIsRefused(t *testing.T) {
	_, err := routing.NewPlanner(roadgraphtest.NewGrid(t)).FindPath([]geo.Point{at(0.5, 0), at(0.5, 0)})

	assert.ErrorIs(t, err, routing.ErrWaypointsTooClose)
}

func TestAlternateLeavesTheAvoidedRoute(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))
	avoided := findPath(t, planner, crossTown...)

	alternate, err := planner.FindAlternatePath(crossTown, [][]string{avoided.SegmentIDs()})

	require.NoError(t, err)
	assert.Contains(t, listRoadNames(alternate), "Van Buren St")
}

func TestAlternateIsRefusedWhenOnlyAnAbsurdDetourDiffers(t *testing.T) {
	planner := routing.NewPlanner(roadgraphtest.NewGrid(t))
	waypoints := []geo.Point{at(0.1, 0), at(0.9, 0)}

	_, err := planner.FindAlternatePath(waypoints, [][]string{findPath(t, planner, waypoints...).SegmentIDs()})

	assert.ErrorIs(t, err, routing.ErrNoDifferentPath)
}

func TestRouterFollowsTheNetworkAndTheConditions(t *testing.T) {
	var conditions atomic.Pointer[routing.Conditions]
	conditions.Store(&routing.Conditions{})
	store := roadgraph.NewStore(nil)
	router := routing.NewRouter(store, func() routing.Conditions { return *conditions.Load() })
	go router.Run(t.Context())
	usesFreeway := func() bool {
		return slices.Contains(listRoadNames(findPath(t, router.GetPlanner(), crossTown...)), "I-10")
	}

	store.Replace(t.Context(), roadgraphtest.NewGrid(t))
	require.True(t, usesFreeway())

	conditions.Store(&routing.Conditions{ClosedSegmentIDs: listSegmentIDs(store.Current(), api.RoadClassFreeway)})
	router.Invalidate()
	testenv.WaitUntil(t, func() bool { return !usesFreeway() })
}
