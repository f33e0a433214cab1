package incident

import (
	"context"

	"github.com/google/uuid"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/ratelimit"
)

// SetVote sets or changes the user's one vote on an active incident.
func (s *Service) SetVote(ctx context.Context, user account.User, id uuid.UUID, vote api.Vote) (api.IncidentDetail, error) {
	if err := s.authorizeFeedback(ctx, user, VoteLimit); err != nil {
		return api.IncidentDetail{}, err
	}
	var detail api.IncidentDetail
	err := s.runTransaction(ctx, func(tx *transaction) error {
		r, err := findVisibleRecord(tx.selectForUpdate(), id)
		if err != nil {
			return err
		}
		viewer, err := findViewer(tx.db, r, user.ID)
		if err != nil {
			return err
		}
		// A repeated vote succeeds even on an ended incident: it may be the retry of the vote that ended it.
		if isRepeated := viewer.Vote != nil && *viewer.Vote == vote; !isRepeated {
			if !r.isActive(tx.now) {
				return ErrEnded
			}
			if err := tx.countVote(r, user.ID, vote); err != nil {
				return err
			}
			if err := tx.saveRecord(r); err != nil {
				return err
			}
		}
		viewer.Vote = &vote
		detail = createDetail(r.toAPI(tx.now), viewer)
		return nil
	})
	return detail, err
}

// countVote stores the vote and updates r, which the caller has locked and then saves.
func (tx *transaction) countVote(r *record, userID uuid.UUID, vote api.Vote) error {
	err := tx.db.Exec(`
		INSERT INTO incident_votes (incident_id, user_id, vote, at) VALUES (?, ?, ?, ?)
		ON CONFLICT (incident_id, user_id) DO UPDATE SET vote = excluded.vote, at = excluded.at`,
		r.ID, userID, vote, tx.now).Error
	if err != nil {
		return err
	}
	var counts struct{ Confirms, Dismisses int }
	err = tx.db.Raw(`
		SELECT count(*) FILTER (WHERE vote = 'still') AS confirms, count(*) FILTER (WHERE vote = 'gone') AS dismisses
		FROM incident_votes WHERE incident_id = ?`, r.ID).Scan(&counts).Error
	r.applyVoteCounts(counts.Confirms, counts.Dismisses)
	return err
}

// AddFlag flags a community report, once per user. HidingFlagCount unresolved flags hide a report
// that no moderator has reviewed.
func (s *Service) AddFlag(ctx context.Context, user account.User, id uuid.UUID, reason api.FlagReason) error {
	if err := s.authorizeFeedback(ctx, user, FlagLimit); err != nil {
		return err
	}
	return s.runTransaction(ctx, func(tx *transaction) error {
		// A hidden report accepts flags, so that the retry of the flag that hid it succeeds.
		r, err := findRecord(tx.selectForUpdate().Where("status <> ?", api.IncidentStatusRemoved), id)
		if err != nil {
			return err
		}
		if r.Source != api.IncidentSourceCommunity {
			return ErrNotFlaggable
		}
		err = tx.db.Exec(`
			INSERT INTO incident_flags (incident_id, user_id, reason, is_resolved, created_at)
			VALUES (?, ?, ?, false, ?) ON CONFLICT DO NOTHING`, id, user.ID, reason, tx.now).Error
		if err != nil || r.IsHidden || r.IsReviewed {
			return err
		}

		var flagCount int64
		err = tx.db.Table("incident_flags").Where("incident_id = ? AND NOT is_resolved", id).Count(&flagCount).Error
		if err != nil || flagCount < HidingFlagCount {
			return err
		}
		r.IsHidden = true
		return tx.saveRecord(r)
	})
}

func (tx *transaction) resolveFlags(id uuid.UUID) error {
	return tx.db.Exec("UPDATE incident_flags SET is_resolved = true WHERE incident_id = ?", id).Error
}

// AcknowledgeAlert counts a sharing driver, other than the reporter, as warned by the incident.
func (s *Service) AcknowledgeAlert(ctx context.Context, user account.User, id uuid.UUID) error {
	if !user.SharingEnabled || user.Suspended {
		return nil
	}
	if err := s.limiter.CountRequest(ctx, AlertLimit, user.ID.String()); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	r, err := findRecord(db, id)
	if err != nil || r.isReportedBy(user.ID) {
		return err
	}
	return db.Exec("INSERT INTO incident_alerts (incident_id, user_id) VALUES (?, ?) ON CONFLICT DO NOTHING", id, user.ID).Error
}

func (s *Service) authorizeFeedback(ctx context.Context, user account.User, limit ratelimit.Rule) error {
	if user.Suspended {
		return account.ErrSuspended
	}
	return s.limiter.CountRequest(ctx, limit, user.ID.String())
}
