package zabbix

import (
	"context"
	"strings"
)

// Search selects monitored hosts, triggers or items.
type Search struct {
	// Words must occur in this order, in any letter case. Without words everything matches.
	Words []string
	// HostIDs restricts the search unless it is nil.
	HostIDs []string
	Limit   int
}

// Match is one search result.
type Match struct {
	ID         string
	HasProblem bool
}

func (s Search) buildParams(fields ...string) Params {
	params := Params{"limit": s.Limit}
	if s.HostIDs != nil {
		params["hostids"] = s.HostIDs
	}
	if len(s.Words) > 0 {
		patterns := map[string]string{}
		for _, field := range fields {
			patterns[field] = "*" + strings.Join(s.Words, "*") + "*"
		}
		params["search"], params["searchWildcardsEnabled"] = patterns, true
		// searchByAny also joins "filter" with Zabbix's implicit filter by OR, so it is set only where needed.
		params["searchByAny"] = len(fields) > 1
	}
	return params
}

// SearchHosts matches the visible and the technical name, and orders by name.
func (c *Client) SearchHosts(ctx context.Context, search Search) ([]Match, error) {
	return c.searchHosts(ctx, search.buildParams("name", "host"))
}

// SearchHostAddresses is separate from SearchHosts, since a search by address drops hosts without an interface.
func (c *Client) SearchHostAddresses(ctx context.Context, search Search) ([]Match, error) {
	return c.searchHosts(ctx, search.buildParams("ip"))
}

func (c *Client) searchHosts(ctx context.Context, params Params) ([]Match, error) {
	params["output"], params["monitored_hosts"], params["sortfield"] = []string{"hostid"}, true, "name"
	return listMatches(ctx, c, "host.get", params, func(host HostDetail) Match { return Match{ID: host.ID} })
}

// SearchTriggers matches the trigger's name before macro expansion, and orders by severity.
// When search.Limit cuts the result, the triggers in the problem state are added in front of it.
func (c *Client) SearchTriggers(ctx context.Context, search Search) ([]Match, error) {
	params := search.buildParams("description")
	matches, err := c.searchTriggers(ctx, params)
	if err != nil || len(matches) < search.Limit {
		return matches, err
	}
	params["filter"] = Params{"value": 1}
	problems, err := c.searchTriggers(ctx, params)
	return append(problems, matches...), err
}

func (c *Client) searchTriggers(ctx context.Context, params Params) ([]Match, error) {
	params["output"], params["monitored"] = []string{"triggerid", "value"}, true
	params["sortfield"], params["sortorder"] = []string{"priority", "description", "triggerid"}, []string{"DESC", "ASC", "ASC"}
	return listMatches(ctx, c, "trigger.get", params, func(trigger TriggerDetail) Match {
		return Match{ID: trigger.ID, HasProblem: trigger.HasProblem()}
	})
}

// SearchItems matches the item's name and key, and orders by name.
func (c *Client) SearchItems(ctx context.Context, search Search) ([]Match, error) {
	params := search.buildParams("name", "key_")
	params["output"], params["monitored"], params["webitems"] = []string{"itemid"}, true, true
	params["sortfield"], params["selectTriggers"] = []string{"name", "itemid"}, triggerStateFields
	return listMatches(ctx, c, "item.get", params, func(item ItemDetail) Match {
		return Match{ID: item.ID, HasProblem: item.HasProblem()}
	})
}

func listMatches[Row any](ctx context.Context, client *Client, method string, params Params, toMatch func(Row) Match) ([]Match, error) {
	var rows []Row
	if err := client.Call(ctx, method, params, &rows); err != nil {
		return nil, err
	}
	matches := make([]Match, len(rows))
	for index, row := range rows {
		matches[index] = toMatch(row)
	}
	return matches, nil
}
