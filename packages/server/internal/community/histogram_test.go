package community

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covey.app/server/internal/traffic"
)

func TestHistogramMedianEqualsTheMedianOfWholeSpeeds(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var histogram speedHistogram
		var speeds []float64
		for _, mph := range rapid.SliceOfN(rapid.IntRange(0, maxHistogramMph), 1, 50).Draw(t, "speeds") {
			histogram.countDriver(float64(mph), +1)
			speeds = append(speeds, float64(mph))
		}

		require.Equal(t, roundMph(traffic.GetMedian(speeds)), histogram.getMedianMph())
	})
}
