package realtime

import (
	"context"
	"errors"
	"os"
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
	// timer, which spreads the work of many clients evenly.
	updateInterval = 3 * time.Second
	// A phone's socket library answers a ping frame even while the app's timers are frozen.
	pingInterval = 24 * time.Second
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

// connection is one client. Only its reader is a lasting goroutine. Everything else runs on
// goroutines that end, because 10,000 stacks that once ran a query would hold 200 MB.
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
	pingDueAt      time.Time
}

func newConnection(hub *Hub, socket *websocket.Conn, identity account.Identity) *connection {
	c := &connection{hub: hub, socket: socket, identity: identity, limiter: rate.NewLimiter(maxMessagesPerSecond, maxMessageBurst)}
	c.ctx, c.close = context.WithCancelCause(context.Background())
	c.outbox = &outbox{write: c.writeMessages, onOverflow: func() { c.close(closeTooSlow) }}
	c.pingDueAt = time.Now().Add(pingInterval)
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
		c.outbox.flush()
		time.AfterFunc(updateInterval, c.sendUpdates)
	}
	readingEnded, socketClosed := make(chan struct{}), make(chan struct{})
	// Closing has its own goroutine, since the reader and a writer can both be blocked.
	context.AfterFunc(c.ctx, func() {
		c.closeSocket(readingEnded)
		close(socketClosed)
	})

	c.readMessages()
	close(readingEnded)
	c.close(closeConnectionEnded)
	c.unsubscribeAll()
	<-socketClosed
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
			var handler sync.WaitGroup
			handler.Go(func() {
				c.outbox.add(encodeMessage(c.answerMessage(payload)))
				c.outbox.flush()
			})
			handler.Wait()
		}
	}
}

// sendUpdates schedules itself until the connection closes.
func (c *connection) sendUpdates() {
	if c.checkToken(); c.ctx.Err() != nil {
		return
	}
	c.queueSpeedChanges()
	c.queueCommunityUpdates()
	c.queueHeartbeat()
	c.outbox.flush()
	c.sendPing()
	time.AfterFunc(updateInterval, c.sendUpdates)
}

func (c *connection) writeMessages(messages [][]byte) {
	err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout))
	for index := 0; index < len(messages) && err == nil; index++ {
		err = c.socket.WriteMessage(websocket.TextMessage, messages[index])
	}
	c.closeOnWriteError(err)
}

// closeOnWriteError does nothing for a nil err.
func (c *connection) closeOnWriteError(err error) {
	if os.IsTimeout(err) {
		c.close(closeTooSlow)
	} else if err != nil {
		c.close(closeConnectionEnded)
	}
}

// sendPing does nothing before the next ping is due.
func (c *connection) sendPing() {
	now := time.Now()
	if now.Before(c.pingDueAt) {
		return
	}
	c.pingDueAt = now.Add(pingInterval)
	c.closeOnWriteError(c.socket.WriteControl(websocket.PingMessage, nil, now.Add(writeTimeout)))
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
