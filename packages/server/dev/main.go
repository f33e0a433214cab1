// Command dev runs the server for development, with loopback defaults, test logins,
// an SMTP sink, a clock that can jump, and simulated traffic.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3/middleware/cors"

	"covey.app/server/internal/app"
	"covey.app/server/internal/config"
	"covey.app/server/test/smtpsink"
)

// devServer is a node with its development-only parts.
type devServer struct {
	*app.App
	options options
	clock   *offsetClock
	sink    *smtpsink.Sink
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := run(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	sink, err := smtpsink.Start()
	if err != nil {
		return err
	}
	defer sink.Close()
	server := &devServer{clock: newOffsetClock(), sink: sink}
	environment := createEnvironment(sink.Port)
	if server.options, err = loadOptions(environment); err != nil {
		return err
	}
	if server.options.SimulationEnabled {
		if err := server.startFakeFeed(ctx, environment); err != nil {
			return err
		}
	}
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	if err := prepareStorage(ctx, settings.Storage, server.options.ResetData); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	if server.App, err = app.New(ctx, settings, server.clock, logger); err != nil {
		return err
	}
	if err := errors.Join(server.restoreClock(ctx), server.loadRoads(ctx)); err != nil {
		return errors.Join(err, server.Close())
	}

	server.Router.Use(cors.New(cors.Config{AllowOriginsFunc: isLoopbackOrigin}))
	server.registerDevRoutes()
	server.registerPreviewRoutes()
	server.registerAdRoutes()
	server.OnStart(server.seedData)
	return server.Run(ctx)
}

// seedData runs after the features have loaded their state and before the node listens.
func (s *devServer) seedData(ctx context.Context) error {
	if err := s.createTestLogins(ctx); err != nil {
		return err
	}
	if !s.options.SimulationEnabled {
		return nil
	}
	s.RunInBackground(s.followFeeds)
	return errors.Join(s.startSimulation(ctx), s.seedAds(ctx))
}
