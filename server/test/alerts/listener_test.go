package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func listListeners(t *testing.T, user *testserver.User) []api.Listener {
	t.Helper()
	return testserver.Decode[api.ListenerList](t, user.Get(t, "/listeners")).Items
}

func TestNewListenerIsOnAndPrivateWithTheDefaultToneOfItsUrgency(t *testing.T) {
	f := startFixture(t)

	created := f.CreateOperator(t).CreateListener(t, api.ListenerInput{
		Name: "  Production   databases ", Urgency: api.UrgencyCritical,
		Rule: api.ListenerRule{MinSeverity: severityHigh, HostGroups: &[]string{"Databases"}},
	})

	require.Equal(t, "Production databases", created.Name)
	require.Equal(t, "High and up · Databases", created.RuleSummary)
	require.Equal(t, api.ToneSiren, created.Tone)
	require.Equal(t, api.SharingScopePrivate, created.Scope)
	require.Equal(t, api.ListenerStateListening, created.State)
}

func TestUpdateListenerClearsOptionsThatTheRequestOmits(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{
		NotifyOnResolve: new(true), Reminders: &api.ListenerReminders{IntervalMinutes: 5, Count: 2},
		ActiveHours: &api.ActiveHours{TimeZone: "Europe/Oslo", Weekdays: []int{1}},
	})

	user.Put(t, "/listeners/"+created.ID.String(), api.ListenerInput{Name: "Renamed", Urgency: api.UrgencyLow}).RequireSuccess(t)

	updated := listListeners(t, user)[0]
	require.Equal(t, "Renamed", updated.Name)
	require.False(t, updated.NotifyOnResolve)
	require.Nil(t, updated.Reminders)
	require.Nil(t, updated.ActiveHours)
}

func TestCreateListenerNamesTheInvalidField(t *testing.T) {
	f := startFixture(t)
	lead, outsider := f.CreateLead(t), f.CreateCompany(t).CreateOperator(t)
	cases := []struct {
		expectedField string
		input         api.ListenerInput
	}{
		{"name", api.ListenerInput{Name: " "}},
		{"activeHours", api.ListenerInput{Name: "A", ActiveHours: &api.ActiveHours{TimeZone: "Oslo", Weekdays: []int{1}}}},
		{"escalationSteps", api.ListenerInput{Name: "A", EscalationSteps: &[]api.EscalationStep{{DelayMinutes: 5}}}},
		{"escalationSteps", api.ListenerInput{Name: "A", EscalationSteps: &[]api.EscalationStep{{DelayMinutes: 5, UserID: &outsider.ID}}}},
	}
	for _, testCase := range cases {
		testCase.input.Urgency = api.UrgencyNormal

		problem := lead.Post(t, "/listeners", testCase.input).RequireProblem(t, http.StatusBadRequest)

		require.Equal(t, testCase.expectedField, problem.Field)
	}
}

func TestSharingRequiresShareCompany(t *testing.T) {
	f := startFixture(t)

	response := f.CreateOperator(t).Post(t, "/listeners", api.ListenerInput{Name: "A", Urgency: api.UrgencyNormal, Scope: new(api.SharingScopeCompany)})

	response.RequireProblem(t, http.StatusForbidden)
}

func TestSharedListenerAlertsOnlyRecipientsWhoSwitchItOn(t *testing.T) {
	f := startFixture(t)
	subscriber, nonSubscriber := f.addPhone(t, f.CreateOperator(t)), f.addPhone(t, f.CreateOperator(t))
	shared := f.CreateLead(t).CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeCompany)})
	changeSubscription(t, subscriber, shared.ID, api.ListenerSubscriptionChange{Active: new(true)})

	f.openIncident(t)

	require.Len(t, f.listPushes(t, subscriber), 1)
	require.Empty(t, f.listPushes(t, nonSubscriber))
}

