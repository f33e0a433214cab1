package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockUser makes other transactions that lock the same user wait until tx ends.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	_, err := lockUser(tx, "id = ?", userID)
	return err
}
