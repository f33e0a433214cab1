package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/ratelimit"
)

type identityKey struct{}

var errWrongRole = apperror.Forbidden("forbidden", "Your account doesn’t have access to this.")

// rateLimitedPaths have the strict limit per client address. A refresh has not: its token cannot be
// guessed, and a mobile carrier puts many phones behind one address.
var rateLimitedPaths = []string{"/auth/signup", "/auth/login", "/auth/magic", "/auth/magic/redeem"}

// getUser returns the caller of an operation that requires a token.
func getUser(ctx context.Context) account.User { return getIdentity(ctx).User }

func getIdentity(ctx context.Context) account.Identity {
	return ctx.Value(identityKey{}).(account.Identity)
}

// newAuthorizationMiddleware enforces each operation's `security` before its body is parsed.
// The scopes of bearerAuth are the allowed roles; no scope allows every signed-in user.
func newAuthorizationMiddleware(operations routers.Router, deps Dependencies) fiber.Handler {
	authRule := ratelimit.Rule{Name: "auth", Limit: deps.AuthRateLimitPerMinute, Window: time.Minute}
	return func(c fiber.Ctx) error {
		matched, err := findOperation(c, operations)
		if err != nil {
			return err
		}
		route := matched.Route
		c.Locals(operationIDKey{}, route.Operation.OperationID)
		if slices.Contains(rateLimitedPaths, route.Path) {
			if err := deps.Limiter.CountRequest(c.Context(), authRule, getClientNetwork(c)); err != nil {
				return err
			}
		}

		requirements := *cmp.Or(route.Operation.Security, &route.Spec.Security)
		if len(requirements) == 0 {
			if err := deps.AddressLimiter.CountRequest(getClientNetwork(c)); err != nil {
				return err
			}
			if len(c.Request().Body()) > MaxAnonymousBodyBytes {
				return fiber.ErrRequestEntityTooLarge
			}
			return c.Next()
		}
		identity, err := deps.Accounts.Authenticate(c.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		if err := deps.UserLimiter.CountRequest(identity.User.ID.String()); err != nil {
			return err
		}
		roles := requirements[0]["bearerAuth"]
		if len(roles) > 0 && !slices.Contains(roles, string(identity.User.Role)) {
			return errWrongRole
		}
		c.SetContext(context.WithValue(c.Context(), identityKey{}, identity))
		return replaceDeletedCallerError(c.Context(), deps.Accounts, c.Next())
	}
}

// replaceDeletedCallerError returns account.ErrInvalidToken for a write that failed because the
// caller's account was deleted after authentication, and otherwise err.
func replaceDeletedCallerError(ctx context.Context, accounts *account.Service, err error) error {
	if !errors.Is(err, gorm.ErrForeignKeyViolated) {
		return err
	}
	_, sessionError := accounts.FindSessionUser(ctx, getIdentity(ctx).SessionID)
	return cmp.Or(sessionError, err)
}

// findOperation returns the request with its operation and path parameters.
func findOperation(c fiber.Ctx, operations routers.Router) (*openapi3filter.RequestValidationInput, error) {
	request, err := adaptor.ConvertRequest(c, false)
	if err != nil {
		return nil, fiber.ErrBadRequest
	}
	route, pathParams, err := operations.FindRoute(request)
	if errors.Is(err, routers.ErrMethodNotAllowed) {
		return nil, fiber.ErrMethodNotAllowed
	}
	if err != nil {
		return nil, fiber.ErrNotFound
	}
	return &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams}, nil
}

// getClientNetwork returns the client's IPv4 address, or its IPv6 /64, within which it can pick any address.
func getClientNetwork(c fiber.Ctx) string {
	address, err := netip.ParseAddr(c.IP())
	if err != nil || address.Unmap().Is4() {
		return c.IP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

func getBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
