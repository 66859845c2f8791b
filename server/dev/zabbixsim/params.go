package zabbixsim

import (
	"fmt"
	"maps"
	"slices"
	"strconv"
)

// params are the decoded parameters of a call. Zabbix accepts a scalar for a list, and a string for a number.
type params map[string]any

// has is true for false too: Zabbix's flags act on presence.
func (p params) has(name string) bool {
	return p[name] != nil
}

func (p params) getStrings(name string) []string {
	values, isList := p[name].([]any)
	if !isList && p.has(name) {
		values = []any{p[name]}
	}
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = formatScalar(value)
	}
	return texts
}

func (p params) getInt(name string, defaultValue int64) int64 {
	value, err := strconv.ParseInt(formatScalar(p[name]), 10, 64)
	if err != nil {
		return defaultValue
	}
	return value
}

func (p params) getObject(name string) params {
	object, _ := p[name].(map[string]any)
	return object
}

// newIDFilter returns a predicate that is true when the parameter is absent or lists one of ids.
// An empty list matches nothing.
func (p params) newIDFilter(name string) func(ids ...string) bool {
	isListed := map[string]bool{}
	for _, id := range p.getStrings(name) {
		isListed[id] = true
	}
	isAbsent := !p.has(name)
	return func(ids ...string) bool {
		return isAbsent || slices.ContainsFunc(ids, func(id string) bool { return isListed[id] })
	}
}

// rejectUnknown is the strict validation that problem.get and event.get have from Zabbix 7.0.
func (p params) rejectUnknown(knownParameters, knownFields []string) *rpcError {
	for _, name := range slices.Sorted(maps.Keys(p)) {
		if !slices.Contains(knownParameters, name) {
			return newInvalidParamsError(`Invalid parameter "/": unexpected parameter %q.`, name)
		}
	}
	for index, field := range p.getStrings("output") {
		if field != "extend" && !slices.Contains(knownFields, field) {
			return newInvalidParamsError(`Invalid parameter "/output/%d": value must be one of %q.`, index+1, knownFields)
		}
	}
	return nil
}

func formatScalar(value any) string {
	switch value := value.(type) {
	case nil:
		return ""
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case bool:
		if value {
			return "1"
		}
		return "0"
	default:
		return fmt.Sprint(value)
	}
}
