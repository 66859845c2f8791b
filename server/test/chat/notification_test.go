package chat_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/push"
	"nocturn/server/test/testserver"
)

// waitForPushes returns the user's pushes once one of them has lastBody.
func (g groupFixture) waitForPushes(t *testing.T, user chatUser, lastBody string) (payloads []push.Payload) {
	t.Helper()
	testserver.WaitUntil(t, "a push has the body "+lastBody, func() bool {
		payloads = g.server.Push.ListPayloads(user.ID)
		return slices.ContainsFunc(payloads, func(payload push.Payload) bool { return payload.Body == lastBody })
	})
	return payloads
}

func TestDirectMessageNotifiesAtNormalUrgency(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.RegisterPushDevice(t)
	direct := group.lead.openDirect(t, group.operator.ID)

	group.lead.sendText(t, direct.ID, "Are you up?")

	payload := group.waitForPushes(t, group.operator, "Are you up?")[0]
	require.Equal(t, push.UrgencyNormal, payload.Urgency)
	require.Equal(t, group.lead.DisplayName, payload.Title)
	require.Equal(t, &direct.ID, payload.ConversationID)
}

func TestGroupNotifiesOnlyOfMentions(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.RegisterPushDevice(t)
	mention := buildMention(group.id, group.operator.ID)

	group.lead.sendText(t, group.id, "Plain")
	group.lead.sendMessage(t, mention)

	require.Len(t, group.waitForPushes(t, group.operator, mention.Body), 1)
}

func TestCallOutReachesMutedMemberAtHighUrgency(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.RegisterPushDevice(t)
	group.operator.muteConversation(t, group.id)

	sent := group.lead.sendMessage(t, buildCallOut(group.id))

	require.Equal(t, push.UrgencyHigh, group.waitForPushes(t, group.operator, sent.Body)[0].Urgency)
}

func TestMutedDirectConversationDoesNotNotify(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.RegisterPushDevice(t)
	direct := group.lead.openDirect(t, group.operator.ID)
	group.operator.muteConversation(t, direct.ID)

	group.lead.sendText(t, direct.ID, "Muted")
	mention := group.lead.sendMessage(t, buildMention(group.id, group.operator.ID))

	require.Len(t, group.waitForPushes(t, group.operator, mention.Body), 1)
}

func TestCardNotificationNamesNoTarget(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.RegisterPushDevice(t)
	direct := group.lead.openDirect(t, group.operator.ID)

	group.lead.sendMessage(t, buildHostCard(direct.ID, group.server.CreateIncidentSource(t).ID))

	require.Equal(t, group.lead.DisplayName, group.waitForPushes(t, group.operator, "Shared a card")[0].Title)
}
