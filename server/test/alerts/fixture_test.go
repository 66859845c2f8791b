package alerts_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/app"
	"nocturn/server/internal/change"
	"nocturn/server/internal/job"
	"nocturn/server/internal/push"
	"nocturn/server/test/testserver"
)

const (
	severityWarning  = 2
	severityHigh     = 4
	severityDisaster = 5
)

// fixture is a server whose clock moves only when the test advances it, so schedules are exact.
type fixture struct {
	*testserver.Server
	source    *testserver.IncidentSource
	startTime time.Time
	elapsed   atomic.Int64
	users     []*testserver.User
}

func startFixture(t *testing.T, options ...testserver.Options) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{startTime: time.Now().UTC().Truncate(time.Minute)}
	f.Server = testserver.Start(t, append(options, f.getClockOptions())...)
	f.source = f.CreateIncidentSource(t)
	return f
}

func (f *fixture) getTime() time.Time {
	return f.startTime.Add(time.Duration(f.elapsed.Load()))
}

func (f *fixture) getClockOptions() testserver.Options {
	return testserver.Options{ConfigureGateways: func(gateways *app.Gateways) { gateways.Now = f.getTime }}
}

// addPhone registers a push device for user, and keeps their access token valid as the clock advances.
func (f *fixture) addPhone(t *testing.T, user *testserver.User) *testserver.User {
	t.Helper()
	user.RegisterPushDevice(t)
	f.users = append(f.users, user)
	return user
}

// createListeningUser returns an operator with a phone and one listener.
func (f *fixture) createListeningUser(t *testing.T, input api.ListenerInput) (*testserver.User, api.Listener) {
	t.Helper()
	user := f.addPhone(t, f.CreateOperator(t))
	return user, user.CreateListener(t, input)
}

// waitUntilIdle returns once nothing is due and no delivery is in flight.
func (f *fixture) waitUntilIdle(t *testing.T) {
	t.Helper()
	testserver.WaitUntil(t, "no notification work is due", func() bool {
		f.RunTask(t, job.TaskCreateScheduledNotifications)
		f.RunTask(t, job.TaskDeliverNotifications)
		var dueCount int64
		require.NoError(t, f.DB.Table(`(
			SELECT due_at FROM notifications WHERE status = 'pending' UNION ALL SELECT due_at FROM follow_ups
			UNION ALL SELECT due_at FROM deferred_matches UNION ALL SELECT ends_at FROM mutes) AS work`).
			Where("due_at <= ?", f.getTime()).Count(&dueCount).Error)
		return dueCount == 0
	})
}

// advanceClock finishes the current work first, since a jump would expire the lease of a delivery in flight.
func (f *fixture) advanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	f.waitUntilIdle(t)
	f.elapsed.Add(int64(duration))
	f.AdvanceClock(t, 0, f.users...)
	f.waitUntilIdle(t)
}

// restartServer replaces the replica by a new one, and empties Redis in between.
func (f *fixture) restartServer(t *testing.T) {
	t.Helper()
	f.Stop()
	f.FlushRedis(t)
	f.Server = f.StartReplica(t, f.getClockOptions())
	for _, user := range f.users {
		user.Client = user.WithReplica(f.Server)
	}
}

func (f *fixture) listPushes(t *testing.T, user *testserver.User) []push.Payload {
	t.Helper()
	f.waitUntilIdle(t)
	return f.Push.ListPayloads(user.ID)
}

func (f *fixture) listKinds(t *testing.T, user *testserver.User) []string {
	t.Helper()
	var kinds []string
	for _, payload := range f.listPushes(t, user) {
		kinds = append(kinds, payload.Kind)
	}
	return kinds
}

func (f *fixture) buildProblem(severity int) change.Problem {
	return change.Problem{
		ExternalID: uuid.NewString(), Name: "Disk full", Severity: severity, StartedAt: f.getTime(), TriggerID: "7",
		Hosts: []change.Host{{ID: "1", Name: "db-01"}}, HostGroups: []change.HostGroup{{ID: "1", Name: "Databases"}},
		Tags: []change.Tag{{Key: "Env", Value: "Prod"}},
	}
}

func (f *fixture) applyBatch(t *testing.T, batch change.Batch) {
	t.Helper()
	require.NoError(t, f.App.Services().Ingest.Apply(t.Context(), f.source.ID, batch))
}

// applyProblem opens or updates the incident of problem, waits for its notifications and returns its id.
func (f *fixture) applyProblem(t *testing.T, problem change.Problem) (incidentID uuid.UUID) {
	t.Helper()
	f.applyBatch(t, change.Batch{Problems: []change.Problem{problem}})
	f.waitUntilIdle(t)
	require.NoError(t, f.DB.Raw("SELECT id FROM incidents WHERE external_event_id = ?", problem.ExternalID).Row().Scan(&incidentID))
	return incidentID
}

func (f *fixture) openIncident(t *testing.T) uuid.UUID {
	t.Helper()
	return f.applyProblem(t, f.buildProblem(severityHigh))
}

func (f *fixture) resolveProblem(t *testing.T, problem change.Problem) {
	t.Helper()
	f.applyBatch(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: problem.ExternalID, ResolvedAt: f.getTime()}}})
}

func changeSubscription(t *testing.T, user *testserver.User, listenerID uuid.UUID, body api.ListenerSubscriptionChange) api.Listener {
	t.Helper()
	return testserver.Decode[api.Listener](t, user.Patch(t, "/listeners/"+listenerID.String()+"/subscription", body))
}

func getDeliveryLog(t *testing.T, user *testserver.User, incidentID uuid.UUID) api.DeliveryLog {
	t.Helper()
	return testserver.Decode[api.DeliveryLog](t, user.Get(t, "/incidents/"+incidentID.String()+"/deliveries"))
}
