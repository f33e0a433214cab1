// Package account manages users, their sessions and their saved places.
package account

import (
	"context"
	"log/slog"
	"net/url"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covey.app/server/internal/mail"
	"covey.app/server/internal/pubsub"
	"covey.app/server/internal/ratelimit"
)

// Dependencies are the collaborators and settings of a Service.
type Dependencies struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Logger      *slog.Logger
	Bus         *pubsub.Bus
	Limiter     *ratelimit.Limiter
	Mailer      *mail.Sender
	PublicURL   url.URL
	TokenSecret string
	BcryptCost  int
}

// Service implements sign-up, sign-in, settings and account deletion.
type Service struct {
	deps              Dependencies
	revocations       *pubsub.Topic[[]uuid.UUID]
	deletionCallbacks []func(context.Context) error
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, revocations: pubsub.NewTopic[[]uuid.UUID](deps.Bus, "sessions_revoked")}
}

// DeleteExpiredCredentials deletes the sessions and magic links that can no longer be used.
// It skips locked rows, so it cannot deadlock with a request that deletes several of them.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.deps.DB.WithContext(ctx), s.deps.Clock.Now()
	if err := db.Delete(&magicLink{}, "token_hash IN (SELECT token_hash FROM magic_links WHERE expires_at <= ? FOR UPDATE SKIP LOCKED)", now).Error; err != nil {
		return err
	}
	return db.Delete(&session{}, "id IN (SELECT id FROM sessions WHERE expires_at <= ? FOR UPDATE SKIP LOCKED)", now).Error
}
