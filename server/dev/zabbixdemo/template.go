package zabbixdemo

import (
	"strings"
	"time"

	"nocturn/server/dev/zabbixsim"
)

// Zabbix's severities.
const (
	notClassified = iota
	information
	warning
	average
	high
	disaster
)

const gigabyte = 1 << 30

// The names of the triggers that the demo's problems refer to.
const (
	triggerDataDisk      = "/pgdata: Disk space is critically low (used > 90%)"
	triggerReplication   = "PostgreSQL: Replication lag is high"
	triggerConnections   = "PostgreSQL: Too many connections"
	triggerSlowQueries   = "PostgreSQL: Too many slow queries"
	triggerLoad          = "Linux: Load average is too high"
	triggerCPU           = "Linux: High CPU utilization (> 90% for 5m)"
	triggerMemory        = "Linux: High memory utilization (> 90% for 5m)"
	triggerRootDisk      = "/: Disk space is low (used > 80%)"
	triggerRestart       = "Linux: Host has been restarted"
	triggerConfiguration = "Configuration file has changed"
	triggerDropRate      = "Nginx: High connections drop rate"
	triggerResponseTime  = "Nginx: Response time is high"
	triggerCertificate   = "TLS certificate expires in less than 14 days"
	triggerPodRestarts   = "Kubelet: Containers restart too often"
	triggerPodCount      = "Kubelet: Pod count is near the node's limit"
	triggerLinkDown      = "Interface xe-0/0/1: Link down"
	triggerBandwidth     = "Interface xe-0/0/0: High bandwidth usage (> 90%)"
	triggerTemperature   = "Chassis temperature is above 60 °C"
	triggerBackup        = "Nightly backup took longer than 3 hours"
)

// template holds the items and triggers of one kind of host, without the host's name.
type template struct {
	items    []zabbixsim.Item
	triggers []zabbixsim.Trigger
}

func newGauge(name, key, units string, baseline, amplitude float64) zabbixsim.Item {
	return zabbixsim.Item{Name: name, Key: key, Units: units, Signal: &zabbixsim.Signal{Baseline: baseline, Amplitude: amplitude}}
}

func newUnsignedGauge(name, key, units string, baseline, amplitude float64) zabbixsim.Item {
	item := newGauge(name, key, units, baseline, amplitude)
	item.ValueType = zabbixsim.ValueTypeUnsigned
	return item
}

func newStatus(name, key string) zabbixsim.Item {
	item := newUnsignedGauge(name, key, "", 1, 0)
	item.ValueMap = map[string]string{"0": "Down", "1": "Up", "2": "Link down"}
	return item
}

// newTextItem spaces values 7 minutes apart, with the last just before now.
func newTextItem(name, key string, valueType zabbixsim.ValueType, now time.Time, values ...string) zabbixsim.Item {
	item := zabbixsim.Item{Name: name, Key: key, ValueType: valueType}
	for index, value := range values {
		item.Samples = append(item.Samples, zabbixsim.Sample{At: now.Add(time.Duration(index-len(values)) * 7 * time.Minute), Value: value})
	}
	return item
}

func newThreshold(name string, severity int, itemKey string, threshold, problemValue float64, comments string) zabbixsim.Trigger {
	return zabbixsim.Trigger{
		Name: name, Severity: severity, ItemKey: itemKey, Threshold: threshold, ProblemValue: problemValue, Comments: comments,
		URL: "https://wiki.halden.example/runbooks/" + strings.Split(itemKey, "[")[0],
	}
}

func newDeviceTemplate(now time.Time) template {
	uptime := newUnsignedGauge("System uptime", "system.uptime", "uptime", 0, 0)
	uptime.Signal.Origin = now.Add(-2411 * time.Hour)
	return template{
		items: []zabbixsim.Item{uptime, newStatus("Zabbix agent ping", "agent.ping"), newGauge("CPU utilization", "system.cpu.util", "%", 46, 28)},
		triggers: []zabbixsim.Trigger{
			{Name: triggerConfiguration, Severity: notClassified, Comments: "The checksum of a watched configuration file differs from the last one."},
		},
	}
}

func newLinuxTemplate(now time.Time) template {
	return template{
		items: []zabbixsim.Item{
			newGauge("Load average (1m)", "system.cpu.load", "", 4.2, 3),
			newGauge("Memory utilization", "vm.memory.utilization", "%", 64, 9),
			newUnsignedGauge("Available memory", "vm.memory.size[available]", "B", 21.4*gigabyte, 3*gigabyte),
			newGauge("/: Space utilization", "vfs.fs.size[/,pused]", "%", 58, 2),
			newUnsignedGauge("eth0: Bits received", `net.if.in["eth0"]`, "bps", 412e6, 190e6),
			newGauge("Disk write rate", "vfs.dev.write.rate", "!w/s", 2310, 900),
			newTextItem("Operating system", "system.sw.os", zabbixsim.ValueTypeCharacter, now, "Debian GNU/Linux 12 (bookworm)"),
		},
		triggers: []zabbixsim.Trigger{
			newThreshold(triggerLoad, average, "system.cpu.load", 12, 18.7, "More processes wait for a CPU than the host has cores."),
			newThreshold(triggerCPU, warning, "system.cpu.util", 90, 93, "The host may be slow to respond."),
			newThreshold(triggerMemory, average, "vm.memory.utilization", 90, 94, "The kernel may soon end processes to free memory."),
			newThreshold(triggerRootDisk, warning, "vfs.fs.size[/,pused]", 80, 84, "Rotate logs or extend the volume."),
			{Name: triggerRestart, Severity: information, Comments: "The uptime was less than 10 minutes."},
		},
	}
}

