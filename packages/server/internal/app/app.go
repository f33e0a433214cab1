// Package app wires one server node together and runs it. Each feature has a file with its
// services, a create method that constructs them, and a connect method that registers its
// handlers, callbacks, tasks and lifecycle hooks once all services exist.
package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"covey.app/server/internal/config"
	"covey.app/server/internal/database"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/pubsub"
	"covey.app/server/internal/ratelimit"
)

// App is one server node.
type App struct {
	Config  config.Config
	Clock   clockwork.Clock
	Logger  *slog.Logger
	DB      *gorm.DB
	Redis   *redis.Client
	Bus     *pubsub.Bus
	Limiter *ratelimit.Limiter
	// UserLimiter counts every request and socket handshake of a signed-in user.
	UserLimiter *ratelimit.NodeLimiter
	Jobs        *jobs.Runner
	Metrics     *prometheus.Registry
	// Router takes routes outside api/openapi.yaml until Start.
	Router *fiber.App

	accountServices
	roadServices
	incidentServices
	trafficServices
	routeServices
	feedServices
	adServices
	moderationServices

	handlers httpapi.Handlers
	lifecycle
}

// New connects to PostgreSQL and Redis and constructs every service. Close releases the connections.
func New(ctx context.Context, settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*App, error) {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, clock)
	if err != nil {
		return nil, err
	}
	redisClient, err := database.OpenRedis(ctx, settings.RedisURL)
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	a := &App{
		Config:      settings,
		Clock:       clock,
		Logger:      logger,
		DB:          db,
		Redis:       redisClient,
		Bus:         pubsub.NewBus(redisClient, settings.RedisPrefix, logger),
		Limiter:     ratelimit.NewLimiter(redisClient, settings.RedisPrefix, clock, logger),
		UserLimiter: ratelimit.NewNodeLimiter(settings.UserRateLimitPerMinute, clock),
		Jobs:        jobs.NewRunner(redisClient, settings.RedisPrefix, logger),
		Metrics:     prometheus.NewRegistry(),
		Router:      httpapi.NewRouter(settings.TrustedProxies, logger),
	}
	if err := a.wireFeatures(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) wireFeatures() error {
	features := []struct {
		create  func() error
		connect func()
	}{
		{a.createAccountServices, a.connectAccountServices},
		{a.createRoadServices, a.connectRoadServices},
		{a.createIncidentServices, a.connectIncidentServices},
		{a.createTrafficServices, a.connectTrafficServices},
		{a.createRouteServices, a.connectRouteServices},
		{a.createFeedServices, a.connectFeedServices},
		{a.createAdServices, a.connectAdServices},
		{a.createModerationServices, a.connectModerationServices},
	}
	for _, feature := range features {
		if err := feature.create(); err != nil {
			return err
		}
	}
	for _, feature := range features {
		feature.connect()
	}
	a.handlers.HealthHandlers = httpapi.HealthHandlers{DB: a.DB}
	return nil
}
