package scratch

import (
	"context"
	"encoding/base64"
	"errors"
	"maps"
)

// GetEnvironment returns the settings of a server on the named database and Redis namespace, with overrides applied.
// The server may dial loopback, where the stand-ins listen.
func GetEnvironment(name string, overrides map[string]string) (map[string]string, error) {
	databaseURL, err := GetDatabaseURL(name)
	if err != nil {
		return nil, err
	}
	environment := map[string]string{
		"DATABASE_URL":     databaseURL,
		"REDIS_URL":        GetRedisURL(),
		"REDIS_NAMESPACE":  name,
		"SECRET_KEY":       base64.StdEncoding.EncodeToString([]byte("nocturn-development-only-secret!")),
		"ALLOWED_NETWORKS": "127.0.0.0/8,::1/128",
	}
	maps.Copy(environment, overrides)
	return environment, nil
}

// Remove deletes the named database and Redis namespace.
func Remove(ctx context.Context, name string) error {
	return errors.Join(DropDatabase(ctx, name), FlushNamespace(ctx, name))
}

// Release returns the named database to the pool and deletes the Redis namespace.
func Release(ctx context.Context, name string) error {
	return errors.Join(ReleaseDatabase(ctx, name), FlushNamespace(ctx, name))
}
