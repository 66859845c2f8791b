package ingest

import (
	"context"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

func (s *Service) saveOptions(ctx context.Context, source Source, batch change.Batch) error {
	db, options := s.db.WithContext(ctx), listOptions(batch)
	// A webhook's host is identified by its name, so it is never renamed.
	if source.Kind == incident.SourceKindWebhook {
		return s.webhookOptions.Save(db, source.ID, options)
	}
	return options.Save(db, source.ID)
}

// listOptions returns the host groups, hosts and triggers that batch names.
func listOptions(batch change.Batch) incident.OptionSet {
	options := incident.OptionSet{}
	for _, problem := range batch.Problems {
		addHostOptions(options, problem.Hosts, problem.HostGroups)
		if problem.TriggerID != "" && len(problem.Hosts) > 0 {
			options.Add(incident.OptionKindTrigger, problem.TriggerID, problem.Name, problem.Hosts[0].Name)
		}
	}
	for _, host := range batch.Inventory {
		addHostOptions(options, []change.Host{host.Host}, host.Groups)
	}
	return options
}

func addHostOptions(options incident.OptionSet, hosts []change.Host, groups []change.HostGroup) {
	for _, host := range hosts {
		options.Add(incident.OptionKindHost, getHostID(host), host.Name, "")
	}
	for _, group := range groups {
		options.Add(incident.OptionKindHostGroup, group.Name, group.Name, "")
	}
}
