package zabbix

import "context"

// ProblemTrigger holds the fields of a trigger that an incident stores.
type ProblemTrigger struct {
	HostGroupFields
	ID          string `json:"triggerid"`
	Description string `json:"comments"`
	URL         string `json:"url"`
	ManualClose int    `json:"manual_close,string"`
}

// GetProblemTriggers returns the readable triggers among triggerIDs, by id.
func (c *Client) GetProblemTriggers(ctx context.Context, triggerIDs []string) (map[string]ProblemTrigger, error) {
	return c.getTriggersByID(ctx, triggerIDs, Params{
		"output":           []string{"triggerid", "comments", "url", "manual_close"},
		"expandComment":    true,
		"selectHostGroups": []string{"groupid", "name"},
	})
}

// FilterMonitoredTriggers returns those of triggerIDs whose trigger, hosts and items are enabled.
func (c *Client) FilterMonitoredTriggers(ctx context.Context, triggerIDs []string) (map[string]bool, error) {
	return c.filterTriggers(ctx, triggerIDs, Params{"monitored": true})
}

// FilterVisibleTriggers returns the monitored ones of triggerIDs that depend on no trigger in problem state.
func (c *Client) FilterVisibleTriggers(ctx context.Context, triggerIDs []string) (map[string]bool, error) {
	return c.filterTriggers(ctx, triggerIDs, Params{"monitored": true, "skipDependent": true})
}

func (c *Client) filterTriggers(ctx context.Context, triggerIDs []string, params Params) (map[string]bool, error) {
	params["output"] = []string{"triggerid"}
	triggers, err := c.getTriggersByID(ctx, triggerIDs, params)
	isMatch := make(map[string]bool, len(triggers))
	for triggerID := range triggers {
		isMatch[triggerID] = true
	}
	return isMatch, err
}

func (c *Client) getTriggersByID(ctx context.Context, triggerIDs []string, params Params) (map[string]ProblemTrigger, error) {
	rows, err := getByIDs[ProblemTrigger](ctx, c, "trigger.get", "triggerids", triggerIDs, params)
	triggers := make(map[string]ProblemTrigger, len(rows))
	for _, row := range rows {
		triggers[row.ID] = row
	}
	return triggers, err
}
