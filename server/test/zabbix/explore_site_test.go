package zabbix_test

import (
	"crypto/rand"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/wait"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

// exploreSite is one host in the sandbox, in a group of its own.
type exploreSite struct {
	hostName, hostID, groupID string
}

// explorer reads an exploreSite through Nocturn.
type explorer struct {
	*testserver.User
	serverPath string
}

func newExploreSite(t *testing.T) exploreSite {
	t.Helper()
	requireRealZabbix(t)
	t.Parallel()
	site := exploreSite{hostName: "db-" + strings.ToLower(rand.Text()[:8])}
	site.groupID = createObject(t, "hostgroup", zabbix.Params{"name": site.hostName})
	site.hostID = createObject(t, "host", zabbix.Params{
		"host": site.hostName, "name": "São Paulo orders " + site.hostName, "groups": []zabbix.Params{{"groupid": site.groupID}},
		"interfaces": []zabbix.Params{{"type": 1, "main": 1, "useip": 1, "ip": "192.0.2.41", "dns": "", "port": "10050"}},
		"macros":     []zabbix.Params{{"macro": "{$MOUNT}", "value": "/pgdata"}, {"macro": "{$LIMIT}", "value": "2G"}},
	})
	return site
}

func (s exploreSite) createItem(t *testing.T, key string, valueType zabbix.ValueType, extraParams zabbix.Params) string {
	t.Helper()
	params := zabbixsandbox.NewItem(s.hostID, key, valueType)
	maps.Copy(params, extraParams)
	return createObject(t, "item", params)
}

// sendValues delivers values to the site's host, and waits until Zabbix has stored the last one.
func (s exploreSite) sendValues(t *testing.T, values ...zabbixsandbox.Value) {
	t.Helper()
	for index := range values {
		values[index].Host = s.hostName
	}
	require.NoError(t, sandbox.WaitForConfiguration(t.Context()))
	require.NoError(t, sandbox.SendValues(t.Context(), values...))
	for _, value := range values[max(0, len(values)-10):] {
		s.waitForItem(t, value)
	}
}

// waitForItem waits until the item of value is unsupported or has a value that is at least as new.
func (s exploreSite) waitForItem(t *testing.T, value zabbixsandbox.Value) {
	t.Helper()
	params := zabbix.Params{"hostids": s.hostID, "filter": zabbix.Params{"key_": value.Key}, "output": []string{"lastclock", "state"}}
	require.NoError(t, wait.Until(t.Context(), zabbixsandbox.WaitTimeout, "item "+value.Key+" has its value", func() (bool, error) {
		var items []zabbix.ItemDetail
		err := sandbox.Call(t.Context(), "item.get", params, &items)
		return len(items) == 1 && (items[0].IsUnsupported() || items[0].LastClock >= max(value.Clock, 1)), err
	}))
}

// runInEachMode links the site directly and through the connector, with a read-only token.
func (s exploreSite) runInEachMode(t *testing.T, test func(*testing.T, explorer)) {
	t.Helper()
	token, err := sandbox.CreateUser(t.Context(), s.hostName, zabbixsandbox.PermissionRead, s.groupID)
	require.NoError(t, err)
	for _, mode := range []api.ServerMode{api.ServerModeDirect, api.ServerModeConnector} {
		t.Run(string(mode), func(t *testing.T) {
			admin := testserver.Start(t).CreateAdmin(t)
			serverID, _ := linkSite(t, admin, mode, sandbox.URL, token)
			test(t, explorer{User: admin, serverPath: "/servers/" + serverID.String()})
		})
	}
}

func getExplored[T any](t *testing.T, reader explorer, format string, arguments ...any) T {
	t.Helper()
	return testserver.Decode[T](t, reader.Get(t, reader.serverPath+fmt.Sprintf(format, arguments...)))
}
