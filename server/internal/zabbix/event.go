package zabbix

import (
	"context"
	"encoding/json"
	"slices"
)

// pageSize bounds each result and each id list, so that a call stays within PHP's memory limit.
const pageSize = 1000

// Action is the bitmask of event.acknowledge and of a history entry.
type Action int

// The bits of Action. Newer versions define more, which Nocturn ignores.
const (
	ActionClose          Action = 1
	ActionAcknowledge    Action = 2
	ActionMessage        Action = 4
	ActionChangeSeverity Action = 8
	ActionUnacknowledge  Action = 16
)

// Has reports whether the mask contains bit.
func (a Action) Has(bit Action) bool {
	return a&bit != 0
}

// EventUpdate is one event.acknowledge call.
type EventUpdate struct {
	EventIDs []string
	Action   Action
	// Message holds at most 2,048 characters. When it is not empty, ActionMessage is added to Action.
	Message string
	// Severity applies with ActionChangeSeverity.
	Severity int
}

// Acknowledge writes update. The call is atomic, so one refused event fails all with KindRefused,
// and it is not idempotent: check the history with GetEvents before a retry.
func (c *Client) Acknowledge(ctx context.Context, update EventUpdate) error {
	params := Params{"eventids": update.EventIDs, "action": update.Action}
	if update.Message != "" {
		params["action"] = update.Action | ActionMessage
		params["message"] = update.Message
	}
	if update.Action.Has(ActionChangeSeverity) {
		params["severity"] = update.Severity
	}
	return c.Call(ctx, "event.acknowledge", params, new(json.RawMessage))
}

// Event is a problem event with its history.
type Event struct {
	ID        string `json:"eventid"`
	TriggerID string `json:"objectid"`
	// RecoveryEventID is "0" while the problem is open.
	RecoveryEventID string `json:"r_eventid"`
	Name            string `json:"name"`
	Severity        int    `json:"severity,string"`
	Clock           int64  `json:"clock,string"`
	Acknowledged    int    `json:"acknowledged,string"`
	Suppressed      int    `json:"suppressed,string"`
	// Hosts is empty when the trigger or host was deleted.
	Hosts   []EventHost    `json:"hosts"`
	Tags    []EventTag     `json:"tags"`
	History []HistoryEntry `json:"acknowledges"`
}

// EventHost is a host of an event's trigger.
type EventHost struct {
	ID   string `json:"hostid"`
	Name string `json:"name"`
}

// EventTag is a tag of an event.
type EventTag struct {
	Tag   string `json:"tag"`
	Value string `json:"value"`
}

// HistoryEntry is one update of a problem. The names are empty when the token's user cannot see the author.
type HistoryEntry struct {
	ID          int64  `json:"acknowledgeid,string"`
	Clock       int64  `json:"clock,string"`
	Action      Action `json:"action,string"`
	Message     string `json:"message"`
	OldSeverity int    `json:"old_severity,string"`
	NewSeverity int    `json:"new_severity,string"`
	Username    string `json:"username"`
	FirstName   string `json:"name"`
	Surname     string `json:"surname"`
}

// GetEvents returns the problem events among eventIDs that the token can read, in no defined order.
func (c *Client) GetEvents(ctx context.Context, eventIDs []string) ([]Event, error) {
	return getByIDs[Event](ctx, c, "event.get", "eventids", eventIDs, Params{
		"value":              1,
		"output":             []string{"eventid", "objectid", "r_eventid", "name", "severity", "clock", "acknowledged", "suppressed"},
		"selectHosts":        []string{"hostid", "name"},
		"selectTags":         "extend",
		"selectAcknowledges": "extend",
	})
}

// HistoryEntryCount is the length of an event's history.
type HistoryEntryCount struct {
	EventID    string `json:"eventid"`
	Clock      int64  `json:"clock,string"`
	EntryCount int    `json:"acknowledges,string"`
}

// CountHistoryEntries returns a count for each problem event among eventIDs that the token can read.
func (c *Client) CountHistoryEntries(ctx context.Context, eventIDs []string) ([]HistoryEntryCount, error) {
	params := Params{"value": 1, "output": []string{"eventid", "clock"}, "selectAcknowledges": "count"}
	return getByIDs[HistoryEntryCount](ctx, c, "event.get", "eventids", eventIDs, params)
}

// getByIDs calls method once per chunk of ids, which it stores in params[idParameter], and joins the rows.
func getByIDs[Row any](ctx context.Context, client *Client, method, idParameter string, ids []string, params Params) ([]Row, error) {
	var rows []Row
	for chunk := range slices.Chunk(ids, pageSize) {
		params[idParameter] = chunk
		var page []Row
		if err := client.Call(ctx, method, params, &page); err != nil {
			return nil, err
		}
		rows = append(rows, page...)
	}
	return rows, nil
}
