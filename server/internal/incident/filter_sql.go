package incident

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// Apply adds the filter's conditions to a query on incidents. It does not check access.
func (f Filter) Apply(query *gorm.DB, now time.Time) *gorm.DB {
	query = f.applyCounterFields(query).Where("incidents.hidden_reason = ''")
	if !f.IncludeSuppressed {
		query = query.Where("NOT incidents.suppressed")
	}
	query = whereAnyObject(query, f.Hosts, "incidents.host_ids && ?")
	query = whereAnyObject(query, f.Triggers, "incidents.trigger_id <> '' AND incidents.trigger_id = ANY(?)")
	query = whereContainsAll(query, "incidents.search_text", splitSearchWords(f.Text))
	query = whereContainsAll(query, "incidents.tag_text", parseTagTerms(f.Tags))
	if earliestStart := f.getEarliestStart(now); earliestStart != nil {
		query = query.Where("incidents.started_at >= ?", *earliestStart)
	}
	if f.To != nil {
		query = query.Where("incidents.started_at < ?", *f.To)
	}
	return query
}

// applyCounterFields adds the conditions on the columns that incident_count_deltas has too.
func (f Filter) applyCounterFields(query *gorm.DB) *gorm.DB {
	// The order indexes start with severity, so the condition is present even when it matches all.
	query = query.Where(f.getStatusCondition()).Where("incidents.severity IN ?", f.listSeverities())
	if f.Acknowledged != nil {
		query = query.Where("incidents.acknowledged = ?", *f.Acknowledged)
	}
	if len(f.SourceIDs) > 0 {
		query = query.Where("incidents.source_id = ANY(?)", database.Array[uuid.UUID](f.SourceIDs))
	}
	if len(f.HostGroups) > 0 {
		query = query.Where("incidents.host_groups && ?", database.Array[string](f.HostGroups))
	}
	return query
}

// hasOnlyCounterFields reports whether applyCounterFields covers the whole filter.
func (f Filter) hasOnlyCounterFields() bool {
	return len(f.Hosts) == 0 && len(f.Triggers) == 0 && f.Text == "" && f.Tags == "" &&
		f.PeriodSeconds == 0 && f.From == nil && f.To == nil && !f.IncludeSuppressed
}

// getStatusCondition names each status as a literal, which the partial indexes require.
func (f Filter) getStatusCondition() string {
	switch f.Status {
	case StatusProblem:
		return "incidents.status = 'problem'"
	case StatusResolved:
		return "incidents.status = 'resolved'"
	default:
		return "(incidents.status = 'problem' OR incidents.status = 'resolved')"
	}
}

// whereAnyObject requires idCondition, whose parameter is an array of ids, in any source of keys.
func whereAnyObject(query *gorm.DB, keys []ObjectKey, idCondition string) *gorm.DB {
	if len(keys) == 0 {
		return query
	}
	var conditions []string
	var arguments []any
	for _, group := range groupBySource(keys) {
		conditions = append(conditions, "(incidents.source_id = ? AND "+idCondition+")")
		arguments = append(arguments, group.sourceID, database.Array[string](group.objectIDs))
	}
	return query.Where("("+strings.Join(conditions, " OR ")+")", arguments...)
}

func whereContainsAll(query *gorm.DB, column string, substrings []string) *gorm.DB {
	for _, substring := range substrings {
		query = query.Where(column+" LIKE ?", "%"+database.EscapeLike(substring)+"%")
	}
	return query
}

// selectUnion returns the rows of all queries, of which there must be at least one.
func selectUnion(db *gorm.DB, queries []any) *gorm.DB {
	return db.Raw("(?)"+strings.Repeat(" UNION ALL (?)", len(queries)-1), queries...)
}
