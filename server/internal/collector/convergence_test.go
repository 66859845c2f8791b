package collector_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/change"
	"nocturn/server/internal/zabbix"
)

// model applies random changes to a simulator, and tracks the state that polling must arrive at.
type model struct {
	simulator *zabbixsim.Simulator
	random    *rand.Rand
	eventIDs  []string
	open      change.KnownProblems
}

func (m *model) applyRandomChange() {
	if len(m.eventIDs) == 0 || m.random.IntN(4) == 0 {
		eventID := m.simulator.Raise(diskFull)
		m.eventIDs, m.open[eventID] = append(m.eventIDs, eventID), change.KnownProblem{}
		return
	}
	eventID := m.eventIDs[max(len(m.eventIDs)-1-m.random.IntN(4), 0)]
	problem, isOpen := m.open[eventID]
	if !isOpen {
		return
	}
	switch m.random.IntN(3) {
	case 0:
		m.simulator.Resolve(eventID)
		delete(m.open, eventID)
		return
	case 1:
		problem.IsSuppressed = !problem.IsSuppressed
		m.simulator.SetSuppressed(eventID, problem.IsSuppressed)
	default:
		problem.EntryCount++
		m.simulator.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{eventID}, Message: "Note"})
	}
	m.open[eventID] = problem
}

func TestPollsConvergeWhileZabbixChangesBetweenTheirCalls(t *testing.T) {
	for seed := range uint64(20) {
		h := startHarness(t)
		m := &model{simulator: h.Simulator, random: rand.New(rand.NewPCG(seed, seed)), open: change.KnownProblems{}}
		isReported := map[string]bool{}
		pollAndRecord := func() {
			for _, problem := range h.poll(t).Problems {
				isReported[problem.ExternalID] = true
			}
		}

		h.beforeCall = func(zabbix.Request) error {
			for range m.random.IntN(4) {
				m.applyRandomChange()
			}
			return nil
		}
		for range 8 {
			pollAndRecord()
		}
		h.beforeCall = nil
		pollAndRecord()

		require.Equal(t, m.open, h.state.KnownProblems, "seed %d", seed)
		require.Len(t, isReported, len(m.eventIDs), "seed %d", seed)
	}
}
