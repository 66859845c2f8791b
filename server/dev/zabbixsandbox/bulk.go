package zabbixsandbox

import (
	"context"
	"fmt"
	"strconv"

	"nocturn/server/dev/wait"
	"nocturn/server/internal/zabbix"
)

const (
	bulkHostCount  = 200
	bulkGroupCount = 10
	severityCount  = 6
	// triggerTypeMultiple opens one more problem for each bad value.
	triggerTypeMultiple = 1
)

// Fleet is 200 hosts, "bulk-000" to "bulk-199", in 10 groups. Each has one trigger per severity.
type Fleet struct {
	GroupIDs []string
	HostIDs  []string
	sandbox  *Sandbox
	// faults holds the value that fires each trigger.
	faults []Value
}

// CreateFleet creates the hosts of a Fleet. A sandbox can have one.
func (s *Sandbox) CreateFleet(ctx context.Context) (fleet *Fleet, err error) {
	fleet = &Fleet{sandbox: s}
	var groups, hosts []zabbix.Params
	for index := range bulkGroupCount {
		groups = append(groups, zabbix.Params{"name": fmt.Sprintf("Bulk/%d", index)})
	}
	if fleet.GroupIDs, err = s.Create(ctx, "hostgroup", groups...); err != nil {
		return nil, err
	}
	for index := range bulkHostCount {
		hosts = append(hosts, zabbix.Params{"host": getBulkHostName(index), "groups": []zabbix.Params{{"groupid": fleet.GroupIDs[index%bulkGroupCount]}}})
	}
	if fleet.HostIDs, err = s.Create(ctx, "host", hosts...); err != nil {
		return nil, err
	}
	if err := fleet.createTriggers(ctx); err != nil {
		return nil, err
	}
	return fleet, s.WaitForConfiguration(ctx)
}

func (f *Fleet) createTriggers(ctx context.Context) error {
	var items, triggers []zabbix.Params
	for index, hostID := range f.HostIDs {
		for severity := range severityCount {
			fault := Value{Host: getBulkHostName(index), Key: fmt.Sprintf("fault[%d]", severity), Value: "1"}
			f.faults = append(f.faults, fault)
			items = append(items, NewItem(hostID, fault.Key, zabbix.ValueTypeUnsigned))
			triggers = append(triggers, zabbix.Params{
				"description": fmt.Sprintf("Fault of severity %d on {HOST.NAME}", severity), "priority": severity,
				"expression": fmt.Sprintf("last(/%s/%s)>0", fault.Host, fault.Key), "type": triggerTypeMultiple, "manual_close": 1,
				"tags": []zabbix.Params{{"tag": "service", "value": "bulk"}, {"tag": "fault", "value": strconv.Itoa(severity)}},
			})
		}
	}
	if _, err := f.sandbox.Create(ctx, "item", items...); err != nil {
		return err
	}
	_, err := f.sandbox.Create(ctx, "trigger", triggers...)
	return err
}

// OpenProblems opens count more problems, spread evenly over the triggers, and waits until the API lists them.
func (f *Fleet) OpenProblems(ctx context.Context, count int) error {
	initialCount, err := f.countProblems(ctx)
	if err != nil {
		return err
	}
	values := make([]Value, count)
	for index := range values {
		values[index] = f.faults[index%len(f.faults)]
	}
	if err := f.sandbox.SendValues(ctx, values...); err != nil {
		return err
	}
	err = wait.Until(ctx, WaitTimeout, fmt.Sprintf("%d more problems are open", count), func() (bool, error) {
		openCount, err := f.countProblems(ctx)
		return openCount >= initialCount+count, err
	})
	if err != nil {
		return err
	}
	return f.sandbox.Analyze(ctx)
}

func (f *Fleet) countProblems(ctx context.Context) (int, error) {
	var count string
	if err := f.sandbox.Call(ctx, "problem.get", zabbix.Params{"countOutput": true, "hostids": f.HostIDs}, &count); err != nil {
		return 0, err
	}
	return strconv.Atoi(count)
}

func getBulkHostName(index int) string {
	return fmt.Sprintf("bulk-%03d", index)
}
