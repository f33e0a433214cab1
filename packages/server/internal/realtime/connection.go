package realtime

import (
	"context"
	"errors"
	"strconv"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"golang.org/x/time/rate"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
)

// HeartbeatInterval is the period of `heartbeat` messages.
const HeartbeatInterval = 20 * time.Second

// These pace and bound I/O, so they run on the system clock.
const (
	// updateInterval is the period at which a connection sends what has changed. Each has its own
	// ticker, which spreads the work of many clients evenly.
	updateInterval = 3 * time.Second
	// A phone's socket library answers a ping frame even while the app's timers are frozen.
	pingInterval = 25 * time.Second
	readTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
	queryTimeout = 10 * time.Second
)

// closeReason is the content of a close frame.
type closeReason struct {
	code int
	text string
}

func (r *closeReason) Error() string { return r.text }

var (
	closeConnectionEnded = &closeReason{websocket.CloseNormalClosure, "the connection ended"}
	closeShuttingDown    = &closeReason{websocket.CloseGoingAway, "the node is shutting down"}
	closeUnauthorized    = &closeReason{4401, "the access token expired or was revoked"}
	closeTooSlow         = &closeReason{4408, "the client reads too slowly"}
	closeTooManySockets  = &closeReason{4429, "the account has too many open sockets"}
)

// connection is one client. One goroutine reads and handles its messages, and another writes.
type connection struct {
	hub      *Hub
	socket   *websocket.Conn
	identity account.Identity
	outbox   *outbox
	limiter  *rate.Limiter
	// ctx ends, with a *closeReason as its cause, when the connection starts to close.
	ctx   context.Context
	close context.CancelCauseFunc

	subscriptions  subscriptions
	heartbeatDueAt time.Time
}

func newConnection(hub *Hub, socket *websocket.Conn, identity account.Identity) *connection {
	c := &connection{hub: hub, socket: socket, identity: identity, limiter: rate.NewLimiter(maxMessagesPerSecond, maxMessageBurst)}
	c.ctx, c.close = context.WithCancelCause(context.Background())
	c.outbox = newOutbox(func() { c.close(closeTooSlow) })
	c.subscriptions = subscriptions{channels: map[string]channel{}, speedRevision: hub.speedChanges.getRevision()}
	return c
}

// serve returns when the socket is closed.
func (c *connection) serve() {
	if reason := c.hub.register(c); reason != nil {
		c.close(reason)
	} else {
		defer c.hub.unregister(c)
		c.queueHeartbeat()
	}
	readingEnded := make(chan struct{})
	var goroutines sync.WaitGroup
	defer goroutines.Wait()
	goroutines.Go(c.writeMessages)
	// Closing has its own goroutine, since the reader and the writer can both be blocked.
	goroutines.Add(1)
	context.AfterFunc(c.ctx, func() {
		defer goroutines.Done()
		c.closeSocket(readingEnded)
	})

	defer c.unsubscribeAll()
	defer c.close(closeConnectionEnded)
	defer close(readingEnded)
	c.readMessages()
}

// closeSocket sends the close frame and waits briefly for the client's.
func (c *connection) closeSocket(readingEnded <-chan struct{}) {
	reason, _ := errors.AsType[*closeReason](context.Cause(c.ctx))
	c.hub.metrics.closures.WithLabelValues(strconv.Itoa(reason.code)).Inc()
	frame := websocket.FormatCloseMessage(reason.code, reason.text)
	if c.socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout)) == nil {
		select {
		case <-readingEnded:
		case <-time.After(closeTimeout):
		}
	}
	_ = c.socket.Close()
}

func (c *connection) readMessages() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	c.socket.SetReadLimit(maxFrameBytes)
	for extendDeadline("") == nil {
		_, payload, err := c.socket.ReadMessage()
		if err != nil {
			return
		}
		if c.checkToken(); c.ctx.Err() == nil {
			c.outbox.add(encodeMessage(c.answerMessage(payload)))
		}
	}
}

func (c *connection) writeMessages() {
	updates, pings := time.Tick(updateInterval), time.Tick(pingInterval)
	for {
		var err error
		select {
		case <-c.ctx.Done():
			return
		case <-c.outbox.ready:
			err = c.writeOutbox()
		case <-pings:
			err = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-updates:
			c.checkToken()
			c.queueSpeedChanges()
			c.queueCommunityUpdates()
			c.queueHeartbeat()
		}
		if err != nil {
			c.close(closeConnectionEnded)
		}
	}
}

func (c *connection) writeOutbox() error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range c.outbox.takeAll() {
		if err := c.socket.WriteMessage(websocket.TextMessage, message); err != nil {
			return err
		}
	}
	return nil
}

// checkToken closes the connection once its access token has expired.
func (c *connection) checkToken() {
	if !c.hub.deps.Clock.Now().Before(c.identity.TokenExpiresAt) {
		c.close(closeUnauthorized)
	}
}

// queueHeartbeat does nothing before the next heartbeat is due.
func (c *connection) queueHeartbeat() {
	now := c.hub.deps.Clock.Now()
	if now.Before(c.heartbeatDueAt) {
		return
	}
	c.heartbeatDueAt = now.Add(HeartbeatInterval)
	c.outbox.add(encodeMessage(api.HeartbeatMessage{
		Type: api.HeartbeatMessageTypeHeartbeat, AsOf: now.UTC(), IsOfficialDataDelayed: c.hub.deps.IsOfficialDataDelayed(),
		NetworkVersion: c.hub.deps.Roads.Current().Version,
	}))
}
