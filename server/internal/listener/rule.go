package listener

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"nocturn/server/internal/incident"
)

// Rule is the subset of incident.Filter that a listener can use. An empty field matches any.
type Rule struct {
	MinSeverity int                  `json:"minSeverity"`
	SourceIDs   []uuid.UUID          `json:"sourceIds,omitempty"`
	HostGroups  []string             `json:"hostGroups,omitempty"`
	Hosts       []incident.ObjectKey `json:"hosts,omitempty"`
	Tags        string               `json:"tags,omitempty"`
}

// ToFilter returns the filter that selects the incidents of the rule. It includes suppressed
// incidents, because whether an incident may notify is not the rule's decision.
func (r Rule) ToFilter() incident.Filter {
	return incident.Filter{
		Severities:        incident.ListSeveritiesFrom(r.MinSeverity),
		SourceIDs:         r.SourceIDs,
		HostGroups:        r.HostGroups,
		Hosts:             r.Hosts,
		Tags:              r.Tags,
		IncludeSuppressed: true,
	}
}

// CoversSource reports whether the rule can match an incident of sourceID.
func (r Rule) CoversSource(sourceID uuid.UUID) bool {
	isInSource := func(host incident.ObjectKey) bool {
		hostSourceID, _ := host.Split()
		return hostSourceID == sourceID
	}
	return (len(r.SourceIDs) == 0 || slices.Contains(r.SourceIDs, sourceID)) &&
		(len(r.Hosts) == 0 || slices.ContainsFunc(r.Hosts, isInSource))
}

// FormatSummary returns one line for the phone and the watch, such as "High and up · Databases".
func (r Rule) FormatSummary() string {
	parts := []string{formatMinSeverity(r.MinSeverity)}
	if len(r.SourceIDs) > 0 {
		parts = append(parts, formatCount(len(r.SourceIDs), "source"))
	}
	if len(r.HostGroups) == 1 {
		parts = append(parts, r.HostGroups[0])
	}
	if len(r.HostGroups) > 1 {
		parts = append(parts, formatCount(len(r.HostGroups), "group"))
	}
	if len(r.Hosts) > 0 {
		parts = append(parts, formatCount(len(r.Hosts), "host"))
	}
	if r.Tags != "" {
		parts = append(parts, "Tag "+r.Tags)
	}
	return strings.Join(parts, " · ")
}

func formatMinSeverity(minSeverity int) string {
	switch minSeverity {
	case 0:
		return "Any severity"
	case incident.SeverityCount - 1:
		return incident.GetSeverityName(minSeverity)
	default:
		return incident.GetSeverityName(minSeverity) + " and up"
	}
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
