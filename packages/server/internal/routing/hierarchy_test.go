package routing

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/roadenv"
)

// drawNetwork returns a grid with missing streets, one-way streets and turn restrictions.
func drawNetwork(t *rapid.T) *roadgraph.Network {
	builder := roadgraphtest.NewSourceBuilder()
	size := rapid.IntRange(2, 6).Draw(t, "size")
	for index := range size * size {
		eastMi, northMi := float64(index%size)/4, float64(index/size)/4
		for _, end := range []geo.Point{roadgraphtest.At(eastMi+0.25, northMi), roadgraphtest.At(eastMi, northMi+0.25)} {
			oneway := rapid.SampledFrom([]string{"no", "no", "no", "yes", "-1", "missing"}).Draw(t, "oneway")
			if oneway != "missing" || index == 0 {
				builder.AddWay(map[string]string{"highway": "residential", "oneway": oneway}, roadgraphtest.At(eastMi, northMi), end)
			}
		}
	}
	ways := builder.Source.Ways
	drawAdjoiningWay := func(nodeID int64) roadgraph.Way {
		adjoining := slices.DeleteFunc(slices.Clone(ways), func(way roadgraph.Way) bool { return !slices.Contains(way.NodeIDs, nodeID) })
		return rapid.SampledFrom(adjoining).Draw(t, "way")
	}
	for range rapid.IntRange(0, 20).Draw(t, "restrictionCount") {
		via := rapid.SampledFrom(ways).Draw(t, "via")
		restriction := roadgraph.Restriction{FromWayID: drawAdjoiningWay(via.NodeIDs[0]).ID, IsMandatory: rapid.Bool().Draw(t, "isMandatory")}
		if rapid.Bool().Draw(t, "isViaWay") {
			restriction.ViaWayIDs, restriction.ToWayID = []int64{via.ID}, drawAdjoiningWay(via.NodeIDs[1]).ID
		} else {
			restriction.ViaNodeID, restriction.ToWayID = via.NodeIDs[0], via.ID
		}
		builder.Source.Restrictions = append(builder.Source.Restrictions, restriction)
	}
	network, err := roadgraph.Build(builder.Source)
	require.NoError(t, err)
	return network
}

// requireDrivable fails unless segments connect and contain no forbidden sequence.
func requireDrivable(t require.TestingT, network *roadgraph.Network, segments []roadgraph.SegmentIndex) {
	for index := 1; index < len(segments); index++ {
		require.Equal(t, network.Segment(segments[index-1]).To, network.Segment(segments[index]).From)
	}
	for _, forbidden := range network.TurnRestrictions() {
		for start := 0; start+len(forbidden) <= len(segments); start++ {
			require.False(t, slices.Equal(forbidden, segments[start:start+len(forbidden)]), "forbidden sequence %v", forbidden)
		}
	}
}

// requireSameAsDijkstra compares one random query with several sources and targets.
func requireSameAsDijkstra(t require.TestingT, metric *metric, costs []float32, random *rand.Rand) {
	pickTerminals := func() []terminal {
		terminals := make([]terminal, 1+random.IntN(3))
		for index := range terminals {
			terminals[index] = terminal{vertex: vertex(random.IntN(metric.graph.vertexCount)), cost: random.Float32()}
		}
		return terminals
	}
	sources, targets := pickTerminals(), pickTerminals()

	expected, actual := newDijkstraSearch(metric.graph, costs)(sources, targets), metric.search(sources, targets)

	require.Equal(t, expected.cost == infinity, actual.cost == infinity)
	if expected.cost == infinity {
		return
	}
	unpackedCost := sources[findCheapestTerminal(sources, actual.source)].cost + targets[findCheapestTerminal(targets, actual.target)].cost
	for _, segment := range actual.segments {
		unpackedCost += costs[segment]
	}
	require.InEpsilon(t, expected.cost, actual.cost, 1e-4)
	require.InEpsilon(t, expected.cost, unpackedCost, 1e-4)
	requireDrivable(t, metric.graph.network, actual.segments)
}

func generateCosts(network *roadgraph.Network, random *rand.Rand) []float32 {
	costs := computeFreeFlowCosts(network)
	for index := range costs {
		costs[index] *= 1 + 5*random.Float32()
	}
	return costs
}

func TestHierarchyAgreesWithDijkstraOnRandomNetworks(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		network := drawNetwork(t)
		random := rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))
		costs := generateCosts(network, random)
		metric := newHierarchy(newTurnGraph(network)).customize(costs)
		for range 20 {
			requireSameAsDijkstra(t, metric, costs, random)
		}
	})
}

func TestHierarchyAgreesWithDijkstraOnTheFullNetwork(t *testing.T) {
	network := roadenv.GetNetwork(t)
	random := rand.New(rand.NewPCG(1, 1))
	costs := generateCosts(network, random)
	metric := newHierarchy(newTurnGraph(network)).customize(costs)
	for range 200 {
		requireSameAsDijkstra(t, metric, costs, random)
	}
}

func TestPlannedPathsAreDrivableAndCanBeSaved(t *testing.T) {
	network := roadenv.GetNetwork(t)
	planner := NewPlanner(network)
	random := rand.New(rand.NewPCG(2, 2))
	for range 300 {
		waypoints := make([]geo.Point, 2+random.IntN(3))
		for index := range waypoints {
			segment := roadenv.PickSegment(network, random)
			// A third of the waypoints are within centimeters of a junction.
			waypoints[index], _ = geo.Locate(segment.Geometry, max(1e-5, 1.5*random.Float64()-0.5)*segment.LengthMi)
		}

		path, err := planner.FindPath(waypoints)

		require.NoError(t, err, fmt.Sprint(waypoints))
		require.Zero(t, path.OffNetworkMi(), fmt.Sprint(waypoints))
		roadenv.RequireAlignable(t, network, path)
		if len(waypoints) == 2 {
			var segments []roadgraph.SegmentIndex
			for _, span := range path.Spans {
				segments = append(segments, span.Segment.Index)
			}
			requireDrivable(t, network, segments)
		}
	}
}
