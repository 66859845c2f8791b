// Package change defines the batch that every source produces and that ingestion applies.
package change

import "time"

// Batch holds the changes of one poll or one webhook request. An external id occurs at most once in each
// list, and the lists apply in the order of the fields. Absence from a batch never resolves an incident.
// A Zabbix event id identifies one incident; a webhook dedup key opens a new one after a resolution.
type Batch struct {
	// Problems open an incident or update the existing one. A problem that opened and resolved between
	// two polls is also in Resolutions.
	Problems []Problem `json:"problems,omitempty"`
	// AcknowledgedIDs acknowledge open incidents in the name of the source. Other ids change nothing.
	AcknowledgedIDs []string `json:"acknowledgedIds,omitempty"`
	// Resolutions resolve open incidents. Other ids change nothing.
	Resolutions []Resolution `json:"resolutions,omitempty"`
	// RemovedIDs are problems that the source no longer returns. Their open incidents get HiddenRemoved.
	RemovedIDs []string `json:"removedIds,omitempty"`
	// Inventory lists every monitored host of a server, in some polls only. It is empty in the others.
	Inventory []InventoryHost `json:"inventory,omitempty"`

	// IsFirstImport marks the first poll of a server, which notifies nobody.
	IsFirstImport bool `json:"-"`
}

// IsEmpty reports whether the batch has no change to apply.
func (b Batch) IsEmpty() bool {
	return len(b.Problems)+len(b.AcknowledgedIDs)+len(b.Resolutions)+len(b.RemovedIDs)+len(b.Inventory) == 0
}

// InventoryHost is a monitored host with its groups, whether or not it has a problem.
type InventoryHost struct {
	Host
	Groups []HostGroup `json:"groups"`
}

// Resolution ends the open incident with the same external id.
type Resolution struct {
	ExternalID string    `json:"externalId"`
	ResolvedAt time.Time `json:"resolvedAt"`
	// IsSenderTime is true when a webhook sender supplied ResolvedAt. Such a resolution is ignored when
	// it precedes the latest StartedAt received for the incident.
	IsSenderTime bool `json:"isSenderTime,omitempty"`
	// Reason is the sender's explanation, for example that the series disappeared. It is usually empty.
	Reason string `json:"reason,omitempty"`
}

// KnownProblem is the stored state that a poll compares with Zabbix to detect a change.
// Its fields hold the values of the last Problem applied, and no local change.
type KnownProblem struct {
	// EntryCount is len(Problem.History.Entries).
	EntryCount   int          `json:"entryCount,omitempty"`
	IsSuppressed bool         `json:"isSuppressed,omitempty"`
	HiddenReason HiddenReason `json:"hiddenReason,omitempty"`
}

// KnownProblems maps external id to state for every incident of one source that is neither resolved nor removed.
type KnownProblems map[string]KnownProblem

// ResolvedProblem is the stored state that a poll compares with Zabbix to detect an update after the recovery.
type ResolvedProblem struct {
	EntryCount int `json:"entryCount,omitempty"`
	// Clock is the start in Unix seconds. It tells the problem from another Zabbix's event with the same id.
	Clock int64 `json:"clock"`
}

// ResolvedProblems maps external id to state for the recently resolved incidents of one source.
type ResolvedProblems map[string]ResolvedProblem
