package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"path/filepath"

	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"nocturn/server/dev/clock"
	"nocturn/server/dev/mailrecorder"
	"nocturn/server/dev/pushrecorder"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/account"
	"nocturn/server/internal/app"
	"nocturn/server/internal/config"
)

const developmentDatabaseName = "nocturn_dev"

// environment is the server with its stand-ins.
type environment struct {
	options
	demoAccounts
	demoSources
	app    *app.App
	config config.Config
	clock  *clock.Clock
	push   *pushrecorder.Recorder
	mail   *mailrecorder.Recorder
	// localURL reaches the server from this machine.
	localURL string
}

func runEnvironment(ctx context.Context, flags options) (err error) {
	if err := scratch.RunWithRedis(ctx, func(*redis.Client) error { return nil }); err != nil {
		return err
	}
	name, attachmentDirectory := developmentDatabaseName, filepath.Join("data", "attachments")
	if flags.isEphemeral {
		name = scratch.GenerateName()
		attachmentDirectory = filepath.Join(os.TempDir(), name)
		if err := scratch.AcquireDatabase(ctx, name); err != nil {
			return err
		}
		defer func() {
			err = errors.Join(err, scratch.Release(context.WithoutCancel(ctx), name), os.RemoveAll(attachmentDirectory))
		}()
	} else if err := prepareDevelopmentDatabase(ctx); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", flags.listenAddress)
	if err != nil {
		return err
	}
	e := &environment{
		options: flags, clock: &clock.Clock{}, push: pushrecorder.New(), mail: mailrecorder.New(),
		localURL: fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port),
	}
	if err := e.buildApp(ctx, name, attachmentDirectory); err != nil {
		return err
	}
	return errors.Join(e.serve(ctx, listener), e.app.Close())
}

func prepareDevelopmentDatabase(ctx context.Context) error {
	if err := scratch.CreateDatabase(ctx, developmentDatabaseName); err != nil {
		return err
	}
	return scratch.MigrateDatabase(ctx, developmentDatabaseName)
}

func (e *environment) buildApp(ctx context.Context, name, attachmentDirectory string) error {
	variables, err := scratch.GetEnvironment(name, map[string]string{
		"PUBLIC_URL":                cmp.Or(e.publicURL, e.localURL),
		"ATTACHMENT_DIRECTORY":      attachmentDirectory,
		"DATABASE_CONNECTION_LIMIT": "10",
	})
	if err != nil {
		return err
	}
	if allowedNetworks := os.Getenv("ALLOWED_NETWORKS"); allowedNetworks != "" {
		variables["ALLOWED_NETWORKS"] += "," + allowedNetworks
	}
	if e.config, err = config.Parse(variables); err != nil {
		return err
	}
	gateways := app.Gateways{Now: e.clock.Now, Logger: slog.Default(), Mail: mailLog{}, Push: e.push, PasswordHashCost: bcrypt.MinCost}
	if e.isEphemeral {
		gateways.Mail = e.mail
	}
	e.app, err = app.New(ctx, e.config, gateways)
	return err
}

// serve seeds while the server runs, so that seeds can call its API and wait for its tasks.
func (e *environment) serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if err := errors.Join(e.startSimulators(ctx), e.startIdentityProvider(ctx)); err != nil {
		return err
	}
	group.Go(func() error { return e.app.Serve(ctx, listener, e.newHandler()) })
	group.Go(func() error {
		if err := e.seedNewDatabase(ctx); err != nil {
			return fmt.Errorf("seed the demo company: %w", err)
		}
		fmt.Println("Nocturn is ready at", e.config.PublicURL)
		return nil
	})
	return group.Wait()
}

func (e *environment) seedNewDatabase(ctx context.Context) error {
	var companyCount int64
	if err := e.app.DB().WithContext(ctx).Model(&account.Company{}).Count(&companyCount).Error; err != nil || companyCount > 0 {
		return err
	}
	seeds := []func(context.Context) error{e.seedAccounts}
	if e.hasDemoData {
		seeds = append(seeds, e.seedSources, e.seedWebhooks, e.seedIncidents, e.seedExplore, e.seedAlerts, e.seedChat)
	}
	for _, seed := range seeds {
		if err := seed(ctx); err != nil {
			return err
		}
	}
	return nil
}
