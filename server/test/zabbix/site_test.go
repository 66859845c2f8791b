package zabbix_test

import (
	"testing"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

const (
	databaseHost = "db"
	routerHost   = "router"
)

// The triggers of every site. gatewayDown depends on uplinkDown.
var (
	diskFull = zabbixsim.Trigger{
		Host: databaseHost, Name: "Disk usage is over 90% – São Paulo", Severity: 4, Comments: "Check the WAL archive.",
		URL: "https://wiki.example/disk", Tags: map[string]string{"service": "orders", "oncall": ""},
	}
	serviceDown    = zabbixsim.Trigger{Host: databaseHost, Name: "Service is down", Severity: 5, ForbidsManualClose: true}
	gatewayDown    = zabbixsim.Trigger{Host: databaseHost, Name: "Gateway is unreachable", Severity: 3}
	uplinkDown     = zabbixsim.Trigger{Host: routerHost, Name: "Uplink is down", Severity: 5}
	replicationLag = zabbixsim.Trigger{Host: databaseHost, OtherHosts: []string{routerHost}, Name: "Replication is delayed"}
	siteTriggers   = []zabbixsim.Trigger{diskFull, serviceDown, gatewayDown, uplinkDown, replicationLag}
)

// site is the part of a Zabbix that one test sees: two hosts in one group, and a user with write access to them.
// Each method returns once the API shows its effect.
type site interface {
	getURL() string
	getToken() string
	// qualify returns the name that a host, group or user of this site has in Zabbix.
	qualify(name string) string
	raise(t testing.TB, trigger zabbixsim.Trigger) (eventID string)
	resolve(t testing.TB, trigger zabbixsim.Trigger)
	setHostDisabled(t testing.TB, host string, isDisabled bool)
	// renameHostAndGroup takes unqualified names.
	renameHostAndGroup(t testing.TB, host, hostName, groupName string)
	deleteTrigger(t testing.TB, trigger zabbixsim.Trigger)
	suppress(t testing.TB, trigger zabbixsim.Trigger)
	addReadOnlyUser(t testing.TB, username string) (token string)
}

// simulatedSite implements site on a simulator of its own.
type simulatedSite struct {
	simulator  *zabbixsim.Simulator
	url, token string
	// Both maps are keyed by trigger name.
	triggerIDs, eventIDs map[string]string
}

func newSimulatedSite(t testing.TB, version zabbix.Version) site {
	t.Helper()
	s := &simulatedSite{simulator: zabbixsim.New(zabbixsim.Options{Version: version}), triggerIDs: map[string]string{}, eventIDs: map[string]string{}}
	for _, host := range []string{databaseHost, routerHost} {
		s.simulator.AddHost(zabbixsim.Host{Name: host, Groups: []string{"group"}})
	}
	for _, trigger := range siteTriggers {
		s.triggerIDs[trigger.Name] = s.simulator.AddTrigger(trigger)
	}
	s.simulator.AddDependency(s.triggerIDs[gatewayDown.Name], s.triggerIDs[uplinkDown.Name])
	s.url, s.token = testserver.ServeSimulator(t, s.simulator)+"/api_jsonrpc.php", s.simulator.AddUser(zabbixsim.User{Username: "nocturn"})
	return s
}

func (s *simulatedSite) getURL() string             { return s.url }
func (s *simulatedSite) getToken() string           { return s.token }
func (s *simulatedSite) qualify(name string) string { return name }

func (s *simulatedSite) raise(_ testing.TB, trigger zabbixsim.Trigger) string {
	s.eventIDs[trigger.Name] = s.simulator.Raise(trigger)
	return s.eventIDs[trigger.Name]
}

func (s *simulatedSite) resolve(_ testing.TB, trigger zabbixsim.Trigger) {
	s.simulator.Resolve(s.eventIDs[trigger.Name])
}

func (s *simulatedSite) setHostDisabled(_ testing.TB, host string, isDisabled bool) {
	s.simulator.SetHostDisabled(host, isDisabled)
}

func (s *simulatedSite) renameHostAndGroup(_ testing.TB, host, hostName, groupName string) {
	s.simulator.UpdateHost(host, hostName, groupName)
}

func (s *simulatedSite) deleteTrigger(_ testing.TB, trigger zabbixsim.Trigger) {
	s.simulator.DeleteTrigger(s.triggerIDs[trigger.Name])
}

func (s *simulatedSite) suppress(_ testing.TB, trigger zabbixsim.Trigger) {
	s.simulator.SetSuppressed(s.eventIDs[trigger.Name], true)
}

func (s *simulatedSite) addReadOnlyUser(_ testing.TB, username string) string {
	return s.simulator.AddUser(zabbixsim.User{Username: username, IsReadOnly: true})
}
