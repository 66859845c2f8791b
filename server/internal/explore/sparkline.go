package explore

import (
	"context"
	"fmt"
	"time"

	"nocturn/server/internal/zabbix"
)

const (
	sparklinePeriod     = time.Hour
	sparklinePointLimit = 20
)

// Sparkline holds the averages of an item's last hour, oldest first.
type Sparkline struct {
	ItemID string
	Values []float64
}

// ListSparklines returns an entry for each numeric item of itemIDs that has a value in the last hour.
func (s Server) ListSparklines(ctx context.Context, itemIDs []string) ([]Sparkline, error) {
	return loadCached(ctx, s, fmt.Sprint("sparklines", itemIDs), func(ctx context.Context, client *zabbix.Client) ([]Sparkline, error) {
		now := s.service.now()
		valuesByItemID := map[string][]zabbix.HistoryValue{}
		for _, valueType := range []zabbix.ValueType{zabbix.ValueTypeFloat, zabbix.ValueTypeUnsigned} {
			values, err := client.ListHistory(ctx, zabbix.HistoryQuery{
				ItemIDs: itemIDs, ValueType: valueType, From: now.Add(-sparklinePeriod), To: now, Limit: historyPageSize,
			})
			if err != nil {
				return nil, err
			}
			for _, value := range values {
				valuesByItemID[value.ItemID] = append(valuesByItemID[value.ItemID], value)
			}
		}
		return buildSparklines(itemIDs, valuesByItemID)
	})
}

func buildSparklines(itemIDs []string, valuesByItemID map[string][]zabbix.HistoryValue) ([]Sparkline, error) {
	var sparklines []Sparkline
	for _, itemID := range itemIDs {
		samples, err := parseSamples(valuesByItemID[itemID])
		if err != nil {
			return nil, err
		}
		if len(samples) == 0 {
			continue
		}
		sparkline := Sparkline{ItemID: itemID}
		for _, point := range reducePoints(markGaps(samples), sparklinePointLimit) {
			sparkline.Values = append(sparkline.Values, point.Avg)
		}
		sparklines = append(sparklines, sparkline)
	}
	return sparklines, nil
}
