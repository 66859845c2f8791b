package ingest

import (
	"time"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

// report holds everything that one batch says about one external id.
type report struct {
	problem        *change.Problem
	resolution     *change.Resolution
	isAcknowledged bool
	isRemoved      bool
}

func groupByExternalID(batch change.Batch) map[string]report {
	reports := make(map[string]report, len(batch.Problems))
	update := func(externalID string, modify func(*report)) {
		report := reports[externalID]
		modify(&report)
		reports[externalID] = report
	}
	for index, problem := range batch.Problems {
		update(problem.ExternalID, func(r *report) { r.problem = &batch.Problems[index] })
	}
	for index, resolution := range batch.Resolutions {
		update(resolution.ExternalID, func(r *report) { r.resolution = &batch.Resolutions[index] })
	}
	for _, externalID := range batch.AcknowledgedIDs {
		update(externalID, func(r *report) { r.isAcknowledged = true })
	}
	for _, externalID := range batch.RemovedIDs {
		update(externalID, func(r *report) { r.isRemoved = true })
	}
	return reports
}

func (r report) apply(revision *incident.Revision, source origin) {
	if r.problem != nil {
		applyProblem(revision, r.problem, source.now)
	}
	if revision.Status == incident.StatusResolved {
		return
	}
	if r.isAcknowledged && !revision.Acknowledged {
		revision.AddEntry(newSourceEntry(source, incident.ActionAck, ""))
	}
	if r.resolution != nil {
		applyResolution(revision, r.resolution, source)
	}
	if r.isRemoved {
		markRemoved(&revision.Incident, source.now)
	}
}

func applyResolution(revision *incident.Revision, resolution *change.Resolution, source origin) {
	// Such a resolution belongs to an earlier firing, and a sender's replica delivered it late.
	if resolution.IsSenderTime && resolution.ResolvedAt.Before(revision.LatestStartedAt) {
		return
	}
	revision.Resolve(getTimeOrDefault(resolution.ResolvedAt, source.now))
	if resolution.Reason != "" {
		revision.AddEntry(newSourceEntry(source, incident.ActionMessage, resolution.Reason))
	}
}

func newSourceEntry(source origin, action incident.Action, message string) incident.HistoryEntry {
	return incident.HistoryEntry{
		AuthorName: source.Name,
		Action:     action,
		Message:    message,
		At:         source.now,
		SyncStatus: incident.SyncStatusConfirmed,
	}
}

// getTimeOrDefault returns reported at PostgreSQL's precision, or now when it is unset or before 1970.
func getTimeOrDefault(reported, now time.Time) time.Time {
	if reported.Unix() <= 0 {
		reported = now
	}
	return reported.UTC().Truncate(time.Microsecond)
}
