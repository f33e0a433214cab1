package realtime

import (
	"context"
	"strings"
	"sync"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"covey.app/server/internal/account"
)

// bearerProtocol precedes the access token in the subprotocol list, because a browser's
// WebSocket cannot send an Authorization header.
const bearerProtocol = "bearer"

// writeBufferBytes fits most events. A socket holds such a buffer only while it writes.
const writeBufferBytes = 4 << 10

type identityKey struct{}

// NewHandler returns the handler of GET /ws. It accepts any Origin, since no cookie authenticates it.
func (h *Hub) NewHandler() fiber.Handler {
	upgrade := websocket.New(func(socket *websocket.Conn) {
		// Returning releases the handshake's request, and leaves the socket open.
		go newConnection(h, socket, socket.Locals(identityKey{}).(account.Identity)).serve()
	}, websocket.Config{Subprotocols: []string{bearerProtocol}, WriteBufferSize: writeBufferBytes, WriteBufferPool: &sync.Pool{}})

	return func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.Context(), queryTimeout)
		defer cancel()
		identity, err := h.deps.Accounts.Authenticate(ctx, getAccessToken(c))
		if err != nil {
			return err
		}
		if err := h.deps.UserLimiter.CountRequest(identity.User.ID.String()); err != nil {
			return err
		}
		c.Locals(identityKey{}, identity)
		return upgrade(c)
	}
}

func getAccessToken(c fiber.Ctx) string {
	if protocol, token, _ := strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ","); protocol == bearerProtocol {
		return strings.TrimSpace(token)
	}
	if scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " "); strings.EqualFold(scheme, bearerProtocol) {
		return token
	}
	return ""
}
