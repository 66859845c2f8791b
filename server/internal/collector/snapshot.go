package collector

import (
	"cmp"
	"context"
	"slices"
	"strconv"

	"nocturn/server/internal/change"
	"nocturn/server/internal/zabbix"
)

// takeSnapshot returns the open problems in the form in which the server stores them.
func takeSnapshot(ctx context.Context, client *zabbix.Client) (change.KnownProblems, error) {
	problems, err := client.ListOpenProblems(ctx)
	if err != nil {
		return nil, err
	}
	triggerIDs := make([]string, len(problems))
	for index, problem := range problems {
		triggerIDs[index] = problem.TriggerID
	}
	hiddenTriggers, err := findHiddenTriggers(ctx, client, deduplicateIDs(triggerIDs))
	if err != nil {
		return nil, err
	}

	snapshot := make(change.KnownProblems, len(problems))
	isShown := make(map[int64]bool, len(problems))
	for _, problem := range problems {
		isShown[problem.EventID] = hiddenTriggers[problem.TriggerID] == "" && problem.Suppressed == 0
	}
	for _, problem := range problems {
		hiddenReason := hiddenTriggers[problem.TriggerID]
		// A symptom whose cause is resolved or not shown stands alone, so that it is never lost.
		if hiddenReason == "" && isShown[problem.CauseEventID] {
			hiddenReason = change.HiddenSymptom
		}
		snapshot[formatID(problem.EventID)] = change.KnownProblem{
			EntryCount:   problem.EntryCount,
			IsSuppressed: problem.Suppressed != 0,
			HiddenReason: hiddenReason,
		}
	}
	return snapshot, nil
}

// findHiddenTriggers returns the reason for each of triggerIDs that Zabbix's Problems page omits.
// A deleted trigger counts as disabled here; its event's detail reveals the deletion.
func findHiddenTriggers(ctx context.Context, client *zabbix.Client, triggerIDs []string) (map[string]change.HiddenReason, error) {
	isVisible, err := client.FilterVisibleTriggers(ctx, triggerIDs)
	if err != nil {
		return nil, err
	}
	hiddenIDs := slices.DeleteFunc(triggerIDs, func(triggerID string) bool { return isVisible[triggerID] })
	isMonitored, err := client.FilterMonitoredTriggers(ctx, hiddenIDs)
	if err != nil {
		return nil, err
	}
	reasons := make(map[string]change.HiddenReason, len(hiddenIDs))
	for _, triggerID := range hiddenIDs {
		reasons[triggerID] = change.HiddenDisabled
		if isMonitored[triggerID] {
			reasons[triggerID] = change.HiddenDependent
		}
	}
	return reasons, nil
}

func formatID(id int64) string {
	return strconv.FormatInt(id, 10)
}

// compareIDs orders decimal ids numerically.
func compareIDs(first, second string) int {
	return cmp.Or(cmp.Compare(len(first), len(second)), cmp.Compare(first, second))
}

func deduplicateIDs(ids []string) []string {
	slices.SortFunc(ids, compareIDs)
	return slices.Compact(ids)
}
