package httpapi

// AdHandlers serves the ad operations.
type AdHandlers struct{}
