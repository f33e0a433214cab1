package httpapi

// TrafficHandlers serves the traffic operations.
type TrafficHandlers struct{}
