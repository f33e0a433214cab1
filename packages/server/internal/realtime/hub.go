// Package realtime serves the WebSocket: it receives probes and pushes the events of the
// channels that each client subscribed to.
package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"covey.app/server/internal/account"
	"covey.app/server/internal/community"
	"covey.app/server/internal/probe"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
)

// MaxSocketsPerUser applies to each node. It allows for sockets that a phone has lost
// and the node has not timed out yet.
const MaxSocketsPerUser = 20

// Dependencies are the services behind the channels.
type Dependencies struct {
	Accounts              *account.Service
	Community             *community.Service
	Probes                *probe.Service
	Roads                 *roadgraph.Store
	Routes                *route.Service
	Traffic               *traffic.Service
	UserLimiter           *ratelimit.NodeLimiter
	IsOfficialDataDelayed func() bool
	Clock                 clockwork.Clock
	Logger                *slog.Logger
	Metrics               prometheus.Registerer
}

// Hub holds a node's connections. Publishing only appends to their outboxes, so no client
// delays another.
type Hub struct {
	deps         Dependencies
	metrics      metrics
	regions      regionIndex
	speedChanges *speedChangeLog

	mutex             sync.Mutex
	connectionsByUser map[uuid.UUID][]*connection
	isShuttingDown    bool
	openConnections   sync.WaitGroup
}

// NewHub returns a hub that follows speed changes and revoked sessions.
func NewHub(deps Dependencies) *Hub {
	hub := &Hub{
		deps:              deps,
		metrics:           newMetrics(deps.Metrics),
		regions:           regionIndex{subscribers: map[string]map[*outbox]bool{}},
		speedChanges:      newSpeedChangeLog(),
		connectionsByUser: map[uuid.UUID][]*connection{},
	}
	deps.Traffic.OnChange(hub.recordSpeedChanges)
	deps.Accounts.OnSessionsRevoked(hub.closeSessions)
	return hub
}

// Shutdown sends every client a close frame, refuses new ones, and waits until they have
// closed or ctx ends.
func (h *Hub) Shutdown(ctx context.Context) {
	h.mutex.Lock()
	h.isShuttingDown = true
	h.mutex.Unlock()
	for _, connection := range h.listConnections() {
		connection.close(closeShuttingDown)
	}
	closed := make(chan struct{})
	go func() {
		h.openConnections.Wait()
		close(closed)
	}()
	select {
	case <-closed:
	case <-ctx.Done():
	}
}

// CloseRevokedSessions catches up on the revocations that the node may have missed.
func (h *Hub) CloseRevokedSessions(ctx context.Context) error {
	var sessionIDs []uuid.UUID
	for _, connection := range h.listConnections() {
		sessionIDs = append(sessionIDs, connection.identity.SessionID)
	}
	revokedIDs, err := h.deps.Accounts.ListRevokedSessions(ctx, sessionIDs)
	h.closeSessions(revokedIDs)
	return err
}

func (h *Hub) closeSessions(sessionIDs []uuid.UUID) {
	for _, connection := range h.listConnections() {
		if slices.Contains(sessionIDs, connection.identity.SessionID) {
			connection.close(closeUnauthorized)
		}
	}
}

func (h *Hub) listConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Concat(slices.Collect(maps.Values(h.connectionsByUser))...)
}

// register returns the reason for refusing c, or nil. After nil, the caller must call unregister.
func (h *Hub) register(c *connection) *closeReason {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := c.identity.User.ID
	if h.isShuttingDown {
		return closeShuttingDown
	}
	if len(h.connectionsByUser[userID]) >= MaxSocketsPerUser {
		return closeTooManySockets
	}
	h.connectionsByUser[userID] = append(h.connectionsByUser[userID], c)
	h.openConnections.Add(1)
	h.metrics.openSockets.Inc()
	return nil
}

func (h *Hub) unregister(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := c.identity.User.ID
	h.connectionsByUser[userID] = slices.DeleteFunc(h.connectionsByUser[userID], func(other *connection) bool { return other == c })
	if len(h.connectionsByUser[userID]) == 0 {
		delete(h.connectionsByUser, userID)
	}
	h.metrics.openSockets.Dec()
	h.openConnections.Done()
}
