package incident

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
)

// FindDetail returns an active or cleared incident as the user viewerID sees it.
func (s *Service) FindDetail(ctx context.Context, viewerID, id uuid.UUID) (api.IncidentDetail, error) {
	db := s.db.WithContext(ctx)
	r, err := findVisibleRecord(db, id)
	if err != nil {
		return api.IncidentDetail{}, err
	}
	viewer, err := findViewer(db, r, viewerID)
	return createDetail(r.toAPI(s.clock.Now()), viewer), err
}

func findViewer(db *gorm.DB, r *record, viewerID uuid.UUID) (api.IncidentViewer, error) {
	var viewer api.IncidentViewer
	err := db.Raw(`
		SELECT (SELECT vote FROM incident_votes WHERE incident_id = @id AND user_id = @viewerID) AS vote,
			EXISTS (SELECT FROM incident_flags WHERE incident_id = @id AND user_id = @viewerID) AS has_flagged`,
		map[string]any{"id": r.ID, "viewerID": viewerID}).Scan(&viewer).Error
	viewer.IsReporter = r.isReportedBy(viewerID)
	return viewer, err
}

func createDetail(incident api.Incident, viewer api.IncidentViewer) api.IncidentDetail {
	return api.IncidentDetail{
		ID:         incident.ID,
		Type:       incident.Type,
		Source:     incident.Source,
		Status:     incident.Status,
		Lat:        incident.Lat,
		Lng:        incident.Lng,
		SegmentID:  incident.SegmentID,
		SegmentIds: incident.SegmentIds,
		Road:       incident.Road,
		Note:       incident.Note,
		Confirms:   incident.Confirms,
		Dismisses:  incident.Dismisses,
		IsClosure:  incident.IsClosure,
		IsSpoken:   incident.IsSpoken,
		Version:    incident.Version,
		CreatedAt:  incident.CreatedAt,
		ExpiresAt:  incident.ExpiresAt,
		Viewer:     viewer,
	}
}

// Summary is a reported incident with its effect.
type Summary struct {
	Incident api.Incident
	// IsOwn is true when the viewer's report created the incident.
	IsOwn bool
	// WarnedCount is the exact number of other drivers alerted. A caller suppresses a small one.
	WarnedCount int
}

// ListTripReports returns the incidents that the user reported or confirmed by a report during the
// trip, oldest first. Hidden and removed ones are included, with the status "removed".
func (s *Service) ListTripReports(ctx context.Context, userID, tripID uuid.UUID) ([]Summary, error) {
	return s.listSummaries(userID, s.db.WithContext(ctx).
		Where("id IN (SELECT incident_id FROM incident_reports WHERE user_id = ? AND trip_id = ?)", userID, tripID).
		Order("created_at"))
}

// ListReportsSince returns the active and cleared incidents on any of segmentIDs that a driver
// reported first, at or after since, newest first.
func (s *Service) ListReportsSince(ctx context.Context, viewerID uuid.UUID, segmentIDs []string, since time.Time) ([]Summary, error) {
	return s.listSummaries(viewerID, s.db.WithContext(ctx).
		Where("created_at >= ? AND segment_ids && ?", since, pq.StringArray(segmentIDs)).
		Where("source = ? OR reporter_id IS NOT NULL", api.IncidentSourceCommunity).
		Where("NOT is_hidden AND status <> ?", api.IncidentStatusRemoved).
		Order("created_at DESC"))
}

func (s *Service) listSummaries(viewerID uuid.UUID, query *gorm.DB) ([]Summary, error) {
	var rows []struct {
		Record      record `gorm:"embedded"`
		WarnedCount int
	}
	err := query.Table("incidents").
		Select("*, (SELECT count(*) FROM incident_alerts WHERE incident_id = id AND user_id IS DISTINCT FROM ?) AS warned_count", viewerID).
		Limit(MaxSummaryCount).Find(&rows).Error
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	summaries := make([]Summary, len(rows))
	for i, row := range rows {
		summaries[i] = Summary{row.Record.toAPI(now), row.Record.isReportedBy(viewerID), row.WarnedCount}
	}
	return summaries, nil
}
