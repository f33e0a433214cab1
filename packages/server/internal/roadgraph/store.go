package roadgraph

import (
	"context"
	"sync"
	"sync/atomic"
)

// Store holds a node's current network. It is safe for concurrent use.
type Store struct {
	current atomic.Pointer[Network]
	// reloadMutex keeps two Reload calls from loading one version. It is taken before mutex.
	reloadMutex sync.Mutex
	// mutex guards listeners and serializes Replace.
	mutex     sync.Mutex
	listeners []func(context.Context, *Network)
}

// NewStore returns a store that holds network, or an empty network for nil.
func NewStore(network *Network) *Store {
	if network == nil {
		network = newNetwork(Metadata{}, nil, nil)
	}
	store := &Store{}
	store.current.Store(network)
	return store
}

// Current returns the network, never nil. Call it once per operation:
// indexes and segments of two networks must not be mixed.
func (s *Store) Current() *Network { return s.current.Load() }

// OnChange registers a listener for each later Replace. Listeners run in
// registration order, after Current has begun to return the new network.
func (s *Store) OnChange(listener func(context.Context, *Network)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.listeners = append(s.listeners, listener)
}

// Replace makes network current and returns when every listener has run.
func (s *Store) Replace(ctx context.Context, network *Network) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.current.Store(network)
	for _, listener := range s.listeners {
		listener(ctx, network)
	}
}
