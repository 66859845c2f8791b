package explore

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// countingLoader takes one second and returns the number of its calls.
type countingLoader struct{ callCount atomic.Int64 }

func (l *countingLoader) load(ctx context.Context) (any, error) {
	callNumber := l.callCount.Add(1)
	time.Sleep(time.Second)
	return callNumber, ctx.Err()
}

func runCacheTest(t *testing.T, test func(*testing.T, *callCache, *countingLoader)) {
	synctest.Test(t, func(t *testing.T) {
		cache, err := newCallCache(time.Now)
		require.NoError(t, err)
		test(t, cache, &countingLoader{})
	})
}

func TestCacheSharesOneLoadBetweenConcurrentCallers(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, loader *countingLoader) {
		values := make(chan any)
		for range 16 {
			go func() {
				value, _ := cache.getOrLoad(t.Context(), "key", loader.load)
				values <- value
			}()
		}

		for range 16 {
			require.EqualValues(t, 1, <-values)
		}
	})
}

func TestCacheReloadsOnlyAfterTTL(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, loader *countingLoader) {
		var values []any
		for _, delay := range []time.Duration{0, cacheTTL - time.Second, time.Second} {
			time.Sleep(delay)
			value, err := cache.getOrLoad(t.Context(), "key", loader.load)
			require.NoError(t, err)
			values = append(values, value)
		}

		require.Equal(t, []any{int64(1), int64(1), int64(2)}, values)
	})
}

func TestCacheCompletesLoadWhenFirstCallerCancels(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, loader *countingLoader) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()
		_, err := cache.getOrLoad(ctx, "key", loader.load)
		require.ErrorIs(t, err, context.DeadlineExceeded)

		value, err := cache.getOrLoad(t.Context(), "key", loader.load)

		require.NoError(t, err)
		require.EqualValues(t, 1, value)
	})
}

func TestCacheDoesNotStoreErrors(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, loader *countingLoader) {
		_, err := cache.getOrLoad(t.Context(), "key", func(context.Context) (any, error) {
			return nil, errors.New("connection refused")
		})
		require.Error(t, err)

		_, err = cache.getOrLoad(t.Context(), "key", loader.load)

		require.NoError(t, err)
	})
}

func TestCacheEndsLoadAtTimeout(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, _ *countingLoader) {
		_, err := cache.getOrLoad(t.Context(), "key", func(ctx context.Context) (any, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestCacheReturnsPanicAsError(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, _ *countingLoader) {
		_, err := cache.getOrLoad(t.Context(), "key", func(context.Context) (any, error) {
			panic("index out of range")
		})

		require.ErrorContains(t, err, "index out of range")
	})
}

func TestCacheRemovesExpiredEntriesOfOtherKeys(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache *callCache, loader *countingLoader) {
		_, err := cache.getOrLoad(t.Context(), "old", loader.load)
		require.NoError(t, err)
		time.Sleep(cacheTTL)

		_, err = cache.getOrLoad(t.Context(), "new", loader.load)

		require.NoError(t, err)
		require.Equal(t, []string{"new"}, cache.entries.Keys())
	})
}
