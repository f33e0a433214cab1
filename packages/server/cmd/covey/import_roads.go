package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/urfave/cli/v3"

	"covey.app/server/internal/database"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/osmimport"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
)

const progressInterval = 100 * time.Millisecond

func newImportRoadsCommand() *cli.Command {
	return &cli.Command{
		Name:        "import-roads",
		Usage:       "replace the road network with an OpenStreetMap extract",
		Description: "Running nodes load the new network and rematch saved routes and ad targets. A failed import changes nothing.",
		ArgsUsage:   "FILE.osm.pbf",
		Flags: []cli.Flag{
			&cli.BoolFlag{Name: "bundled", Usage: "import the approximate bundled Phoenix network instead of a file"},
			&cli.StringFlag{Name: "bbox", Usage: "clip to `WEST,SOUTH,EAST,NORTH` in degrees", DefaultText: "metro Phoenix"},
		},
		Action: importRoads,
	}
}

func importRoads(ctx context.Context, command *cli.Command) error {
	if isBundled := command.Bool("bundled"); isBundled && command.NArg() != 0 || !isBundled && command.NArg() != 1 {
		return errors.New("usage: covey import-roads [--bbox WEST,SOUTH,EAST,NORTH] FILE.osm.pbf | --bundled")
	}
	bounds := roadgraph.MetroPhoenix
	if command.IsSet("bbox") {
		var err error
		if bounds, err = geo.ParseBounds(command.String("bbox")); err != nil {
			return fmt.Errorf("--bbox: %w", err)
		}
	}
	db, _, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.RequireCurrentSchema(ctx, db); err != nil {
		return err
	}

	network, err := buildNetwork(ctx, command, bounds)
	if err != nil {
		return fmt.Errorf("%w; the current road network is unchanged", err)
	}
	version, err := roadgraph.SaveNetwork(ctx, db, network)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "Imported %s as version %d: %d segments, %d junctions, %d forbidden turns.\n",
		network.Name, version, len(network.Segments()), network.JunctionCount(), len(network.TurnRestrictions()))
	return err
}

func buildNetwork(ctx context.Context, command *cli.Command, bounds geo.Bounds) (*roadgraph.Network, error) {
	if command.Bool("bundled") {
		source := phoenix.BuildSource()
		source.Bounds = bounds
		return roadgraph.Build(source)
	}
	path, output := command.Args().First(), command.Root().ErrWriter
	info, err := os.Stat(path)
	if err != nil {
		return nil, err
	}
	if info.IsDir() || info.Size() == 0 {
		return nil, fmt.Errorf("%s is a directory or an empty file", path)
	}

	readBar := newProgressBar(output, "Reading "+info.Name(), info.Size())
	source, err := osmimport.ReadSource(ctx, path, bounds, readBar)
	if err != nil {
		return nil, errors.Join(err, readBar.Exit())
	}
	fmt.Fprintln(output, "Building the road graph")
	return roadgraph.Build(source)
}

func newProgressBar(output io.Writer, description string, byteCount int64) *progressbar.ProgressBar {
	return progressbar.NewOptions64(byteCount,
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription(description),
		progressbar.OptionShowBytes(true),
		progressbar.OptionThrottle(progressInterval),
		progressbar.OptionOnCompletion(func() { fmt.Fprintln(output) }),
	)
}
