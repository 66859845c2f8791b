package incident

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// Counts summarises the incidents that match a filter.
type Counts struct {
	Total          int
	Unacknowledged int
	BySeverity     [SeverityCount]int
}

// countRow is the number of incidents with one severity and acknowledgment state.
type countRow struct {
	FilterIndex   int
	HostGroup     string
	Severity      int
	Acknowledged  bool
	IncidentCount int
}

// GetHighestSeverity returns nil when no incident is counted.
func (c *Counts) GetHighestSeverity() *int {
	for severity := SeverityCount - 1; severity >= 0; severity-- {
		if c.BySeverity[severity] > 0 {
			return &severity
		}
	}
	return nil
}

func (c *Counts) add(row countRow) {
	c.Total += row.IncidentCount
	c.BySeverity[row.Severity] += row.IncidentCount
	if !row.Acknowledged {
		c.Unacknowledged += row.IncidentCount
	}
}

// Count returns the counts of the incidents that List returns for filter.
func (s *Service) Count(ctx context.Context, principal account.Principal, filter Filter) (Counts, error) {
	if err := filter.Validate(); err != nil {
		return Counts{}, err
	}
	counts, err := s.CountEach(ctx, principal, []Filter{filter})
	if err != nil {
		return Counts{}, err
	}
	return counts[0], nil
}

// CountEach returns the counts of each of filters, from one statement.
func (s *Service) CountEach(ctx context.Context, principal account.Principal, filters []Filter) ([]Counts, error) {
	counts := make([]Counts, len(filters))
	if len(filters) == 0 {
		return counts, nil
	}
	rows, err := s.readCountRows(ctx, principal, filters)
	if err != nil {
		return nil, fmt.Errorf("count incidents for %d filters: %w", len(filters), err)
	}
	for _, row := range rows {
		counts[row.FilterIndex].add(row)
	}
	return counts, nil
}

// allowParallelScanSQL enables parallel workers for a company with enough open incidents to repay their start.
// The planner cannot decide that, since it goes by the size of the whole table.
const allowParallelScanSQL = `
	SELECT set_config('max_parallel_workers_per_gather', '2', true)
	FROM incident_count_deltas WHERE company_id = ? AND status = 'problem' HAVING sum(incident_count) >= 30000`

func (s *Service) readCountRows(ctx context.Context, principal account.Principal, filters []Filter) (rows []countRow, err error) {
	read := func(db *gorm.DB) error {
		return selectUnion(database.WithCustomPlan(db), s.listCountQueries(principal, filters)).Scan(&rows).Error
	}
	if !slices.ContainsFunc(filters, Filter.hasTextConditions) {
		err = read(s.db.WithContext(ctx))
		return rows, err
	}
	err = database.RunPipeline(ctx, s.db, func(tx *gorm.DB) error {
		if err := database.Queue(tx, allowParallelScanSQL, principal.CompanyID); err != nil {
			return err
		}
		return read(tx)
	})
	return rows, err
}

// listCountQueries reads the counters where they cover a filter, and the incidents otherwise.
func (s *Service) listCountQueries(principal account.Principal, filters []Filter) (queries []any) {
	// Open incidents have an index of hosts but none of texts, so the filters that name no host share one scan.
	var openSearches []openSearch
	for index, filter := range filters {
		keyColumn := strconv.Itoa(index) + " AS filter_index"
		if filter.hasOnlyCounterFields() {
			queries = append(queries, s.sumCounters(principal, filter, keyColumn))
			continue
		}
		if !filter.hasTextConditions() {
			queries = append(queries, filter.Apply(s.countIncidents(principal, keyColumn), s.now()))
			continue
		}
		switch openFilter := filter.withStatus(StatusProblem); {
		case !filter.hasStatus(StatusProblem):
		case len(filter.Hosts) > 0:
			queries = append(queries, openFilter.Apply(s.countIncidents(principal, keyColumn), s.now()))
		default:
			openSearches = append(openSearches, openSearch{index, openFilter.buildCondition(s.now())})
		}
		if filter.hasStatus(StatusResolved) {
			queries = append(queries, filter.withStatus(StatusResolved).Apply(s.countIncidents(principal, keyColumn), s.now()).
				Where(textHashSQL+" IN (?)", selectMatchingTexts(s.db, principal, filter).Select("text_hash")))
		}
	}
	if len(openSearches) > 0 {
		queries = append(queries, s.countOpenSearches(principal, openSearches))
	}
	return queries
}

// openSearch is the condition of a filter that searches the text of open incidents.
type openSearch struct {
	filterIndex int
	condition   clause.Expression
}

func (s *Service) countOpenSearches(principal account.Principal, searches []openSearch) *gorm.DB {
	cases, conditions := make([]string, len(searches)), make([]any, len(searches))
	for index, search := range searches {
		cases[index], conditions[index] = fmt.Sprintf("CASE WHEN ? THEN %d END", search.filterIndex), search.condition
	}
	keyColumn := "unnest(array_remove(ARRAY[" + strings.Join(cases, ", ") + "], NULL)) AS filter_index"
	return s.countIncidents(principal, keyColumn, conditions...).Where("(?"+strings.Repeat(" OR ?", len(searches)-1)+")", conditions...)
}

// countIncidents selects countRows. keyColumn, with its arguments, tells the rows of one Counts from another's.
func (s *Service) countIncidents(principal account.Principal, keyColumn string, arguments ...any) *gorm.DB {
	return s.db.Table("incidents").Scopes(WhereViewableBy(principal)).Group("1, 2, 3").
		Select(keyColumn+", incidents.severity, incidents.acknowledged, count(*) AS incident_count", arguments...)
}

// sumCounters selects the countRows of a filter that has only counter fields.
func (s *Service) sumCounters(principal account.Principal, filter Filter, keyColumn string) *gorm.DB {
	return s.db.Table("incident_count_deltas AS incidents").Scopes(WhereViewableBy(principal)).Group("1, 2, 3").
		Select(keyColumn + ", incidents.severity, incidents.acknowledged, sum(incident_count) AS incident_count").
		Where(filter.buildSeverityCondition()).Clauses(filter.listCounterConditions()...)
}
