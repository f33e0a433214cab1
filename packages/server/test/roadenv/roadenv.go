// Package roadenv gives property tests and benchmarks a full road network, and random input on it.
// ROAD_NETWORK_FILE names an OpenStreetMap extract to use instead of the bundled network.
package roadenv

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"os"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/osmimport"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
)

var buildNetworkOnce = sync.OnceValues(BuildNetwork)

// BuildNetwork builds the network anew.
func BuildNetwork() (*roadgraph.Network, error) {
	if path := os.Getenv("ROAD_NETWORK_FILE"); path != "" {
		return osmimport.BuildNetwork(context.Background(), path, roadgraph.MetroPhoenix, io.Discard)
	}
	return roadgraph.Build(phoenix.BuildSource())
}

// GetNetwork returns the network, built once per process.
func GetNetwork(t testing.TB) *roadgraph.Network {
	t.Helper()
	network, err := buildNetworkOnce()
	require.NoError(t, err)
	return network
}

// PickSegment returns a random public segment of the connected component.
func PickSegment(network *roadgraph.Network, random *rand.Rand) *roadgraph.Segment {
	for {
		segment := network.Segment(roadgraph.SegmentIndex(random.IntN(len(network.Segments()))))
		if segment.IsConnected && !segment.IsRestricted {
			return segment
		}
	}
}

// PickPoint returns the middle of a random segment within radiusMi of center.
func PickPoint(network *roadgraph.Network, random *rand.Rand, center geo.Point, radiusMi float64) geo.Point {
	for {
		if point := PickSegment(network, random).Midpoint(); geo.DistanceMi(point, center) <= radiusMi {
			return point
		}
	}
}

// SimulateDrive returns one fix per second of a drive along path at free-flow
// speed, with independent Gaussian noise of noiseM meters on each axis.
func SimulateDrive(path roadgraph.Path, noiseM float64, random *rand.Rand) []mapmatch.Fix {
	startedAt := time.Date(2027, time.January, 12, 14, 0, 0, 0, time.UTC)
	noiseMi := noiseM / geo.MetersPerMile
	var fixes []mapmatch.Fix
	addFix := func(offsetMi float64) {
		point, _ := geo.Locate(path.Geometry, offsetMi)
		fixes = append(fixes, mapmatch.Fix{
			Point:      point.Translate(random.NormFloat64()*noiseMi, random.NormFloat64()*noiseMi),
			AccuracyM:  noiseM,
			RecordedAt: startedAt.Add(time.Duration(len(fixes)) * time.Second),
		})
	}
	offsetMi := 0.0
	for _, span := range path.Spans {
		for ; offsetMi < span.OffsetMi+span.LengthMi; offsetMi += span.FreeFlowMph() * time.Second.Hours() {
			addFix(offsetMi)
		}
	}
	addFix(path.LengthMi())
	return fixes
}

// RequireAlignable fails unless path survives being saved as a geometry and segment ids.
func RequireAlignable(t require.TestingT, network *roadgraph.Network, path roadgraph.Path) {
	geometry, err := geo.DecodePolyline(geo.EncodePolyline(path.Geometry))
	require.NoError(t, err)
	aligned, err := network.AlignPath(geometry, path.SegmentIDs())
	require.NoError(t, err)
	require.InDelta(t, path.LengthMi(), aligned.LengthMi(), 1e-6)
	if path.OffNetworkMi() == 0 {
		require.Zero(t, aligned.OffNetworkMi())
	}
}

// ReportPercentile adds a percentile (0 to 100) of values to a benchmark's output.
func ReportPercentile(b *testing.B, values []float64, percentile int, unit string) {
	b.ReportMetric(GetPercentile(values, percentile), fmt.Sprintf("p%d-%s", percentile, unit))
}

// GetPercentile returns a percentile (0 to 100) of one or more values.
func GetPercentile(values []float64, percentile int) float64 {
	return slices.Sorted(slices.Values(values))[(len(values)-1)*percentile/100]
}
