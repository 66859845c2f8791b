package collector_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/change"
	"nocturn/server/internal/collector"
	"nocturn/server/internal/zabbix"
)

var (
	diskFull    = zabbixsim.Trigger{Host: "db-01", Name: "Disk full", Severity: 4}
	slowQueries = zabbixsim.Trigger{Host: "db-01", Name: "Slow queries", Severity: 2}
)

// harness polls a simulator, and keeps the state that the server would store.
type harness struct {
	*zabbixsim.Simulator
	caller zabbix.Caller
	state  collector.State
	// beforeCall can change the simulator between the calls of one poll, or fail a call.
	beforeCall func(zabbix.Request) error
}

// startHarness returns a harness that has polled an empty Zabbix once.
func startHarness(t *testing.T) *harness {
	t.Helper()
	h := &harness{Simulator: zabbixsim.New(zabbixsim.Options{}), state: collector.State{KnownProblems: change.KnownProblems{}}}
	listener := httptest.NewServer(h.Simulator)
	t.Cleanup(listener.Close)
	h.caller = zabbix.NewHTTPCaller(listener.Client(), listener.URL+"/api_jsonrpc.php", zabbixsim.Token)
	h.poll(t)
	return h
}

func (h *harness) Call(ctx context.Context, request zabbix.Request) (json.RawMessage, error) {
	if h.beforeCall != nil {
		if err := h.beforeCall(request); err != nil {
			return nil, err
		}
	}
	return h.caller.Call(ctx, request)
}

func (h *harness) poll(t *testing.T) change.Batch {
	t.Helper()
	result, err := collector.Poll(t.Context(), h, h.state)
	require.NoError(t, err)
	h.state.Cursors = &result.Cursors
	for _, problem := range result.Batch.Problems {
		h.state.KnownProblems[problem.ExternalID] = change.KnownProblem{
			EntryCount: len(problem.History.Entries), IsSuppressed: problem.IsSuppressed, HiddenReason: problem.HiddenReason,
		}
	}
	for _, resolution := range result.Batch.Resolutions {
		delete(h.state.KnownProblems, resolution.ExternalID)
	}
	for _, eventID := range result.Batch.RemovedIDs {
		delete(h.state.KnownProblems, eventID)
	}
	return result.Batch
}

func TestUnchangedProblemsGiveAnEmptyBatch(t *testing.T) {
	h := startHarness(t)
	h.Raise(diskFull)
	h.poll(t)

	require.True(t, h.poll(t).IsEmpty())
}

func TestPollReadsEveryPage(t *testing.T) {
	h := startHarness(t)
	for index := range 2001 {
		h.Raise(zabbixsim.Trigger{Host: "db-01", Name: fmt.Sprintf("Fault %d", index%1001)})
	}

	require.Len(t, h.poll(t).Problems, 2001)
}

func TestFirstPollLeavesOutResolvedProblems(t *testing.T) {
	h := startHarness(t)
	h.Resolve(h.Raise(diskFull))
	h.state.Cursors = nil

	require.True(t, h.poll(t).IsEmpty())
	require.True(t, h.poll(t).IsEmpty())
}

func TestResolutionHasTheTimeOfTheRecovery(t *testing.T) {
	h := startHarness(t)
	startedAt := time.Date(2026, 3, 1, 2, 0, 0, 0, time.UTC)
	eventID := h.RaiseAt(diskFull, startedAt)
	h.ResolveAt(eventID, startedAt.Add(time.Minute))

	require.Equal(t, []change.Resolution{{ExternalID: eventID, ResolvedAt: startedAt.Add(time.Minute)}}, h.poll(t).Resolutions)
}

func TestEventCommittedBelowTheCursorIsFound(t *testing.T) {
	h := startHarness(t)
	lateEventID := h.Raise(diskFull)
	h.Resolve(lateEventID)
	// The last poll saw id 50 while the lower id was still uncommitted.
	h.state.Cursors = &collector.Cursors{Previous: 0, Current: 50}

	require.Equal(t, lateEventID, h.poll(t).Resolutions[0].ExternalID)
}

