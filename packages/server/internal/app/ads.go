package app

type adServices struct{}

func (a *App) createAdServices() error {
	return nil
}

func (a *App) connectAdServices() {
}
