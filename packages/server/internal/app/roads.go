package app

type roadServices struct{}

func (a *App) createRoadServices() error {
	return nil
}

func (a *App) connectRoadServices() {
}
