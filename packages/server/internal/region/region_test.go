package region_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/region"
)

func TestAPathsRegionsIncludeThatOfEveryPointBesideIt(t *testing.T) {
	points := rapid.Custom(func(t *rapid.T) geo.Point {
		return geo.Point{Lat: rapid.Float64Range(33, 34).Draw(t, "lat"), Lng: rapid.Float64Range(-112.8, -111.3).Draw(t, "lng")}
	})
	rapid.Check(t, func(t *rapid.T) {
		line := rapid.SliceOfN(points, 2, 5).Draw(t, "line")
		onPath := geo.Interpolate(line[len(line)-2], line[len(line)-1], rapid.Float64Range(0, 1).Draw(t, "fraction"))
		name := region.GetName(onPath.Translate(rapid.Float64Range(-0.2, 0.2).Draw(t, "eastMi"), 0.1))

		assert.True(t, region.IsValidName(name))
		assert.Contains(t, region.ListForPath(line), name)
	})
}

func TestBoundsAreWidenedToWholeRegions(t *testing.T) {
	names, bounds := region.ListForBounds(geo.Bounds{West: -112.1, South: 33.3, East: -111.9, North: 33.4})

	assert.Equal(t, []string{"r133c-449", "r133c-448"}, names)
	assert.Equal(t, geo.Bounds{West: -112.25, South: 33.25, East: -111.75, North: 33.5}, bounds)
}
