package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/prometheus/client_golang/prometheus"

	"covey.app/server/internal/account"
	"covey.app/server/internal/ratelimit"
)

const (
	// MaxBodyBytes bounds every request body. It fits an ad image and a long recording.
	MaxBodyBytes = 4 << 20
	// MaxAnonymousBodyBytes bounds the body of an operation that needs no token.
	MaxAnonymousBodyBytes = 8 << 10

	maxHeaderBytes = 4 << 10
	requestTimeout = 30 * time.Second
	readTimeout    = time.Minute
	writeTimeout   = time.Minute
	idleTimeout    = 2 * time.Minute
)

// Handlers implements every operation of api/openapi.yaml, one embedded struct per feature.
type Handlers struct {
	HealthHandlers
	AccountHandlers
	RoadHandlers
	IncidentHandlers
	TrafficHandlers
	CommunityHandlers
	RouteHandlers
	TripHandlers
	AdHandlers
	ModerationHandlers
}

// Dependencies are what the middleware in front of the handlers needs.
type Dependencies struct {
	Accounts *account.Service
	Limiter  *ratelimit.Limiter
	// UserLimiter counts the operations that need a token, and AddressLimiter the others.
	UserLimiter, AddressLimiter *ratelimit.NodeLimiter
	Metrics                     prometheus.Registerer
	AuthRateLimitPerMinute      int
}

// NewRouter returns a Fiber app without routes. Routes added before MountAPI bypass its middleware.
func NewRouter(trustedProxies []string, logger *slog.Logger) *fiber.App {
	router := fiber.New(fiber.Config{
		// Without Immutable, the next request overwrites the strings of this one.
		Immutable:      true,
		BodyLimit:      MaxBodyBytes,
		ReadBufferSize: maxHeaderBytes,
		// Without it, every open WebSocket keeps the read buffer of its handshake.
		ReduceMemoryUsage:  true,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		ErrorHandler:       newErrorHandler(logger),
	})
	router.Use(recover.New(recover.Config{EnableStackTrace: true}))
	return router
}

// MountAPI adds the operations of api/openapi.yaml behind authorization and validation.
func MountAPI(router *fiber.App, handlers *Handlers, deps Dependencies) error {
	specification, err := GetSpec()
	if err != nil {
		return fmt.Errorf("load OpenAPI specification: %w", err)
	}
	operations, err := gorillamux.NewRouter(specification)
	if err != nil {
		return fmt.Errorf("index OpenAPI operations: %w", err)
	}
	router.Use(
		newMetricsMiddleware(deps.Metrics),
		compress.New(compress.Config{Level: compress.LevelBestSpeed}),
		prepareRequest,
		newAuthorizationMiddleware(operations, deps),
		newValidationMiddleware(operations),
	)
	RegisterHandlers(router, NewStrictHandler(handlers, nil))
	return nil
}

// prepareRequest sets the request's deadline and the default response headers.
func prepareRequest(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
