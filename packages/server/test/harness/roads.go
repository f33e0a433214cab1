package harness

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
)

var buildBundledNetwork = sync.OnceValues(func() (*roadgraph.Network, error) {
	return roadgraph.Build(phoenix.BuildSource())
})

// GetBundledNetwork returns the network that Start serves. Its version is 0, so any import replaces it.
func GetBundledNetwork(t testing.TB) *roadgraph.Network {
	t.Helper()
	network, err := buildBundledNetwork()
	require.NoError(t, err)
	return network
}

// ImportNetwork stores network as `covey import-roads` does, and returns when this node has loaded it.
func (s *Server) ImportNetwork(network *roadgraph.Network) {
	s.t.Helper()
	_, err := roadgraph.SaveNetwork(s.t.Context(), s.App.DB, network)
	require.NoError(s.t, err)
	require.NoError(s.t, s.App.Roads.Reload(s.t.Context(), s.App.DB))
}
