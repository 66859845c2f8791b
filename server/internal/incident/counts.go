package incident

import (
	"context"
	"fmt"
	"strconv"

	"gorm.io/gorm"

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
	queries := make([]any, len(filters))
	for index, filter := range filters {
		queries[index] = s.selectCountRows(principal, filter, strconv.Itoa(index)+" AS filter_index")
	}
	var rows []countRow
	if err := selectUnion(database.WithCustomPlan(s.db.WithContext(ctx)), queries).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("count incidents for %d filters: %w", len(filters), err)
	}
	for _, row := range rows {
		counts[row.FilterIndex].add(row)
	}
	return counts, nil
}

// selectCountRows reads the counters where they cover filter, and the incidents otherwise.
// keyColumn is a select expression that tells the rows of one Counts from another's.
func (s *Service) selectCountRows(principal account.Principal, filter Filter, keyColumn string) *gorm.DB {
	query := s.db.Scopes(WhereViewableBy(principal)).Group("1, 2, 3")
	columns := keyColumn + ", incidents.severity, incidents.acknowledged, "
	if filter.hasOnlyCounterFields() {
		return filter.applyCounterFields(query.Table("incident_count_deltas AS incidents")).
			Select(columns + "sum(incident_count) AS incident_count")
	}
	return filter.Apply(query.Table("incidents"), s.now()).Select(columns + "count(*) AS incident_count")
}
