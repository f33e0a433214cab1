package app

import (
	"covey.app/server/internal/community"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/traffic"
)

type trafficServices struct {
	Traffic   *traffic.Service
	Community *community.Service
}

func (a *App) createTrafficServices() error {
	a.Traffic = traffic.NewService(a.DB, a.Bus, a.Clock, a.Logger, a.Config.ProbeSecret)
	a.Community = community.NewService(a.DB, a.Bus, a.Traffic, a.Clock)
	return nil
}

func (a *App) connectTrafficServices() {
	jobs.RegisterTrafficTasks(a.Jobs, a.Traffic, a.Community)
	a.OnStart(a.Traffic.Load)
	a.OnStart(a.Community.Load)
	a.RunInBackground(a.Traffic.Run)
	a.OnShutdown(a.Traffic.FlushProbes)
}
