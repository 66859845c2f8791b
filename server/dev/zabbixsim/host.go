package zabbixsim

import (
	"cmp"
	"fmt"
	"slices"
)

// Host defines a monitored host.
type Host struct {
	// Name is the technical name, by which the control methods refer to the host.
	Name string
	// VisibleName defaults to Name.
	VisibleName string
	Description string
	// Address is the IP address of the agent interface. Without it the host has no interface.
	Address string
	// Groups defaults to "Servers".
	Groups          []string
	IsUnavailable   bool
	IsInMaintenance bool
}

type host struct {
	Host
	id         string
	isDisabled bool
}

// AddHost creates a host and returns its id.
func (s *Simulator) AddHost(definition Host) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.addHost(definition).id
}

// CountHosts returns the number of hosts.
func (s *Simulator) CountHosts() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.hosts)
}

// DeleteHost deletes a host with its items and triggers.
func (s *Simulator) DeleteHost(name string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	deleted := s.requireHost(name)
	for _, candidate := range slices.Clone(s.triggers) {
		if slices.Contains(candidate.hosts, deleted) {
			s.deleteTrigger(candidate)
		}
	}
	s.items = slices.DeleteFunc(s.items, func(candidate *item) bool { return candidate.host == deleted })
	s.hosts = slices.DeleteFunc(s.hosts, func(candidate *host) bool { return candidate == deleted })
}

// SetHostDisabled hides the host's problems without resolving them, or shows them again.
func (s *Simulator) SetHostDisabled(name string, isDisabled bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireHost(name).isDisabled = isDisabled
}

// UpdateHost replaces the visible name and the groups of a host.
func (s *Simulator) UpdateHost(name, visibleName string, groups ...string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.addGroups(groups)
	updated := s.requireHost(name)
	updated.VisibleName, updated.Groups = visibleName, groups
}

func (s *Simulator) addGroups(names []string) {
	for _, name := range names {
		if s.groupIDs[name] == "" {
			s.groupIDs[name] = s.generateID()
		}
	}
}

func (s *Simulator) addHost(definition Host) *host {
	definition.VisibleName = cmp.Or(definition.VisibleName, definition.Name)
	if len(definition.Groups) == 0 {
		definition.Groups = []string{"Servers"}
	}
	s.addGroups(definition.Groups)
	added := &host{Host: definition, id: s.generateID()}
	s.hosts = append(s.hosts, added)
	return added
}

func (s *Simulator) findHost(name string) *host {
	return findFirst(s.hosts, func(candidate *host) bool { return candidate.Name == name })
}

func (s *Simulator) requireHost(name string) *host {
	found := s.findHost(name)
	if found == nil {
		panic(fmt.Sprintf("zabbixsim: unknown host %q", name))
	}
	return found
}

func findFirst[T any](objects []*T, isMatch func(*T) bool) *T {
	if index := slices.IndexFunc(objects, isMatch); index >= 0 {
		return objects[index]
	}
	return nil
}

func (h *host) getID() string {
	return h.id
}

func (h *host) getFields() row {
	return row{
		"hostid": h.id, "host": h.Name, "name": h.VisibleName, "description": h.Description,
		"status": h.isDisabled, "maintenance_status": h.IsInMaintenance,
	}
}

// getSearchableFields adds the interface's address, which host.get searches too.
func (h *host) getSearchableFields() row {
	fields := h.getFields()
	fields["ip"] = h.Address
	return fields
}

func (h *host) getInterfaces() relation {
	if h.Address == "" {
		return relation{field: "interfaces"}
	}
	availability := 1
	if h.IsUnavailable {
		availability = 2
	}
	return relation{field: "interfaces", rows: []row{{
		"interfaceid": h.id, "ip": h.Address, "dns": "", "port": 10050, "useip": 1, "main": 1, "type": 1, "available": availability, "error": "",
	}}}
}

func newHostsRelation(hosts ...*host) relation {
	return relation{field: "hosts", rows: mapSlice(hosts, (*host).getFields)}
}

// addGroupRelations adds the group parameters that the simulated version knows. It ignores the others.
func addGroupRelations[T any](s *Simulator, relations map[string]func(T) relation, getHosts func(T) []*host) {
	add := func(parameter, field string) {
		relations[parameter] = func(object T) relation {
			var names []string
			for _, member := range getHosts(object) {
				names = append(names, member.Groups...)
			}
			slices.Sort(names)
			return relation{field: field, rows: mapSlice(slices.Compact(names), func(name string) row {
				return row{"groupid": s.groupIDs[name], "name": name}
			})}
		}
	}
	if !s.version.IsAtLeast(7, 2) {
		add("selectGroups", "groups")
	}
	if s.version.IsAtLeast(6, 2) {
		add("selectHostGroups", "hostgroups")
	}
}

func (s *Simulator) getHosts(c call) (any, *rpcError) {
	matchesHost := c.newIDFilter("hostids")
	hosts := selectReadable(s, s.hosts, func(candidate *host) bool {
		return matchesHost(candidate.id) && (!c.has("monitored_hosts") || !candidate.isDisabled)
	})
	relations := map[string]func(*host) relation{"selectInterfaces": (*host).getInterfaces}
	addGroupRelations(s, relations, func(object *host) []*host { return []*host{object} })
	return resource[*host]{idField: "hostid", getFields: (*host).getSearchableFields, relations: relations}.query(c.params, hosts), nil
}
