package main

import (
	"context"

	"covey.app/server/dev/simulator"
	"covey.app/server/internal/routing"
)

// startSimulation creates the sample routes and registers the simulated drivers.
func (s *devServer) startSimulation(ctx context.Context) error {
	planner := s.Routing.GetPlanner().WithConditions(routing.Conditions{})
	if err := s.seedRoutes(ctx, planner); err != nil {
		return err
	}
	rushHour, err := simulator.New(ctx, s.App, planner)
	if err != nil {
		return err
	}
	s.RunInBackground(rushHour.Run)
	return rushHour.Seed(ctx)
}
