package httpapi

// ModerationHandlers serves the moderation operations.
type ModerationHandlers struct{}
