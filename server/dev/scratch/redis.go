package scratch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/redis/go-redis/v9"
)

// GetRedisURL returns REDIS_URL, or the address of the local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// RunWithRedis calls action with a connected client.
func RunWithRedis(ctx context.Context, action func(*redis.Client) error) error {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("no Redis server answers at %s. Start it, or set REDIS_URL: %w", options.Addr, err)
	}
	return action(client)
}

// FlushNamespace deletes the Redis keys of namespace, queued tasks included.
func FlushNamespace(ctx context.Context, namespace string) error {
	return RunWithRedis(ctx, func(client *redis.Client) error {
		keys := client.Scan(ctx, 0, "*"+namespace+"[:}]*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			if err := client.Del(ctx, key).Err(); err != nil {
				return err
			}
		}
		return errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", namespace).Err())
	})
}
