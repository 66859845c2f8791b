package explore

import (
	"context"
	"fmt"
	"regexp"
	"slices"

	"nocturn/server/internal/incident"
	"nocturn/server/internal/zabbix"
)

var addressFragment = regexp.MustCompile(`^[0-9]*\.[0-9.]+$|^[0-9]+\.$|^[0-9a-f]*:[0-9a-f:]*$`)

// Host is a Zabbix host with the active incidents that Nocturn counts for it.
type Host struct {
	zabbix.HostDetail
	ProblemCount    int
	HighestSeverity *int
}

// SearchHosts matches host names, and IP addresses when query.Text looks like part of one.
func (s Server) SearchHosts(ctx context.Context, query Query) (Page[Host], error) {
	return searchPage(ctx, s, "host search", query, searchNamesAndAddresses, s.listHosts)
}

// GetHost returns apierror.ErrNotFound when Zabbix does not return hostID.
func (s Server) GetHost(ctx context.Context, hostID string) (Host, error) {
	return loadOne(ctx, hostID, s.listHosts)
}

func searchNamesAndAddresses(client *zabbix.Client, ctx context.Context, search zabbix.Search) ([]zabbix.Match, error) {
	matches, err := client.SearchHosts(ctx, search)
	if err != nil || len(search.Words) != 1 || !addressFragment.MatchString(search.Words[0]) {
		return matches, err
	}
	addressMatches, err := client.SearchHostAddresses(ctx, search)
	return append(matches, addressMatches...), err
}

func (s Server) listHosts(ctx context.Context, hostIDs []string) ([]Host, error) {
	details, err := loadDetails(ctx, s, "hosts", hostIDs, (*zabbix.Client).ListHostDetails,
		func(host zabbix.HostDetail) string { return host.ID })
	if err != nil || len(details) == 0 {
		return nil, err
	}
	counts, err := s.countProblems(ctx, hostIDs)
	if err != nil {
		return nil, err
	}
	hosts := make([]Host, len(details))
	for index, detail := range details {
		hosts[index].HostDetail = detail
		if countIndex := slices.IndexFunc(counts, func(count hostProblemCount) bool { return count.HostID == detail.ID }); countIndex >= 0 {
			hosts[index].ProblemCount = counts[countIndex].ProblemCount
			hosts[index].HighestSeverity = &counts[countIndex].HighestSeverity
		}
	}
	return hosts, nil
}

type hostProblemCount struct {
	HostID          string
	ProblemCount    int
	HighestSeverity int
}

// countProblems uses the filter of the host's Problems tab, so that the two agree.
func (s Server) countProblems(ctx context.Context, hostIDs []string) ([]hostProblemCount, error) {
	filter := incident.Filter{Status: incident.StatusProblem, Hosts: s.buildObjectKeys(hostIDs)}
	var counts []hostProblemCount
	err := filter.Apply(s.service.db.WithContext(ctx).Table("incidents"), s.service.now()).
		Joins("CROSS JOIN unnest(incidents.host_ids) AS host_id").
		Select("host_id, count(*) AS problem_count, max(severity) AS highest_severity").
		Group("host_id").Find(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("count problems of %d hosts on server %s: %w", len(hostIDs), s.id, err)
	}
	return counts, nil
}

func (s Server) buildObjectKeys(objectIDs []string) []incident.ObjectKey {
	keys := make([]incident.ObjectKey, len(objectIDs))
	for index, objectID := range objectIDs {
		keys[index] = incident.NewObjectKey(s.id, objectID)
	}
	return keys
}
