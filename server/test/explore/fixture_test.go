package explore_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

// fixture is a server linked to a simulator with the host db-01.
type fixture struct {
	*testserver.Server
	zabbix   *zabbixsim.Simulator
	operator *testserver.User
	serverID uuid.UUID
	hostID   string
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	return startFixtureWith(t, api.ServerModeDirect, zabbixsim.Options{})
}

func startFixtureWith(t *testing.T, mode api.ServerMode, options zabbixsim.Options) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{Server: testserver.Start(t)}
	options.Now = f.Clock.Now
	f.zabbix = zabbixsim.New(options)
	f.hostID = f.zabbix.AddHost(zabbixsim.Host{Name: "db-01", Address: "10.20.4.11", Groups: []string{"Production", "Databases"}})
	f.serverID = f.CreateAdmin(t).LinkZabbix(t, mode, testserver.ServeSimulator(t, f.zabbix), zabbixsim.Token)
	f.operator = f.CreateOperator(t)
	return f
}

// buildPath returns the path of a route under the fixture's server.
func (f *fixture) buildPath(format string, arguments ...any) string {
	return "/servers/" + f.serverID.String() + fmt.Sprintf(format, arguments...)
}

func getResource[T any](t *testing.T, f *fixture, format string, arguments ...any) T {
	t.Helper()
	return testserver.Decode[T](t, f.operator.Get(t, f.buildPath(format, arguments...)))
}

// addMetric adds the float item "load" with samples to db-01.
func (f *fixture) addMetric(samples []zabbixsim.Sample) string {
	return f.zabbix.AddItem(zabbixsim.Item{Host: "db-01", Name: "Load", Key: "load", Samples: samples})
}

// buildSamples returns the value 10 at each interval of the past duration, with none on its bounds.
func (f *fixture) buildSamples(duration, interval time.Duration) []zabbixsim.Sample {
	samples := make([]zabbixsim.Sample, duration/interval)
	start := f.Clock.Now().Add(interval/2 - duration)
	for index := range samples {
		samples[index] = zabbixsim.Sample{At: start.Add(time.Duration(index) * interval), Value: "10"}
	}
	return samples
}

func listNames[T any](objects []T, getName func(T) string) []string {
	names := []string{}
	for _, object := range objects {
		names = append(names, getName(object))
	}
	return names
}

func listHostNames(hosts []api.Host) []string {
	return listNames(hosts, func(host api.Host) string { return host.Name })
}

func listItemNames(items []api.Item) []string {
	return listNames(items, func(item api.Item) string { return item.HostName + " " + item.Name })
}
