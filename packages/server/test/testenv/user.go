package testenv

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
)

// CreateUser stores an onboarded user with sharing on, a unique address and no password.
func CreateUser(t testing.TB, db *gorm.DB, role api.Role) account.User {
	t.Helper()
	user := account.NewUser(strings.ToLower(rand.Text()) + "@covey.test")
	user.Role, user.IsOnboarded, user.SharingEnabled = role, true, true
	require.NoError(t, db.Create(&user).Error)
	return user
}
