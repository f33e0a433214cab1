package main

import (
	"context"
	"log/slog"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covey.app/server/internal/app"
	"covey.app/server/internal/config"
	"covey.app/server/internal/database"
)

// gcPercent is the default of GOGC. Most of a node's heap is the road network and other lasting
// state, so Go's own default of 100 would reserve far more room for garbage than a node needs.
const gcPercent = 60

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "serve the API and run background jobs until SIGINT or SIGTERM",
		Action: func(ctx context.Context, _ *cli.Command) error {
			settings, err := config.Load(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(gcPercent)
			}
			logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
			database.SetRedisLogger(logger)
			application, err := app.New(ctx, settings, clockwork.NewRealClock(), logger)
			if err != nil {
				return err
			}
			return application.Run(ctx)
		},
	}
}
