package ingest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"nocturn/server/internal/change"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

// inventory maps host id to host.
type inventory map[string]change.InventoryHost

// describeHosts returns false when one of hostIDs is not in the inventory, as for a disabled host.
func (i inventory) describeHosts(hostIDs []string) (hostNames, groupNames []string, isComplete bool) {
	var groups []change.HostGroup
	for _, hostID := range hostIDs {
		host, isListed := i[hostID]
		if !isListed {
			return nil, nil, false
		}
		hostNames, groups = append(hostNames, host.Name), append(groups, host.Groups...)
	}
	return hostNames, listGroupNames(groups), true
}

// refreshHosts copies changed host names and groups to open incidents. Zabbix creates no event for such a change.
func (s *Service) refreshHosts(ctx context.Context, source Source, reportedHosts []change.InventoryHost) error {
	if len(reportedHosts) == 0 {
		return nil
	}
	hosts := make(inventory, len(reportedHosts))
	for _, host := range reportedHosts {
		hosts[host.ID] = host
	}
	outdatedIDs, err := s.listOutdatedIncidentIDs(ctx, source, hosts)
	if err != nil {
		return err
	}
	for incidentIDs := range slices.Chunk(outdatedIDs, chunkSize) {
		err := s.writer.Write(ctx, func(transaction *incident.Transaction) error {
			revisions, err := transaction.Lock(incident.WhereIDIn(incidentIDs))
			for _, revision := range revisions {
				if hostNames, groupNames, isComplete := hosts.describeHosts(revision.HostIDs); isComplete {
					revision.HostNames, revision.HostGroups = hostNames, groupNames
					revision.UpdateSearchFields()
				}
			}
			return err
		})
		if err != nil {
			return fmt.Errorf("refresh the hosts of %d incidents of source %s: %w", len(incidentIDs), source.ID, err)
		}
	}
	return nil
}

func (s *Service) listOutdatedIncidentIDs(ctx context.Context, source Source, hosts inventory) ([]uuid.UUID, error) {
	var rows []struct {
		IncidentIDs database.Array[uuid.UUID] `gorm:"column:incident_ids"`
		HostIDs     database.Array[string]    `gorm:"column:host_ids"`
		HostNames   database.Array[string]
		HostGroups  database.Array[string]
	}
	err := s.db.WithContext(ctx).Table("incidents").Select("array_agg(id) AS incident_ids, host_ids, host_names, host_groups").
		Where("company_id = ? AND severity IN ?", source.CompanyID, incident.ListSeveritiesFrom(0)).
		Where("source_id = ? AND status = 'problem' AND hidden_reason <> ?", source.ID, change.HiddenRemoved).
		Group("host_ids, host_names, host_groups").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list the hosts of the open incidents of source %s: %w", source.ID, err)
	}
	var outdatedIDs []uuid.UUID
	for _, row := range rows {
		hostNames, groupNames, isComplete := hosts.describeHosts(row.HostIDs)
		if isComplete && (!slices.Equal(hostNames, row.HostNames) || !slices.Equal(groupNames, row.HostGroups)) {
			outdatedIDs = append(outdatedIDs, row.IncidentIDs...)
		}
	}
	return outdatedIDs, nil
}
