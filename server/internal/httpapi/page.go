package httpapi

import (
	"net/http"
	"slices"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

var errListChanged = apierror.New(http.StatusConflict, "list_changed", "The list changed while it was loading. Try again.")

// selectPage returns one page of a list that is short enough to load whole. The cursor holds the key
// of the previous page's last item, so an insertion or a deletion between two requests skips nothing.
// It fails with errListChanged when that item is gone.
func selectPage[Item any, Key comparable](items []Item, limit *int, cursor *string, getKey func(Item) Key) (page []Item, nextCursor *string, err error) {
	if getValueOrZero(cursor) != "" {
		var lastKey Key
		if err := database.DecodeCursor(*cursor, &lastKey); err != nil {
			return nil, nil, err
		}
		lastIndex := slices.IndexFunc(items, func(item Item) bool { return getKey(item) == lastKey })
		if lastIndex < 0 {
			return nil, nil, errListChanged
		}
		items = items[lastIndex+1:]
	}
	if len(items) <= *limit {
		return items, nil, nil
	}
	page = items[:*limit]
	return page, new(database.EncodeCursor(getKey(page[len(page)-1]))), nil
}
