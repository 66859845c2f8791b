package source

import (
	"cmp"
	"time"
)

const (
	gapIntervalCount = 3
	heartbeatTimeout = 2 * time.Minute
	// webhookSilenceFactor tolerates a sender's jitter around its expected interval.
	webhookSilenceFactor      = 1.5
	truncationWarningDuration = 24 * time.Hour
)

// LinkStatus is the state of the connection to a source.
type LinkStatus string

// The values of LinkStatus.
const (
	LinkOK           LinkStatus = "ok"
	LinkDegraded     LinkStatus = "degraded"
	LinkDown         LinkStatus = "down"
	LinkUnauthorised LinkStatus = "unauthorised"
)

// Status is computed on read, so it is right even when no background task runs.
type Status struct {
	Link LinkStatus
	// Issue is nil exactly when Link is LinkOK.
	Issue *Issue
	// GapSince is set while incidents may be missing.
	GapSince *time.Time
}

// GetStatus returns the status of the source at now.
func (s Source) GetStatus(now time.Time) Status {
	switch {
	case s.Server != nil:
		return s.Server.getStatus(now, s.NotifiedGapSince)
	case s.Webhook != nil:
		return s.Webhook.getStatus(now, s.CreatedAt)
	default:
		return Status{Link: LinkOK}
	}
}

// IsSilent reports whether the heartbeat is older than 2 minutes.
func (c Connector) IsSilent(now time.Time) bool {
	return now.Sub(c.LastHeartbeatAt) > heartbeatTimeout
}

func (s *Server) getStatus(now time.Time, notifiedGapSince *time.Time) Status {
	// Before the first successful poll, the gap counts from the start of polling.
	collectedAt := cmp.Or(s.LastPollAt, s.IssueSince)
	isOverdue := collectedAt != nil && now.Sub(*collectedAt) > gapIntervalCount*s.getPollInterval()
	isSilent := s.Connector != nil && s.Connector.IsSilent(now)

	status := Status{Link: LinkOK, Issue: s.getIssue(isOverdue, isSilent)}
	switch {
	case status.Issue == nil:
		return status
	case isOverdue || isSilent:
		status.Link, status.GapSince = LinkDown, collectedAt
	case status.Issue.Code.stopsCollection():
		status.Link, status.GapSince = LinkDegraded, s.IssueSince
	default:
		// An announced gap ends with a successful poll, not when one issue replaces another.
		status.Link, status.GapSince = LinkDegraded, notifiedGapSince
	}
	if status.Issue.Code == issueUnauthorised {
		status.Link = LinkUnauthorised
	}
	return status
}

func (s *Server) getIssue(isOverdue, isSilent bool) *Issue {
	hasFailedCall := s.IssueDetail != ""
	switch {
	case s.Mode == ModeConnector && s.Connector == nil:
		return newIssue(issueConnectorNotEnrolled, "")
	case isSilent:
		return newIssue(issueConnectorSilent, "")
	case isOverdue && !hasFailedCall:
		return newIssue(issuePollOverdue, "")
	default:
		return newIssue(s.IssueCode, s.IssueDetail)
	}
}

func (s *Server) getPollInterval() time.Duration {
	return time.Duration(s.PollIntervalSeconds) * time.Second
}

func (w *WebhookActivity) getStatus(now, createdAt time.Time) Status {
	collectedAt := cmp.Or(w.LastEventAt, &createdAt)
	switch {
	case w.ExpectedIntervalSeconds != nil && now.Sub(*collectedAt).Seconds() > webhookSilenceFactor*float64(*w.ExpectedIntervalSeconds):
		return Status{Link: LinkDown, Issue: newIssue(issueWebhookSilent, ""), GapSince: collectedAt}
	case w.TruncatedAt != nil && now.Sub(*w.TruncatedAt) < truncationWarningDuration:
		return Status{Link: LinkDegraded, Issue: newIssue(issueWebhookTruncated, ""), GapSince: w.TruncatedAt}
	default:
		return Status{Link: LinkOK}
	}
}
