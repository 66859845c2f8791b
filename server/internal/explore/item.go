package explore

import (
	"context"
	"fmt"
	"slices"
	"time"

	"nocturn/server/internal/incident"
	"nocturn/server/internal/zabbix"
)

const (
	valueLimit = 500
	// valueLengthLimit bounds a text value, in characters; Zabbix stores up to 64 KB.
	valueLengthLimit  = 2000
	itemIncidentLimit = 100
)

// ItemValues holds an item's newest values in a range, newest first.
type ItemValues struct {
	TimeRange
	Values      []zabbix.HistoryValue
	IsTruncated bool
}

// SearchItems matches the names and keys of items, and the names of their hosts.
func (s Server) SearchItems(ctx context.Context, query Query) (Page[zabbix.ItemDetail], error) {
	return searchPage(ctx, s, "item search", query, includeHostMatches((*zabbix.Client).SearchItems), s.listItems)
}

// GetItem returns apierror.ErrNotFound when Zabbix does not return itemID.
func (s Server) GetItem(ctx context.Context, itemID string) (zabbix.ItemDetail, error) {
	return loadOne(ctx, itemID, s.listItems)
}

// ListItemValues returns raw values, which is how text and log items are shown.
func (s Server) ListItemValues(ctx context.Context, itemID string, request RangeRequest) (ItemValues, error) {
	timeRange, item, err := s.resolveItemRange(ctx, itemID, request)
	if err != nil {
		return ItemValues{}, err
	}
	key := fmt.Sprint("values ", itemID, " ", request)
	return loadCached(ctx, s, key, func(ctx context.Context, client *zabbix.Client) (ItemValues, error) {
		values, err := client.ListHistory(ctx, zabbix.HistoryQuery{
			ItemIDs: []string{itemID}, ValueType: item.ValueType, From: timeRange.From, To: timeRange.To, Limit: valueLimit + 1,
		})
		for index := range values {
			values[index].Value = truncateValue(values[index].Value)
		}
		return ItemValues{TimeRange: timeRange, Values: values[:min(len(values), valueLimit)], IsTruncated: len(values) > valueLimit}, err
	})
}

// ListItemIncidents returns the incidents of an item's triggers that overlap a range, newest first.
func (s Server) ListItemIncidents(ctx context.Context, itemID string, request RangeRequest) ([]incident.Incident, error) {
	timeRange, item, err := s.resolveItemRange(ctx, itemID, request)
	triggerIDs := listEnabledTriggerIDs(item)
	if err != nil || len(triggerIDs) == 0 {
		return nil, err
	}
	filter := incident.Filter{Triggers: s.buildObjectKeys(triggerIDs), To: new(timeRange.To.Add(time.Second)), IncludeSuppressed: true}
	var incidents []incident.Incident
	err = filter.Apply(incident.SelectIncidents(s.service.db.WithContext(ctx)), s.service.now()).
		Where("(resolved_at IS NULL OR resolved_at >= ?)", timeRange.From).
		Order("started_at DESC, id").Limit(itemIncidentLimit).Find(&incidents).Error
	if err != nil {
		return nil, fmt.Errorf("list incidents of item %s on server %s: %w", itemID, s.id, err)
	}
	return incidents, nil
}

// resolveItemRange validates request before it calls Zabbix.
func (s Server) resolveItemRange(ctx context.Context, itemID string, request RangeRequest) (TimeRange, zabbix.ItemDetail, error) {
	timeRange, err := request.Resolve(s.service.now())
	if err != nil {
		return TimeRange{}, zabbix.ItemDetail{}, err
	}
	item, err := s.GetItem(ctx, itemID)
	return timeRange, item, err
}

func (s Server) listItems(ctx context.Context, itemIDs []string) ([]zabbix.ItemDetail, error) {
	list := func(client *zabbix.Client, ctx context.Context, itemIDs []string) ([]zabbix.ItemDetail, error) {
		items, err := client.ListItemDetails(ctx, itemIDs)
		for index := range items {
			items[index].LastValue = truncateValue(items[index].LastValue)
		}
		return items, err
	}
	return loadDetails(ctx, s, "items", itemIDs, list, func(item zabbix.ItemDetail) string { return item.ID })
}

func listEnabledTriggerIDs(item zabbix.ItemDetail) []string {
	var triggerIDs []string
	for _, trigger := range item.Triggers {
		if !trigger.IsDisabled() {
			triggerIDs = append(triggerIDs, trigger.ID)
		}
	}
	slices.Sort(triggerIDs)
	return triggerIDs
}

func truncateValue(value string) string {
	if characters := []rune(value); len(characters) > valueLengthLimit {
		return string(characters[:valueLengthLimit]) + "…"
	}
	return value
}
