package moderation

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/incident"
)

// ListCases returns the queue: flagged and disputed reports, hidden ones first.
func (s *Service) ListCases(ctx context.Context) ([]api.ModerationCase, error) {
	cases, err := s.incidents.ListCases(ctx)
	if err != nil {
		return nil, err
	}
	return s.attachReporters(ctx, cases)
}

// FindCase returns the evidence on any incident, queued or not.
func (s *Service) FindCase(ctx context.Context, incidentID uuid.UUID) (api.ModerationCaseDetail, error) {
	found, err := s.incidents.FindCase(ctx, incidentID)
	if err != nil {
		return api.ModerationCaseDetail{}, err
	}
	cases, err := s.attachReporters(ctx, []incident.Case{found})
	if err != nil {
		return api.ModerationCaseDetail{}, err
	}
	detail := api.ModerationCaseDetail{Case: cases[0], OtherReports: []api.PastReport{}}
	if found.ReporterID == nil {
		return detail, nil
	}
	err = s.db.WithContext(ctx).Table("incidents").
		Select("id, type, note, confirms, status = 'removed' AS is_removed, created_at").
		Where("reporter_id = ? AND id <> ?", found.ReporterID, incidentID).
		Order("created_at DESC").Limit(otherReportCount).Find(&detail.OtherReports).Error
	return detail, err
}

// DecideCase applies a decision, the reporter's penalty and the log entry in one transaction.
func (s *Service) DecideCase(ctx context.Context, moderatorID, incidentID uuid.UUID, decision api.CaseDecision) error {
	return s.incidents.Moderate(ctx, incidentID, incident.Decision(decision), func(tx *gorm.DB, reporterID *uuid.UUID) error {
		if decision == api.CaseDecisionRemove && reporterID != nil {
			err := tx.Model(&account.User{ID: *reporterID}).Update("trust", gorm.Expr("greatest(trust - ?, 0)", RemovalPenalty)).Error
			if err != nil {
				return err
			}
		}
		return tx.Create(&moderationDecision{
			Action:      api.ModerationAction(decision),
			ModeratorID: moderatorID,
			IncidentID:  &incidentID,
			UserID:      reporterID,
		}).Error
	})
}

func (s *Service) attachReporters(ctx context.Context, cases []incident.Case) ([]api.ModerationCase, error) {
	var reporterIDs []uuid.UUID
	for _, item := range cases {
		if item.ReporterID != nil {
			reporterIDs = append(reporterIDs, *item.ReporterID)
		}
	}
	var reporters []*api.Reporter
	if err := s.selectReporters(ctx).Find(&reporters, "id IN ?", reporterIDs).Error; err != nil {
		return nil, err
	}
	reporterByID := map[uuid.UUID]*api.Reporter{}
	for _, reporter := range reporters {
		reporterByID[reporter.ID] = reporter
	}

	result := make([]api.ModerationCase, len(cases))
	for index, item := range cases {
		result[index] = api.ModerationCase{
			Incident:   item.Incident,
			IsHidden:   item.IsHidden,
			IsDisputed: item.IsDisputed,
			Flags:      sortFlags(item.FlagCounts),
		}
		if item.ReporterID != nil {
			result[index].Reporter = reporterByID[*item.ReporterID]
		}
	}
	return result, nil
}

func (s *Service) selectReporters(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").Select(`
		id, display_name, role, trust, suspended, created_at,
		(SELECT count(*) FROM incidents WHERE reporter_id = users.id) AS report_count,
		(SELECT count(*) FROM incidents WHERE reporter_id = users.id AND status = 'removed') AS removed_count`)
}

func sortFlags(countByReason map[api.FlagReason]int) []api.FlagTally {
	tallies := []api.FlagTally{}
	for reason, count := range countByReason {
		tallies = append(tallies, api.FlagTally{Reason: reason, Count: count})
	}
	slices.SortFunc(tallies, func(a, b api.FlagTally) int {
		return cmp.Or(b.Count-a.Count, cmp.Compare(a.Reason, b.Reason))
	})
	return tallies
}
