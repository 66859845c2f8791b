package collector

import (
	"context"
	"time"

	"nocturn/server/internal/change"
	"nocturn/server/internal/zabbix"
)

// noEventID is the recovery event id of an open problem.
const noEventID = "0"

// details holds what Zabbix returned for the changed problems, each by its own id.
type details struct {
	events         map[string]zabbix.Event
	triggers       map[string]zabbix.ProblemTrigger
	recoveryClocks map[string]int64
}

// buildBatch classifies each of changedIDs as removed, resolved or open.
func buildBatch(ctx context.Context, client *zabbix.Client, changedIDs []string, openProblems, known change.KnownProblems) (change.Batch, error) {
	details, err := readDetails(ctx, client, changedIDs)
	if err != nil {
		return change.Batch{}, err
	}
	var batch change.Batch
	for _, eventID := range changedIDs {
		event := details.events[eventID]
		state, isInSnapshot := openProblems[eventID]
		knownState, isKnown := known[eventID]
		switch {
		case len(event.Hosts) == 0:
			if isKnown {
				batch.RemovedIDs = append(batch.RemovedIDs, eventID)
			}
		case event.RecoveryEventID != noEventID:
			// A problem keeps its visibility as it resolves, so a hidden one never notifies.
			knownState.IsSuppressed = knownState.IsSuppressed || event.Suppressed != 0
			batch.Problems = append(batch.Problems, convertProblem(event, details.triggers[event.TriggerID], knownState))
			resolvedAt := time.Unix(max(details.recoveryClocks[event.RecoveryEventID], event.Clock), 0).UTC()
			batch.Resolutions = append(batch.Resolutions, change.Resolution{ExternalID: eventID, ResolvedAt: resolvedAt})
		case isInSnapshot:
			batch.Problems = append(batch.Problems, convertProblem(event, details.triggers[event.TriggerID], state))
		default:
			// The problem is open but has no visibility in this snapshot; the next poll reads it again.
		}
	}
	return batch, nil
}

func readDetails(ctx context.Context, client *zabbix.Client, eventIDs []string) (details, error) {
	events, err := client.GetEvents(ctx, eventIDs)
	if err != nil {
		return details{}, err
	}
	result := details{events: make(map[string]zabbix.Event, len(events))}
	var triggerIDs, recoveryIDs []string
	for _, event := range events {
		result.events[event.ID] = event
		triggerIDs = append(triggerIDs, event.TriggerID)
		if event.RecoveryEventID != noEventID {
			recoveryIDs = append(recoveryIDs, event.RecoveryEventID)
		}
	}
	if result.triggers, err = client.GetProblemTriggers(ctx, deduplicateIDs(triggerIDs)); err != nil {
		return details{}, err
	}
	result.recoveryClocks, err = client.GetEventClocks(ctx, deduplicateIDs(recoveryIDs))
	return result, err
}
