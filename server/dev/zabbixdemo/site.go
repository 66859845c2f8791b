// Package zabbixdemo fills simulators with the hosts and problems of the demo company.
package zabbixdemo

import (
	"fmt"
	"maps"
	"time"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

// Site is one Zabbix installation of the demo company.
type Site struct {
	*zabbixsim.Simulator
	// minorTriggers are below High. Past and background problems are drawn from them.
	minorTriggers []zabbixsim.Trigger
}

// fleet is a numbered series of similar hosts.
type fleet struct {
	prefix, subnet, group, environment, service string
	hostCount                                   int
	templates                                   []func(time.Time) template
}

var (
	databaseTemplates   = []func(time.Time) template{newDeviceTemplate, newLinuxTemplate, newDatabaseTemplate}
	webTemplates        = []func(time.Time) template{newDeviceTemplate, newLinuxTemplate, newWebTemplate}
	kubernetesTemplates = []func(time.Time) template{newDeviceTemplate, newLinuxTemplate, newKubernetesTemplate}
	storageTemplates    = []func(time.Time) template{newDeviceTemplate, newLinuxTemplate, newStorageTemplate}
	routerTemplates     = []func(time.Time) template{newDeviceTemplate, newRouterTemplate}
)

// NewFrankfurt returns the main site, a Zabbix 7.0 with 34 hosts.
func NewFrankfurt(now func() time.Time) *Site {
	site := newSite(zabbixsim.Version70, now, []fleet{
		{"db-prod", "10.20.4", "Databases", "prod", "orders", 4, databaseTemplates},
		{"db-stage", "10.30.4", "Staging", "staging", "orders", 2, databaseTemplates},
		{"web-prod", "10.20.1", "Web frontends", "prod", "storefront", 6, webTemplates},
		{"web-stage", "10.30.1", "Staging", "staging", "storefront", 2, webTemplates},
		{"pay-api", "10.20.2", "Web frontends", "prod", "payments", 2, webTemplates},
		{"k8s-node", "10.20.8", "Kubernetes", "prod", "platform", 12, kubernetesTemplates},
		{"edge-rtr", "10.20.0", "Network edge", "prod", "network", 4, routerTemplates},
		{"backup", "10.20.9", "Storage", "prod", "backup", 2, storageTemplates},
	})
	site.addProblems(now(), frankfurtProblems, 60)
	return site
}

// NewOslo returns the site in a closed network, a Zabbix 6.0 with 7 hosts.
func NewOslo(now func() time.Time) *Site {
	site := newSite(zabbixsim.Version60, now, []fleet{
		{"osl-wms-db", "172.16.4", "Databases", "prod", "warehouse", 2, databaseTemplates},
		{"osl-rtr", "172.16.0", "Network edge", "prod", "network", 3, routerTemplates},
		{"osl-nas", "172.16.9", "Storage", "prod", "backup", 2, storageTemplates},
	})
	site.addProblems(now(), osloProblems, 10)
	return site
}

func newSite(version zabbix.Version, now func() time.Time, fleets []fleet) *Site {
	site := &Site{Simulator: zabbixsim.New(zabbixsim.Options{Version: version, Now: now})}
	for _, hosts := range fleets {
		for number := 1; number <= hosts.hostCount; number++ {
			name := fmt.Sprintf("%s-%02d", hosts.prefix, number)
			site.AddHost(zabbixsim.Host{Name: name, Address: fmt.Sprintf("%s.%d", hosts.subnet, 10+number), Groups: []string{hosts.group}})
			for _, newTemplate := range hosts.templates {
				site.applyTemplate(name, hosts, newTemplate(now()))
			}
		}
	}
	return site
}

func (s *Site) applyTemplate(hostName string, hosts fleet, applied template) {
	for _, item := range applied.items {
		item.Host = hostName
		s.AddItem(item)
	}
	for _, trigger := range applied.triggers {
		tags := map[string]string{"env": hosts.environment, "service": hosts.service}
		maps.Copy(tags, trigger.Tags)
		trigger.Host, trigger.Tags = hostName, tags
		s.AddTrigger(trigger)
		if trigger.Severity < high {
			s.minorTriggers = append(s.minorTriggers, trigger)
		}
	}
}
