package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

// requireNoAccess has member write to the conversation, then checks that outsider gets no message, event or file.
func requireNoAccess(t *testing.T, conversationID uuid.UUID, member, outsider chatUser) {
	t.Helper()
	eventTypes := []string{"message.new", "message.update", "receipt.update", "typing", "conversation.update"}
	countEvents := func() (eventCount int) {
		for _, eventType := range eventTypes {
			eventCount += len(outsider.socket.ListFrames(t, eventType))
		}
		return eventCount
	}
	initialEventCount := countEvents()
	path := getConversationPath(conversationID)

	document := member.sendDocument(t, conversationID, "secret.txt", "Secret")
	member.sendReceipt(t, "receipt.read", document.ID)
	member.socket.Request(t, "typing", api.TypingCommand{ConversationID: conversationID})
	member.Patch(t, path, api.ConversationPatch{Title: new("Secret")}).RequireSuccess(t)
	member.Delete(t, getMessagePath(member.sendMessage(t, buildMention(conversationID, outsider.ID)).ID)).RequireSuccess(t)

	require.Equal(t, initialEventCount, countEvents())
	require.Empty(t, outsider.listConversations(t, "").Items)
	for _, response := range []*testserver.Response{
		outsider.Get(t, path),
		outsider.Get(t, path+"/messages"),
		outsider.Get(t, getMessagePath(document.ID)+"/changes"),
		outsider.Get(t, getMessagePath(document.ID)+"/receipts"),
		outsider.Get(t, *document.AttachmentURL),
		outsider.Delete(t, getMessagePath(document.ID)),
		outsider.Patch(t, path, api.ConversationPatch{Title: new("Mine")}),
		outsider.addMembers(t, conversationID, outsider.ID),
		outsider.removeMember(t, conversationID, member.ID),
		outsider.uploadFile(t, conversationID, "notes.txt", strings.NewReader("Notes")),
	} {
		response.RequireProblem(t, http.StatusNotFound)
	}
	outsider.requireRejection(t, http.StatusNotFound, "message.send", buildText(conversationID, "Hello"))
	outsider.requireRejection(t, http.StatusNotFound, "typing", api.TypingCommand{ConversationID: conversationID})
	outsider.requireRejection(t, http.StatusNotFound, "receipt.read", api.ReceiptCommand{MessageID: document.ID})
}

func TestNonMemberHasNoAccess(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	requireNoAccess(t, group.id, group.lead, connectUser(t, group.server.CreateAdmin(t)))
}

func TestRemovedMemberHasNoAccess(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.lead.removeMember(t, group.id, group.operator.ID).RequireSuccess(t)

	requireNoAccess(t, group.id, group.lead, group.operator)
}

func TestAnotherCompanyHasNoAccess(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	requireNoAccess(t, group.id, group.lead, connectUser(t, group.server.CreateCompany(t).CreateAdmin(t)))
}

func TestWarRoomMemberWhoLosesViewHasNoAccess(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	room := fixture.opener.openWarRoom(t, fixture.incident.ID)

	fixture.follower.SetPermissions(t, testserver.Grant(account.PermissionView, uuid.New()))

	requireNoAccess(t, room.ID, fixture.opener, fixture.follower)
}

func TestRemovalFromTheCompanyEndsMembershipAndKeepsMessages(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	group.operator.sendText(t, group.id, "Goodbye")

	group.server.CreateAdmin(t).StepUp(t).Delete(t, "/members/"+group.operator.ID.String()).RequireSuccess(t)

	conversation := group.lead.getConversation(t, group.id)
	require.NotContains(t, conversation.MemberIds, group.operator.ID)
	require.Equal(t, group.operator.DisplayName, conversation.LastMessage.SenderName)
}
