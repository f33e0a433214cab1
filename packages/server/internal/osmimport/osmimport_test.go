package osmimport_test

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/osmimport"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/roadenv"
)

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "extract.osm.pbf")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func TestExtractGivesItsRoadsAndReportsProgress(t *testing.T) {
	builder := roadgraphtest.NewGridBuilder()
	expected := builder.Build(t)
	builder.AddWay(map[string]string{"highway": "footway"}, roadgraphtest.At(0, 0), roadgraphtest.At(1, 1))
	content := roadenv.EncodeExtract(builder.Source)
	var progress bytes.Buffer

	actual, err := osmimport.BuildNetwork(t.Context(), writeFile(t, content), roadgraph.MetroPhoenix, &progress)

	require.NoError(t, err)
	assert.Len(t, actual.Segments(), len(expected.Segments()))
	assert.Equal(t, expected.Segment(0).Road, actual.Segment(0).Road)
	assert.Contains(t, actual.Attribution, "OpenStreetMap")
	assert.Equal(t, len(content), progress.Len())
}

func TestOnlyRestrictionsThatAlwaysBindCarsAreRead(t *testing.T) {
	members := osm.Members{{Type: osm.TypeWay, Ref: 1, Role: "from"}, {Type: osm.TypeNode, Ref: 2, Role: "via"}, {Type: osm.TypeWay, Ref: 7, Role: "to"}}
	prohibitory := []roadgraph.Restriction{{FromWayID: 1, ViaNodeID: 2, ToWayID: 7}}
	for name, test := range map[string]struct {
		tags     osm.Tags
		expected []roadgraph.Restriction
	}{
		"prohibitory":    {osm.Tags{{Key: "restriction", Value: "no_left_turn"}}, prohibitory},
		"for motorcars":  {osm.Tags{{Key: "restriction:motorcar", Value: "no_left_turn"}}, prohibitory},
		"mandatory":      {osm.Tags{{Key: "restriction", Value: "only_left_turn"}}, []roadgraph.Restriction{{FromWayID: 1, ViaNodeID: 2, ToWayID: 7, IsMandatory: true}}},
		"for trucks":     {osm.Tags{{Key: "restriction:hgv", Value: "no_left_turn"}}, nil},
		"cars excepted":  {osm.Tags{{Key: "restriction", Value: "no_left_turn"}, {Key: "except", Value: "bus;motorcar"}}, nil},
		"only on red":    {osm.Tags{{Key: "restriction", Value: "no_right_turn_on_red"}}, nil},
		"other relation": {osm.Tags{{Key: "type", Value: "route"}}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			content := roadenv.EncodeExtract(roadgraphtest.NewGridBuilder().Source, osm.Relation{ID: 1, Tags: test.tags, Members: members})

			source, err := osmimport.ReadSource(t.Context(), writeFile(t, content), roadgraph.MetroPhoenix, io.Discard)

			require.NoError(t, err)
			assert.Equal(t, test.expected, source.Restrictions)
		})
	}
}

func TestTruncatedExtractIsRefused(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(map[string]string{"highway": "primary"}, roadgraphtest.At(0, 0), roadgraphtest.At(1, 0))
	content := roadenv.EncodeExtract(builder.Source)
	for length := 0; length < len(content); length += 11 {
		_, err := osmimport.BuildNetwork(t.Context(), writeFile(t, content[:length]), roadgraph.MetroPhoenix, io.Discard)

		require.ErrorContains(t, err, "extract.osm.pbf is", "%d bytes", length)
	}
}
