package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// deletionLockID names the advisory lock that an account deletion holds exclusively.
const deletionLockID int64 = 0x64656c6574696f6e

// BlockDeletions waits for a running account deletion, and makes later ones wait until tx ends.
// A deletion locks the user and then each row that references it. To avoid a deadlock, a transaction
// that locks such rows without first locking their user calls this before it takes any other lock.
func BlockDeletions(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock_shared(?)", deletionLockID).Error
}

// OnDeletion registers, before the node serves, a callback that runs on the node that has committed
// an account deletion. Its error is logged.
func (s *Service) OnDeletion(callback func(context.Context) error) {
	s.deletionCallbacks = append(s.deletionCallbacks, callback)
}

// DeleteUser deletes an account. The foreign keys to users(id) delete or anonymize the rest.
func (s *Service) DeleteUser(ctx context.Context, user User) error {
	var sessionIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", deletionLockID).Error; err != nil {
			return err
		}
		// RedeemMagicLink also locks the links before the user.
		if err := tx.Delete(&magicLink{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := LockUser(tx, user.ID); err != nil {
			return err
		}
		if sessionIDs, err = deleteSessions(tx, "user_id = ?", user.ID); err != nil {
			return err
		}
		return tx.Delete(&User{}, "id = ?", user.ID).Error
	})
	if err != nil {
		return err
	}
	s.publishRevocation(ctx, sessionIDs)
	for _, callback := range s.deletionCallbacks {
		if err := callback(ctx); err != nil {
			s.deps.Logger.Error("run account deletion callback", "error", err)
		}
	}
	return nil
}
