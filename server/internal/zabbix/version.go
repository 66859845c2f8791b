package zabbix

import (
	"fmt"
	"maps"
)

// Version is a Zabbix version such as "7.0.12".
type Version string

// IsAtLeast reports whether the version is major.minor or later. It is false for a malformed version.
func (v Version) IsAtLeast(major, minor int) bool {
	var actualMajor, actualMinor int
	if _, err := fmt.Sscanf(string(v), "%d.%d", &actualMajor, &actualMinor); err != nil {
		return false
	}
	return actualMajor > major || actualMajor == major && actualMinor >= minor
}

// usesAuthorizationHeader is false while the auth field is accepted, because proxies often drop the header.
func (v Version) usesAuthorizationHeader() bool {
	return v.IsAtLeast(7, 2)
}

// renamedParameters lists each parameter with its name before the version major.minor.
var renamedParameters = []struct {
	method, name, previousName string
	major, minor               int
}{
	{"host.get", "selectHostGroups", "selectGroups", 6, 2},
	{"trigger.get", "selectHostGroups", "selectGroups", 6, 2},
	{"event.get", "selectAcknowledges", "select_acknowledges", 7, 0},
}

func (v Version) adaptParams(method string, params Params) Params {
	adapted := Params{}
	maps.Copy(adapted, params)
	for _, renamed := range renamedParameters {
		value, isPresent := adapted[renamed.name]
		if isPresent && renamed.method == method && !v.IsAtLeast(renamed.major, renamed.minor) {
			delete(adapted, renamed.name)
			adapted[renamed.previousName] = value
		}
	}
	return adapted
}

// HostGroup is a host group as the API returns it.
type HostGroup struct {
	ID   string `json:"groupid"`
	Name string `json:"name"`
}

// HostGroupFields is embedded in the result of a call with selectHostGroups, whose field name depends on the version.
type HostGroupFields struct {
	Groups     []HostGroup `json:"groups"`
	HostGroups []HostGroup `json:"hostgroups"`
}

// GetHostGroups returns the groups from the field that the server filled.
func (f HostGroupFields) GetHostGroups() []HostGroup {
	if f.HostGroups != nil {
		return f.HostGroups
	}
	return f.Groups
}
