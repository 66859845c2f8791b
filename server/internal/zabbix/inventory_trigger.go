package zabbix

import "context"

var triggerStateFields = []string{"triggerid", "value", "status"}

// HostReference is the host of a trigger or an item.
type HostReference struct {
	ID            string `json:"hostid"`
	TechnicalName string `json:"host"`
	Name          string `json:"name"`
}

// TriggerItem is an item that a trigger's expressions read. Key keeps its user macros.
type TriggerItem struct {
	ID        string    `json:"itemid"`
	HostID    string    `json:"hostid"`
	Key       string    `json:"key_"`
	ValueType ValueType `json:"value_type,string"`
}

// TriggerDetail is a trigger with macros expanded in Name and Expression.
type TriggerDetail struct {
	ID         string          `json:"triggerid"`
	Name       string          `json:"description"`
	Expression string          `json:"expression"`
	Severity   int             `json:"priority,string"`
	Value      string          `json:"value"`
	State      string          `json:"state"`
	Status     string          `json:"status"`
	LastChange int64           `json:"lastchange,string"`
	Hosts      []HostReference `json:"hosts"`
	Items      []TriggerItem   `json:"items"`
}

// IsDisabled reports whether the trigger is switched off. It then keeps its last value.
func (t TriggerDetail) IsDisabled() bool {
	return t.Status == "1"
}

// HasProblem reports whether the trigger is enabled and in the problem state.
func (t TriggerDetail) HasProblem() bool {
	return t.Value == "1" && !t.IsDisabled()
}

// IsUnknown reports whether Zabbix could not evaluate the expression.
func (t TriggerDetail) IsUnknown() bool {
	return t.State == "1"
}

// ListTriggerDetails returns those of triggerIDs that exist, in no defined order.
func (c *Client) ListTriggerDetails(ctx context.Context, triggerIDs []string) ([]TriggerDetail, error) {
	var triggers []TriggerDetail
	err := c.Call(ctx, "trigger.get", Params{
		"triggerids":        triggerIDs,
		"output":            []string{"triggerid", "description", "expression", "priority", "value", "state", "status", "lastchange"},
		"expandDescription": true,
		"expandExpression":  true,
		"selectHosts":       []string{"hostid", "host", "name"},
		"selectItems":       []string{"itemid", "hostid", "key_", "value_type"},
	}, &triggers)
	return triggers, err
}
