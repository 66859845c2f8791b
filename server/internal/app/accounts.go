package app

import (
	"nocturn/server/internal/auth"
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/job"
	"nocturn/server/internal/mailoutbox"
	"nocturn/server/internal/membership"
)

func (a *App) wireAccounts() error {
	providerClient, err := a.egress.NewHTTPClient("")
	if err != nil {
		return err
	}
	outbox := &mailoutbox.Outbox{
		DB: a.db, Cipher: a.cipher, Sender: a.gateways.Mail, Now: a.gateways.Now,
		Signal: func() { a.queue.Signal(job.SendMail) },
	}
	authService := &auth.Service{
		DB: a.db, Cipher: a.cipher, Events: a.events, Limiter: a.limiter, Mail: outbox, Now: a.gateways.Now,
		ProviderClient: providerClient, PublicURL: a.config.PublicURL, PasswordHashCost: a.gateways.PasswordHashCost,
	}
	a.handler.AccountHandler = httpapi.AccountHandler{
		Auth: authService,
		Membership: &membership.Service{
			DB: a.db, Auth: authService, Events: a.events, Limiter: a.limiter, Mail: outbox,
			Now: a.gateways.Now, PublicURL: a.config.PublicURL,
		},
	}
	for _, task := range job.NewAccountTasks(outbox, authService) {
		a.queue.Register(task)
	}
	return nil
}
