package zabbix

import "context"

// Availability tells whether Zabbix reaches a host's interfaces.
type Availability string

// The values of Availability.
const (
	AvailabilityUnknown     Availability = "unknown"
	AvailabilityAvailable   Availability = "available"
	AvailabilityUnavailable Availability = "unavailable"
)

// HostDetail is a host with its groups and interfaces.
type HostDetail struct {
	HostGroupFields
	ID                string `json:"hostid"`
	Name              string `json:"name"`
	Status            string `json:"status"`
	MaintenanceStatus string `json:"maintenance_status"`
	Interfaces        []struct {
		IP        string `json:"ip"`
		DNS       string `json:"dns"`
		UseIP     string `json:"useip"`
		Main      string `json:"main"`
		Available string `json:"available"`
	} `json:"interfaces"`
}

// IsMonitored reports whether the host is enabled.
func (h HostDetail) IsMonitored() bool {
	return h.Status == "0"
}

// IsInMaintenance reports whether a maintenance period is in effect.
func (h HostDetail) IsInMaintenance() bool {
	return h.MaintenanceStatus == "1"
}

// GetAddress returns the address of the first default interface, or "" without one.
func (h HostDetail) GetAddress() string {
	for _, hostInterface := range h.Interfaces {
		switch {
		case hostInterface.Main != "1":
		case hostInterface.UseIP == "1":
			return hostInterface.IP
		default:
			return hostInterface.DNS
		}
	}
	return ""
}

// GetAvailability returns AvailabilityUnavailable when any interface is unavailable.
func (h HostDetail) GetAvailability() Availability {
	availability := AvailabilityUnknown
	for _, hostInterface := range h.Interfaces {
		switch hostInterface.Available {
		case "1":
			availability = AvailabilityAvailable
		case "2":
			return AvailabilityUnavailable
		}
	}
	return availability
}

// ListHostDetails returns those of hostIDs that exist, in no defined order.
func (c *Client) ListHostDetails(ctx context.Context, hostIDs []string) ([]HostDetail, error) {
	var hosts []HostDetail
	err := c.Call(ctx, "host.get", Params{
		"hostids":          hostIDs,
		"output":           []string{"hostid", "name", "status", "maintenance_status"},
		"selectHostGroups": []string{"groupid", "name"},
		"selectInterfaces": []string{"ip", "dns", "useip", "main", "available"},
	}, &hosts)
	return hosts, err
}
