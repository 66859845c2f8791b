package chat_test

import (
	"bytes"
	"encoding/json"
	"image"
	"image/png"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

// chatUser is a user with an open socket.
type chatUser struct {
	*testserver.User
	socket *testserver.Socket
}

// groupFixture is a group of a lead and two operators.
type groupFixture struct {
	server                 *testserver.Server
	id                     uuid.UUID
	lead, operator, second chatUser
}

func connectUser(t *testing.T, user *testserver.User) chatUser {
	return chatUser{User: user, socket: user.OpenSocket(t)}
}

func startGroup(t *testing.T) groupFixture {
	server := testserver.Start(t)
	group := groupFixture{
		server:   server,
		lead:     connectUser(t, server.CreateLead(t)),
		operator: connectUser(t, server.CreateOperator(t)),
		second:   connectUser(t, server.CreateOperator(t)),
	}
	group.id = group.lead.createGroup(t, group.operator.ID, group.second.ID).ID
	return group
}

func getConversationPath(conversationID uuid.UUID) string {
	return "/conversations/" + conversationID.String()
}

func getMessagePath(messageID uuid.UUID) string {
	return "/messages/" + messageID.String()
}

func (u chatUser) createGroup(t *testing.T, memberIDs ...uuid.UUID) api.Conversation {
	t.Helper()
	input := api.ConversationInput{Type: api.ConversationTypeGroup, Title: "On-call", MemberIds: memberIDs}
	return testserver.Decode[api.Conversation](t, u.Post(t, "/conversations", input))
}

func (u chatUser) openDirect(t *testing.T, otherUserID uuid.UUID) api.Conversation {
	t.Helper()
	input := api.ConversationInput{Type: api.ConversationTypeDirect, MemberIds: []uuid.UUID{otherUserID}}
	return testserver.Decode[api.Conversation](t, u.Post(t, "/conversations", input))
}

func (u chatUser) openWarRoom(t *testing.T, incidentID uuid.UUID) api.Conversation {
	t.Helper()
	return testserver.Decode[api.Conversation](t, u.Post(t, "/incidents/"+incidentID.String()+"/war-room", nil))
}

func (u chatUser) getConversation(t *testing.T, conversationID uuid.UUID) api.Conversation {
	t.Helper()
	return testserver.Decode[api.Conversation](t, u.Get(t, getConversationPath(conversationID)))
}

func (u chatUser) listConversations(t *testing.T, query string) api.ConversationList {
	t.Helper()
	return testserver.Decode[api.ConversationList](t, u.Get(t, "/conversations?"+query))
}

func (u chatUser) addMembers(t *testing.T, conversationID uuid.UUID, memberIDs ...uuid.UUID) *testserver.Response {
	t.Helper()
	return u.Post(t, getConversationPath(conversationID)+"/members", api.AddConversationMembersJSONBody{MemberIds: memberIDs})
}

func (u chatUser) removeMember(t *testing.T, conversationID, userID uuid.UUID) *testserver.Response {
	t.Helper()
	return u.Delete(t, getConversationPath(conversationID)+"/members/"+userID.String())
}

func (u chatUser) muteConversation(t *testing.T, conversationID uuid.UUID) {
	t.Helper()
	u.Patch(t, getConversationPath(conversationID), api.ConversationPatch{Muted: new(true)}).RequireSuccess(t)
}

func (u chatUser) listMessages(t *testing.T, conversationID uuid.UUID, query string) api.MessageList {
	t.Helper()
	return testserver.Decode[api.MessageList](t, u.Get(t, getConversationPath(conversationID)+"/messages?"+query))
}

func (u chatUser) listChanges(t *testing.T, messageID uuid.UUID, query string) api.MessageChanges {
	t.Helper()
	return testserver.Decode[api.MessageChanges](t, u.Get(t, getMessagePath(messageID)+"/changes?"+query))
}

func buildText(conversationID uuid.UUID, body string) api.MessageSendCommand {
	return api.MessageSendCommand{ID: uuid.New(), ConversationID: conversationID, Kind: api.MessageKindText, Body: body}
}

func buildCallOut(conversationID uuid.UUID) api.MessageSendCommand {
	command := buildText(conversationID, "@team failing over")
	command.TeamCall = true
	return command
}

func buildMention(conversationID uuid.UUID, userIDs ...uuid.UUID) api.MessageSendCommand {
	command := buildText(conversationID, "Please check")
	command.Mentions = userIDs
	return command
}

func buildFileMessage(conversationID uuid.UUID, kind api.MessageKind, attachmentID uuid.UUID) api.MessageSendCommand {
	return api.MessageSendCommand{ID: uuid.New(), ConversationID: conversationID, Kind: kind, AttachmentID: &attachmentID}
}

func buildHostCard(conversationID, sourceID uuid.UUID) api.MessageSendCommand {
	return api.MessageSendCommand{
		ID: uuid.New(), ConversationID: conversationID, Kind: api.MessageKindCard, CardLabel: "db-prod-01",
		CardRef: &api.CardRef{Type: api.CardTypeHost, SourceID: sourceID, TargetID: "10084"},
	}
}

func (u chatUser) sendMessage(t *testing.T, command api.MessageSendCommand) (message api.Message) {
	t.Helper()
	reply := u.socket.Request(t, "message.send", command)
	require.Nil(t, reply.Error)
	require.NoError(t, json.Unmarshal(reply.Data, &message))
	return message
}

func (u chatUser) sendText(t *testing.T, conversationID uuid.UUID, body string) api.Message {
	t.Helper()
	return u.sendMessage(t, buildText(conversationID, body))
}

func (u chatUser) sendReceipt(t *testing.T, frameType string, messageID uuid.UUID) {
	t.Helper()
	require.Nil(t, u.socket.Request(t, frameType, api.ReceiptCommand{MessageID: messageID}).Error)
}

func (u chatUser) requireRejection(t *testing.T, expectedStatus int, frameType string, data any) {
	t.Helper()
	reply := u.socket.Request(t, frameType, data)
	require.NotNil(t, reply.Error, "%s was accepted", frameType)
	require.Equal(t, expectedStatus, reply.Error.Status, reply.Error.Detail)
}

func (u chatUser) uploadFile(t *testing.T, conversationID uuid.UUID, fileName string, content any) *testserver.Response {
	t.Helper()
	path := getConversationPath(conversationID) + "/attachments?fileName=" + url.QueryEscape(fileName)
	return u.WithHeader("Content-Type", "application/octet-stream").Post(t, path, content)
}

func (u chatUser) uploadBytes(t *testing.T, conversationID uuid.UUID, fileName string, content []byte) api.Attachment {
	t.Helper()
	return testserver.Decode[api.Attachment](t, u.uploadFile(t, conversationID, fileName, bytes.NewReader(content)))
}

func (u chatUser) sendDocument(t *testing.T, conversationID uuid.UUID, fileName, content string) api.Message {
	t.Helper()
	uploaded := u.uploadBytes(t, conversationID, fileName, []byte(content))
	return u.sendMessage(t, buildFileMessage(conversationID, api.MessageKindDocument, uploaded.ID))
}

func encodePNG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 3))))
	return content.Bytes()
}

func listBodies(messages []api.Message) []string {
	bodies := []string{}
	for _, message := range messages {
		bodies = append(bodies, message.Body)
	}
	return bodies
}
