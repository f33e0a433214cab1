package main

import "context"

// loadRoads stores the road network before the node starts.
func (s *devServer) loadRoads(ctx context.Context) error {
	return nil
}
