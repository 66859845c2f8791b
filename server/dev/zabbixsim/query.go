package zabbixsim

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// row holds the fields of one object. Every value is sent as a string.
type row map[string]any

// relation is the answer to a select parameter.
type relation struct {
	field string
	rows  []row
	// isSingle sends the only row as an object, and no row as an empty array.
	isSingle bool
}

// resource describes how a get method presents objects of type T.
type resource[T any] struct {
	// idField is returned whatever the output parameter lists. It is empty for history and trends.
	idField   string
	getFields func(T) row
	// relations is keyed by select parameter.
	relations map[string]func(T) relation
}

// query applies the parameters that all get methods share to objects.
func (r resource[T]) query(p params, objects []T) any {
	type match struct {
		object T
		fields row
	}
	var matches []match
	matchesSearch := newSearchFilter(p)
	for _, object := range objects {
		if fields := r.getFields(object); matchesFilter(p.getObject("filter"), fields) && matchesSearch(fields) {
			matches = append(matches, match{object, fields})
		}
	}
	if p.has("countOutput") {
		return strconv.Itoa(len(matches))
	}
	compareRows := newRowComparator(p)
	slices.SortStableFunc(matches, func(first, second match) int { return compareRows(first.fields, second.fields) })
	matches = matches[:min(len(matches), int(p.getInt("limit", int64(len(matches)))))]

	rows := make([]row, len(matches))
	for index, match := range matches {
		rows[index] = project(match.fields, append(p.getStrings("output"), r.idField), !p.has("output"))
		for parameter, getRelation := range r.relations {
			if p.has(parameter) {
				related := getRelation(match.object)
				rows[index][related.field] = related.project(p.getStrings(parameter))
			}
		}
	}
	return rows
}

func (r relation) project(output []string) any {
	if slices.Equal(output, []string{"count"}) {
		return strconv.Itoa(len(r.rows))
	}
	rows := make([]row, len(r.rows))
	for index, fields := range r.rows {
		rows[index] = project(fields, output, false)
	}
	if r.isSingle && len(rows) == 1 {
		return rows[0]
	}
	return rows
}

func project(fields row, output []string, includesAll bool) row {
	includesAll = includesAll || slices.Contains(output, "extend")
	projected := row{}
	for name, value := range fields {
		if !includesAll && !slices.Contains(output, name) {
			continue
		}
		if nested, isNested := value.([]row); isNested {
			projected[name] = nested
		} else {
			projected[name] = formatScalar(value)
		}
	}
	return projected
}

func matchesFilter(filter params, fields row) bool {
	for name := range filter {
		if value, isField := fields[name]; isField && !slices.Contains(filter.getStrings(name), formatScalar(value)) {
			return false
		}
	}
	return true
}

// newSearchFilter matches case-insensitive substrings or, with searchWildcardsEnabled, whole patterns with "*".
func newSearchFilter(p params) func(row) bool {
	type term struct {
		field   string
		pattern *regexp.Regexp
	}
	var terms []term
	search := p.getObject("search")
	for field := range search {
		for _, text := range search.getStrings(field) {
			expression := regexp.QuoteMeta(text)
			if p["searchWildcardsEnabled"] == true {
				expression = "^" + strings.ReplaceAll(expression, `\*`, ".*") + "$"
			}
			terms = append(terms, term{field, regexp.MustCompile("(?is)" + expression)})
		}
	}
	return func(fields row) bool {
		matchCount := 0
		for _, term := range terms {
			if term.pattern.MatchString(formatScalar(fields[term.field])) {
				matchCount++
			}
		}
		return matchCount == len(terms) || matchCount > 0 && p["searchByAny"] == true
	}
}

func newRowComparator(p params) func(first, second row) int {
	sortFields, sortOrders := p.getStrings("sortfield"), p.getStrings("sortorder")
	return func(first, second row) int {
		for index, field := range sortFields {
			order := compareValues(first[field], second[field])
			if len(sortOrders) > 0 && sortOrders[min(index, len(sortOrders)-1)] == "DESC" {
				order = -order
			}
			if order != 0 {
				return order
			}
		}
		return 0
	}
}

func compareValues(first, second any) int {
	firstNumber, isNumber := first.(int64)
	if secondNumber, isAlsoNumber := second.(int64); isNumber && isAlsoNumber {
		return cmp.Compare(firstNumber, secondNumber)
	}
	return cmp.Compare(formatScalar(first), formatScalar(second))
}

// selectReadable returns the objects that satisfy isMatch, and none while the token has no permissions.
func selectReadable[T any](s *Simulator, objects []T, isMatch func(T) bool) []T {
	if s.fault == FaultNoPermissions {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(objects), func(object T) bool { return !isMatch(object) })
}

func mapSlice[T, Result any](values []T, convert func(T) Result) []Result {
	results := make([]Result, len(values))
	for index, value := range values {
		results[index] = convert(value)
	}
	return results
}
