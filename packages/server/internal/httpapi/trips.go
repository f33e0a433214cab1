package httpapi

// TripHandlers serves the trip operations.
type TripHandlers struct{}
