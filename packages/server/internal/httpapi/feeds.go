package httpapi

// FeedHandlers serves the feed operations.
type FeedHandlers struct{}
