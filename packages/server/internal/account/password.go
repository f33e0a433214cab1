package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/plaintext"
)

// SignUp creates a driver and signs it in.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	user := NewUser(email)
	if request.DisplayName != nil {
		user.DisplayName = plaintext.CollapseSpaces(*request.DisplayName)
	}
	if user.PasswordHash, err = s.HashPassword(request.Password); err != nil {
		return api.Session{}, err
	}
	var result api.Session
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		result, err = s.insertSession(tx, user, nil)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.Session{}, errEmailTaken
	}
	return result, err
}

// LogIn signs in with a password. An unknown address gets the same reply as a wrong password.
func (s *Service) LogIn(ctx context.Context, request api.LoginRequest) (api.Session, error) {
	email := normalizeEmail(request.Email)
	user, err := findUser(s.deps.DB.WithContext(ctx), "email = ?", email)
	if err != nil && !errors.Is(err, ErrUserNotFound) {
		return api.Session{}, err
	}
	if err := s.verifyPassword(ctx, email, user.PasswordHash, request.Password); err != nil {
		return api.Session{}, err
	}
	var result api.Session
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A password change during the comparison must not leave this session alive.
		lockedUser, err := FindUserForUpdate(tx, user.ID)
		if err != nil {
			return err
		}
		if lockedUser.PasswordHash != user.PasswordHash {
			return errInvalidCredentials
		}
		result, err = s.insertSession(tx, lockedUser, nil)
		return err
	})
	return result, err
}

// SetPassword replaces the password and revokes the user's other sessions.
func (s *Service) SetPassword(ctx context.Context, identity Identity, update api.PasswordUpdate) (User, error) {
	if err := s.authorizePasswordChange(ctx, identity, update.CurrentPassword); err != nil {
		return User{}, err
	}
	passwordHash, err := s.HashPassword(update.Password)
	if err != nil {
		return User{}, err
	}
	var revokedIDs []uuid.UUID
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Model(&User{ID: identity.User.ID}).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		// With the user's row locked, this also detects a revocation since the request was authenticated.
		result := tx.Model(&session{ID: identity.SessionID}).Update("password_reset_until", nil)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrInvalidToken
		}
		revokedIDs, err = deleteSessions(tx, "user_id = ? AND id <> ?", identity.User.ID, identity.SessionID)
		return err
	})
	if err != nil {
		return User{}, err
	}
	s.publishRevocation(ctx, revokedIDs)
	return s.FindUser(ctx, identity.User.ID)
}

// HashPassword returns the salted bcrypt hash of password.
func (s *Service) HashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", errPasswordTooLong
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.deps.BcryptCost)
	return string(hash), err
}

func (s *Service) authorizePasswordChange(ctx context.Context, identity Identity, currentPassword *string) error {
	var resetCount int64
	err := s.deps.DB.WithContext(ctx).Model(&session{}).
		Where("id = ? AND password_reset_until > ?", identity.SessionID, s.deps.Clock.Now()).Count(&resetCount).Error
	if err != nil || resetCount > 0 || identity.User.PasswordHash == "" {
		return err
	}
	if currentPassword == nil {
		return errWrongPassword
	}
	err = s.verifyPassword(ctx, identity.User.Email, identity.User.PasswordHash, *currentPassword)
	if errors.Is(err, errInvalidCredentials) {
		return errWrongPassword
	}
	return err
}

// verifyPassword counts the attempt against email and returns errInvalidCredentials on a mismatch.
func (s *Service) verifyPassword(ctx context.Context, email, passwordHash, password string) error {
	if err := s.deps.Limiter.CountRequest(ctx, passwordAttemptRule, email); err != nil {
		return err
	}
	if passwordHash == "" {
		// Take as long as a comparison, so that timing does not reveal an unknown address.
		_, _ = s.HashPassword("")
		return errInvalidCredentials
	}
	if bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) != nil || len(password) > maxPasswordBytes {
		return errInvalidCredentials
	}
	s.deps.Limiter.ResetCount(ctx, passwordAttemptRule, email)
	return nil
}
