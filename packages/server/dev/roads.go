package main

import (
	"context"
	"io"
	"reflect"

	"covey.app/server/internal/osmimport"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
)

// loadRoads stores the road network before the node starts. An unchanged
// network keeps its version, so that saved routes are not rematched.
func (s *devServer) loadRoads(ctx context.Context) error {
	network, err := s.buildRoadNetwork(ctx)
	if err != nil {
		return err
	}
	stored := roadgraph.NewStore(nil)
	if stored.Reload(ctx, s.DB) == nil && reflect.DeepEqual(stored.Current().Segments(), network.Segments()) {
		return nil
	}
	_, err = roadgraph.SaveNetwork(ctx, s.DB, network)
	return err
}

func (s *devServer) buildRoadNetwork(ctx context.Context) (*roadgraph.Network, error) {
	if s.options.RoadNetworkFile == "" {
		return roadgraph.Build(phoenix.BuildSource())
	}
	s.Logger.Info("importing road network", "path", s.options.RoadNetworkFile)
	return osmimport.BuildNetwork(ctx, s.options.RoadNetworkFile, roadgraph.MetroPhoenix, io.Discard)
}
