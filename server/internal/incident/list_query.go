package incident

import (
	"context"
	"time"

	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

const listOrder = "incidents.severity DESC, incidents.started_at DESC, incidents.id DESC"

// listQuery selects the first limit incidents after position, which is nil for the first page.
type listQuery struct {
	db        *gorm.DB
	principal account.Principal
	filter    Filter
	now       time.Time
	position  *listPosition
	limit     int
}

// run passes the query to read. It merges one subquery per index range, so that each can stop at limit.
func (q listQuery) run(ctx context.Context, read func(*gorm.DB) error) error {
	var ranges []any
	if q.filter.hasStatus(StatusProblem) {
		ranges = q.selectRanges(StatusProblem, q.filter.Severities)
	}
	switch {
	case !q.filter.hasStatus(StatusResolved):
	case q.filter.hasTextConditions():
		return q.runHistorySearch(ctx, ranges, read)
	default:
		ranges = append(ranges, q.selectRanges(StatusResolved, q.filter.Severities)...)
	}
	return read(q.mergeRanges(q.db.WithContext(ctx), ranges))
}

func (q listQuery) mergeRanges(db *gorm.DB, ranges []any) *gorm.DB {
	return database.WithCustomPlan(db).Table("(?) AS incidents", selectUnion(q.db, ranges)).Order(listOrder).Limit(q.limit)
}

// selectMatches ignores position, and takes status and severities in place of the filter's.
func (q listQuery) selectMatches(status Status, severities []int) *gorm.DB {
	filter := q.filter
	filter.Status, filter.Severities = status, severities
	return filter.Apply(q.db.Table("incidents").Scopes(WhereViewableBy(q.principal)), q.now).Order(listOrder).Limit(q.limit)
}

// selectRanges returns the rest of the severity at position, and the lower severities.
func (q listQuery) selectRanges(status Status, severities []int) []any {
	if q.position == nil {
		return []any{q.selectMatches(status, severities)}
	}
	return []any{
		q.selectMatches(status, severities).Where("incidents.severity = ? AND (incidents.started_at, incidents.id) < (?, ?)",
			q.position.Severity, q.position.StartedAt, q.position.ID),
		q.selectMatches(status, severities).Where("incidents.severity < ?", q.position.Severity),
	}
}
