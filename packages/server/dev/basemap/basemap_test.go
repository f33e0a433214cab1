package basemap_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"covey.app/server/dev/basemap"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

// renderRoadNames renders the tile at the start of a short two-way street and returns its features' names.
func renderRoadNames(t *testing.T, highway string, zoom maptile.Zoom) []string {
	t.Helper()
	start := roadgraphtest.At(0, 0)
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": highway, "name": "Ray Road"}, start, roadgraphtest.At(2, 0))
	renderer := basemap.NewRenderer(roadgraph.NewStore(builder.Build(t)))

	data, err := renderer.RenderTile(maptile.At(orb.Point{start.Lng, start.Lat}, zoom))
	require.NoError(t, err)
	layers, err := mvt.Unmarshal(data)
	require.NoError(t, err)

	var names []string
	for _, feature := range layers[0].Features {
		names = append(names, feature.Properties.MustString("name"))
	}
	return names
}

func TestTwoWayStreetIsOneLine(t *testing.T) {
	require.Equal(t, []string{"Ray Rd"}, renderRoadNames(t, "primary", 8))
}

func TestResidentialStreetIsLeftOutOfRegionalTiles(t *testing.T) {
	require.Empty(t, renderRoadNames(t, "residential", 8))
}

func TestResidentialStreetIsInCloseTiles(t *testing.T) {
	require.Equal(t, []string{"Ray Rd"}, renderRoadNames(t, "residential", basemap.MaxZoom))
}
