package alerts_test

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/app"
	"nocturn/server/internal/notification"
	"nocturn/server/internal/push"
	"nocturn/server/test/testserver"
)

// slotRecorder records the slot of the first device of each push.
type slotRecorder struct {
	push.Gateway
	mutex sync.Mutex
	slots []int
}

func (r *slotRecorder) Send(ctx context.Context, recipient push.Recipient, payload push.Payload) (push.Result, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.slots = append(r.slots, recipient.Devices[0].Slot)
	return r.Gateway.Send(ctx, recipient, payload)
}

func (r *slotRecorder) listSlots() []int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.slots)
}

func startSlotFixture(t *testing.T) (*fixture, *slotRecorder) {
	t.Helper()
	recorder := &slotRecorder{}
	f := startFixture(t, testserver.Options{ConfigureGateways: func(gateways *app.Gateways) {
		recorder.Gateway = gateways.Push
		gateways.Push = recorder
	}})
	f.createListeningUser(t, api.ListenerInput{NotifyOnResolve: new(true)})
	return f, recorder
}

func TestNotificationBeyondTheAndroidLimitReplacesTheOldest(t *testing.T) {
	f, recorder := startSlotFixture(t)
	var expectedSlots []int
	for index := range notification.AndroidSlotCount {
		f.openIncident(t)
		expectedSlots = append(expectedSlots, index+1)
	}

	f.openIncident(t)
	f.openIncident(t)

	require.Equal(t, append(expectedSlots, 1, 2), recorder.listSlots())
}

func TestResolutionReusesTheAndroidSlotOfItsIncident(t *testing.T) {
	f, recorder := startSlotFixture(t)
	problem := f.buildProblem(severityHigh)
	f.applyProblem(t, problem)
	f.openIncident(t)

	f.resolveProblem(t, problem)
	f.waitUntilIdle(t)
	f.openIncident(t)

	require.Equal(t, []int{1, 2, 1, 3}, recorder.listSlots())
}
