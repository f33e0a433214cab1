package roadgraph

import "covey.app/server/internal/apperror"

// Errors for a position or a path that does not fit the network.
var (
	ErrOutsideCoverage      = apperror.Unprocessable("outside_coverage", "Outside coverage area")
	ErrNoRoadNearby         = apperror.Unprocessable("no_road_nearby", "There is no road near that spot. Pick one closer to a street.")
	ErrUnknownSegment       = apperror.Unprocessable("unknown_segment", "The road map has changed. Plan this path again.")
	ErrSegmentsDisconnected = apperror.Unprocessable("segments_disconnected", "The roads on this path don't connect. Plan it again.")
	ErrGeometryMismatch     = apperror.Unprocessable("geometry_mismatch", "This path doesn't follow its roads. Plan it again.")
)
