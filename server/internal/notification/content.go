package notification

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/mail"
	"nocturn/server/internal/push"
)

// The lengths, in characters, keep a push within the 4 KiB that APNs and FCM accept.
const (
	maxTitleLength = 100
	maxBodyLength  = 180
)

var titlePrefixes = map[Kind]string{
	KindReminder:   "Reminder: ",
	KindEscalation: "Escalated to you: ",
	KindMuteEnd:    "Still open: ",
	KindResolution: "Resolved: ",
}

// buildPayload reads the text at send time, so a delayed notification describes the current state.
func (c *claim) buildPayload(db *gorm.DB, row *Notification) (push.Payload, error) {
	payload := push.Payload{
		NotificationID: row.ID,
		Kind:           string(row.Kind),
		Title:          row.Title,
		Body:           row.Body,
		Urgency:        row.Urgency,
		Tone:           row.Tone,
		IncidentID:     row.IncidentID,
		ConversationID: row.ConversationID,
	}
	if row.Kind == KindGapStart || row.Kind == KindGapEnd {
		payload.GapSourceID = row.SourceID
	}
	// A phone shows one notification per incident, and one per source for gaps.
	payload.CollapseID = cmp.Or(payload.IncidentID, payload.GapSourceID, &row.ID).String()
	if row.IncidentID != nil {
		describeIncident(&payload, row.Kind, c.incidents[*row.IncidentID], c.recipient)
	}
	if row.Kind == KindStormSummary {
		counts, err := countSummaryMembers(db, row.ID)
		if err != nil {
			return push.Payload{}, err
		}
		describeSummary(&payload, counts)
	}
	payload.Title, payload.Body = truncateText(payload.Title, maxTitleLength), truncateText(payload.Body, maxBodyLength)
	return payload, nil
}

func describeIncident(payload *push.Payload, kind Kind, target *incident.Incident, recipient account.Principal) {
	payload.Title = titlePrefixes[kind] + target.Name
	payload.Body = joinParts(incident.GetSeverityName(target.Severity), target.GetHostName(), target.SourceName)
	payload.CanAcknowledge = isUnanswered(target) && recipient.HasForSource(account.PermissionAck, target.SourceID)
	if kind != KindIncident {
		return
	}
	if target.Status == incident.StatusResolved {
		payload.Body = joinParts("Already resolved", payload.Body)
	} else if target.Acknowledged {
		payload.Body = joinParts("Acknowledged", payload.Body)
	}
}

// describeSummary uses counts only, so a summary holds no text of any source.
func describeSummary(payload *push.Payload, counts summaryCounts) {
	payload.BundledCount = counts.OpenedCount + counts.RepeatedCount + counts.ResolvedCount
	payload.Title = fmt.Sprintf("%d more alerts", payload.BundledCount)
	if payload.BundledCount == 1 {
		payload.Title = "1 more alert"
	}
	payload.Body = joinParts(
		formatNonZero(counts.OpenedCount, "new"),
		formatNonZero(counts.RepeatedCount, "still unanswered"),
		formatNonZero(counts.ResolvedCount, "resolved"),
		"Highest severity: "+incident.GetSeverityName(counts.HighestSeverity),
	)
}

func (s *Service) buildMail(address string, payload push.Payload) mail.Message {
	lines := []string{payload.Title, payload.Body, ""}
	if payload.IncidentID != nil {
		lines = append(lines, fmt.Sprintf("Open in Nocturn: %s/links/incidents/%s", s.dependencies.PublicURL, payload.IncidentID), "")
	}
	lines = append(lines, `You got this e-mail because the alert could not be pushed to your phone. "Will I be alerted?" in your profile shows why.`)
	return mail.Message{To: address, Subject: "[Nocturn] " + payload.Title, Body: strings.Join(lines, "\n")}
}

func formatNonZero(count int, label string) string {
	if count == 0 {
		return ""
	}
	return fmt.Sprintf("%d %s", count, label)
}

func joinParts(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
}

// truncateText returns text as one line of at most maxLength characters.
func truncateText(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return string(characters[:maxLength-1]) + "…"
}
