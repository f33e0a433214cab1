package ad

import (
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/roadsearch"
)

var at = roadgraphtest.At

func newTestService(network *roadgraph.Network) *Service {
	networks := roadgraph.NewStore(network)
	return &Service{networks: networks, roadSearch: roadsearch.NewService(networks)}
}

func newGridService(t *testing.T) *Service { return newTestService(roadgraphtest.NewGrid(t)) }

func listTargetLabels(targets []api.AdTarget) []string {
	var row Ad
	row.setTargets(targets, 0)
	return row.TargetLabels
}

func TestTwoTapsSelectASectionInTheirDirection(t *testing.T) {
	service := newGridService(t)
	for name, testCase := range map[string]struct {
		from, to         geo.Point
		expectedLabels   []string
		expectedLengthMi float64
	}{
		"eastbound street":               {at(1.05, 0.05), at(3.95, -0.05), []string{"Baseline Rd East"}, 3},
		"westbound street":               {at(3.95, -0.05), at(1.05, 0.05), []string{"Baseline Rd West"}, 3},
		"taps on the other carriageway":  {at(5.7, 2.47), at(0.3, 2.47), []string{"I-10 West"}, 5.5},
		"a turn onto a crossing street":  {at(1.4, 0), at(3, 1.6), []string{"Baseline Rd East", "N 4th St North"}, 3},
		"a street and the freeway ahead": {at(3, 0.4), at(5.6, 2.5), []string{"N 4th St North", "I-10 East"}, 4.5},
	} {
		t.Run(name, func(t *testing.T) {
			targets, err := service.FindTargetsBetween(testCase.from, testCase.to)
			require.NoError(t, err)

			require.Equal(t, testCase.expectedLabels, listTargetLabels(targets))
			lengthMi := 0.0
			for _, target := range targets {
				require.Len(t, target.Geometries, 1)
				points, err := geo.DecodePolyline(target.Geometries[0])
				require.NoError(t, err)
				lengthMi += geo.LengthMi(points)
			}
			require.InDelta(t, testCase.expectedLengthMi, lengthMi, 0.5)
		})
	}
}

func TestTapsOnParallelRoadsAreRefused(t *testing.T) {
	_, err := newGridService(t).FindTargetsBetween(at(1.5, 0), at(3.5, 4))

	require.ErrorIs(t, err, errRoadsApart)
}

func TestTapOnAResidentialStreetIsRefused(t *testing.T) {
	_, err := newGridService(t).FindTargetsBetween(at(1.5, 1), at(3.5, 0))

	require.ErrorIs(t, err, errNoRoadAtTap)
}

func TestRadiusLeavesOutResidentialStreets(t *testing.T) {
	service := newGridService(t)

	target, err := service.FindTargetAround(api.AdCircle{Center: api.Point(at(2, 0.6)), RadiusMi: 0.75})
	require.NoError(t, err)

	roads, err := service.DescribeSegments(target.SegmentIds)
	require.NoError(t, err)
	require.ElementsMatch(t, []string{"Baseline Rd East", "Baseline Rd West", "N 3rd St North", "N 3rd St South"}, listTargetLabels(roads))
}

func TestRoadSearchAcceptsNamesAsTyped(t *testing.T) {
	service := newGridService(t)
	for search, expected := range map[string][]string{
		" BASELINE  road ":   {"Baseline Rd East", "Baseline Rd West"},
		"E. Baseline Rd.":    {"Baseline Rd East", "Baseline Rd West"},
		"baseline roa":       {"Baseline Rd East", "Baseline Rd West"},
		"van bu":             {"Van Buren St East", "Van Buren St West"},
		"i10 westbound":      {"I-10 West"},
		"north 7th street s": {"N 7th St South"},
		"palm":               nil,
		"%":                  nil,
	} {
		t.Run(search, func(t *testing.T) {
			var actual []string
			for _, road := range service.SearchRoads(search) {
				actual = append(actual, road.Label)
			}
			require.ElementsMatch(t, expected, actual)
		})
	}
}

func TestRoadSearchListsCrossStreetsInDrivingOrder(t *testing.T) {
	road := newGridService(t).SearchRoads("baseline west")[0]

	var names []string
	for _, street := range road.CrossStreets {
		names = append(names, street.Name)
	}
	require.Equal(t, []string{"N 7th St", "N 6th St", "N 5th St", "N 4th St", "N 3rd St", "N 2nd St", "N 1st St"}, names)
	require.Equal(t, len(road.SegmentIds), road.CrossStreets[6].SegmentIndex)
}

func TestSectionFollowsAFreewayPastAStraighterDeadEnd(t *testing.T) {
	builder, freeway := roadgraphtest.NewSourceBuilder(), map[string]string{"highway": "motorway", "ref": "I 10"}
	builder.AddWay(freeway, at(0, 0), at(1, 0), at(1.4, 0))
	builder.AddWay(freeway, at(1, 0), at(2, 0.5), at(3, 1))
	service := newTestService(builder.Build(t))

	_, err := service.FindTargetsBetween(at(0, 0), at(3, 1))

	require.NoError(t, err)
	require.InDelta(t, 3.2, service.SearchRoads("I-10")[0].LengthMi, 0.1)
}

func TestTapsBesideAFreewayDoNotSelectItsFrontageRoad(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "motorway", "ref": "AZ 51"}, at(0, 0), at(0, 3))
	builder.AddWay(map[string]string{"highway": "secondary", "name": "Price Road"}, at(0.05, 0), at(0.05, 3))
	service := newTestService(builder.Build(t))

	targets, err := service.FindTargetsBetween(at(0.04, 0.2), at(0.04, 2.8))

	require.NoError(t, err)
	require.Equal(t, []string{"SR 51 North"}, listTargetLabels(targets))
}
