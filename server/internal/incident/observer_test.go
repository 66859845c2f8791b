package incident

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
)

func TestListTransitionKinds(t *testing.T) {
	open := Incident{Status: StatusProblem, Severity: 3}
	suppressed := Incident{Status: StatusProblem, Severity: 1, Suppressed: true}
	hidden := Incident{Status: StatusProblem, Severity: 5, HiddenReason: change.HiddenDisabled}
	acknowledged := Incident{Status: StatusProblem, Severity: 3, Acknowledged: true}
	raised := Incident{Status: StatusProblem, Severity: 4}
	resolved := Incident{Status: StatusResolved, Severity: 3}

	testCases := map[string]struct {
		previous, current *Incident
		expected          []TransitionKind
	}{
		"opens":                    {nil, &open, []TransitionKind{TransitionOpened}},
		"opens in maintenance":     {nil, &suppressed, nil},
		"opens and resolves":       {nil, &resolved, []TransitionKind{TransitionOpened, TransitionResolved}},
		"repeats":                  {&open, &open, nil},
		"rises":                    {&open, &raised, []TransitionKind{TransitionSeverityRaised}},
		"falls":                    {&raised, &open, nil},
		"rises while hidden":       {&suppressed, &hidden, nil},
		"leaves maintenance":       {&suppressed, &open, []TransitionKind{TransitionBecameVisible}},
		"becomes hidden":           {&open, &hidden, []TransitionKind{TransitionHidden}},
		"is acknowledged":          {&open, &acknowledged, []TransitionKind{TransitionAcknowledged}},
		"is unacknowledged":        {&acknowledged, &open, []TransitionKind{TransitionUnacknowledged}},
		"resolves":                 {&open, &resolved, []TransitionKind{TransitionResolved}},
		"is polled after resolved": {&resolved, &resolved, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, listTransitionKinds(testCase.previous, testCase.current))
		})
	}
}
