// Package traffic turns drivers' probes and public speed records into one current speed per segment.
package traffic

import (
	"iter"
	"maps"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// The lowest ratio of current to free-flow speed of each color.
const (
	greenRatio  = 0.8
	yellowRatio = 0.5
	redRatio    = 0.25
)

// Speed is the current speed of a segment.
type Speed struct {
	// Mph is at least MinMph.
	Mph    float64
	Source api.SpeedSource
	// UpdatedAt is truncated to the minute, so that it does not time a single car.
	UpdatedAt time.Time
}

// Speeds is an immutable snapshot of the current speeds. Its zero value is empty.
type Speeds struct {
	bySegmentID map[string]Speed
	asOf        time.Time
}

// NewSpeeds returns a snapshot that takes over bySegmentID.
func NewSpeeds(bySegmentID map[string]Speed) Speeds { return Speeds{bySegmentID: bySegmentID} }

// Get returns the speed of a segment, or false when the segment is grey.
func (s Speeds) Get(segmentID string) (Speed, bool) {
	speed, isKnown := s.bySegmentID[segmentID]
	return speed, isKnown
}

// All iterates over the segments that are not grey, by segment id.
func (s Speeds) All() iter.Seq2[string, Speed] { return maps.All(s.bySegmentID) }

// GetColor returns the color of a segment with the given free-flow speed.
func (s Speeds) GetColor(segmentID string, freeFlowMph float64) api.TrafficColor {
	speed, isKnown := s.Get(segmentID)
	if !isKnown {
		return api.TrafficColorGrey
	}
	return GetColor(speed.Mph, freeFlowMph)
}

// Describe returns the API form of a segment's speed.
func (s Speeds) Describe(segmentID string, freeFlowMph float64) api.SegmentSpeed {
	result := api.SegmentSpeed{SegmentID: segmentID, Color: s.GetColor(segmentID, freeFlowMph)}
	if speed, isKnown := s.Get(segmentID); isKnown {
		result.Mph, result.Source, result.UpdatedAt = &speed.Mph, &speed.Source, &speed.UpdatedAt
	}
	return result
}

// DescribePath returns the API form of the known speeds on path, each segment once.
func (s Speeds) DescribePath(path roadgraph.Path) []api.SegmentSpeed {
	items := make([]api.SegmentSpeed, 0, len(path.Spans))
	isListed := make(map[*roadgraph.Segment]bool, len(path.Spans))
	for _, span := range path.Spans {
		if span.Segment == nil || isListed[span.Segment] {
			continue
		}
		isListed[span.Segment] = true
		if item := s.Describe(span.Segment.ID, span.Segment.FreeFlowMph); item.Mph != nil {
			items = append(items, item)
		}
	}
	return items
}

// GetColor returns the color of a known speed.
func GetColor(mph, freeFlowMph float64) api.TrafficColor {
	switch ratio := mph / freeFlowMph; {
	case ratio >= greenRatio:
		return api.TrafficColorGreen
	case ratio >= yellowRatio:
		return api.TrafficColorYellow
	case ratio >= redRatio:
		return api.TrafficColorRed
	default:
		return api.TrafficColorDarkRed
	}
}
