package feed

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	// MaxMph is the highest plausible speed in a record.
	MaxMph = 120
	// MaxClockSkew is how far in the future a record's updatedAt may be.
	MaxClockSkew = time.Minute
)

// SpeedStore is the part of traffic.Service that a SpeedFeed writes to.
type SpeedStore interface {
	StorePublicSpeeds(ctx context.Context, records []traffic.PublicSpeed) error
}

// SpeedFeed reads a JSON array of {segmentId, mph, updatedAt} records.
type SpeedFeed struct {
	endpoint endpoint
	clock    clockwork.Clock
	networks *roadgraph.Store
	store    SpeedStore
}

// NewSpeedFeed fails unless rawURL is an absolute HTTP URL.
func NewSpeedFeed(rawURL string, clock clockwork.Clock, networks *roadgraph.Store, store SpeedStore) (*SpeedFeed, error) {
	endpoint, err := newEndpoint(rawURL)
	return &SpeedFeed{endpoint, clock, networks, store}, err
}

// Name implements PublicFeed.
func (f *SpeedFeed) Name() string { return "speeds" }

// Poll stores the newest record of each known segment. DataAt is the newest among them, so a feed
// whose ids match no segment becomes delayed.
func (f *SpeedFeed) Poll(ctx context.Context) (PollResult, error) {
	records, err := f.endpoint.fetchRecords(ctx)
	if err != nil {
		return PollResult{}, err
	}

	network, now := f.networks.Current(), f.clock.Now()
	result := PollResult{RecordCounts: map[Outcome]int{}}
	newestBySegment := map[string]traffic.PublicSpeed{}
	for _, record := range records {
		speed, outcome := convertSpeed(record, network, now)
		result.RecordCounts[outcome]++
		if speed.UpdatedAt.After(result.DataAt) {
			result.DataAt = speed.UpdatedAt
		}
		if outcome == OutcomeKept && speed.UpdatedAt.After(newestBySegment[speed.SegmentID].UpdatedAt) {
			newestBySegment[speed.SegmentID] = speed
		}
	}
	if err := checkRecordCounts(result.RecordCounts); err != nil || len(newestBySegment) == 0 {
		return result, err
	}
	return result, f.store.StorePublicSpeeds(ctx, slices.Collect(maps.Values(newestBySegment)))
}

// convertSpeed returns a zero speed unless the record is valid and of a known segment.
func convertSpeed(record json.RawMessage, network *roadgraph.Network, now time.Time) (traffic.PublicSpeed, Outcome) {
	var fields struct {
		SegmentID string
		Mph       *float64
		UpdatedAt time.Time
	}
	if err := json.Unmarshal(record, &fields); err != nil || fields.SegmentID == "" ||
		fields.Mph == nil || *fields.Mph < 0 || *fields.Mph > MaxMph ||
		fields.UpdatedAt.IsZero() || fields.UpdatedAt.After(now.Add(MaxClockSkew)) {
		return traffic.PublicSpeed{}, OutcomeRejected
	}
	if _, isKnown := network.FindSegment(fields.SegmentID); !isKnown {
		return traffic.PublicSpeed{}, OutcomeIgnoredRoad
	}
	speed := traffic.PublicSpeed{SegmentID: fields.SegmentID, Mph: *fields.Mph, UpdatedAt: fields.UpdatedAt.UTC()}
	if now.Sub(speed.UpdatedAt) > traffic.MaxPublicSpeedAge {
		return speed, OutcomeIgnoredTime
	}
	return speed, OutcomeKept
}
