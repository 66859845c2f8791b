package alerts_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

// zabbixFixture has a polled Zabbix with one open problem, of which user has been alerted.
// Polling needs a running clock, so it does not use fixture.
type zabbixFixture struct {
	*testserver.Server
	simulator  *zabbixsim.Simulator
	serverID   uuid.UUID
	user       *testserver.User
	eventID    string
	incidentID uuid.UUID
}

func startZabbixFixture(t *testing.T, input api.ListenerInput) *zabbixFixture {
	t.Helper()
	t.Parallel()
	f := &zabbixFixture{Server: testserver.Start(t)}
	f.simulator, f.user = f.NewSimulator(), f.CreateOperator(t)
	f.user.RegisterPushDevice(t)
	f.user.CreateListener(t, input)
	f.simulator.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Open before the first import"})
	f.serverID = f.CreateAdmin(t).AddZabbixServer(t, f.simulator)

	f.eventID = f.simulator.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Disk full"})
	f.PollNow(t, f.serverID)
	f.waitForKind(t, "incident")
	f.incidentID = *f.Push.ListPayloads(f.user.ID)[0].IncidentID
	return f
}

// waitForKind also waits for the record of the push, so that the clock can advance past its lease.
func (f *zabbixFixture) waitForKind(t *testing.T, kind string) {
	t.Helper()
	testserver.WaitUntil(t, "a notification of kind "+kind+" is sent", func() bool {
		var sentCount int64
		require.NoError(t, f.DB.Table("notifications").Where("user_id = ? AND kind = ? AND status = 'sent'", f.user.ID, kind).Count(&sentCount).Error)
		return sentCount > 0
	})
}

func (f *zabbixFixture) waitUntilRemindersStop(t *testing.T) {
	t.Helper()
	f.AdvanceClock(t, 10*time.Minute, f.user)
	testserver.WaitUntil(t, "the follow-up stops", func() bool {
		var dueCount int64
		require.NoError(t, f.DB.Table("follow_ups").Where("due_at IS NOT NULL").Count(&dueCount).Error)
		return dueCount == 0
	})
}

var withReminder = api.ListenerInput{Reminders: &api.ListenerReminders{IntervalMinutes: 10, Count: 1}}

func TestRepeatedPollsNotifyOnceOfTheOpeningAndOnceOfTheResolution(t *testing.T) {
	f := startZabbixFixture(t, api.ListenerInput{NotifyOnResolve: new(true)})
	f.PollNow(t, f.serverID)

	f.simulator.Resolve(f.eventID)
	f.PollNow(t, f.serverID)
	f.PollNow(t, f.serverID)

	f.waitForKind(t, "resolution")
	require.Len(t, f.Push.ListPayloads(f.user.ID), 2)
}

func TestAcknowledgmentInZabbixStopsReminders(t *testing.T) {
	f := startZabbixFixture(t, withReminder)

	f.simulator.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{f.eventID}, Action: zabbix.ActionAcknowledge})
	f.PollNow(t, f.serverID)
	f.waitUntilRemindersStop(t)

	require.Len(t, getDeliveryLog(t, f.user, f.incidentID).Items, 1)
}

func TestAcknowledgmentThatZabbixRefusesResumesReminders(t *testing.T) {
	f := startZabbixFixture(t, withReminder)
	var isRefusing atomic.Bool
	// Until isRefusing is set, a write gets no answer and stays pending.
	f.simulator.SetInterceptor(func(method string, respond func()) {
		if method != "event.acknowledge" {
			respond()
		} else if isRefusing.Load() {
			f.simulator.SetFault(zabbixsim.FaultNoPermissions)
			respond()
			f.simulator.SetFault(zabbixsim.FaultNone)
		}
	})
	f.user.Acknowledge(t, "", f.incidentID)
	f.waitUntilRemindersStop(t)

	isRefusing.Store(true)
	f.AdvanceClock(t, 10*time.Minute, f.user)
	testserver.WaitUntil(t, "the acknowledgment is reverted", func() bool { return !f.user.GetIncident(t, f.incidentID).Acknowledged })
	f.AdvanceClock(t, 10*time.Minute, f.user)

	f.waitForKind(t, "reminder")
}
