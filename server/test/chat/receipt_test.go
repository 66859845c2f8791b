package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func (u chatUser) getReceiptStates(t *testing.T, messageID uuid.UUID) map[uuid.UUID]api.ReceiptState {
	t.Helper()
	states := map[uuid.UUID]api.ReceiptState{}
	for _, receipt := range testserver.Decode[struct{ Items []api.Receipt }](t, u.Get(t, getMessagePath(messageID)+"/receipts")).Items {
		states[receipt.UserID] = receipt.State
	}
	return states
}

func TestReceiptsArePerMember(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendText(t, group.id, "Hello")

	group.operator.sendReceipt(t, "receipt.delivered", sent.ID)
	group.second.sendReceipt(t, "receipt.read", sent.ID)

	expected := map[uuid.UUID]api.ReceiptState{group.operator.ID: "delivered", group.second.ID: "read"}
	require.Equal(t, expected, group.lead.getReceiptStates(t, sent.ID))
}

func TestReadReceiptCoversEarlierMessagesOnly(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	earlier := group.lead.sendText(t, group.id, "1")
	read := group.lead.sendText(t, group.id, "2")
	later := group.lead.sendText(t, group.id, "3")

	group.operator.sendReceipt(t, "receipt.read", read.ID)

	require.Equal(t, api.ReceiptStateRead, group.lead.getReceiptStates(t, earlier.ID)[group.operator.ID])
	require.Empty(t, group.lead.getReceiptStates(t, later.ID))
}

func TestOutdatedReceiptChangesNothing(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	earlier := group.lead.sendText(t, group.id, "1")
	later := group.lead.sendText(t, group.id, "2")
	group.operator.sendReceipt(t, "receipt.read", later.ID)

	group.operator.sendReceipt(t, "receipt.read", earlier.ID)
	group.operator.sendReceipt(t, "receipt.delivered", later.ID)

	require.Zero(t, group.operator.getConversation(t, group.id).UnreadCount)
	require.Len(t, group.lead.socket.ListFrames(t, "receipt.update"), 1)
}

func TestConfirmationCoversOneCallOut(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	earlier := group.lead.sendMessage(t, buildCallOut(group.id))
	confirmed := group.lead.sendMessage(t, buildCallOut(group.id))

	group.operator.sendReceipt(t, "receipt.ack", confirmed.ID)

	require.Equal(t, api.ReceiptStateAcknowledged, group.lead.getReceiptStates(t, confirmed.ID)[group.operator.ID])
	require.Equal(t, api.ReceiptStateRead, group.lead.getReceiptStates(t, earlier.ID)[group.operator.ID])
}

func TestRepeatedConfirmationCountsOnce(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	callOut := group.lead.sendMessage(t, buildCallOut(group.id))

	group.operator.sendReceipt(t, "receipt.ack", callOut.ID)
	group.operator.sendReceipt(t, "receipt.ack", callOut.ID)

	require.Equal(t, []uuid.UUID{group.operator.ID}, group.second.listChanges(t, callOut.ID, "").UpdatedItems[0].AcknowledgedBy)
}

func TestConfirmationNeedsMentionOrCallOut(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	mention := group.lead.sendMessage(t, buildMention(group.id, group.operator.ID))

	group.second.requireRejection(t, http.StatusBadRequest, "receipt.ack", api.ReceiptCommand{MessageID: mention.ID})
}

func TestLaterMemberIsNoRecipient(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	earlier := group.lead.sendText(t, group.id, "Before")
	newcomer := connectUser(t, group.server.CreateOperator(t))
	group.lead.addMembers(t, group.id, newcomer.ID).RequireSuccess(t)

	newcomer.sendReceipt(t, "receipt.read", group.lead.sendText(t, group.id, "After").ID)

	require.Empty(t, group.lead.getReceiptStates(t, earlier.ID))
}