func newDatabaseTemplate(now time.Time) template {
	dataDisk := newThreshold(triggerDataDisk, disaster, "vfs.fs.size[/pgdata,pused]", 90, 96.4,
		"PostgreSQL stops accepting writes when this volume is full. Check the WAL archive first.")
	dataDisk.ForbidsManualClose = true
	return template{
		items: []zabbixsim.Item{
			newGauge("/pgdata: Space utilization", "vfs.fs.size[/pgdata,pused]", "%", 72, 4),
			newUnsignedGauge("Active connections", "pgsql.connections", "", 184, 70),
			newGauge("Replication lag", "pgsql.replication.lag", "s", 1.8, 1.6),
			newUnsignedGauge("Slow queries", "pgsql.queries.slow", "", 3, 3),
			newUnsignedGauge("Last backup", "pgsql.backup.time", "unixtime", float64(now.Add(-5*time.Hour).Unix()), 0),
			newTextItem("PostgreSQL version", "pgsql.version", zabbixsim.ValueTypeText, now, "PostgreSQL 16.4 on x86_64-pc-linux-gnu"),
			newTextItem("PostgreSQL log", "log[/var/log/postgresql/main.log]", zabbixsim.ValueTypeLog, now,
				"LOG: checkpoint complete: wrote 18211 buffers (3.5%)",
				"LOG: archive command failed with exit code 1",
				"WARNING: archiving write-ahead log file \"000000010000A4F2\" failed too many times, will try again later"),
			{Name: "PgBouncer: Waiting clients", Key: "pgbouncer.waiting", ValueType: zabbixsim.ValueTypeUnsigned, Error: "Cannot connect to 127.0.0.1:6432: connection refused."},
			{Name: "Deadlocks per second", Key: "pgsql.deadlocks.rate"},
		},
		triggers: []zabbixsim.Trigger{
			dataDisk,
			newThreshold(triggerReplication, high, "pgsql.replication.lag", 300, 412, "A failover now would lose the writes that the replica lacks."),
			newThreshold(triggerConnections, average, "pgsql.connections", 360, 385, "New clients are refused at 400 connections."),
			newThreshold(triggerSlowQueries, warning, "pgsql.queries.slow", 20, 34, "Queries run longer than 30 seconds."),
		},
	}
}

func newWebTemplate(time.Time) template {
	return template{
		items: []zabbixsim.Item{
			newStatus("Nginx: Service status", "net.tcp.service[https]"),
			newGauge("Nginx: Requests per second", "nginx.requests.rate", "rps", 840, 520),
			newGauge("Nginx: Dropped connections", "nginx.connections.dropped.rate", "", 0.3, 0.3),
			newGauge("Nginx: Response time", "net.tcp.service.perf[https]", "s", 0.085, 0.05),
		},
		triggers: []zabbixsim.Trigger{
			newThreshold(triggerDropRate, average, "nginx.connections.dropped.rate", 2, 5.2, "Nginx has reached worker_connections."),
			newThreshold(triggerResponseTime, warning, "net.tcp.service.perf[https]", 0.5, 0.82, "Check the upstream services."),
			{Name: triggerCertificate, Severity: information, Tags: map[string]string{"scope": "tls"}, Comments: "The automatic renewal has not run."},
		},
	}
}

func newKubernetesTemplate(time.Time) template {
	return template{
		items: []zabbixsim.Item{
			newUnsignedGauge("Kubelet: Running pods", "kube.pods.running", "", 62, 14),
			newUnsignedGauge("Kubelet: Container restarts", "kube.containers.restarts", "", 1, 1),
		},
		triggers: []zabbixsim.Trigger{
			newThreshold(triggerPodRestarts, high, "kube.containers.restarts", 10, 17, "A workload on this node is crash looping."),
			newThreshold(triggerPodCount, warning, "kube.pods.running", 100, 104, "The node schedules at most 110 pods."),
		},
	}
}

func newRouterTemplate(time.Time) template {
	return template{
		items: []zabbixsim.Item{
			newStatus("Interface xe-0/0/1: Operational status", "net.if.status[xe-0/0/1]"),
			newUnsignedGauge("Interface xe-0/0/0: Bits received", "net.if.in[xe-0/0/0]", "bps", 4.6e9, 2.4e9),
			newGauge("Chassis temperature", "sensor.temp.value", "°C", 44, 5),
		},
		triggers: []zabbixsim.Trigger{
			newThreshold(triggerLinkDown, high, "net.if.status[xe-0/0/1]", 1.5, 2, "Traffic has moved to the second carrier."),
			newThreshold(triggerBandwidth, warning, "net.if.in[xe-0/0/0]", 9e9, 9.4e9, "The uplink is close to saturation."),
			newThreshold(triggerTemperature, warning, "sensor.temp.value", 60, 64, "Check the fans and the rack's airflow."),
		},
	}
}

func newStorageTemplate(time.Time) template {
	return template{
		items:    []zabbixsim.Item{newUnsignedGauge("Backup duration", "backup.duration", "s", 7400, 900)},
		triggers: []zabbixsim.Trigger{newThreshold(triggerBackup, information, "backup.duration", 10800, 12300, "The backup overlaps business hours.")},
	}
}
