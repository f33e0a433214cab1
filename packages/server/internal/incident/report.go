package incident

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/plaintext"
	"covey.app/server/internal/roadgraph"
)

// report is a row of the incident_reports table.
type report struct {
	UserID         uuid.UUID
	ClientReportID string
	IncidentID     uuid.UUID
	TripID         *uuid.UUID
	IsMerged       bool
	CapturedAt     time.Time
}

func (report) TableName() string { return "incident_reports" }

// CreateReport creates an incident, or confirms the nearest duplicate. A retry with the same
// ClientReportID returns the same incident and changes nothing.
func (s *Service) CreateReport(ctx context.Context, user account.User, input api.ReportInput) (api.ReportResult, error) {
	if user.Suspended {
		return api.ReportResult{}, account.ErrSuspended
	}
	reported, err := describeReport(s.networks.Current(), input)
	if err != nil {
		return api.ReportResult{}, err
	}
	var age time.Duration
	if input.AgeSeconds != nil {
		age = time.Duration(*input.AgeSeconds * float64(time.Second)).Truncate(time.Millisecond)
	}

	var result api.ReportResult
	err = s.runExclusively(ctx, func(tx *transaction) error {
		row := report{UserID: user.ID, ClientReportID: input.ClientReportID, TripID: input.TripID, CapturedAt: tx.now.Add(-age)}
		stored, err := tx.storeReport(&row, reported)
		if err == nil {
			result = api.ReportResult{Incident: stored.toAPI(tx.now), IsMerged: row.IsMerged}
		}
		return err
	})
	return result, err
}

// describeReport returns the unsaved incident that input would create.
func describeReport(network *roadgraph.Network, input api.ReportInput) (*record, error) {
	origin := geo.Point{Lat: input.Lat, Lng: input.Lng}
	if !network.Covers(origin) {
		return nil, roadgraph.ErrOutsideCoverage
	}
	position, isFound := network.Snap(origin, input.HeadingDeg, SnapRadiusMi)
	if !isFound {
		return nil, ErrNoRoadNearby
	}
	positions := []roadgraph.Position{position}
	if reverse, isTwoWay := network.ReversePosition(position); isTwoWay && input.HeadingDeg == nil {
		positions = append(positions, reverse)
	}

	r := &record{
		ID:             uuid.New(),
		Type:           input.Type,
		Source:         api.IncidentSourceCommunity,
		Status:         api.IncidentStatusActive,
		Origin:         origin,
		Road:           position.Segment.Road.ToAPI(),
		NetworkVersion: network.Version,
		IsSpoken:       true,
	}
	r.setAnchors(createAnchors(positions, true))
	if input.Note != nil {
		r.Note = plaintext.CollapseSpaces(*input.Note)
	}
	return r, nil
}

// storeReport completes row and returns its incident. For a retry, row becomes the stored one.
func (tx *transaction) storeReport(row *report, reported *record) (*record, error) {
	earlier := tx.db.Where("user_id = ? AND client_report_id = ?", row.UserID, row.ClientReportID).Find(row)
	if earlier.Error != nil {
		return nil, earlier.Error
	}
	if isRetry := earlier.RowsAffected > 0; isRetry {
		// The first attempt may have ended between its commit and its announcement.
		stored, err := findRecord(tx.db, row.IncidentID)
		tx.unpublished = append(tx.unpublished, stored)
		return stored, err
	}
	if err := tx.checkCaptureTime(row); err != nil {
		return nil, err
	}

	stored, err := tx.lockDuplicate(reported)
	if err != nil {
		return nil, err
	}
	if row.IsMerged = stored != nil; row.IsMerged {
		err = tx.mergeReport(stored, reported, row.UserID)
	} else {
		stored = reported
		stored.ReporterID, stored.CreatedAt = &row.UserID, row.CapturedAt
		stored.applyVoteCounts(0, 0)
		err = tx.saveRecord(stored)
	}
	if err != nil {
		return nil, err
	}
	row.IncidentID = stored.ID
	return stored, tx.db.Create(row).Error
}

func (tx *transaction) checkCaptureTime(row *report) error {
	if tx.now.Sub(row.CapturedAt) > MaxReportAge {
		return ErrReportTooOld
	}
	var conflicts []report
	err := tx.db.
		Where("user_id = ? AND captured_at > ? AND captured_at < ?",
			row.UserID, row.CapturedAt.Add(-ReportInterval), row.CapturedAt.Add(ReportInterval)).
		Order("captured_at DESC").Limit(1).Find(&conflicts).Error
	if err != nil || len(conflicts) == 0 {
		return err
	}
	retryAfter := max(0, conflicts[0].CapturedAt.Add(ReportInterval).Sub(tx.now))
	return apperror.RateLimited(CodeReportRateLimited, "You can send one report every 2 minutes.", retryAfter)
}

func (tx *transaction) lockDuplicate(reported *record) (*record, error) {
	area := geo.NewBounds(reported.Origin).Pad(2 * MergeRadiusMi)
	var candidates []*record
	err := tx.selectForUpdate().
		Where("status = 'active' AND type = ?", reported.Type).
		Where("origin_lat BETWEEN ? AND ? AND origin_lng BETWEEN ? AND ?", area.South, area.North, area.West, area.East).
		Find(&candidates).Error
	if err != nil {
		return nil, err
	}
	return findDuplicate(reported.getSighting(), candidates, tx.now), nil
}

// mergeReport counts the report as the user's "still" vote and adds its segments to stored.
// A closure gains none, because only the feed says which segments are closed.
func (tx *transaction) mergeReport(stored, reported *record, userID uuid.UUID) error {
	if !stored.IsClosure {
		stored.setAnchors(slices.Concat(stored.Anchors, reported.Anchors))
	}
	if err := tx.countVote(stored, userID, api.VoteStill); err != nil {
		return err
	}
	return tx.saveRecord(stored)
}
