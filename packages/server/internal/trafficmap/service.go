// Package trafficmap draws current speeds as a few hundred colored lines for any viewport.
package trafficmap

import (
	"cmp"
	"context"
	"math"
	"slices"
	"sync/atomic"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/region"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	// MaxLineCount is what a phone draws smoothly, since each line is a native view.
	MaxLineCount = 400
	// maxViewportPoints lowers the zoom of a request whose bounds no screen could show at it.
	maxViewportPoints = 2000
	tileSizePoints    = 256
)

// minZoomByClass is the zoom from which a road class is drawn. Residential streets never are.
var minZoomByClass = map[api.RoadClass]float64{
	api.RoadClassFreeway:   0,
	api.RoadClassArterial:  11.5,
	api.RoadClassRamp:      13,
	api.RoadClassCollector: 13,
}

// stepLengthsPoints are the lengths over which speeds are averaged, tried until the lines fit.
var stepLengthsPoints = []float64{10, 25, 60}

// Later entries are drawn on top and are the last to be dropped.
var (
	classOrder = []api.RoadClass{api.RoadClassCollector, api.RoadClassRamp, api.RoadClassArterial, api.RoadClassFreeway}
	colorOrder = []api.TrafficColor{
		api.TrafficColorGrey, api.TrafficColorGreen, api.TrafficColorYellow, api.TrafficColorRed, api.TrafficColorDarkRed,
	}
)

// Service holds the chains of the current network.
type Service struct {
	network atomic.Pointer[chainedNetwork]
}

type chainedNetwork struct {
	coverage geo.Bounds
	chains   []chain
}

// NewService returns a service that follows the network of store.
func NewService(store *roadgraph.Store) *Service {
	service := &Service{}
	setNetwork := func(_ context.Context, network *roadgraph.Network) {
		service.network.Store(&chainedNetwork{coverage: network.Coverage, chains: buildChains(network)})
	}
	store.OnChange(setNetwork)
	setNetwork(context.Background(), store.Current())
	return service
}

// Render returns the lines and regions of a viewport. The caller adds the fields about freshness.
func (s *Service) Render(speeds traffic.Speeds, viewport geo.Bounds, zoom float64) api.TrafficMap {
	network := s.network.Load()
	result := api.TrafficMap{Lines: []api.TrafficLine{}, Regions: []string{}, RegionBounds: api.Bounds(viewport)}
	if len(network.chains) == 0 || !viewport.Intersects(network.coverage) {
		return result
	}
	viewport = viewport.Clip(network.coverage)
	regions, regionBounds := region.ListForBounds(viewport)
	result.Regions, result.RegionBounds = regions, api.Bounds(regionBounds)

	spanDeg := max(viewport.East-viewport.West, viewport.North-viewport.South)
	zoom = min(zoom, math.Log2(maxViewportPoints*360/(tileSizePoints*spanDeg)))
	scale := newMapScale(zoom, viewport.Center())
	for _, run := range selectRuns(network.chains, speeds, viewport.Pad(roadgraph.MaxSegmentLengthMi), zoom, scale) {
		result.Lines = append(result.Lines, api.TrafficLine{
			Geometry: geo.EncodePolyline(drawLine(run.links, scale)), Color: run.color, RoadClass: run.class,
		})
	}
	return result
}

// selectRuns returns at most MaxLineCount runs in drawing order.
func selectRuns(chains []chain, speeds traffic.Speeds, bounds geo.Bounds, zoom float64, scale mapScale) []run {
	var stretches []stretch
	for _, chain := range chains {
		if chain.bounds.Intersects(bounds) && zoom >= minZoomByClass[chain.class] {
			stretches = appendStretches(stretches, chain, speeds, bounds)
		}
	}
	var runs []run
	for _, stepPoints := range stepLengthsPoints {
		runs = runs[:0]
		for _, stretch := range stretches {
			runs = appendRuns(runs, stretch, stepPoints*scale.milesPerPoint)
		}
		if len(runs) <= MaxLineCount {
			break
		}
	}
	slices.SortStableFunc(runs, func(a, b run) int {
		return cmp.Or(
			cmp.Compare(slices.Index(classOrder, a.class), slices.Index(classOrder, b.class)),
			cmp.Compare(slices.Index(colorOrder, a.color), slices.Index(colorOrder, b.color)),
			cmp.Compare(a.lengthMi, b.lengthMi),
		)
	})
	return runs[max(0, len(runs)-MaxLineCount):]
}
