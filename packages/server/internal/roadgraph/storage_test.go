package roadgraph_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/testenv"
)

func TestStoredNetworkLoadsUnchanged(t *testing.T) {
	db := testenv.OpenDatabase(t, testenv.NewClock())
	builder := roadgraphtest.NewGridBuilder()
	builder.AddWay(map[string]string{"highway": "residential", "access": "private", "oneway": "yes"}, at(0, 0), at(-0.2, -0.2))
	builder.Source.Restrictions = []roadgraph.Restriction{{FromWayID: 1, ViaNodeID: builder.AddNode(at(0, 0)), ToWayID: 6}}
	expected := builder.Build(t)
	store := roadgraph.NewStore(nil)

	version, err := roadgraph.SaveNetwork(t.Context(), db, expected)
	require.NoError(t, err)
	require.NoError(t, store.Reload(t.Context(), db))

	expected.Version = version
	assert.Equal(t, expected.Metadata, store.Current().Metadata)
	assert.Equal(t, expected.Segments(), store.Current().Segments())
	assert.NotEmpty(t, expected.TurnRestrictions())
	assert.Equal(t, expected.TurnRestrictions(), store.Current().TurnRestrictions())
}

func TestReloadNotifiesOncePerVersion(t *testing.T) {
	db := testenv.OpenDatabase(t, testenv.NewClock())
	store := roadgraph.NewStore(nil)
	var versions []int64
	store.OnChange(func(_ context.Context, network *roadgraph.Network) { versions = append(versions, network.Version) })

	require.NoError(t, store.Reload(t.Context(), db))
	for range 2 {
		_, err := roadgraph.SaveNetwork(t.Context(), db, roadgraphtest.NewGrid(t))
		require.NoError(t, err)
		require.NoError(t, store.Reload(t.Context(), db))
		require.NoError(t, store.Reload(t.Context(), db))
	}

	assert.Equal(t, []int64{1, 2}, versions)
}

func TestEmptyStoreCoversNothing(t *testing.T) {
	network := roadgraph.NewStore(nil).Current()

	assert.False(t, network.Covers(network.Coverage.Center()))
	assert.Empty(t, network.FindNearby(network.Coverage.Center(), 1))
}
