package app

type routeServices struct{}

func (a *App) createRouteServices() error {
	return nil
}

func (a *App) connectRouteServices() {
}
