package explore

import (
	"context"
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"
)

const (
	cacheTTL        = 10 * time.Second
	cacheEntryLimit = 1000
	// loadTimeout ends before the app's own 15 s timeout, so the app can name the server that failed.
	loadTimeout = 12 * time.Second
)

// callCache lets identical requests share one load, and keeps its result for cacheTTL.
// Callers share the returned value and must not modify it.
type callCache struct {
	now     func() time.Time
	entries *lru.Cache[string, cacheEntry]
	loads   singleflight.Group
}

type cacheEntry struct {
	value     any
	expiresAt time.Time
}

func newCallCache(now func() time.Time) (*callCache, error) {
	entries, err := lru.New[string, cacheEntry](cacheEntryLimit)
	if err != nil {
		return nil, fmt.Errorf("create cache of %d entries: %w", cacheEntryLimit, err)
	}
	return &callCache{now: now, entries: entries}, nil
}

// getOrLoad returns the cached value of key or the result of load. Errors are not cached.
// Cancelling ctx ends this caller's wait but not the load, which other callers may share.
func (c *callCache) getOrLoad(ctx context.Context, key string, load func(context.Context) (any, error)) (any, error) {
	if value, isCached := c.getValue(key); isCached {
		return value, nil
	}
	results := c.loads.DoChan(key, func() (any, error) {
		return c.loadValue(context.WithoutCancel(ctx), key, load)
	})
	select {
	case result := <-results:
		return result.Val, result.Err
	case <-ctx.Done():
		return nil, fmt.Errorf("wait for %s: %w", key, ctx.Err())
	}
}

func (c *callCache) getValue(key string) (value any, isCached bool) {
	entry, isPresent := c.entries.Get(key)
	return entry.value, isPresent && c.now().Before(entry.expiresAt)
}

func (c *callCache) loadValue(ctx context.Context, key string, load func(context.Context) (any, error)) (value any, err error) {
	// DoChan rethrows a panic on its own goroutine, where no middleware can recover it.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("load %s: panic: %v", key, cause)
		}
	}()
	// Another load may have finished between the caller's cache miss and this call.
	if value, isCached := c.getValue(key); isCached {
		return value, nil
	}
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	if value, err = load(ctx); err != nil {
		return nil, err
	}
	c.removeExpired()
	c.entries.Add(key, cacheEntry{value: value, expiresAt: c.now().Add(cacheTTL)})
	return value, nil
}

// removeExpired frees memory, since an entry can hold a megabyte of text values.
func (c *callCache) removeExpired() {
	for {
		key, entry, isPresent := c.entries.GetOldest()
		if !isPresent || c.now().Before(entry.expiresAt) {
			return
		}
		c.entries.Remove(key)
	}
}
