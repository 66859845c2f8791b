package platform_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestEventReachesASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateOperator(t).WithReplica(server.StartReplica(t)).OpenSocket(t)

	opened := server.CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	require.Contains(t, string(socket.TakeFrame(t, "incident.update").Data), opened.ID.String())
}

func TestEventSkipsAUserWhoMayNotViewItsSource(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	permittedSource, otherSource := server.CreateIncidentSource(t), server.CreateIncidentSource(t)
	socket := server.CreateMember(t, testserver.Grant(account.PermissionView, permittedSource.ID)).OpenSocket(t)

	otherSource.OpenIncident(t, change.Problem{})

	require.Empty(t, socket.ListFrames(t, "incident.update"))
}

func TestEventSkipsAnotherCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateCompany(t).CreateAdmin(t).OpenSocket(t)

	server.CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	require.Empty(t, socket.ListFrames(t, "incident.update"))
}

func TestSocketAcceptsTheTokenAsASubprotocol(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", server.CreateOperator(t).AccessToken}}

	connection, response, err := dialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/socket", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	defer connection.Close()
	require.Equal(t, "bearer", connection.Subprotocol())
}

func TestUnknownFrameTypeGetsAnErrorReply(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateOperator(t).OpenSocket(t)

	reply := socket.Request(t, "unknown", nil)

	require.Equal(t, http.StatusBadRequest, reply.Error.Status)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateOperator(t).OpenSocket(t)

	server.Stop()

	socket.WaitUntilClosed(t)
}
