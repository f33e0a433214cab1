package httpapi

// RoadHandlers serves the road operations.
type RoadHandlers struct{}
