package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/http/pprof"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"covey.app/server/internal/database"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/ratelimit"
)

const shutdownTimeout = 15 * time.Second

type lifecycle struct {
	loadHooks       []func(context.Context) error
	startHooks      []func(context.Context) error
	backgroundLoops []func(context.Context)
	shutdownHooks   []func(context.Context)
	// stopSteps undo the completed steps of Start, in reverse order.
	stopSteps []func(context.Context) error
	address   string
}

// OnLoad registers a step that loads state and depends on no other. These steps run concurrently.
func (l *lifecycle) OnLoad(hook func(context.Context) error) {
	l.loadHooks = append(l.loadHooks, hook)
}

// OnStart registers a step between the OnLoad steps and listening. These steps run in registration order.
func (l *lifecycle) OnStart(hook func(context.Context) error) {
	l.startHooks = append(l.startHooks, hook)
}

// RunInBackground registers a loop that starts after the OnStart steps and returns when its context ends.
func (l *lifecycle) RunInBackground(loop func(context.Context)) {
	l.backgroundLoops = append(l.backgroundLoops, loop)
}

// OnShutdown registers a step that runs first in Close, while the database is still open.
func (l *lifecycle) OnShutdown(hook func(context.Context)) {
	l.shutdownHooks = append(l.shutdownHooks, hook)
}

// Address returns the host and port that a started node listens on.
func (l *lifecycle) Address() string { return l.address }

// Run starts the node, serves until ctx ends, and shuts down gracefully.
func (a *App) Run(ctx context.Context) error {
	if err := a.Start(ctx); err != nil {
		return errors.Join(err, a.Close())
	}
	<-ctx.Done()
	return a.Close()
}

// Start returns once the node serves requests. Call Close even after an error.
func (a *App) Start(ctx context.Context) error {
	if err := database.RequireCurrentSchema(ctx, a.DB); err != nil {
		return err
	}
	if err := a.Bus.Connect(ctx); err != nil {
		return err
	}
	var loads errgroup.Group
	for _, hook := range a.loadHooks {
		loads.Go(func() error { return hook(ctx) })
	}
	if err := loads.Wait(); err != nil {
		return err
	}
	for _, hook := range a.startHooks {
		if err := hook(ctx); err != nil {
			return err
		}
	}
	a.startBackgroundLoops()
	if a.Config.JobsEnabled {
		if err := a.Jobs.Start(); err != nil {
			return err
		}
		a.stopSteps = append(a.stopSteps, func(context.Context) error { a.Jobs.Stop(); return nil })
	}
	if a.Config.MetricsPort != 0 {
		if err := a.serveMetrics(); err != nil {
			return err
		}
	}
	return a.serveAPI()
}

// Close closes the sockets, finishes the requests in flight, stops background work and disconnects.
func (a *App) Close() error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	for _, hook := range a.shutdownHooks {
		hook(ctx)
	}
	var failures []error
	for _, stop := range slices.Backward(a.stopSteps) {
		failures = append(failures, stop(ctx))
	}
	return errors.Join(append(failures, a.Redis.Close(), database.Close(a.DB))...)
}

func (a *App) startBackgroundLoops() {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	for _, loop := range append(a.backgroundLoops, a.Bus.Run) {
		group.Go(func() { loop(ctx) })
	}
	a.stopSteps = append(a.stopSteps, func(context.Context) error {
		cancel()
		group.Wait()
		return nil
	})
}

func (a *App) serveAPI() error {
	err := httpapi.MountAPI(a.Router, &a.handlers, httpapi.Dependencies{
		Accounts:               a.Accounts,
		Limiter:                a.Limiter,
		UserLimiter:            a.UserLimiter,
		AddressLimiter:         ratelimit.NewNodeLimiter(a.Config.AddressRateLimitPerMinute, a.Clock),
		Metrics:                a.Metrics,
		AuthRateLimitPerMinute: a.Config.AuthRateLimitPerMinute,
	})
	if err != nil {
		return err
	}
	listener, err := listenTCP(a.Config.Host, a.Config.Port)
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	a.address = listener.Addr().String()
	stopped := make(chan error, 1)
	go func() { stopped <- a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	a.stopSteps = append(a.stopSteps, func(ctx context.Context) error {
		err := a.Router.ShutdownWithContext(ctx)
		// Fiber leaves the listener open when the shutdown precedes its first accept.
		_ = listener.Close()
		return errors.Join(err, <-stopped)
	})
	a.Logger.Info("listening", "address", a.address)
	return nil
}

func (a *App) serveMetrics() error {
	listener, err := listenTCP(a.Config.MetricsHost, a.Config.MetricsPort)
	if err != nil {
		return fmt.Errorf("METRICS_PORT: %w", err)
	}
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "covey"),
	)
	routes := http.NewServeMux()
	routes.Handle("/", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	routes.HandleFunc("/debug/pprof/", pprof.Index)
	routes.HandleFunc("/debug/pprof/profile", pprof.Profile)
	server := &http.Server{Handler: routes, ReadHeaderTimeout: time.Minute}
	go func() { _ = server.Serve(listener) }()
	a.stopSteps = append(a.stopSteps, server.Shutdown)
	return nil
}

func listenTCP(host string, port int) (net.Listener, error) {
	return net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(port)))
}
