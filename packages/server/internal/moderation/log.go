package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
)

type moderationDecision struct {
	ID          int64
	Action      api.ModerationAction
	ModeratorID uuid.UUID
	IncidentID  *uuid.UUID
	UserID      *uuid.UUID
	CreatedAt   time.Time
}

// ListLog returns the page of decisions that precede beforeID, newest first.
func (s *Service) ListLog(ctx context.Context, beforeID *int64) (api.ModerationLogPage, error) {
	query := s.db.WithContext(ctx).Table("moderation_decisions AS decisions").
		Select(`decisions.id, decisions.action, decisions.created_at, decisions.incident_id, decisions.user_id,
			moderators.email AS moderator_email, incidents.type AS incident_type, users.display_name AS user_display_name`).
		Joins("LEFT JOIN users AS moderators ON moderators.id = decisions.moderator_id").
		Joins("LEFT JOIN incidents ON incidents.id = decisions.incident_id").
		Joins("LEFT JOIN users ON users.id = decisions.user_id").
		Order("decisions.id DESC").Limit(PageSize + 1)
	if beforeID != nil {
		query = query.Where("decisions.id < ?", beforeID)
	}
	page := api.ModerationLogPage{Items: []api.ModerationLogEntry{}}
	err := query.Find(&page.Items).Error
	if len(page.Items) > PageSize {
		page.Items, page.NextCursor = page.Items[:PageSize], &page.Items[PageSize-1].ID
	}
	return page, err
}