func TestOnlyTheOwnerSeesWhoHasAListenerOn(t *testing.T) {
	f := startFixture(t)
	owner, subscriber := f.CreateLead(t), f.CreateOperator(t)
	shared := owner.CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeCompany)})

	changeSubscription(t, subscriber, shared.ID, api.ListenerSubscriptionChange{Active: new(true)})

	require.Equal(t, []string{subscriber.DisplayName}, listListeners(t, owner)[0].SubscriberNames)
	require.Empty(t, listListeners(t, subscriber)[0].SubscriberNames)
}

func TestUrgencyOverrideAppliesToItsUserOnly(t *testing.T) {
	f := startFixture(t)
	owner, subscriber := f.addPhone(t, f.CreateLead(t)), f.addPhone(t, f.CreateOperator(t))
	shared := owner.CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeCompany)})
	changeSubscription(t, subscriber, shared.ID, api.ListenerSubscriptionChange{Active: new(true), Urgency: new(api.UrgencyCritical)})

	f.openIncident(t)

	require.EqualValues(t, "critical", f.listPushes(t, subscriber)[0].Urgency)
	require.EqualValues(t, "siren", f.listPushes(t, subscriber)[0].Tone)
	require.EqualValues(t, "normal", f.listPushes(t, owner)[0].Urgency)
}

func TestRecipientCannotEditOrDeleteASharedListener(t *testing.T) {
	f := startFixture(t)
	path := "/listeners/" + f.CreateLead(t).CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeCompany)}).ID.String()
	recipient := f.CreateLead(t)

	recipient.Put(t, path, api.ListenerInput{Name: "A", Urgency: api.UrgencyLow}).RequireProblem(t, http.StatusForbidden)
	recipient.Delete(t, path).RequireProblem(t, http.StatusNotFound)
}

func TestPrivateListenerCannotBeSwitchedOnByAColleague(t *testing.T) {
	f := startFixture(t)
	private := f.CreateOperator(t).CreateListener(t, api.ListenerInput{})

	response := f.CreateAdmin(t).Patch(t, "/listeners/"+private.ID.String()+"/subscription", api.ListenerSubscriptionChange{Active: new(true)})

	response.RequireProblem(t, http.StatusNotFound)
}

func TestTeamListenerStopsAlertingAMemberWhoLeavesTheTeam(t *testing.T) {
	f := startFixture(t)
	owner, member := f.CreateLead(t), f.addPhone(t, f.CreateOperator(t))
	teamID := owner.Company.CreateTeam(t, "Platform", owner, member)
	shared := owner.CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeTeam), TeamID: &teamID})
	changeSubscription(t, member, shared.ID, api.ListenerSubscriptionChange{Active: new(true)})
	f.openIncident(t)

	require.NoError(t, f.DB.Exec("DELETE FROM team_members WHERE user_id = ?", member.ID).Error)
	f.openIncident(t)

	require.Len(t, f.listPushes(t, member), 1)
}

func TestDeletedListenerStopsAlerting(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	f.openIncident(t)

	user.Delete(t, "/listeners/"+created.ID.String()).RequireSuccess(t)
	f.openIncident(t)

	require.Len(t, f.listPushes(t, user), 1)
}

func TestPauseMustEndWithinThirtyDays(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})

	for _, offset := range []time.Duration{-time.Minute, 31 * 24 * time.Hour} {
		response := user.Patch(t, "/listeners/"+created.ID.String()+"/subscription", api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(offset))})

		require.Equal(t, "pausedUntil", response.RequireProblem(t, http.StatusBadRequest).Field)
	}
}

func TestDeletingASharedListenerUpdatesItsSubscribers(t *testing.T) {
	f := startFixture(t)
	owner, subscriber := f.CreateLead(t), f.CreateOperator(t)
	shared := owner.CreateListener(t, api.ListenerInput{Scope: new(api.SharingScopeCompany)})
	changeSubscription(t, subscriber, shared.ID, api.ListenerSubscriptionChange{Active: new(true)})
	socket := subscriber.OpenSocket(t)

	owner.Delete(t, "/listeners/"+shared.ID.String()).RequireSuccess(t)

	require.Equal(t, "listener.update", socket.TakeFrame(t, "listener.update").Type)
}
