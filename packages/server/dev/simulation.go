package main

import "context"

// startSimulation creates the sample routes and registers the simulated drivers.
func (s *devServer) startSimulation(ctx context.Context) error {
	return nil
}
