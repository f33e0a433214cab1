package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

var errModeratorNotSuspendable = apperror.Conflict("moderator_not_suspendable", "A moderator can’t be suspended.")

// SuspendUser suspends a user. Repeating it changes and logs nothing.
func (s *Service) SuspendUser(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return s.applySuspensionAction(ctx, moderatorID, userID, api.ModerationActionSuspend)
}

// ReinstateUser ends a suspension. Repeating it changes and logs nothing.
func (s *Service) ReinstateUser(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return s.applySuspensionAction(ctx, moderatorID, userID, api.ModerationActionReinstate)
}

// ListSuspendedUsers returns the page of suspended users whose ids follow afterID.
func (s *Service) ListSuspendedUsers(ctx context.Context, afterID *uuid.UUID) (api.ReporterPage, error) {
	query := s.selectReporters(ctx).Where("suspended").Order("id").Limit(PageSize + 1)
	if afterID != nil {
		query = query.Where("id > ?", afterID)
	}
	page := api.ReporterPage{Items: []api.Reporter{}}
	err := query.Find(&page.Items).Error
	if len(page.Items) > PageSize {
		page.Items, page.NextCursor = page.Items[:PageSize], &page.Items[PageSize-1].ID
	}
	return page, err
}

func (s *Service) applySuspensionAction(ctx context.Context, moderatorID, userID uuid.UUID, action api.ModerationAction) error {
	shouldSuspend := action == api.ModerationActionSuspend
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.FindUserForUpdate(tx, userID)
		if err != nil || user.Suspended == shouldSuspend {
			return err
		}
		if shouldSuspend && user.Role == api.RoleModerator {
			return errModeratorNotSuspendable
		}
		if err := tx.Model(&user).Update("suspended", shouldSuspend).Error; err != nil {
			return err
		}
		return tx.Create(&moderationDecision{Action: action, ModeratorID: moderatorID, UserID: &userID}).Error
	})
}
