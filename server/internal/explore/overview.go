package explore

import (
	"context"
	"fmt"
	"slices"

	"nocturn/server/internal/zabbix"
)

const recentHostLimit = 8

// Overview is what the Explore tab shows before a search.
type Overview struct {
	HostCount int
	// FollowedHosts has the hosts with the worst problems first.
	FollowedHosts []Host
	// MissingFollowedHostIDs names the followed hosts that Zabbix no longer returns.
	MissingFollowedHostIDs []string
	// RecentHosts is newest first and excludes FollowedHosts.
	RecentHosts []Host
}

// GetOverview omits recent hosts that Zabbix no longer returns.
func (s Server) GetOverview(ctx context.Context) (Overview, error) {
	hostCount, err := loadCached(ctx, s, "host count", func(ctx context.Context, client *zabbix.Client) (int, error) {
		return client.CountHosts(ctx)
	})
	if err != nil {
		return Overview{}, err
	}
	followedIDs, err := s.listFollowedHostIDs(ctx)
	if err != nil {
		return Overview{}, err
	}
	recentIDs, err := s.listRecentHostIDs(ctx)
	if err != nil {
		return Overview{}, err
	}
	hosts, err := s.listHosts(ctx, slices.Concat(followedIDs, recentIDs))
	overview := Overview{HostCount: hostCount, MissingFollowedHostIDs: listMissingIDs(followedIDs, hosts)}
	for _, host := range hosts {
		if slices.Contains(followedIDs, host.ID) {
			overview.FollowedHosts = append(overview.FollowedHosts, host)
		} else {
			overview.RecentHosts = append(overview.RecentHosts, host)
		}
	}
	slices.SortStableFunc(overview.FollowedHosts, func(a, b Host) int { return getSeverityRank(b) - getSeverityRank(a) })
	return overview, err
}

// RecordVisit makes hostID the principal's most recent host, and forgets those beyond the limit.
func (s Server) RecordVisit(ctx context.Context, hostID string) error {
	db := s.service.db.WithContext(ctx)
	err := db.Exec(`INSERT INTO host_visits (user_id, server_id, host_id, visited_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, server_id, host_id) DO UPDATE SET visited_at = excluded.visited_at`,
		s.principal.UserID, s.id, hostID, s.service.now()).Error
	if err != nil {
		return fmt.Errorf("record visit of host %s on server %s: %w", hostID, s.id, err)
	}
	recentIDs, err := s.listRecentHostIDs(ctx)
	if err != nil {
		return err
	}
	err = db.Exec("DELETE FROM host_visits WHERE user_id = ? AND server_id = ? AND host_id NOT IN ?", s.principal.UserID, s.id, recentIDs).Error
	if err != nil {
		return fmt.Errorf("delete old host visits on server %s: %w", s.id, err)
	}
	return nil
}

func (s Server) listRecentHostIDs(ctx context.Context) ([]string, error) {
	var hostIDs []string
	err := s.service.db.WithContext(ctx).Table("host_visits").Where("user_id = ? AND server_id = ?", s.principal.UserID, s.id).
		Order("visited_at DESC, host_id").Limit(recentHostLimit).Pluck("host_id", &hostIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list recent hosts of user %s on server %s: %w", s.principal.UserID, s.id, err)
	}
	return hostIDs, nil
}

func getSeverityRank(host Host) int {
	if host.HighestSeverity == nil {
		return -1
	}
	return *host.HighestSeverity
}
