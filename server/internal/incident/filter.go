package incident

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/apierror"
)

// ObjectKey names a host or a trigger as "SOURCE_ID:ID", since a Zabbix id is unique only in its server.
type ObjectKey string

// NewObjectKey returns the key of the host or trigger objectID in the source sourceID.
func NewObjectKey(sourceID uuid.UUID, objectID string) ObjectKey {
	return ObjectKey(sourceID.String() + ":" + objectID)
}

// Split returns the parts of the key. A malformed key yields uuid.Nil, which matches no source.
func (k ObjectKey) Split() (sourceID uuid.UUID, objectID string) {
	prefix, objectID, _ := strings.Cut(string(k), ":")
	sourceID, err := uuid.Parse(prefix)
	if err != nil {
		return uuid.Nil, objectID
	}
	return sourceID, objectID
}

// Filter selects incidents for lists, counters, saved views and listener rules.
// Every set field must match; an empty one matches any. Hidden incidents never match.
type Filter struct {
	Status       Status      `json:"status,omitempty"`
	Acknowledged *bool       `json:"acknowledged,omitempty"`
	Severities   []int       `json:"severities,omitempty"`
	SourceIDs    []uuid.UUID `json:"sourceIds,omitempty"`
	HostGroups   []string    `json:"hostGroups,omitempty"`
	Hosts        []ObjectKey `json:"hosts,omitempty"`
	Triggers     []ObjectKey `json:"triggers,omitempty"`
	// Text holds words that must all occur in the name, hosts, groups or tag values.
	Text string `json:"text,omitempty"`
	// Tags holds comma-separated "key", "key=value" or "key: value" terms.
	Tags string `json:"tags,omitempty"`
	// PeriodSeconds, From (inclusive) and To (exclusive) bound the start time.
	PeriodSeconds     int        `json:"periodSeconds,omitempty"`
	From              *time.Time `json:"from,omitempty"`
	To                *time.Time `json:"to,omitempty"`
	IncludeSuppressed bool       `json:"includeSuppressed,omitempty"`
}

// ListSeveritiesFrom returns minSeverity and every higher severity.
func ListSeveritiesFrom(minSeverity int) []int {
	var severities []int
	for severity := minSeverity; severity < SeverityCount; severity++ {
		severities = append(severities, severity)
	}
	return severities
}

// Validate checks the rules that the API schema cannot express.
func (f Filter) Validate() error {
	if f.From != nil && f.To != nil && !f.From.Before(*f.To) {
		return apierror.NewInvalid("to", "The end of the period must be after its start.")
	}
	if strings.ContainsRune(fmt.Sprint(f.Text, f.Tags, f.HostGroups, f.Hosts, f.Triggers), 0) {
		return apierror.NewInvalid("filter", "The filter must not contain the character U+0000.")
	}
	return nil
}

// getEarliestStart returns the later of From and the start of the period, or nil without either.
func (f Filter) getEarliestStart(now time.Time) *time.Time {
	periodStart := now.Add(-time.Duration(f.PeriodSeconds) * time.Second)
	if f.PeriodSeconds == 0 || (f.From != nil && f.From.After(periodStart)) {
		return f.From
	}
	return &periodStart
}

func (f Filter) listSeverities() []int {
	if len(f.Severities) == 0 {
		return ListSeveritiesFrom(0)
	}
	return f.Severities
}

func (f Filter) hasStatus(status Status) bool {
	return f.Status == "" || f.Status == StatusAny || f.Status == status
}

func (f Filter) withStatus(status Status) Filter {
	f.Status = status
	return f
}

// sourceObjects holds the ids of hosts or triggers in one source.
type sourceObjects struct {
	sourceID  uuid.UUID
	objectIDs []string
}

// groupBySource keeps the order of keys, so that equal filters produce equal SQL.
func groupBySource(keys []ObjectKey) []sourceObjects {
	var groups []sourceObjects
	indexes := map[uuid.UUID]int{}
	for _, key := range keys {
		sourceID, objectID := key.Split()
		index, isKnown := indexes[sourceID]
		if !isKnown {
			index = len(groups)
			indexes[sourceID] = index
			groups = append(groups, sourceObjects{sourceID: sourceID})
		}
		groups[index].objectIDs = append(groups[index].objectIDs, objectID)
	}
	return groups
}
