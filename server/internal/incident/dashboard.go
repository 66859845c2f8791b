package incident

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"nocturn/server/internal/account"
)

const (
	activityHourCount       = 24
	dashboardHostGroupLimit = 10
)

// Dashboard summarises the active incidents that one principal may view.
type Dashboard struct {
	Counts Counts
	// WorstIncident is the first unacknowledged incident in list order, or nil.
	WorstIncident *Incident
	HostGroups    []HostGroupCounts
	Activity      []HourlyActivity
}

// HostGroupCounts holds the counts of the active incidents in one host group.
type HostGroupCounts struct {
	Name   string
	Counts Counts
}

// HourlyActivity holds the number of visible incidents that opened and resolved in one hour.
type HourlyActivity struct {
	StartsAt    time.Time
	OpenedCount int
	// OpenedHighCount is the part of OpenedCount with severity 4 or 5.
	OpenedHighCount int
	ResolvedCount   int
}

// GetDashboard reads counters only, so its cost does not depend on the number of incidents.
func (s *Service) GetDashboard(ctx context.Context, principal account.Principal) (dashboard Dashboard, err error) {
	if dashboard.Counts, err = s.Count(ctx, principal, Filter{Status: StatusProblem}); err != nil {
		return Dashboard{}, err
	}
	if dashboard.HostGroups, err = s.countByHostGroup(ctx, principal); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Activity, err = s.listActivity(ctx, principal); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Counts.Unacknowledged > 0 {
		dashboard.WorstIncident, err = s.findWorstIncident(ctx, principal)
	}
	return dashboard, err
}

func (s *Service) findWorstIncident(ctx context.Context, principal account.Principal) (*Incident, error) {
	filter := Filter{Status: StatusProblem, Acknowledged: new(false)}
	page, err := s.List(ctx, principal, filter, PageRequest{Limit: 1})
	if err != nil || len(page.Items) == 0 {
		return nil, err
	}
	return &page.Items[0], nil
}

func (s *Service) countByHostGroup(ctx context.Context, principal account.Principal) ([]HostGroupCounts, error) {
	var rows []countRow
	err := s.sumCounters(principal, Filter{Status: StatusProblem}, "unnest(incidents.host_groups) AS host_group").
		WithContext(ctx).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count incidents by host group: %w", err)
	}
	groupsByName := map[string]HostGroupCounts{}
	for _, row := range rows {
		if row.IncidentCount > 0 {
			group := HostGroupCounts{Name: row.HostGroup, Counts: groupsByName[row.HostGroup].Counts}
			group.Counts.add(row)
			groupsByName[row.HostGroup] = group
		}
	}
	groups := slices.SortedFunc(maps.Values(groupsByName), func(a, b HostGroupCounts) int {
		return cmp.Or(cmp.Compare(b.Counts.Total, a.Counts.Total), cmp.Compare(a.Name, b.Name))
	})
	return groups[:min(len(groups), dashboardHostGroupLimit)], nil
}

func (s *Service) listActivity(ctx context.Context, principal account.Principal) ([]HourlyActivity, error) {
	firstHour := getFirstActivityHour(s.now())
	var rows []HourlyActivity
	err := s.db.WithContext(ctx).Table("incident_activity_deltas AS incidents").Scopes(WhereViewableBy(principal)).
		Select(`starts_at, sum(opened_count) AS opened_count, sum(opened_high_count) AS opened_high_count,
			sum(resolved_count) AS resolved_count`).
		Where("starts_at >= ? AND starts_at < ?", firstHour, firstHour.Add(activityHourCount*time.Hour)).
		Group("starts_at").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list incident activity: %w", err)
	}
	activity := make([]HourlyActivity, activityHourCount)
	for _, row := range rows {
		activity[row.StartsAt.Sub(firstHour)/time.Hour] = row
	}
	for index := range activity {
		activity[index].StartsAt = firstHour.Add(time.Duration(index) * time.Hour)
	}
	return activity, nil
}

func getFirstActivityHour(now time.Time) time.Time {
	return now.UTC().Truncate(time.Hour).Add(-(activityHourCount - 1) * time.Hour)
}
