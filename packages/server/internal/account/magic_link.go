package account

import (
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covey.app/server/internal/api"
)

type magicLink struct {
	TokenHash string `gorm:"primaryKey"`
	Email     string
	Purpose   api.MagicLinkPurpose
	ExpiresAt time.Time
}

// SendMagicLink e-mails a single-use link. It never reads the users table, so neither
// its result nor its timing reveals whether the address has an account.
func (s *Service) SendMagicLink(ctx context.Context, request api.MagicLinkRequest) error {
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.deps.Limiter.CountRequest(ctx, magicLinkRule, email); err != nil {
		return err
	}
	token := rand.Text()
	link := magicLink{
		TokenHash: hashToken(token),
		Email:     email,
		Purpose:   api.MagicLinkPurposeSignIn,
		ExpiresAt: s.deps.Clock.Now().Add(MagicLinkLifetime),
	}
	if request.Purpose != nil {
		link.Purpose = *request.Purpose
	}
	if err := s.deps.DB.WithContext(ctx).Create(&link).Error; err != nil {
		return err
	}

	pageURL := s.deps.PublicURL.JoinPath("auth/magic/open")
	pageURL.RawQuery = url.Values{"token": {token}}.Encode()
	message, err := renderMagicLinkEmail(link, pageURL.String())
	if err != nil {
		return err
	}
	if err := s.deps.Mailer.Send(ctx, message); err != nil {
		s.deps.Logger.Error("send magic link", "error", err)
		return errMailUnavailable
	}
	return nil
}

// RedeemMagicLink signs in the owner of the link's address and uses up all links sent to it.
func (s *Service) RedeemMagicLink(ctx context.Context, token string) (api.Session, error) {
	var result api.Session
	var revokedIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		link, err := s.consumeMagicLink(tx, token)
		if err != nil {
			return err
		}
		user, err := findOrCreateUser(tx, link.Email)
		if err != nil {
			return err
		}
		// Whoever chose the password of an unverified address may not own that address.
		hasUnverifiedPassword := !user.IsEmailVerified && user.PasswordHash != ""
		if !user.IsEmailVerified {
			user.IsEmailVerified, user.PasswordHash = true, ""
			if err := tx.Select("IsEmailVerified", "PasswordHash").Updates(&user).Error; err != nil {
				return err
			}
			if revokedIDs, err = deleteSessions(tx, "user_id = ?", user.ID); err != nil {
				return err
			}
		}
		result, err = s.insertSession(tx, user, new(s.deps.Clock.Now().Add(PasswordResetWindow)))
		result.ShouldSetPassword = new(hasUnverifiedPassword || link.Purpose == api.MagicLinkPurposeResetPassword)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	s.publishRevocation(ctx, revokedIDs)
	return result, nil
}

func (s *Service) findMagicLink(db *gorm.DB, token string) (magicLink, error) {
	var link magicLink
	err := db.Take(&link, "token_hash = ? AND expires_at > ?", hashToken(token), s.deps.Clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return magicLink{}, errInvalidMagicLink
	}
	return link, err
}

func (s *Service) consumeMagicLink(tx *gorm.DB, token string) (magicLink, error) {
	link, err := s.findMagicLink(tx, token)
	if err != nil {
		return magicLink{}, err
	}
	// Of two concurrent redemptions, only one deletes the link.
	var deletedHashes []string
	err = tx.Raw("DELETE FROM magic_links WHERE email = ? RETURNING token_hash", link.Email).Scan(&deletedHashes).Error
	if err == nil && !slices.Contains(deletedHashes, link.TokenHash) {
		return magicLink{}, errInvalidMagicLink
	}
	return link, err
}

func findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(NewUser(email))).Error; err != nil {
		return User{}, err
	}
	return findUser(tx.Clauses(userLock), "email = ?", email)
}
