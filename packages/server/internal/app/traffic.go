package app

import (
	"context"

	"covey.app/server/internal/community"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/probe"
	"covey.app/server/internal/realtime"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trafficmap"
)

type trafficServices struct {
	Traffic   *traffic.Service
	Community *community.Service
}

func (a *App) createTrafficServices() error {
	a.Traffic = traffic.NewService(a.DB, a.Bus, a.Clock, a.Logger)
	a.Community = community.NewService(a.DB, a.Bus, a.Traffic, a.Clock)
	return nil
}

func (a *App) connectTrafficServices() {
	a.handlers.TrafficHandlers = httpapi.TrafficHandlers{
		Clock: a.Clock, Feeds: a.Feeds, Routes: a.Routes, Traffic: a.Traffic, TrafficMap: trafficmap.NewService(a.Roads),
	}
	a.handlers.CommunityHandlers = httpapi.CommunityHandlers{Community: a.Community, Incidents: a.Incidents, Routes: a.Routes}
	jobs.RegisterTrafficTasks(a.Jobs, a.Traffic, a.Community)
	a.OnLoad(a.Traffic.Load)
	a.OnLoad(a.Community.Load)
	a.RunInBackground(a.Traffic.Run)
	a.connectHub()
}

func (a *App) connectHub() {
	hub := realtime.NewHub(realtime.Dependencies{
		Accounts:              a.Accounts,
		Community:             a.Community,
		Probes:                &probe.Service{Clock: a.Clock, Roads: a.Roads, Routes: a.Routes, Trips: a.Trips, Traffic: a.Traffic},
		Roads:                 a.Roads,
		Routes:                a.Routes,
		Traffic:               a.Traffic,
		UserLimiter:           a.UserLimiter,
		IsOfficialDataDelayed: a.Feeds.IsOfficialDataDelayed,
		Clock:                 a.Clock,
		Logger:                a.Logger,
		Metrics:               a.Metrics,
	})
	a.Router.Get("/ws", hub.NewHandler())
	a.Incidents.OnChange(hub.PublishIncident)
	a.Bus.OnReconnect(hub.CloseRevokedSessions)
	a.OnShutdown(func(ctx context.Context) {
		hub.Shutdown(ctx)
		a.Traffic.FlushProbes(ctx)
	})
}
