package main

import (
	"cmp"
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/source"
	"nocturn/server/internal/zabbix"
)

// controlRequest holds the properties of every simulator control. Each route reads its own.
type controlRequest struct {
	zabbixsim.Trigger
	zabbixsim.User
	EventID        string
	Message        string
	Fault          zabbixsim.Fault
	EnrolmentToken string
}

type simulatorControl func(*simulatedZabbix, controlRequest) (gin.H, error)

func (e *environment) addSourceControls(routes gin.IRoutes) {
	routes.POST("/zabbix", e.createSimulator)
	// After each of these, a linked simulator is polled before the response.
	for path, control := range map[string]simulatorControl{
		"raise": raiseProblem, "resolve": resolveProblem, "acknowledge": acknowledgeProblem, "fault": setFault,
	} {
		routes.POST("/zabbix/:id/"+path, e.newSimulatorHandler(control, true))
	}
	for path, control := range map[string]simulatorControl{
		"problem": getProblem, "users": addUser, "connector/start": e.startSimulatorConnector, "connector/stop": stopSimulatorConnector,
	} {
		routes.POST("/zabbix/:id/"+path, e.newSimulatorHandler(control, false))
	}
}

// createSimulator starts a simulator with one host and no problem. With a mode, it also links it to the demo company.
func (e *environment) createSimulator(c *gin.Context) {
	var request struct {
		Version zabbix.Version
		Name    string
		Mode    source.Mode
	}
	if c.BindJSON(&request) != nil {
		return
	}
	simulator := e.serveSimulator(uuid.NewString(), zabbixsim.New(zabbixsim.Options{Version: request.Version, Now: e.clock.Now}))
	simulator.AddHost(zabbixsim.Host{Name: "zabbix-server"})
	var err error
	if request.Mode != "" {
		err = e.linkSimulator(c.Request.Context(), simulator, cmp.Or(request.Name, frankfurtName), request.Mode)
	}
	writeControlResult(c, err, gin.H{"id": simulator.id, "url": simulator.url, "apiToken": zabbixsim.Token, "serverId": simulator.serverID})
}

func (e *environment) newSimulatorHandler(control simulatorControl, pollsAfterwards bool) gin.HandlerFunc {
	return func(c *gin.Context) {
		stored, isKnown := e.simulators.Load(c.Param("id"))
		if !isKnown {
			c.String(http.StatusNotFound, "unknown simulator %q", c.Param("id"))
			return
		}
		var request controlRequest
		if c.BindJSON(&request) != nil {
			return
		}
		simulator := stored.(*simulatedZabbix)
		result, err := control(simulator, request)
		if err == nil && pollsAfterwards {
			err = e.pollSimulator(c.Request.Context(), simulator)
		}
		writeControlResult(c, err, result)
	}
}

// pollSimulator polls the servers that were linked to simulator by a control or, directly, in the app.
func (e *environment) pollSimulator(ctx context.Context, simulator *simulatedZabbix) error {
	var serverIDs []uuid.UUID
	err := e.app.DB().WithContext(ctx).Model(&source.Server{}).Where("id = ? OR url = ?", simulator.serverID, simulator.url).Pluck("id", &serverIDs).Error
	if err != nil {
		return err
	}
	for _, serverID := range serverIDs {
		if err := e.app.Services().Sources.RequestPoll(ctx, serverID); err != nil {
			return err
		}
		if err := e.waitForServer(ctx, serverID, "poll_lease_id IS NULL AND next_poll_at > ?", e.clock.Now()); err != nil {
			return err
		}
	}
	return nil
}

func raiseProblem(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	eventID := simulator.Raise(request.Trigger)
	problem := simulator.GetProblem(eventID)
	return gin.H{"eventId": eventID, "hostId": problem.HostID, "triggerId": problem.TriggerID}, nil
}

func resolveProblem(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	simulator.Resolve(request.EventID)
	return nil, nil
}

func acknowledgeProblem(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	simulator.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{request.EventID}, Action: zabbix.ActionAcknowledge, Message: request.Message})
	return nil, nil
}

func setFault(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	simulator.SetFault(request.Fault)
	return nil, nil
}

func getProblem(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	problem := simulator.GetProblem(request.EventID)
	messages := []string{}
	for _, entry := range problem.History {
		messages = append(messages, entry.Message)
	}
	return gin.H{"isAcknowledged": problem.IsAcknowledged, "isResolved": problem.IsResolved, "messages": messages}, nil
}

func addUser(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	return gin.H{"apiToken": simulator.AddUser(request.User)}, nil
}

func (e *environment) startSimulatorConnector(simulator *simulatedZabbix, request controlRequest) (gin.H, error) {
	return nil, e.startConnector(simulator, request.EnrolmentToken)
}

func stopSimulatorConnector(simulator *simulatedZabbix, _ controlRequest) (gin.H, error) {
	simulator.stopConnector()
	return nil, nil
}
