package incident

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// OptionKind names a Filter field that has a picker.
type OptionKind string

// The kinds of filter option.
const (
	OptionKindHostGroup OptionKind = "host_group"
	OptionKindHost      OptionKind = "host"
	OptionKindTrigger   OptionKind = "trigger"
)

// optionColumns selects the key and detail of an Option. Equally named groups of two sources are one option.
var optionColumns = map[OptionKind]string{
	OptionKindHostGroup: "DISTINCT external_id AS key, '' AS detail",
	OptionKindHost:      "source_id || ':' || external_id AS key, sources.name AS detail",
	OptionKindTrigger:   "source_id || ':' || external_id AS key, host_name AS detail",
}

// Option is a host group, host or trigger that a filter can name by Key.
type Option struct {
	Key    string
	Name   string
	Detail string
}

// OptionQuery selects options of one kind. An empty field matches any.
type OptionQuery struct {
	Kind      OptionKind
	Text      string
	SourceIDs []uuid.UUID
	Keys      []string
}

// optionPosition is an offset, because names are too long for a cursor.
type optionPosition struct {
	Offset uint32
}

// ListOptions returns the options of the sources that principal may view, by name.
func (s *Service) ListOptions(ctx context.Context, principal account.Principal, search OptionQuery, page PageRequest) (Page[Option], error) {
	position, err := decodePosition[optionPosition](page)
	if err != nil {
		return Page[Option]{}, err
	}
	query := s.db.WithContext(ctx).Table("(?) AS options", s.selectOptions(principal, search))
	if len(search.Keys) > 0 {
		query = query.Where("key = ANY(?)", database.Array[string](search.Keys))
	}
	offset := int(cmp.Or(position, &optionPosition{}).Offset)
	var options []Option
	if err := query.Order("search_text, key").Offset(offset).Limit(page.Limit + 1).Find(&options).Error; err != nil {
		return Page[Option]{}, fmt.Errorf("list filter options of kind %s: %w", search.Kind, err)
	}
	return newPage(options, page.Limit, func(*Option) optionPosition {
		return optionPosition{Offset: uint32(offset + page.Limit)}
	}), nil
}

func (s *Service) selectOptions(principal account.Principal, search OptionQuery) *gorm.DB {
	query := s.db.Table("filter_options").Select(optionColumns[search.Kind]+", filter_options.name, search_text").
		Joins("JOIN sources ON sources.id = source_id").Where("filter_options.kind = ?", search.Kind)
	if len(search.SourceIDs) > 0 {
		query = query.Where("source_id = ANY(?)", database.Array[uuid.UUID](search.SourceIDs))
	}
	query = whereViewable(query, principal, "sources.company_id", "source_id")
	return query.Clauses(listLikeConditions("search_text", splitSearchWords(search.Text))...)
}

// OptionSet collects the host groups, hosts and triggers that a source reported.
type OptionSet map[optionID]optionRow

type optionID struct {
	Kind       OptionKind `json:"kind"`
	ExternalID string     `json:"external_id"`
}

type optionRow struct {
	optionID
	Name       string `json:"name"`
	HostName   string `json:"host_name"`
	SearchText string `json:"search_text"`
}

// Add records an option. hostName is the host of a trigger, and otherwise empty.
func (o OptionSet) Add(kind OptionKind, externalID, name, hostName string) {
	id := optionID{Kind: kind, ExternalID: externalID}
	o[id] = optionRow{optionID: id, Name: name, HostName: hostName}
}

// optionRefreshInterval is the age of reported_at from which Save writes an unchanged option again.
const optionRefreshInterval = time.Hour

// saveOptionsSQL skips unchanged, recently reported rows before the insert, since ON CONFLICT would lock them.
const saveOptionsSQL = `
	INSERT INTO filter_options (source_id, kind, external_id, name, host_name, search_text, reported_at)
	SELECT ?, kind, external_id, name, host_name, search_text, ?
	FROM json_populate_recordset(NULL::filter_options, ?) AS reported
	WHERE search_text IS DISTINCT FROM (
		SELECT search_text FROM filter_options
		WHERE source_id = ? AND kind = reported.kind AND external_id = reported.external_id AND reported_at > ?)
	ON CONFLICT (source_id, kind, external_id) DO UPDATE
	SET name = excluded.name, host_name = excluded.host_name, search_text = excluded.search_text, reported_at = excluded.reported_at`

// Save adds the new options of sourceID and renames the changed ones. DeleteExpired then keeps them
// all for nearly optionGracePeriod, so their incidents may commit before or after Save.
func (o OptionSet) Save(db *gorm.DB, sourceID uuid.UUID) error {
	if len(o) == 0 {
		return nil
	}
	rows := make([]optionRow, 0, len(o))
	for _, row := range o {
		row.SearchText = foldText(row.Name + " " + row.HostName)
		rows = append(rows, row)
	}
	// A fixed order keeps concurrent writers from deadlocking.
	slices.SortFunc(rows, func(a, b optionRow) int {
		return cmp.Or(cmp.Compare(a.Kind, b.Kind), cmp.Compare(a.ExternalID, b.ExternalID))
	})
	now := db.NowFunc()
	if err := db.Exec(saveOptionsSQL, sourceID, now, jsonRows{rows}, sourceID, now.Add(-optionRefreshInterval)).Error; err != nil {
		return fmt.Errorf("save %d filter options of source %s: %w", len(rows), sourceID, err)
	}
	return nil
}
