// Package wait polls for a condition, in development, tests and benchmarks.
package wait

import (
	"context"
	"fmt"
	"time"
)

const pollInterval = 25 * time.Millisecond

// Until calls isMet until it returns true or an error, ctx ends, or timeout passes.
// description completes the sentence "wait until" in the error.
func Until(ctx context.Context, timeout time.Duration, description string, isMet func() (bool, error)) error {
	ctx, cancel := context.WithTimeoutCause(ctx, timeout, fmt.Errorf("timed out after %s", timeout))
	defer cancel()
	for {
		isDone, err := isMet()
		if err != nil {
			return fmt.Errorf("wait until %s: %w", description, err)
		}
		if isDone {
			return nil
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait until %s: %w", description, context.Cause(ctx))
		case <-time.After(pollInterval):
		}
	}
}
