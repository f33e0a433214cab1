package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/database"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/roadenv"
	"covey.app/server/test/testenv"
)

func runImportRoads(t *testing.T, arguments ...string) (output string, err error) {
	var builder strings.Builder
	command := newRootCommand()
	command.Writer, command.ErrWriter = &builder, io.Discard
	err = command.Run(t.Context(), append([]string{"covey", "import-roads"}, arguments...))
	return builder.String(), err
}

// prepareImport points the command at a new database, changes to a directory
// of sample files, and returns a function that loads the stored network.
func prepareImport(t *testing.T) (loadNetwork func() *roadgraph.Network) {
	databaseURL := testenv.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("REDIS_URL", testenv.GetRedisURL())
	db, err := database.Open(t.Context(), databaseURL, 1, testenv.NewClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	extract := roadenv.EncodeExtract(roadgraphtest.NewGridBuilder().Source)
	directory := t.TempDir()
	for name, content := range map[string][]byte{
		"grid.osm.pbf":      extract,
		"truncated.osm.pbf": extract[:len(extract)/2],
		"empty.osm.pbf":     nil,
		"xml.osm":           []byte(`<?xml version="1.0"?><osm></osm>`),
	} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), content, 0o600))
	}
	t.Chdir(directory)

	return func() *roadgraph.Network {
		store := roadgraph.NewStore(nil)
		require.NoError(t, store.Reload(t.Context(), db))
		return store.Current()
	}
}

func TestImportRoadsReplacesTheNetwork(t *testing.T) {
	loadNetwork := prepareImport(t)

	_, err := runImportRoads(t, "--bundled")
	require.NoError(t, err)
	assert.Equal(t, phoenix.NetworkName, loadNetwork().Name)

	output, err := runImportRoads(t, "grid.osm.pbf")
	require.NoError(t, err)
	assert.Contains(t, output, "Imported grid.osm.pbf as version 2")
	assert.Equal(t, "grid.osm.pbf", loadNetwork().Name)
}

func TestImportRoadsClipsToTheBoundingBox(t *testing.T) {
	loadNetwork := prepareImport(t)

	_, err := runImportRoads(t, "grid.osm.pbf", "--bbox", "-112.1,33.3,-111.95,33.5")

	require.NoError(t, err)
	assert.True(t, loadNetwork().Covers(roadgraphtest.At(1, 1)))
	assert.False(t, loadNetwork().Covers(roadgraphtest.At(5, 1)))
}

func TestFailedImportKeepsTheCurrentNetwork(t *testing.T) {
	loadNetwork := prepareImport(t)
	_, err := runImportRoads(t, "grid.osm.pbf")
	require.NoError(t, err)

	for arguments, expectedMessage := range map[string]string{
		"":                                    "usage:",
		"--bundled grid.osm.pbf":              "usage:",
		"missing.osm.pbf":                     "no such file",
		".":                                   "directory",
		"empty.osm.pbf":                       "empty",
		"truncated.osm.pbf":                   "truncated",
		"xml.osm":                             "not an OpenStreetMap PBF file",
		"--bbox 1,2 grid.osm.pbf":             "west,south,east,north",
		"--bbox 10,50,11,51 grid.osm.pbf":     "no drivable road inside the bounds",
		"--bbox -120,30,-100,40 grid.osm.pbf": "over 5 degrees",
	} {
		_, err := runImportRoads(t, strings.Fields(arguments)...)

		assert.ErrorContains(t, err, expectedMessage, arguments)
	}
	assert.EqualValues(t, 1, loadNetwork().Version)
}
