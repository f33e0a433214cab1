package app

import (
	"context"

	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/roadgraph"
)

type incidentServices struct {
	Incidents *incident.Service
}

func (a *App) createIncidentServices() error {
	a.Incidents = incident.NewService(a.DB, a.Clock, a.Roads, a.Bus, a.Limiter)
	return nil
}

func (a *App) connectIncidentServices() {
	a.handlers.IncidentHandlers = httpapi.IncidentHandlers{Incidents: a.Incidents, Routes: a.Routes}
	jobs.RegisterIncidentTasks(a.Jobs, a.Incidents)
	a.Roads.OnChange(func(ctx context.Context, _ *roadgraph.Network) {
		if err := a.Incidents.Resnap(ctx); err != nil {
			a.Logger.Error("move incidents to the new road network", "error", err)
		}
	})
	a.Accounts.OnDeletion(a.Incidents.PublishAnonymized)
	a.OnStart(a.Incidents.Reload)
	a.RunInBackground(func(ctx context.Context) { a.Incidents.Run(ctx, a.Logger) })
}
