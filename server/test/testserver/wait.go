package testserver

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/wait"
)

const waitTimeout = 60 * time.Second

// WaitUntil polls isMet in the test's goroutine, and fails the test with description after a timeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	// t.Context has ended when a cleanup function waits.
	require.NoError(t, wait.Until(context.Background(), waitTimeout, description, func() (bool, error) { return isMet(), nil }))
}
