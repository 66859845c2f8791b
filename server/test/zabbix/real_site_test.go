package zabbix_test

import (
	"crypto/rand"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/wait"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

// realSite implements site in the sandbox.
type realSite struct {
	suffix, groupID, token string
	// The maps are keyed by unqualified host name and by trigger name.
	hostIDs, triggerIDs map[string]string
}

func newRealSite(t testing.TB) *realSite {
	t.Helper()
	s := &realSite{suffix: strings.ToLower(rand.Text()[:8]), triggerIDs: map[string]string{}}
	s.groupID = createObject(t, "hostgroup", zabbix.Params{"name": s.qualify("group")})
	s.createHosts(t)
	s.createTriggers(t)
	callAPI(t, "trigger.update", zabbix.Params{
		"triggerid": s.triggerIDs[gatewayDown.Name], "dependencies": []zabbix.Params{{"triggerid": s.triggerIDs[uplinkDown.Name]}},
	})
	s.token = s.createUser(t, "nocturn", zabbixsandbox.PermissionReadWrite)
	require.NoError(t, sandbox.WaitForConfiguration(t.Context()))
	return s
}

func createObjects(t testing.TB, objectType string, objects ...zabbix.Params) []string {
	t.Helper()
	ids, err := sandbox.Create(t.Context(), objectType, objects...)
	require.NoError(t, err)
	return ids
}

func createObject(t testing.TB, objectType string, object zabbix.Params) string {
	t.Helper()
	return createObjects(t, objectType, object)[0]
}

func callAPI(t testing.TB, method string, params any) {
	t.Helper()
	require.NoError(t, sandbox.Call(t.Context(), method, params, nil))
}

func getItemKey(trigger zabbixsim.Trigger) string {
	return fmt.Sprintf("fault[%d]", slices.IndexFunc(siteTriggers, func(listed zabbixsim.Trigger) bool { return listed.Name == trigger.Name }))
}

func (s *realSite) createHosts(t testing.TB) {
	t.Helper()
	groups := []zabbix.Params{{"groupid": s.groupID}}
	hostIDs := createObjects(t, "host",
		zabbix.Params{"host": s.qualify(databaseHost), "groups": groups}, zabbix.Params{"host": s.qualify(routerHost), "groups": groups})
	s.hostIDs = map[string]string{databaseHost: hostIDs[0], routerHost: hostIDs[1]}
}

func (s *realSite) createTriggers(t testing.TB) {
	t.Helper()
	var items, triggers []zabbix.Params
	for _, trigger := range siteTriggers {
		var terms []string
		for _, host := range append([]string{trigger.Host}, trigger.OtherHosts...) {
			items = append(items, zabbixsandbox.NewItem(s.hostIDs[host], getItemKey(trigger), zabbix.ValueTypeUnsigned))
			terms = append(terms, fmt.Sprintf("last(/%s/%s)>0", s.qualify(host), getItemKey(trigger)))
		}
		triggers = append(triggers, buildTriggerParams(trigger, strings.Join(terms, " or ")))
	}
	createObjects(t, "item", items...)
	for index, triggerID := range createObjects(t, "trigger", triggers...) {
		s.triggerIDs[siteTriggers[index].Name] = triggerID
	}
}

func buildTriggerParams(trigger zabbixsim.Trigger, expression string) zabbix.Params {
	params := zabbix.Params{
		"description": trigger.Name, "expression": expression, "priority": trigger.Severity,
		"comments": trigger.Comments, "url": trigger.URL, "manual_close": 1,
	}
	if trigger.ForbidsManualClose {
		params["manual_close"] = 0
	}
	tags := []zabbix.Params{}
	for key, value := range trigger.Tags {
		tags = append(tags, zabbix.Params{"tag": key, "value": value})
	}
	params["tags"] = tags
	return params
}

func (s *realSite) createUser(t testing.TB, username string, permission zabbixsandbox.Permission) string {
	t.Helper()
	token, err := sandbox.CreateUser(t.Context(), s.qualify(username), permission, s.groupID)
	require.NoError(t, err)
	return token
}

func (s *realSite) getURL() string             { return sandbox.URL }
func (s *realSite) getToken() string           { return s.token }
func (s *realSite) qualify(name string) string { return name + "-" + s.suffix }

func (s *realSite) sendValue(t testing.TB, trigger zabbixsim.Trigger, value string) {
	t.Helper()
	require.NoError(t, sandbox.SendValues(t.Context(), zabbixsandbox.Value{Host: s.qualify(trigger.Host), Key: getItemKey(trigger), Value: value}))
}

// waitForProblems waits until trigger has expectedCount open problems that match params, and returns them.
func (s *realSite) waitForProblems(t testing.TB, trigger zabbixsim.Trigger, expectedCount int, params zabbix.Params) (problems []zabbix.Event) {
	t.Helper()
	params["objectids"], params["output"] = s.triggerIDs[trigger.Name], []string{"eventid"}
	require.NoError(t, wait.Until(t.Context(), zabbixsandbox.WaitTimeout, fmt.Sprintf("%q has %d problems", trigger.Name, expectedCount), func() (bool, error) {
		err := sandbox.Call(t.Context(), "problem.get", params, &problems)
		return len(problems) == expectedCount, err
	}))
	return problems
}

func (s *realSite) raise(t testing.TB, trigger zabbixsim.Trigger) string {
	t.Helper()
	s.sendValue(t, trigger, "1")
	return s.waitForProblems(t, trigger, 1, zabbix.Params{})[0].ID
}

func (s *realSite) resolve(t testing.TB, trigger zabbixsim.Trigger) {
	t.Helper()
	s.sendValue(t, trigger, "0")
	s.waitForProblems(t, trigger, 0, zabbix.Params{})
}

func (s *realSite) setHostDisabled(t testing.TB, host string, isDisabled bool) {
	t.Helper()
	status := 0
	if isDisabled {
		status = 1
	}
	callAPI(t, "host.update", zabbix.Params{"hostid": s.hostIDs[host], "status": status})
}

func (s *realSite) renameHostAndGroup(t testing.TB, host, hostName, groupName string) {
	t.Helper()
	callAPI(t, "host.update", zabbix.Params{"hostid": s.hostIDs[host], "name": s.qualify(hostName)})
	callAPI(t, "hostgroup.update", zabbix.Params{"groupid": s.groupID, "name": s.qualify(groupName)})
}

func (s *realSite) deleteTrigger(t testing.TB, trigger zabbixsim.Trigger) {
	t.Helper()
	callAPI(t, "trigger.delete", []string{s.triggerIDs[trigger.Name]})
}

// suppress takes up to a minute, because Zabbix starts maintenance on the minute.
func (s *realSite) suppress(t testing.TB, trigger zabbixsim.Trigger) {
	t.Helper()
	start := time.Now().Add(-time.Hour).Unix()
	createObject(t, "maintenance", zabbix.Params{
		"name": s.qualify("maintenance"), "active_since": start, "active_till": start + 86_400,
		"hosts": []zabbix.Params{{"hostid": s.hostIDs[trigger.Host]}}, "timeperiods": []zabbix.Params{{"start_date": start, "period": 86_400}},
	})
	s.waitForProblems(t, trigger, 1, zabbix.Params{"suppressed": true})
}

func (s *realSite) addReadOnlyUser(t testing.TB, username string) string {
	t.Helper()
	return s.createUser(t, username, zabbixsandbox.PermissionRead)
}
