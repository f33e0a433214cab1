package main

import "context"

// startFakeFeed runs before s.App exists, and points environment at the fake feed.
func (s *devServer) startFakeFeed(ctx context.Context, environment map[string]string) error {
	return nil
}
