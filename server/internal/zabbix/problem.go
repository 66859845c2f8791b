package zabbix

import (
	"context"
	"fmt"
	"strconv"
)

// eventIDField is embedded in the rows of a paged call.
type eventIDField struct {
	EventID int64 `json:"eventid,string"`
}

func (f eventIDField) getEventID() int64 {
	return f.EventID
}

// OpenProblem holds the fields that reveal a change of an open problem.
type OpenProblem struct {
	eventIDField
	TriggerID  string `json:"objectid"`
	Suppressed int    `json:"suppressed,string"`
	EntryCount int    `json:"acknowledges,string"`
	// CauseEventID is 0 unless the problem is a symptom, which exists from Zabbix 6.4.
	CauseEventID int64 `json:"cause_eventid,string"`
}

// ListOpenProblems returns every open problem that the token can read, hidden ones included, by event id.
func (c *Client) ListOpenProblems(ctx context.Context) ([]OpenProblem, error) {
	output := []string{"eventid", "objectid", "suppressed"}
	if c.version.IsAtLeast(6, 4) {
		output = append(output, "cause_eventid")
	}
	return listAfter[OpenProblem](ctx, c, "problem.get", 0, Params{"output": output, "selectAcknowledges": "count"})
}

// ListProblemEventIDs returns the ids above afterID of problem events, open or resolved, in ascending order.
// It omits events that started before minClock, in Unix seconds.
func (c *Client) ListProblemEventIDs(ctx context.Context, afterID, minClock int64) ([]int64, error) {
	params := Params{"output": []string{"eventid"}, "value": 1, "time_from": minClock}
	rows, err := listAfter[eventIDField](ctx, c, "event.get", afterID, params)
	eventIDs := make([]int64, len(rows))
	for index, row := range rows {
		eventIDs[index] = row.EventID
	}
	return eventIDs, err
}

// GetNewestEventID returns the highest id of a trigger event, or 0 when there is none.
func (c *Client) GetNewestEventID(ctx context.Context) (int64, error) {
	var rows []eventIDField
	params := Params{"output": []string{"eventid"}, "sortfield": "eventid", "sortorder": "DESC", "limit": 1}
	if err := c.Call(ctx, "event.get", params, &rows); err != nil || len(rows) == 0 {
		return 0, err
	}
	return rows[0].EventID, nil
}

// GetEventClocks maps each readable id among eventIDs to the Unix time of its event.
func (c *Client) GetEventClocks(ctx context.Context, eventIDs []string) (map[string]int64, error) {
	rows, err := getByIDs[Event](ctx, c, "event.get", "eventids", eventIDs, Params{"output": []string{"eventid", "clock"}})
	clocks := make(map[string]int64, len(rows))
	for _, row := range rows {
		clocks[row.ID] = row.Clock
	}
	return clocks, err
}

// listAfter returns all rows of method whose event id is above afterID.
func listAfter[Row interface{ getEventID() int64 }](ctx context.Context, client *Client, method string, afterID int64, params Params) ([]Row, error) {
	params["sortfield"], params["sortorder"], params["limit"] = "eventid", "ASC", pageSize
	var rows []Row
	for {
		params["eventid_from"] = strconv.FormatInt(afterID+1, 10)
		var page []Row
		if err := client.Call(ctx, method, params, &page); err != nil {
			return nil, err
		}
		rows = append(rows, page...)
		if len(page) < pageSize {
			return rows, nil
		}
		lastID := page[len(page)-1].getEventID()
		if lastID <= afterID {
			return nil, fmt.Errorf("%s ignored eventid_from %d: %w", method, afterID+1, errNotAPI)
		}
		afterID = lastID
	}
}
