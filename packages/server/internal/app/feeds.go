package app

type feedServices struct{}

func (a *App) createFeedServices() error {
	return nil
}

func (a *App) connectFeedServices() {
}
