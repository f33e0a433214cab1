package main

// registerPreviewRoutes adds the endpoints of the browser preview.
func (s *devServer) registerPreviewRoutes() {
}
