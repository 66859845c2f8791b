package zabbix_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/zabbix"
)

func TestProblemBecomesAnIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		require.Equal(t, diskFull.Name, incident.Name)
		require.Equal(t, diskFull.Severity, incident.Severity)
		require.Equal(t, diskFull.Comments, incident.Description)
		require.Equal(t, l.qualify(databaseHost), incident.HostName)
		require.Equal(t, []string{l.qualify("group")}, incident.HostGroups)
		require.Equal(t, []api.IncidentTag{{Key: "oncall"}, {Key: "service", Value: "orders"}}, incident.Tags)
		require.Equal(t, []api.IncidentLink{{Title: "Runbook", URL: diskFull.URL}}, incident.Links)
		require.Equal(t, time.Unix(getEvent(t, l, incident.ExternalEventID).Clock, 0).UTC(), incident.StartedAt)
		require.True(t, incident.CanClose)
	})
}

func TestProblemOfSeveralHostsIsOneIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, replicationLag)

		require.Len(t, incident.Hosts, 2)
		require.Len(t, incident.HostGroups, 1)
		require.Len(t, l.admin.ListIncidents(t, ""), 1)
	})
}

func TestRecoveryResolvesTheIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.resolve(t, diskFull)
		l.poll(t)

		require.Equal(t, api.IncidentStatusResolved, l.admin.GetIncident(t, incident.ID).Status)
	})
}

func TestProblemBetweenTwoPollsIsImportedAsResolved(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		eventID := l.raise(t, diskFull)
		l.resolve(t, diskFull)

		l.poll(t)

		incidents := l.admin.ListIncidents(t, "")
		require.Len(t, incidents, 1)
		require.Equal(t, eventID, incidents[0].ExternalEventID)
		require.Equal(t, api.IncidentStatusResolved, incidents[0].Status)
	})
}

func TestRenamedHostAndGroupReachAnOpenIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.renameHostAndGroup(t, databaseHost, "ledger", "finance")
		l.server.Clock.Advance(time.Minute)
		l.poll(t)

		stored := l.admin.GetIncident(t, incident.ID)
		require.Equal(t, l.qualify("ledger"), stored.HostName)
		require.Equal(t, []string{l.qualify("finance")}, stored.HostGroups)
		require.Len(t, l.admin.ListIncidents(t, "text=ledger"), 1)
	})
}

func TestMessageAfterTheRecoveryAppearsOnce(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)
		l.resolve(t, diskFull)
		l.poll(t)

		update := zabbix.EventUpdate{EventIDs: []string{incident.ExternalEventID}, Message: "The archive job had stalled"}
		require.NoError(t, connectToSite(t, l).Acknowledge(t.Context(), update))
		l.poll(t)

		history := l.admin.ListHistory(t, incident.ID)
		require.Len(t, history, 1)
		require.Equal(t, update.Message, history[0].Message)
	})
}

func requireHidden(t *testing.T, l link, incident api.Incident, expectedReason api.IncidentHiddenReason) {
	t.Helper()
	stored := l.admin.GetIncident(t, incident.ID)
	require.Equal(t, &expectedReason, stored.HiddenReason)
	require.Equal(t, api.IncidentStatusProblem, stored.Status)
	for _, listed := range l.admin.ListIncidents(t, "") {
		require.NotEqual(t, incident.ID, listed.ID)
	}
}

func TestDisabledHostHidesItsIncidentUntilItIsEnabled(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.setHostDisabled(t, databaseHost, true)
		l.poll(t)
		requireHidden(t, l, incident, api.IncidentHiddenReasonDisabled)

		l.setHostDisabled(t, databaseHost, false)
		l.poll(t)
		require.Nil(t, l.admin.GetIncident(t, incident.ID).HiddenReason)
	})
}

func TestDependencyHidesAnIncidentUntilItsParentResolves(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, gatewayDown)

		l.openIncident(t, uplinkDown)
		requireHidden(t, l, incident, api.IncidentHiddenReasonDependent)

		l.resolve(t, uplinkDown)
		l.poll(t)
		require.Nil(t, l.admin.GetIncident(t, incident.ID).HiddenReason)
	})
}

func TestDeletedTriggerRemovesItsIncidentWithoutResolvingIt(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.deleteTrigger(t, diskFull)
		l.poll(t)

		requireHidden(t, l, incident, api.IncidentHiddenReasonRemoved)
	})
}

func TestMaintenanceSuppressesTheIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		l.suppress(t, diskFull)
		l.poll(t)

		require.True(t, l.admin.GetIncident(t, incident.ID).Suppressed)
		require.Empty(t, l.admin.ListIncidents(t, "status=problem"))
	})
}

func TestAcknowledgmentInZabbixAppearsOnceWithItsAuthor(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		update := zabbix.EventUpdate{EventIDs: []string{incident.ExternalEventID}, Action: zabbix.ActionAcknowledge, Message: "Freeing space"}
		require.NoError(t, connectToSite(t, l).Acknowledge(t.Context(), update))
		l.poll(t)

		history := l.admin.ListHistory(t, incident.ID)
		require.Len(t, history, 1)
		require.Equal(t, api.HistoryActionAck, history[0].Action)
		require.Equal(t, "Freeing space", history[0].Message)
		require.Equal(t, l.qualify("nocturn"), history[0].AuthorName)
		require.True(t, l.admin.GetIncident(t, incident.ID).Acknowledged)
	})
}

func TestSeverityChangeInZabbixReachesTheIncident(t *testing.T) {
	runOnEveryLink(t, func(t *testing.T, l link) {
		incident := l.openIncident(t, diskFull)

		update := zabbix.EventUpdate{EventIDs: []string{incident.ExternalEventID}, Action: zabbix.ActionChangeSeverity, Severity: 0}
		require.NoError(t, connectToSite(t, l).Acknowledge(t.Context(), update))
		l.poll(t)

		require.Zero(t, l.admin.GetIncident(t, incident.ID).Severity)
	})
}
