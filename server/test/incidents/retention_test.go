package incidents_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/test/testserver"
)

// beyondGracePeriod exceeds the time for which an unreported option is kept.
const beyondGracePeriod = 25 * time.Hour

// buildNamedProblem returns a problem whose trigger, host and host group are all called name.
func buildNamedProblem(externalID, name string) change.Problem {
	return change.Problem{
		ExternalID: externalID, Name: name, TriggerID: name, Hosts: []change.Host{{ID: name, Name: name}}, HostGroups: buildGroups(name),
	}
}

func (f fixture) addResolvedIncident(t *testing.T, problem change.Problem, ageMonths int) {
	t.Helper()
	problem.StartedAt = f.Clock.Now().AddDate(0, -ageMonths, 0)
	f.source.OpenIncident(t, problem)
	f.source.Apply(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: problem.ExternalID, ResolvedAt: problem.StartedAt}}})
}

// saveNamedOptions saves the options of buildNamedProblem without an incident.
func (f fixture) saveNamedOptions(t *testing.T, db *gorm.DB, name string) {
	t.Helper()
	options := incident.OptionSet{}
	for _, kind := range []incident.OptionKind{incident.OptionKindHostGroup, incident.OptionKindHost, incident.OptionKindTrigger} {
		options.Add(kind, name, name, "")
	}
	require.NoError(t, options.Save(db, f.source.ID))
}

func runRetention(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.App.Services().Incidents.DeleteExpired(t.Context(), 2))
}

func listOptionNames(t *testing.T, user *testserver.User, kind string) (names []string) {
	t.Helper()
	for _, option := range listOptions(t, user, "kind="+kind).Items {
		names = append(names, option.Name)
	}
	return names
}

func (f fixture) requireOptions(t *testing.T, expectedNames ...string) {
	t.Helper()
	for _, kind := range []string{"host_group", "host", "trigger"} {
		require.Equal(t, expectedNames, listOptionNames(t, f.operator, kind), kind)
	}
}

func TestRetentionDeletesTheOptionsThatNoIncidentNames(t *testing.T) {
	f := startFixture(t)
	for _, name := range []string{"gone", "open", "recent"} {
		f.addResolvedIncident(t, buildNamedProblem("expired "+name, name), 3)
	}
	f.source.OpenIncident(t, buildNamedProblem("open", "open"))
	f.addResolvedIncident(t, buildNamedProblem("recent", "recent"), 1)
	f.AdvanceClock(t, beyondGracePeriod, f.operator)

	runRetention(t, f.Server)

	f.requireOptions(t, "open", "recent")
}

func TestRetentionKeepsTheOptionsOfASavedView(t *testing.T) {
	f := startFixture(t)
	f.addResolvedIncident(t, buildNamedProblem("1", "gone"), 3)
	f.addResolvedIncident(t, buildNamedProblem("2", "saved"), 3)
	keys := []string{f.source.ID.String() + ":saved"}
	filter := api.IncidentFilter{HostGroups: &[]string{"saved"}, Hosts: &keys, Triggers: &keys}
	testserver.Decode[api.SavedView](t, f.operator.Post(t, "/views", api.SavedViewInput{Name: "View", Filter: filter, Scope: "private"}))
	f.AdvanceClock(t, beyondGracePeriod, f.operator)

	runRetention(t, f.Server)

	f.requireOptions(t, "saved")
}

func TestRetentionDeletesAHostAndGroupThatZabbixNoLongerHas(t *testing.T) {
	f := startZabbixFixture(t)
	f.zabbix.AddHost(zabbixsim.Host{Name: "retired", Groups: []string{"Retired"}})
	f.AdvanceClock(t, time.Minute)
	f.PollNow(t, f.serverID)
	require.Contains(t, listOptionNames(t, f.operator, "host_group"), "Retired")
	f.zabbix.DeleteHost("retired")
	f.AdvanceClock(t, beyondGracePeriod, f.operator)
	f.PollNow(t, f.serverID)

	runRetention(t, f.Server)

	require.Equal(t, []string{"zabbix-server"}, listOptionNames(t, f.operator, "host"))
	require.NotContains(t, listOptionNames(t, f.operator, "host_group"), "Retired")
}

func TestRetentionKeepsTheHostsOfAnUnreachableZabbix(t *testing.T) {
	f := startZabbixFixture(t)
	f.zabbix.SetInterceptor(func(string, func()) {})
	f.AdvanceClock(t, beyondGracePeriod, f.operator)
	f.PollNow(t, f.serverID)

	runRetention(t, f.Server)

	require.Equal(t, []string{"zabbix-server"}, listOptionNames(t, f.operator, "host"))
}

func TestRetentionKeepsTheHostsOfAZabbixThatAwaitsANewInventory(t *testing.T) {
	f := startZabbixFixture(t)
	f.zabbix.SetInterceptor(func(string, func()) {})
	require.NoError(t, f.DB.Exec("UPDATE monitoring_servers SET last_inventory_at = NULL").Error)
	f.AdvanceClock(t, beyondGracePeriod, f.operator)

	runRetention(t, f.Server)

	require.Equal(t, []string{"zabbix-server"}, listOptionNames(t, f.operator, "host"))
}

func TestRetentionKeepsTheOptionsOfAnUncommittedIncident(t *testing.T) {
	f := startFixture(t)
	f.addResolvedIncident(t, buildNamedProblem("1", "recurring"), 3)
	f.AdvanceClock(t, beyondGracePeriod, f.operator)
	f.saveNamedOptions(t, f.DB, "recurring")

	runRetention(t, f.Server)

	f.requireOptions(t, "recurring")
}

func TestRetentionSkipsTheOptionsThatAreBeingSaved(t *testing.T) {
	f := startFixture(t)
	f.saveNamedOptions(t, f.DB, "recurring")
	f.AdvanceClock(t, beyondGracePeriod, f.operator)
	tx := f.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	f.saveNamedOptions(t, tx, "recurring")

	runRetention(t, f.Server)

	require.NoError(t, tx.Commit().Error)
	f.requireOptions(t, "recurring")
}

func TestSaveWritesNoUnchangedRecentlyReportedOption(t *testing.T) {
	f := startFixture(t)
	f.saveNamedOptions(t, f.DB, "recurring")
	f.AdvanceClock(t, 59*time.Minute)
	tx := f.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })

	f.saveNamedOptions(t, tx, "recurring")

	var hasWritten bool
	require.NoError(t, tx.Raw("SELECT pg_current_xact_id_if_assigned() IS NOT NULL").Scan(&hasWritten).Error)
	require.False(t, hasWritten)
}

func TestMigrationKeepsEarlierOptions(t *testing.T) {
	const optionReportsVersion = 15
	f := startFixture(t)
	f.saveNamedOptions(t, f.DB, "earlier")
	applyMigration := f.RevertMigration(t, optionReportsVersion)

	require.NoError(t, applyMigration())
	runRetention(t, f.Server)

	f.requireOptions(t, "earlier")
}

func TestOptionsThatRetentionDeletedReturnWithTheNextIncident(t *testing.T) {
	f := startFixture(t)
	f.addResolvedIncident(t, buildNamedProblem("expired", "db-01"), 3)
	f.AdvanceClock(t, beyondGracePeriod, f.operator)
	runRetention(t, f.Server)
	f.requireOptions(t)

	f.source.OpenIncident(t, buildNamedProblem("new", "db-01"))

	f.requireOptions(t, "db-01")
}
