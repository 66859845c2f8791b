package webhook

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"maps"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"nocturn/server/internal/change"
)

// Limits in characters, and in entries per incident.
const (
	maxDedupKeyLength    = 255
	maxNameLength        = 1024
	maxLabelLength       = 255
	maxDescriptionLength = 8192
	maxURLLength         = 8192
	maxTagCount          = 100
	maxLinkCount         = 20
	// maxAlertCount exceeds what a stock sender fits into the body limit.
	maxAlertCount = 50_000
)

var severityByName = map[string]int{
	"critical": 5, "disaster": 5, "fatal": 5,
	"error": 4, "high": 4, "major": 4, "page": 4,
	"average": 3, "minor": 3,
	"warning": 2, "warn": 2,
	"info": 1, "information": 1,
	"none": 0,
}

// firingAlert is the part of an incident that every format supplies.
type firingAlert struct {
	dedupKey    string
	name        text
	description text
	hostName    text
	severity    text
	startedAt   time.Time
}

// toProblem applies defaults and limits. A webhook incident has no source to ask, so a user can close it.
func (a firingAlert) toProblem(defaults Defaults) change.Problem {
	severity, isKnown := severityByName[a.severity.toKeyword()]
	if !isKnown {
		severity = defaults.Severity
	}
	return change.Problem{
		ExternalID:        a.dedupKey,
		Name:              a.name.truncate(maxNameLength),
		Description:       a.description.truncate(maxDescriptionLength),
		Severity:          severity,
		StartedAt:         cmp.Or(a.startedAt, defaults.ReceivedAt),
		Hosts:             []change.Host{{Name: cmp.Or(a.hostName.truncate(maxLabelLength), defaults.HostName)}},
		AllowsManualClose: true,
	}
}

func newResolution(dedupKey string, endedAt time.Time, defaults Defaults) change.Resolution {
	return change.Resolution{ExternalID: dedupKey, ResolvedAt: cmp.Or(endedAt, defaults.ReceivedAt), IsSenderTime: !endedAt.IsZero()}
}

// checkDedupKey refuses an overlong key, because a shortened one could merge two alerts.
func checkDedupKey(key text, field string) *FieldError {
	if key.truncate(maxDedupKeyLength) != string(key) {
		return &FieldError{Field: field, Reason: "must have at most 255 characters"}
	}
	return nil
}

func hashDedupKey(parts ...string) string {
	hash := sha256.Sum256([]byte(strings.Join(parts, "\x00")))
	return hex.EncodeToString(hash[:16])
}

// extractHost reduces a URL or host:port to its host. Other text is returned unchanged.
func extractHost(address text) text {
	if _, err := netip.ParseAddr(string(address)); err == nil {
		return address
	}
	candidate := string(address)
	if !strings.Contains(candidate, "://") {
		candidate = "//" + candidate
	}
	parsed, err := url.Parse(candidate)
	if err != nil || parsed.Hostname() == "" {
		return address
	}
	return text(strings.ToValidUTF8(parsed.Hostname(), ""))
}

// listTags returns the entries of values that are not empty, by key.
func listTags(values map[string]text, maxValueLength int) []change.Tag {
	var tags []change.Tag
	for _, key := range slices.Sorted(maps.Keys(values)) {
		if values[key] != "" {
			tags = appendTag(tags, cleanText(key), values[key].truncate(maxValueLength))
		}
	}
	return tags
}

func appendTag(tags []change.Tag, key text, value string) []change.Tag {
	if key == "" || len(tags) == maxTagCount {
		return tags
	}
	return append(tags, change.Tag{Key: key.truncate(maxLabelLength), Value: value})
}

// appendLink ignores an address that is not an http or https URL.
func appendLink(links []change.Link, label, address text) []change.Link {
	if address == "" || len(address) > maxURLLength || len(links) == maxLinkCount {
		return links
	}
	parsed, err := url.Parse(string(address))
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return links
	}
	return append(links, change.Link{Label: cmp.Or(label.truncate(maxLabelLength), "Link"), URL: string(address)})
}
