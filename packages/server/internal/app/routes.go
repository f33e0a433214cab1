package app

import (
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/route"
	"covey.app/server/internal/trip"
)

type routeServices struct {
	Routes *route.Service
	Trips  *trip.Service
}

func (a *App) createRouteServices() error {
	a.Trips = trip.NewService(a.DB, a.Clock)
	a.Routes = route.NewService(route.Dependencies{
		DB:                a.DB,
		Clock:             a.Clock,
		Roads:             a.Roads,
		Traffic:           a.Traffic,
		Incidents:         a.Incidents,
		Trips:             a.Trips,
		CountDriversToday: a.Community.CountDriversToday,
	})
	return nil
}

func (a *App) connectRouteServices() {
	a.handlers.RouteHandlers = httpapi.RouteHandlers{Routes: a.Routes}
	a.handlers.TripHandlers = httpapi.TripHandlers{Trips: a.Trips, Incidents: a.Incidents}
	jobs.RegisterRouteTasks(a.Jobs, a.Routes, a.Trips)
}
