package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"sync"
	"time"

	"github.com/google/uuid"

	"nocturn/server/dev/wait"
	"nocturn/server/dev/zabbixdemo"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/collector"
	"nocturn/server/internal/connector"
	"nocturn/server/internal/source"
	"nocturn/server/internal/zabbix"
)

const (
	frankfurtName           = "Zabbix Frankfurt"
	osloName                = "Zabbix Oslo"
	demoPollIntervalSeconds = 15
	// controlledPollIntervalSeconds keeps a test's clock jump of a few minutes from opening a gap.
	controlledPollIntervalSeconds = 600
	pollWaitTimeout               = time.Minute
)

// demoSources holds the simulators.
type demoSources struct {
	// frankfurt is reached directly and oslo through a connector. Both are nil without demo data.
	frankfurt, oslo *simulatedZabbix
	// simulatorContext ends when the server stops.
	simulatorContext context.Context
	// simulators maps the id in a control route to its *simulatedZabbix.
	simulators sync.Map
}

// simulatedZabbix is a simulator that listens on loopback.
type simulatedZabbix struct {
	*zabbixsim.Simulator
	id, url string
	// serverID is the monitoring server that Nocturn has for it, once linkSimulator has run.
	serverID      uuid.UUID
	stopConnector func()
}

// startSimulators starts the Zabbix simulators of the demo company, and reconnects an existing database to them.
func (e *environment) startSimulators(ctx context.Context) error {
	e.simulatorContext = ctx
	if !e.hasDemoData {
		return nil
	}
	frankfurt, oslo := zabbixdemo.NewFrankfurt(e.clock.Now), zabbixdemo.NewOslo(e.clock.Now)
	e.frankfurt, e.oslo = e.serveSimulator("frankfurt", frankfurt.Simulator), e.serveSimulator("oslo", oslo.Simulator)
	if e.isEphemeral {
		return nil
	}
	go frankfurt.RunBackgroundProblems(ctx)

	// The simulators' ports change with each start, and the time between two starts is no collection gap.
	result := e.app.DB().WithContext(ctx).Exec(`
		WITH heartbeats AS (UPDATE connectors SET last_heartbeat_at = ? WHERE server_id IN (SELECT id FROM sources WHERE name = ?))
		UPDATE monitoring_servers SET url = CASE mode WHEN 'direct' THEN ? ELSE '' END, last_poll_at = ?
		WHERE id IN (SELECT id FROM sources WHERE name IN (?, ?))`,
		e.clock.Now(), osloName, e.frankfurt.url, e.clock.Now(), frankfurtName, osloName)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return e.startConnector(e.oslo, "")
}

func (e *environment) serveSimulator(id string, simulator *zabbixsim.Simulator) *simulatedZabbix {
	listener := httptest.NewServer(simulator)
	context.AfterFunc(e.simulatorContext, listener.Close)
	served := &simulatedZabbix{Simulator: simulator, id: id, url: listener.URL + "/api_jsonrpc.php", stopConnector: func() {}}
	e.simulators.Store(id, served)
	return served
}

func (e *environment) seedSources(ctx context.Context) error {
	if err := e.seedSite(ctx, e.frankfurt, frankfurtName, source.ModeDirect); err != nil {
		return err
	}
	if err := e.seedSite(ctx, e.oslo, osloName, source.ModeConnector); err != nil {
		return err
	}
	token := e.frankfurt.AddUser(zabbixsim.User{Username: "t.reyes", FirstName: "Tomás", Surname: "Reyes"})
	_, err := e.app.Services().Sources.LinkPersonalToken(ctx, e.operator, e.frankfurt.serverID, token)
	return err
}

// seedSite also imports the site's resolved problems, which a first poll leaves out.
func (e *environment) seedSite(ctx context.Context, site *simulatedZabbix, name string, mode source.Mode) error {
	if err := e.linkSimulator(ctx, site, name, mode); err != nil {
		return err
	}
	caller := zabbix.NewHTTPCaller(http.DefaultClient, site.url, zabbixsim.Token)
	result, err := collector.Poll(ctx, caller, collector.State{Cursors: &collector.Cursors{}})
	if err != nil {
		return err
	}
	result.Batch.IsFirstImport = true
	return e.app.Services().Ingest.Apply(ctx, site.serverID, result.Batch)
}

// linkSimulator adds a monitoring server to the demo company, and waits for its first poll.
func (e *environment) linkSimulator(ctx context.Context, simulator *simulatedZabbix, name string, mode source.Mode) error {
	sources := e.app.Services().Sources
	intervalSeconds := demoPollIntervalSeconds
	if e.isEphemeral {
		intervalSeconds = controlledPollIntervalSeconds
	}
	created, err := sources.CreateServer(ctx, e.admin, source.ServerSettings{
		Name: &name, Mode: &mode, URL: &simulator.url, APIToken: new(zabbixsim.Token), PollIntervalSeconds: &intervalSeconds,
	})
	if err != nil {
		return err
	}
	simulator.serverID = created.ID
	if mode == source.ModeConnector {
		enrolment, err := sources.CreateEnrolment(ctx, e.admin, created.ID)
		if err != nil {
			return err
		}
		if err := e.startConnector(simulator, enrolment.Token); err != nil {
			return err
		}
	}
	return e.waitForServer(ctx, created.ID, "last_poll_at IS NOT NULL")
}

// startConnector runs the real connector in this process. Without enrolmentToken it uses its stored credential.
func (e *environment) startConnector(simulator *simulatedZabbix, enrolmentToken string) error {
	stateDirectory := filepath.Join("data", "connector")
	if e.isEphemeral {
		// The attachment directory is the one that an ephemeral server removes on exit.
		stateDirectory = filepath.Join(e.config.AttachmentDirectory, "connector", simulator.id)
	}
	process, err := connector.New(connector.Config{
		ServerURL: e.localURL, EnrolmentToken: enrolmentToken, StateDirectory: stateDirectory,
		ZabbixURL: simulator.url, ZabbixAPIToken: zabbixsim.Token,
	}, connector.Identity{Name: "oslo-dmz-01", Version: "1.0.0"}, slog.Default())
	if err != nil {
		return err
	}
	simulator.stopConnector()
	ctx, cancel := context.WithCancel(e.simulatorContext)
	var running sync.WaitGroup
	running.Go(func() {
		if err := process.Run(ctx); err != nil {
			slog.Warn("run the demo connector", "error", err)
		}
	})
	simulator.stopConnector = func() {
		cancel()
		running.Wait()
	}
	return nil
}

// waitForServer waits until the SQL condition holds for the server's row.
func (e *environment) waitForServer(ctx context.Context, serverID uuid.UUID, condition string, arguments ...any) error {
	return wait.Until(ctx, pollWaitTimeout, fmt.Sprintf("server %s has %s", serverID, condition), func() (bool, error) {
		var matchCount int64
		err := e.app.DB().WithContext(ctx).Model(&source.Server{}).Where("id = ?", serverID).Where(condition, arguments...).Count(&matchCount).Error
		return matchCount > 0, err
	})
}
