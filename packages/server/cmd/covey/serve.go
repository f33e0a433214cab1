package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covey.app/server/internal/app"
	"covey.app/server/internal/config"
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "serve the API and run background jobs until SIGINT or SIGTERM",
		Action: func(ctx context.Context, _ *cli.Command) error {
			settings, err := config.Load(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
			application, err := app.New(ctx, settings, clockwork.NewRealClock(), logger)
			if err != nil {
				return err
			}
			return application.Run(ctx)
		},
	}
}
