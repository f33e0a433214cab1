package httpapi

// IncidentHandlers serves the incident operations.
type IncidentHandlers struct{}
