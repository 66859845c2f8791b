package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/test/testserver"
)

// incidentFixture is an open incident on two hosts, the second of which has a follower.
type incidentFixture struct {
	server           *testserver.Server
	source           *testserver.IncidentSource
	incident         incident.Incident
	opener, follower chatUser
}

func startIncident(t *testing.T) incidentFixture {
	server := testserver.Start(t)
	fixture := incidentFixture{
		server:   server,
		source:   server.CreateIncidentSource(t),
		opener:   connectUser(t, server.CreateOperator(t)),
		follower: connectUser(t, server.CreateOperator(t)),
	}
	hosts := []change.Host{{ID: "1", Name: "db-01"}, {ID: "2", Name: "db-02"}}
	fixture.incident = fixture.source.OpenIncident(t, change.Problem{Name: "Disk full", Severity: 5, Hosts: hosts})
	fixture.followHost(t, fixture.follower.ID, "2")
	return fixture
}

func (f incidentFixture) followHost(t *testing.T, userID uuid.UUID, hostID string) {
	t.Helper()
	require.NoError(t, f.server.DB.Exec(
		"INSERT INTO host_follows (server_id, host_id, user_id, created_at) VALUES (?, ?, ?, ?)",
		f.source.ID, hostID, userID, f.server.Clock.Now()).Error)
}

func TestWarRoomHoldsOpenerAndFollowersWhoMayView(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	fixture.followHost(t, fixture.server.CreateMember(t).ID, "1")
	fixture.followHost(t, fixture.server.CreateOperator(t).ID, "3")

	room := fixture.opener.openWarRoom(t, fixture.incident.ID)

	require.ElementsMatch(t, []uuid.UUID{fixture.opener.ID, fixture.follower.ID}, room.MemberIds)
	require.Equal(t, "db-01 · Disk full", room.Title)
}

func TestOpeningWarRoomUpdatesTheIncident(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	fixture.follower.socket.TakeFrame(t, "incident.update")

	room := fixture.opener.openWarRoom(t, fixture.incident.ID)

	fixture.follower.socket.TakeFrame(t, "incident.update")
	require.Equal(t, &room.ID, fixture.follower.GetIncident(t, fixture.incident.ID).WarRoomID)
}

func TestConcurrentOpenersShareOneWarRoom(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	replicas := []*testserver.Server{fixture.server, fixture.server.StartReplica(t)}
	const openerCount = 8
	openers := make([]*testserver.User, openerCount)
	for index := range openers {
		openers[index] = fixture.server.CreateOperator(t)
	}

	var openings errgroup.Group
	for index, opener := range openers {
		openings.Go(func() error {
			_, err := replicas[index%2].App.Services().Chat.OpenWarRoom(t.Context(), opener.Principal, fixture.incident.ID)
			return err
		})
	}

	require.NoError(t, openings.Wait())
	rooms := fixture.follower.listConversations(t, "").Items
	require.Len(t, rooms, 1)
	require.Len(t, rooms[0].Members, openerCount+1)
}

func TestReopeningWarRoomAddsNoEvent(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	first := fixture.opener.openWarRoom(t, fixture.incident.ID)

	second := fixture.follower.openWarRoom(t, fixture.incident.ID)

	require.Equal(t, first.LastMessage.ID, second.LastMessage.ID)
}

func TestWarRoomRejectsUserWithoutView(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	room := fixture.opener.openWarRoom(t, fixture.incident.ID)
	restricted := fixture.server.CreateMember(t)

	restricted.Post(t, "/incidents/"+fixture.incident.ID.String()+"/war-room", nil).RequireProblem(t, http.StatusNotFound)
	fixture.opener.addMembers(t, room.ID, restricted.ID).RequireProblem(t, http.StatusBadRequest)
}

func TestAcknowledgmentAndResolutionAppearInTheThread(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	room := fixture.opener.openWarRoom(t, fixture.incident.ID)

	fixture.follower.Acknowledge(t, "Freeing space", fixture.incident.ID)
	fixture.source.ResolveIncident(t, fixture.incident)

	expected := []string{
		fixture.opener.DisplayName + " opened the war room",
		fixture.follower.DisplayName + " acknowledged the incident: Freeing space",
		"The incident is resolved",
	}
	for _, expectedBody := range expected {
		require.Equal(t, expectedBody, testserver.TakeEvent[api.Message](t, fixture.opener.socket, "message.new").Body)
	}
	require.True(t, fixture.opener.getConversation(t, room.ID).IncidentState.Resolved)
}

func TestWarRoomOutlivesItsIncident(t *testing.T) {
	t.Parallel()
	fixture := startIncident(t)
	room := fixture.opener.openWarRoom(t, fixture.incident.ID)
	fixture.source.ResolveIncident(t, fixture.incident)
	require.NoError(t, fixture.server.DB.Exec("DELETE FROM incidents WHERE id = ?", fixture.incident.ID).Error)

	fixture.follower.sendText(t, room.ID, "Review at 10")

	require.Equal(t, "Review at 10", fixture.opener.getConversation(t, room.ID).LastMessage.Body)
}
