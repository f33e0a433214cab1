package incident

import (
	"time"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/ratelimit"
)

const (
	// ReportInterval is the least time between the captures of one user's reports.
	ReportInterval = 2 * time.Minute
	// MaxReportAge is the age beyond which a queued report is refused.
	MaxReportAge = 10 * time.Minute
	// MergeRadiusMi is the distance within which two incidents of one type are the same.
	MergeRadiusMi = 0.2
	// SnapRadiusMi is the greatest distance from a report to a road.
	SnapRadiusMi = 0.5
	// Lifetime is how long a community incident lasts without votes.
	Lifetime = 45 * time.Minute
	// StillVoteExtension is added to Lifetime for each "still" vote.
	StillVoteExtension = 30 * time.Minute
	// ClearingVoteMargin is how many more "gone" than "still" votes clear an incident.
	ClearingVoteMargin = 3
	// HidingFlagCount is the number of unresolved flags that hides an incident.
	HidingFlagCount = 5
	// DisputedVoteCount is the number of votes on each side that queues an incident for moderation.
	DisputedVoteCount = 2
	// Retention is how long an ended incident is kept, with its reports, votes and flags.
	Retention = 90 * 24 * time.Hour
	// PublicRetention replaces Retention for a public incident that no driver reported.
	PublicRetention = 2 * 24 * time.Hour
	// ReloadInterval bounds how long a node's index can miss a change.
	ReloadInterval = 30 * time.Second

	// MaxListCount, MaxSummaryCount and MaxCaseCount limit the lists of this package.
	MaxListCount    = 2000
	MaxSummaryCount = 50
	MaxCaseCount    = 200
)

// Per-user request limits.
var (
	VoteLimit  = ratelimit.Rule{Name: "vote", Limit: 30, Window: 10 * time.Minute}
	FlagLimit  = ratelimit.Rule{Name: "flag", Limit: 20, Window: time.Hour}
	AlertLimit = ratelimit.Rule{Name: "alert", Limit: 120, Window: 10 * time.Minute}
)

// CodeReportRateLimited is the error code of a report within ReportInterval of another.
const CodeReportRateLimited = "report_rate_limited"

// Errors that the API reports.
var (
	ErrNotFound       = apperror.NotFound("incident_not_found", "This report is no longer available.")
	ErrEnded          = apperror.Conflict("incident_ended", "This incident has already been cleared.")
	ErrAlreadyRemoved = apperror.Conflict("incident_already_removed", "This report has already been removed.")
	ErrNotFlaggable   = apperror.Unprocessable("incident_not_flaggable", "Only drivers' reports can be flagged.")
	ErrReportTooOld   = apperror.Unprocessable("report_too_old", "This report is more than 10 minutes old, so it wasn't sent.")
	ErrNoRoadNearby   = apperror.Unprocessable("no_road_nearby", "There's no road near you to report on.")
)
