package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/geo"
)

var (
	origin = geo.Point{Lat: 33.4, Lng: -112}
	// corner runs 1 mi east, then 2 mi north.
	corner = []geo.Point{origin, origin.Translate(1, 0), origin.Translate(1, 2)}
)

func TestDistanceOfOneDegreeOfLatitude(t *testing.T) {
	assert.InDelta(t, 69.09, geo.DistanceMi(geo.Point{Lat: 33, Lng: -112}, geo.Point{Lat: 34, Lng: -112}), 0.01)
}

func TestHeadingsWrapAroundNorth(t *testing.T) {
	assert.InDelta(t, 315, geo.HeadingDeg(origin, origin.Translate(-1, 1)), 0.01)
	assert.InDelta(t, 20, geo.HeadingDifferenceDeg(350, 10), 1e-9)
}

func TestProjectFindsTheNearestPosition(t *testing.T) {
	actual := geo.Project(corner, origin.Translate(1.25, 0.5))

	assert.InDelta(t, 1.5, actual.OffsetMi, 0.001)
	assert.InDelta(t, 0.25, actual.DistanceMi, 0.001)
	assert.InDelta(t, 0, actual.HeadingDeg, 0.01)
}

func TestLocateClampsToTheEnds(t *testing.T) {
	before, _ := geo.Locate(corner, -1)
	after, _ := geo.Locate(corner, 9)

	assert.Equal(t, []geo.Point{corner[0], corner[2]}, []geo.Point{before, after})
}

func TestSliceKeepsInnerVertices(t *testing.T) {
	actual := geo.Slice(corner, 0.5, 2)

	require.Len(t, actual, 3)
	assert.Equal(t, corner[1], actual[1])
	assert.InDelta(t, 1.5, geo.LengthMi(actual), 0.001)
}

func TestPolylineMatchesTheReferenceEncoding(t *testing.T) {
	const encoded = "_p~iF~ps|U_ulLnnqC_mqNvxq`@"
	line := []geo.Point{{Lat: 38.5, Lng: -120.2}, {Lat: 40.7, Lng: -120.95}, {Lat: 43.252, Lng: -126.453}}

	decoded, err := geo.DecodePolyline(encoded)

	require.NoError(t, err)
	assert.Equal(t, line, decoded)
	assert.Equal(t, encoded, geo.EncodePolyline(line))
}

func TestMalformedPolylinesAreRefused(t *testing.T) {
	for _, encoded := range []string{"_p~iF", "_p~iF~ps|", "not a polyline", geo.EncodePolyline([]geo.Point{{Lat: 91}})} {
		_, err := geo.DecodePolyline(encoded)
		assert.Error(t, err, encoded)
	}
}

func TestParseBounds(t *testing.T) {
	actual, err := geo.ParseBounds("-112.8, 33,-111.35,34")
	require.NoError(t, err)
	assert.Equal(t, geo.Bounds{West: -112.8, South: 33, East: -111.35, North: 34}, actual)

	for _, text := range []string{"", "1,2,3", "a,b,c,d", "-111,33,-112,34", "33,-112,34,-111", "NaN,33,-111,34"} {
		_, err := geo.ParseBounds(text)
		assert.Error(t, err, text)
	}
}
