package incident

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// anchor is where an incident lies on one segment. Point and HeadingDeg find the segment again
// in another network.
type anchor struct {
	SegmentID  string
	Point      geo.Point
	HeadingDeg float64
	// IsReported marks a driver's anchor, which a feed update keeps.
	IsReported bool
}

func createAnchor(position roadgraph.Position, isReported bool) anchor {
	return anchor{position.Segment.ID, position.Point.Round(), position.HeadingDeg, isReported}
}

func createAnchors(positions []roadgraph.Position, isReported bool) []anchor {
	anchors := make([]anchor, len(positions))
	for i, position := range positions {
		anchors[i] = createAnchor(position, isReported)
	}
	return anchors
}

// record is a row of the incidents table.
type record struct {
	ID             uuid.UUID
	Type           api.IncidentType
	Source         api.IncidentSource
	Status         api.IncidentStatus
	Origin         geo.Point      `gorm:"embedded;embeddedPrefix:origin_"`
	Anchors        []anchor       `gorm:"serializer:json"`
	SegmentIDs     pq.StringArray `gorm:"column:segment_ids;type:text[]"`
	Road           api.Road       `gorm:"serializer:json"`
	NetworkVersion int64
	Note           string
	ReporterID     *uuid.UUID
	Confirms       int
	Dismisses      int
	IsClosure      bool
	IsSpoken       bool
	IsHidden       bool
	IsReviewed     bool
	FeedIDs        pq.StringArray `gorm:"column:feed_ids;type:text[]"`
	FeedChecksum   string
	Version        int
	CreatedAt      time.Time
	UpdatedAt      time.Time
	ExpiresAt      *time.Time
}

func (record) TableName() string { return "incidents" }

// setAnchors keeps the first anchor of each segment.
func (r *record) setAnchors(anchors []anchor) {
	r.Anchors, r.SegmentIDs = nil, nil
	for _, a := range anchors {
		if !slices.Contains(r.SegmentIDs, a.SegmentID) {
			r.Anchors = append(r.Anchors, a)
			r.SegmentIDs = append(r.SegmentIDs, a.SegmentID)
		}
	}
}

func hasExpired(expiresAt *time.Time, now time.Time) bool {
	return expiresAt != nil && !expiresAt.After(now)
}

// getStatus returns the status that drivers see, whether or not the expiry job has run.
func (r *record) getStatus(now time.Time) api.IncidentStatus {
	switch {
	case r.IsHidden:
		return api.IncidentStatusRemoved
	case r.Status == api.IncidentStatusActive && hasExpired(r.ExpiresAt, now):
		return api.IncidentStatusCleared
	default:
		return r.Status
	}
}

func (r *record) isActive(now time.Time) bool { return r.getStatus(now) == api.IncidentStatusActive }

// applyVoteCounts updates the expiry and the status that depend on the votes.
func (r *record) applyVoteCounts(confirms, dismisses int) {
	r.Confirms, r.Dismisses = confirms, dismisses
	if r.Source == api.IncidentSourceCommunity {
		r.ExpiresAt = new(r.CreatedAt.Add(Lifetime + time.Duration(confirms)*StillVoteExtension))
	}
	if dismisses-confirms >= ClearingVoteMargin {
		r.Status = api.IncidentStatusCleared
	}
}

// toAPI returns the drivers' view, which withholds the note of a hidden or removed report.
func (r *record) toAPI(now time.Time) api.Incident {
	incident := api.Incident{
		ID:         r.ID,
		Type:       r.Type,
		Source:     r.Source,
		Status:     r.getStatus(now),
		Lat:        r.Anchors[0].Point.Lat,
		Lng:        r.Anchors[0].Point.Lng,
		SegmentID:  r.Anchors[0].SegmentID,
		SegmentIds: r.SegmentIDs,
		Road:       r.Road,
		Confirms:   r.Confirms,
		Dismisses:  r.Dismisses,
		IsClosure:  r.IsClosure,
		IsSpoken:   r.IsSpoken,
		Version:    r.Version,
		CreatedAt:  r.CreatedAt,
		ExpiresAt:  r.ExpiresAt,
	}
	if incident.Status != api.IncidentStatusRemoved {
		incident.Note = r.Note
	}
	return incident
}

func (r *record) isReportedBy(userID uuid.UUID) bool {
	return r.ReporterID != nil && *r.ReporterID == userID
}
