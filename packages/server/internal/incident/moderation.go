package incident

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
)

// Decision is a moderator's ruling on an incident. Each one resolves its flags.
type Decision string

const (
	// DecisionKeep restores a hidden report. Later flags queue it again but do not hide it.
	DecisionKeep Decision = "keep"
	// DecisionRemove takes a report down for good.
	DecisionRemove Decision = "remove"
	// DecisionClear ends an incident as if drivers had voted it gone.
	DecisionClear Decision = "clear"
)

// Case is a moderator's view of an incident. Its Status and Note ignore IsHidden.
type Case struct {
	Incident   api.Incident
	ReporterID *uuid.UUID
	IsHidden   bool
	// IsDisputed is true until a decision on a report with DisputedVoteCount votes on each side.
	IsDisputed bool
	// FlagCounts holds the unresolved flags.
	FlagCounts map[api.FlagReason]int
}

// ListCases returns the flagged and disputed reports: hidden ones first, then the newest.
func (s *Service) ListCases(ctx context.Context) ([]Case, error) {
	db := s.db.WithContext(ctx)
	var records []*record
	err := db.
		Where("source = ?", api.IncidentSourceCommunity).
		Where(`id IN (
			SELECT incident_id FROM incident_flags WHERE NOT is_resolved
			UNION SELECT id FROM incidents WHERE NOT is_reviewed AND confirms >= ? AND dismisses >= ?)`,
			DisputedVoteCount, DisputedVoteCount).
		Order("is_hidden DESC, created_at DESC").Limit(MaxCaseCount).Find(&records).Error
	if err != nil {
		return nil, err
	}
	return s.createCases(db, records)
}

// FindCase returns any incident, queued or not.
func (s *Service) FindCase(ctx context.Context, id uuid.UUID) (Case, error) {
	db := s.db.WithContext(ctx)
	r, err := findRecord(db, id)
	if err != nil {
		return Case{}, err
	}
	cases, err := s.createCases(db, []*record{r})
	if err != nil {
		return Case{}, err
	}
	return cases[0], nil
}

func (s *Service) createCases(db *gorm.DB, records []*record) ([]Case, error) {
	now := s.clock.Now()
	cases := make([]Case, len(records))
	ids := make([]uuid.UUID, len(records))
	flagCountsByID := map[uuid.UUID]map[api.FlagReason]int{}
	for i, r := range records {
		unhidden := *r
		unhidden.IsHidden = false
		cases[i] = Case{
			Incident:   unhidden.toAPI(now),
			ReporterID: r.ReporterID,
			IsHidden:   r.IsHidden,
			IsDisputed: !r.IsReviewed && min(r.Confirms, r.Dismisses) >= DisputedVoteCount,
			FlagCounts: map[api.FlagReason]int{},
		}
		cases[i].Incident.Note = r.Note
		ids[i], flagCountsByID[r.ID] = r.ID, cases[i].FlagCounts
	}

	var rows []struct {
		IncidentID uuid.UUID
		Reason     api.FlagReason
		FlagCount  int
	}
	err := db.Table("incident_flags").Select("incident_id, reason, count(*) AS flag_count").
		Where("incident_id IN ? AND NOT is_resolved", ids).Group("incident_id, reason").Find(&rows).Error
	for _, row := range rows {
		flagCountsByID[row.IncidentID][row.Reason] = row.FlagCount
	}
	return cases, err
}

// Moderate applies decision and calls recordDecision in the same transaction. A removed incident
// accepts no decision, so a penalty in recordDecision is taken once. reporterID is nil for a
// public incident and for a deleted account.
func (s *Service) Moderate(ctx context.Context, id uuid.UUID, decision Decision, recordDecision func(tx *gorm.DB, reporterID *uuid.UUID) error) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		r, err := findRecord(tx.selectForUpdate(), id)
		if err != nil {
			return err
		}
		if r.Status == api.IncidentStatusRemoved {
			return ErrAlreadyRemoved
		}

		r.IsReviewed = true
		switch decision {
		case DecisionKeep:
			r.IsHidden = false
		case DecisionRemove:
			r.Status, r.IsHidden = api.IncidentStatusRemoved, false
		case DecisionClear:
			r.Status = api.IncidentStatusCleared
		}
		if err := tx.resolveFlags(id); err != nil {
			return err
		}
		if err := tx.saveRecord(r); err != nil {
			return err
		}
		if r.Source == api.IncidentSourcePublic {
			return recordDecision(tx.db, nil)
		}
		return recordDecision(tx.db, r.ReporterID)
	})
}
