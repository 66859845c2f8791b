package incident

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// maxTextCount bounds the texts that a list reads by hash. When more match, a scan in list order fills a page sooner.
const maxTextCount = 100

const listKeySQL = "(incidents.severity, incidents.started_at, incidents.id)"

// incidentsOfTextsSQL joins each text, from two parallel arrays, to a subquery with a limit.
const incidentsOfTextsSQL = `unnest(?::uuid[], ?::smallint[]) WITH ORDINALITY AS texts (text_hash, severity, rank),
	LATERAL (? LIMIT ?) AS incidents`

// resolvedText is the key of a row of resolved_texts.
type resolvedText struct {
	TextHash uuid.UUID
	Severity int
}

// runHistorySearch uses one snapshot: an incident that resolved between two statements would otherwise be skipped.
func (q listQuery) runHistorySearch(ctx context.Context, ranges []any, read func(*gorm.DB) error) error {
	return q.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		texts, remainingSeverities, err := q.findTexts(tx)
		if err != nil {
			return err
		}
		if len(texts) > 0 {
			page, err := q.selectPageOfTexts(tx, texts)
			if err != nil {
				return err
			}
			ranges = append(ranges, page)
		}
		if len(remainingSeverities) > 0 {
			ranges = append(ranges, q.selectRanges(StatusResolved, remainingSeverities)...)
		}
		if len(ranges) == 0 {
			return nil
		}
		return read(q.mergeRanges(tx, ranges))
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// findTexts returns the matching texts from the highest severity down. The severity in which they exceed
// maxTextCount, and the lower ones, are left out of texts and returned as remainingSeverities.
func (q listQuery) findTexts(tx *gorm.DB) (texts []resolvedText, remainingSeverities []int, err error) {
	query := selectMatchingTexts(database.WithCustomPlan(tx), q.principal, q.filter)
	if q.position != nil {
		query = query.Where("incidents.severity <= ?", q.position.Severity)
	}
	if err := query.Select("text_hash, severity").Order("severity DESC").Limit(maxTextCount + 1).Scan(&texts).Error; err != nil {
		return nil, nil, fmt.Errorf("search resolved texts: %w", err)
	}
	if len(texts) <= maxTextCount {
		return texts, nil, nil
	}
	lastSeverity := texts[maxTextCount].Severity
	texts = slices.DeleteFunc(texts, func(text resolvedText) bool { return text.Severity == lastSeverity })
	remainingSeverities = slices.DeleteFunc(slices.Clone(q.filter.listSeverities()), func(severity int) bool { return severity > lastSeverity })
	return texts, remainingSeverities, nil
}

// selectPageOfTexts avoids reading a whole page from each text. It first samples a few incidents of each,
// more of those with a high severity: the real page cannot end later than a page of that sample does.
func (q listQuery) selectPageOfTexts(tx *gorm.DB, texts []resolvedText) (*gorm.DB, error) {
	var hashes database.Array[uuid.UUID]
	var severities database.Array[int]
	for index, text := range texts {
		if !slices.Contains(texts[:index], text) {
			hashes, severities = append(hashes, text.TextHash), append(severities, text.Severity)
		}
	}
	var ends []listPosition
	err := database.WithCustomPlan(tx).Table(incidentsOfTextsSQL, hashes, severities, q.selectOfText(), gorm.Expr("1 + ? / rank", q.limit)).
		Select("incidents.severity, started_at, id").Order(listOrder).Offset(q.limit - 1).Limit(1).Scan(&ends).Error
	if err != nil {
		return nil, fmt.Errorf("sample the incidents of %d texts: %w", len(hashes), err)
	}
	incidents := q.selectOfText()
	if len(ends) > 0 {
		incidents = incidents.Where(listKeySQL+" >= (?, ?, ?)", ends[0].Severity, ends[0].StartedAt, ends[0].ID)
	}
	return q.db.Table(incidentsOfTextsSQL, hashes, severities, incidents, q.limit).Select("incidents.*").Order(listOrder).Limit(q.limit), nil
}

// selectOfText is the subquery of incidentsOfTextsSQL. The text implies the filter's severities and text conditions.
func (q listQuery) selectOfText() *gorm.DB {
	query := q.db.Table("incidents").Scopes(WhereViewableBy(q.principal)).
		Where(textHashSQL + " = texts.text_hash AND incidents.severity = texts.severity").
		Clauses(q.filter.withStatus(StatusResolved).listStateConditions(q.now)...).Order(listOrder)
	if q.position != nil {
		return query.Where(listKeySQL+" < (?, ?, ?)", q.position.Severity, q.position.StartedAt, q.position.ID)
	}
	return query
}
