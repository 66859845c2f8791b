package zabbix_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

// waitForWrite waits until the newest history entry has left the pending state, and returns it.
func waitForWrite(t *testing.T, user *testserver.User, incident api.Incident) (entry api.HistoryEntry) {
	t.Helper()
	testserver.WaitUntil(t, "the write ends", func() bool {
		entry = user.ListHistory(t, incident.ID)[0]
		return entry.SyncStatus != api.HistorySyncStatusPending
	})
	return entry
}

func (l link) linkPersonalToken(t *testing.T, apiToken string) api.PersonalToken {
	t.Helper()
	response := l.admin.Put(t, "/servers/"+l.serverID.String()+"/personal-token", api.LinkPersonalTokenRequest{APIToken: apiToken})
	return testserver.Decode[api.PersonalToken](t, response)
}

func TestAcknowledgmentReachesZabbixOnce(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)
		longestMessage := strings.Repeat("ø", 2000)

		l.admin.Acknowledge(t, longestMessage, incident.ID)
		waitForWrite(t, l.admin, incident)
		l.poll(t)

		event := getEvent(t, l, incident.ExternalEventID)
		require.Equal(t, 1, event.Acknowledged)
		require.Len(t, event.History, 1)
		require.Contains(t, event.History[0].Message, longestMessage)
		require.Contains(t, event.History[0].Message, l.admin.DisplayName)
		require.Len(t, l.admin.ListHistory(t, incident.ID), 1)
	})
}

func TestUnacknowledgeReachesZabbix(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.admin.Acknowledge(t, "", incident.ID)
		l.admin.PerformAction(t, incident.ID, api.IncidentActionRequest{Action: api.IncidentActionKindUnack}).RequireSuccess(t)
		waitForWrite(t, l.admin, incident)

		event := getEvent(t, l, incident.ExternalEventID)
		require.Zero(t, event.Acknowledged)
		require.Len(t, event.History, 2)
	})
}

func TestSeverityChangeReachesZabbix(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.admin.PerformAction(t, incident.ID, api.IncidentActionRequest{Action: api.IncidentActionKindSeverityChange, Severity: new(1)}).RequireSuccess(t)
		waitForWrite(t, l.admin, incident)

		require.Equal(t, 1, getEvent(t, l, incident.ExternalEventID).Severity)
	})
}

func TestCloseResolvesTheIncidentThroughZabbix(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.admin.PerformAction(t, incident.ID, api.IncidentActionRequest{Action: api.IncidentActionKindClose}).RequireSuccess(t)

		testserver.WaitUntil(t, "the incident resolves", func() bool {
			l.poll(t)
			return l.admin.GetIncident(t, incident.ID).Status == api.IncidentStatusResolved
		})
	})
}

func TestRefusedCloseWritesNothingInTheBatch(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		eventIDs := []string{l.raise(t, diskFull), l.raise(t, serviceDown)}
		client, err := l.server.App.Services().Sources.GetClient(t.Context(), l.serverID)
		require.NoError(t, err)

		err = client.Acknowledge(t.Context(), zabbix.EventUpdate{EventIDs: eventIDs, Action: zabbix.ActionAcknowledge | zabbix.ActionClose})

		require.True(t, zabbix.HasKind(err, zabbix.KindRefused), "error: %v", err)
		require.Empty(t, getEvent(t, l, eventIDs[0]).History)
	})
}

func TestPersonalTokenIsIdentifiedByItsUser(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		linked := l.linkPersonalToken(t, l.addReadOnlyUser(t, "m.okafor"))

		require.Equal(t, l.qualify("m.okafor"), linked.Username)
	})
}

func TestWriteBeyondThePersonalTokenIsReverted(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)
		l.linkPersonalToken(t, l.addReadOnlyUser(t, "m.okafor"))

		l.admin.PerformAction(t, incident.ID, api.IncidentActionRequest{Action: api.IncidentActionKindSeverityChange, Severity: new(1)}).RequireSuccess(t)

		require.NotNil(t, waitForWrite(t, l.admin, incident).FailureReason)
		require.Equal(t, diskFull.Severity, l.admin.GetIncident(t, incident.ID).Severity)
	})
}

func TestUnknownTokenIsUnauthorised(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		for _, token := range []string{strings.Repeat("0", 64), "too-short"} {
			_, err := connectToSite(t, l).WithToken(token).CountHosts(t.Context())

			require.True(t, zabbix.HasKind(err, zabbix.KindUnauthorised), "token %q: %v", token, err)
		}
	})
}
