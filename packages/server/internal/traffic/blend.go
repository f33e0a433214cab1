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

// Sample is one probe's measurement of one segment.
type Sample struct {
	Driver     Pseudonym
	Mph        float64
	RecordedAt time.Time
}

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
	updatedAt := slices.MaxFunc(samples, func(a, b Sample) int { return a.RecordedAt.Compare(b.RecordedAt) }).RecordedAt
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

// GetMedianOfDrivers returns the median of each driver's own median, so that one car cannot
// outvote the others, and the number of drivers.
func GetMedianOfDrivers(samples []Sample) (mph float64, driverCount int) {
	// Each driver's samples form a linked list of 1-based positions, which is faster than sorting them.
	lastPositions, previousPositions := map[Pseudonym]int{}, make([]int, len(samples))
	for index, sample := range samples {
		previousPositions[index], lastPositions[sample.Driver] = lastPositions[sample.Driver], index+1
	}
	driverMedians := make([]float64, 0, len(lastPositions))
	var driverSpeeds []float64
	for _, position := range lastPositions {
		for driverSpeeds = driverSpeeds[:0]; position > 0; position = previousPositions[position-1] {
			driverSpeeds = append(driverSpeeds, samples[position-1].Mph)
		}
		driverMedians = append(driverMedians, GetMedian(driverSpeeds))
	}
	return GetMedian(driverMedians), len(driverMedians)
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
