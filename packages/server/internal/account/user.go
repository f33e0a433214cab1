package account

import (
	"context"
	"errors"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/plaintext"
)

// User is a row of the users table.
type User struct {
	ID                   uuid.UUID
	Email                string
	IsEmailVerified      bool
	PasswordHash         string
	DisplayName          string
	Role                 api.Role
	AudioEnabled         bool
	AlertDistanceMi      float64
	SharingEnabled       bool
	NotificationsEnabled bool
	IsOnboarded          bool
	Suspended            bool
	Trust                int
	CreatedAt            time.Time
}

// NewUser returns an unsaved driver with the default settings. Sharing is off until the user agrees.
func NewUser(email string) User {
	return User{
		ID:                   uuid.New(),
		Email:                email,
		Role:                 api.RoleDriver,
		AudioEnabled:         true,
		AlertDistanceMi:      DefaultAlertDistanceMi,
		NotificationsEnabled: true,
		Trust:                InitialTrust,
	}
}

// ToAPI returns the user as they see themselves.
func (u User) ToAPI() api.User {
	return api.User{
		ID:                   u.ID,
		Email:                u.Email,
		DisplayName:          u.DisplayName,
		Role:                 u.Role,
		AudioEnabled:         u.AudioEnabled,
		AlertDistanceMi:      u.AlertDistanceMi,
		SharingEnabled:       u.SharingEnabled,
		NotificationsEnabled: u.NotificationsEnabled,
		IsOnboarded:          u.IsOnboarded,
		HasPassword:          u.PasswordHash != "",
		Suspended:            u.Suspended,
		Trust:                u.Trust,
		CreatedAt:            u.CreatedAt,
	}
}

// FindUser returns a user, or ErrUserNotFound.
func (s *Service) FindUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return findUser(s.deps.DB.WithContext(ctx), "id = ?", userID)
}

// UpdateUser changes the settings that are present in update.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(plaintext.CollapseSpaces(*update.DisplayName))
	}
	// GORM skips the nil fields and writes the others, including false.
	if err := s.deps.DB.WithContext(ctx).Table("users").Where("id = ?", userID).Updates(update).Error; err != nil {
		return User{}, err
	}
	return s.FindUser(ctx, userID)
}

// SetRole changes the role of the account with this e-mail address, or returns ErrUserNotFound.
func SetRole(ctx context.Context, db *gorm.DB, email string, role api.Role) error {
	result := db.WithContext(ctx).Model(&User{}).Where("email = ?", normalizeEmail(email)).Update("role", role)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrUserNotFound
	}
	return result.Error
}

func findUser(db *gorm.DB, condition string, value any) (User, error) {
	var user User
	err := db.Take(&user, condition, value).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound
	}
	return user, err
}

func normalizeEmail(input string) string { return strings.ToLower(strings.TrimSpace(input)) }

// parseEmail accepts a bare address whose domain has a dot, and returns it normalized.
func parseEmail(input string) (string, error) {
	email := normalizeEmail(input)
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", errInvalidEmail
	}
	return email, nil
}
