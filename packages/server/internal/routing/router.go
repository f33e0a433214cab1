package routing

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"covey.app/server/internal/roadgraph"
)

const (
	// customizeInterval is the least time between the starts of two customizations.
	customizeInterval = 500 * time.Millisecond
	// pauseFactor times a customization's duration passes before the next, so that a busy node
	// spends at most a quarter of a core on them.
	pauseFactor = 3
)

// Router keeps a Planner current with the network and the live conditions.
type Router struct {
	getConditions func() Conditions
	planner       atomic.Pointer[Planner]
	changes       chan struct{}
	// mutex serializes the writers of planner.
	mutex sync.Mutex
}

// NewRouter returns a router that follows store. It plans at free flow until
// Run handles the first Invalidate.
func NewRouter(store *roadgraph.Store, getConditions func() Conditions) *Router {
	router := &Router{getConditions: getConditions, changes: make(chan struct{}, 1)}
	router.planner.Store(NewPlanner(store.Current()))
	store.OnChange(func(_ context.Context, network *roadgraph.Network) {
		planner := NewPlanner(network)
		router.mutex.Lock()
		defer router.mutex.Unlock()
		router.planner.Store(planner)
		router.Invalidate()
	})
	return router
}

// GetPlanner returns the latest planner.
func (r *Router) GetPlanner() *Planner { return r.planner.Load() }

// Invalidate notes that the conditions changed. It never blocks.
func (r *Router) Invalidate() {
	select {
	case r.changes <- struct{}{}:
	default:
	}
}

// Run applies the conditions after each Invalidate, until ctx ends.
func (r *Router) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.changes:
		}
		startedAt := time.Now()
		r.ApplyConditions()
		elapsed := time.Since(startedAt)
		select {
		case <-ctx.Done():
			return
		case <-time.After(max(customizeInterval-elapsed, pauseFactor*elapsed)):
		}
	}
}

// ApplyConditions updates the planner with the current conditions before it returns.
func (r *Router) ApplyConditions() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.planner.Store(r.planner.Load().WithConditions(r.getConditions()))
}
