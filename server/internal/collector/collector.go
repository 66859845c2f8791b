// Package collector derives a change batch from one poll of Zabbix. It keeps no state, so it runs
// unchanged in the server and in the connector.
package collector

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"nocturn/server/internal/change"
	"nocturn/server/internal/zabbix"
)

// Cursors are the highest event ids seen by the last poll and by the poll before it.
type Cursors struct {
	Current  int64 `json:"current"`
	Previous int64 `json:"previous"`
}

// State is what the server has stored from earlier polls.
type State struct {
	// Cursors is nil before the first poll of a URL. Every open problem is then read in full.
	Cursors *Cursors `json:"cursors"`
	// MinEventClock, in Unix seconds, excludes the old resolved problems that appear above the cursor
	// when the token gains access to more hosts.
	MinEventClock    int64                   `json:"minEventClock"`
	KnownProblems    change.KnownProblems    `json:"knownProblems"`
	ResolvedProblems change.ResolvedProblems `json:"resolvedProblems,omitempty"`
	NeedsInventory   bool                    `json:"needsInventory"`
}

// Result is a complete poll. Store Cursors only after Batch has been applied.
type Result struct {
	Batch           change.Batch   `json:"batch"`
	Cursors         Cursors        `json:"cursors"`
	Version         zabbix.Version `json:"version"`
	HostCount       int            `json:"hostCount"`
	IsServerStopped bool           `json:"isServerStopped"`
}

// Poll returns the changes since state. When any call fails it returns an error and no partial result.
func Poll(ctx context.Context, caller zabbix.Caller, state State) (Result, error) {
	client, err := zabbix.Connect(ctx, caller)
	if err != nil {
		return Result{}, err
	}
	result := Result{Version: client.GetVersion()}
	// The cursor is read before the snapshot, so an event that the snapshot misses is above it.
	newEventIDs, cursors, err := listNewEvents(ctx, client, state)
	if err != nil {
		return Result{}, fmt.Errorf("list new events: %w", err)
	}
	result.Cursors = cursors
	openProblems, err := takeSnapshot(ctx, client)
	if err != nil {
		return Result{}, fmt.Errorf("take the snapshot: %w", err)
	}
	updatedIDs, err := findUpdatedResolvedIDs(ctx, client, state.ResolvedProblems)
	if err != nil {
		return Result{}, fmt.Errorf("compare %d resolved problems: %w", len(state.ResolvedProblems), err)
	}
	changedIDs := deduplicateIDs(append(findChangedIDs(state, openProblems, newEventIDs), updatedIDs...))
	if result.Batch, err = buildBatch(ctx, client, changedIDs, openProblems, state.KnownProblems); err != nil {
		return Result{}, fmt.Errorf("read %d changed problems: %w", len(changedIDs), err)
	}
	if err := readInstallation(ctx, client, state, &result); err != nil {
		return Result{}, fmt.Errorf("read hosts and server state: %w", err)
	}
	return result, nil
}

// listNewEvents finds the problems that can have opened and resolved between two polls. It reads from the
// previous cursor, because Zabbix does not commit event ids in order.
func listNewEvents(ctx context.Context, client *zabbix.Client, state State) ([]int64, Cursors, error) {
	cursors := state.Cursors
	if cursors == nil {
		newestID, err := client.GetNewestEventID(ctx)
		return nil, Cursors{Current: newestID, Previous: newestID}, err
	}
	eventIDs, err := client.ListProblemEventIDs(ctx, cursors.Previous, state.MinEventClock)
	return eventIDs, Cursors{Current: slices.Max(append(eventIDs, cursors.Current)), Previous: cursors.Current}, err
}

// findChangedIDs returns the event ids whose detail must be read.
func findChangedIDs(state State, openProblems change.KnownProblems, newEventIDs []int64) []string {
	known := state.KnownProblems
	var changedIDs []string
	for eventID, problem := range openProblems {
		if knownProblem, isKnown := known[eventID]; !isKnown || knownProblem != problem || state.Cursors == nil {
			changedIDs = append(changedIDs, eventID)
		}
	}
	for eventID := range known {
		if _, isOpen := openProblems[eventID]; !isOpen {
			changedIDs = append(changedIDs, eventID)
		}
	}
	for _, numericID := range newEventIDs {
		eventID := formatID(numericID)
		_, isKnown := known[eventID]
		if _, isOpen := openProblems[eventID]; !isKnown && !isOpen {
			changedIDs = append(changedIDs, eventID)
		}
	}
	return changedIDs
}

// findUpdatedResolvedIDs returns the resolved problems whose history has grown, which the snapshot does not show.
func findUpdatedResolvedIDs(ctx context.Context, client *zabbix.Client, resolved change.ResolvedProblems) ([]string, error) {
	counts, err := client.CountHistoryEntries(ctx, slices.Collect(maps.Keys(resolved)))
	var updatedIDs []string
	for _, count := range counts {
		if stored := resolved[count.EventID]; count.Clock == stored.Clock && count.EntryCount != stored.EntryCount {
			updatedIDs = append(updatedIDs, count.EventID)
		}
	}
	return updatedIDs, err
}

func readInstallation(ctx context.Context, client *zabbix.Client, state State, result *Result) (err error) {
	if result.HostCount, err = client.CountHosts(ctx); err != nil {
		return err
	}
	if result.IsServerStopped, err = client.IsServerStopped(ctx); err != nil || !state.NeedsInventory {
		return err
	}
	hosts, err := client.ListInventory(ctx)
	for _, host := range hosts {
		result.Batch.Inventory = append(result.Batch.Inventory, change.InventoryHost{
			Host:   change.Host{ID: host.ID, Name: host.Name},
			Groups: convertHostGroups(host.GetHostGroups()),
		})
	}
	return err
}
