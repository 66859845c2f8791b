//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

const (
	minIterationCount = 6
	iterationInterval = 400 * time.Millisecond
	workloadTimeout   = 6 * time.Minute
)

// An incident's name starts with what the workload does to it.
const (
	prefixUnanswered   = "unanswered"
	prefixAcknowledged = "acknowledged"
	prefixResolved     = "resolved"
)

// workload raises problems on three sources, acknowledges some and chats, and records what was accepted.
type workload struct {
	site       *deployment
	workers    errgroup.Group
	isStopping atomic.Bool

	mutex        sync.Mutex
	statusByName map[string]api.IncidentStatus
	messageIDs   []uuid.UUID
}

func startWorkload(t *testing.T, site *deployment) *workload {
	w := &workload{site: site, statusByName: map[string]api.IncidentStatus{}}
	ctx, cancel := context.WithTimeout(t.Context(), workloadTimeout)
	t.Cleanup(cancel)
	for _, step := range []func(context.Context, int) error{w.postAlerts, w.raiseProblems, w.acknowledgeIncidents, w.sendDocument} {
		w.workers.Go(func() error {
			for index := 0; ctx.Err() == nil && (index < minIterationCount || !w.isStopping.Load()); index++ {
				if err := step(ctx, index); err != nil {
					return err
				}
				time.Sleep(iterationInterval)
			}
			return ctx.Err()
		})
	}
	return w
}

// finish stops the load, then acknowledges the incidents that arrived after the last iteration.
func (w *workload) finish(t *testing.T) {
	w.isStopping.Store(true)
	require.NoError(t, w.workers.Wait())
	waitUntilSettled(t, func() bool { return len(listIncidents(t, w.site.admin)) >= len(w.statusByName) })
	require.NoError(t, w.acknowledgeIncidents(t.Context(), 0))
}

// nameIncidents returns one new name per prefix, and records the status that each must end with.
func (w *workload) nameIncidents(sourceName string, index int) (unanswered, acknowledged, resolved string) {
	suffix := fmt.Sprintf("-%s-%04d", sourceName, index)
	unanswered, acknowledged, resolved = prefixUnanswered+suffix, prefixAcknowledged+suffix, prefixResolved+suffix
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.statusByName[unanswered], w.statusByName[acknowledged] = api.IncidentStatusProblem, api.IncidentStatusProblem
	w.statusByName[resolved] = api.IncidentStatusResolved
	return unanswered, acknowledged, resolved
}

func (w *workload) postAlerts(ctx context.Context, index int) error {
	postGroup := func(status string, names ...string) error {
		var alerts []object
		for _, name := range names {
			alerts = append(alerts, object{"status": status, "labels": object{"alertname": name}})
		}
		path := "/webhooks/" + w.site.webhook.ID.String()
		return w.site.sendRequest(ctx, http.MethodPost, path, w.site.webhook.Secret, object{"alerts": alerts}, &object{})
	}
	unanswered, acknowledged, resolved := w.nameIncidents("webhook", index)
	if err := postGroup("firing", unanswered, acknowledged, resolved); err != nil {
		return err
	}
	return postGroup("resolved", resolved)
}

func (w *workload) raiseProblems(_ context.Context, index int) error {
	site, sourceName := w.site.directZabbix, "direct"
	if index%2 == 1 {
		site, sourceName = w.site.connectorZabbix, "connector"
	}
	raiseProblem := func(name string) string { return site.Raise(zabbixsim.Trigger{Host: "db-01", Name: name, Severity: 4}) }
	unanswered, acknowledged, resolved := w.nameIncidents(sourceName, index)
	raiseProblem(unanswered)
	raiseProblem(acknowledged)
	site.Resolve(raiseProblem(resolved))
	return nil
}

func (w *workload) acknowledgeIncidents(ctx context.Context, _ int) error {
	token := w.site.admin.AccessToken
	var page api.IncidentPage
	path := "/incidents?status=problem&acknowledged=false&limit=200&text=" + prefixAcknowledged
	if err := w.site.sendRequest(ctx, http.MethodGet, path, token, nil, &page); err != nil {
		return err
	}
	for _, incident := range page.Items {
		if !strings.HasPrefix(incident.Name, prefixAcknowledged) {
			return fmt.Errorf("the search for %q returned %q", prefixAcknowledged, incident.Name)
		}
		request := object{"ids": []uuid.UUID{incident.ID}, "message": "On it", "clientId": uuid.New()}
		if err := w.site.sendRequest(ctx, http.MethodPost, "/incidents/ack", token, request, &object{}); err != nil {
			return err
		}
	}
	return nil
}

// sendDocument sends a file whose content is the id of its message.
func (w *workload) sendDocument(ctx context.Context, _ int) error {
	messageID := uuid.New()
	var attachment api.Attachment
	path := fmt.Sprintf("/conversations/%s/attachments?fileName=notes.txt", w.site.conversationID)
	if err := w.site.sendRequest(ctx, http.MethodPost, path, w.site.admin.AccessToken, []byte(messageID.String()), &attachment); err != nil {
		return err
	}
	w.messageIDs = append(w.messageIDs, messageID)
	return w.site.sendFrame(ctx, "message.send", api.MessageSendCommand{
		ID: messageID, ConversationID: w.site.conversationID, Kind: api.MessageKindDocument, AttachmentID: &attachment.ID,
	})
}

func listIncidents(t *testing.T, user *testserver.User) []api.Incident {
	return listAllPages[api.Incident](t, user, "/incidents")
}

func listAllPages[Item any](t *testing.T, user *testserver.User, path string) (items []Item) {
	type page struct {
		Items      []Item
		NextCursor *string
	}
	for query := "?limit=200"; ; {
		current := testserver.Decode[page](t, user.Get(t, path+query))
		items = append(items, current.Items...)
		if current.NextCursor == nil {
			return items
		}
		query = "?limit=200&cursor=" + *current.NextCursor
	}
}
