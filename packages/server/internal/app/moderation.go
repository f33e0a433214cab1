package app

import (
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/moderation"
)

type moderationServices struct {
	Moderation *moderation.Service
}

func (a *App) createModerationServices() error {
	a.Moderation = moderation.NewService(a.DB, a.Incidents)
	return nil
}

func (a *App) connectModerationServices() {
	a.handlers.ModerationHandlers = httpapi.ModerationHandlers{Moderation: a.Moderation}
}
