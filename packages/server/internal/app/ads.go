package app

import (
	"covey.app/server/internal/ad"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
)

type adServices struct {
	Ads *ad.Service
}

func (a *App) createAdServices() error {
	a.Ads = ad.NewService(a.DB, a.Clock, a.Roads, a.RoadSearch, a.Routes, a.Trips, a.Traffic)
	return nil
}

func (a *App) connectAdServices() {
	a.handlers.AdHandlers = httpapi.AdHandlers{Ads: a.Ads}
	jobs.RegisterAdTasks(a.Jobs, a.Ads)
}
