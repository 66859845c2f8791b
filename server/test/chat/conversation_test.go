package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
)

func TestDirectConversationIsOnePerPair(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	first := group.lead.openDirect(t, group.operator.ID)
	second := group.operator.openDirect(t, group.lead.ID)

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, group.operator.DisplayName, first.Title)
	require.Equal(t, group.lead.DisplayName, second.Title)
}

func TestDirectConversationIsListedFromItsFirstMessage(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	direct := group.lead.openDirect(t, group.operator.ID)
	require.Len(t, group.operator.listConversations(t, "").Items, 1)

	group.lead.sendText(t, direct.ID, "Hello")

	require.Equal(t, direct.ID, group.operator.listConversations(t, "").Items[0].ID)
}

func TestDirectConversationRejectsNewMembers(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	direct := group.lead.openDirect(t, group.operator.ID)

	group.lead.addMembers(t, direct.ID, group.second.ID).RequireProblem(t, http.StatusBadRequest)
}

func TestCreateConversationRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	colleagueIDs := []uuid.UUID{group.operator.ID, group.second.ID}
	outsiderIDs := []uuid.UUID{group.server.CreateCompany(t).CreateOperator(t).ID}
	testCases := map[string]struct {
		input         api.ConversationInput
		expectedField string
	}{
		"blank title":            {api.ConversationInput{Type: "group", Title: "  ", MemberIds: colleagueIDs}, "title"},
		"another company's user": {api.ConversationInput{Type: "direct", MemberIds: outsiderIDs}, "memberIds"},
		"only the caller":        {api.ConversationInput{Type: "direct", MemberIds: []uuid.UUID{group.lead.ID}}, "memberIds"},
		"direct with two others": {api.ConversationInput{Type: "direct", MemberIds: colleagueIDs}, "memberIds"},
		"war room":               {api.ConversationInput{Type: "warroom", Title: "DB", MemberIds: colleagueIDs}, "type"},
	}
	for name, testCase := range testCases {
		problem := group.lead.Post(t, "/conversations", testCase.input).RequireProblem(t, http.StatusBadRequest)
		require.Equal(t, testCase.expectedField, problem.Field, name)
	}
}

func TestRenameIsRecordedInTheThread(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.operator.Patch(t, getConversationPath(group.id), api.ConversationPatch{Title: new(" Night   shift ")}).RequireSuccess(t)

	conversation := group.lead.getConversation(t, group.id)
	require.Equal(t, "Night shift", conversation.Title)
	require.Equal(t, group.operator.DisplayName+" changed the name to “Night shift”", conversation.LastMessage.Body)
}

func TestAddedMemberSeesHistoryWithoutUnreadCount(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.lead.sendText(t, group.id, "Earlier")
	newcomer := connectUser(t, group.server.CreateOperator(t))

	group.lead.addMembers(t, group.id, newcomer.ID).RequireSuccess(t)

	require.Contains(t, listBodies(newcomer.listMessages(t, group.id, "").Items), "Earlier")
	require.Zero(t, newcomer.getConversation(t, group.id).UnreadCount)
}

func TestLeavingIsRecordedInTheThread(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.operator.removeMember(t, group.id, group.operator.ID).RequireSuccess(t)

	conversation := group.lead.getConversation(t, group.id)
	require.ElementsMatch(t, []uuid.UUID{group.lead.ID, group.second.ID}, conversation.MemberIds)
	require.Equal(t, group.operator.DisplayName+" left", conversation.LastMessage.Body)
}

func TestCountsCoverUnreadMessagesOfOthers(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	readMessage := group.lead.sendMessage(t, buildCallOut(group.id))
	group.operator.sendReceipt(t, "receipt.read", readMessage.ID)
	group.lead.sendText(t, group.id, "Plain")
	group.lead.sendMessage(t, buildMention(group.id, group.operator.ID))
	group.lead.sendMessage(t, buildMention(group.id, group.second.ID))
	group.lead.sendMessage(t, buildCallOut(group.id))
	group.operator.sendText(t, group.id, "Own")
	deleted := group.lead.sendMessage(t, buildMention(group.id, group.operator.ID))
	group.lead.Delete(t, getMessagePath(deleted.ID)).RequireSuccess(t)

	list := group.operator.listConversations(t, "")

	require.Equal(t, 4, list.UnreadCount)
	require.Equal(t, 4, list.Items[0].UnreadCount)
	require.Equal(t, 2, list.Items[0].MentionCount)
}

func TestMutedConversationAddsOnlyMentionsToTheTotal(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.muteConversation(t, group.id)
	group.lead.sendText(t, group.id, "Plain")
	group.lead.sendMessage(t, buildMention(group.id, group.operator.ID))

	require.Equal(t, 1, group.operator.listConversations(t, "").UnreadCount)
	require.Equal(t, 2, group.second.listConversations(t, "").UnreadCount)
}

func TestConversationsArePagedByLastActivity(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	inactive := group.lead.createGroup(t, group.operator.ID)
	group.lead.sendText(t, group.id, "Newest")

	firstPage := group.operator.listConversations(t, "limit=1")
	secondPage := group.operator.listConversations(t, "limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, group.id, firstPage.Items[0].ID)
	require.Equal(t, inactive.ID, secondPage.Items[0].ID)
	require.Nil(t, secondPage.NextCursor)
}

func TestCardLabelIsHiddenFromUserWithoutView(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.second.SetPermissions(t)

	group.lead.sendMessage(t, buildHostCard(group.id, group.server.CreateIncidentSource(t).ID))

	require.Equal(t, new("db-prod-01"), group.operator.getConversation(t, group.id).LastCardLabel)
	require.NotContains(t, string(group.second.Get(t, "/conversations").Body), "db-prod-01")
}
