package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// userLock does not block other transactions from inserting rows that reference the user.
var userLock = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser serializes tx with the other transactions that lock this user, or returns ErrUserNotFound.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	_, err := FindUserForUpdate(tx, userID)
	return err
}

// FindUserForUpdate is LockUser for a caller that needs the user's current state.
func FindUserForUpdate(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return findUser(tx.Clauses(userLock), "id = ?", userID)
}
