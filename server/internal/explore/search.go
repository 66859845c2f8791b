package explore

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/zabbix"
)

// Zabbix has no offset, so a search loads the ids of its matches once, and details page by page.
const (
	serverMatchLimit = 1000
	hostMatchLimit   = 10_000
)

// Query selects one page of search results. HostID restricts triggers and items unless it is empty.
type Query struct {
	Text   string
	HostID string
	Limit  int
	Cursor string
}

// Page is one page of search results. IsTruncated means that more than TotalCount matched.
type Page[T any] struct {
	Items       []T
	NextCursor  *string
	TotalCount  int
	IsTruncated bool
}

type pagePosition struct{ Offset uint }

// searchFunc is a search method of zabbix.Client.
type searchFunc func(*zabbix.Client, context.Context, zabbix.Search) ([]zabbix.Match, error)

// searchPage loads the matches of query with search, and the details of one page with listDetails.
func searchPage[T any](
	ctx context.Context, server Server, kind string, query Query,
	search searchFunc, listDetails func(context.Context, []string) ([]T, error),
) (Page[T], error) {
	var position pagePosition
	if query.Cursor != "" {
		if err := database.DecodeCursor(query.Cursor, &position); err != nil {
			return Page[T]{}, err
		}
	}
	criteria := query.buildSearch()
	ids, err := loadCached(ctx, server, fmt.Sprintf("%s %q %q", kind, query.HostID, criteria.Words),
		func(ctx context.Context, client *zabbix.Client) ([]string, error) {
			matches, err := search(client, ctx, criteria)
			return rankMatches(matches), err
		})
	if err != nil {
		return Page[T]{}, err
	}
	page := Page[T]{TotalCount: min(len(ids), criteria.Limit-1), IsTruncated: len(ids) >= criteria.Limit}
	start := int(min(position.Offset, uint(page.TotalCount)))
	end := min(start+query.Limit, page.TotalCount)
	if end < page.TotalCount {
		page.NextCursor = new(database.EncodeCursor(pagePosition{Offset: uint(end)}))
	}
	page.Items, err = listDetails(ctx, ids[start:end])
	return page, err
}

// buildSearch requests one match beyond the limit, which reveals a truncated result.
func (q Query) buildSearch() zabbix.Search {
	words := strings.FieldsFunc(strings.ToLower(q.Text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	if q.HostID == "" {
		return zabbix.Search{Words: words, Limit: serverMatchLimit + 1}
	}
	return zabbix.Search{Words: words, HostIDs: []string{q.HostID}, Limit: hostMatchLimit + 1}
}

// includeHostMatches extends a search of a whole server: the first word may name the host, so
// "db-01" finds that host's items and "db-01 cpu" finds its CPU items.
func includeHostMatches(search searchFunc) searchFunc {
	return func(client *zabbix.Client, ctx context.Context, criteria zabbix.Search) ([]zabbix.Match, error) {
		matches, err := search(client, ctx, criteria)
		if err != nil || criteria.HostIDs != nil || len(criteria.Words) == 0 {
			return matches, err
		}
		hosts, err := client.SearchHosts(ctx, zabbix.Search{Words: criteria.Words[:1], Limit: serverMatchLimit})
		if err != nil || len(hosts) == 0 {
			return matches, err
		}
		criteria.Words, criteria.HostIDs = criteria.Words[1:], rankMatches(hosts)
		hostMatches, err := search(client, ctx, criteria)
		return append(matches, hostMatches...), err
	}
}

// rankMatches returns each id once, those with a problem first.
func rankMatches(matches []zabbix.Match) []string {
	var problemIDs, otherIDs []string
	isListed := map[string]bool{}
	for _, match := range matches {
		switch {
		case isListed[match.ID]:
		case match.HasProblem:
			problemIDs = append(problemIDs, match.ID)
		default:
			otherIDs = append(otherIDs, match.ID)
		}
		isListed[match.ID] = true
	}
	return append(problemIDs, otherIDs...)
}

// loadDetails returns the objects that list finds for ids, in the order of ids.
func loadDetails[T any](
	ctx context.Context, server Server, kind string, ids []string,
	list func(*zabbix.Client, context.Context, []string) ([]T, error), getID func(T) string,
) ([]T, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	return loadCached(ctx, server, fmt.Sprint(kind, ids), func(ctx context.Context, client *zabbix.Client) ([]T, error) {
		details, err := list(client, ctx, ids)
		slices.SortFunc(details, func(a, b T) int { return slices.Index(ids, getID(a)) - slices.Index(ids, getID(b)) })
		return details, err
	})
}

// loadOne returns apierror.ErrNotFound when listDetails finds nothing for id.
func loadOne[T any](ctx context.Context, id string, listDetails func(context.Context, []string) ([]T, error)) (detail T, err error) {
	details, err := listDetails(ctx, []string{id})
	if err != nil {
		return detail, err
	}
	if len(details) == 0 {
		return detail, fmt.Errorf("load %T %s: %w", detail, id, apierror.ErrNotFound)
	}
	return details[0], nil
}
