package main

import "context"

// seedAds creates the sample ads.
func (s *devServer) seedAds(ctx context.Context) error {
	return nil
}