func TestOldEventsOfNewlyPermittedHostsAreLeftOut(t *testing.T) {
	h := startHarness(t)
	h.Resolve(h.RaiseAt(diskFull, time.Now().AddDate(0, -1, 0)))
	h.state.MinEventClock = time.Now().AddDate(0, 0, -1).Unix()

	require.True(t, h.poll(t).IsEmpty())
}

func TestAnotherEventWithTheIDOfAResolvedProblemIsLeftOut(t *testing.T) {
	h := startHarness(t)
	eventID := h.Raise(diskFull)
	h.Resolve(eventID)
	h.state.Cursors = nil
	h.state.ResolvedProblems = change.ResolvedProblems{eventID: {EntryCount: 1, Clock: 1}}

	require.True(t, h.poll(t).IsEmpty())
}

func TestSymptomIsHiddenWhileItsCauseIsOpen(t *testing.T) {
	h := startHarness(t)
	causeID, symptomID := h.Raise(diskFull), h.Raise(slowQueries)
	h.SetCause(symptomID, causeID)
	h.poll(t)
	require.Equal(t, change.HiddenSymptom, h.state.KnownProblems[symptomID].HiddenReason)

	h.Resolve(causeID)
	h.poll(t)

	require.Equal(t, change.KnownProblems{symptomID: {}}, h.state.KnownProblems)
}

func TestLostPermissionRemovesAProblemUntilItReturns(t *testing.T) {
	h := startHarness(t)
	eventID := h.Raise(diskFull)
	h.poll(t)

	h.SetFault(zabbixsim.FaultNoPermissions)
	require.Equal(t, change.Batch{RemovedIDs: []string{eventID}}, h.poll(t))

	h.SetFault(zabbixsim.FaultNone)
	require.Equal(t, eventID, h.poll(t).Problems[0].ExternalID)
}

func TestFailureOfAnyCallYieldsNoBatch(t *testing.T) {
	h := startHarness(t)
	eventID := h.Raise(diskFull)
	h.poll(t)
	h.Resolve(eventID)
	h.Raise(slowQueries)

	callCount, failingNumber := 0, 0
	h.beforeCall = func(zabbix.Request) error {
		if callCount++; callCount == failingNumber {
			return &zabbix.Error{Kind: zabbix.KindUnreachable}
		}
		return nil
	}
	_, err := collector.Poll(t.Context(), h, h.state)
	require.NoError(t, err)

	for failingNumber = callCount; failingNumber > 0; failingNumber-- {
		callCount = 0
		result, err := collector.Poll(t.Context(), h, h.state)

		require.Error(t, err, "call %d", failingNumber)
		require.Zero(t, result, "call %d", failingNumber)
	}
}

func TestOnlyAbsoluteHTTPTriggerURLsBecomeLinks(t *testing.T) {
	h := startHarness(t)
	for _, url := range []string{"javascript:alert(1)", "zabbix.php?action=map.view", "https://wiki.example/{HOST.NAME}"} {
		h.Raise(zabbixsim.Trigger{Host: "db-01", Name: url, URL: url})

		require.Empty(t, h.poll(t).Problems[0].Links, url)
	}
}

func TestNULCharacterIsRemovedFromAMessage(t *testing.T) {
	h := startHarness(t)
	h.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{h.Raise(diskFull)}, Message: "on\x00 it"})

	require.Equal(t, "on it", h.poll(t).Problems[0].History.Entries[0].Message)
}

func TestInventoryIncludesHostsWithoutProblems(t *testing.T) {
	h := startHarness(t)
	h.AddHost(zabbixsim.Host{Name: "web-01", Groups: []string{"Web"}})
	h.state.NeedsInventory = true

	inventory := h.poll(t).Inventory

	require.Equal(t, "web-01", inventory[0].Name)
	require.Equal(t, "Web", inventory[0].Groups[0].Name)
}
