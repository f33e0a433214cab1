package app

type moderationServices struct{}

func (a *App) createModerationServices() error {
	return nil
}

func (a *App) connectModerationServices() {
}
