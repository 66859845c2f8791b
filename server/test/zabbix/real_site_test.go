package zabbix_test

import (
	"crypto/rand"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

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
	s := &realSite{suffix: strings.ToLower(rand.Text()[:8]), hostIDs: map[string]string{}, triggerIDs: map[string]string{}}
	s.groupID = createObject(t, "hostgroup", zabbix.Params{"name": s.qualify("group")})
	for _, host := range []string{databaseHost, routerHost} {
		s.hostIDs[host] = createObject(t, "host", zabbix.Params{"host": s.qualify(host), "groups": []zabbix.Params{{"groupid": s.groupID}}})
	}
	for _, trigger := range siteTriggers {
		s.createTrigger(t, trigger)
	}
	callAPI(t, "trigger.update", zabbix.Params{
		"triggerid": s.triggerIDs[gatewayDown.Name], "dependencies": []zabbix.Params{{"triggerid": s.triggerIDs[uplinkDown.Name]}},
	})
	s.token = s.createUser(t, "nocturn", zabbixsandbox.PermissionReadWrite)
	require.NoError(t, sandbox.WaitForConfiguration(t.Context()))
	return s
}

func createObject(t testing.TB, objectType string, object zabbix.Params) string {
	t.Helper()
	ids, err := sandbox.Create(t.Context(), objectType, object)
	require.NoError(t, err)
	return ids[0]
}

func callAPI(t testing.TB, method string, params any) {
	t.Helper()
	require.NoError(t, sandbox.Call(t.Context(), method, params, nil))
}

func getItemKey(trigger zabbixsim.Trigger) string {
	return fmt.Sprintf("fault[%d]", slices.IndexFunc(siteTriggers, func(listed zabbixsim.Trigger) bool { return listed.Name == trigger.Name }))
}

func (s *realSite) createTrigger(t testing.TB, trigger zabbixsim.Trigger) {
	t.Helper()
	var terms []string
	for _, host := range append([]string{trigger.Host}, trigger.OtherHosts...) {
		createObject(t, "item", zabbixsandbox.NewItem(s.hostIDs[host], getItemKey(trigger), zabbix.ValueTypeUnsigned))
		terms = append(terms, fmt.Sprintf("last(/%s/%s)>0", s.qualify(host), getItemKey(trigger)))
	}
	params := zabbix.Params{
		"description": trigger.Name, "expression": strings.Join(terms, " or "), "priority": trigger.Severity,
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
	s.triggerIDs[trigger.Name] = createObject(t, "trigger", params)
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
	require.NoError(t, zabbixsandbox.WaitUntil(t.Context(), fmt.Sprintf("%q has %d problems", trigger.Name, expectedCount), func() (bool, error) {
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
