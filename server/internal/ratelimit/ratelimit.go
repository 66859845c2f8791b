// Package ratelimit limits attempts per key.
package ratelimit

import (
	"context"
	"encoding/hex"
	"net/http"
	"sync"
	"time"

	"github.com/go-redis/redis_rate/v10"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

const (
	redisTimeout     = time.Second
	maxLocalKeyCount = 10_000
)

// ErrLimitExceeded is returned for an attempt over the limit.
var ErrLimitExceeded = apierror.New(http.StatusTooManyRequests, "rate_limited", "Too many attempts. Wait a few minutes, then try again.")

// Limiter counts in Redis, across replicas. While Redis is unreachable each replica counts alone,
// so an outage neither blocks sign-in nor removes the limit.
type Limiter struct {
	shared    *redis_rate.Limiter
	namespace string
	mutex     sync.Mutex
	local     *lru.Cache[string, *rate.Limiter]
}

// New returns a limiter whose keys are private to namespace.
func New(client *redis.Client, namespace string) *Limiter {
	// lru.New fails only for a size below 1.
	local, _ := lru.New[string, *rate.Limiter](maxLocalKeyCount)
	return &Limiter{shared: redis_rate.NewLimiter(client), namespace: namespace, local: local}
}

// Allow counts an attempt, and returns ErrLimitExceeded after limit attempts within period.
func (l *Limiter) Allow(ctx context.Context, key string, limit int, period time.Duration) error {
	key = l.getStorageKey(key)
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	result, err := l.shared.Allow(ctx, key, redis_rate.Limit{Rate: limit, Burst: limit, Period: period})
	if err != nil {
		return l.allowLocally(key, limit, period)
	}
	if result.Allowed == 0 {
		return ErrLimitExceeded
	}
	return nil
}

// Reset forgets the attempts of key.
func (l *Limiter) Reset(ctx context.Context, key string) {
	key = l.getStorageKey(key)
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	l.local.Remove(key)
	// Without Redis the shared count expires by itself.
	_ = l.shared.Reset(ctx, key)
}

// getStorageKey hashes key, which can contain an e-mail address.
func (l *Limiter) getStorageKey(key string) string {
	return l.namespace + ":" + hex.EncodeToString(encryption.HashToken(key))
}

func (l *Limiter) allowLocally(key string, limit int, period time.Duration) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	limiter, ok := l.local.Get(key)
	if !ok {
		limiter = rate.NewLimiter(rate.Every(period/time.Duration(limit)), limit)
		l.local.Add(key, limiter)
	}
	if !limiter.Allow() {
		return ErrLimitExceeded
	}
	return nil
}
