package app

import (
	"covey.app/server/internal/account"
	"covey.app/server/internal/httpapi"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/mail"
)

type accountServices struct {
	Accounts *account.Service
}

func (a *App) createAccountServices() error {
	mailer, err := mail.NewSender(a.Config.SMTP)
	if err != nil {
		return err
	}
	a.Accounts = account.NewService(account.Dependencies{
		DB:          a.DB,
		Clock:       a.Clock,
		Logger:      a.Logger,
		Bus:         a.Bus,
		Limiter:     a.Limiter,
		Mailer:      mailer,
		PublicURL:   a.Config.PublicURL,
		TokenSecret: a.Config.TokenSecret,
		BcryptCost:  a.Config.BcryptCost,
	})
	return nil
}

func (a *App) connectAccountServices() {
	a.handlers.AccountHandlers = httpapi.AccountHandlers{Accounts: a.Accounts}
	jobs.RegisterAccountTasks(a.Jobs, a.Accounts)
}
