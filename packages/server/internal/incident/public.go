package incident

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// PublicIncident is an active feed record, placed on the road network.
type PublicIncident struct {
	FeedID string
	// Checksum is not empty, and changes when the content of the record does.
	Checksum string
	Type     api.IncidentType
	Origin   geo.Point
	// Positions has one element per affected segment, and at least one.
	Positions []roadgraph.Position
	Note      string
	IsClosure bool
	IsSpoken  bool
	StartedAt time.Time
	// EndsAt is nil without a planned end.
	EndsAt *time.Time
}

func (p *PublicIncident) getSighting() sighting {
	return sighting{p.Type, p.Origin, p.Positions[0].Segment.Road.ToAPI(), p.IsClosure, p.IsSpoken}
}

// SyncPublic makes listed the complete set of public incidents on the network of networkVersion.
// Where several describe one incident, the first in listed decides its content.
// It locks only the incidents that can change, and takes no lock when none does.
func (s *Service) SyncPublic(ctx context.Context, listed []PublicIncident, networkVersion int64) error {
	difference, err := s.compareWithStored(ctx, groupDuplicates(listed), networkVersion)
	if err != nil || difference.isEmpty() {
		return err
	}
	return s.runExclusively(ctx, func(tx *transaction) error {
		records, err := tx.lockAffectedRecords(difference)
		if err != nil {
			return err
		}
		matcher := newRecordMatcher(records, tx.now)
		for _, group := range difference.changedGroups {
			if err := tx.applyGroup(matcher.claimRecord(group), group, networkVersion); err != nil {
				return err
			}
		}
		for _, r := range records {
			if r.FeedChecksum == "" || matcher.isClaimed[r] {
				continue
			}
			r.FeedChecksum = ""
			if r.Status == api.IncidentStatusActive {
				r.Status = api.IncidentStatusCleared
			}
			if err := tx.saveRecord(r); err != nil {
				return err
			}
		}
		return nil
	})
}

// applyGroup makes r describe group, and saves it if that changed it.
func (tx *transaction) applyGroup(r *record, group duplicateGroup, networkVersion int64) error {
	before, primary := *r, group.primary
	if isNew := r.Version == 0; isNew || (r.Status != api.IncidentStatusActive && r.FeedChecksum != primary.Checksum) {
		if err := tx.restartRecord(r, primary.StartedAt); err != nil {
			return err
		}
	}
	if r.Source == api.IncidentSourceCommunity {
		// The feed confirms the report and replaces its note, so nothing is left to moderate.
		if err := tx.resolveFlags(r.ID); err != nil {
			return err
		}
	}
	r.describeGroup(group, networkVersion)
	if reflect.DeepEqual(before, *r) {
		return nil
	}
	return tx.saveRecord(r)
}

// describeGroup sets the fields of r that come from the feed.
func (r *record) describeGroup(group duplicateGroup, networkVersion int64) {
	primary := group.primary
	r.Source, r.FeedIDs, r.FeedChecksum = api.IncidentSourcePublic, group.feedIDs, primary.Checksum
	r.Type, r.Note, r.ExpiresAt = primary.Type, primary.Note, primary.EndsAt
	r.IsClosure, r.IsSpoken = primary.IsClosure, primary.IsSpoken
	r.Origin, r.Road, r.NetworkVersion = primary.Origin, primary.Positions[0].Segment.Road.ToAPI(), networkVersion
	anchors := createAnchors(group.positions, false)
	for _, a := range r.Anchors {
		if a.IsReported && !primary.IsClosure {
			anchors = append(anchors, a)
		}
	}
	r.setAnchors(anchors)
}

// restartRecord makes r active with no votes.
func (tx *transaction) restartRecord(r *record, startedAt time.Time) error {
	r.Status, r.CreatedAt = api.IncidentStatusActive, startedAt
	if r.Confirms+r.Dismisses == 0 {
		return nil
	}
	r.Confirms, r.Dismisses = 0, 0
	return tx.db.Exec("DELETE FROM incident_votes WHERE incident_id = ?", r.ID).Error
}

// recordMatcher assigns each stored record to at most one group. An incident thus keeps its id,
// and alerts once, whichever source described it first.
type recordMatcher struct {
	now       time.Time
	byFeedID  map[string]*record
	community []*record
	isClaimed map[*record]bool
}

// newRecordMatcher prefers, of two records with the same feed id, the one that is still listed.
func newRecordMatcher(records []*record, now time.Time) *recordMatcher {
	m := &recordMatcher{now: now, byFeedID: map[string]*record{}, isClaimed: map[*record]bool{}}
	for _, r := range records {
		if r.Source == api.IncidentSourceCommunity {
			m.community = append(m.community, r)
		}
		for _, feedID := range r.FeedIDs {
			if other := m.byFeedID[feedID]; other == nil || other.FeedChecksum == "" {
				m.byFeedID[feedID] = r
			}
		}
	}
	return m
}

// claimRecord returns the record with one of the group's feed ids, or else a community duplicate,
// or else a new record.
func (m *recordMatcher) claimRecord(group duplicateGroup) *record {
	for _, feedID := range group.feedIDs {
		if r := m.byFeedID[feedID]; r != nil && !m.isClaimed[r] {
			m.isClaimed[r] = true
			return r
		}
	}
	if r := findDuplicate(group.primary.getSighting(), m.community, m.now); r != nil {
		m.isClaimed[r] = true
		m.community = slices.DeleteFunc(m.community, func(other *record) bool { return other == r })
		return r
	}
	return &record{ID: uuid.New()}
}
