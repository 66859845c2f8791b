package chat_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func TestMessageReachesEveryMember(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.socket.TakeFrame(t, "message.new")

	sent := group.lead.sendText(t, group.id, "  <b>Disk</b> is full'; --  ")

	require.Equal(t, "<b>Disk</b> is full'; --", sent.Body)
	require.Equal(t, sent, testserver.TakeEvent[api.Message](t, group.operator.socket, "message.new"))
}

func TestReplayedMessageIsStoredOnce(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	command := buildText(group.id, "Once")

	first := group.lead.sendMessage(t, command)
	replay := group.lead.sendMessage(t, command)

	require.Equal(t, first.Sequence, replay.Sequence)
	require.Len(t, group.lead.listMessages(t, group.id, "kind=text").Items, 1)
}

func TestMessageIDOfAnotherSenderIsRejected(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	command := buildText(group.id, "Mine")
	group.lead.sendMessage(t, command)

	group.operator.requireRejection(t, http.StatusConflict, "message.send", command)
}

func TestSendRejectsInvalidMessages(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	card := func(cardType, targetID string) map[string]any {
		return map[string]any{"type": cardType, "sourceId": uuid.New(), "targetId": targetID}
	}
	testCases := map[string]map[string]any{
		"blank body":                {"kind": "text", "body": " \n "},
		"body over the limit":       {"kind": "text", "body": strings.Repeat("a", 4001)},
		"body with U+0000":          {"kind": "text", "body": "a\x00b"},
		"missing id":                {"kind": "text", "body": "Hello", "id": nil},
		"unknown kind":              {"kind": "sticker", "body": "Hello"},
		"event":                     {"kind": "event", "body": "The incident is resolved"},
		"photo without a file":      {"kind": "photo"},
		"card without a target":     {"kind": "card"},
		"chart without a range":     {"kind": "card", "cardRef": card("chart", "1")},
		"host with a path as id":    {"kind": "card", "cardRef": card("host", "../me")},
		"voice note over 5 minutes": {"kind": "voice", "attachmentId": uuid.New(), "media": map[string]int{"durationMs": 300_001}},
	}
	for name, fields := range testCases {
		command := map[string]any{"id": uuid.New(), "conversationId": group.id}
		maps.Copy(command, fields)

		reply := group.lead.socket.Request(t, "message.send", command)

		require.NotNil(t, reply.Error, name)
		require.Equal(t, http.StatusBadRequest, reply.Error.Status, name)
	}
}

func TestBodyLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	body := strings.Repeat("障", 4000)

	require.Equal(t, body, group.lead.sendText(t, group.id, body).Body)
}

func TestCallOutNeedsPermission(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.operator.requireRejection(t, http.StatusForbidden, "message.send", buildCallOut(group.id))
}

func TestCardNeedsViewOfItsSource(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	restricted := connectUser(t, group.server.CreateMember(t))
	group.lead.addMembers(t, group.id, restricted.ID).RequireSuccess(t)

	restricted.requireRejection(t, http.StatusForbidden, "message.send", buildHostCard(group.id, group.server.CreateIncidentSource(t).ID))
}

func TestMentionsKeepOnlyOtherMembers(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	sent := group.lead.sendMessage(t, buildMention(group.id, group.lead.ID, group.operator.ID, group.server.CreateOperator(t).ID))

	require.Equal(t, []uuid.UUID{group.operator.ID}, sent.Mentions)
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	for _, body := range []string{"1", "2", "3"} {
		group.lead.sendText(t, group.id, body)
	}

	firstPage := group.operator.listMessages(t, group.id, "limit=2")
	secondPage := group.operator.listMessages(t, group.id, "limit=2&cursor="+firstPage.NextCursor.String())

	require.Equal(t, []string{"3", "2"}, listBodies(firstPage.Items))
	require.Equal(t, []string{"1", group.lead.DisplayName + " created the group"}, listBodies(secondPage.Items))
	require.Nil(t, secondPage.NextCursor)
}

func TestResumeReturnsLaterMessagesInOrder(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	lastSeen := group.lead.sendText(t, group.id, "1")
	for _, body := range []string{"2", "3", "4"} {
		group.lead.sendText(t, group.id, body)
	}

	firstPage := group.operator.listChanges(t, lastSeen.ID, "limit=2")
	secondPage := group.operator.listChanges(t, *firstPage.NextCursor, "limit=2")

	require.Equal(t, []string{"2", "3", "4"}, listBodies(append(firstPage.Items, secondPage.Items...)))
}

func TestResumeReturnsMissedDeletion(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	earlier := group.lead.sendText(t, group.id, "Wrong password")
	lastSeen := group.lead.sendText(t, group.id, "Later")
	group.lead.Delete(t, getMessagePath(earlier.ID)).RequireSuccess(t)

	updatedItems := group.operator.listChanges(t, lastSeen.ID, "").UpdatedItems

	require.Len(t, updatedItems, 1)
	require.Equal(t, earlier.ID, updatedItems[0].ID)
	require.True(t, updatedItems[0].Deleted)
}

func TestDeletionErasesTheContentForEveryone(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendText(t, group.id, "Wrong password")

	group.lead.Delete(t, getMessagePath(sent.ID)).RequireSuccess(t)

	require.True(t, testserver.TakeEvent[api.Message](t, group.operator.socket, "message.update").Deleted)
	require.Empty(t, group.operator.listMessages(t, group.id, "").Items[0].Body)
}

func TestDeletionRejectsAnotherMembersMessage(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.operator.sendText(t, group.id, "Mine")

	group.lead.Delete(t, getMessagePath(sent.ID)).RequireProblem(t, http.StatusForbidden)
}

func TestTypingReachesOnlyTheOtherMembers(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.lead.socket.Request(t, "typing", api.TypingCommand{ConversationID: group.id})

	require.Equal(t, group.lead.ID, testserver.TakeEvent[api.TypingEvent](t, group.operator.socket, "typing").UserID)
	require.Empty(t, group.lead.socket.ListFrames(t, "typing"))
}
