package app

type trafficServices struct{}

func (a *App) createTrafficServices() error {
	return nil
}

func (a *App) connectTrafficServices() {
}
