package explore

import (
	"context"
	"slices"

	"nocturn/server/internal/zabbix"
)

// Trigger is a Zabbix trigger with the item that best illustrates it.
type Trigger struct {
	zabbix.TriggerDetail
	// MetricItemID is nil when the trigger reads no numeric item.
	MetricItemID *string
}

// SearchTriggers matches the names of triggers and of their hosts.
func (s Server) SearchTriggers(ctx context.Context, query Query) (Page[Trigger], error) {
	return searchPage(ctx, s, "trigger search", query, includeHostMatches((*zabbix.Client).SearchTriggers), s.listTriggers)
}

// GetTrigger returns apierror.ErrNotFound when Zabbix does not return triggerID.
func (s Server) GetTrigger(ctx context.Context, triggerID string) (Trigger, error) {
	return loadOne(ctx, triggerID, s.listTriggers)
}

func (s Server) listTriggers(ctx context.Context, triggerIDs []string) ([]Trigger, error) {
	details, err := loadDetails(ctx, s, "triggers", triggerIDs, (*zabbix.Client).ListTriggerDetails,
		func(trigger zabbix.TriggerDetail) string { return trigger.ID })
	triggers := make([]Trigger, len(details))
	for index, detail := range details {
		triggers[index] = Trigger{TriggerDetail: detail, MetricItemID: selectMetricItem(detail)}
	}
	return triggers, err
}

// selectMetricItem prefers an item with a threshold over any other numeric item.
func selectMetricItem(trigger zabbix.TriggerDetail) *string {
	var metricItemID *string
	for _, item := range trigger.Items {
		if !item.ValueType.IsNumeric() {
			continue
		}
		if len(listThresholds(trigger, item.ID)) > 0 {
			return &item.ID
		}
		if metricItemID == nil {
			metricItemID = &item.ID
		}
	}
	return metricItemID
}

// listThresholds returns the thresholds that trigger sets for itemID.
func listThresholds(trigger zabbix.TriggerDetail, itemID string) []Threshold {
	itemIndex := slices.IndexFunc(trigger.Items, func(item zabbix.TriggerItem) bool { return item.ID == itemID })
	if itemIndex < 0 {
		return nil
	}
	item := trigger.Items[itemIndex]
	hostIndex := slices.IndexFunc(trigger.Hosts, func(host zabbix.HostReference) bool { return host.ID == item.HostID })
	if hostIndex < 0 {
		return nil
	}
	thresholds := parseThresholds(trigger.Expression, "/"+trigger.Hosts[hostIndex].TechnicalName+"/"+item.Key)
	for index := range thresholds {
		thresholds[index].TriggerID, thresholds[index].Severity = trigger.ID, trigger.Severity
	}
	return thresholds
}
