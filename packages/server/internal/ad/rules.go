// Package ad stores route-targeted ads, chooses one for a driver, counts what
// was delivered and reports the results to the operator.
package ad

import "time"

// Serving.
const (
	// DefaultBannerCap and DefaultAudioCap are per ad, user and Phoenix day.
	DefaultBannerCap = 3
	DefaultAudioCap  = 1
	// AudioInterval is the minimum time between the starts of a user's audio ads.
	AudioInterval = 10 * time.Minute
	// AudioStartDelay is the part of a drive that has no audio ad.
	AudioStartDelay = 2 * time.Minute
	// DeliveryLifetime is how long a delivery stays reserved and countable.
	DeliveryLifetime = 2 * time.Minute
	// MaxPendingDeliveries keeps one user from reserving other drivers' share
	// of the daily limits.
	MaxPendingDeliveries = 10
	// ImpressionRetention is how long an impression, which names a user, a road and a time, is kept.
	ImpressionRetention = 30 * 24 * time.Hour
)

// Ranking.
const (
	// A target this far ahead is close enough to matter and leaves time to exit.
	preferredMinDistanceMi = 1.0
	preferredMaxDistanceMi = 5.0
	// habitWindow is how close to the current time of day a past trip must have
	// started to count as a habit.
	habitWindow = 90 * time.Minute
	// habitHistory is how long a past trip counts.
	habitHistory = 28 * 24 * time.Hour
)

// Administration.
const (
	// MinReportedDrivers is the lowest count of distinct drivers that an
	// operator sees.
	MinReportedDrivers = 5
	// DefaultReportDayCount is a report's length when the request has none.
	DefaultReportDayCount = 14
	// MaxSegmentCount limits the union of an ad's targets.
	MaxSegmentCount = 20_000
	// PageSize is the number of ads in one page of the list.
	PageSize = 50
)

// Images.
const (
	MaxImageBytes  = 2_500_000
	MaxImagePixels = 25_000_000
	// storedImageSidePx bounds both sides of a re-encoded image.
	storedImageSidePx = 960
	storedJPEGQuality = 85
	// unusedImageLifetime is how long an upload waits for an ad to refer to it.
	unusedImageLifetime = 7 * 24 * time.Hour
)
