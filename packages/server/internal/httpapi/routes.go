package httpapi

// RouteHandlers serves the route operations.
type RouteHandlers struct{}
