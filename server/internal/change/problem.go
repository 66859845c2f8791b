package change

import "time"

// HiddenReason says why Zabbix's Problems page omits an open problem. It is empty for a visible problem.
type HiddenReason string

// The values of HiddenReason.
const (
	// HiddenDisabled means that the host, trigger or item is disabled.
	HiddenDisabled HiddenReason = "disabled"
	// HiddenDependent means that the trigger depends on another that is in problem state.
	HiddenDependent HiddenReason = "dependent"
	// HiddenSymptom means that the problem is a symptom of another open problem.
	HiddenSymptom HiddenReason = "symptom"
	// HiddenRemoved means that the trigger or host was deleted, or that the token lost access to it.
	HiddenRemoved HiddenReason = "removed"
)

// Problem is the complete state of one problem at its source.
type Problem struct {
	// ExternalID is the Zabbix event id or the webhook dedup key.
	ExternalID  string `json:"externalId"`
	Name        string `json:"name"`
	Description string `json:"description,omitempty"`
	// Severity ranges from 0 (not classified) to 5 (disaster).
	Severity int `json:"severity"`
	// StartedAt does not change the start time of an existing incident.
	StartedAt time.Time `json:"startedAt"`
	// TriggerID is empty for a webhook source.
	TriggerID string `json:"triggerId,omitempty"`
	// Hosts has at least one element; the first is the one that lists show.
	Hosts      []Host      `json:"hosts"`
	HostGroups []HostGroup `json:"hostGroups,omitempty"`
	Tags       []Tag       `json:"tags,omitempty"`
	// Details are a webhook sender's annotations and custom details.
	Details           []Tag        `json:"details,omitempty"`
	Links             []Link       `json:"links,omitempty"`
	AllowsManualClose bool         `json:"allowsManualClose,omitempty"`
	IsSuppressed      bool         `json:"isSuppressed,omitempty"`
	HiddenReason      HiddenReason `json:"hiddenReason,omitempty"`
	// History is nil for a webhook source, whose updates keep the stored acknowledgment.
	History *History `json:"history,omitempty"`
}

// Host is a host of a problem. ID is empty for a webhook source.
type Host struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// HostGroup is a group of one of a problem's hosts.
type HostGroup struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// Tag is a key with a value that can be empty. A key can occur more than once.
type Tag struct {
	Key   string `json:"key"`
	Value string `json:"value"`
}

// Link is an http or https URL with its label.
type Link struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

// History is the acknowledgment state of a problem in Zabbix.
type History struct {
	IsAcknowledged bool `json:"isAcknowledged,omitempty"`
	// Entries is the complete history, oldest first. It includes Nocturn's own writes, and entries
	// whose only action is one that Nocturn does not show.
	Entries []Entry `json:"entries,omitempty"`
}

// Entry is one update made to a problem in Zabbix. It can combine several actions.
type Entry struct {
	// ExternalID is Zabbix's acknowledgeid.
	ExternalID      string          `json:"externalId"`
	AuthorName      string          `json:"authorName"`
	At              time.Time       `json:"at"`
	IsAcknowledge   bool            `json:"isAcknowledge,omitempty"`
	IsUnacknowledge bool            `json:"isUnacknowledge,omitempty"`
	IsClose         bool            `json:"isClose,omitempty"`
	Message         string          `json:"message,omitempty"`
	SeverityChange  *SeverityChange `json:"severityChange,omitempty"`
}

// SeverityChange holds the severity before and after an Entry.
type SeverityChange struct {
	Old int `json:"old"`
	New int `json:"new"`
}
