// Package basemap cuts the road network into vector tiles for the browser preview's map.
package basemap

import (
	"sync"

	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/simplify"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

const (
	// MaxZoom is the highest zoom of a tile. The preview magnifies tiles beyond it.
	MaxZoom = 13

	// tileBuffer is the margin around a tile, as a share of its width, that hides line ends.
	tileBuffer = 1.0 / 32
	// simplifyTolerance is in tile units, of which a screen point has 8.
	simplifyTolerance = 1
)

// minZoomByClass keeps small roads out of the tiles that cover the whole metro area.
var minZoomByClass = map[api.RoadClass]maptile.Zoom{
	api.RoadClassRamp:        10,
	api.RoadClassCollector:   9,
	api.RoadClassResidential: 12,
}

// Renderer renders tiles of a store's current network. It is safe for concurrent use.
type Renderer struct {
	store *roadgraph.Store

	mutex   sync.Mutex
	network *roadgraph.Network
	lines   []roadLine
}

// NewRenderer returns a renderer that follows store.
func NewRenderer(store *roadgraph.Store) *Renderer {
	return &Renderer{store: store}
}

// RenderTile returns a Mapbox Vector Tile with one layer, roads, whose features have
// the properties name and roadClass.
func (r *Renderer) RenderTile(tile maptile.Tile) ([]byte, error) {
	bound := tile.Bound(tileBuffer)
	features := geojson.NewFeatureCollection()
	for _, line := range r.getLines() {
		if line.bound.Intersects(bound) && tile.Z >= minZoomByClass[line.class] {
			// Clipping and projecting modify the geometry in place.
			feature := geojson.NewFeature(line.geometry.Clone())
			feature.Properties = geojson.Properties{"name": line.name, "roadClass": string(line.class)}
			features.Append(feature)
		}
	}

	layer := mvt.NewLayer("roads", features)
	layer.Version = 2
	layer.Clip(bound)
	layer.ProjectToTile(tile)
	layer.Simplify(simplify.DouglasPeucker(simplifyTolerance))
	layer.RemoveEmpty(simplifyTolerance, 0)
	return mvt.Marshal(mvt.Layers{layer})
}

func (r *Renderer) getLines() []roadLine {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if network := r.store.Current(); network != r.network {
		r.network, r.lines = network, append(joinSegments(network), createDecorativeStreets(network)...)
	}
	return r.lines
}
