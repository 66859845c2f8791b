package zabbix

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
)

// ValueType is the type of an item's values. Newer versions have further types.
type ValueType int

// The value types of Zabbix 6.0.
const (
	ValueTypeFloat ValueType = iota
	ValueTypeCharacter
	ValueTypeLog
	ValueTypeUnsigned
	ValueTypeText
)

// IsNumeric reports whether the values can be charted.
func (t ValueType) IsNumeric() bool {
	return t == ValueTypeFloat || t == ValueTypeUnsigned
}

// ValueMapping gives a label to the values that it matches.
type ValueMapping struct {
	Type  int    `json:"type,string"`
	Value string `json:"value"`
	Label string `json:"newvalue"`
}

// ValueMap holds an item's mappings, in the order in which they apply.
type ValueMap []ValueMapping

// UnmarshalJSON reads the value map object, or the empty array that stands for none.
func (m *ValueMap) UnmarshalJSON(encoded []byte) error {
	if encoded[0] == '[' {
		return nil
	}
	var object struct {
		Mappings []ValueMapping `json:"mappings"`
	}
	err := json.Unmarshal(encoded, &object)
	*m = object.Mappings
	return err
}

// ItemDetail is an item with its latest value. Its Triggers have only the id and the state.
type ItemDetail struct {
	ID           string    `json:"itemid"`
	Name         string    `json:"name"`
	ResolvedName string    `json:"name_resolved"`
	Key          string    `json:"key_"`
	Units        string    `json:"units"`
	ValueType    ValueType `json:"value_type,string"`
	// LastValue is "0" and means nothing while LastClock is 0.
	LastValue string          `json:"lastvalue"`
	LastClock int64           `json:"lastclock,string"`
	State     string          `json:"state"`
	Error     string          `json:"error"`
	ValueMap  ValueMap        `json:"valuemap"`
	Hosts     []HostReference `json:"hosts"`
	Triggers  []TriggerDetail `json:"triggers"`
}

// GetName returns the name with user macros expanded, where the version offers that.
func (i ItemDetail) GetName() string {
	return cmp.Or(i.ResolvedName, i.Name)
}

// IsUnsupported reports whether collection fails. The item then keeps its old value.
func (i ItemDetail) IsUnsupported() bool {
	return i.State == "1"
}

// HasProblem reports whether any trigger of the item is in the problem state.
func (i ItemDetail) HasProblem() bool {
	return slices.ContainsFunc(i.Triggers, TriggerDetail.HasProblem)
}

// ListItemDetails returns those of itemIDs that exist, in no defined order.
func (c *Client) ListItemDetails(ctx context.Context, itemIDs []string) ([]ItemDetail, error) {
	fields := []string{"itemid", "name", "key_", "units", "value_type", "lastvalue", "lastclock", "state", "error"}
	if c.version.IsAtLeast(7, 0) {
		fields = append(fields, "name_resolved")
	}
	var items []ItemDetail
	err := c.Call(ctx, "item.get", Params{
		"itemids":        itemIDs,
		"output":         fields,
		"webitems":       true,
		"selectHosts":    []string{"hostid", "name"},
		"selectTriggers": triggerStateFields,
		"selectValueMap": []string{"mappings"},
	}, &items)
	return items, err
}
