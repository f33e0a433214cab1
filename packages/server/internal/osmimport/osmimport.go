// Package osmimport reads the roads and turn restrictions of an OpenStreetMap PBF extract.
package osmimport

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const attribution = "© OpenStreetMap contributors"

// BuildNetwork builds a network from the extract at path, clipped to bounds.
// It writes each byte that it reads to progress.
func BuildNetwork(ctx context.Context, path string, bounds geo.Bounds, progress io.Writer) (*roadgraph.Network, error) {
	source, err := ReadSource(ctx, path, bounds, progress)
	if err != nil {
		return nil, err
	}
	network, err := roadgraph.Build(source)
	if err != nil {
		return nil, fmt.Errorf("build road network from %s: %w", path, err)
	}
	return network, nil
}

// ReadSource is BuildNetwork without the build.
func ReadSource(ctx context.Context, path string, bounds geo.Bounds, progress io.Writer) (roadgraph.Source, error) {
	file, err := os.Open(path)
	if err != nil {
		return roadgraph.Source{}, err
	}
	defer file.Close()

	source := roadgraph.Source{Name: filepath.Base(path), Attribution: attribution, Bounds: bounds, Nodes: map[int64]geo.Point{}}
	scanner := osmpbf.New(ctx, io.TeeReader(file, progress), runtime.GOMAXPROCS(0))
	defer scanner.Close()
	scanner.FilterNode = func(node *osm.Node) bool { return bounds.Contains(geo.Point{Lat: node.Lat, Lng: node.Lon}) }
	scanner.FilterWay = func(way *osm.Way) bool { return roadgraph.IsRoadType(way.Tags.Find("highway")) }
	for scanner.Scan() {
		addObject(&source, scanner.Object())
	}
	if ctx.Err() != nil {
		return roadgraph.Source{}, ctx.Err()
	}
	if err := scanner.Err(); err != nil {
		return roadgraph.Source{}, fmt.Errorf("%s is truncated or is not an OpenStreetMap PBF file: %w", path, err)
	}
	if len(source.Ways) == 0 {
		return roadgraph.Source{}, fmt.Errorf("%s is empty or contains no roads", path)
	}
	return source, nil
}

func addObject(source *roadgraph.Source, object osm.Object) {
	switch object := object.(type) {
	case *osm.Node:
		source.Nodes[int64(object.ID)] = geo.Point{Lat: object.Lat, Lng: object.Lon}
	case *osm.Way:
		way := roadgraph.Way{ID: int64(object.ID), Tags: object.Tags.Map(), NodeIDs: make([]int64, len(object.Nodes))}
		for index, node := range object.Nodes {
			way.NodeIDs[index] = int64(node.ID)
		}
		source.Ways = append(source.Ways, way)
	case *osm.Relation:
		source.Restrictions = append(source.Restrictions, parseRestrictions(object)...)
	}
}
