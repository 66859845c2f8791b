package zabbix

import (
	"context"
	"encoding/json"
	"slices"
)

const haNodeStatusActive = "3"

// InventoryHost is a monitored host with its groups.
type InventoryHost struct {
	HostGroupFields
	ID   string `json:"hostid"`
	Name string `json:"name"`
}

// CountHosts returns the number of monitored hosts that the token can read.
func (c *Client) CountHosts(ctx context.Context) (int, error) {
	var count json.Number
	if err := c.Call(ctx, "host.get", Params{"monitored_hosts": true, "countOutput": true}, &count); err != nil {
		return 0, err
	}
	hostCount, err := count.Int64()
	return int(hostCount), err
}

// ListInventory returns every monitored host that the token can read.
func (c *Client) ListInventory(ctx context.Context) ([]InventoryHost, error) {
	var hosts []InventoryHost
	if err := c.Call(ctx, "host.get", Params{"monitored_hosts": true, "output": []string{"hostid"}}, &hosts); err != nil {
		return nil, err
	}
	hostIDs := make([]string, len(hosts))
	for index, host := range hosts {
		hostIDs[index] = host.ID
	}
	params := Params{"output": []string{"hostid", "name"}, "selectHostGroups": []string{"groupid", "name"}}
	return getByIDs[InventoryHost](ctx, c, "host.get", "hostids", hostIDs, params)
}

// IsServerStopped reports whether no zabbix_server process is active. Only a super admin may read
// that state; for any other token the result is false.
func (c *Client) IsServerStopped(ctx context.Context) (bool, error) {
	type node struct {
		Status string `json:"status"`
	}
	var nodes []node
	err := c.Call(ctx, "hanode.get", Params{"output": []string{"status"}}, &nodes)
	if err != nil {
		return false, ignoreMissingPermission(err)
	}
	return len(nodes) > 0 && !slices.Contains(nodes, node{Status: haNodeStatusActive}), nil
}

// GetPersonalUsername returns the name of the user who owns the client's personal token. It is empty
// when that user's role may not read API tokens.
func (c *Client) GetPersonalUsername(ctx context.Context) (string, error) {
	var rows []struct {
		UserID   string `json:"userid"`
		Username string `json:"username"`
	}
	err := c.Call(ctx, "token.get", Params{"token": c.personalToken, "output": []string{"userid"}}, &rows)
	if err != nil || len(rows) == 0 {
		return "", ignoreMissingPermission(err)
	}
	err = c.Call(ctx, "user.get", Params{"userids": []string{rows[0].UserID}, "output": []string{"username"}}, &rows)
	if err != nil || len(rows) == 0 {
		return "", ignoreMissingPermission(err)
	}
	return rows[0].Username, nil
}

// ignoreMissingPermission is for optional calls with a token that another call has already verified.
func ignoreMissingPermission(err error) error {
	if HasKind(err, KindUnauthorised) || HasKind(err, KindRefused) {
		return nil
	}
	return err
}
