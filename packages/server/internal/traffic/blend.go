package traffic

import (
	"math"
	"slices"
	"time"

	"covey.app/server/internal/api"
)

const (
	// ProbeWindow is how long a probe counts toward its segments' speeds.
	ProbeWindow = 10 * time.Minute
	// MaxPublicSpeedAge is the greatest age of a public speed that is used.
	MaxPublicSpeedAge = 15 * time.Minute
	// MinDriverCount is the fewest drivers about whom a count or a speed is shown.
	MinDriverCount = 3
	// MinMph keeps the time to drive a segment finite.
	MinMph = 1

	minBlendProbeCount = 3
	communityWeight    = 0.6
)

// PublicSpeed is a speed record of a public feed.
type PublicSpeed struct {
	SegmentID string
	Mph       float64
	UpdatedAt time.Time
}

// blendSpeed combines a segment's samples of the last ProbeWindow with its public speed,
// which is nil unless it is fresh. It returns false when the segment is grey.
func blendSpeed(samples []Sample, public *PublicSpeed) (Speed, bool) {
	if len(samples) < minBlendProbeCount {
		if public == nil {
			return Speed{}, false
		}
		return newSpeed(public.Mph, api.SpeedSourcePublic, public.UpdatedAt), true
	}
	communityMph, driverCount := GetMedianOfDrivers(samples)
	updatedAt := slices.MaxFunc(samples, compareSampleTimes).GetRecordedAt()
	if public == nil {
		return newSpeed(communityMph, api.SpeedSourceCommunity, updatedAt), driverCount >= MinDriverCount
	}
	if public.UpdatedAt.After(updatedAt) {
		updatedAt = public.UpdatedAt
	}
	return newSpeed(communityWeight*communityMph+(1-communityWeight)*public.Mph, api.SpeedSourceBlended, updatedAt), true
}

// newSpeed rounds mph to one decimal.
func newSpeed(mph float64, source api.SpeedSource, updatedAt time.Time) Speed {
	return Speed{Mph: max(MinMph, math.Round(mph*10)/10), Source: source, UpdatedAt: updatedAt.UTC().Truncate(time.Minute)}
}

// GetMedian sorts values and returns their median, or 0 when there are none.
func GetMedian(values []float64) float64 {
	if len(values) == 0 {
		return 0
	}
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}

// SuppressSmallCount returns nil for a driver count under MinDriverCount, which is never sent.
func SuppressSmallCount(driverCount int) *api.DriverCount {
	if driverCount < MinDriverCount {
		return nil
	}
	return &driverCount
}
