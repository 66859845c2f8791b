package incident

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/database"
)

// Apply adds the filter's conditions to a query on incidents. It does not check access.
func (f Filter) Apply(query *gorm.DB, now time.Time) *gorm.DB {
	return query.Where(f.buildCondition(now))
}

func (f Filter) buildCondition(now time.Time) clause.Expression {
	conditions := append(f.listStateConditions(now), f.buildSeverityCondition())
	if len(f.Hosts) > 0 {
		conditions = append(conditions, f.buildHostCondition())
	}
	// coalesce hides the selectivity. The planner treats words as independent, so it would expect
	// no match for "disk space low" and read every row, where a scan in list order stops at once.
	if substrings := f.listSubstringConditions(); len(substrings) > 0 {
		conditions = append(conditions, gorm.Expr("coalesce(?, false)", clause.And(substrings...)))
	}
	return clause.And(conditions...)
}

// buildSeverityCondition names the severities even when all match, because the order indexes start with severity.
func (f Filter) buildSeverityCondition() clause.Expression {
	return gorm.Expr("incidents.severity IN ?", f.listSeverities())
}

// listStateConditions covers all but the severities and the text conditions.
func (f Filter) listStateConditions(now time.Time) []clause.Expression {
	conditions := append(f.listCounterConditions(), gorm.Expr("incidents.hidden_reason = ''"))
	if !f.IncludeSuppressed {
		conditions = append(conditions, gorm.Expr("NOT incidents.suppressed"))
	}
	if len(f.Triggers) > 0 {
		conditions = append(conditions, buildObjectCondition(f.Triggers, "incidents.trigger_id <> '' AND incidents.trigger_id = ANY(?)"))
	}
	if earliestStart := f.getEarliestStart(now); earliestStart != nil {
		conditions = append(conditions, gorm.Expr("incidents.started_at >= ?", *earliestStart))
	}
	if f.To != nil {
		conditions = append(conditions, gorm.Expr("incidents.started_at < ?", *f.To))
	}
	return conditions
}

// listCounterConditions covers the columns, besides severity, that incident_count_deltas has too.
func (f Filter) listCounterConditions() []clause.Expression {
	conditions := []clause.Expression{gorm.Expr(f.getStatusCondition())}
	if f.Acknowledged != nil {
		conditions = append(conditions, gorm.Expr("incidents.acknowledged = ?", *f.Acknowledged))
	}
	if len(f.SourceIDs) > 0 {
		conditions = append(conditions, gorm.Expr("incidents.source_id = ANY(?)", database.Array[uuid.UUID](f.SourceIDs)))
	}
	if len(f.HostGroups) > 0 {
		conditions = append(conditions, gorm.Expr("incidents.host_groups && ?", database.Array[string](f.HostGroups)))
	}
	return conditions
}

// hasOnlyCounterFields reports whether the severities and listCounterConditions cover the whole filter.
func (f Filter) hasOnlyCounterFields() bool {
	return len(f.Hosts) == 0 && len(f.Triggers) == 0 && f.Text == "" && f.Tags == "" &&
		f.PeriodSeconds == 0 && f.From == nil && f.To == nil && !f.IncludeSuppressed
}

func (f Filter) buildHostCondition() clause.Expression {
	return buildObjectCondition(f.Hosts, "incidents.host_ids && ?")
}

func (f Filter) listSubstringConditions() []clause.Expression {
	return append(listLikeConditions("incidents.search_text", splitSearchWords(f.Text)),
		listLikeConditions("incidents.tag_text", parseTagTerms(f.Tags))...)
}

// listTextConditions covers the words, tags and hosts, whose columns resolved_texts has too.
func (f Filter) listTextConditions() []clause.Expression {
	if len(f.Hosts) == 0 {
		return f.listSubstringConditions()
	}
	return append(f.listSubstringConditions(), f.buildHostCondition())
}

func (f Filter) hasTextConditions() bool {
	return len(f.listTextConditions()) > 0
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

// buildObjectCondition requires idCondition, whose parameter is an array of ids, in any source of keys.
func buildObjectCondition(keys []ObjectKey, idCondition string) clause.Expression {
	var conditions []string
	var arguments []any
	for _, group := range groupBySource(keys) {
		conditions = append(conditions, "(incidents.source_id = ? AND "+idCondition+")")
		arguments = append(arguments, group.sourceID, database.Array[string](group.objectIDs))
	}
	return gorm.Expr("("+strings.Join(conditions, " OR ")+")", arguments...)
}

func listLikeConditions(column string, substrings []string) []clause.Expression {
	conditions := make([]clause.Expression, len(substrings))
	for index, substring := range substrings {
		conditions[index] = gorm.Expr(column+" LIKE ?", "%"+database.EscapeLike(substring)+"%")
	}
	return conditions
}

// selectUnion returns the rows of all queries, of which there must be at least one.
func selectUnion(db *gorm.DB, queries []any) *gorm.DB {
	return db.Raw("(?)"+strings.Repeat(" UNION ALL (?)", len(queries)-1), queries...)
}
