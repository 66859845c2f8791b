package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"nocturn/server/internal/app"
	"nocturn/server/internal/config"
	"nocturn/server/internal/mail"
	"nocturn/server/internal/push"
)

const passwordHashCost = 12

func loadConfig() (config.Config, error) {
	return config.Parse(env.ToMap(os.Environ()))
}

// runWithApp builds the server with its production gateways, calls action, and closes the server.
func runWithApp(ctx context.Context, action func(server *app.App, settings config.Config) error) error {
	settings, err := loadConfig()
	if err != nil {
		return err
	}
	gateways, err := newGateways(settings)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, gateways)
	if err != nil {
		return err
	}
	return errors.Join(action(server, settings), server.Close())
}

func newGateways(settings config.Config) (app.Gateways, error) {
	gateways := app.Gateways{Now: time.Now, Logger: slog.Default(), PasswordHashCost: passwordHashCost}
	if settings.PushRelayURL != "" {
		gateways.Push = push.NewRelay(settings.PushRelayURL, settings.PushBundleID)
	}
	if settings.SMTPURL != "" {
		sender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
		if err != nil {
			return app.Gateways{}, err
		}
		gateways.Mail = sender
	}
	return gateways, nil
}
