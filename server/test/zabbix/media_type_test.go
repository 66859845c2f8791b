package zabbix_test

import (
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

// installMediaType follows the set-up in docs/zabbix.md, for the hosts of target only.
func installMediaType(t testing.TB, target *realSite, admin *testserver.User, serverID uuid.UUID) {
	t.Helper()
	hook := testserver.Decode[api.PollHook](t, admin.Post(t, "/servers/"+serverID.String()+"/poll-hook", nil))
	export, err := os.ReadFile("../../../deploy/zabbix-media-type.yaml")
	require.NoError(t, err)
	name := target.qualify("nocturn")
	callAPI(t, "configuration.import", zabbix.Params{
		"format": "yaml", "source": strings.Replace(string(export), "name: Nocturn", "name: "+name, 1),
		"rules": zabbix.Params{"mediaTypes": zabbix.Params{"createMissing": true}},
	})
	mediaTypeID, userID := findObjectID(t, "mediatype", "name", name), findObjectID(t, "user", "username", name)
	callAPI(t, "mediatype.update", zabbix.Params{
		"mediatypeid": mediaTypeID, "parameters": []zabbix.Params{{"name": "url", "value": hook.URL}, {"name": "secret", "value": hook.Secret}},
	})
	callAPI(t, "user.update", zabbix.Params{"userid": userID, "medias": []zabbix.Params{{"mediatypeid": mediaTypeID, "sendto": "nocturn"}}})
	operations := []zabbix.Params{{
		"operationtype": 0, "opmessage": zabbix.Params{"default_msg": 1, "mediatypeid": mediaTypeID}, "opmessage_usr": []zabbix.Params{{"userid": userID}},
	}}
	createObject(t, "action", zabbix.Params{
		"name": name, "eventsource": 0, "operations": operations, "recovery_operations": operations, "update_operations": operations,
	})
	require.NoError(t, sandbox.WaitForConfiguration(t.Context()))
}

func findObjectID(t testing.TB, objectType, field, value string) string {
	t.Helper()
	var rows []map[string]string
	params := zabbix.Params{"filter": zabbix.Params{field: value}, "output": []string{objectType + "id"}}
	require.NoError(t, sandbox.Call(t.Context(), objectType+".get", params, &rows))
	return rows[0][objectType+"id"]
}

func TestMediaTypeDeliversProblemAndRecoveryBetweenPolls(t *testing.T) {
	requireRealZabbix(t)
	t.Parallel()
	target, admin := newRealSite(t), startProductionServer(t).admin
	serverID, _ := linkSite(t, admin, api.ServerModeDirect, target.getURL(), target.getToken())
	installMediaType(t, target, admin, serverID)

	target.raise(t, diskFull)
	testserver.WaitUntil(t, "the incident opens", func() bool { return len(admin.ListIncidents(t, "status=problem")) == 1 })
	target.resolve(t, diskFull)
	testserver.WaitUntil(t, "the incident resolves", func() bool { return len(admin.ListIncidents(t, "status=resolved")) == 1 })
}

// BenchmarkMediaTypeLatency links one Zabbix twice at a 60 s interval, with and without the media type, and
// opens problems evenly over one interval. It reports the median time from the value to the incident.
func BenchmarkMediaTypeLatency(b *testing.B) {
	const problemCount, interval = 15, time.Minute
	requireRealZabbix(b)
	target, admin := newRealSite(b), startProductionServer(b).admin
	callAPI(b, "trigger.update", zabbix.Params{"triggerid": target.triggerIDs[diskFull.Name], "type": 1})
	polledID, _ := linkSite(b, admin, api.ServerModeDirect, target.getURL(), target.getToken())
	hookedID, _ := linkSite(b, admin, api.ServerModeDirect, target.getURL(), target.getToken())
	for _, serverID := range []uuid.UUID{polledID, hookedID} {
		admin.Patch(b, "/servers/"+serverID.String(), api.UpdateServerRequest{PollIntervalSeconds: new(int(interval.Seconds()))}).RequireSuccess(b)
	}
	installMediaType(b, target, admin, hookedID)

	var sendTimes []time.Time
	latencies := map[uuid.UUID][]time.Duration{}
	for start := time.Now(); min(len(latencies[polledID]), len(latencies[hookedID])) < problemCount; time.Sleep(50 * time.Millisecond) {
		if len(sendTimes) < problemCount && time.Since(start) >= time.Duration(len(sendTimes))*interval/problemCount {
			sendTimes = append(sendTimes, time.Now())
			target.sendValue(b, diskFull, "1")
		}
		incidentCounts := map[uuid.UUID]int{}
		for _, incident := range admin.ListIncidents(b, "status=problem") {
			incidentCounts[incident.SourceID]++
			if index := len(latencies[incident.SourceID]); incidentCounts[incident.SourceID] > index {
				latencies[incident.SourceID] = append(latencies[incident.SourceID], time.Since(sendTimes[index]))
			}
		}
	}
	b.ReportMetric(slices.Sorted(slices.Values(latencies[polledID]))[problemCount/2].Seconds(), "polling-median-s")
	b.ReportMetric(slices.Sorted(slices.Values(latencies[hookedID]))[problemCount/2].Seconds(), "media-type-median-s")
}
