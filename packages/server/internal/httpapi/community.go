package httpapi

// CommunityHandlers serves the community operations.
type CommunityHandlers struct{}
