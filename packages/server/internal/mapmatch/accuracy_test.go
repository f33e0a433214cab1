package mapmatch_test

import (
	"fmt"
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/routing"
	"covey.app/server/test/roadenv"
)

// measureMismatch returns the missing plus the added length, over the true length.
func measureMismatch(expected, actual roadgraph.Path) float64 {
	differencesMi := map[*roadgraph.Segment]float64{}
	for _, span := range expected.Spans {
		differencesMi[span.Segment] += span.LengthMi
	}
	for _, span := range actual.Spans {
		differencesMi[span.Segment] -= span.LengthMi
	}
	mismatchMi := 0.0
	for _, differenceMi := range differencesMi {
		mismatchMi += math.Abs(differenceMi)
	}
	return mismatchMi / expected.LengthMi()
}

// newBackRoadPlanner returns a planner that takes the smaller roads.
func newBackRoadPlanner(network *roadgraph.Network) *routing.Planner {
	conditions := routing.Conditions{SpeedsMph: map[string]float64{}}
	for _, segment := range network.Segments() {
		if segment.Road.IsFreewayOrRamp() || segment.Road.Class == api.RoadClassArterial {
			conditions.SpeedsMph[segment.ID] = 6
		}
	}
	return routing.NewPlanner(network).WithConditions(conditions)
}

// pickDrive returns a random path that takes 15 to 30 minutes at free flow.
func pickDrive(network *roadgraph.Network, planner *routing.Planner, stopCount int, random *rand.Rand) roadgraph.Path {
	for {
		waypoints := []geo.Point{roadenv.PickSegment(network, random).Midpoint()}
		for len(waypoints) < stopCount+2 {
			if point := roadenv.PickSegment(network, random).Midpoint(); stopCount == 0 || geo.DistanceMi(point, waypoints[len(waypoints)-1]) < 4 {
				waypoints = append(waypoints, point)
			}
		}
		path, err := planner.FindPath(waypoints)
		minutes := 0.0
		for _, span := range path.Spans {
			minutes += 60 * span.LengthMi / span.FreeFlowMph()
		}
		if err == nil && 15 <= minutes && minutes <= 30 {
			return path
		}
	}
}

func TestNoisyDrivesMatchTheirPathsAndCanBeSaved(t *testing.T) {
	network, random := roadenv.GetNetwork(t), rand.New(rand.NewPCG(1, 1))
	planner := newBackRoadPlanner(network)
	for drive := range 24 {
		expected := pickDrive(network, planner, drive%3, random)

		actual, err := mapmatch.Match(network, roadenv.SimulateDrive(expected, 8, random))

		require.NoError(t, err)
		require.Less(t, measureMismatch(expected, actual), 0.03)
		roadenv.RequireAlignable(t, network, actual)
	}
}

func TestRematchOnTheSameNetworkKeepsThePath(t *testing.T) {
	network, random := roadenv.GetNetwork(t), rand.New(rand.NewPCG(2, 2))
	planner := routing.NewPlanner(network)
	for drive := range 24 {
		expected := pickDrive(network, planner, drive%3, random)

		actual := mapmatch.Rematch(network, expected.Geometry)

		require.Less(t, measureMismatch(expected, actual), 0.01)
		roadenv.RequireAlignable(t, network, actual)
	}
}

func TestRematchOfADisplacedGeometryCanBeSaved(t *testing.T) {
	network, random := roadenv.GetNetwork(t), rand.New(rand.NewPCG(3, 3))
	planner := routing.NewPlanner(network)
	for range 24 {
		expected := pickDrive(network, planner, 0, random)
		eastMi, northMi := random.Float64()/20, random.Float64()/20
		var geometry []geo.Point
		for _, point := range expected.Geometry {
			geometry = append(geometry, point.Translate(eastMi, northMi))
		}

		actual := mapmatch.Rematch(network, geometry)

		require.InEpsilon(t, expected.LengthMi(), actual.LengthMi(), 0.1)
		roadenv.RequireAlignable(t, network, actual)
	}
}

func BenchmarkMatch(b *testing.B) {
	network := roadenv.GetNetwork(b)
	for _, kind := range []struct {
		name      string
		planner   *routing.Planner
		stopCount int
	}{{"fastest", routing.NewPlanner(network), 0}, {"back-roads", newBackRoadPlanner(network), 1}} {
		for _, noiseM := range []float64{5, 10} {
			b.Run(fmt.Sprintf("%s/noise=%.0fm", kind.name, noiseM), func(b *testing.B) {
				random := rand.New(rand.NewPCG(rand.Uint64(), 1))
				var durationsMs, fixCounts, mismatches []float64
				for b.Loop() {
					b.StopTimer()
					expected := pickDrive(network, kind.planner, kind.stopCount, random)
					fixes := roadenv.SimulateDrive(expected, noiseM, random)
					b.StartTimer()
					startedAt := time.Now()
					actual, err := mapmatch.Match(network, fixes)
					durationsMs = append(durationsMs, time.Since(startedAt).Seconds()*1000)
					require.NoError(b, err)
					fixCounts = append(fixCounts, float64(len(fixes)))
					mismatches = append(mismatches, 100*measureMismatch(expected, actual))
				}
				roadenv.ReportPercentile(b, durationsMs, 50, "ms")
				roadenv.ReportPercentile(b, fixCounts, 50, "fixes")
				roadenv.ReportPercentile(b, mismatches, 50, "mismatch-%")
				roadenv.ReportPercentile(b, mismatches, 95, "mismatch-%")
			})
		}
	}
}
