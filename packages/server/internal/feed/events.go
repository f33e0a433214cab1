package feed

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph"
)

// IncidentStore is the part of incident.Service that an EventFeed writes to.
type IncidentStore interface {
	SyncPublic(ctx context.Context, listed []incident.PublicIncident, networkVersion int64) error
}

// EventFeed reads the AZ511 event list.
type EventFeed struct {
	endpoint endpoint
	clock    clockwork.Clock
	networks *roadgraph.Store
	store    IncidentStore
}

// NewEventFeed fails unless rawURL is an absolute HTTP URL. It adds key to the URL's query.
func NewEventFeed(rawURL, key string, clock clockwork.Clock, networks *roadgraph.Store, store IncidentStore) (*EventFeed, error) {
	endpoint, err := newEndpoint(rawURL)
	if err != nil {
		return nil, err
	}
	query := endpoint.url.Query()
	query.Set("format", "json")
	if key != "" {
		query.Set("key", key)
	}
	endpoint.url.RawQuery = query.Encode()
	return &EventFeed{endpoint, clock, networks, store}, nil
}

// Name implements PublicFeed.
func (f *EventFeed) Name() string { return "events" }

// Poll replaces the public incidents with the events that are active now.
func (f *EventFeed) Poll(ctx context.Context) (PollResult, error) {
	records, err := f.endpoint.fetchRecords(ctx)
	if err != nil {
		return PollResult{}, err
	}

	network, now := f.networks.Current(), f.clock.Now()
	result := PollResult{RecordCounts: map[Outcome]int{}, DataAt: now}
	var listed []incident.PublicIncident
	isListed := map[string]bool{}
	for _, record := range records {
		converted, outcome := ConvertEvent(record, network, now)
		result.RecordCounts[outcome]++
		if outcome == OutcomeKept && !isListed[converted.FeedID] {
			isListed[converted.FeedID] = true
			listed = append(listed, converted)
		}
	}
	if err := checkRecordCounts(result.RecordCounts); err != nil {
		return PollResult{}, err
	}
	slices.SortFunc(listed, compareAuthority)
	return result, f.store.SyncPublic(ctx, listed, network.Version)
}

// compareAuthority puts first the duplicate that should describe an incident: a closure, then an
// ADOT record, whose position and direction are the most exact.
func compareAuthority(a, b incident.PublicIncident) int {
	getRank := func(p incident.PublicIncident) int {
		switch {
		case p.IsClosure:
			return 0
		case isADOTFeedID(p.FeedID):
			return 1
		default:
			return 2
		}
	}
	return cmp.Or(cmp.Compare(getRank(a), getRank(b)), a.StartedAt.Compare(b.StartedAt), cmp.Compare(a.FeedID, b.FeedID))
}

// ConvertEvent classifies one AZ511 record and places it on network. The incident is valid only
// with OutcomeKept. None of its text comes from the record.
func ConvertEvent(record json.RawMessage, network *roadgraph.Network, now time.Time) (incident.PublicIncident, Outcome) {
	e, err := decodeEvent(record)
	if err != nil {
		return incident.PublicIncident{}, OutcomeRejected
	}
	if !network.Covers(e.getPoint()) {
		return incident.PublicIncident{}, OutcomeIgnoredCoverage
	}
	incidentType, isRelevant := classifyEvent(e)
	if !isRelevant {
		return incident.PublicIncident{}, OutcomeIgnoredType
	}
	active, isActive := findActivePeriod(e, now)
	if !isActive {
		return incident.PublicIncident{}, OutcomeIgnoredTime
	}
	isClosure := isFullClosure(e)
	positions := placeEvent(network, parseLocation(e), isClosure)
	if len(positions) == 0 {
		return incident.PublicIncident{}, OutcomeIgnoredRoad
	}

	return incident.PublicIncident{
		FeedID:    e.getFeedID(),
		Checksum:  e.computeChecksum(active.end),
		Type:      incidentType,
		Origin:    e.getPoint(),
		Positions: positions,
		Note:      describeLanes(e),
		IsClosure: isClosure,
		IsSpoken:  isClosure || isSpoken(e, incidentType),
		StartedAt: active.start,
		EndsAt:    active.end,
	}, OutcomeKept
}
