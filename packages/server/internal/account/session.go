package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covey.app/server/internal/api"
)

const sessionOwnerCondition = "id = (SELECT user_id FROM sessions WHERE id = ?)"

type session struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	TokenHash          string
	PreviousTokenHash  string
	PasswordResetUntil *time.Time
	ExpiresAt          time.Time
}

// Identity is the holder of a valid access token. User is read from the database.
type Identity struct {
	User           User
	SessionID      uuid.UUID
	TokenExpiresAt time.Time
}

// Authenticate resolves an access token with one query, or returns ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	sessionID, expiresAt, err := s.parseToken(accessAudience, accessToken)
	if err != nil {
		return Identity{}, err
	}
	user, err := s.FindSessionUser(ctx, sessionID)
	return Identity{User: user, SessionID: sessionID, TokenExpiresAt: expiresAt}, err
}

// FindSessionUser returns the current state of a session's user, or ErrInvalidToken once it is revoked.
func (s *Service) FindSessionUser(ctx context.Context, sessionID uuid.UUID) (User, error) {
	user, err := findUser(s.deps.DB.WithContext(ctx), sessionOwnerCondition, sessionID)
	if errors.Is(err, ErrUserNotFound) {
		return User{}, ErrInvalidToken
	}
	return user, err
}

// CreateSession signs in a user whose identity the caller has established.
func (s *Service) CreateSession(ctx context.Context, user User) (api.Session, error) {
	return s.insertSession(s.deps.DB.WithContext(ctx), user, nil)
}

func (s *Service) insertSession(tx *gorm.DB, user User, passwordResetUntil *time.Time) (api.Session, error) {
	row := session{ID: uuid.New(), UserID: user.ID, PasswordResetUntil: passwordResetUntil}
	if err := s.rotateToken(&row); err != nil {
		return api.Session{}, err
	}
	if err := tx.Create(&row).Error; err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(row, user)
}

// RefreshSession rotates a refresh token. The token before the current one is answered with the
// current one, because its reply may have been lost. An older token was copied, and revokes the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	sessionID, _, err := s.parseToken(refreshAudience, refreshToken)
	if err != nil {
		return api.Session{}, err
	}
	var row session
	presentedHash := hashToken(refreshToken)
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&row, "id = ?", sessionID).Error
		if err != nil || row.TokenHash != presentedHash {
			return err
		}
		if err := s.rotateToken(&row); err != nil {
			return err
		}
		return tx.Save(&row).Error
	})
	if err != nil {
		return api.Session{}, err
	}
	if row.PreviousTokenHash != presentedHash {
		if err := s.revokeSession(ctx, sessionID); err != nil {
			return api.Session{}, err
		}
		return api.Session{}, ErrInvalidToken
	}
	user, err := s.FindSessionUser(ctx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(row, user)
}

// LogOut revokes the session of a refresh token.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	sessionID, _, err := s.parseToken(refreshAudience, refreshToken)
	if err != nil {
		return err
	}
	return s.revokeSession(ctx, sessionID)
}

// OnSessionsRevoked registers a callback that runs on every node after a sign-out,
// a password change or an account deletion. It must not block.
func (s *Service) OnSessionsRevoked(callback func(sessionIDs []uuid.UUID)) {
	s.revocations.Subscribe(callback)
}

// ListRevokedSessions returns those of sessionIDs that are revoked, for a node that may have missed events.
func (s *Service) ListRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var revokedIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Raw(`
		SELECT candidate FROM unnest(?::uuid[]) AS candidate
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate)`, pq.Array(sessionIDs)).Scan(&revokedIDs).Error
	return revokedIDs, err
}

func (s *Service) rotateToken(row *session) error {
	row.PreviousTokenHash = row.TokenHash
	row.ExpiresAt = s.deps.Clock.Now().Add(RefreshTokenLifetime).Truncate(time.Second)
	refreshToken, err := s.signRefreshToken(*row)
	row.TokenHash = hashToken(refreshToken)
	return err
}

func (s *Service) issueTokens(row session, user User) (api.Session, error) {
	accessToken, accessError := s.signToken(accessAudience, row.ID, "", s.deps.Clock.Now().Add(AccessTokenLifetime))
	refreshToken, refreshError := s.signRefreshToken(row)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user.ToAPI()},
		errors.Join(accessError, refreshError)
}

func (s *Service) revokeSession(ctx context.Context, sessionID uuid.UUID) error {
	sessionIDs, err := deleteSessions(s.deps.DB.WithContext(ctx), "id = ?", sessionID)
	if err != nil {
		return err
	}
	s.publishRevocation(ctx, sessionIDs)
	return nil
}

func deleteSessions(db *gorm.DB, condition string, values ...any) (sessionIDs []uuid.UUID, err error) {
	err = db.Raw("DELETE FROM sessions WHERE "+condition+" RETURNING id", values...).Scan(&sessionIDs).Error
	return sessionIDs, err
}

func (s *Service) publishRevocation(ctx context.Context, sessionIDs []uuid.UUID) {
	if len(sessionIDs) > 0 {
		s.revocations.Publish(ctx, sessionIDs)
	}
}
