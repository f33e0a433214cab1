package app

type incidentServices struct{}

func (a *App) createIncidentServices() error {
	return nil
}

func (a *App) connectIncidentServices() {
}
