package handover_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func getTimeline(t *testing.T, user *testserver.User, incidentID uuid.UUID, query string) api.Timeline {
	t.Helper()
	return testserver.Decode[api.Timeline](t, user.Get(t, fmt.Sprintf("/incidents/%s/timeline?%s", incidentID, query)))
}

// writeInWarRoom opens the war room as the operator and sends body.
func (f *fixture) writeInWarRoom(t *testing.T, incidentID uuid.UUID, body string) (messageID uuid.UUID) {
	t.Helper()
	room := testserver.Decode[api.Conversation](t, f.operator.Post(t, fmt.Sprintf("/incidents/%s/war-room", incidentID), nil))
	command := api.MessageSendCommand{ID: uuid.New(), ConversationID: room.ID, Kind: api.MessageKindText, Body: body}
	_, err := f.App.Services().Chat.SendMessage(t.Context(), f.operator.Principal, command)
	require.NoError(t, err)
	return command.ID
}

func TestTimelineOrdersEveryKindOfEntry(t *testing.T) {
	f := startFixture(t)
	f.operator.RegisterPushDevice(t)
	f.operator.CreateListener(t, api.ListenerInput{})
	subject := f.source.OpenIncident(t, change.Problem{Severity: 4})
	f.Clock.Advance(time.Minute)
	f.writeInWarRoom(t, subject.ID, "Failing over")
	testserver.WaitUntil(t, "the alert is sent", func() bool {
		return getTimeline(t, f.operator, subject.ID, "").Entries[1].Summary == "Alerted "+f.operator.DisplayName
	})
	f.Clock.Advance(time.Minute)
	f.operator.Acknowledge(t, "On it", subject.ID)
	f.Clock.Advance(time.Minute)
	f.source.ResolveIncident(t, subject)

	var lines []string
	for _, entry := range getTimeline(t, f.operator, subject.ID, "").Entries {
		lines = append(lines, entry.Summary+"|"+entry.Message)
	}

	name := f.operator.DisplayName
	require.Equal(t, []string{
		"Started as High|", "Alerted " + name + "|",
		name + " wrote in the war room|Failing over", name + " acknowledged|On it", "Resolved|",
	}, lines)
}

func TestTimelineMarkdownUsesRequestedTimeZone(t *testing.T) {
	f := startFixture(t)
	startedAt := time.Date(2025, 7, 1, 22, 30, 0, 0, time.UTC)
	subject := f.source.OpenIncident(t, change.Problem{Name: "Disk <pg_wal> is full", Severity: 5, StartedAt: startedAt})

	markdown := getTimeline(t, f.operator, subject.ID, "timeZone=Europe/Berlin").Markdown

	require.Equal(t, `# Disk \<pg\_wal\> is full

- **Severity:** Disaster
- **Host:** db-01
- **Source:** `+f.source.Name+`
- **Started:** 2025-07-02 00:30:00
- **Acknowledged:** No
- **Resolved:** No

## Timeline

Times are in Europe/Berlin.

- **2025-07-02 00:30:00** Started as Disaster
`, markdown)
}

func TestTimelineHasWarRoomMessagesForMembersOnly(t *testing.T) {
	f := startFixture(t)
	subject := f.source.OpenIncident(t, change.Problem{})
	f.writeInWarRoom(t, subject.ID, "Failing over")

	nonMemberTimeline := getTimeline(t, f.CreateAdmin(t), subject.ID, "")

	require.Contains(t, getTimeline(t, f.operator, subject.ID, "").Markdown, "  > Failing over")
	require.Equal(t, api.TimelineWarRoomAccessNotMember, nonMemberTimeline.WarRoomAccess)
	require.Len(t, nonMemberTimeline.Entries, 1)
	require.NotContains(t, nonMemberTimeline.Markdown, "Failing over")
}

func TestMemberCanLeaveWarRoomOutOfTimeline(t *testing.T) {
	f := startFixture(t)
	subject := f.source.OpenIncident(t, change.Problem{})
	f.writeInWarRoom(t, subject.ID, "Failing over")

	require.NotContains(t, getTimeline(t, f.operator, subject.ID, "includeWarRoom=false").Markdown, "Failing over")
}

func TestTimelineOmitsDeletedMessage(t *testing.T) {
	f := startFixture(t)
	subject := f.source.OpenIncident(t, change.Problem{})
	messageID := f.writeInWarRoom(t, subject.ID, "Wrong room")

	f.operator.Delete(t, "/messages/"+messageID.String()).RequireSuccess(t)

	require.NotContains(t, getTimeline(t, f.operator, subject.ID, "").Markdown, "wrote in the war room")
}

func TestTimelineRejectsUnknownTimeZone(t *testing.T) {
	f := startFixture(t)
	subject := f.source.OpenIncident(t, change.Problem{})

	problem := f.operator.Get(t, fmt.Sprintf("/incidents/%s/timeline?timeZone=Mars", subject.ID)).RequireProblem(t, http.StatusBadRequest)

	require.Equal(t, "timeZone", problem.Field)
}

func TestTimelineRequiresViewOnSource(t *testing.T) {
	f := startFixture(t)
	subject := f.source.OpenIncident(t, change.Problem{})

	f.CreateMember(t).Get(t, fmt.Sprintf("/incidents/%s/timeline", subject.ID)).RequireProblem(t, http.StatusNotFound)
}
