package handover

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/incident"
)

const (
	openIncidentLimit     = 10
	resolvedIncidentLimit = 5
	noisyTriggerLimit     = 5
)

// Summary covers the incidents that the dashboard would count: neither suppressed nor hidden.
type Summary struct {
	explore.TimeRange
	Open     OpenTotals
	Started  PeriodTotals
	Resolved PeriodTotals

	OpenIncidents     []incident.Incident
	ResolvedIncidents []incident.Incident
	NoisyTriggers     []NoisyTrigger
}

// OpenTotals counts the incidents that are open now and started before the end of the period.
type OpenTotals struct {
	IncidentCount       int
	UnacknowledgedCount int
}

// PeriodTotals holds the median time to acknowledge for started incidents, and to resolve for resolved ones.
type PeriodTotals struct {
	IncidentCount int
	MedianSeconds *int
}

// NoisyTrigger is a trigger or webhook dedup key that fired more than once, described by its latest incident.
type NoisyTrigger struct {
	LatestIncidentID uuid.UUID
	Name             string
	HostName         string
	Severity         int
	IncidentCount    int
}

// GetSummary reads one snapshot, so that its counts and lists agree.
func (s *Service) GetSummary(ctx context.Context, principal account.Principal, request explore.RangeRequest) (Summary, error) {
	now := s.now()
	timeRange, err := request.Resolve(now)
	if err != nil {
		return Summary{}, err
	}
	summary := Summary{TimeRange: timeRange}
	// The range includes the whole of its last second.
	end := timeRange.To.Add(time.Second)
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		selectIncidents := func(filter incident.Filter) *gorm.DB {
			return filter.Apply(incident.SelectIncidents(tx), now).Scopes(incident.WhereViewableBy(principal))
		}
		open := selectIncidents(incident.Filter{Status: incident.StatusProblem, To: &end})
		// Naming every severity lets the query use the index on severity and start time.
		started := selectIncidents(incident.Filter{Severities: incident.ListSeveritiesFrom(0), From: &timeRange.From, To: &end})
		resolved := selectIncidents(incident.Filter{Status: incident.StatusResolved}).
			Where("resolved_at >= ? AND resolved_at < ?", timeRange.From, end)
		return errors.Join(
			summary.loadOpen(open.Session(&gorm.Session{})),
			summary.loadStarted(started.Session(&gorm.Session{})),
			summary.loadResolved(resolved.Session(&gorm.Session{})),
		)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return Summary{}, fmt.Errorf("summarize %s to %s: %w", timeRange.From, timeRange.To, err)
	}
	return summary, nil
}

func (s *Summary) loadOpen(open *gorm.DB) error {
	return errors.Join(
		open.Select("count(*) AS incident_count, count(*) FILTER (WHERE NOT acknowledged) AS unacknowledged_count").Scan(&s.Open).Error,
		open.Order("acknowledged, severity DESC, started_at DESC, id").Limit(openIncidentLimit).Find(&s.OpenIncidents).Error,
	)
}

func (s *Summary) loadStarted(started *gorm.DB) error {
	noisyTriggers := started.Select(`count(*) AS incident_count, max(severity) AS severity,
			(array_agg(id ORDER BY started_at DESC))[1] AS latest_incident_id,
			(array_agg(name ORDER BY started_at DESC))[1] AS name,
			(array_agg(coalesce(host_names[1], '') ORDER BY started_at DESC))[1] AS host_name`).
		Group("source_id, coalesce(nullif(trigger_id, ''), external_event_id)").Having("count(*) > 1").
		Order("count(*) DESC, max(started_at) DESC").Limit(noisyTriggerLimit)
	return errors.Join(
		started.Select(buildTotalsColumns("acknowledged_at")).Scan(&s.Started).Error,
		noisyTriggers.Scan(&s.NoisyTriggers).Error,
	)
}

func (s *Summary) loadResolved(resolved *gorm.DB) error {
	return errors.Join(
		resolved.Select(buildTotalsColumns("resolved_at")).Scan(&s.Resolved).Error,
		resolved.Order("severity DESC, resolved_at DESC, id").Limit(resolvedIncidentLimit).Find(&s.ResolvedIncidents).Error,
	)
}

// buildTotalsColumns selects PeriodTotals. A source whose clock runs ahead can make a duration negative, which counts as 0.
func buildTotalsColumns(endColumn string) string {
	return fmt.Sprintf(`count(*) AS incident_count,
		round(percentile_cont(0.5) WITHIN GROUP (ORDER BY greatest(extract(epoch FROM %[1]s - started_at), 0))
			FILTER (WHERE %[1]s IS NOT NULL))::bigint AS median_seconds`, endColumn)
}
