package chat_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

const (
	senderCount           = 20
	messagesPerSender     = 8
	disconnectProbability = 0.3
)

// simulatedClient follows the app's protocol: it applies socket events that continue its thread,
// resumes over HTTP after a reconnect, and repeats a send whose reply it did not get.
type simulatedClient struct {
	chatUser
	replicas []*testserver.Server
	random   *rand.Rand
	thread   []api.Message
}

func (c *simulatedClient) applyMessages(messages ...api.Message) {
	for _, message := range messages {
		if message.Sequence == int64(len(c.thread)+1) {
			c.thread = append(c.thread, message)
		}
	}
}

// reconnect drops the socket, without regard for replies that are still due, and picks a random replica.
func (c *simulatedClient) reconnect(t *testing.T) {
	c.socket.Close()
	c.Client = c.WithReplica(c.replicas[c.random.IntN(len(c.replicas))])
	c.socket = c.OpenSocket(t)
	c.resumeThread(t)
}

func (c *simulatedClient) resumeThread(t *testing.T) {
	for hasMore := true; hasMore; {
		changes := c.listChanges(t, c.thread[len(c.thread)-1].ID, "limit=25")
		c.applyMessages(changes.Items...)
		hasMore = changes.NextCursor != nil
	}
}

func (c *simulatedClient) sendAll(t *testing.T, conversationID uuid.UUID) {
	for index := range messagesPerSender {
		command := buildText(conversationID, fmt.Sprint(index))
		for c.random.Float64() < disconnectProbability {
			c.socket.Send(t, "message.send", command)
			c.reconnect(t)
		}
		c.sendMessage(t, command)
		for _, frame := range c.socket.ListFrames(t, "message.new") {
			var message api.Message
			require.NoError(t, json.Unmarshal(frame.Data, &message))
			c.applyMessages(message)
		}
	}
}

func (c *simulatedClient) listMessageIDs() []uuid.UUID {
	messageIDs := make([]uuid.UUID, len(c.thread))
	for index, message := range c.thread {
		messageIDs[index] = message.ID
	}
	return messageIDs
}

func TestConcurrentSendersOnTwoReplicasAgreeOnOneThread(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replicas := []*testserver.Server{server, server.StartReplica(t)}
	clients := make([]*simulatedClient, senderCount)
	memberIDs := make([]uuid.UUID, senderCount)
	for index := range clients {
		user := server.CreateOperator(t)
		user.Client = user.WithReplica(replicas[index%len(replicas)])
		clients[index] = &simulatedClient{chatUser: connectUser(t, user), replicas: replicas, random: rand.New(rand.NewPCG(1, uint64(index)))}
		memberIDs[index] = user.ID
	}
	group := clients[0].createGroup(t, memberIDs...)

	var senders sync.WaitGroup
	for _, client := range clients {
		client.applyMessages(*group.LastMessage)
		senders.Go(func() { client.sendAll(t, group.ID) })
	}
	senders.Wait()

	for _, client := range clients {
		client.resumeThread(t)
		require.Equal(t, clients[0].listMessageIDs(), client.listMessageIDs())
	}
	bodiesBySender := map[uuid.UUID]string{}
	for _, message := range clients[0].thread[1:] {
		bodiesBySender[*message.SenderID] += message.Body
	}
	for _, memberID := range memberIDs {
		require.Equal(t, "01234567", bodiesBySender[memberID])
	}
}

func TestMessageReachesSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	direct := group.lead.openDirect(t, group.operator.ID)
	remoteSocket := group.operator.WithReplica(group.server.StartReplica(t)).OpenSocket(t)

	sent := group.lead.sendText(t, direct.ID, "Hello")

	require.Equal(t, sent.ID, testserver.TakeEvent[api.Message](t, remoteSocket, "message.new").ID)
}
