package main

import (
	"context"

	"gorm.io/gorm/clause"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
)

const (
	testPassword = "covey-dev-password"
	// driverEmail is the login that owns the sample routes.
	driverEmail = "driver@covey.test"
)

type testLogin struct {
	Email       string   `json:"email"`
	Password    string   `json:"password"`
	Role        api.Role `json:"role"`
	IsOnboarded bool     `json:"isOnboarded"`
}

var testLogins = []testLogin{
	{Email: driverEmail, Password: testPassword, Role: api.RoleDriver, IsOnboarded: true},
	{Email: "new@covey.test", Password: testPassword, Role: api.RoleDriver},
	{Email: "moderator@covey.test", Password: testPassword, Role: api.RoleModerator, IsOnboarded: true},
	{Email: "ads@covey.test", Password: testPassword, Role: api.RoleAdOperator, IsOnboarded: true},
}

func (s *devServer) createTestLogins(ctx context.Context) error {
	for _, login := range testLogins {
		if _, err := s.findOrCreateUser(ctx, login); err != nil {
			return err
		}
	}
	return nil
}

// findOrCreateUser leaves an existing user unchanged. A new, onboarded user has sharing on.
func (s *devServer) findOrCreateUser(ctx context.Context, login testLogin) (account.User, error) {
	passwordHash, err := s.Accounts.HashPassword(login.Password)
	if err != nil {
		return account.User{}, err
	}
	user := account.NewUser(login.Email)
	user.PasswordHash, user.IsEmailVerified, user.Role = passwordHash, true, login.Role
	user.IsOnboarded, user.SharingEnabled = login.IsOnboarded, login.IsOnboarded
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&user).Error; err != nil {
		return account.User{}, err
	}
	return s.findUserByEmail(ctx, login.Email)
}

func (s *devServer) findUserByEmail(ctx context.Context, email string) (account.User, error) {
	var user account.User
	err := s.DB.WithContext(ctx).Take(&user, "email = ?", email).Error
	return user, err
}
